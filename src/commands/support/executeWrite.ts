import { runTransaction } from '../../database/runTransaction';
import type { StagedFile } from '../../domain/storedFile';
import type { SqlExecutor } from '../../services/database';
import type { Services } from '../../services/services';
import { attemptCleanup, translateStorageErrors } from '../../storage/storageErrors';
import { discardTemporaryFile } from '../../storage/temporaryFiles';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles';
import { storeStagedFiles, rollBackStagedFiles } from './storeStagedFiles';

interface WriteOptions {
  /** Files that the written rows reference and that the store may not hold yet. */
  stagedFiles?: readonly StagedFile[];
  /** Set when the write can remove the last reference to a file. */
  releasesFiles?: boolean;
  /** Runs after the commit, still within the write queue. Its failure is only logged. */
  onCommitted?: () => Promise<void>;
}

/**
 * Runs one command as one item of the write queue: register the files, move them into the store,
 * then commit `writeRows`. A crash between the steps leaves only registered, unreferenced files,
 * which the next startup deletes.
 */
export function executeWrite<Result>(
  services: Services,
  writeRows: (transaction: SqlExecutor) => Promise<Result>,
  { stagedFiles = [], releasesFiles = false, onCommitted }: WriteOptions = {},
): Promise<Result> {
  const hasStagedFiles = stagedFiles.length > 0;
  return services.writeQueue.runExclusive(async () => {
    let result: Result;
    try {
      if (hasStagedFiles) {
        await storeStagedFiles(services, stagedFiles);
      }
      result = await translateStorageErrors(services, 'io_failed', () =>
        runTransaction(services.database, writeRows),
      );
    } catch (error) {
      if (hasStagedFiles) {
        await attemptCleanup(services, () => rollBackStagedFiles(services, stagedFiles));
      }
      throw error;
    }
    for (const file of stagedFiles) {
      await discardTemporaryFile(services, file.stagedUri);
    }
    if (onCommitted !== undefined) {
      await attemptCleanup(services, onCommitted);
    }
    if (releasesFiles) {
      await attemptCleanup(services, () => deleteUnreferencedFiles(services));
    }
    return result;
  });
}
