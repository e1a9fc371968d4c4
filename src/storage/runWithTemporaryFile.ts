import type { Services } from '../services/services';
import { translateStorageErrors } from './storageErrors';
import { createStagingUri, discardTemporaryFile } from './temporaryFiles';

/** Gives `task` an unused URI, and deletes the file there afterwards. */
export async function runWithTemporaryFile<Result>(
  services: Services,
  task: (uri: string) => Promise<Result>,
): Promise<Result> {
  const uri = await translateStorageErrors(services, 'io_failed', () => createStagingUri(services));
  try {
    // The error is translated first, while the file still occupies the space that ran out.
    return await translateStorageErrors(services, 'io_failed', () => task(uri));
  } finally {
    await discardTemporaryFile(services, uri);
  }
}
