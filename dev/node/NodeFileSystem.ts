import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { copyFile, mkdir, open, readFile, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import type { FileReadHandle, FileSystem, FileWriteHandle } from '../../src/services/fileSystem';

const HASH_CHUNK_BYTES = 1024 * 1024;

/** Real files below `rootDirectory`. Its URIs are plain paths. */
export class NodeFileSystem implements FileSystem {
  private readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = rootDirectory;
  }

  getDocumentUri(...segments: string[]): string {
    return path.join(this.rootDirectory, 'documents', ...segments);
  }

  getCacheUri(...segments: string[]): string {
    return path.join(this.rootDirectory, 'cache', ...segments);
  }

  /** Synchronous underneath, as on the phone. */
  async getFileSize(uri: string): Promise<number | null> {
    const stats = statSync(uri, { throwIfNoEntry: false });
    return stats?.isFile() ? stats.size : null;
  }

  async getAvailableBytes(): Promise<number> {
    const stats = await statfs(this.rootDirectory);
    return stats.bavail * stats.bsize;
  }

  async createDirectory(uri: string): Promise<void> {
    await mkdir(uri, { recursive: true });
  }

  deleteDirectory(uri: string): Promise<void> {
    return rm(uri, { recursive: true, force: true });
  }

  deleteFile(uri: string): Promise<void> {
    return rm(uri, { force: true });
  }

  copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    return copyFile(sourceUri, destinationUri);
  }

  moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    return rename(sourceUri, destinationUri);
  }

  async hashFile(uri: string): Promise<string> {
    const hash = createHash('sha256');
    const buffer = Buffer.allocUnsafe(HASH_CHUNK_BYTES);
    await using handle = await open(uri);
    let { bytesRead } = await handle.read(buffer);
    while (bytesRead > 0) {
      hash.update(buffer.subarray(0, bytesRead));
      ({ bytesRead } = await handle.read(buffer));
    }
    return hash.digest('hex');
  }

  readBase64(uri: string): Promise<string> {
    return readFile(uri, 'base64');
  }

  async getImageSourceUri(uri: string): Promise<string> {
    return uri;
  }

  async openForReading(uri: string): Promise<FileReadHandle> {
    const handle = await open(uri);
    return {
      async readBytes(offset, length) {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      },
      close: () => handle.close(),
    };
  }

  async openForWriting(uri: string): Promise<FileWriteHandle> {
    const handle = await open(uri, 'w');
    return { writeBytes: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
  }
}
