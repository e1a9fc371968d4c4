import { expect } from '@playwright/test';
import { getControl, getShownText } from '../../dev/screenshots/steps/controls';
import { test } from './support/previewFixtures';
import {
  chooseFile,
  createConfirmedProject,
  downloadFile,
  exportRecordHtml,
  pressButtons,
  text,
} from './support/previewFlows';

const { backup, checkFile, common, photos, project, restore, settings } = text;

// Only the development build reports React's warnings, as console errors that fail the test.
test.use({ previewMode: 'development' });

test('runs the main flow without a React warning', async ({ openEmptyApp }) => {
  const page = await openEmptyApp();
  const { drawing } = await createConfirmedProject(page);
  await exportRecordHtml(page);

  await pressButtons(page, backup.projectTitle);
  const archive = await downloadFile(page, common.save);
  await pressButtons(page, common.done);

  for (const tabName of [project.tabs.Versions, project.tabs.History, project.tabs.Photos]) {
    await getControl(page, 'tab', tabName).tap();
  }
  await pressButtons(page, photos.photoLabel.before, common.close, common.back);

  await pressButtons(page, settings.title, restore.title);
  await chooseFile(page, restore.chooseFiles, archive);
  await pressButtons(page, restore.restore(1), common.done, checkFile.title);
  await chooseFile(page, checkFile.chooseFile, drawing);

  await expect(getShownText(page, checkFile.outcome.confirmed)).toBeVisible();
});
