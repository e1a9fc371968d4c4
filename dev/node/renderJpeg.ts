import sharp from 'sharp';

/** Rasterizes `svg` at the size that its root element declares. */
export function renderJpeg(svg: string): Promise<Uint8Array> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
