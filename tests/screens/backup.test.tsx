import { screen } from '@testing-library/react-native';
import { IO_ERROR_MESSAGE } from '../../dev/fakes/FaultInjector';
import { seedDraft, seedProject } from '../support/builders';
import { renderApp, runAndWaitUntilIdle } from '../support/renderApp';
import {
  getButton,
  getHeading,
  listControlNames,
  pressButton,
  triggerSystemBack,
} from '../support/screenActions';
import { createProjectContext, renderProject, type ProjectContext } from '../support/screenFlows';
import { ABC_SHA256, deleteStoredFile, listCacheUris } from '../support/storageState';

const NEVER_SAVED = 'Back up project, Not backed up yet';

let context: ProjectContext;

beforeEach(async () => {
  context = await createProjectContext();
  await seedDraft(context, context.docTypeId, { content: 'abc' });
});

function listSavedFileNames() {
  return [...context.fakes.directoryPicker.savedFiles.keys()];
}

async function renderProjectBackup() {
  await renderProject(context);
  await pressButton(NEVER_SAVED);
}

describe('one project', () => {
  beforeEach(renderProjectBackup);

  it('lists drafts and location data among the contents', () => {
    expect(screen.getByText('Drafts and superseded versions included')).toBeOnTheScreen();
    expect(screen.getByText('With any location data that the photo contains')).toBeOnTheScreen();
  });

  it('is saved as one archive, whose time the overview shows', async () => {
    await pressButton('Save', 'Done');

    expect(listSavedFileNames()).toEqual([expect.stringMatching(/^Maple Street House.*\.zip$/)]);
    expect(
      getButton('Back up project, Saved 8 Jan 2027, 09:41 No changes since'),
    ).toBeOnTheScreen();
  });

  it('is marked as changed by a later confirmation', async () => {
    await pressButton('Save', 'Done');

    await pressButton(/^Drawings,/, 'Confirm latest', 'OK', 'Back');

    expect(getButton('Back up project, Saved 8 Jan 2027, 09:41 Changed since')).toBeOnTheScreen();
  });

  it('is skipped while it is unchanged', async () => {
    await pressButton('Save', 'Done');

    await pressButton(/^Back up project/, 'Save');

    expect(screen.getByText(/^Unchanged: this folder already has it/)).toBeOnTheScreen();
    expect(listSavedFileNames()).toHaveLength(1);
  });

  it('does not count as saved after sharing', async () => {
    await pressButton('Share', 'Back');

    expect(context.fakes.fileSharer.sharedFiles).toHaveLength(1);
    expect(getButton(NEVER_SAVED)).toBeOnTheScreen();
  });

  it('stays on the introduction when the picker is cancelled', async () => {
    context.fakes.directoryPicker.isCancelled = true;

    await pressButton('Save');

    expect(getHeading('Your own complete copy')).toBeOnTheScreen();
  });

  it.each(['Save', 'Share'])('reports a missing file on %s', async (buttonName) => {
    deleteStoredFile(context, ABC_SHA256);

    await pressButton(buttonName);

    expect(screen.getByText(/1 file recorded as missing$/)).toBeOnTheScreen();
  });

  it.each([
    ['Save', IO_ERROR_MESSAGE, /^Storage error/],
    ['Save', 'ENOSPC', /^Not enough storage/],
    ['Share', IO_ERROR_MESSAGE, /^Storage error/],
    ['Share', 'ENOSPC', /^Not enough storage/],
  ])(
    '%s reports "%s" as %s and leaves no file',
    async (buttonName, nativeMessage, expectedMessage) => {
      context.fakes.faults.failOperation(/writeBytes/, nativeMessage);

      await pressButton(buttonName);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect([...listSavedFileNames(), ...listCacheUris(context)]).toEqual([]);
    },
  );
});

describe('while it is running', () => {
  let resumeBackup: () => void;

  beforeEach(async () => {
    await renderProjectBackup();
    resumeBackup = context.fakes.faults.suspendOperation(/readBytes/);
    await pressButton('Save');
  });

  it('shows progress and can be cancelled', async () => {
    expect(listControlNames('progressbar')).toEqual(['Backing up']);

    await pressButton('Cancel');
    await runAndWaitUntilIdle(resumeBackup);

    expect(getHeading('Backup cancelled')).toBeOnTheScreen();
    expect(listSavedFileNames()).toEqual([]);
  });

  it('closes the stop prompt when it finishes', async () => {
    await triggerSystemBack();

    await runAndWaitUntilIdle(resumeBackup);

    expect(getHeading('Backup saved')).toBeOnTheScreen();
  });

  it('asks before system back stops it', async () => {
    await triggerSystemBack();
    expect(getHeading('Stop and leave?')).toBeOnTheScreen();

    await pressButton('Stop');
    await runAndWaitUntilIdle(resumeBackup);

    expect(getButton(NEVER_SAVED)).toBeOnTheScreen();
    expect(listSavedFileNames()).toEqual([]);
  });
});

describe('all projects', () => {
  beforeEach(async () => {
    await seedProject(context, { name: 'Birch House' });
    await renderApp(context);
    await pressButton('Settings', 'Back up all projects, 2 projects need a backup');
  });

  it('are saved as one archive each', async () => {
    await pressButton('Choose a folder');
    expect(screen.getByText('2 projects backed up in “Documents”.')).toBeOnTheScreen();
    await pressButton('Done');

    expect(listSavedFileNames()).toHaveLength(2);
    expect(getButton('Back up all projects, Every project is backed up')).toBeOnTheScreen();
  });

  it('can be retried after a partial failure', async () => {
    context.fakes.faults.failOperation(/saveFile/);
    await pressButton('Choose a folder');
    expect(getHeading('Some projects were not saved')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getHeading('Backup saved')).toBeOnTheScreen();
    expect(listSavedFileNames()).toHaveLength(2);
  });
});
