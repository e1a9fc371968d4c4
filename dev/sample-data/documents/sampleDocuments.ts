import { createPdf, drawPdfText } from './createPdf';
import { createWorkbook, type SheetRow } from './createWorkbook';

/** Equal revisions give identical bytes, and different revisions give different bytes. */
export interface DocumentRevision {
  /** ASCII text that identifies the building. */
  jobNumber: string;
  revisionNo: number;
}

const ROOMS = [
  { name: 'LIVING / DINING', x: 140, y: 160, width: 320, height: 190 },
  { name: 'KITCHEN', x: 140, y: 350, width: 190, height: 130 },
  { name: 'UTILITY', x: 330, y: 350, width: 130, height: 130 },
  { name: 'HALL', x: 460, y: 160, width: 80, height: 320 },
  { name: 'BEDROOM', x: 540, y: 160, width: 160, height: 190 },
  { name: 'BATH', x: 540, y: 350, width: 160, height: 130 },
];

const WINDOW_RECTANGLES = ['190 156 200 8', '580 156 80 8', '190 476 90 8', '600 476 40 8'];
const DOOR_RECTANGLES = [
  '200 346 80 8',
  '456 290 8 36',
  '456 390 8 36',
  '536 290 8 36',
  '536 390 8 36',
  '480 156 40 8',
];

export function createFloorPlanPdf({ jobNumber, revisionNo }: DocumentRevision): Uint8Array {
  return createPdf([
    '1 w 30 30 782 535 re 30 30 782 60 re S 5 w',
    ...ROOMS.flatMap(({ name, x, y, width, height }) => [
      `${x} ${y} ${width} ${height} re S`,
      drawPdfText(name, x + 20, y + height / 2, 10),
    ]),
    'q 1 g 0.75 w',
    ...WINDOW_RECTANGLES.map((rectangle) => `${rectangle} re B`),
    ...DOOR_RECTANGLES.map((rectangle) => `${rectangle} re f`),
    '140 510 m 700 510 l 140 502 m 140 518 l 700 502 m 700 518 l S Q',
    drawPdfText('12,740', 405, 516, 10),
    drawPdfText('A01  GROUND FLOOR PLAN', 50, 54, 18),
    drawPdfText(`SAMPLE    JOB ${jobNumber}    REVISION ${revisionNo}`, 520, 56, 12),
  ]);
}

export function createCertificatePdf(certificateNumber: string): Uint8Array {
  return createPdf([
    '3 w 40 40 762 515 re S 0.75 w 48 48 746 499 re S 100 430 m 742 430 l S',
    drawPdfText('Window thermal performance certificate', 100, 450, 28),
    drawPdfText(`Number: ${certificateNumber}`, 100, 380, 14),
    drawPdfText('Product: PVC frame with low-E double glazing', 100, 350, 14),
    drawPdfText('Thermal transmittance: 1.31 W/m2K', 100, 320, 14),
    drawPdfText('Sample document. It certifies nothing.', 100, 90, 10),
  ]);
}

function createEnvelopeRows({ jobNumber, revisionNo }: DocumentRevision): SheetRow[] {
  const elements = [
    { name: 'Roof', area: 67.9, uValue: 0.19 },
    { name: 'North wall', area: 48.1, uValue: revisionNo === 1 ? 0.43 : 0.37 },
    { name: 'Other walls', area: 91.4, uValue: 0.43 },
    { name: 'Windows', area: 28.7, uValue: 1.31 },
    { name: 'Floor', area: 62.1, uValue: 0.34 },
  ];
  return [
    ['Job', jobNumber, 'Revision', revisionNo],
    ['Element', 'Area (m2)', 'U-value (W/m2K)', 'Heat loss (W/K)'],
    ...elements.map(({ name, area, uValue }) => [name, area, uValue, Math.round(area * uValue)]),
  ];
}

export function createCalculationWorkbook(revision: DocumentRevision): Uint8Array {
  return createWorkbook(createEnvelopeRows(revision));
}

export function createCalculationCsv(revision: DocumentRevision): Uint8Array {
  const lines = createEnvelopeRows(revision).map((row) => `${row.join(',')}\r\n`);
  return new TextEncoder().encode(lines.join(''));
}
