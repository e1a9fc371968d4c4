import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import type { FileReadHandle, FileSystem, FileWriteHandle } from '../../src/services/fileSystem';

const BASE64_CHUNK_BYTES = 3 * 4096;

export function encodeBase64(bytes: Uint8Array): string {
  let base64 = '';
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_BYTES) {
    base64 += btoa(String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_BYTES)));
  }
  return base64;
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/** A file system that, like the phone's, requires parent directories and has a finite capacity. */
export class InMemoryFileSystem implements FileSystem {
  /** File contents by URI. Tests read and modify it directly. */
  readonly files = new Map<string, Uint8Array>();
  capacityBytes = 32 * 1024 ** 3;
  private containerUri = 'file:///container';
  private readonly directoryUris = new Set<string>();

  getDocumentUri(...segments: string[]): string {
    return [this.containerUri, 'documents', ...segments].join('/');
  }

  getCacheUri(...segments: string[]): string {
    return [this.containerUri, 'cache', ...segments].join('/');
  }

  /** Moves every file of the app, as an iOS update can. */
  relocateContainer(containerUri: string): void {
    for (const uri of this.listFileUris(this.containerUri)) {
      this.files.set(containerUri + uri.slice(this.containerUri.length), this.readFile(uri));
      this.files.delete(uri);
    }
    this.containerUri = containerUri;
  }

  /** Lists the files below `directoryUri`; by default, all of the app's files. */
  listFileUris(directoryUri: string = this.containerUri): string[] {
    return [...this.files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`)).sort();
  }

  readFile(uri: string): Uint8Array {
    const bytes = this.files.get(uri);
    if (bytes === undefined) {
      throw new Error(`ENOENT: uri ${uri} does not exist`);
    }
    return bytes;
  }

  async getFileSize(uri: string): Promise<number | null> {
    return this.files.get(uri)?.length ?? null;
  }

  async getAvailableBytes(): Promise<number> {
    let usedBytes = 0;
    for (const bytes of this.files.values()) {
      usedBytes += bytes.length;
    }
    return Math.max(0, this.capacityBytes - usedBytes);
  }

  async createDirectory(uri: string): Promise<void> {
    for (let ancestor = uri; ancestor.startsWith('file:///'); ancestor = getParentUri(ancestor)) {
      this.directoryUris.add(ancestor);
    }
  }

  async deleteDirectory(uri: string): Promise<void> {
    this.listFileUris(uri).forEach((fileUri) => this.files.delete(fileUri));
    for (const directoryUri of this.directoryUris) {
      if (`${directoryUri}/`.startsWith(`${uri}/`)) {
        this.directoryUris.delete(directoryUri);
      }
    }
  }

  async deleteFile(uri: string): Promise<void> {
    this.files.delete(uri);
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    const bytes = this.readFile(sourceUri);
    await this.requireCapacity(bytes.length);
    this.createFile(destinationUri, bytes);
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.createFile(destinationUri, this.readFile(sourceUri));
    this.files.delete(sourceUri);
  }

  async hashFile(uri: string): Promise<string> {
    return bytesToHex(sha256(this.readFile(uri)));
  }

  async readBase64(uri: string): Promise<string> {
    return encodeBase64(this.readFile(uri));
  }

  /** Image decoders detect the format from the content, so one media type serves all formats. */
  async getImageSourceUri(uri: string): Promise<string> {
    return `data:image/jpeg;base64,${encodeBase64(this.readFile(uri))}`;
  }

  async openForReading(uri: string): Promise<FileReadHandle> {
    const bytes = this.readFile(uri);
    return {
      readBytes: async (offset, length) => bytes.slice(offset, offset + length),
      close: async () => {},
    };
  }

  async openForWriting(uri: string): Promise<FileWriteHandle> {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    this.createFile(uri, new Uint8Array());
    return {
      writeBytes: async (bytes) => {
        await this.requireCapacity(byteCount + bytes.length);
        byteCount += bytes.length;
        chunks.push(new Uint8Array(bytes));
      },
      close: async () => void this.files.set(uri, concatBytes(...chunks)),
    };
  }

  private createFile(uri: string, bytes: Uint8Array): void {
    if (!this.directoryUris.has(getParentUri(uri))) {
      throw new Error(`ENOENT: the parent directory of uri ${uri} does not exist`);
    }
    this.files.set(uri, bytes);
  }

  private async requireCapacity(byteCount: number): Promise<void> {
    if (byteCount > (await this.getAvailableBytes())) {
      throw new Error(`ENOSPC: byteCount ${byteCount} exceeds the available space`);
    }
  }
}
