import type { TextElement } from '../pdfPage';
import {
  createRule,
  createShading,
  createTextLines,
  positionLines,
  type TextLine,
} from './elements';
import type { Block } from './paginateBlocks';
import { CONTENT_AREA, LINE_HEIGHT, TEXT_STYLES } from './styles';

/** The paragraphs of a cell. Monospaced text is never wrapped, so that a hash copies in one piece. */
export type TableCell = TextLine[];

export interface TableRow {
  cells: TableCell[];
  /** Identifies the row on each further page that it extends to. */
  continuationLabel: string;
}

interface Table {
  columnWidths: readonly number[];
  columnHeadings?: readonly string[];
  rows: readonly TableRow[];
  /** Repeated above the column headings on each further page. */
  continuationHeadings: readonly Block[];
  /** Kept on the page of the last row. */
  note?: Block;
}

const CELL_PADDING = { horizontal: 6, vertical: 5 };
const COLUMN_HEADING_HEIGHT = 20;

/** A row of up to this many lines moves to the next page whole. A longer one may be split. */
const MAX_UNSPLIT_LINE_COUNT = 16;
/** The least number of lines before the first split of a row and after the last. */
const MIN_FRAGMENT_LINE_COUNT = { first: 6, last: 2 };

function positionCells(
  cells: readonly TextLine[][],
  columnWidths: readonly number[],
  top: number,
): TextElement[] {
  let x = CONTENT_AREA.left + CELL_PADDING.horizontal;
  return columnWidths.flatMap((columnWidth, columnIndex) => {
    const elements = positionLines(cells[columnIndex] ?? [], { x, top });
    x += columnWidth;
    return elements;
  });
}

function wrapCell(cell: TableCell, columnWidth: number): TextLine[] {
  const maxWidth = columnWidth - 2 * CELL_PADDING.horizontal;
  return cell.flatMap((line) =>
    line.style.font === 'monospace' ? line : createTextLines(line.text, line.style, maxWidth),
  );
}

function createColumnHeadings(headings: readonly string[], columnWidths: readonly number[]): Block {
  const cells = headings.map((text) => [{ text, style: TEXT_STYLES.columnHeading }]);
  const height = COLUMN_HEADING_HEIGHT;
  return {
    height,
    keepWithNext: true,
    createElements: (top) => [
      createShading({ x: CONTENT_AREA.left, y: top, width: CONTENT_AREA.width, height }),
      ...positionCells(cells, columnWidths, top + (height - LINE_HEIGHT) / 2),
      createRule(top + height, 'thin'),
    ],
  };
}

function createContinuationLabel(text: string): Block {
  const lines = wrapCell([{ text, style: TEXT_STYLES.small }], CONTENT_AREA.width);
  return {
    height: CELL_PADDING.vertical + lines.length * LINE_HEIGHT,
    createElements: (top) =>
      positionCells([lines], [CONTENT_AREA.width], top + CELL_PADDING.vertical),
  };
}

/** Lists the line indexes at which a row may be split, followed by `lineCount`. */
function listFragmentEnds(lineCount: number): number[] {
  const endIndexes: number[] = [];
  if (lineCount > MAX_UNSPLIT_LINE_COUNT) {
    const { first, last } = MIN_FRAGMENT_LINE_COUNT;
    for (let lineIndex = first; lineIndex <= lineCount - last; lineIndex += 1) {
      endIndexes.push(lineIndex);
    }
  }
  return [...endIndexes, lineCount];
}

/** Creates one block for each run of lines between the row's possible page breaks. */
function createRowBlocks(table: Table, row: TableRow, repeatedBlocks: Block[]): Block[] {
  const { columnWidths } = table;
  const cells = columnWidths.map((width, index) => wrapCell(row.cells[index] ?? [], width));
  const lineCount = Math.max(...cells.map((lines) => lines.length));
  const precedesNote = table.note !== undefined && row === table.rows.at(-1);
  return listFragmentEnds(lineCount).map((endIndex, fragmentIndex, endIndexes): Block => {
    const startIndex = endIndexes[fragmentIndex - 1] ?? 0;
    const isFirst = startIndex === 0;
    const isLast = endIndex === lineCount;
    const paddingTop = isFirst ? CELL_PADDING.vertical : 0;
    const paddingBottom = isLast ? CELL_PADDING.vertical : 0;
    const height = paddingTop + (endIndex - startIndex) * LINE_HEIGHT + paddingBottom;
    return {
      height,
      keepWithNext: isLast && precedesNote,
      createContinuation: () =>
        isFirst
          ? repeatedBlocks
          : [...repeatedBlocks, createContinuationLabel(row.continuationLabel)],
      createElements: (top) => {
        const fragmentCells = cells.map((lines) => lines.slice(startIndex, endIndex));
        const elements = positionCells(fragmentCells, columnWidths, top + paddingTop);
        return isLast ? [...elements, createRule(top + height, 'thin')] : elements;
      },
    };
  });
}

export function* generateTableBlocks(table: Table): Generator<Block> {
  const { columnHeadings, columnWidths, note } = table;
  const headingBlocks = columnHeadings ? [createColumnHeadings(columnHeadings, columnWidths)] : [];
  const repeatedBlocks = [...table.continuationHeadings, ...headingBlocks];
  yield* headingBlocks;
  for (const row of table.rows) {
    yield* createRowBlocks(table, row, repeatedBlocks);
  }
  if (note) {
    yield note;
  }
}
