import type { Language } from '../domain/settings';
import { forEachInTimeSlices } from '../domain/timeSlices';
import {
  PAGE_SIZE,
  type Box,
  type PdfElement,
  type PdfPage,
  type RectElement,
  type TextElement,
} from './pdfPage';

interface HtmlDocument {
  title: string;
  language: Language;
  pages: readonly PdfPage[];
  /** The Base64 JPEG of every image element, by hash. */
  jpegsByHash: ReadonlyMap<string, string>;
}

/** Shorter than the paper, so that rounding in a print engine never adds a blank page. */
const SVG_HEIGHT = 822;

/** Text is set this much larger and scaled back, because engines may round advances to pixels. */
const TEXT_SCALE = 8;

/** The pages have no absolute size: WebKit doubles or shrinks pages that are sized in mm or px. */
const STYLE_SHEET = `
@page { size: A4; margin: 0 }
html, body { margin: 0; padding: 0; -webkit-text-size-adjust: none }
section { overflow: hidden; break-inside: avoid }
section + section { break-before: page }
svg { display: block; width: 100% }
text {
  font-family: Roboto, Helvetica, Arial, "Hiragino Sans", "Noto Sans CJK JP", sans-serif;
  font-variant-ligatures: no-common-ligatures;
  text-rendering: geometricPrecision;
  white-space: pre;
}
text.monospace { font-family: Menlo, "Droid Sans Mono", monospace }
`;

function escapeText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function renderBoxAttributes({ x, y, width, height }: Box): string {
  return `x="${x}" y="${y}" width="${width}" height="${height}"`;
}

function renderText({ x, y, text, style, anchor }: TextElement): string {
  const attributes =
    `transform="translate(${x} ${y}) scale(${1 / TEXT_SCALE})"` +
    ` font-size="${style.fontSize * TEXT_SCALE}" fill="${style.color}"` +
    (style.fontWeight === 'bold' ? ' font-weight="bold"' : '') +
    (style.font === 'monospace' ? ' class="monospace"' : '') +
    (anchor ? ` text-anchor="${anchor}"` : '');
  return `<text ${attributes}>${escapeText(text)}</text>`;
}

function renderRect(rect: RectElement): string {
  const { fill, stroke } = rect;
  const strokeAttributes = stroke ? ` stroke="${stroke.color}" stroke-width="${stroke.width}"` : '';
  return `<rect ${renderBoxAttributes(rect)} fill="${fill}"${strokeAttributes}/>`;
}

function renderElement(element: PdfElement, jpegsByHash: HtmlDocument['jpegsByHash']): string {
  switch (element.type) {
    case 'text':
      return renderText(element);
    case 'rect':
      return renderRect(element);
    case 'image': {
      // The print web views cannot load files from the app's sandbox.
      const dataUri = `data:image/jpeg;base64,${jpegsByHash.get(element.sha256)}`;
      return `<image ${renderBoxAttributes(element)} href="${dataUri}"/>`;
    }
  }
}

/** Renders a self-contained document with one SVG for each page, and no script. */
export async function renderHtml(
  { title, language, pages, jpegsByHash }: HtmlDocument,
  signal?: AbortSignal,
): Promise<string> {
  const lines = [
    '<!DOCTYPE html>',
    `<html lang="${language}"><head><meta charset="utf-8">`,
    `<title>${escapeText(title)}</title>`,
    `<style>${STYLE_SHEET}</style></head><body>`,
  ];
  function appendPage({ elements }: PdfPage): void {
    lines.push(
      `<section><svg viewBox="0 0 ${PAGE_SIZE.width} ${SVG_HEIGHT}">`,
      ...elements.map((element) => renderElement(element, jpegsByHash)),
      '</svg></section>',
    );
  }
  await forEachInTimeSlices(pages, appendPage, signal);
  lines.push('</body></html>');
  return lines.join('\n');
}
