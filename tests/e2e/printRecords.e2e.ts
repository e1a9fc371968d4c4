import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { printInChromium } from '../../dev/print/printInChromium';
import { printInWebKit } from '../../dev/print/printInWebKit';
import { SAMPLE_RECORDS, writeRecordHtml, type WrittenRecord } from '../../dev/print/sampleRecords';
import { listSnapshots } from '../../src/database/snapshots';
import { listOverlaps, measureInkBoxes, type InkBox } from './support/pdfGeometry';
import {
  countBlackPixels,
  countPhotos,
  normalizeText,
  readPageSizes,
  readPageTexts,
} from './support/pdfInspection';

const ENGLISH_TEXT = {
  disclaimer:
    'This is a version-management record, not an energy calculation or compliance judgement.',
  reviewerBlock: 'Reviewer Name Date Seal',
};
const JAPANESE_TEXT = {
  disclaimer:
    '本書は図書の版管理記録であり、省エネ計算や省エネ基準への適合判定を行うものではありません。',
  reviewerBlock: '確認者 氏名 確認日 印',
};
const RECORDS = [
  { name: 'record-en', photoCount: 6, ...ENGLISH_TEXT },
  { name: 'record-ja', photoCount: 6, ...JAPANESE_TEXT },
  { name: 'record-stress', photoCount: 59, ...ENGLISH_TEXT },
];
const DISCLAIMER_BANDS = [
  { top: 27, height: 12 },
  { top: 788, height: 12 },
];

for (const { name, photoCount, disclaimer, reviewerBlock } of RECORDS) {
  test.describe(name, () => {
    let directory: string;
    let htmlPath: string;
    let record: WrittenRecord;

    test.beforeAll(async ({ browser }) => {
      directory = await mkdtemp(path.join(tmpdir(), 'print-records-'));
      htmlPath = path.join(directory, `${name}.html`);
      record = await writeRecordHtml(SAMPLE_RECORDS[name], directory, htmlPath);
      const page = await browser.newPage();
      await printInChromium(page, htmlPath, path.join(directory, 'Chromium.pdf'));
      await page.close();
      await printInWebKit(htmlPath, path.join(directory, 'WebKit.pdf'));
    });

    test.afterAll(() => rm(directory, { recursive: true }));

    for (const engine of ['Chromium', 'WebKit']) {
      test.describe(`printed by ${engine}`, () => {
        const getPdfPath = () => path.join(directory, `${engine}.pdf`);
        const repeatPerPage = (value: unknown) => Array(record.pdfExport.pageCount).fill(value);

        test('has one A4 portrait page for each page of the layout', () => {
          expect(readPageSizes(getPdfPath())).toEqual(repeatPerPage('210x297'));
        });

        test('has the disclaimer twice on every page', () => {
          const counts = readPageTexts(getPdfPath()).map(
            (text) => text.split(normalizeText(disclaimer)).length - 1,
          );

          expect(counts).toEqual(repeatPerPage(2));
        });

        test('draws both disclaimers of the last page dark enough for a monochrome copy', async () => {
          for (const band of DISCLAIMER_BANDS) {
            const pixelCount = await countBlackPixels(
              getPdfPath(),
              record.pdfExport.pageCount,
              band,
            );

            expect(pixelCount).toBeGreaterThan(500);
          }
        });

        test('ends with the reviewer block, directly before the footer', () => {
          expect(readPageTexts(getPdfPath()).at(-1)).toContain(
            normalizeText(reviewerBlock + disclaimer),
          );
        });

        test('contains every photo once', () => {
          expect(countPhotos(getPdfPath())).toBe(photoCount);
        });

        test('contains every recorded hash as consecutive text', async () => {
          const snapshots = await listSnapshots(record.services.database, record.projectId);
          const hashes = snapshots.flatMap(({ payloadJson }) => payloadJson.match(/[0-9a-f]{64}/g));
          const text = readPageTexts(getPdfPath()).join('');

          expect(hashes.length).toBeGreaterThan(photoCount);
          expect(hashes.filter((hash) => !text.includes(hash))).toEqual([]);
        });
      });
    }

    // Android prints with Roboto. iOS prints with Helvetica, whose advances Arial shares.
    for (const fontFamily of ['Roboto', 'Arial']) {
      test.describe(`set in ${fontFamily}`, () => {
        let pageBoxes: InkBox[][];

        test.beforeEach(async ({ page }) => {
          await page.goto(pathToFileURL(htmlPath).href);
          await page.addStyleTag({
            content: `text { font-family: ${fontFamily}, "Noto Sans CJK JP" }`,
          });
          pageBoxes = await measureInkBoxes(page);
          expect(pageBoxes).toHaveLength(record.pdfExport.pageCount);
        });

        test('has no text that overlaps other text or a photo', () => {
          expect(pageBoxes.flatMap(listOverlaps)).toEqual([]);
        });

        test('keeps all text inside the page margins', () => {
          const isOutside = ({ left, top, right, bottom }: InkBox) =>
            left < 51 || right > 556 || top < 26 || bottom > 814;

          expect(pageBoxes.flat().filter(isOutside)).toEqual([]);
        });
      });
    }
  });
}
