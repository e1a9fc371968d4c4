import { sumFileSizes } from '../../archive/fileSizes';
import { createByteCounter } from '../../archive/progress';
import type { Bag } from '../../archive/readBag';
import { readProjectRows } from '../../database/projectRows';
import type { ProgressOptions } from '../../domain/progress';
import { listReferencedFiles } from '../../domain/projectRows';
import type { Services } from '../../services/services';
import { findMissingHashes } from '../../storage/fileStore';
import { storeRepairedFiles } from '../support/storeStagedFiles';
import { runWithExtractedFiles } from './extractFiles';
import type { RestoredProject } from './restoreBag';

/** Takes from `bag` the files that its project lacks on this device. It changes no record. */
export async function restoreMissingFiles(
  services: Services,
  bag: Bag,
  progress: ProgressOptions,
): Promise<RestoredProject> {
  const { database, fileSystem, writeQueue } = services;
  const projectId = bag.rows.project.id;
  const localRows = await writeQueue.runExclusive(() => readProjectRows(database, projectId));
  const missingHashes = await findMissingHashes(fileSystem, listReferencedFiles(localRows));
  const files = bag.files.filter((file) => missingHashes.has(file.sha256));
  const countBytes = createByteCounter(progress, sumFileSizes(files));
  await runWithExtractedFiles(services, files, countBytes, (stagedFiles) =>
    storeRepairedFiles(services, stagedFiles),
  );
  return {
    status: 'already_present',
    projectId,
    repairedFileCount: files.length,
    missingFileCount: missingHashes.size - files.length,
  };
}
