import { createArchiveName, listArchiveNames } from '../../archive/archiveName';
import { scaleProgress, throttleProgress } from '../../archive/progress';
import { upsertProjectBackup } from '../../database/projectBackups';
import { getProject } from '../../database/projects';
import { hasErrorCode } from '../../domain/errors';
import { throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import type { Language } from '../../domain/settings';
import type { PickedDirectory } from '../../services/pickers';
import type { Services } from '../../services/services';
import { runWithTemporaryFile } from '../../storage/runWithTemporaryFile';
import { translateStorageErrors } from '../../storage/storageErrors';
import { executeWrite } from '../support/executeWrite';
import {
  excludeMissingFiles,
  getMinArchiveBytes,
  planCompleteArchive,
  writeArchive,
  type ArchivePlan,
} from './archiveSteps';

/** The share of one project's progress that precedes the copy into the directory. */
const WRITING_SHARE = 0.95;

interface BackupOptions extends ProgressOptions {
  projectIds: readonly string[];
  directory: PickedDirectory;
  language: Language;
}

interface SavedArchive {
  /** `unchanged`: the directory already held this archive, so nothing was written. */
  status: 'saved' | 'unchanged';
  fileName: string;
  /** The number of distinct files that the archive records as missing. */
  missingFileCount: number;
}

/** `projectName` is empty when the project could not be read. */
export type BackupResult = { projectId: string; projectName: string } & (
  SavedArchive | { status: 'cancelled' } | { status: 'failed'; error: unknown }
);

type SaveOptions = Omit<BackupOptions, 'projectIds'>;

/** Listing a provider's directory is slow, so all projects share the first successful listing. */
function cacheFileNames(directory: PickedDirectory): PickedDirectory {
  let fileNames: string[] | undefined;
  return {
    name: directory.name,
    listFileNames: async () => (fileNames ??= await directory.listFileNames()),
    getFileSize: (fileName) => directory.getFileSize(fileName),
    saveFile: (file, signal) => directory.saveFile(file, signal),
  };
}

/** Finds a file that has the plan's name and is not visibly truncated. */
async function findSavedArchive(
  directory: PickedDirectory,
  plan: ArchivePlan,
): Promise<SavedArchive | null> {
  const fileNames = await directory.listFileNames();
  for (const fileName of listArchiveNames(fileNames, plan.rows.project, plan.contentDigest)) {
    const fileSize = await directory.getFileSize(fileName);
    if (fileSize === null || fileSize >= getMinArchiveBytes(plan)) {
      return { status: 'unchanged', fileName, missingFileCount: plan.missingHashes.size };
    }
  }
  return null;
}

function findUnusedArchiveName(
  fileNames: readonly string[],
  { rows, contentDigest }: ArchivePlan,
): string {
  let copyNo = 1;
  while (fileNames.includes(createArchiveName(rows.project, contentDigest, copyNo))) {
    copyNo += 1;
  }
  return createArchiveName(rows.project, contentDigest, copyNo);
}

async function saveArchive(
  services: Services,
  plan: ArchivePlan,
  { directory, ...options }: SaveOptions,
): Promise<SavedArchive> {
  const fileName = findUnusedArchiveName(await directory.listFileNames(), plan);
  return runWithTemporaryFile(services, async (uri) => {
    const fileSize = await writeArchive(services, plan, { ...options, outputUri: uri });
    const saveFile = (): Promise<void> =>
      directory.saveFile({ uri, fileName, fileSize }, options.signal);
    await translateStorageErrors(services, 'io_failed', saveFile, fileSize);
    return { status: 'saved', fileName, missingFileCount: plan.missingHashes.size };
  });
}

async function ensureArchiveSaved(
  services: Services,
  completePlan: ArchivePlan,
  options: SaveOptions,
): Promise<SavedArchive> {
  // No new archive could hold more than a complete one, so the stored files need not be read.
  const completeArchive = await findSavedArchive(options.directory, completePlan);
  if (completeArchive !== null) {
    return completeArchive;
  }
  const plan = await excludeMissingFiles(services, completePlan, options);
  return (await findSavedArchive(options.directory, plan)) ?? saveArchive(services, plan, options);
}

async function backUpProject(
  services: Services,
  projectId: string,
  options: SaveOptions,
): Promise<BackupResult> {
  let projectName = '';
  try {
    return await translateStorageErrors(services, 'io_failed', async () => {
      projectName = (await getProject(services.database, projectId)).name;
      throwIfCancelled(options.signal);
      const plan = await planCompleteArchive(services, projectId);
      const savedArchive = await ensureArchiveSaved(services, plan, options);
      await executeWrite(services, (transaction) =>
        upsertProjectBackup(transaction, {
          projectId,
          savedAt: services.clock.getTimestamp(),
          updateSequence: plan.updateSequence,
          missingFileCount: savedArchive.missingFileCount,
        }),
      );
      return { projectId, projectName, ...savedArchive };
    });
  } catch (error) {
    return hasErrorCode(error, 'cancelled')
      ? { projectId, projectName, status: 'cancelled' }
      : { projectId, projectName, status: 'failed', error };
  }
}

/**
 * Saves one archive per project into `directory` unless it is there already, and records each
 * backup. It never rejects, and returns one result per project in the order of `projectIds`.
 */
export async function backUpProjects(
  services: Services,
  { projectIds, language, ...options }: BackupOptions,
): Promise<BackupResult[]> {
  const directory = cacheFileNames(options.directory);
  const totalProgress = throttleProgress(options);
  const projectCount = projectIds.length;
  const results: BackupResult[] = [];
  for (const [index, projectId] of projectIds.entries()) {
    const progress = scaleProgress(totalProgress, index / projectCount, (index + 1) / projectCount);
    const saveOptions = { directory, language, ...scaleProgress(progress, 0, WRITING_SHARE) };
    const result = await backUpProject(services, projectId, saveOptions);
    results.push(result);
    if (result.status !== 'cancelled') {
      progress.onProgress?.(1);
    }
  }
  return results;
}
