import { expect } from '@playwright/test';
import { getControl, getShownText } from '../../dev/screenshots/steps/controls';
import { waitForRendering } from '../../dev/screenshots/steps/waitForRendering';
import { createDrawing, getQuadrantColors, hashFile } from './support/previewFiles';
import { test } from './support/previewFixtures';
import {
  addVersion,
  checkFileAgainstVersions,
  chooseFile,
  confirmLatestVersion,
  createConfirmedProject,
  createProject,
  downloadFile,
  exportRecordHtml,
  pressButtons,
  PROJECT_NAME,
  readShownHash,
  text,
} from './support/previewFlows';

const { backup, checkFile, common, photos, project, restore, terms, versions } = text;

test('shows the SHA-256 that node:crypto computes for the chosen file', async ({
  openEmptyApp,
}) => {
  const page = await openEmptyApp();
  const drawing = createDrawing(1);
  await createProject(page);

  await addVersion(page, drawing);
  await pressButtons(page, terms.version(1));

  expect(await readShownHash(page)).toBe(hashFile(drawing));
});

test('shares a version with the bytes of the chosen file', async ({ openEmptyApp }) => {
  const page = await openEmptyApp();
  const drawing = createDrawing(1);
  await createProject(page);
  await addVersion(page, drawing);
  await pressButtons(page, terms.version(1));

  const sharedFile = await downloadFile(page, versions.shareFile);

  expect(sharedFile.buffer).toEqual(drawing.buffer);
});

test('recognizes a superseded file that has the name of the confirmed one', async ({
  openEmptyApp,
}) => {
  const page = await openEmptyApp();
  await createProject(page);
  for (const revisionNo of [1, 2]) {
    await addVersion(page, createDrawing(revisionNo));
    await confirmLatestVersion(page);
  }

  await checkFileAgainstVersions(page, createDrawing(1));

  await expect(getShownText(page, checkFile.outcome.superseded)).toBeVisible();
  await expect(getShownText(page, versions.confirmedVersionIs(2))).toBeVisible();
});

test('exports the hashes of the confirmed file and both photos', async ({ openEmptyApp }) => {
  const page = await openEmptyApp();
  const { drawing, before, after } = await createConfirmedProject(page);

  const recordCharacters = (await exportRecordHtml(page)).replace(/<[^>]*>|\s/g, '');

  expect(recordCharacters).toContain(hashFile(drawing));
  expect(recordCharacters).toContain(hashFile(before));
  expect(recordCharacters).toContain(hashFile(after));
});

test('rotates a photo with EXIF orientation 6 in the list and the viewer', async ({
  openEmptyApp,
}) => {
  const expectedColors = [
    ['red', 'red'],
    ['blue', 'blue'],
  ];
  const page = await openEmptyApp();
  await createConfirmedProject(page);
  await getControl(page, 'tab', project.tabs.Photos).tap();

  const thumbnail = getControl(page, 'button', photos.photoLabel.before);
  await waitForRendering(page);
  expect(await getQuadrantColors(await thumbnail.locator('img').screenshot())).toEqual(
    expectedColors,
  );

  await thumbnail.tap();
  const original = page.locator('img').filter({ visible: true });
  await waitForRendering(page);
  expect(await getQuadrantColors(await original.screenshot())).toEqual(expectedColors);
});

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test(`keeps a capture time without an offset unchanged in ${timezoneId}`, async ({
    openEmptyApp,
  }) => {
    const page = await openEmptyApp({ timezoneId });
    await createConfirmedProject(page);

    const recordHtml = await exportRecordHtml(page);
    await getControl(page, 'tab', project.tabs.Photos).tap();
    await pressButtons(page, photos.photoLabel.before);

    expect(recordHtml.match(/2026-12-09[^<]*/g)).toEqual(['2026-12-09 23:47:44']);
    await expect(page.getByText('9 Dec 2026, 23:47:44', { exact: true })).toBeVisible();
  });
}

test('restores a downloaded backup into an empty app that exports the same record', async ({
  openEmptyApp,
}) => {
  const sourcePage = await openEmptyApp();
  await createConfirmedProject(sourcePage);
  const expectedHtml = await exportRecordHtml(sourcePage);
  await pressButtons(sourcePage, backup.projectTitle);
  const archive = await downloadFile(sourcePage, common.save);

  const targetPage = await openEmptyApp();
  await pressButtons(targetPage, restore.title);
  await chooseFile(targetPage, restore.chooseFiles, archive);
  await pressButtons(targetPage, restore.restore(1), PROJECT_NAME);

  expect(await exportRecordHtml(targetPage)).toBe(expectedHtml);
});

test('sends no request to another origin', async ({ openEmptyApp, previewUrl, requestUrls }) => {
  const page = await openEmptyApp();

  await createConfirmedProject(page);
  await exportRecordHtml(page);
  await pressButtons(page, backup.projectTitle);
  await downloadFile(page, common.save);

  expect(new Set(requestUrls.map((url) => new URL(url).origin))).toEqual(new Set([previewUrl]));
});
