import { resolveCaptureTime } from '../domain/captureTime';
import type { Photo } from '../domain/photoPair';
import type { StagedFile } from '../domain/storedFile';
import { removeNullCharacters } from '../domain/text';
import type { PickedFile, PickedPhoto } from '../services/pickers';
import type { Services } from '../services/services';
import { isFileStored } from '../storage/fileStore';
import { ensureDerivative, getDerivativeUri } from '../storage/photoDerivatives';
import { stageFile } from '../storage/stageFile';
import { attemptCleanup, translateStorageErrors } from '../storage/storageErrors';

export interface StagedDocument extends StagedFile {
  fileName: string;
}

export interface StagedPhoto extends StagedFile, Photo {
  derivativeUri: string;
}

/** Copies and hashes a picked document, so that a form can show its hash before saving. */
export async function stageDocument(
  services: Services,
  pickedFile: PickedFile,
): Promise<StagedDocument> {
  const stagedFile = await stageFile(services, pickedFile);
  return { ...stagedFile, fileName: removeNullCharacters(pickedFile.fileName) };
}

/** Copies and hashes a picked photo. Creating its derivative proves that it can be decoded. */
export async function stagePhoto(
  services: Services,
  pickedPhoto: PickedPhoto,
): Promise<StagedPhoto> {
  const stagedFile = await stageFile(services, pickedPhoto);
  try {
    await translateStorageErrors(services, 'io_failed', () =>
      ensureDerivative(services, stagedFile.sha256, stagedFile.stagedUri),
    );
  } catch (error) {
    await discardStagedFile(services, stagedFile);
    throw error;
  }
  return {
    ...stagedFile,
    mimeType: pickedPhoto.mimeType,
    captureTime: resolveCaptureTime(pickedPhoto.exif, services.clock.getTimestamp()),
    derivativeUri: getDerivativeUri(services, stagedFile.sha256),
  };
}

/**
 * Deletes what staging created, unless a save has stored it. It is queued behind any running save,
 * so a form can call it whenever it unmounts. It never rejects.
 */
export function discardStagedFile(services: Services, stagedFile: StagedFile): Promise<void> {
  const { fileSystem, writeQueue } = services;
  return attemptCleanup(services, () =>
    writeQueue.runExclusive(async () => {
      await fileSystem.deleteFile(stagedFile.stagedUri);
      if (!(await isFileStored(fileSystem, stagedFile))) {
        await fileSystem.deleteFile(getDerivativeUri(services, stagedFile.sha256));
      }
    }),
  );
}
