import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Services } from '../../services/services';
import { ErrorDialog } from '../overlays/ErrorDialog';
import { useOverlay } from '../overlays/OverlayProvider';
import { useServices } from './useServices';

/** A query whose first load is running (`error` is null) or has failed. */
export interface UnloadedQuery {
  isSuccess: false;
  error: Error | null;
  reload: () => void;
}

export type ScreenQuery<Data> = { isSuccess: true; data: Data } | UnloadedQuery;

/**
 * Every command invalidates every query, and a covered screen reloads when it is shown again.
 * A failed reload opens a dialog and keeps the screen mounted, so that a form keeps its input.
 */
export function useScreenQuery<Data extends object>(
  queryKey: QueryKey,
  loadData: (services: Services) => Promise<Data>,
): ScreenQuery<Data> {
  const services = useServices();
  const isFocused = useIsFocused();
  const { showOverlay } = useOverlay();
  const { data, error, isRefetchError, refetch } = useQuery({
    queryKey,
    queryFn: () => loadData(services),
    enabled: (query) => isFocused || query.state.status === 'pending',
  });

  useEffect(() => {
    if (isRefetchError) {
      showOverlay(<ErrorDialog error={error} />);
    }
  }, [isRefetchError, error, showOverlay]);

  if (data === undefined) {
    return { isSuccess: false, error, reload: () => void refetch() };
  }
  return { isSuccess: true, data };
}
