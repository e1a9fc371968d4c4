import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getAppText } from '../../../dev/screenshots/appText';
import { getControl, getShownText } from '../../../dev/screenshots/steps/controls';
import { createDrawing, createPhoto, type TestFile } from './previewFiles';

export const text = getAppText('en');
export const PROJECT_NAME = 'Maple Street House';

const { checkFile, common, docTypes, photos, project, projectForm, projectList, terms, versions } =
  text;

export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await getControl(page, 'button', name).tap();
  }
}

export async function chooseFile(page: Page, buttonName: string, file: TestFile) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

export async function downloadFile(page: Page, buttonName: string): Promise<TestFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons(page, buttonName),
  ]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

/** Returns the digits that the screen shows in groups, without the spaces. */
export async function readShownHash(page: Page): Promise<string> {
  const hashField = page.getByLabel(/^SHA-256 /).filter({ visible: true });
  return (await hashField.innerText()).replace(/SHA-256|\s/g, '');
}

/** Starts at the empty project list, and ends at the version history of the drawings. */
export async function createProject(page: Page) {
  await pressButtons(page, projectList.createProject);
  await getControl(page, 'textbox', terms.projectName).fill(PROJECT_NAME);
  await pressButtons(page, projectForm.create, docTypes.presets.drawings);
}

/** Starts and ends at a version history. */
export async function addVersion(page: Page, file: TestFile) {
  await pressButtons(page, versions.newVersion);
  await chooseFile(page, versions.form.chooseFile, file);
  await pressButtons(page, versions.form.save);
}

/** Starts and ends at a version history. */
export async function confirmLatestVersion(page: Page) {
  await pressButtons(page, versions.confirmLatest, versions.confirm.action);
}

/** Starts and ends at a version. */
async function addPhotoPair(page: Page, before: TestFile, after: TestFile) {
  const { form, photoLabel } = photos;
  await pressButtons(page, photos.addPair);
  await chooseFile(page, `${photoLabel.before}, ${form.source.library}`, before);
  await getControl(page, 'button', form.saveBeforeOnly).tap({ trial: true });
  await chooseFile(page, `${photoLabel.after}, ${form.source.library}`, after);
  await getShownText(page, form.removeAfterPhoto).waitFor();
  await pressButtons(page, form.savePair);
}

/**
 * Starts at the empty project list, and ends at the overview of a project whose confirmed drawings
 * have a photo pair. The before photo has EXIF orientation 6 and a capture time without an offset.
 */
export async function createConfirmedProject(page: Page) {
  const drawing = createDrawing(1);
  const before = await createPhoto({ DateTimeOriginal: '2026:12:09 23:47:44' }, 6);
  const after = await createPhoto({
    DateTimeOriginal: '2026:12:14 11:31:05',
    OffsetTimeOriginal: '-05:00',
  });
  await createProject(page);
  await addVersion(page, drawing);
  await pressButtons(page, terms.version(1));
  await addPhotoPair(page, before, after);
  await pressButtons(page, common.back);
  await confirmLatestVersion(page);
  await pressButtons(page, common.back);
  return { drawing, before, after };
}

/** Starts and ends at a project's overview. The preview shares the HTML that a phone would print. */
export async function exportRecordHtml(page: Page): Promise<string> {
  await pressButtons(page, project.exportPdf);
  const { buffer } = await downloadFile(page, common.share);
  await pressButtons(page, common.back);
  return buffer.toString();
}

/** Starts at a version history, and ends at the result of checking `file`. */
export async function checkFileAgainstVersions(page: Page, file: TestFile) {
  await pressButtons(page, common.back, common.back, checkFile.title);
  await chooseFile(page, checkFile.chooseFile, file);
}
