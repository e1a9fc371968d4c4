import { getEntryPath } from '../../archive/archiveErrors';
import { sumFileSizes } from '../../archive/fileSizes';
import {
  compareGenerations,
  getGeneration,
  isSupersededBy,
  type Generation,
} from '../../archive/generation';
import type { Bag } from '../../archive/readBag';
import { groupBy } from '../../domain/groupBy';
import { throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import type { ProjectStatus } from '../../domain/project';
import type { Timestamp } from '../../domain/timestamp';
import type { PickedFile } from '../../services/pickers';
import type { Services } from '../../services/services';
import { findMissingHashes } from '../../storage/fileStore';
import { discardPickedFile } from '../../storage/stageFile';
import { matchProject, type ProjectMatch } from './matchProject';
import { readPickedArchive } from './readPickedArchive';

interface ArchiveSummary {
  projectId: string;
  projectName: string;
  projectStatus: ProjectStatus;
  updatedAt: Timestamp;
  docTypeCount: number;
  versionCount: number;
  photoPairCount: number;
  /** The number of distinct files that the archive records as missing. */
  missingFileCount: number;
  /** The storage that the project's files occupy once restored. */
  totalBytes: number;
}

export interface ValidArchiveInspection {
  fileName: string;
  /** `different`: this device, or a newer archive of the selection, has the project in another state. */
  status: 'new' | 'identical' | 'different';
  /** True for a `different` archive when that other state is a later one of the same history. */
  isOlderBackup: boolean;
  /** For a `different` archive, the number of its files that the project's other state lacks. */
  repairableFileCount: number;
  summary: ArchiveSummary;
  pickedFile: PickedFile;
}

export interface InvalidArchiveInspection {
  fileName: string;
  status: 'invalid';
  error: unknown;
  /** The file inside the archive that caused `error`, if one did. */
  entryPath: string | null;
}

export type ArchiveInspection = ValidArchiveInspection | InvalidArchiveInspection;

/** A valid archive that is not yet compared with the rest of the selection. */
interface Candidate {
  pickedFile: PickedFile;
  summary: ArchiveSummary;
  generation: Generation;
  match: ProjectMatch;
  /** The hashes that the archive records as missing. */
  missingHashes: ReadonlySet<string>;
  /** The hashes of the archive's files that this device does not hold. */
  unstoredHashes: ReadonlySet<string>;
}

function summarizeBag({ rows, missingHashes, files }: Bag): ArchiveSummary {
  return {
    projectId: rows.project.id,
    projectName: rows.project.name,
    projectStatus: rows.project.status,
    updatedAt: rows.project.updatedAt,
    docTypeCount: rows.docTypes.length,
    versionCount: rows.versions.length,
    photoPairCount: rows.photoPairs.length,
    missingFileCount: missingHashes.size,
    totalBytes: sumFileSizes(files),
  };
}

async function readCandidate(
  services: Services,
  pickedFile: PickedFile,
): Promise<Candidate | InvalidArchiveInspection> {
  try {
    return await readPickedArchive(services, pickedFile, async (bag) => ({
      pickedFile,
      summary: summarizeBag(bag),
      generation: getGeneration(bag.rows),
      missingHashes: bag.missingHashes,
      unstoredHashes: await findMissingHashes(services.fileSystem, bag.files),
      match: await services.writeQueue.runExclusive(() => matchProject(services.database, bag)),
    }));
  } catch (error) {
    await discardPickedFile(services, pickedFile);
    const { fileName } = pickedFile;
    return { fileName, status: 'invalid', error, entryPath: getEntryPath(error) };
  }
}

function countRepairableFiles(
  { match, unstoredHashes }: Candidate,
  siblings: readonly Candidate[],
): number {
  return [...unstoredHashes].filter((sha256) =>
    match.status === 'different'
      ? match.localGeneration.fileHashes.has(sha256)
      : siblings.some((sibling) => sibling.missingHashes.has(sha256)),
  ).length;
}

/** `siblings` are all selected archives of the candidate's project. */
function classifyCandidate(
  candidate: Candidate,
  siblings: readonly Candidate[],
): ValidArchiveInspection {
  const { pickedFile, summary, generation, match } = candidate;
  const generations = siblings.map((sibling) => sibling.generation);
  if (match.status === 'different') {
    generations.push(match.localGeneration);
  }
  const isNewest = generations.every((other) => compareGenerations(generation, other) >= 0);
  const status = match.status === 'new' && !isNewest ? 'different' : match.status;
  const isOlderBackup =
    status === 'different' && generations.some((other) => isSupersededBy(generation, other));
  const repairableFileCount =
    status === 'different' ? countRepairableFiles(candidate, siblings) : 0;
  return {
    fileName: pickedFile.fileName,
    status,
    isOlderBackup,
    repairableFileCount,
    summary,
    pickedFile,
  };
}

async function discardPickedFiles(services: Services, files: readonly PickedFile[]): Promise<void> {
  for (const pickedFile of files) {
    await discardPickedFile(services, pickedFile);
  }
}

/**
 * Validates each archive's directory and data, and compares it with this device and with the other
 * archives. The files' hashes are verified by the restore. It rejects only with `cancelled`.
 */
export async function inspectArchives(
  services: Services,
  { pickedFiles, onProgress, signal }: { pickedFiles: readonly PickedFile[] } & ProgressOptions,
): Promise<ArchiveInspection[]> {
  const archives: (Candidate | InvalidArchiveInspection)[] = [];
  try {
    for (const pickedFile of pickedFiles) {
      archives.push(await readCandidate(services, pickedFile));
      throwIfCancelled(signal);
      onProgress?.(archives.length / pickedFiles.length);
    }
  } catch (error) {
    await discardPickedFiles(services, pickedFiles);
    throw error;
  }
  const candidates = archives.filter((archive) => 'match' in archive);
  const candidatesByProjectId = groupBy(candidates, ({ summary }) => summary.projectId);
  return archives.map((archive) =>
    'match' in archive
      ? classifyCandidate(archive, candidatesByProjectId.get(archive.summary.projectId) ?? [])
      : archive,
  );
}

/** Deletes the picker's copies of the archives, and never the user's originals. It never rejects. */
export function discardInspections(
  services: Services,
  inspections: readonly ArchiveInspection[],
): Promise<void> {
  const pickedFiles = inspections.flatMap((inspection) =>
    inspection.status === 'invalid' ? [] : inspection.pickedFile,
  );
  return discardPickedFiles(services, pickedFiles);
}
