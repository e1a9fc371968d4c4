import { strToU8, zipSync } from 'fflate';

export type SheetRow = (string | number)[];

const SCHEMA_ROOT = 'http://schemas.openxmlformats.org';
const SPREADSHEET_NAMESPACE = `${SCHEMA_ROOT}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMA_ROOT}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** ZIP stores local time, so a value without an offset gives the same bytes in every time zone. */
const MODIFICATION_TIME = '2026-10-01T09:00:00';

function serializeCell(value: string | number): string {
  if (typeof value === 'number') {
    return `<c><v>${value}</v></c>`;
  }
  const escapedText = value.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<c t="inlineStr"><is><t>${escapedText}</t></is></c>`;
}

function serializeRelationship(type: string, target: string): string {
  return `<Relationships xmlns="${SCHEMA_ROOT}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>
  </Relationships>`;
}

/** Builds an `.xlsx` file with one worksheet. */
export function createWorkbook(rows: readonly SheetRow[]): Uint8Array {
  const sheetData = rows.map((row) => `<row>${row.map(serializeCell).join('')}</row>`).join('');
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMA_ROOT}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
      <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
    </Types>`,
    '_rels/.rels': serializeRelationship('officeDocument', 'xl/workbook.xml'),
    'xl/_rels/workbook.xml.rels': serializeRelationship('worksheet', 'worksheets/sheet1.xml'),
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
      <sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets>
    </workbook>`,
    'xl/worksheets/sheet1.xml': `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
      <cols><col min="1" max="4" width="24" customWidth="1"/></cols>
      <sheetData>${sheetData}</sheetData>
    </worksheet>`,
  };
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)] as const);
  return zipSync(Object.fromEntries(entries), { mtime: MODIFICATION_TIME });
}
