import { useState } from 'react';
import { discardStagedFile, stageDocument, type StagedDocument } from '../../../commands/staging';
import { useCommand } from '../../hooks/useCommand';
import { useOwnedResource } from '../../hooks/useOwnedResource';
import { useServices } from '../../hooks/useServices';

export interface DocumentSelection {
  stagedDocument: StagedDocument | null;
  /** The name of the picked file while it is being copied and hashed. */
  hashingFileName: string | null;
  error: Error | null;
  pickDocument: () => void;
}

export function useStagedDocument(): DocumentSelection {
  const services = useServices();
  const [hashingFileName, setHashingFileName] = useState<string | null>(null);
  const [stagedDocument, setStagedDocument] = useOwnedResource<StagedDocument>((file) =>
    discardStagedFile(services, file),
  );
  const pickCommand = useCommand(
    async () => {
      const pickedFile = await services.documentPicker.pickDocument();
      if (pickedFile === null) {
        return;
      }
      // Keeping the previous file would let the user save it in the belief that it was replaced.
      setStagedDocument(null);
      setHashingFileName(pickedFile.fileName);
      try {
        setStagedDocument(await stageDocument(services, pickedFile));
      } finally {
        setHashingFileName(null);
      }
    },
    { hasInlineError: true },
  );
  return {
    stagedDocument,
    hashingFileName,
    error: pickCommand.error,
    pickDocument: pickCommand.run,
  };
}
