import { screen } from '@testing-library/react-native';
import { IO_ERROR_MESSAGE } from '../../dev/fakes/FaultInjector';
import { closeProject } from '../../src/commands/projects';
import { AppError } from '../../src/domain/errors';
import { seedConfirmedVersion, seedDraft } from '../support/builders';
import { runAndWaitUntilIdle } from '../support/renderApp';
import {
  enterText,
  getButton,
  getHeading,
  listControlNames,
  pressButton,
} from '../support/screenActions';
import {
  createProjectContext,
  pickDocument,
  renderVersion,
  renderVersionHistory,
  type ProjectContext,
} from '../support/screenFlows';
import {
  ABC_SHA256,
  deleteStoredFile,
  listStoredContents,
  readTables,
  selectValues,
} from '../support/storageState';

const MAX_FILE_BYTES = 104_857_600;

let context: ProjectContext;

beforeEach(async () => {
  context = await createProjectContext();
});

describe('a new version', () => {
  beforeEach(async () => {
    await renderVersionHistory(context);
    await pressButton('New version');
    await enterText('Difference memo', 'Larger windows');
  });

  async function expectRejection(message: string) {
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton('Save as draft')).toBeDisabled();
    expect(screen.getByLabelText('Difference memo')).toHaveDisplayValue('Larger windows');
    expect(await selectValues(context, 'SELECT sha256 FROM stored_files')).toEqual([]);
    expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
  }

  it('shows progress and then the hash, before saving', async () => {
    const resumeHashing = context.fakes.faults.suspendOperation(/hashFile/);
    await pickDocument(context);
    expect(listControlNames('progressbar')).toEqual(['Computing the hash…']);

    await runAndWaitUntilIdle(resumeHashing);

    expect(screen.getByLabelText(`SHA-256 ${ABC_SHA256}`)).toBeOnTheScreen();
  });

  it('saves the memo with a file of any type', async () => {
    await pickDocument(context, { fileName: '平面図 (2).jww' });

    await pressButton('Save as draft');

    expect(getButton('v1, Draft, Today, 09:41, Larger windows, 平面図 (2).jww')).toBeOnTheScreen();
  });

  it('keeps the picked file when a second picker is cancelled', async () => {
    await pickDocument(context);

    await pressButton('Change', 'Save as draft');

    expect(listStoredContents(context)).toEqual(['abc']);
  });

  it('leaves no file when it is discarded', async () => {
    await pickDocument(context);

    await pressButton('Close', 'Discard');

    expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
  });

  it('leaves no file when it is discarded during hashing', async () => {
    const resumeHashing = context.fakes.faults.suspendOperation(/hashFile/);
    await pickDocument(context);

    await pressButton('Close', 'Discard');
    await runAndWaitUntilIdle(resumeHashing);

    expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
  });

  it('accepts a file of exactly 100 MB', async () => {
    // Hashing 100 MB in JavaScript would take seconds.
    jest.spyOn(context.fakes.fileSystem, 'hashFile').mockResolvedValue(ABC_SHA256);
    await pickDocument(context, { content: new Uint8Array(MAX_FILE_BYTES) });

    await pressButton('Save as draft');

    expect(await selectValues(context, 'SELECT file_size FROM versions')).toEqual([MAX_FILE_BYTES]);
  });

  it.each([
    ['its real size', MAX_FILE_BYTES + 1],
    ['no size', null],
  ])('rejects a file over 100 MB whose provider reports %s', async (_description, reportedSize) => {
    await pickDocument(context, { content: new Uint8Array(MAX_FILE_BYTES + 1), reportedSize });

    await expectRejection('File too large');
  });

  it('rejects a file of 0 bytes', async () => {
    await pickDocument(context, { content: '' });

    await expectRejection('File is empty');
  });

  it.each([
    [IO_ERROR_MESSAGE, 'The file could not be read'],
    ['ENOSPC', 'Not enough storage'],
  ])('reports "%s" during the import as "%s"', async (nativeMessage, expectedMessage) => {
    context.fakes.faults.failOperation(/copyFile|moveFile/, nativeMessage);

    await pickDocument(context);

    await expectRejection(expectedMessage);
  });
});

describe('an identical file', () => {
  it('is reported, and can still be saved', async () => {
    await seedConfirmedVersion(context, context.docTypeId, { content: 'abc' });
    await renderVersionHistory(context);
    await pressButton('New version');

    await pickDocument(context, { fileName: 'plan_LATEST (2).pdf', content: 'abc' });
    expect(screen.getByText('Same file as v1')).toBeOnTheScreen();
    await pressButton('Save as draft');

    expect(getButton(/^v2, Draft,/)).toBeOnTheScreen();
  });

  it('is not inferred from the file name', async () => {
    await seedDraft(context, context.docTypeId, { fileName: 'plan.pdf', content: 'abd' });
    await renderVersionHistory(context);
    await pressButton('New version');

    await pickDocument(context, { fileName: 'plan.pdf', content: 'abc' });

    expect(getButton('Save as draft')).toBeEnabled();
    expect(screen.queryByText(/^Same file as/)).toBeNull();
  });
});

describe('a stored file', () => {
  const EXPECTED_COPY = {
    fileName: 'plan.pdf',
    fileSize: 3,
    uri: expect.stringMatching(/\/cache\/exports\/.*\/plan\.pdf$/),
  };

  beforeEach(async () => {
    await seedDraft(context, context.docTypeId, { content: 'abc' });
    await renderVersion(context);
  });

  it('has a hash that is copied without spaces', async () => {
    await pressButton('Copy hash');

    expect(context.fakes.device.clipboardText).toBe(ABC_SHA256);
  });

  it('opens as a temporary copy', async () => {
    await pressButton('Open file');

    expect(context.fakes.fileSharer.openedFiles).toEqual([EXPECTED_COPY]);
  });

  it('can be shared when no app can show it', async () => {
    context.fakes.faults.failOperation(/openFile/, new AppError('viewer_unavailable', 'injected'));
    await pressButton('Open file');
    expect(getHeading('No app can show this file')).toBeOnTheScreen();

    await pressButton('Share');

    expect(context.fakes.fileSharer.sharedFiles).toEqual([EXPECTED_COPY]);
  });

  it.each([
    [IO_ERROR_MESSAGE, 'Storage error'],
    ['ENOSPC', 'Not enough storage'],
  ])('reports "%s" during sharing as "%s"', async (nativeMessage, expectedMessage) => {
    context.fakes.faults.failOperation(/copyFile/, nativeMessage);

    await pressButton('Share file');

    expect(getHeading(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a missing file', () => {
  beforeEach(async () => {
    await seedDraft(context, context.docTypeId, { content: 'abc' });
    deleteStoredFile(context, ABC_SHA256);
  });

  async function repairWithContent(content: string) {
    await renderVersion(context);
    context.fakes.documentPicker.enqueueSelection({ fileName: 'copy.pdf', content });
    await pressButton('Find the file');
  }

  it('shows "File missing" with the hash', async () => {
    await renderVersion(context);

    expect(screen.getByText('File missing')).toBeOnTheScreen();
    expect(screen.getByLabelText(`SHA-256 ${ABC_SHA256}`)).toBeOnTheScreen();
    expect(getButton('Open file')).toBeDisabled();
  });

  it('prevents confirmation', async () => {
    await renderVersionHistory(context);

    await pressButton('Confirm latest', 'OK');

    expect(screen.getByText(/^File missing/)).toBeOnTheScreen();
    expect(await selectValues(context, 'SELECT state FROM versions')).toEqual(['draft']);
  });

  it('is repaired by a file with the recorded hash', async () => {
    await repairWithContent('abc');

    expect(screen.queryByText('File missing')).toBeNull();
    expect(listStoredContents(context)).toEqual(['abc']);
  });

  it('is repaired in a closed project without changing a row', async () => {
    await closeProject(context.services, context.projectId);
    const initialTables = await readTables(context.fakes.database);

    await repairWithContent('abc');

    expect(getButton('Open file')).toBeEnabled();
    expect(await readTables(context.fakes.database)).toEqual(initialTables);
  });

  it('is not repaired by a different file', async () => {
    await repairWithContent('abd');

    expect(getHeading('That is a different file')).toBeOnTheScreen();
    expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
  });

  it.each([
    [IO_ERROR_MESSAGE, 'Storage error'],
    ['ENOSPC', 'Not enough storage'],
  ])('reports "%s" during the repair as "%s"', async (nativeMessage, expectedMessage) => {
    context.fakes.faults.failOperation(/moveFile .*\/staging\//, nativeMessage);

    await repairWithContent('abc');

    expect(getHeading(expectedMessage)).toBeOnTheScreen();
    expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
  });
});
