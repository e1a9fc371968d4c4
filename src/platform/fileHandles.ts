import { Mutex } from 'async-mutex';
import { File, FileMode, type FileHandle } from 'expo-file-system';
import type { FileReadHandle, FileWriteHandle } from '../services/fileSystem';
import { deleteIfExists, prepareTemporaryFile } from './files';

/** An Android provider may serve a document through a pipe, whose handle has no offset. */
async function openSeekableHandle(file: File): Promise<FileHandle> {
  const handle = file.open(FileMode.ReadOnly);
  if (handle.offset !== null) {
    return handle;
  }
  handle.close();
  const seekableCopy = prepareTemporaryFile();
  try {
    await file.copy(seekableCopy);
    return seekableCopy.open(FileMode.ReadOnly);
  } finally {
    // The open descriptor keeps the unlinked file readable until it is closed.
    deleteIfExists(seekableCopy);
  }
}

/** The native read loops until `length` bytes or the end of the file. */
export async function openForReading(uri: string): Promise<FileReadHandle> {
  const handle = await openSeekableHandle(new File(uri));
  // Seeking is synchronous and reading is not, so overlapping calls would share one offset.
  const queue = new Mutex();
  return {
    readBytes: (offset, length) =>
      queue.runExclusive(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => queue.runExclusive(() => handle.close()),
  };
}

/** The native write loops until every byte is written, or rejects. */
export async function openForWriting(uri: string): Promise<FileWriteHandle> {
  const file = new File(uri);
  // iOS cannot open a file that does not exist.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  // Android writes on a thread pool, which does not keep overlapping calls in order.
  const queue = new Mutex();
  return {
    writeBytes: (bytes) => queue.runExclusive(() => handle.writeBytes(bytes)),
    close: () => queue.runExclusive(() => handle.close()),
  };
}
