import { ERR_SPLIT_ZIP_FILE, ZipReader, type Entry } from '@zip.js/zip.js';
import { AppError } from '../../domain/errors';
import { mapInTimeSlices } from '../../domain/timeSlices';
import type { FileReadHandle } from '../../services/fileSystem';
import { extractEntry, type ByteSink } from './extractEntry';
import { RangeReader } from './RangeReader';

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** zip.js reads the central directory in one call, with a length that a corrupt file can inflate. */
const MAX_READ_BYTES = 128 * 1024 * 1024;

export interface ZipEntry {
  /** NFC, separated by `/`. Bytes that are not UTF-8 appear as U+FFFD. */
  path: string;
  /** The uncompressed size that the central directory declares. */
  fileSize: number;
  /** Streams at most `fileSize` bytes to `writeBytes`. It does not check the CRC-32. */
  extract(writeBytes: ByteSink): Promise<void>;
}

/** Carries an I/O error through zip.js, so that it is not mistaken for a malformed ZIP. */
class ReadError extends Error {}

/** Windows tools write backslashes, and macOS writes decomposed names. */
export function normalizePath(path: string): string {
  return path
    .normalize('NFC')
    .replaceAll('\\', '/')
    .replace(/^(\.\/)+/, '');
}

async function readCentralDirectory(handle: FileReadHandle, fileSize: number): Promise<Entry[]> {
  const reader = new RangeReader(fileSize, async (offset, length) => {
    if (length > MAX_READ_BYTES) {
      throw new Error(`length ${length} exceeds MAX_READ_BYTES ${MAX_READ_BYTES}`);
    }
    return handle.readBytes(offset, length).catch((cause: unknown) => {
      throw new ReadError('readBytes rejected', { cause });
    });
  });
  // macOS writes UTF-8 names without the flag that declares them.
  const zipReader = new ZipReader(reader, { filenameEncoding: 'utf-8' });
  try {
    return await mapInTimeSlices(zipReader.getEntriesGenerator(), (entry) => entry);
  } catch (cause) {
    if (cause instanceof ReadError) {
      throw cause.cause;
    }
    const isSplit = cause instanceof Error && cause.message === ERR_SPLIT_ZIP_FILE;
    const code = isSplit ? 'archive_unsupported_zip' : 'archive_truncated';
    throw new AppError(code, String(cause), { cause });
  }
}

/** Lists the files of a ZIP from its central directory. They are readable while `handle` is open. */
export async function listZipEntries(
  handle: FileReadHandle,
  fileSize: number,
): Promise<ZipEntry[]> {
  const signature = await handle.readBytes(0, LOCAL_HEADER_SIGNATURE.length);
  if (!signature.every((byte, index) => byte === LOCAL_HEADER_SIGNATURE[index])) {
    throw new AppError('archive_unrelated', 'the file does not start with a ZIP local header');
  }
  const entries = await readCentralDirectory(handle, fileSize);
  // A truncated ZIP can end with the central directory of a stored entry, such as an .xlsx file.
  if (!entries.some((entry) => entry.offset === 0)) {
    throw new AppError('archive_truncated', 'the central directory has no entry with offset 0');
  }
  return entries
    .filter((entry) => !entry.directory)
    .map((entry) => {
      const path = normalizePath(entry.filename);
      return {
        path,
        fileSize: entry.uncompressedSize,
        extract: (writeBytes) => extractEntry(handle, entry, path, writeBytes),
      };
    });
}
