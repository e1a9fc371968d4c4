import type { PickedDirectory } from '../services/pickers';
import type { Services } from '../services/services';
import { translateStorageErrors } from '../storage/storageErrors';

/** Resolves to null when the user cancels. Rejects with `storage_full` or `io_failed`. */
export function pickDirectory(services: Services): Promise<PickedDirectory | null> {
  return translateStorageErrors(services, 'io_failed', () =>
    services.directoryPicker.pickDirectory(),
  );
}
