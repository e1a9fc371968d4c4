import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { splitFileName } from '../domain/fileName';

/** The cache subdirectory for files that exist only during one adapter call. */
export const TEMPORARY_DIRECTORY = 'platform';

/** Returns a `File` whose parent directory exists. The caller writes and deletes it. */
export function prepareTemporaryFile(fileName: string = randomUUID()): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function verifyFileSize(file: File, expectedSize: number): void {
  const fileSize = file.size;
  if (fileSize !== expectedSize) {
    throw new Error(`fileSize ${fileSize} of the copy differs from expectedSize ${expectedSize}`);
  }
}

/** Looks up the extension alone, because Android finds no type for a name with spaces or kanji. */
export function getMimeType(fileName: string): string {
  const { extension } = splitFileName(fileName);
  return new File(Paths.cache, `file${extension}`).type || 'application/octet-stream';
}
