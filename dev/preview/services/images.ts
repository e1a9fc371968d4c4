import type { ImageProcessor, JpegOptions } from '../../../src/services/renderers';
import type { InMemoryFileSystem } from '../../fakes/InMemoryFileSystem';
import { createBlob } from './blobs';
import { detectImageMimeType, isHeifContainer } from './imageMetadata';

const HEIF_STAND_IN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#dfe4ee"/>
  <g fill="#566178" font-family="Inter, sans-serif" text-anchor="middle">
    <path d="M290 270l70-100 50 70 35-45 65 75z"/><circle cx="470" cy="150" r="22"/>
    <text x="400" y="370" font-size="64" font-weight="700">HEIC stand-in</text>
    <text x="400" y="440" font-size="40">The preview cannot decode this photo.</text>
  </g>
</svg>`;

const imageUrlsByContent = new WeakMap<Uint8Array, string>();

function createSvgUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Returns a URL that an image element can load. A HEIF container gives a labelled stand-in. */
export function getImageUrl(bytes: Uint8Array): string {
  if (isHeifContainer(bytes)) {
    return createSvgUrl(HEIF_STAND_IN_SVG);
  }
  const url =
    imageUrlsByContent.get(bytes) ??
    URL.createObjectURL(createBlob(bytes, detectImageMimeType(bytes)));
  imageUrlsByContent.set(bytes, url);
  return url;
}

/** The browser applies the EXIF orientation. Rejects when it cannot decode `imageUrl`. */
async function encodeJpeg(
  imageUrl: string,
  { maxEdgePixels, quality }: JpegOptions,
): Promise<Uint8Array> {
  const image = new Image();
  image.src = imageUrl;
  await image.decode();
  const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) {
    throw new Error('canvas has no 2d context');
  }
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  // toBlob encodes in idle periods, which can delay each image by seconds.
  const base64 = canvas.toDataURL('image/jpeg', quality).replace('data:image/jpeg;base64,', '');
  return Uint8Array.fromBase64(base64);
}

/** Rasterizes `svg` at the size that its root element declares. */
export function renderJpeg(svg: string): Promise<Uint8Array> {
  return encodeJpeg(createSvgUrl(svg), { maxEdgePixels: Infinity, quality: 0.85 });
}

export function createCanvasImageProcessor(fileSystem: InMemoryFileSystem): ImageProcessor {
  return {
    async createJpeg(sourceUri, options) {
      const bytes = await encodeJpeg(getImageUrl(fileSystem.readFile(sourceUri)), options);
      const uri = fileSystem.getCacheUri('ImageManipulator', `${crypto.randomUUID()}.jpg`);
      fileSystem.files.set(uri, bytes);
      return uri;
    },
  };
}
