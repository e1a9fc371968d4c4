export interface FileReadHandle {
  /** Returns `length` bytes from `offset`, or fewer only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriteHandle {
  /** Appends all of `bytes`. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * File access by URI. A destination's parent directory must exist, and an existing destination is
 * replaced. A picked file's URI is valid as the source of `copyFile`, `hashFile` and
 * `openForReading`.
 */
export interface FileSystem {
  /** Persistent. Its location can change when the app is updated, so never store the result. */
  getDocumentUri(...segments: string[]): string;
  /** The operating system may delete these files while the app is not running. */
  getCacheUri(...segments: string[]): string;
  /** Resolves to null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  getAvailableBytes(): Promise<number>;
  /** Creates missing parents, and succeeds when the directory exists. */
  createDirectory(uri: string): Promise<void>;
  /** Recursive; succeeds when the directory does not exist. */
  deleteDirectory(uri: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Resolves to the SHA-256 in lower-case hexadecimal, streamed outside the JS thread. */
  hashFile(uri: string): Promise<string>;
  /** Loads the whole file, so it is for small files only. */
  readBase64(uri: string): Promise<string>;
  /** Resolves to a URI from which an image view can load the file. */
  getImageSourceUri(uri: string): Promise<string>;
  openForReading(uri: string): Promise<FileReadHandle>;
  /** Creates or truncates the file. */
  openForWriting(uri: string): Promise<FileWriteHandle>;
}
