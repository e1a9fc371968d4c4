import {
  configure,
  Uint8ArrayReader,
  ZipWriter,
  type ZipWriterAddDataOptions,
  type ZipWriterConstructorOptions,
} from '@zip.js/zip.js';
import type { ProgressOptions } from '../../domain/progress';
import type { FileSystem } from '../../services/fileSystem';
import { closeAfter } from '../closeAfter';
import { getMaxFileSize, sumFileSizes } from '../fileSizes';
import { createByteCounter } from '../progress';
import { RangeReader } from './RangeReader';
import { createSpoolStream } from './spoolFile';

/** Without a JIT, the CRC-32 of one chunk takes about one frame. */
const CHUNK_BYTES = 256 * 1024;

/** A larger entry is buffered in the spool file, not in memory, until its CRC-32 is known. */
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
  /** An unused URI. The caller deletes the file. */
  spoolUri: string;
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

/** Returns the free space that `writeZip` needs for its output and its spool file. */
export function estimateRequiredBytes(sources: readonly ZipSource[]): number {
  return sumFileSizes(sources) + sources.length * MAX_HEADER_BYTES + getMaxFileSize(sources);
}

/** Writes an uncompressed ZIP, with ZIP64 where needed. Its bytes depend on `sources` and `date` only. */
export function writeZip(fileSystem: FileSystem, options: ZipOptions): Promise<void> {
  const { sources, date, outputUri, spoolUri } = options;
  const countBytes = createByteCounter(options, sumFileSizes(sources));
  const spoolOptions: ZipWriterAddDataOptions = {
    createTempStream: () => createSpoolStream(fileSystem, spoolUri),
  };

  async function addEntry(zipWriter: ZipWriter<unknown>, source: ZipSource): Promise<void> {
    const { path, fileSize } = source;
    const entryOptions = fileSize > MAX_BUFFERED_ENTRY_BYTES ? spoolOptions : {};
    if ('bytes' in source) {
      countBytes(fileSize);
      await zipWriter.add(path, new Uint8ArrayReader(source.bytes), entryOptions);
      return;
    }
    await closeAfter(fileSystem.openForReading(source.uri), (input) => {
      const reader = new RangeReader(fileSize, async (offset, length) => {
        const chunk = await input.readBytes(offset, length);
        if (chunk.length < length) {
          throw new Error(`uri ${source.uri} is shorter than fileSize ${fileSize}`);
        }
        countBytes(length);
        return chunk;
      });
      return zipWriter.add(path, reader, entryOptions);
    });
  }

  configure({ chunkSize: CHUNK_BYTES, useWebWorkers: false });
  return closeAfter(fileSystem.openForWriting(outputUri), async (output) => {
    const writable = new WritableStream<Uint8Array>({ write: (chunk) => output.writeBytes(chunk) });
    const zipWriter = new ZipWriter(writable, createWriterOptions(date));
    for (const source of sources) {
      await addEntry(zipWriter, source);
    }
    await zipWriter.close();
  });
}
