import { splitHash } from '../../domain/hash';
import type { Photo, PhotoSide } from '../../domain/photoPair';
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
const MAX_CAPTION_LINE_COUNT = 24;

/** A card is never split, so a caption with too many line breaks is set as one paragraph. */
function wrapCaption(caption: string): TextLine[] {
  const maxWidth = CARD_WIDTH - 2 * CARD_PADDING;
  const lines = createTextLines(caption, TEXT_STYLES.body, maxWidth);
  return lines.length <= MAX_CAPTION_LINE_COUNT
    ? lines
    : createTextLines(caption.replace(/[\s\u0085]+/g, ' '), TEXT_STYLES.body, maxWidth);
}

function createDetailLines({ terms }: RecordContext, photo: Photo, side: PhotoSide): TextLine[] {
  const { localTime, utcOffset, source } = photo.captureTime;
  const hashLines = splitHash(photo.sha256, HASH_DIGITS_PER_LINE);
  return [
    { text: terms.side[side], style: TEXT_STYLES.strong },
    { text: localTime.replace('T', ' '), style: TEXT_STYLES.small },
    ...(utcOffset === null ? [] : [{ text: utcOffset, style: TEXT_STYLES.small }]),
    ...(source === 'import' ? [{ text: terms.importTime, style: TEXT_STYLES.smallStrong }] : []),
    ...hashLines.map((text) => ({ text, style: TEXT_STYLES.hash })),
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

function createCardElements(
  context: RecordContext,
  photoPair: RecordedPhotoPair,
  cardBox: Box,
): PdfElement[] {
  const x = cardBox.x + CARD_PADDING;
  const photoElements = (['before', 'after'] as const).flatMap((side, sideIndex) => {
    const y = cardBox.y + CARD_PADDING + sideIndex * PHOTO_PITCH;
    return [
      ...createImageElements(context, photoPair[side], { x, y, ...PHOTO_SIZE }),
      ...positionLines(createDetailLines(context, photoPair[side], side), {
        x: x + PHOTO_SIZE.width + CARD_PADDING,
        top: y,
        lineHeight: DETAIL_LINE_HEIGHT,
      }),
    ];
  });
  const captionTop = cardBox.y + 2 * PHOTO_PITCH + CARD_PADDING;
  return [
    createOutline(cardBox, 'thin'),
    ...photoElements,
    ...positionLines(wrapCaption(photoPair.caption), { x, top: captionTop }),
  ];
}

function createCardRow(context: RecordContext, photoPairs: readonly RecordedPhotoPair[]): Block {
  const lineCount = Math.max(...photoPairs.map(({ caption }) => wrapCaption(caption).length));
  const captionHeight = lineCount === 0 ? 0 : lineCount * LINE_HEIGHT + CARD_PADDING;
  const height = CARD_PADDING + 2 * PHOTO_PITCH + captionHeight;
  return {
    height,
    createElements: (y) =>
      photoPairs.flatMap((photoPair, columnIndex) => {
        const x = CONTENT_AREA.left + columnIndex * (CARD_WIDTH + CARD_GAP);
        return createCardElements(context, photoPair, { x, y, width: CARD_WIDTH, height });
      }),
  };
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
  const continuedLabel = context.messages.continued(label);
  yield { ...createSubheading(label), createContinuation: () => [continuedHeading] };
  for (let pairIndex = 0; pairIndex < photoPairs.length; pairIndex += PAIRS_PER_ROW) {
    yield {
      ...createCardRow(context, photoPairs.slice(pairIndex, pairIndex + PAIRS_PER_ROW)),
      marginTop: pairIndex === 0 ? 0 : CARD_GAP,
      createContinuation: () => [continuedHeading, createSubheading(continuedLabel)],
    };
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
