import { parse as parseExif } from 'exifr';
import type { ExifTags } from '../../../src/domain/captureTime';

const SIGNATURE_LENGTH = 12;
const IMAGE_SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/webp': /^RIFF.{4}WEBP/s,
  'image/heic': /^.{4}ftyphe(i[cxms]|v[cx])/s,
  'image/heif': /^.{4}ftypm[is]f1/s,
};

const RIFF_HEADER_LENGTH = 12;
const RIFF_CHUNK_HEADER_LENGTH = 8;

function readLatin1(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Returns null when `bytes` starts with no known image signature. */
export function detectImageMimeType(bytes: Uint8Array): string | null {
  const header = readLatin1(bytes, 0, SIGNATURE_LENGTH);
  return Object.entries(IMAGE_SIGNATURES).find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}

export function isHeifContainer(bytes: Uint8Array): boolean {
  const mimeType = detectImageMimeType(bytes);
  return mimeType === 'image/heic' || mimeType === 'image/heif';
}

/** exifr does not read WebP, but it reads the TIFF structure that the `EXIF` chunk holds. */
function findWebpExifData(bytes: Uint8Array): Uint8Array | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let chunkOffset = RIFF_HEADER_LENGTH;
  while (chunkOffset + RIFF_CHUNK_HEADER_LENGTH <= bytes.length) {
    const dataOffset = chunkOffset + RIFF_CHUNK_HEADER_LENGTH;
    const dataLength = view.getUint32(chunkOffset + 4, true);
    if (readLatin1(bytes, chunkOffset, 4) === 'EXIF') {
      const prefixLength = readLatin1(bytes, dataOffset, 6) === 'Exif\0\0' ? 6 : 0;
      return bytes.slice(dataOffset + prefixLength, dataOffset + dataLength);
    }
    chunkOffset = dataOffset + dataLength + (dataLength % 2);
  }
  return null;
}

/** Returns flat tags with raw values, as the phone's picker does; null for absent or corrupt EXIF. */
export async function readExifTags(bytes: Uint8Array): Promise<ExifTags | null> {
  const exifSource = detectImageMimeType(bytes) === 'image/webp' ? findWebpExifData(bytes) : bytes;
  if (exifSource === null) {
    return null;
  }
  const options = { reviveValues: false, translateValues: false };
  const tags: ExifTags | undefined = await parseExif(exifSource, options).catch(() => undefined);
  if (tags === undefined) {
    return null;
  }
  // exifr uses ExifTool's names for these two tags; the phone uses the standard's.
  const { CreateDate, ModifyDate, ...otherTags } = tags;
  return { ...otherTags, DateTimeDigitized: CreateDate, DateTime: ModifyDate };
}
