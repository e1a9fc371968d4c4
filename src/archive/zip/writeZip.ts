import {
  configure,
  Uint8ArrayReader,
  ZipWriter,
  type TempStream,
  type ZipWriterConstructorOptions,
} from '@zip.js/zip.js';
import { throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import { closeAfter } from '../../services/closeAfter';
import type { FileReadHandle, FileSystem } from '../../services/fileSystem';
import { sumFileSizes } from '../fileSizes';
import { createByteCounter } from '../progress';
import { RangeReader } from './RangeReader';

/** Without a JIT, the CRC-32 of one chunk takes about one frame. */
const CRC_CHUNK_BYTES = 512 * 1024;

/** The second read computes nothing, so its chunks can be larger. */
const COPY_CHUNK_BYTES = 1024 * 1024;

/** A larger file is read twice instead of being held in memory until its CRC-32 is known. */
const MAX_BUFFERED_ENTRY_BYTES = 1024 * 1024;

/** An upper bound for the local and the central header of one entry. */
const MAX_HEADER_BYTES = 1024;

export type ZipSource = { path: string; fileSize: number } & (
  { bytes: Uint8Array } | { uri: string }
);

interface ZipOptions extends ProgressOptions {
  sources: readonly ZipSource[];
  /** The modification date of every entry, as `YYYY-MM-DD`. */
  date: string;
  outputUri: string;
}

function createWriterOptions(date: string): ZipWriterConstructorOptions {
  return {
    level: 0,
    useUnicodeFileNames: true,
    // Streaming readers, such as Java's, cannot find the end of a stored entry with a descriptor.
    dataDescriptor: false,
    // The header holds local time, and noon exists in every time zone. The extension holds UTC.
    lastModDate: new Date(`${date}T12:00:00`),
    extendedTimestamp: false,
  };
}

/**
 * Replaces the buffer in which zip.js holds an entry while it computes the CRC-32. The data
 * of an uncompressed entry equals its immutable source, so it is discarded and read again.
 */
function createRereadingStream(
  fileSize: number,
  readBytes: FileReadHandle['readBytes'],
): TempStream {
  let offset = 0;
  async function enqueueChunk(controller: ReadableStreamDefaultController): Promise<void> {
    const length = Math.min(COPY_CHUNK_BYTES, fileSize - offset);
    controller.enqueue(await readBytes(offset, length));
    offset += length;
    if (offset === fileSize) {
      controller.close();
    }
  }
  return {
    writable: new WritableStream(),
    // A high-water mark of 0 defers the first read until zip.js has written the header.
    readable: new ReadableStream({ pull: enqueueChunk }, { highWaterMark: 0 }),
  };
}

/** Returns the free space that `writeZip` needs for its output. */
export function estimateRequiredBytes(sources: readonly ZipSource[]): number {
  return sumFileSizes(sources) + sources.length * MAX_HEADER_BYTES;
}

/** Writes an uncompressed ZIP, with ZIP64 where needed. Its bytes depend on `sources` and `date` only. */
export function writeZip(fileSystem: FileSystem, options: ZipOptions): Promise<void> {
  const { sources, date, outputUri } = options;
  const countBytes = createByteCounter(options, sumFileSizes(sources));

  async function addEntry(zipWriter: ZipWriter<unknown>, source: ZipSource): Promise<void> {
    const { path, fileSize } = source;
    if ('bytes' in source) {
      countBytes(fileSize);
      await zipWriter.add(path, new Uint8ArrayReader(source.bytes));
      return;
    }
    const { uri } = source;
    await closeAfter(fileSystem.openForReading(uri), (input) => {
      async function readChunk(offset: number, length: number): Promise<Uint8Array> {
        throwIfCancelled(options.signal);
        const chunk = await input.readBytes(offset, length);
        if (chunk.length < length) {
          throw new Error(`uri ${uri} is shorter than fileSize ${fileSize}`);
        }
        return chunk;
      }

      const reader = new RangeReader(fileSize, (offset, length) => {
        countBytes(length);
        return readChunk(offset, length);
      });
      const createTempStream = (): TempStream => createRereadingStream(fileSize, readChunk);
      return zipWriter.add(
        path,
        reader,
        fileSize > MAX_BUFFERED_ENTRY_BYTES ? { createTempStream } : {},
      );
    });
  }

  configure({ chunkSize: CRC_CHUNK_BYTES, useWebWorkers: false });
  return closeAfter(fileSystem.openForWriting(outputUri), async (output) => {
    // A high-water mark of 2 lets the next read overlap the current write.
    const writable = new WritableStream<Uint8Array>(
      { write: (chunk) => output.writeBytes(chunk) },
      { highWaterMark: 2 },
    );
    const zipWriter = new ZipWriter(writable, createWriterOptions(date));
    for (const source of sources) {
      await addEntry(zipWriter, source);
    }
    await zipWriter.close();
  });
}
