import { runTransaction } from '../../database/runTransaction';
import { listUnreferencedHashes, registerStoredFiles } from '../../database/storedFiles';
import type { StagedFile } from '../../domain/storedFile';
import type { SqlExecutor } from '../../services/database';
import type { Services } from '../../services/services';
import {
  getStoredFileUri,
  isFileIntact,
  isFileStored,
  moveIntoStore,
} from '../../storage/fileStore';
import { attemptCleanup, translateStorageErrors } from '../../storage/storageErrors';
import { discardTemporaryFile } from '../../storage/temporaryFiles';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles';

interface WriteOptions {
  /** Files that the written rows reference and that the store may not hold yet. */
  stagedFiles?: readonly StagedFile[];
  /** Set when the write can remove the last reference to a file. */
  releasesFiles?: boolean;
}

/** The store is write-once: a file is moved in only when its hash is absent or its copy is corrupt. */
async function storeStagedFiles(services: Services, files: readonly StagedFile[]): Promise<void> {
  const { database, fileSystem } = services;
  const hashes = files.map((file) => file.sha256);
  await runTransaction(database, (transaction) => registerStoredFiles(transaction, hashes));
  for (const file of files) {
    if (!(await isFileIntact(fileSystem, file))) {
      await moveIntoStore(fileSystem, file);
    }
  }
}

/** Returns the files of a failed write to their staging URIs, so that the user can retry. */
async function unstoreStagedFiles(services: Services, files: readonly StagedFile[]): Promise<void> {
  const { database, fileSystem } = services;
  const unreferencedHashes = new Set(await listUnreferencedHashes(database));
  for (const file of files) {
    if (unreferencedHashes.has(file.sha256) && (await isFileStored(fileSystem, file))) {
      await fileSystem.moveFile(getStoredFileUri(fileSystem, file.sha256), file.stagedUri);
    }
  }
  await deleteUnreferencedFiles(services);
}

/**
 * Runs one command as one item of the write queue: register the files, move them into the store,
 * then commit `writeRows`. A crash between the steps leaves only registered, unreferenced files,
 * which the next startup deletes.
 */
export function executeWrite(
  services: Services,
  writeRows: (transaction: SqlExecutor) => Promise<void>,
  { stagedFiles = [], releasesFiles = false }: WriteOptions = {},
): Promise<void> {
  const hasStagedFiles = stagedFiles.length > 0;
  return services.writeQueue.runExclusive(async () => {
    try {
      await translateStorageErrors(services, 'io_failed', async () => {
        if (hasStagedFiles) {
          await storeStagedFiles(services, stagedFiles);
        }
        await runTransaction(services.database, writeRows);
      });
    } catch (error) {
      if (hasStagedFiles) {
        await attemptCleanup(services, () => unstoreStagedFiles(services, stagedFiles));
      }
      throw error;
    }
    for (const file of stagedFiles) {
      await discardTemporaryFile(services, file.stagedUri);
    }
    if (releasesFiles) {
      await attemptCleanup(services, () => deleteUnreferencedFiles(services));
    }
  });
}
