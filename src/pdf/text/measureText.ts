import { eastAsianWidthType } from 'get-east-asian-width';
import type { TextStyle } from '../pdfPage';

/** For each ASCII character, the larger of its advances in Helvetica and Roboto, in em. */
const ASCII_WIDTHS: readonly (readonly [characters: string, normal: number, bold: number])[] = [
  ["'ijl|", 0.26, 0.28],
  [' ,.I', 0.28, 0.3],
  ['!:;[]', 0.28, 0.34],
  ['tf()`', 0.35, 0.36],
  ['-r{}', 0.34, 0.39],
  ['"\\/*', 0.44, 0.48],
  ['^vxyzksc', 0.53, 0.57],
  ['0123456789$_aeJ', 0.57, 0.58],
  ['hnubgpdqo?L', 0.57, 0.62],
  ['+<=>FTZ#', 0.62, 0.62],
  ['&ABEKPSVXY~', 0.68, 0.73],
  ['CDHNRU', 0.73, 0.73],
  ['wGOQ', 0.78, 0.78],
  ['Mm%', 0.89, 0.89],
  ['W', 0.95, 0.95],
  ['@', 1.02, 1.02],
];

/** Allows for the system fonts with which some Android vendors replace Roboto. */
const FONT_TOLERANCE = 1.04;

/** Upper bounds in em for other characters. The first matching pattern applies. */
const PATTERN_WIDTHS: readonly (readonly [pattern: RegExp, width: number])[] = [
  [/[\p{Mn}\u200B-\u200F\u2060]/u, 0],
  // A font that lacks an emoji sequence draws its parts, so each part counts.
  [/[\p{Extended_Pictographic}\p{Emoji_Modifier}]/u, 1.35],
  [/\uFDFD/u, 11],
  // Long dashes and arrows, Arabic word ligatures, and scripts with very wide signs.
  [/[\u102A\u2031\u27DA-\u27FF\u2A0C\u2E3A\u2E3B\uFDF0-\uFDFC]/u, 3],
  [/[\uA980-\uA9DF\u{12000}-\u{1254F}]/u, 5],
  // Tamil, Telugu, Kannada, Malayalam, Sinhala, Myanmar and Khmer.
  [/[\u0B80-\u0DFF\u1000-\u109F\u1780-\u17FF]/u, 1.6],
  [/[\u00A0·‘’]/u, 0.35],
  // With lower-case Latin, Greek and Cyrillic letters, apart from the wide ones.
  [/[“”–°²³ßðøđłα-υχа-ез-лн-ух-чъьэя]/u, 0.66],
];

function estimateWidthInEm(codePoint: number, fontWeight: TextStyle['fontWeight']): number {
  const character = String.fromCodePoint(codePoint);
  const baseCharacter = character.normalize('NFD').charAt(0);
  const asciiWidths = ASCII_WIDTHS.find(([characters]) => characters.includes(baseCharacter));
  if (asciiWidths !== undefined) {
    const [, normalWidth, boldWidth] = asciiWidths;
    return fontWeight === 'bold' ? boldWidth : normalWidth;
  }
  const patternWidth = PATTERN_WIDTHS.find(([pattern]) => pattern.test(character))?.[1];
  return patternWidth ?? (eastAsianWidthType(codePoint) === 'halfwidth' ? 0.5 : 1);
}

const widthCaches = { normal: new Map<number, number>(), bold: new Map<number, number>() };

/**
 * Returns the index of the first code point from `startIndex` that may not fit in `maxWidth`, or
 * `text.length`. The printer's fonts cannot be measured here, so the widths are upper bounds for the
 * sans-serif font.
 */
export function findOverflowIndex(
  text: string,
  startIndex: number,
  style: TextStyle,
  maxWidth: number,
): number {
  const widthCache = widthCaches[style.fontWeight];
  let remainingWidth = maxWidth / (style.fontSize * FONT_TOLERANCE);
  let index = startIndex;
  while (index < text.length) {
    const codePoint = text.codePointAt(index) ?? 0;
    let width = widthCache.get(codePoint);
    if (width === undefined) {
      width = estimateWidthInEm(codePoint, style.fontWeight);
      widthCache.set(codePoint, width);
    }
    remainingWidth -= width;
    if (remainingWidth < 0) {
      break;
    }
    index += codePoint > 0xffff ? 2 : 1;
  }
  return index;
}
