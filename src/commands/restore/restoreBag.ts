import { getMaxFileSize, sumFileSizes } from '../../archive/fileSizes';
import { createByteCounter } from '../../archive/progress';
import type { ArchivedFile, Bag } from '../../archive/readBag';
import { replaceRowIds } from '../../archive/replaceRowIds';
import { insertProjectRows } from '../../database/projectRows';
import { findProject } from '../../database/projects';
import { registerStoredFiles } from '../../database/storedFiles';
import { throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import { listReferencedFiles } from '../../domain/projectRows';
import { forEachInTimeSlices } from '../../domain/timeSlices';
import type { SqlExecutor } from '../../services/database';
import type { Services } from '../../services/services';
import { isFileIntact, isFileStored } from '../../storage/fileStore';
import { runWithTemporaryFile } from '../../storage/runWithTemporaryFile';
import { requireFreeSpace } from '../../storage/storageErrors';
import { executeWrite } from '../support/executeWrite';
import { extractAndVerify, runWithExtractedFiles } from './extractFiles';
import { getSeparateProjectId, matchProject } from './matchProject';

export interface RestoredProject {
  status: 'restored' | 'restored_separately' | 'already_present';
  /** The project on this device. A separate project has another ID than its archive. */
  projectId: string;
  /** The number of files that were returned to an `already_present` project. */
  repairedFileCount: number;
  /** The number of the project's files that neither the archive nor this device holds. */
  missingFileCount: number;
}

type Insertion = Pick<RestoredProject, 'status' | 'projectId'>;

async function findIntactHashes(
  services: Services,
  bag: Bag,
  signal: AbortSignal | undefined,
): Promise<Set<string>> {
  const intactHashes = new Set<string>();
  await forEachInTimeSlices(
    listReferencedFiles(bag.rows),
    async (file) => {
      if (await isFileIntact(services.fileSystem, file)) {
        intactHashes.add(file.sha256);
      }
    },
    signal,
  );
  return intactHashes;
}

/** A deletion may have removed a file that was stored when the restore began. */
async function requireStillStored(
  services: Services,
  files: readonly ArchivedFile[],
): Promise<void> {
  await forEachInTimeSlices(files, async (file) => {
    if (!(await isFileStored(services.fileSystem, file))) {
      throw new Error(`the file with sha256 ${file.sha256} was deleted during the restore`);
    }
  });
}

/** Matches the project again inside the transaction, so a stale inspection overwrites nothing. */
async function insertUnlessPresent(
  services: Services,
  transaction: SqlExecutor,
  bag: Bag,
): Promise<Insertion> {
  const match = await matchProject(transaction, bag);
  if (match.status === 'identical') {
    return { status: 'already_present', projectId: match.projectId };
  }
  if (match.status === 'new') {
    await insertProjectRows(transaction, bag.rows);
    return { status: 'restored', projectId: bag.rows.project.id };
  }
  // That ID is taken when an earlier separate copy of this archive was edited since.
  const isIdTaken = (await findProject(transaction, getSeparateProjectId(bag))) !== null;
  const projectId = isIdTaken ? services.generateId() : getSeparateProjectId(bag);
  await insertProjectRows(transaction, replaceRowIds(bag.rows, projectId, services.generateId));
  return { status: 'restored_separately', projectId };
}

/** Verifies every file of `bag`, then stores the absent files and the rows in one write. */
export async function restoreBag(
  services: Services,
  bag: Bag,
  progress: ProgressOptions,
): Promise<RestoredProject> {
  const intactHashes = await findIntactHashes(services, bag, progress.signal);
  const presentFiles = bag.files.filter((file) => intactHashes.has(file.sha256));
  const absentFiles = bag.files.filter((file) => !intactHashes.has(file.sha256));
  await requireFreeSpace(
    services,
    Math.max(sumFileSizes(absentFiles), getMaxFileSize(presentFiles)),
  );

  const countBytes = createByteCounter(progress, sumFileSizes(bag.files));
  for (const file of presentFiles) {
    await runWithTemporaryFile(services, (uri) =>
      extractAndVerify(services, file, uri, countBytes),
    );
  }

  const insertion = await runWithExtractedFiles(
    services,
    absentFiles,
    countBytes,
    (stagedFiles) => {
      throwIfCancelled(progress.signal);
      return executeWrite(
        services,
        async (transaction) => {
          await requireStillStored(services, presentFiles);
          // A row can reference only a registered hash, also when its file is missing.
          await registerStoredFiles(transaction, [...bag.missingHashes]);
          return insertUnlessPresent(services, transaction, bag);
        },
        { stagedFiles },
      );
    },
  );
  return {
    ...insertion,
    repairedFileCount: insertion.status === 'already_present' ? absentFiles.length : 0,
    missingFileCount: [...bag.missingHashes].filter((sha256) => !intactHashes.has(sha256)).length,
  };
}
