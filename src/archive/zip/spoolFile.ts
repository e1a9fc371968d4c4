import type { TempStream } from '@zip.js/zip.js';
import type { FileReadHandle, FileSystem } from '../../services/fileSystem';

const CHUNK_BYTES = 256 * 1024;

/** Creates a stream that buffers its input in the file at `uri`, and replays it once closed. */
export async function createSpoolStream(fileSystem: FileSystem, uri: string): Promise<TempStream> {
  const writeHandle = await fileSystem.openForWriting(uri);
  let isWriting = true;
  let readHandle: FileReadHandle | undefined;
  let readOffset = 0;

  async function finishWriting(): Promise<void> {
    if (isWriting) {
      isWriting = false;
      await writeHandle.close();
    }
  }

  async function readChunk(controller: ReadableStreamDefaultController): Promise<void> {
    readHandle ??= await fileSystem.openForReading(uri);
    const chunk = await readHandle.readBytes(readOffset, CHUNK_BYTES);
    readOffset += chunk.length;
    if (chunk.length > 0) {
      controller.enqueue(chunk);
    } else {
      controller.close();
    }
  }

  return {
    writable: new WritableStream<Uint8Array>({
      write: (chunk) => writeHandle.writeBytes(chunk),
      close: finishWriting,
    }),
    // A high-water mark of 0 defers the first read until the file is complete.
    readable: new ReadableStream({ pull: readChunk }, { highWaterMark: 0 }),
    async dispose() {
      await finishWriting();
      await readHandle?.close();
    },
  };
}
