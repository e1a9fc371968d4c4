import type { Mutex } from 'async-mutex';
import type { Database } from './database';
import type { Clock, Device, Logger } from './device';
import type { FileSharer } from './fileSharer';
import type { FileSystem } from './fileSystem';
import type { DirectoryPicker, DocumentPicker, PhotoPicker } from './pickers';
import type { ImageProcessor, PdfPrinter } from './renderers';

/** What an entry point passes to `App`. */
export interface PlatformServices {
  openDatabase: () => Promise<Database>;
  /** Returns a lower-case UUID. */
  generateId: () => string;
  fileSystem: FileSystem;
  documentPicker: DocumentPicker;
  photoPicker: PhotoPicker;
  directoryPicker: DirectoryPicker;
  fileSharer: FileSharer;
  imageProcessor: ImageProcessor;
  pdfPrinter: PdfPrinter;
  device: Device;
  clock: Clock;
  logger: Logger;
}

/** What commands and queries receive once the database is open and migrated. */
export interface Services extends Omit<PlatformServices, 'openDatabase'> {
  database: Database;
  /** Serializes every write to the database and the file store. Not reentrant. */
  writeQueue: Mutex;
  /** Bounds memory by decoding one image at a time. */
  imageQueue: Mutex;
  /** Serializes PDF exports: concurrent print calls never resolve on Android. */
  pdfQueue: Mutex;
}
