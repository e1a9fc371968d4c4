import type { StoredFile } from '../domain/storedFile';
import type { JpegOptions } from '../services/renderers';
import type { Services } from '../services/services';
import { getStoredFileUri, isFileStored } from './fileStore';
import { translateStorageErrors } from './storageErrors';
import { discardTemporaryFile } from './temporaryFiles';

const DERIVATIVE_DIRECTORY = 'derivatives';

export const DERIVATIVE_OPTIONS: JpegOptions = { maxEdgePixels: 800, quality: 0.7 };

export function getDerivativeUri({ fileSystem }: Services, sha256: string): string {
  return fileSystem.getCacheUri(DERIVATIVE_DIRECTORY, `${sha256}.jpg`);
}

async function hasDerivative(services: Services, sha256: string): Promise<boolean> {
  const fileSize = await services.fileSystem.getFileSize(getDerivativeUri(services, sha256));
  return fileSize !== null && fileSize > 0;
}

async function writeDerivative(
  services: Services,
  sha256: string,
  sourceUri: string,
): Promise<void> {
  const { fileSystem, imageProcessor } = services;
  await fileSystem.createDirectory(fileSystem.getCacheUri(DERIVATIVE_DIRECTORY));
  const jpegUri = await translateStorageErrors(services, 'image_unreadable', () =>
    imageProcessor.createJpeg(sourceUri, DERIVATIVE_OPTIONS),
  );
  try {
    await fileSystem.moveFile(jpegUri, getDerivativeUri(services, sha256));
  } catch (error) {
    await discardTemporaryFile(services, jpegUri);
    throw error;
  }
}

/** Creates the upright, metadata-free JPEG of the image at `sourceUri` unless it is cached. */
export async function ensureDerivative(
  services: Services,
  sha256: string,
  sourceUri: string,
): Promise<void> {
  if (await hasDerivative(services, sha256)) {
    return;
  }
  await services.imageQueue.runExclusive(async () => {
    // An earlier item of the queue may have written the same derivative.
    if (!(await hasDerivative(services, sha256))) {
      await writeDerivative(services, sha256, sourceUri);
    }
  });
}

/** Returns the URI of the photo's derivative, or null when the stored original is missing. */
export async function loadDerivativeUri(
  services: Services,
  photo: StoredFile,
): Promise<string | null> {
  if (!(await isFileStored(services.fileSystem, photo))) {
    return null;
  }
  await ensureDerivative(
    services,
    photo.sha256,
    getStoredFileUri(services.fileSystem, photo.sha256),
  );
  return getDerivativeUri(services, photo.sha256);
}
