import { createRule, positionLines } from '../layout/elements';
import { CONTENT_AREA, LINE_HEIGHT, TEXT_STYLES } from '../layout/styles';
import type { PdfPage } from '../pdfPage';
import { formatIsoDateTime } from '../text/formatTime';
import { truncateText } from '../text/wrapText';
import type { RecordContext } from './recordContext';

const HEADER_TEXT_TOP = 27;
const HEADER_RULE_BOTTOM = 44;
const FOOTER_RULE_BOTTOM = 784;
const FOOTER_TEXT_TOP = 788;
/** The width that the record ID, the export time and the page number leave on their line. */
const FOOTER_NAME_WIDTH = 235;

export function addHeadersAndFooters(context: RecordContext, pages: readonly PdfPage[]): PdfPage[] {
  const { record, messages, terms } = context;
  const { left, right } = CONTENT_AREA;
  const style = TEXT_STYLES.small;
  const disclaimer = { text: terms.disclaimer, style };
  const identification = [
    truncateText(record.project.name, style, FOOTER_NAME_WIDTH),
    messages.footerRecordId(record.recordId),
    messages.footerExportedAt(formatIsoDateTime(context.exportedAt)),
  ].join(' · ');
  const header = [
    ...positionLines([disclaimer], { x: left, top: HEADER_TEXT_TOP }),
    createRule(HEADER_RULE_BOTTOM, 'thin'),
  ];
  const footer = [
    createRule(FOOTER_RULE_BOTTOM, 'thin'),
    ...positionLines([disclaimer, { text: identification, style }], {
      x: left,
      top: FOOTER_TEXT_TOP,
    }),
  ];
  return pages.map(({ elements }, pageIndex) => {
    const pageNumber = positionLines(
      [{ text: `${pageIndex + 1} / ${pages.length}`, style: TEXT_STYLES.smallStrong }],
      { x: right, top: FOOTER_TEXT_TOP + LINE_HEIGHT, anchor: 'end' },
    );
    return { elements: [...header, ...elements, ...footer, ...pageNumber] };
  });
}
