import { invalidateIncompleteBackups } from '../../database/projectBackups';
import { runTransaction } from '../../database/runTransaction';
import { listUnreferencedHashes, registerStoredFiles } from '../../database/storedFiles';
import type { StagedFile } from '../../domain/storedFile';
import type { Services } from '../../services/services';
import {
  getStoredFileUri,
  isFileIntact,
  isFileStored,
  moveIntoStore,
} from '../../storage/fileStore';
import { attemptCleanup, translateStorageErrors } from '../../storage/storageErrors';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles';

/**
 * Registers `files`, then moves in each one whose stored copy is absent or corrupt. The caller must
 * hold the write queue.
 */
export function storeStagedFiles(services: Services, files: readonly StagedFile[]): Promise<void> {
  const { database, fileSystem } = services;
  return translateStorageErrors(services, 'io_failed', async () => {
    const absentFilesByHash = new Map<string, StagedFile>();
    for (const file of files) {
      if (!(await isFileIntact(fileSystem, file))) {
        absentFilesByHash.set(file.sha256, file);
      }
    }
    await runTransaction(database, async (transaction) => {
      await registerStoredFiles(
        transaction,
        files.map((file) => file.sha256),
      );
      // Done before the move, so that a backup which lacks a repaired file never appears current.
      await invalidateIncompleteBackups(transaction, ...absentFilesByHash.keys());
    });
    for (const file of absentFilesByHash.values()) {
      await moveIntoStore(fileSystem, file);
    }
  });
}

/** Stores files that existing rows reference, as one item of the write queue. */
export function storeRepairedFiles(
  services: Services,
  files: readonly StagedFile[],
): Promise<void> {
  return services.writeQueue.runExclusive(async () => {
    await storeStagedFiles(services, files);
    // The last row that referenced a file may have been deleted since it was staged.
    await attemptCleanup(services, () => deleteUnreferencedFiles(services));
  });
}

/** Returns the files of a failed write to their staging URIs, so that the user can retry. */
export async function rollBackStagedFiles(
  services: Services,
  files: readonly StagedFile[],
): Promise<void> {
  const { database, fileSystem } = services;
  const unreferencedHashes = new Set(await listUnreferencedHashes(database));
  for (const file of files.filter(({ sha256 }) => unreferencedHashes.has(sha256))) {
    // A staged copy that still exists is kept: the stored copy may be the corrupt one.
    const wasMoved = (await fileSystem.getFileSize(file.stagedUri)) === null;
    if (wasMoved && (await isFileStored(fileSystem, file))) {
      await fileSystem.moveFile(getStoredFileUri(fileSystem, file.sha256), file.stagedUri);
    }
  }
  await deleteUnreferencedFiles(services);
}
