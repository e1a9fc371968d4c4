import { resolveCaptureTime } from '../domain/captureTime';
import type { Photo } from '../domain/photoPair';
import type { StagedFile } from '../domain/storedFile';
import { removeNullCharacters } from '../domain/text';
import type { PickedFile, PickedPhoto } from '../services/pickers';
import type { Services } from '../services/services';
import { stageDerivative } from '../storage/photoDerivatives';
import { stageFile } from '../storage/stageFile';
import { discardTemporaryFile } from '../storage/temporaryFiles';

export interface StagedDocument extends StagedFile {
  fileName: string;
}

export interface StagedPhoto extends StagedFile, Photo {
  /** Valid until `savePhotoPair` succeeds or `discardStagedFile` is called. */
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
    return {
      ...stagedFile,
      mimeType: pickedPhoto.mimeType,
      captureTime: resolveCaptureTime(pickedPhoto.exif, services.clock.getTimestamp()),
      derivativeUri: await stageDerivative(services, stagedFile.stagedUri),
    };
  } catch (error) {
    await discardTemporaryFile(services, stagedFile.stagedUri);
    throw error;
  }
}

/**
 * Deletes what staging created, unless a save has stored it. It is queued behind any running save,
 * so a form can call it whenever it unmounts. It never rejects.
 */
export function discardStagedFile(
  services: Services,
  stagedFile: StagedFile | StagedPhoto,
): Promise<void> {
  return services.writeQueue.runExclusive(async () => {
    await discardTemporaryFile(services, stagedFile.stagedUri);
    if ('derivativeUri' in stagedFile) {
      await discardTemporaryFile(services, stagedFile.derivativeUri);
    }
  });
}
