import { getEntryPath } from '../../archive/archiveErrors';
import { scaleProgress, throttleProgress } from '../../archive/progress';
import { hasErrorCode } from '../../domain/errors';
import { throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import type { Services } from '../../services/services';
import { discardPickedFile } from '../../storage/stageFile';
import type { ValidArchiveInspection } from './inspectArchives';
import { readPickedArchive } from './readPickedArchive';
import { restoreBag, type RestoredProject } from './restoreBag';
import { restoreMissingFiles } from './restoreMissingFiles';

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

export interface RestoreSelection {
  inspections: readonly ValidArchiveInspection[];
  /** Further archives, from which only the files that their project lacks are taken. */
  repairSources?: readonly ValidArchiveInspection[];
}

function getProgressWeight({ summary }: ValidArchiveInspection): number {
  return summary.totalBytes + ARCHIVE_OVERHEAD_BYTES;
}

async function restoreArchive(
  services: Services,
  { fileName, pickedFile, summary: { projectName } }: ValidArchiveInspection,
  applyBag: typeof restoreBag,
  progress: ProgressOptions,
): Promise<RestoreResult> {
  try {
    throwIfCancelled(progress.signal);
    const restoredProject = await readPickedArchive(services, pickedFile, (bag) =>
      applyBag(services, bag, scaleProgress(progress, 0, EXTRACTION_SHARE)),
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
 * The newest generation of a project goes before the others, so that it keeps the record ID. Otherwise
 * older projects go first, because the project list shows the most recently written at the top.
 */
function compareRestoreOrder(left: ValidArchiveInspection, right: ValidArchiveInspection): number {
  return (
    Number(left.status === 'different') - Number(right.status === 'different') ||
    Date.parse(left.summary.updatedAt) - Date.parse(right.summary.updatedAt)
  );
}

/**
 * Restores each archive atomically and overwrites nothing: an archive whose project exists in
 * another state becomes a separate project. It never rejects, and returns the results in the order
 * of its arguments. It deletes the picker's copy of each archive, so a retry needs a new pick.
 */
export async function restoreArchives(
  services: Services,
  { inspections, repairSources = [], ...options }: RestoreSelection & ProgressOptions,
): Promise<RestoreResult[]> {
  const orderedInspections = [...[...inspections].sort(compareRestoreOrder), ...repairSources];
  const totalProgress = throttleProgress(options);
  const totalWeight = orderedInspections
    .map(getProgressWeight)
    .reduce((sum, weight) => sum + weight, 0);
  const results = new Map<ValidArchiveInspection, RestoreResult>();
  let startFraction = 0;
  for (const inspection of orderedInspections) {
    const endFraction = startFraction + getProgressWeight(inspection) / totalWeight;
    const progress = scaleProgress(totalProgress, startFraction, endFraction);
    const applyBag = repairSources.includes(inspection) ? restoreMissingFiles : restoreBag;
    results.set(inspection, await restoreArchive(services, inspection, applyBag, progress));
    startFraction = endFraction;
  }
  return [...inspections, ...repairSources].flatMap((inspection) => results.get(inspection) ?? []);
}
