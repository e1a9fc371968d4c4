import { AppError } from '../domain/errors';
import type { StagedFile, StoredFile } from '../domain/storedFile';
import { forEachInTimeSlices } from '../domain/timeSlices';
import type { FileSystem } from '../services/fileSystem';

const STORE_DIRECTORY = 'store';

/** The extension is constant because one content can be imported under several names. */
export function getStoredFileUri(fileSystem: FileSystem, sha256: string): string {
  return fileSystem.getDocumentUri(STORE_DIRECTORY, `${sha256}.bin`);
}

/** A file of the wrong size, as a power loss can leave, counts as missing. */
export async function isFileStored(fileSystem: FileSystem, file: StoredFile): Promise<boolean> {
  const fileSize = await fileSystem.getFileSize(getStoredFileUri(fileSystem, file.sha256));
  return fileSize === file.fileSize;
}

export async function requireStoredFile(fileSystem: FileSystem, file: StoredFile): Promise<void> {
  if (!(await isFileStored(fileSystem, file))) {
    throw new AppError('file_missing', `the store has no file with sha256 ${file.sha256}`);
  }
}

/**
 * Reads the whole file, so it also detects corruption that preserved the size. A file that fails to
 * read twice is not intact; rejecting would block the project's backup and the file's own repair.
 */
export async function isFileIntact(fileSystem: FileSystem, file: StoredFile): Promise<boolean> {
  if (!(await isFileStored(fileSystem, file))) {
    return false;
  }
  const uri = getStoredFileUri(fileSystem, file.sha256);
  const sha256 = await fileSystem
    .hashFile(uri)
    .catch(() => fileSystem.hashFile(uri))
    .catch(() => null);
  return sha256 === file.sha256;
}

export async function findMissingHashes(
  fileSystem: FileSystem,
  files: readonly StoredFile[],
): Promise<Set<string>> {
  const missingHashes = new Set<string>();
  await forEachInTimeSlices(files, async (file) => {
    if (!(await isFileStored(fileSystem, file))) {
      missingHashes.add(file.sha256);
    }
  });
  return missingHashes;
}

/** The caller must hold the write queue, and `stored_files` must list the hash. */
export async function moveIntoStore(fileSystem: FileSystem, file: StagedFile): Promise<void> {
  await fileSystem.createDirectory(fileSystem.getDocumentUri(STORE_DIRECTORY));
  await fileSystem.moveFile(file.stagedUri, getStoredFileUri(fileSystem, file.sha256));
}
