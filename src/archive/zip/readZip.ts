import { ERR_SPLIT_ZIP_FILE, ZipReader, type FileEntry } from '@zip.js/zip.js';
import { AppError } from '../../domain/errors';
import type { FileReadHandle } from '../../services/fileSystem';
import { ArchiveEntryError } from '../archiveErrors';
import { yieldBetweenBatches } from '../batches';
import { createInflatingSink, type ByteSink } from './inflate';
import { configureZipLibrary, RangeReader } from './zipLibrary';

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const METHOD_STORE = 0;
const METHOD_DEFLATE = 8;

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

/** Carries a callback's rejection through zip.js, so that it is not mistaken for a malformed ZIP. */
class CallbackError extends Error {}

function throwCallbackError(cause: unknown): never {
  throw new CallbackError('callback rejected', { cause });
}

/** Windows tools write backslashes, and macOS writes decomposed names. */
export function normalizePath(path: string): string {
  return path
    .normalize('NFC')
    .replaceAll('\\', '/')
    .replace(/^(\.\/)+/, '');
}

async function extractEntry(entry: FileEntry, path: string, writeBytes: ByteSink): Promise<void> {
  const { compressionMethod, encrypted, uncompressedSize } = entry;
  if (encrypted || ![METHOD_STORE, METHOD_DEFLATE].includes(compressionMethod)) {
    const message = `compressionMethod is ${compressionMethod} and encrypted is ${encrypted}`;
    throw new ArchiveEntryError('archive_unsupported_zip', path, message);
  }
  let byteCount = 0;
  async function writeBoundedBytes(bytes: Uint8Array): Promise<void> {
    byteCount += bytes.length;
    if (byteCount > uncompressedSize) {
      const message = `content exceeds the declared size ${uncompressedSize}`;
      throw new ArchiveEntryError('archive_entry_too_large', path, message);
    }
    await writeBytes(bytes);
  }
  const writeOutput: ByteSink = (bytes) => writeBoundedBytes(bytes).catch(throwCallbackError);
  const write =
    compressionMethod === METHOD_DEFLATE ? createInflatingSink(writeOutput) : writeOutput;
  const writable = new WritableStream({ write });
  try {
    // Closing a failed stream would replace its error with a TypeError.
    await entry.getData(writable, { passThrough: true, preventClose: true });
    // The pipe ignores a failure of its last write; `ready` rejects with it.
    await writable.getWriter().ready;
  } catch (cause) {
    throw cause instanceof CallbackError
      ? cause.cause
      : new ArchiveEntryError('archive_hash_mismatch', path, String(cause), { cause });
  }
}

async function readCentralDirectory(
  reader: RangeReader,
): Promise<{ entries: ZipEntry[]; startOffset: number }> {
  const entries: ZipEntry[] = [];
  let startOffset = Infinity;
  try {
    // macOS writes UTF-8 names without the flag that declares them.
    const zipReader = new ZipReader(reader, { filenameEncoding: 'utf-8' });
    for await (const entry of zipReader.getEntriesGenerator()) {
      startOffset = Math.min(startOffset, entry.offset);
      if (!entry.directory) {
        const path = normalizePath(entry.filename);
        entries.push({
          path,
          fileSize: entry.uncompressedSize,
          extract: (writeBytes) => extractEntry(entry, path, writeBytes),
        });
        await yieldBetweenBatches(entries.length);
      }
    }
  } catch (cause) {
    if (cause instanceof CallbackError) {
      throw cause.cause;
    }
    const isSplit = cause instanceof Error && cause.message === ERR_SPLIT_ZIP_FILE;
    const code = isSplit ? 'archive_unsupported_zip' : 'archive_truncated';
    throw new AppError(code, String(cause), { cause });
  }
  return { entries, startOffset };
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
  configureZipLibrary();
  const reader = new RangeReader(fileSize, async (offset, length) => {
    if (length > MAX_READ_BYTES) {
      throw new Error(`length ${length} exceeds MAX_READ_BYTES ${MAX_READ_BYTES}`);
    }
    return handle.readBytes(offset, length).catch(throwCallbackError);
  });
  const { entries, startOffset } = await readCentralDirectory(reader);
  // A truncated ZIP can end with the central directory of a stored entry, such as an .xlsx file.
  if (startOffset !== 0) {
    throw new AppError(
      'archive_truncated',
      `the first entry has offset ${startOffset}, expected 0`,
    );
  }
  return entries;
}
