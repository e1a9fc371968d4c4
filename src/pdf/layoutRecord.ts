import { paginateBlocks, type Block } from './layout/paginateBlocks';
import type { PdfPage } from './pdfPage';
import { addHeadersAndFooters } from './sections/headerAndFooter';
import { generatePhotoSection } from './sections/photoSection';
import { createTitleBlocks, generateProjectSection } from './sections/projectSection';
import {
  createRecordContext,
  type RecordContext,
  type RecordInput,
} from './sections/recordContext';
import { createReviewerBlocks } from './sections/reviewerSection';
import {
  generateClosureSection,
  generateConfirmedSection,
  generateHistorySection,
} from './sections/versionSections';

function* generateRecordBlocks(context: RecordContext): Generator<Block> {
  const { record, messages, terms } = context;
  let sectionNo = 0;
  function numberHeading(heading: string): string {
    sectionNo += 1;
    return `${sectionNo}  ${heading}`;
  }

  yield* createTitleBlocks(context);
  yield* generateProjectSection(context, numberHeading(messages.projectHeading));
  yield* generateConfirmedSection(context, numberHeading(messages.confirmedVersionsHeading));
  if (record.closure !== null) {
    yield* generateClosureSection(context, numberHeading(terms.closureBundle), record.closure);
  }
  yield* generateHistorySection(context, numberHeading(messages.historyHeading));
  yield* generatePhotoSection(context, numberHeading(terms.correctionPhotos));
  yield* createReviewerBlocks(context);
}

/** Paginates here because WebKit cannot repeat a header or a footer through CSS. */
export async function layoutRecord(input: RecordInput, signal?: AbortSignal): Promise<PdfPage[]> {
  const context = createRecordContext(input);
  return addHeadersAndFooters(context, await paginateBlocks(generateRecordBlocks(context), signal));
}
