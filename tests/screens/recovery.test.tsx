import { screen } from '@testing-library/react-native';
import { duplicateProject } from '../../src/commands/projects';
import { createArchiveBytes, getUriOfContent } from '../support/archiveSupport';
import { seedConfirmedVersion } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { getButton, getHeading, pressButton } from '../support/screenActions';
import {
  createProjectContext,
  renderProject,
  renderVersion,
  type ProjectContext,
} from '../support/screenFlows';

let context: ProjectContext;
let storedUri: string;

beforeEach(async () => {
  context = await createProjectContext();
  await seedConfirmedVersion(context, context.docTypeId, { content: 'first' });
  storedUri = getUriOfContent(context, 'first');
});

describe('a stored file whose content has changed', () => {
  beforeEach(async () => {
    context.fakes.fileSystem.files.set(storedUri, new TextEncoder().encode('f1rst'));
    await renderVersion(context);
    await pressButton('Open file');
  });

  it('is reported instead of opened', () => {
    expect(getHeading('The stored file is damaged')).toBeOnTheScreen();
    expect(context.fakes.fileSharer.openedFiles).toEqual([]);
  });

  it('opens after the user picks the original again', async () => {
    context.fakes.documentPicker.enqueueSelection({ fileName: 'plan.pdf', content: 'first' });

    await pressButton('Find the file', 'Open file');

    expect(context.fakes.fileSharer.openedFiles).toMatchObject([{ fileName: 'plan.pdf' }]);
  });
});

it('an older backup returns a lost file without creating a separate project', async () => {
  const content = await createArchiveBytes(context, context.projectId);
  await seedConfirmedVersion(context, context.docTypeId);
  context.fakes.fileSystem.files.delete(storedUri);
  context.fakes.documentPicker.enqueueSelection({ fileName: 'backup.zip', content });
  await renderApp(context);

  await pressButton('Settings', 'Restore from a backup', /^Choose backups/, 'Restore 1 project');

  expect(getButton(/Already on this phone\s1 missing file put back/)).toBeOnTheScreen();
});

it('the overview says that the last backup lacks a file', async () => {
  context.fakes.fileSystem.files.delete(storedUri);
  await renderProject(context);

  await pressButton(/^Back up project/, 'Save', 'Done');

  expect(getButton(/^Back up project,[^]*1 file recorded as missing$/)).toBeOnTheScreen();
});

it('projects that share a name show their record IDs', async () => {
  await duplicateProject(context.services, {
    sourceProjectId: context.projectId,
    projectId: '7f3a91c2-0000-4000-8000-000000000000',
  });

  await renderApp(context);

  expect(screen.getAllByText(/^Record ID/).map((text) => text.props.children)).toEqual([
    'Record ID 7F3A-91C2',
    'Record ID 3B35-00C0',
  ]);
});
