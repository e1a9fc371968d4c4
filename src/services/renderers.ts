export interface JpegOptions {
  /** Limit for the longer edge, in pixels. Smaller images are not enlarged. */
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /** Writes an upright JPEG without metadata. The caller moves or deletes the returned URI. */
  createJpeg(sourceUri: string, options: JpegOptions): Promise<string>;
}

export interface PdfPrinter {
  /** Prints to A4 portrait. The caller moves or deletes the returned URI. */
  printHtml(html: string): Promise<string>;
}
