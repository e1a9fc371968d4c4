import type { TextStyle } from '../pdfPage';
import { createRule, createTextLines, positionLines } from './elements';
import type { Block } from './paginateBlocks';
import { CONTENT_AREA, TEXT_STYLES } from './styles';

const LINE_HEIGHT_RATIO = 1.4;
const HEADING_PADDING = 4;

export function createParagraph(text: string, style: TextStyle, marginTop: number): Block {
  const lines = createTextLines(text, style, CONTENT_AREA.width);
  const lineHeight = Math.round(style.fontSize * LINE_HEIGHT_RATIO);
  return {
    height: lines.length * lineHeight,
    marginTop,
    createElements: (top) => positionLines(lines, { x: CONTENT_AREA.left, top, lineHeight }),
  };
}

export function createHeading(text: string): Block {
  const paragraph = createParagraph(text, TEXT_STYLES.heading, 18);
  const height = paragraph.height + HEADING_PADDING;
  return {
    ...paragraph,
    height,
    keepWithNext: true,
    createElements: (top) => [...paragraph.createElements(top), createRule(top + height, 'thick')],
  };
}

export function createSubheading(text: string): Block {
  const paragraph = createParagraph(text, TEXT_STYLES.subheading, 10);
  return { ...paragraph, height: paragraph.height + HEADING_PADDING, keepWithNext: true };
}

/** Creates the small print that explains a table or a section. */
export function createNote(text: string): Block {
  return createParagraph(text, TEXT_STYLES.small, 4);
}

/** Creates the sentence that replaces a table without rows. */
export function createEmptyState(text: string): Block {
  return createParagraph(text, TEXT_STYLES.secondary, 4);
}
