import { execFileSync } from 'node:child_process';
import sharp from 'sharp';

function runPoppler(command: string, ...parameters: string[]) {
  return execFileSync(command, parameters, { maxBuffer: 64 * 1024 * 1024 });
}

/** Extraction adds spaces between glyph runs, and maps some kanji to radicals (日 to ⽇). */
export function normalizeText(text: string) {
  return text.normalize('NFKC').replace(/\s/g, '');
}

/** Returns the normalized text of each page, in drawing order. */
export function readPageTexts(pdfPath: string) {
  const text = runPoppler('pdftotext', '-raw', pdfPath, '-').toString();
  return text.split('\f').slice(0, -1).map(normalizeText);
}

/** Returns each page's size in millimetres, as `210x297`. */
export function readPageSizes(pdfPath: string) {
  const info = runPoppler('pdfinfo', '-l', '-1', pdfPath).toString();
  return Array.from(info.matchAll(/size: +([\d.]+) x ([\d.]+) pts/g), ([, ...points]) =>
    points.map((length) => Math.round((Number(length) * 25.4) / 72)).join('x'),
  );
}

/** Counts the images that have the 4:3 or 3:4 shape of the sample photos, which excludes emoji. */
export function countPhotos(pdfPath: string) {
  const list = runPoppler('pdfimages', '-list', pdfPath).toString();
  const sizes = Array.from(list.matchAll(/^ *\d+ +\d+ image +(\d+) +(\d+)/gm), ([, ...edges]) =>
    edges.map(Number),
  );
  return sizes.filter((edges) => Math.abs(Math.min(...edges) / Math.max(...edges) - 0.75) < 0.01)
    .length;
}

/** Renders a full-width band of one page in monochrome. `top` and `height` are in points. */
export async function countBlackPixels(
  pdfPath: string,
  pageNo: number,
  { top, height }: { top: number; height: number },
) {
  const options = `-png -r 144 -f ${pageNo} -l ${pageNo} -y ${2 * top} -H ${2 * height}`;
  const png = runPoppler('pdftoppm', ...options.split(' '), pdfPath);
  const pixels = await sharp(png).greyscale().raw().toBuffer();
  return pixels.filter((luminance) => luminance < 128).length;
}
