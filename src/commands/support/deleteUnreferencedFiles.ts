import { runTransaction } from '../../database/runTransaction';
import { listUnreferencedHashes, unregisterStoredFiles } from '../../database/storedFiles';
import type { Services } from '../../services/services';
import { getStoredFileUri } from '../../storage/fileStore';
import { getDerivativeUri } from '../../storage/photoDerivatives';

/**
 * Deletes the registered files that no row references. The caller must hold the write queue.
 * It never scans the directory: after a lost database, a scan would erase the evidence.
 */
export async function deleteUnreferencedFiles(services: Services): Promise<void> {
  const { database, fileSystem } = services;
  const hashes = await listUnreferencedHashes(database);
  if (hashes.length === 0) {
    return;
  }
  for (const sha256 of hashes) {
    await fileSystem.deleteFile(getStoredFileUri(fileSystem, sha256));
    await fileSystem.deleteFile(getDerivativeUri(services, sha256));
  }
  await runTransaction(database, (transaction) => unregisterStoredFiles(transaction, hashes));
}
