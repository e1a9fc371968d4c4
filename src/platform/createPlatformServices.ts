import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { PlatformServices } from '../services/services';
import { clock } from './clock';
import { device } from './device';
import { createDirectoryPicker } from './directoryPicker';
import { createDocumentPicker } from './documentPicker';
import { createFileSharer } from './fileSharer';
import { fileSystem } from './fileSystem';
import { imageProcessor } from './imageProcessor';
import { logger } from './logger';
import { pdfPrinter } from './pdfPrinter';
import { createPhotoPicker } from './photoPicker';

/** Changing this name would hide the records of every existing installation. */
const DATABASE_NAME = 'logbook.db';

export function createPlatformServices(): PlatformServices {
  return {
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    generateId: randomUUID,
    fileSystem,
    documentPicker: createDocumentPicker(),
    photoPicker: createPhotoPicker(),
    directoryPicker: createDirectoryPicker(),
    fileSharer: createFileSharer(),
    imageProcessor,
    pdfPrinter,
    device,
    clock,
    logger,
  };
}
