import { createSafeFileName } from '../domain/fileName';
import { formatRecordId, type Project } from '../domain/project';
import { getLocalDate } from '../domain/timestamp';

const DIGEST_LENGTH = 12;

/** The name becomes a directory on extraction, and Windows limits a path to 260 characters. */
const MAX_ARCHIVE_NAME_BYTES = 160;

/** Returns the local date of the project's last change, as `YYYY-MM-DD`. */
export function getArchiveDate(project: Project): string {
  return getLocalDate(project.updatedAt);
}

function createNameSuffix(project: Project, contentDigest: string): string {
  const digestPrefix = contentDigest.slice(0, DIGEST_LENGTH);
  return `_${formatRecordId(project.id)}_${getArchiveDate(project)}_${digestPrefix}.zip`;
}

/** `contentDigest` is the SHA-256 of the archive's project JSON. Copies from 2 are numbered. */
export function createArchiveName(
  project: Project,
  contentDigest: string,
  copyNo: number = 1,
): string {
  const suffix = (copyNo > 1 ? ` (${copyNo})` : '') + createNameSuffix(project, contentDigest);
  return createSafeFileName(project.name, suffix, MAX_ARCHIVE_NAME_BYTES);
}

/**
 * Compares the ASCII suffix only, because a storage provider may decompose or alter the rest.
 * Hidden names are skipped: they are macOS metadata or files in Android's trash.
 */
export function listArchiveNames(
  fileNames: readonly string[],
  project: Project,
  contentDigest: string,
): string[] {
  const suffix = createNameSuffix(project, contentDigest);
  return fileNames.filter((fileName) => fileName.endsWith(suffix) && !fileName.startsWith('.'));
}
