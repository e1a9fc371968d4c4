import { randomUUID } from 'node:crypto';
import { mkdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { PickedFile } from '../../src/services/pickers';
import type { PlatformServices } from '../../src/services/services';
import { FakeClock, FakeDevice, FakeFileSharer } from '../fakes/fakeDevice';
import { NodeDatabase } from './NodeDatabase';
import { NodeDirectory } from './NodeDirectory';
import { NodeFileSystem } from './NodeFileSystem';

export interface NodePlatform {
  platformServices: PlatformServices;
  clock: FakeClock;
  databasePath: string;
  /** The directory that the directory picker returns. */
  pickedDirectory: NodeDirectory;
}

/** Describes the file at `filePath` as Android's picker does: the user's original, to be copied. */
export async function createPickedFile(filePath: string): Promise<PickedFile> {
  const { size } = await stat(filePath);
  return {
    uri: filePath,
    fileName: path.basename(filePath),
    fileSize: size,
    isTemporaryCopy: false,
  };
}

/**
 * File-backed stand-ins below `rootDirectory`, for scripts, benchmarks and end-to-end tests. They
 * call the commands directly, so the pickers always cancel. The printer writes the HTML unchanged.
 */
export async function createNodePlatform(rootDirectory: string): Promise<NodePlatform> {
  const fileSystem = new NodeFileSystem(rootDirectory);
  const pickedDirectory = new NodeDirectory(path.join(rootDirectory, 'picked'));
  const databasePath = fileSystem.getDocumentUri('logbook.db');
  const clock = new FakeClock();
  // As on the phone, startup deletes the renderer output that a terminated process left.
  const outputDirectory = fileSystem.getCacheUri('rendered');
  await fileSystem.deleteDirectory(outputDirectory);
  for (const directory of [
    fileSystem.getDocumentUri(),
    outputDirectory,
    pickedDirectory.directoryPath,
  ]) {
    await mkdir(directory, { recursive: true });
  }
  const platformServices: PlatformServices = {
    openDatabase: async () => new NodeDatabase(databasePath),
    generateId: randomUUID,
    fileSystem,
    documentPicker: { pickDocument: async () => null, pickDocuments: async () => [] },
    photoPicker: { pickPhoto: async () => null, getPendingPhoto: async () => null },
    directoryPicker: { pickDirectory: async () => pickedDirectory },
    fileSharer: new FakeFileSharer(),
    imageProcessor: {
      async createJpeg(sourceUri, { maxEdgePixels, quality }) {
        const uri = path.join(outputDirectory, `${randomUUID()}.jpg`);
        await sharp(sourceUri, { failOn: 'error' })
          .autoOrient()
          .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
          .jpeg({ quality: Math.round(quality * 100) })
          .toFile(uri);
        return uri;
      },
    },
    pdfPrinter: {
      async printHtml(html) {
        const uri = path.join(outputDirectory, `${randomUUID()}.pdf`);
        await writeFile(uri, html);
        return uri;
      },
    },
    device: new FakeDevice(),
    clock,
    logger: { logError: console.error },
  };
  return { platformServices, clock, databasePath, pickedDirectory };
}
