import { LineBreaker } from 'linebreak';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import type { TextStyle } from '../pdfPage';
import { findOverflowIndex } from './measureText';

const LINE_TERMINATOR = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
/** Control characters, and the direction overrides that would reorder a printed file name. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const SURROGATE = /[\uD800-\uDFFF]/;

/** The number of code units on each side of an overflow that are searched first for a break. */
const BREAK_CONTEXT_LENGTH = 8;

/** Splits at line terminators. A run of blank lines becomes one; outer blank lines are dropped. */
function splitParagraphs(text: string): string[] {
  const paragraphs = text
    .split(LINE_TERMINATOR)
    .map((line) => line.replaceAll('\t', '    ').replace(UNPRINTABLE_CHARACTERS, '').trimEnd())
    .filter((line, index, lines) => line !== '' || (lines[index - 1] ?? '') !== '');
  return paragraphs.at(-1) === '' ? paragraphs.slice(0, -1) : paragraphs;
}

/** Returns the last UAX #14 break opportunity after `startIndex` and up to `maxIndex`. */
function findLastBreak(text: string, startIndex: number, maxIndex: number): number | null {
  const breaker = new LineBreaker(text.slice(startIndex, maxIndex + BREAK_CONTEXT_LENGTH));
  let breakIndex: number | null = null;
  let opportunity = breaker.nextBreak();
  while (opportunity && startIndex + opportunity.position <= maxIndex) {
    breakIndex = startIndex + opportunity.position;
    opportunity = breaker.nextBreak();
  }
  return breakIndex;
}

/** Returns `maxIndex` when the first grapheme alone extends past it. */
function findLastGraphemeBoundary(text: string, startIndex: number, maxIndex: number): number {
  let boundaryIndex = maxIndex;
  const candidateText = text.slice(startIndex, maxIndex + BREAK_CONTEXT_LENGTH);
  for (const { index } of graphemeSegments(candidateText)) {
    if (index > 0 && startIndex + index <= maxIndex) {
      boundaryIndex = startIndex + index;
    }
  }
  return boundaryIndex;
}

/** The fast path. It skips text with surrogates, because a flag's pairs count from the line start. */
function findNearbyBreak(text: string, startIndex: number, maxIndex: number): number | null {
  const contextIndex = Math.max(startIndex, maxIndex - BREAK_CONTEXT_LENGTH);
  return SURROGATE.test(text.slice(contextIndex, maxIndex))
    ? null
    : findLastBreak(text, contextIndex, maxIndex);
}

function findLineEnd(text: string, startIndex: number, style: TextStyle, maxWidth: number): number {
  const overflowIndex = findOverflowIndex(text, startIndex, style, maxWidth);
  if (overflowIndex === text.length) {
    return overflowIndex;
  }
  if (overflowIndex === startIndex) {
    return startIndex + (SURROGATE.test(text.charAt(startIndex)) ? 2 : 1);
  }
  if (text[overflowIndex] === ' ') {
    return overflowIndex;
  }
  return (
    findNearbyBreak(text, startIndex, overflowIndex) ??
    findLastBreak(text, startIndex, overflowIndex) ??
    findLastGraphemeBoundary(text, startIndex, overflowIndex)
  );
}

function wrapParagraph(paragraph: string, style: TextStyle, maxWidth: number): string[] {
  const lines: string[] = [];
  let startIndex = 0;
  while (startIndex < paragraph.length) {
    const endIndex = findLineEnd(paragraph, startIndex, style, maxWidth);
    lines.push(paragraph.slice(startIndex, endIndex).trimEnd());
    startIndex = endIndex;
    while (paragraph[startIndex] === ' ') {
      startIndex += 1;
    }
  }
  return lines.filter((line) => line !== '');
}

/** Breaks `text` into printable lines of at most `maxWidth` points. Blank text gives no lines. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  return splitParagraphs(text).flatMap((paragraph) =>
    paragraph === '' ? [''] : wrapParagraph(paragraph, style, maxWidth),
  );
}

/** Returns `text` as one printable line, shortened with an ellipsis to fit in `maxWidth`. */
export function truncateText(text: string, style: TextStyle, maxWidth: number): string {
  const line = splitParagraphs(text).join(' ');
  if (findOverflowIndex(line, 0, style, maxWidth) === line.length) {
    return line;
  }
  const overflowIndex = findOverflowIndex(line, 0, style, maxWidth - style.fontSize);
  return `${line.slice(0, findLastGraphemeBoundary(line, 0, overflowIndex)).trimEnd()}…`;
}
