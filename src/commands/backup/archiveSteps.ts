import { getArchiveDate } from '../../archive/archiveName';
import { createBag } from '../../archive/createBag';
import { sumFileSizes } from '../../archive/fileSizes';
import { createByteCounter, scaleProgress } from '../../archive/progress';
import { serializeProjectJson, type ProjectArchive } from '../../archive/projectJson';
import { estimateRequiredBytes, writeZip } from '../../archive/zip/writeZip';
import { readProjectRows } from '../../database/projectRows';
import { getUpdateSequence } from '../../database/projects';
import { throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import { listReferencedFiles } from '../../domain/projectRows';
import type { Language } from '../../domain/settings';
import type { Services } from '../../services/services';
import { getStoredFileUri, isFileIntact } from '../../storage/fileStore';
import { hashBytes } from '../../storage/hashBytes';
import { requireFreeSpace } from '../../storage/storageErrors';

/** The share of the progress that the native hashing takes. The CRC-32 pass takes the rest. */
const VERIFICATION_SHARE = 0.05;

/** The tag files and ZIP headers of any archive exceed this. */
const MIN_METADATA_BYTES = 2048;

export interface ArchivePlan extends ProjectArchive {
  contentDigest: string;
  /** The project's update sequence when `rows` were read. */
  updateSequence: number;
}

async function computeContentDigest(services: Services, archive: ProjectArchive): Promise<string> {
  return hashBytes(services, new TextEncoder().encode(await serializeProjectJson(archive)));
}

/** Plans the archive of a project as if no file were missing. It reads no stored file. */
export async function planCompleteArchive(
  services: Services,
  projectId: string,
): Promise<ArchivePlan> {
  const { database, writeQueue } = services;
  const archive = await writeQueue.runExclusive(async () => ({
    rows: await readProjectRows(database, projectId),
    updateSequence: await getUpdateSequence(database, projectId),
    missingHashes: new Set<string>(),
  }));
  return { ...archive, contentDigest: await computeContentDigest(services, archive) };
}

/** Hashes every stored file, and records the absent and the corrupt ones as missing. */
export async function excludeMissingFiles(
  services: Services,
  completePlan: ArchivePlan,
  progress: ProgressOptions,
): Promise<ArchivePlan> {
  const files = listReferencedFiles(completePlan.rows);
  const verificationProgress = scaleProgress(progress, 0, VERIFICATION_SHARE);
  const countBytes = createByteCounter(verificationProgress, sumFileSizes(files));
  const missingHashes = new Set<string>();
  for (const file of files) {
    if (!(await isFileIntact(services.fileSystem, file))) {
      missingHashes.add(file.sha256);
    }
    countBytes(file.fileSize);
  }
  if (missingHashes.size === 0) {
    return completePlan;
  }
  const archive = { ...completePlan, missingHashes };
  return { ...archive, contentDigest: await computeContentDigest(services, archive) };
}

/** A lower bound for the size of the plan's archive, in either language. */
export function getMinArchiveBytes({ rows, missingHashes }: ArchivePlan): number {
  const files = listReferencedFiles(rows).filter((file) => !missingHashes.has(file.sha256));
  return sumFileSizes(files) + MIN_METADATA_BYTES;
}

/** Writes the ZIP to `outputUri` and returns its size. After a failure, the caller deletes it. */
export async function writeArchive(
  services: Services,
  plan: ArchivePlan,
  { outputUri, language, ...progress }: { outputUri: string; language: Language } & ProgressOptions,
): Promise<number> {
  const { fileSystem } = services;
  const sources = await createBag(plan, {
    language,
    hashBytes: (bytes) => hashBytes(services, bytes),
    getFileUri: (sha256) => getStoredFileUri(fileSystem, sha256),
  });
  await requireFreeSpace(services, estimateRequiredBytes(sources));
  await writeZip(fileSystem, {
    sources,
    date: getArchiveDate(plan.rows.project),
    outputUri,
    ...scaleProgress(progress, VERIFICATION_SHARE, 1),
  });
  throwIfCancelled(progress.signal);
  const fileSize = await fileSystem.getFileSize(outputUri);
  if (fileSize === null) {
    throw new Error(`outputUri ${outputUri} was deleted while it was written`);
  }
  return fileSize;
}
