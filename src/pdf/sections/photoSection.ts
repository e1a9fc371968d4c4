import { splitHash } from '../../domain/hash';
import { PHOTO_SIDES, type Photo, type PhotoSide } from '../../domain/photoPair';
import type { RecordedPhotoPair } from '../../domain/snapshot';
import {
  createOutline,
  createShading,
  createTextLines,
  positionLines,
  type TextLine,
} from '../layout/elements';
import type { Block } from '../layout/paginateBlocks';
import { CONTENT_AREA, LINE_HEIGHT, TEXT_STYLES } from '../layout/styles';
import {
  createEmptyState,
  createHeading,
  createNote,
  createSubheading,
} from '../layout/textBlocks';
import type { Box, PdfElement } from '../pdfPage';
import { listRecordPhotos, type PdfPhotoGroup } from '../pdfRecord';
import { formatIsoDateTime } from '../text/formatTime';
import type { RecordContext } from './recordContext';

const PAIRS_PER_ROW = 2;
const CARD_GAP = 7;
const CARD_PADDING = 6;
const CARD_WIDTH = (CONTENT_AREA.width - CARD_GAP) / PAIRS_PER_ROW;
const PHOTO_SIZE = { width: 156, height: 117 };
const PHOTO_PITCH = PHOTO_SIZE.height + CARD_PADDING;
const DETAIL_LINE_HEIGHT = 11;
const HASH_DIGITS_PER_LINE = 16;
const HASH_MARGIN_TOP = 5;
/** A longer caption continues in further boxes below its card, so that a card always fits a page. */
const CAPTION_LINES_PER_BOX = 16;

function createDetailElements(
  { terms }: RecordContext,
  photo: Photo,
  side: PhotoSide,
  photoBox: Box,
): PdfElement[] {
  const { localTime, utcOffset, source } = photo.captureTime;
  const timeLines = [
    { text: terms.side[side], style: TEXT_STYLES.strong },
    { text: localTime.replace('T', ' '), style: TEXT_STYLES.small },
    ...(utcOffset === null ? [] : [{ text: utcOffset, style: TEXT_STYLES.small }]),
    ...(source === 'import' ? [{ text: terms.importTime, style: TEXT_STYLES.smallStrong }] : []),
  ];
  const hashLines = splitHash(photo.sha256, HASH_DIGITS_PER_LINE).map((text) => ({
    text,
    style: TEXT_STYLES.hash,
  }));
  const column = { x: photoBox.x + photoBox.width + CARD_PADDING, lineHeight: DETAIL_LINE_HEIGHT };
  const hashTop = photoBox.y + timeLines.length * DETAIL_LINE_HEIGHT + HASH_MARGIN_TOP;
  return [
    ...positionLines(timeLines, { ...column, top: photoBox.y }),
    ...positionLines(hashLines, { ...column, top: hashTop }),
  ];
}

function createImageElements(context: RecordContext, { sha256 }: Photo, box: Box): PdfElement[] {
  const failure = context.photoFailures.get(sha256);
  if (failure === undefined) {
    return [createShading(box), { type: 'image', ...box, sha256 }];
  }
  const text =
    failure === 'missing' ? context.terms.photoMissing : context.messages.photoUnreadable;
  return [
    createShading(box),
    createOutline(box, 'thin'),
    ...positionLines([{ text, style: TEXT_STYLES.error }], {
      x: box.x + box.width / 2,
      top: box.y + (box.height - LINE_HEIGHT) / 2,
      anchor: 'middle',
    }),
  ];
}

function createPairElements(
  context: RecordContext,
  photoPair: RecordedPhotoPair,
  x: number,
  top: number,
): PdfElement[] {
  return PHOTO_SIDES.flatMap((side, sideIndex) => {
    const photoBox = { x, y: top + sideIndex * PHOTO_PITCH, ...PHOTO_SIZE };
    return [
      ...createImageElements(context, photoPair[side], photoBox),
      ...createDetailElements(context, photoPair[side], side, photoBox),
    ];
  });
}

/** Creates one row of cards. `photoPairs` is empty for a row that only continues the captions. */
function createCardRow(
  context: RecordContext,
  photoPairs: readonly RecordedPhotoPair[],
  captions: readonly TextLine[][],
): Block {
  const lineCount = Math.max(...captions.map((lines) => lines.length));
  const photosHeight = photoPairs.length === 0 ? 0 : 2 * PHOTO_PITCH;
  const captionHeight = lineCount === 0 ? 0 : lineCount * LINE_HEIGHT + CARD_PADDING;
  const height = CARD_PADDING + photosHeight + captionHeight;

  function createCard(captionLines: TextLine[], columnIndex: number, y: number): PdfElement[] {
    const photoPair = photoPairs[columnIndex];
    if (photoPair === undefined && captionLines.length === 0) {
      return [];
    }
    const cardX = CONTENT_AREA.left + columnIndex * (CARD_WIDTH + CARD_GAP);
    const x = cardX + CARD_PADDING;
    const top = y + CARD_PADDING;
    return [
      createOutline({ x: cardX, y, width: CARD_WIDTH, height }, 'thin'),
      ...(photoPair ? createPairElements(context, photoPair, x, top) : []),
      ...positionLines(captionLines, { x, top: top + photosHeight }),
    ];
  }

  return {
    height,
    createElements: (top) => captions.flatMap((lines, index) => createCard(lines, index, top)),
  };
}

function* generateCardRows(
  context: RecordContext,
  photoPairs: readonly RecordedPhotoPair[],
): Generator<Block> {
  for (let pairIndex = 0; pairIndex < photoPairs.length; pairIndex += PAIRS_PER_ROW) {
    const rowPairs = photoPairs.slice(pairIndex, pairIndex + PAIRS_PER_ROW);
    const captions = rowPairs.map(({ caption }) =>
      createTextLines(caption, TEXT_STYLES.body, CARD_WIDTH - 2 * CARD_PADDING),
    );
    const lineCount = Math.max(1, ...captions.map((lines) => lines.length));
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex += CAPTION_LINES_PER_BOX) {
      const endIndex = lineIndex + CAPTION_LINES_PER_BOX;
      const boxCaptions = captions.map((lines) => lines.slice(lineIndex, endIndex));
      yield createCardRow(context, lineIndex === 0 ? rowPairs : [], boxCaptions);
    }
  }
}

function formatGroupLabel(
  { messages, terms }: RecordContext,
  docTypeName: string,
  group: PdfPhotoGroup,
): string {
  const versionLabel = terms.docTypeVersion(docTypeName, group.versionNo);
  const label = group.isSuperseded ? messages.supersededLabel(versionLabel) : versionLabel;
  return group.addendumAt === null
    ? label
    : messages.addendumLabel(label, formatIsoDateTime(group.addendumAt));
}

function* generateGroupBlocks(
  context: RecordContext,
  continuedHeading: Block,
  label: string,
  photoPairs: readonly RecordedPhotoPair[],
): Generator<Block> {
  const repeatedBlocks = [continuedHeading, createSubheading(context.messages.continued(label))];
  yield { ...createSubheading(label), createContinuation: () => [continuedHeading] };
  let marginTop = 0;
  for (const cardRow of generateCardRows(context, photoPairs)) {
    yield { ...cardRow, marginTop, createContinuation: () => repeatedBlocks };
    marginTop = CARD_GAP;
  }
}

export function* generatePhotoSection(context: RecordContext, heading: string): Generator<Block> {
  const { record, messages } = context;
  const photos = listRecordPhotos(record);
  yield createHeading(heading);
  if (photos.length === 0) {
    yield createEmptyState(messages.noPhotos);
    return;
  }
  const hasImportTime = photos.some(({ captureTime }) => captureTime.source === 'import');
  const notes = [messages.photoNote, ...(hasImportTime ? [messages.importTimeNote] : [])];
  yield { ...createNote(notes.join('\n')), keepWithNext: true };
  const continuedHeading = createHeading(messages.continued(heading));
  for (const { name, photoGroups } of record.docTypes) {
    for (const group of photoGroups) {
      const label = formatGroupLabel(context, name, group);
      yield* generateGroupBlocks(context, continuedHeading, label, group.photoPairs);
    }
  }
}
