import { createOutline, positionLines } from '../layout/elements';
import type { Block } from '../layout/paginateBlocks';
import { CONTENT_AREA, TEXT_STYLES } from '../layout/styles';
import { createHeading } from '../layout/textBlocks';
import type { RecordContext } from './recordContext';

/** 26 mm: a 21 mm company seal fits. */
const SEAL_BOX_SIZE = 74;
const DATE_BOX_WIDTH = 150;
const LABEL_PADDING = 5;

export function createReviewerBlocks({ messages: { reviewer } }: RecordContext): Block[] {
  const sealX = CONTENT_AREA.right - SEAL_BOX_SIZE;
  const dateX = sealX - DATE_BOX_WIDTH;
  const fields = [
    { text: reviewer.name, x: CONTENT_AREA.left, width: dateX - CONTENT_AREA.left },
    { text: reviewer.date, x: dateX, width: DATE_BOX_WIDTH },
    { text: reviewer.seal, x: sealX, width: SEAL_BOX_SIZE },
  ];
  return [
    createHeading(reviewer.heading),
    {
      height: SEAL_BOX_SIZE,
      marginTop: 8,
      createElements: (top) =>
        fields.flatMap(({ text, x, width }) => [
          createOutline({ x, y: top, width, height: SEAL_BOX_SIZE }, 'thick'),
          ...positionLines([{ text, style: TEXT_STYLES.secondary }], {
            x: x + LABEL_PADDING,
            top: top + LABEL_PADDING,
          }),
        ]),
    },
  ];
}
