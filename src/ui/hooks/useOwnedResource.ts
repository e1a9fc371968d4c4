import { useEffect, useEffectEvent, useRef, useState } from 'react';

/**
 * State for a value that holds temporary files. `releaseResource` runs when the value is replaced,
 * when the component unmounts, and when a value arrives after the component has unmounted.
 */
export function useOwnedResource<Resource>(
  releaseResource: (resource: Resource) => Promise<void>,
): [Resource | null, (resource: Resource | null) => void] {
  const [resource, setResource] = useState<Resource | null>(null);
  const isMountedRef = useRef(false);
  const onRelease = useEffectEvent(releaseResource);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      if (resource !== null) {
        void onRelease(resource);
      }
    };
  }, [resource]);

  function replaceResource(nextResource: Resource | null): void {
    if (isMountedRef.current) {
      setResource(nextResource);
    } else if (nextResource !== null) {
      void releaseResource(nextResource);
    }
  }
  return [resource, replaceResource];
}
