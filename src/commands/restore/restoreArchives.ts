import { getEntryPath } from '../../archive/archiveErrors';
import { scaleProgress, throttleProgress } from '../../archive/progress';
import { hasErrorCode } from '../../domain/errors';
import { throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import type { Services } from '../../services/services';
import { discardPickedFile } from '../../storage/stageFile';
import type { ValidArchiveInspection } from './inspectArchives';
import { readPickedArchive } from './readPickedArchive';
import { restoreBag, type RestoredProject } from './restoreBag';

/** The share of one archive's progress that precedes its transaction. */
const EXTRACTION_SHARE = 0.95;

/** The cost of an archive's rows, expressed as the file bytes that take about as long. */
const ARCHIVE_OVERHEAD_BYTES = 1024 * 1024;

export type RestoreResult = { fileName: string; projectName: string } & (
  | RestoredProject
  | { status: 'cancelled' }
  | {
      status: 'failed';
      error: unknown;
      /** The file inside the archive that caused `error`, if one did. */
      entryPath: string | null;
    }
);

interface RestoreOptions extends ProgressOptions {
  inspections: readonly ValidArchiveInspection[];
}

function getProgressWeight({ summary }: ValidArchiveInspection): number {
  return summary.totalBytes + ARCHIVE_OVERHEAD_BYTES;
}

async function restoreArchive(
  services: Services,
  { fileName, pickedFile, summary: { projectName } }: ValidArchiveInspection,
  progress: ProgressOptions,
): Promise<RestoreResult> {
  try {
    throwIfCancelled(progress.signal);
    const restoredProject = await readPickedArchive(services, pickedFile, (bag) =>
      restoreBag(services, bag, scaleProgress(progress, 0, EXTRACTION_SHARE)),
    );
    progress.onProgress?.(1);
    return { fileName, projectName, ...restoredProject };
  } catch (error) {
    return hasErrorCode(error, 'cancelled')
      ? { fileName, projectName, status: 'cancelled' }
      : { fileName, projectName, status: 'failed', error, entryPath: getEntryPath(error) };
  } finally {
    await discardPickedFile(services, pickedFile);
  }
}

/**
 * Restores each archive atomically and overwrites nothing: an archive whose project exists in
 * another state becomes a separate project. It never rejects, and returns the results in the order
 * of `inspections`. It deletes the picker's copy of each archive, so a retry needs a new pick.
 */
export async function restoreArchives(
  services: Services,
  { inspections, ...options }: RestoreOptions,
): Promise<RestoreResult[]> {
  const totalProgress = throttleProgress(options);
  const totalWeight = inspections.map(getProgressWeight).reduce((sum, weight) => sum + weight, 0);
  // The newest generation of a project goes first, so that it is the one that keeps the record ID.
  const queue = [
    ...inspections.filter(({ status }) => status !== 'different'),
    ...inspections.filter(({ status }) => status === 'different'),
  ];
  const results = new Map<ValidArchiveInspection, RestoreResult>();
  let start = 0;
  for (const inspection of queue) {
    const end = start + getProgressWeight(inspection) / totalWeight;
    const progress = scaleProgress(totalProgress, start, end);
    results.set(inspection, await restoreArchive(services, inspection, progress));
    start = end;
  }
  return inspections.flatMap((inspection) => results.get(inspection) ?? []);
}
