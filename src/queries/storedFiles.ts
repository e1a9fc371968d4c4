import type { StoredFile } from '../domain/storedFile';
import type { Services } from '../services/services';
import { getStoredFileUri, isFileStored } from '../storage/fileStore';
import { loadDerivativeUri } from '../storage/photoDerivatives';

export async function isFileMissing(services: Services, file: StoredFile): Promise<boolean> {
  return !(await isFileStored(services.fileSystem, file));
}

/**
 * Returns the image source of the photo's derivative, or null when the original is missing.
 * A staged photo is not in the store yet and brings its own `derivativeUri`.
 */
export async function getThumbnailSource(
  services: Services,
  photo: StoredFile & { derivativeUri?: string },
): Promise<string | null> {
  const uri = photo.derivativeUri ?? (await loadDerivativeUri(services, photo));
  return uri === null ? null : services.fileSystem.getImageSourceUri(uri);
}

/** Returns the image source of the original photo, or null when it is missing. */
export async function getOriginalPhotoSource(
  { fileSystem }: Services,
  photo: StoredFile,
): Promise<string | null> {
  if (!(await isFileStored(fileSystem, photo))) {
    return null;
  }
  return fileSystem.getImageSourceUri(getStoredFileUri(fileSystem, photo.sha256));
}
