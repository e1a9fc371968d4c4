import { Reader } from '@zip.js/zip.js';
import type { FileReadHandle } from '../../services/fileSystem';

/** Gives zip.js random access to a file. React Native's `Blob` cannot hold bytes from JavaScript. */
export class RangeReader extends Reader<void> {
  private readonly readBytes: FileReadHandle['readBytes'];

  constructor(fileSize: number, readBytes: FileReadHandle['readBytes']) {
    super();
    this.size = fileSize;
    this.readBytes = readBytes;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const availableLength = Math.min(length, this.size - offset);
    return offset >= 0 && availableLength > 0
      ? this.readBytes(offset, availableLength)
      : new Uint8Array();
  }
}
