import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { IO_ERROR_MESSAGE, STORAGE_FULL_MESSAGE } from '../../dev/fakes/FaultInjector';
import {
  createArchiveBytes,
  createArchiveScenario,
  createWorkbook,
  editArchive,
  editProjectJson,
  hashContent,
  readStoredFiles,
} from '../support/archiveSupport';
import { seedDraft, seedProject } from '../support/builders';
import { renderApp, runAndWaitUntilIdle } from '../support/renderApp';
import {
  getButton,
  getHeading,
  listControlNames,
  pressButton,
  pressControl,
} from '../support/screenActions';
import { deleteStoredFile, expectConsistentStore, selectValues } from '../support/storageState';
import { type TestContext } from '../support/testContext';

const PLAN_PATH = 'data/documents/01_Drawings/v002_Confirmed_plan.pdf';

let source: TestContext;
let target: TestContext;
let docTypeId: string;
let archive: Uint8Array;

beforeEach(async () => {
  ({ source, target, docTypeId, archive } = await createArchiveScenario());
});

async function chooseBackups(context: TestContext, ...archives: Uint8Array[]) {
  context.fakes.documentPicker.enqueueSelection(
    ...archives.map((content, index) => ({ fileName: `backup-${index + 1}.zip`, content })),
  );
  await renderApp(context);
  await pressButton('Settings', 'Restore from a backup', /^Choose backups/);
}

/** Keeps the file's size, so that only the hash check of the restore detects the edit. */
function createCorruptArchive() {
  return editArchive(archive, (files) => (files[PLAN_PATH] = strToU8('plan X')));
}

async function expectEmptyTarget() {
  expect(await selectValues(target, 'SELECT id FROM projects')).toEqual([]);
  expect(target.fakes.fileSystem.listFileUris()).toEqual([]);
}

it('is offered on the empty project list', async () => {
  await renderApp(target);

  await pressButton('Restore from a backup');

  expect(getHeading('Bring projects onto this phone')).toBeOnTheScreen();
});

it('shows what an archive holds', async () => {
  await chooseBackups(target, archive);
  expect(screen.getByText('3 types · 4 versions · 3 photo pairs')).toBeOnTheScreen();
});

it('changes nothing when the user leaves before restoring', async () => {
  await chooseBackups(target, archive);

  await pressButton('Back');

  await expectEmptyTarget();
});

it('restores a project onto an empty phone', async () => {
  await chooseBackups(target, archive);

  await pressButton('Restore 1 project');
  expect(getHeading('Restore finished')).toBeOnTheScreen();
  await pressButton('Done');

  expect(
    getButton(/^Maple Street House,.*Drawings Draft, Calculations Confirmed,/),
  ).toBeOnTheScreen();
  expect(readStoredFiles(target)).toEqual(readStoredFiles(source));
});

it('shows progress and can be cancelled', async () => {
  await chooseBackups(target, archive);
  const resumeRestore = target.fakes.faults.suspendOperation(/writeBytes/);
  await pressButton('Restore 1 project');
  expect(listControlNames('progressbar')).toEqual(['Checking and restoring']);

  await pressButton('Cancel');
  await runAndWaitUntilIdle(resumeRestore);

  expect(getHeading('Restore cancelled')).toBeOnTheScreen();
  await expectEmptyTarget();
});

it('restores only the missing files of an identical project', async () => {
  deleteStoredFile(source, hashContent('plan 2'));
  await chooseBackups(source, archive);
  expect(screen.getByRole('checkbox', { name: /^Restore any missing files/ })).toBeChecked();

  await pressButton('Restore 1 project');

  expect(
    getButton('Maple Street House, Already on this phone 1 missing file put back'),
  ).toBeOnTheScreen();
  await expectConsistentStore(source);
});

it('restores a differing project separately, and only when the user selects it', async () => {
  await seedDraft(source, docTypeId);
  await chooseBackups(source, archive);
  expect(getButton('Restore 0 projects')).toBeDisabled();

  await pressControl('checkbox', /^Restore as a separate project/);
  await pressButton('Restore 1 project', 'Done');

  expect(listControlNames('button', /^Maple Street House,/)).toHaveLength(2);
});

it.each([
  ['The backup is incomplete', () => archive.slice(0, -100)],
  ['This is not a backup from this app', () => createWorkbook('<workbook/>')],
  [
    'The backup is from a newer version of the app',
    () => editProjectJson(archive, (json) => (json.formatVersion = 2)),
  ],
  [
    'The backup contains an unsafe path',
    () => editArchive(archive, (files) => (files['../a.txt'] = strToU8('a'))),
  ],
  [
    'A file is missing from the backup',
    () => editArchive(archive, (files) => delete files[PLAN_PATH]),
  ],
  [
    'The records in the backup are not valid',
    () => editProjectJson(archive, (json) => (json.versions[0].memo = 'Rewritten')),
  ],
])('rejects a bad archive with "%s"', async (expectedMessage, createBadArchive) => {
  await chooseBackups(target, createBadArchive());

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listControlNames('button')).toEqual(['Back', 'Choose others']);
  await expectEmptyTarget();
});

describe('an edited central directory', () => {
  /** The distance from a central directory entry's uncompressed size to its name. */
  const SIZE_TO_NAME_BYTES = 22;

  it('is rejected when an entry exceeds the file limit', async () => {
    const bytes = Buffer.from(editArchive(archive, () => {}));
    bytes.writeUInt32LE(104_857_601, bytes.lastIndexOf(PLAN_PATH) - SIZE_TO_NAME_BYTES);

    await chooseBackups(target, Uint8Array.from(bytes));

    expect(screen.getByText('A file in the backup is too large')).toBeOnTheScreen();
  });

  it('is rejected when a name is in Shift_JIS', async () => {
    const bytes = Buffer.from(archive);
    bytes.set([0x90, 0x7d], bytes.lastIndexOf('エネルギー計算'));

    await chooseBackups(target, Uint8Array.from(bytes));

    expect(screen.getByText('The file names in this ZIP are not UTF-8')).toBeOnTheScreen();
  });
});

it('names the file whose hash does not match', async () => {
  await chooseBackups(target, createCorruptArchive());

  await pressButton('Restore 1 project');

  expect(getHeading('Nothing was restored')).toBeOnTheScreen();
  expect(
    screen.getByText(`A file in the backup does not match its hash ${PLAN_PATH}`, { exact: false }),
  ).toBeOnTheScreen();
  await expectEmptyTarget();
});

it('restores the intact archives of a selection', async () => {
  const { projectId } = await seedProject(source, { name: 'Birch House' });
  await chooseBackups(target, createCorruptArchive(), await createArchiveBytes(source, projectId));

  await pressButton('Restore 2 projects');

  expect(getHeading('Some projects were not restored')).toBeOnTheScreen();
  expect(await selectValues(target, 'SELECT name FROM projects')).toEqual(['Birch House']);
});

it.each([
  [IO_ERROR_MESSAGE, /^Storage error/],
  [STORAGE_FULL_MESSAGE, /^Not enough storage/],
])('reports "%s" as %s', async (nativeMessage, expectedMessage) => {
  await chooseBackups(target, archive);
  target.fakes.faults.failOperation(/INSERT INTO snapshots/, nativeMessage);

  await pressButton('Restore 1 project');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  await expectEmptyTarget();
});
