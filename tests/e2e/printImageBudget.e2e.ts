import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { printInChromium } from '../../dev/print/printInChromium';
import { writeRecordHtml } from '../../dev/print/sampleRecords';
import {
  addSampleDocType,
  addSamplePhotoPair,
  addSampleProject,
  addSampleVersion,
  type SampleContext,
} from '../../dev/sample-data/sampleBuilders';
import { confirmVersion } from '../../src/commands/confirmVersion';
import { countPhotos } from './support/pdfInspection';

const PAIR_COUNT = 200;

let directory: string;
let pdfPath: string;

/** Noise compresses worse than a photograph: 400 of these derivatives take over 60 MB. */
async function createNoisyProject(sampleContext: SampleContext) {
  const noise = { type: 'gaussian', mean: 128, sigma: 45 } as const;
  const create = { width: 1200, height: 600, channels: 3, background: 'grey', noise } as const;
  const { data, info } = await sharp({ create }).raw().toBuffer({ resolveWithObject: true });
  // Each photo is a different crop, because Chromium embeds identical images only once.
  let left = 0;
  const renderJpeg = () => {
    left += 1;
    const region = { left, top: 0, width: 800, height: 600 };
    return sharp(data, { raw: info }).extract(region).jpeg().toBuffer();
  };
  const context = { ...sampleContext, renderJpeg };
  const projectId = await addSampleProject(context, { name: 'Maple Street House' });
  const docTypeId = await addSampleDocType(context, projectId, 'Drawings');
  const versionId = await addSampleVersion(context, docTypeId, {
    fileName: 'plan.pdf',
    bytes: Buffer.from('plan'),
  });
  const photo = { takenAt: '2026-12-10 10:14' };
  for (let variant = 0; variant < PAIR_COUNT; variant += 1) {
    await addSamplePhotoPair(context, versionId, {
      scene: 'ductSealing',
      variant,
      before: photo,
      after: photo,
    });
  }
  await confirmVersion(context.services, versionId);
  return projectId;
}

test.beforeAll(async ({ browser }) => {
  directory = await mkdtemp(path.join(tmpdir(), 'print-image-budget-'));
  pdfPath = path.join(directory, 'record.pdf');
  const htmlPath = path.join(directory, 'record.html');
  await writeRecordHtml({ language: 'en', createProject: createNoisyProject }, directory, htmlPath);
  const page = await browser.newPage();
  await printInChromium(page, htmlPath, pdfPath);
  await page.close();
});

test.afterAll(() => rm(directory, { recursive: true }));

test('200 pairs of noisy photos print to less than 20 MB', async () => {
  expect((await stat(pdfPath)).size).toBeLessThan(20_000_000);
});

test('200 pairs print all 400 photos', () => {
  expect(countPhotos(pdfPath)).toBe(400);
});
