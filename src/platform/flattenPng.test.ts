import { strToU8, zlibSync } from 'fflate';
import { flattenPng } from './flattenPng';

const BMP_HEADER_BYTES = 54;

function createChunk(type, data) {
  return [0, 0, 0, data.length, ...strToU8(type), ...data, 0, 0, 0, 0];
}

/** Each of `rows` starts with its filter type. The image data spans two chunks. */
function createPng({ width, rows, height = rows.length, colorType = 6 }) {
  const imageData = zlibSync(Uint8Array.from(rows.flat()));
  return Uint8Array.from([
    ...strToU8('\x89PNG\r\n\x1A\n', true),
    ...createChunk('IHDR', [0, 0, 0, width, 0, 0, 0, height, 8, colorType, 0, 0, 0]),
    ...createChunk('IDAT', imageData.subarray(0, 8)),
    ...createChunk('IDAT', imageData.subarray(8)),
    ...createChunk('IEND', []),
  ]);
}

async function getBmpPixels(png) {
  return [...(await flattenPng(png)).subarray(BMP_HEADER_BYTES)];
}

test.each([
  { alpha: 0, expectedBgr: [255, 255, 255] },
  { alpha: 51, expectedBgr: [210, 208, 206] },
  { alpha: 255, expectedBgr: [30, 20, 10] },
])('composites a pixel with alpha $alpha over white', async ({ alpha, expectedBgr }) => {
  const png = createPng({ width: 1, rows: [[0, 10, 20, 30, alpha]] });
  expect(await getBmpPixels(png)).toEqual([...expectedBgr, 0]);
});

test.each([
  ['None', [0, 12, 90, 31, 255, 50, 95, 61, 255]],
  ['Sub', [1, 12, 90, 31, 255, 38, 5, 30, 0]],
  ['Up', [2, 2, 70, 1, 0, 10, 45, 1, 0]],
  ['Average', [3, 7, 80, 16, 128, 24, 25, 16, 0]],
  ['Paeth', [4, 2, 70, 1, 0, 10, 5, 1, 0]],
])('decodes a row with the %s filter', async (_filterName, bottomRow) => {
  const png = createPng({ width: 2, rows: [[0, 10, 20, 30, 255, 40, 50, 60, 255], bottomRow] });
  expect(await getBmpPixels(png)).toEqual([
    31, 90, 12, 61, 95, 50, 0, 0, 30, 20, 10, 60, 50, 40, 0, 0,
  ]);
});

test('returns null for a PNG without alpha', async () => {
  expect(await flattenPng(createPng({ width: 1, rows: [[0, 1, 2, 3]], colorType: 2 }))).toBeNull();
});

test('rejects a PNG with missing rows', async () => {
  const png = createPng({ width: 1, height: 2, rows: [[0, 1, 2, 3, 4]] });
  await expect(flattenPng(png)).rejects.toThrow(
    'inflatedCount 5 of the PNG differs from byteCount 10',
  );
});
