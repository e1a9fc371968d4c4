import { runTransaction } from '../../database/runTransaction';
import { listUnreferencedHashes, unregisterStoredFiles } from '../../database/storedFiles';
import type { Services } from '../../services/services';
import { getStoredFileUri } from '../../storage/fileStore';
import { getDerivativeUri } from '../../storage/photoDerivatives';

/**
 * Deletes the registered files that no row references. The caller must hold the write queue.
 * It never scans the directory: after a lost database, a scan would erase the evidence.
 *
 * It holds SQLite's write lock throughout, because Android can remount the app, with a new write
 * queue, while a command of the earlier mount is about to commit a reference.
 */
export function deleteUnreferencedFiles(services: Services): Promise<void> {
  const { database, fileSystem } = services;
  return runTransaction(database, async (transaction) => {
    const hashes = await listUnreferencedHashes(transaction);
    for (const sha256 of hashes) {
      await fileSystem.deleteFile(getStoredFileUri(fileSystem, sha256));
      await fileSystem.deleteFile(getDerivativeUri(services, sha256));
    }
    await unregisterStoredFiles(transaction, hashes);
  });
}
