import { hash } from 'node:crypto';
import sharp from 'sharp';
import { createFloorPlanPdf } from '../../../dev/sample-data/documents/sampleDocuments';

/** The form that Playwright's file chooser accepts. */
export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function hashFile({ buffer }: TestFile): string {
  return hash('sha256', buffer);
}

export function createDrawing(revisionNo: number): TestFile {
  const buffer = Buffer.from(createFloorPlanPdf({ jobNumber: '26-001', revisionNo }));
  return { name: '図面 #2 100%20.pdf', mimeType: 'application/pdf', buffer };
}

/** The stored pixels are red in the left half and blue in the right half. */
export async function createPhoto(
  exifTags: Record<string, string>,
  orientation = 1,
): Promise<TestFile> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300">
    <rect width="400" height="300" fill="blue"/><rect width="200" height="300" fill="red"/>
  </svg>`;
  const buffer = await sharp(Buffer.from(svg))
    .withMetadata({ orientation })
    .withExifMerge({ IFD2: exifTags })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Returns the dominant color, red or blue, of each quadrant of `image`, row by row. */
export async function getQuadrantColors(image: Buffer): Promise<string[][]> {
  const pixels = await sharp(image).resize(2, 2, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const getColor = (pixelIndex: number) =>
    pixels[pixelIndex * 3] > pixels[pixelIndex * 3 + 2] ? 'red' : 'blue';
  return [[0, 1].map(getColor), [2, 3].map(getColor)];
}
