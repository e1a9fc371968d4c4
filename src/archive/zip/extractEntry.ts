import type { Entry } from '@zip.js/zip.js';
import { Inflate } from 'fflate';
import type { FileReadHandle } from '../../services/fileSystem';
import { ArchiveEntryError } from '../archiveErrors';

const METHOD_STORE = 0;
const METHOD_DEFLATE = 8;

const LOCAL_HEADER_BYTES = 30;
const NAME_LENGTH_OFFSET = 26;
const EXTRA_FIELD_LENGTH_OFFSET = 28;

const CHUNK_BYTES = 256 * 1024;

/** Deflate expands by at most 1032 times, so one slice yields at most about 4 MB. */
const INFLATE_SLICE_BYTES = 4096;

/** Twice the largest stored block, which is the most input that valid deflate data buffers. */
const MAX_BYTES_WITHOUT_OUTPUT = 128 * 1024;

export type ByteSink = (bytes: Uint8Array) => Promise<void>;

/** Returns a sink that inflates the data of the entry at `path` into `writeOutput`. */
function createInflatingSink(path: string, writeOutput: ByteSink): ByteSink {
  const outputChunks: Uint8Array[] = [];
  let bytesWithoutOutput = 0;
  const inflater = new Inflate((chunk) => {
    if (chunk.length > 0) {
      outputChunks.push(chunk);
      bytesWithoutOutput = 0;
    }
  });

  function inflateSlice(slice: Uint8Array): Uint8Array[] {
    bytesWithoutOutput += slice.length;
    if (bytesWithoutOutput > MAX_BYTES_WITHOUT_OUTPUT) {
      const message = `${bytesWithoutOutput} bytes of deflate data produced no output`;
      throw new ArchiveEntryError('archive_hash_mismatch', path, message);
    }
    try {
      inflater.push(slice);
    } catch (cause) {
      throw new ArchiveEntryError('archive_hash_mismatch', path, String(cause), { cause });
    }
    return outputChunks.splice(0);
  }

  return async (bytes) => {
    for (let offset = 0; offset < bytes.length; offset += INFLATE_SLICE_BYTES) {
      for (const chunk of inflateSlice(bytes.subarray(offset, offset + INFLATE_SLICE_BYTES))) {
        await writeOutput(chunk);
      }
    }
  };
}

function createBoundedSink(path: string, maxBytes: number, writeOutput: ByteSink): ByteSink {
  let byteCount = 0;
  return async (bytes) => {
    byteCount += bytes.length;
    if (byteCount > maxBytes) {
      const message = `content exceeds the declared size ${maxBytes}`;
      throw new ArchiveEntryError('archive_entry_too_large', path, message);
    }
    await writeOutput(bytes);
  };
}

async function readDataOffset(handle: FileReadHandle, entry: Entry, path: string): Promise<number> {
  const header = await handle.readBytes(entry.offset, LOCAL_HEADER_BYTES);
  if (header.length < LOCAL_HEADER_BYTES) {
    const message = `offset ${entry.offset} is past the end of the file`;
    throw new ArchiveEntryError('archive_truncated', path, message);
  }
  const view = new DataView(header.buffer, header.byteOffset);
  const nameLength = view.getUint16(NAME_LENGTH_OFFSET, true);
  const extraFieldLength = view.getUint16(EXTRA_FIELD_LENGTH_OFFSET, true);
  return entry.offset + LOCAL_HEADER_BYTES + nameLength + extraFieldLength;
}

/**
 * Streams the content of `entry` to `writeBytes`. `entry.getData` of zip.js is not used: it loses the
 * error of its last write, and its inflater does not return when data follows the final block.
 */
export async function extractEntry(
  handle: FileReadHandle,
  entry: Entry,
  path: string,
  writeBytes: ByteSink,
): Promise<void> {
  const { compressionMethod, compressedSize, encrypted } = entry;
  if (encrypted || ![METHOD_STORE, METHOD_DEFLATE].includes(compressionMethod)) {
    const message = `compressionMethod is ${compressionMethod} and encrypted is ${encrypted}`;
    throw new ArchiveEntryError('archive_unsupported_zip', path, message);
  }
  const writeContent = createBoundedSink(path, entry.uncompressedSize, writeBytes);
  const writeData =
    compressionMethod === METHOD_DEFLATE ? createInflatingSink(path, writeContent) : writeContent;
  const dataOffset = await readDataOffset(handle, entry, path);
  for (let offset = 0; offset < compressedSize; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, compressedSize - offset);
    const chunk = await handle.readBytes(dataOffset + offset, length);
    if (chunk.length < length) {
      const message = `compressedSize ${compressedSize} reaches past the end of the file`;
      throw new ArchiveEntryError('archive_truncated', path, message);
    }
    await writeData(chunk);
  }
}
