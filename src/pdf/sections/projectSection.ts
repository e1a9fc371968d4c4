import type { Block } from '../layout/paginateBlocks';
import { CONTENT_AREA, TEXT_STYLES } from '../layout/styles';
import { generateTableBlocks, type TableRow } from '../layout/tableBlocks';
import { createHeading, createNote, createParagraph } from '../layout/textBlocks';
import { formatIsoDateTime } from '../text/formatTime';
import { wrapText } from '../text/wrapText';
import type { RecordContext } from './recordContext';

const LABEL_COLUMN_WIDTH = 98;

export function createTitleBlocks({ record, messages }: RecordContext): Block[] {
  const { name } = record.project;
  const fitsOneLine = wrapText(name, TEXT_STYLES.title, CONTENT_AREA.width).length === 1;
  const nameStyle = fitsOneLine ? TEXT_STYLES.title : TEXT_STYLES.longTitle;
  const nameLines = wrapText(name, nameStyle, CONTENT_AREA.width);
  return [
    createParagraph(messages.title, TEXT_STYLES.overline, 0),
    ...nameLines.map((line) => createParagraph(line, nameStyle, 1)),
    createParagraph(messages.noGuarantee, TEXT_STYLES.secondary, 3),
  ];
}

export function* generateProjectSection(context: RecordContext, heading: string): Generator<Block> {
  const { record, messages, terms } = context;
  const { project, projectRecordedAt } = record;
  const createRow = (label: string, value: string): TableRow => ({
    cells: [
      [{ text: label, style: TEXT_STYLES.secondary }],
      [{ text: value || '–', style: TEXT_STYLES.body }],
    ],
    continuationLabel: messages.continued(label),
  });
  yield createHeading(heading);
  yield* generateTableBlocks({
    columnWidths: [LABEL_COLUMN_WIDTH, CONTENT_AREA.width - LABEL_COLUMN_WIDTH],
    rows: [
      createRow(terms.site, project.site),
      createRow(terms.client, project.client),
      createRow(terms.notes, project.notes),
      createRow(messages.status, terms.projectStatus[record.closure ? 'closed' : 'open']),
    ],
    continuationHeadings: [createHeading(messages.continued(heading))],
    note:
      projectRecordedAt === null
        ? createParagraph(messages.projectUnconfirmed, TEXT_STYLES.strong, 5)
        : createNote(messages.projectRecordedAt(formatIsoDateTime(projectRecordedAt))),
  });
}
