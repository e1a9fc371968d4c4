import { layoutRecord } from './layoutRecord';
import type { PdfPage } from './pdfPage';
import type { PdfRecord, RecordedVersion } from './pdfRecord';

const TIME = '2026-12-14T13:45:00+09:00';
const DISCLAIMER =
  'This is a version-management record, not an energy calculation or compliance judgement.';
const HEADER_ELEMENT_COUNT = 2;
const FOOTER_ELEMENT_COUNT = 4;

function createPhoto(digit: string) {
  const captureTime = {
    localTime: '2026-12-10T10:14:00',
    utcOffset: null,
    source: 'exif',
  } as const;
  return { sha256: digit.repeat(64), fileSize: 1, mimeType: 'image/jpeg', captureTime };
}

function createLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => `line ${index + 1}`);
}

function layoutPages({
  name = 'Maple Street House',
  notes = '',
  versionCount = 1,
  memo = '',
  pairCount = 0,
  caption = '',
}) {
  const versions = Array.from({ length: versionCount }, (_, index): RecordedVersion => ({
    state: index === 0 ? 'confirmed' : 'superseded',
    versionNo: versionCount - index,
    fileName: 'plan.pdf',
    sha256: 'c'.repeat(64),
    memo,
    addedAt: TIME,
    confirmedAt: TIME,
    isFileMissing: false,
  }));
  const photoPairs = Array(pairCount).fill({
    before: createPhoto('b'),
    after: createPhoto('a'),
    caption,
  });
  const photoGroups = [{ versionNo: 1, isSuperseded: false, addendumAt: null, photoPairs }];
  const record: PdfRecord = {
    recordId: '7F3A-91C2',
    project: { name, site: '', client: '', notes },
    projectRecordedAt: TIME,
    docTypes: [{ name: 'Drawings', confirmedVersion: versions[0], versions, photoGroups }],
    closure: null,
  };
  const exportedAt = '2027-01-08T09:41:00+09:00';
  return layoutRecord({ record, language: 'en', exportedAt, photoFailures: new Map() });
}

function listTexts({ elements }: PdfPage) {
  return elements.flatMap((element) => (element.type === 'text' ? element.text : []));
}

function getBody({ elements }: PdfPage): PdfPage {
  return { elements: elements.slice(HEADER_ELEMENT_COUNT, -FOOTER_ELEMENT_COUNT) };
}

it('prints the disclaimer twice on every page', async () => {
  const pages = await layoutPages({ pairCount: 7 });

  const counts = pages.map((page) => listTexts(page).filter((text) => text === DISCLAIMER).length);
  expect(counts).toEqual([2, 2, 2]);
});

it('ends a page with the record ID, the export time and the page number', async () => {
  const pages = await layoutPages({ pairCount: 7 });

  expect(listTexts(pages[1]).slice(-2)).toEqual([
    'Maple Street House · Record 7F3A-91C2 · Exported 2027-01-08 09:41 +09:00',
    '2 / 3',
  ]);
});

it('prints a 100-character name in full in the title', async () => {
  const [page] = await layoutPages({ name: '棟'.repeat(100) });

  expect(listTexts(getBody(page)).join('')).toContain('棟'.repeat(100));
});

it('repeats the section, type and column headings on a continuation page', async () => {
  const pages = await layoutPages({ versionCount: 30 });

  expect(listTexts(getBody(pages[1])).slice(0, 6)).toEqual([
    '3  Version history (continued)',
    'Drawings (continued)',
    'Version',
    'File, SHA-256 and memo',
    'Added',
    'Confirmed',
  ]);
});

it('prints every line of a row that is taller than a page', async () => {
  const pages = await layoutPages({ notes: createLines(120).join('\n') });

  expect(pages.flatMap(listTexts).filter((text) => text.startsWith('line'))).toEqual(
    createLines(120),
  );
});

it('names the row that a page continues', async () => {
  const pages = await layoutPages({ notes: createLines(120).join('\n') });

  expect(listTexts(getBody(pages[1])).slice(0, 2)).toEqual([
    '1  Project (continued)',
    'Notes (continued)',
  ]);
});

it('prints every line of a caption that is taller than a page', async () => {
  const pages = await layoutPages({ pairCount: 1, caption: 'x\n'.repeat(150) });

  expect(pages.flatMap(listTexts).filter((text) => text === 'x')).toHaveLength(150);
});

it('sets photo pairs two to a row', async () => {
  const pages = await layoutPages({ pairCount: 3 });

  const images = pages.flatMap(({ elements }) => elements).filter(({ type }) => type === 'image');
  expect(images.map(({ x }) => x)).toEqual([58, 58, 313, 313, 58, 58]);
});

describe('with the content shifted line by line through a whole page', () => {
  let records: PdfPage[][];

  beforeAll(async () => {
    records = [];
    for (let lineCount = 1; lineCount <= 60; lineCount += 1) {
      const lines = createLines(lineCount).join('\n');
      const content = {
        notes: lines,
        versionCount: 3,
        memo: 'a\nb\nc',
        pairCount: 3,
        caption: lines,
      };
      records.push((await layoutPages(content)).map(getBody));
    }
  });

  it('leaves no page blank', () => {
    expect(records.flat().filter((page) => listTexts(page).length === 0)).toEqual([]);
  });

  it('ends no page with a heading', () => {
    const lastTexts = records.flat().map((page) => listTexts(page).at(-1));

    const headingPattern = /^(\d {2}|Drawings|Confirmed|Each photo|Reviewer)/;
    expect(lastTexts.filter((text) => headingPattern.test(text))).toEqual([]);
  });

  it('keeps all content above the footer', () => {
    const elements = records.flat().flatMap((page) => page.elements);

    const bottoms = elements.map(
      (element) => element.y + ('height' in element ? element.height : 0),
    );
    expect(Math.max(...bottoms)).toBeLessThanOrEqual(772);
  });

  it('ends with the whole reviewer block', () => {
    const endings = records.map((pages) => listTexts(pages.at(-1)).slice(-4).join(' '));

    expect(new Set(endings)).toEqual(new Set(['Reviewer Name Date Seal']));
  });
});
