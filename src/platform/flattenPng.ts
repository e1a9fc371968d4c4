import { Unzlib } from 'fflate';
import { yieldToEventLoop } from '../domain/timeSlices';

const PNG_SIGNATURE_BYTES = 8;
/** The length, type and CRC fields of a chunk. */
const CHUNK_OVERHEAD_BYTES = 12;
const IDAT_CHUNK_TYPE = 0x49444154;
const RGBA_COLOR_TYPE = 6;
const RGBA_PIXEL_BYTES = 4;
const BMP_HEADER_BYTES = 54;
const ROWS_PER_TASK = 16;
const CHUNKS_PER_TASK = 8;

async function inflateImageData(png: Uint8Array, byteCount: number): Promise<Uint8Array> {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  const imageData = new Uint8Array(byteCount);
  let inflatedCount = 0;
  const inflater = new Unzlib((bytes) => {
    imageData.set(bytes, inflatedCount);
    inflatedCount += bytes.length;
  });
  for (let offset = PNG_SIGNATURE_BYTES, chunkNo = 1; offset < png.length; chunkNo += 1) {
    const dataLength = view.getUint32(offset);
    if (view.getUint32(offset + 4) === IDAT_CHUNK_TYPE) {
      inflater.push(png.subarray(offset + 8, offset + 8 + dataLength));
    }
    offset += dataLength + CHUNK_OVERHEAD_BYTES;
    if (chunkNo % CHUNKS_PER_TASK === 0) {
      await yieldToEventLoop();
    }
  }
  if (inflatedCount !== byteCount) {
    throw new Error(
      `inflatedCount ${inflatedCount} of the PNG differs from byteCount ${byteCount}`,
    );
  }
  return imageData;
}

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) {
    return left;
  }
  return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
}

/** Indexed by PNG filter type: None, Sub, Up, Average, Paeth. */
const PREDICTORS: readonly (typeof predictPaeth)[] = [
  () => 0,
  (left) => left,
  (_left, above) => above,
  (left, above) => (left + above) >> 1,
  predictPaeth,
];

function unfilterRow(filterType: number, row: Uint8Array, previousRow: Uint8Array): void {
  const predictByte = PREDICTORS[filterType];
  if (predictByte === undefined) {
    throw new Error(`PNG filterType ${filterType} is invalid`);
  }
  for (let channel = 0; channel < RGBA_PIXEL_BYTES; channel += 1) {
    let left = 0;
    let aboveLeft = 0;
    for (let index = channel; index < row.length; index += RGBA_PIXEL_BYTES) {
      const above = previousRow[index] ?? 0;
      left = ((row[index] ?? 0) + predictByte(left, above, aboveLeft)) & 0xff;
      row[index] = left;
      aboveLeft = above;
    }
  }
}

function compositeRow(rgbaRow: Uint8Array, bgrRow: Uint8Array): void {
  for (let source = 0, target = 0; source < rgbaRow.length; source += 4, target += 3) {
    const alpha = rgbaRow[source + 3] ?? 0;
    bgrRow[target] = ((rgbaRow[source + 2] ?? 0) * alpha) / 255 + 255 - alpha;
    bgrRow[target + 1] = ((rgbaRow[source + 1] ?? 0) * alpha) / 255 + 255 - alpha;
    bgrRow[target + 2] = ((rgbaRow[source] ?? 0) * alpha) / 255 + 255 - alpha;
  }
}

function allocateBmp(width: number, height: number, rowBytes: number): Uint8Array {
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const header = new DataView(bmp.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, 40, true); // Size of BITMAPINFOHEADER
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // Planes
  header.setUint16(28, 24, true); // Bits per pixel
  return bmp;
}

/**
 * Composites a PNG from Android's encoder over white, which no native Expo call does, and returns
 * it as a BMP. Returns null unless the PNG is 8-bit RGBA; that encoder writes opaque images as RGB.
 */
export async function flattenPng(png: Uint8Array): Promise<Uint8Array | null> {
  const header = new DataView(png.buffer, png.byteOffset, png.length);
  const [width, height] = [header.getUint32(16), header.getUint32(20)];
  const [bitDepth, colorType] = [header.getUint8(24), header.getUint8(25)];
  if (bitDepth !== 8 || colorType !== RGBA_COLOR_TYPE) {
    return null;
  }
  // A PNG row starts with its filter type. BMP rows are padded to 4 bytes and stored bottom first.
  const pngRowBytes = 1 + width * RGBA_PIXEL_BYTES;
  const bmpRowBytes = Math.ceil((width * 3) / 4) * 4;
  const imageData = await inflateImageData(png, pngRowBytes * height);
  const bmp = allocateBmp(width, height, bmpRowBytes);
  let previousRow: Uint8Array = new Uint8Array(pngRowBytes - 1);
  for (let rowIndex = 0; rowIndex < height; rowIndex += 1) {
    const rowOffset = rowIndex * pngRowBytes;
    const row = imageData.subarray(rowOffset + 1, rowOffset + pngRowBytes);
    unfilterRow(imageData[rowOffset] ?? 0, row, previousRow);
    compositeRow(row, bmp.subarray(bmp.length - (rowIndex + 1) * bmpRowBytes));
    previousRow = row;
    if (rowIndex % ROWS_PER_TASK === 0) {
      await yieldToEventLoop();
    }
  }
  return bmp;
}
