import type { Services } from '../../services/services';
import { DERIVATIVE_OPTIONS } from '../../storage/photoDerivatives';
import { translateStorageErrors } from '../../storage/storageErrors';
import { discardTemporaryFile } from '../../storage/temporaryFiles';

const REDUCED_QUALITY = 0.6;
const MIN_EDGE_PIXELS = 64;
const MAX_EDGE_PIXELS = DERIVATIVE_OPTIONS.maxEdgePixels;
/** Aims below the limit, so that most photos need one attempt and every retry is smaller. */
const EDGE_MARGIN = 0.94;

export interface JpegFile {
  uri: string;
  fileSize: number;
}

/** Resolves to `derivative` in Base64, downscaled to at most `maxBytes` or to `MIN_EDGE_PIXELS`. */
type JpegReader = (derivative: JpegFile, maxBytes: number) => Promise<string>;

interface SizeSample {
  edgePixels: number;
  fileSize: number;
}

/** A JPEG's size is roughly proportional to its area. */
function estimateEdgePixels({ edgePixels, fileSize }: SizeSample, maxBytes: number): number {
  const scale = EDGE_MARGIN * Math.sqrt(Math.max(1, maxBytes) / fileSize);
  return Math.min(MAX_EDGE_PIXELS, Math.max(MIN_EDGE_PIXELS, Math.floor(edgePixels * scale)));
}

/** The reader estimates each edge from its previous result, so pass it photos in order of size. */
export function createJpegReader(services: Services): JpegReader {
  const { fileSystem, imageProcessor, imageQueue } = services;
  let sample: SizeSample | undefined;

  function createReducedJpeg(sourceUri: string, maxEdgePixels: number): Promise<string> {
    return translateStorageErrors(services, 'image_unreadable', () =>
      imageQueue.runExclusive(() =>
        imageProcessor.createJpeg(sourceUri, { maxEdgePixels, quality: REDUCED_QUALITY }),
      ),
    );
  }

  return async function readJpeg(derivative, maxBytes): Promise<string> {
    if (derivative.fileSize <= maxBytes) {
      return fileSystem.readBase64(derivative.uri);
    }
    sample ??= { edgePixels: MAX_EDGE_PIXELS, fileSize: derivative.fileSize };
    const edgePixels = estimateEdgePixels(sample, maxBytes);
    const uri = await createReducedJpeg(derivative.uri, edgePixels);
    try {
      sample = { edgePixels, fileSize: (await fileSystem.getFileSize(uri)) ?? 0 };
      if (sample.fileSize <= maxBytes || edgePixels === MIN_EDGE_PIXELS) {
        return await fileSystem.readBase64(uri);
      }
    } finally {
      await discardTemporaryFile(services, uri);
    }
    return readJpeg(derivative, maxBytes);
  };
}
