import type { ExifTags } from '../domain/captureTime';
import type { ExportedFile } from './fileSharer';

export interface PickedFile {
  uri: string;
  fileName: string;
  /** As the provider reported it, so possibly absent or wrong. */
  fileSize: number | null;
  /** True when `uri` is a copy that the app must move or delete; false for the user's original. */
  isTemporaryCopy: boolean;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedFile | null>;
  /** Resolves to an empty array when the user cancels. */
  pickDocuments(): Promise<PickedFile[]>;
}

export interface PickedPhoto extends PickedFile {
  mimeType: string;
  exif: ExifTags | null;
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Resolves to null when the user cancels. Rejects with `camera_denied` or `library_denied`. */
  pickPhoto(source: PhotoSource): Promise<PickedPhoto | null>;
  /** Resolves to the result of a picker that outlived the app's Android activity, if any. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
}

/** A directory outside the app's sandbox that the user chose. */
export interface PickedDirectory {
  /** Empty when the provider does not reveal it. */
  readonly name: string;
  /** Lists complete files; the remains of an interrupted `saveFile` are omitted. */
  listFileNames(): Promise<string[]>;
  /** The size of a file in the latest listing, or null when the provider does not reveal it. */
  getFileSize(fileName: string): Promise<number | null>;
  /**
   * Copies `file` into the directory as `file.fileName`. It rejects when a complete file has that
   * name, and leaves no partial file when it fails. Only Android can cancel a running copy.
   */
  saveFile(file: ExportedFile, signal?: AbortSignal): Promise<void>;
}

export interface DirectoryPicker {
  /** Resolves to null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
}
