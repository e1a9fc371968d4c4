/** A4 portrait, in points. Every coordinate is in points from the top left corner of the page. */
export const PAGE_SIZE = { width: 595, height: 842 } as const;

export interface TextStyle {
  font: 'sans' | 'monospace';
  fontSize: number;
  fontWeight: 'normal' | 'bold';
  color: string;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One line of unescaped text. `y` is its baseline. */
export interface TextElement {
  type: 'text';
  x: number;
  y: number;
  text: string;
  style: TextStyle;
  /** The default is `start`. */
  anchor?: 'middle' | 'end';
}

/** A filled or outlined rectangle. A rule is a thin filled one. */
export interface RectElement extends Box {
  type: 'rect';
  fill: string;
  stroke?: { color: string; width: number };
}

/** A photo, centred in its box and scaled to fit without cropping. */
interface ImageElement extends Box {
  type: 'image';
  sha256: string;
}

export type PdfElement = TextElement | RectElement | ImageElement;

/** The printer and the preview draw the same elements, in this order. */
export interface PdfPage {
  elements: PdfElement[];
}
