import type { StoredFile } from '../domain/storedFile';
import type { JpegOptions } from '../services/renderers';
import type { Services } from '../services/services';
import { getStoredFileUri, isFileStored } from './fileStore';
import { translateStorageErrors } from './storageErrors';
import { createStagingUri, discardTemporaryFile } from './temporaryFiles';

const DERIVATIVE_DIRECTORY = 'derivatives';

export const DERIVATIVE_OPTIONS: JpegOptions = { maxEdgePixels: 800, quality: 0.7 };

export function getDerivativeUri({ fileSystem }: Services, sha256: string): string {
  return fileSystem.getCacheUri(DERIVATIVE_DIRECTORY, `${sha256}.jpg`);
}

async function hasDerivative(services: Services, sha256: string): Promise<boolean> {
  const fileSize = await services.fileSystem.getFileSize(getDerivativeUri(services, sha256));
  return fileSize !== null && fileSize > 0;
}

/** The caller must hold the image queue. */
async function writeDerivative(
  services: Services,
  sourceUri: string,
  derivativeUri: string,
): Promise<void> {
  const jpegUri = await translateStorageErrors(services, 'image_unreadable', () =>
    services.imageProcessor.createJpeg(sourceUri, DERIVATIVE_OPTIONS),
  );
  try {
    await services.fileSystem.moveFile(jpegUri, derivativeUri);
  } catch (error) {
    await discardTemporaryFile(services, jpegUri);
    throw error;
  }
}

function createDerivativeDirectory({ fileSystem }: Services): Promise<void> {
  return fileSystem.createDirectory(fileSystem.getCacheUri(DERIVATIVE_DIRECTORY));
}

/** Creates a derivative in the staging directory, private to one unsaved photo. Returns its URI. */
export function stageDerivative(services: Services, sourceUri: string): Promise<string> {
  return translateStorageErrors(services, 'io_failed', async () => {
    const derivativeUri = await createStagingUri(services, '.jpg');
    await services.imageQueue.runExclusive(() =>
      writeDerivative(services, sourceUri, derivativeUri),
    );
    return derivativeUri;
  });
}

/** Moves the staged derivative of a saved photo into the cache. A repeated call does nothing. */
export async function cacheStagedDerivative(
  services: Services,
  { sha256, derivativeUri }: { sha256: string; derivativeUri: string },
): Promise<void> {
  if ((await services.fileSystem.getFileSize(derivativeUri)) !== null) {
    await createDerivativeDirectory(services);
    await services.fileSystem.moveFile(derivativeUri, getDerivativeUri(services, sha256));
  }
}

/** Creates the upright, metadata-free JPEG of the image at `sourceUri` unless it is cached. */
async function ensureDerivative(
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
      await createDerivativeDirectory(services);
      await writeDerivative(services, sourceUri, getDerivativeUri(services, sha256));
    }
  });
}

/** Returns the URI of the photo's derivative, or null when the stored original is missing. */
export function loadDerivativeUri(services: Services, photo: StoredFile): Promise<string | null> {
  const { fileSystem } = services;
  return translateStorageErrors(services, 'io_failed', async () => {
    if (!(await isFileStored(fileSystem, photo))) {
      return null;
    }
    await ensureDerivative(services, photo.sha256, getStoredFileUri(fileSystem, photo.sha256));
    return getDerivativeUri(services, photo.sha256);
  });
}
