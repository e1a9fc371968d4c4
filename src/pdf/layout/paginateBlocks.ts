import { forEachInTimeSlices } from '../../domain/timeSlices';
import type { PdfElement, PdfPage } from '../pdfPage';
import { CONTENT_AREA } from './styles';

/** A full-width strip of content that is never split between pages. */
export interface Block {
  height: number;
  /** The space above the block. It is omitted at the top of a page. */
  marginTop?: number;
  /** Prevents a page break between this block and the next. */
  keepWithNext?: boolean;
  /** Creates the headings to repeat above this block when it is the first on a page. */
  createContinuation?: () => Block[];
  createElements: (top: number) => PdfElement[];
}

/** Groups blocks into the runs that must share a page. */
function* groupBlocks(blocks: Iterable<Block>): Generator<Block[]> {
  let group: Block[] = [];
  for (const block of blocks) {
    group.push(block);
    if (!block.keepWithNext) {
      yield group;
      group = [];
    }
  }
  yield group;
}

function sumHeights(blocks: readonly Block[]): number {
  return blocks.reduce((sum, { height, marginTop = 0 }) => sum + marginTop + height, 0);
}

/** Fills the content area of successive pages. `blocks` is consumed lazily, in time slices. */
export async function paginateBlocks(
  blocks: Iterable<Block>,
  signal?: AbortSignal,
): Promise<PdfPage[]> {
  let page: PdfPage = { elements: [] };
  let top: number = CONTENT_AREA.top;
  const pages = [page];

  function appendBlock(block: Block): void {
    if (top > CONTENT_AREA.top) {
      top += block.marginTop ?? 0;
    }
    page.elements.push(...block.createElements(top));
    top += block.height;
  }

  function appendGroup(group: Block[]): void {
    if (top + sumHeights(group) > CONTENT_AREA.bottom) {
      page = { elements: [] };
      top = CONTENT_AREA.top;
      pages.push(page);
      group[0]?.createContinuation?.().forEach(appendBlock);
    }
    group.forEach(appendBlock);
  }

  await forEachInTimeSlices(groupBlocks(blocks), appendGroup, signal);
  return pages;
}
