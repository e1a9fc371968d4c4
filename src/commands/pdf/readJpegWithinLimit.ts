import type { Services } from '../../services/services';
import { DERIVATIVE_OPTIONS } from '../../storage/photoDerivatives';
import { translateStorageErrors } from '../../storage/storageErrors';
import { discardTemporaryFile } from '../../storage/temporaryFiles';

const REDUCED_QUALITY = 0.6;
const MIN_EDGE_PIXELS = 64;
/** Each retry shrinks the edge at least by this factor, which bounds the number of retries. */
const RETRY_SCALE = 0.9;

export interface JpegFile {
  uri: string;
  fileSize: number;
}

/** A JPEG's size is roughly proportional to its area. */
function estimateEdgePixels(edgePixels: number, fileSize: number, maxBytes: number): number {
  const scale = Math.sqrt(Math.max(0, maxBytes) / fileSize);
  return Math.max(MIN_EDGE_PIXELS, Math.floor(edgePixels * scale));
}

async function readReducedJpeg(
  services: Services,
  sourceUri: string,
  maxEdgePixels: number,
  maxBytes: number,
): Promise<string> {
  const { fileSystem, imageProcessor, imageQueue } = services;
  const uri = await translateStorageErrors(services, 'image_unreadable', () =>
    imageQueue.runExclusive(() =>
      imageProcessor.createJpeg(sourceUri, { maxEdgePixels, quality: REDUCED_QUALITY }),
    ),
  );
  try {
    const fileSize = (await fileSystem.getFileSize(uri)) ?? 0;
    if (fileSize <= maxBytes || maxEdgePixels === MIN_EDGE_PIXELS) {
      return await fileSystem.readBase64(uri);
    }
    const nextEdgePixels = estimateEdgePixels(maxEdgePixels * RETRY_SCALE, fileSize, maxBytes);
    return await readReducedJpeg(services, sourceUri, nextEdgePixels, maxBytes);
  } finally {
    await discardTemporaryFile(services, uri);
  }
}

/** Returns `derivative` in Base64, downscaled until it is within `maxBytes` or `MIN_EDGE_PIXELS`. */
export function readJpegWithinLimit(
  services: Services,
  derivative: JpegFile,
  maxBytes: number,
): Promise<string> {
  const { uri, fileSize } = derivative;
  if (fileSize <= maxBytes) {
    return services.fileSystem.readBase64(uri);
  }
  const maxEdgePixels = estimateEdgePixels(DERIVATIVE_OPTIONS.maxEdgePixels, fileSize, maxBytes);
  return readReducedJpeg(services, uri, maxEdgePixels, maxBytes);
}
