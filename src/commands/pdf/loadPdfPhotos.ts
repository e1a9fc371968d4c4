import { hasErrorCode } from '../../domain/errors';
import type { ProgressOptions } from '../../domain/progress';
import type { StoredFile } from '../../domain/storedFile';
import { forEachInTimeSlices } from '../../domain/timeSlices';
import type { PhotoFailure } from '../../pdf/sections/recordContext';
import type { Services } from '../../services/services';
import { loadDerivativeUri } from '../../storage/photoDerivatives';
import { createJpegReader, type JpegFile } from './createJpegReader';

/** The limit for all JPEG data in one record. The printer receives it inside a single string. */
const IMAGE_BUDGET_BYTES = 16 * 1024 * 1024;

interface PdfPhotos {
  /** Base64, for the printer. */
  jpegsByHash: Map<string, string>;
  /** For the preview, which then does not retain the Base64 data. */
  imageUrisByHash: Map<string, string>;
  photoFailures: Map<string, PhotoFailure>;
}

interface Derivative extends JpegFile {
  sha256: string;
}

/**
 * Loads the printable copy of each of `photos`, one at a time. Each gets an equal share of the
 * remaining budget, smallest first, so that what small photos leave unused goes to large ones.
 */
export async function loadPdfPhotos(
  services: Services,
  photos: readonly StoredFile[],
  { onProgress, signal }: ProgressOptions,
  budgetBytes: number = IMAGE_BUDGET_BYTES,
): Promise<PdfPhotos> {
  const { fileSystem } = services;
  const jpegsByHash = new Map<string, string>();
  const imageUrisByHash = new Map<string, string>();
  const photoFailures = new Map<string, PhotoFailure>();
  const derivatives: Derivative[] = [];
  const readJpeg = createJpegReader(services);
  let remainingBytes = budgetBytes;
  let completedStepCount = 0;

  async function findDerivative(photo: StoredFile): Promise<void> {
    const uri = await loadDerivativeUri(services, photo);
    if (uri === null) {
      photoFailures.set(photo.sha256, 'missing');
      return;
    }
    const fileSize = (await fileSystem.getFileSize(uri)) ?? 0;
    derivatives.push({ sha256: photo.sha256, uri, fileSize });
  }

  async function readDerivative(derivative: Derivative, index: number): Promise<void> {
    const { sha256, uri } = derivative;
    const maxBytes = remainingBytes / (derivatives.length - index);
    const base64 = jpegsByHash.get(sha256) ?? (await readJpeg(derivative, maxBytes));
    remainingBytes -= (base64.length * 3) / 4;
    jpegsByHash.set(sha256, base64);
    imageUrisByHash.set(sha256, await fileSystem.getImageSourceUri(uri));
  }

  /** Runs one of the two passes. A photo that cannot be decoded is recorded and skipped. */
  function runPass<File extends StoredFile>(
    files: readonly File[],
    processFile: (file: File, index: number) => Promise<void>,
  ): Promise<void> {
    return forEachInTimeSlices(
      files.entries(),
      async ([index, file]) => {
        try {
          await processFile(file, index);
        } catch (error) {
          if (!hasErrorCode(error, 'image_unreadable')) {
            throw error;
          }
          services.logger.logError(`photo with sha256 ${file.sha256} cannot be decoded`, error);
          photoFailures.set(file.sha256, 'unreadable');
        }
        completedStepCount += 1;
        onProgress?.(completedStepCount / (2 * photos.length));
      },
      signal,
    );
  }

  await runPass(photos, findDerivative);
  derivatives.sort((first, second) => first.fileSize - second.fileSize);
  await runPass(derivatives, readDerivative);
  return { jpegsByHash, imageUrisByHash, photoFailures };
}
