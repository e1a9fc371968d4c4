import { AppError } from '../domain/errors';
import { createSafeFileName, splitFileName } from '../domain/fileName';
import type { StoredFile } from '../domain/storedFile';
import type { ExportedFile } from '../services/fileSharer';
import type { Services } from '../services/services';
import { getStoredFileUri, requireStoredFile } from '../storage/fileStore';
import { requireFreeSpace, translateStorageErrors } from '../storage/storageErrors';
import { createExportUri, discardTemporaryFile } from '../storage/temporaryFiles';
import { pickDirectory } from './pickDirectory';

export interface SavedFile {
  directoryName: string;
  fileName: string;
}

/** Copies a stored file to a readable name, so that no other app can modify the evidence. */
export function exportStoredFile(
  services: Services,
  file: StoredFile & { fileName: string },
): Promise<ExportedFile> {
  const { fileSystem } = services;
  return translateStorageErrors(services, 'io_failed', async () => {
    await requireStoredFile(fileSystem, file);
    const storedUri = getStoredFileUri(fileSystem, file.sha256);
    const sha256 = await fileSystem.hashFile(storedUri);
    if (sha256 !== file.sha256) {
      throw new AppError(
        'file_corrupt',
        `the stored file has sha256 ${sha256}, expected ${file.sha256}`,
      );
    }
    await requireFreeSpace(services, file.fileSize);
    const { stem, extension } = splitFileName(file.fileName);
    // The iOS share sheet appends a second extension when the first is not in lower case.
    const fileName = createSafeFileName(stem, extension.toLowerCase());
    const uri = await createExportUri(services, fileName, file.sha256);
    try {
      await fileSystem.copyFile(storedUri, uri);
    } catch (error) {
      await discardTemporaryFile(services, uri);
      throw error;
    }
    return { uri, fileName, fileSize: file.fileSize };
  });
}

function foldFileName(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase();
}

function findUnusedFileName(fileName: string, existingNames: readonly string[]): string {
  const usedNames = new Set(existingNames.map(foldFileName));
  const { stem, extension } = splitFileName(fileName);
  let candidateName = fileName;
  for (let copyNo = 2; usedNames.has(foldFileName(candidateName)); copyNo += 1) {
    candidateName = createSafeFileName(stem, ` (${copyNo})${extension}`);
  }
  return candidateName;
}

/** Saves `file` to a directory that the user picks, without overwriting. Null means cancelled. */
export function saveExportedFile(
  services: Services,
  file: ExportedFile,
): Promise<SavedFile | null> {
  return translateStorageErrors(services, 'io_failed', async () => {
    const directory = await pickDirectory(services);
    if (directory === null) {
      return null;
    }
    const fileName = findUnusedFileName(file.fileName, await directory.listFileNames());
    await translateStorageErrors(
      services,
      'io_failed',
      () => directory.saveFile({ ...file, fileName }),
      file.fileSize,
    );
    return { directoryName: directory.name, fileName };
  });
}
