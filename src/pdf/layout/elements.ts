import type { Box, RectElement, TextElement, TextStyle } from '../pdfPage';
import { wrapText } from '../text/wrapText';
import { COLORS, CONTENT_AREA, LINE_HEIGHT } from './styles';

export interface TextLine {
  text: string;
  style: TextStyle;
}

const STROKES = {
  thin: { color: COLORS.rule, width: 0.5 },
  thick: { color: COLORS.text, width: 1 },
};

/** The position of the baseline in a line, as a fraction of the line height. */
const BASELINE_RATIO = 0.75;

export function createTextLines(text: string, style: TextStyle, maxWidth: number): TextLine[] {
  return wrapText(text, style, maxWidth).map((line) => ({ text: line, style }));
}

interface LinePosition extends Pick<TextElement, 'x' | 'anchor'> {
  top: number;
  lineHeight?: number;
}

/** Stacks `lines` downwards from `top`. A blank line takes its height and creates no element. */
export function positionLines(
  lines: readonly TextLine[],
  { x, top, anchor, lineHeight = LINE_HEIGHT }: LinePosition,
): TextElement[] {
  return lines
    .map(({ text, style }, lineIndex): TextElement => {
      const y = top + (lineIndex + BASELINE_RATIO) * lineHeight;
      return { type: 'text', x, y, text, style, anchor };
    })
    .filter(({ text }) => text !== '');
}

/** Creates a rule across the content area whose lower edge is at `bottom`. */
export function createRule(bottom: number, weight: keyof typeof STROKES): RectElement {
  const { color, width: height } = STROKES[weight];
  const { left, width } = CONTENT_AREA;
  return { type: 'rect', x: left, y: bottom - height, width, height, fill: color };
}

export function createOutline(box: Box, weight: keyof typeof STROKES): RectElement {
  return { type: 'rect', ...box, fill: 'none', stroke: STROKES[weight] };
}

export function createShading(box: Box): RectElement {
  return { type: 'rect', ...box, fill: COLORS.shading };
}
