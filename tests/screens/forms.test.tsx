import { screen } from '@testing-library/react-native';
import { seedDraft, seedPhotoPair } from '../support/builders';
import { renderApp, runAndWaitUntilIdle } from '../support/renderApp';
import {
  enterText,
  getButton,
  getHeading,
  listControlNames,
  pressButton,
  triggerSystemBack,
} from '../support/screenActions';
import {
  createProjectContext,
  pickDocument,
  renderProject,
  renderVersion,
  renderVersionHistory,
  type ProjectContext,
} from '../support/screenFlows';
import { readStorageState, selectValues } from '../support/storageState';

let context: ProjectContext;

beforeEach(async () => {
  context = await createProjectContext();
  await seedDraft(context, context.docTypeId);
});

const FORMS = [
  { buttonName: 'New project', renderParent: renderApp, label: 'Project name' },
  { buttonName: 'Edit project', renderParent: renderProject, label: 'Notes' },
  { buttonName: 'New version', renderParent: renderVersionHistory, label: 'Difference memo' },
  { buttonName: 'Edit memo', renderParent: renderVersion, label: 'Difference memo' },
  { buttonName: 'Add photo pair', renderParent: renderVersion, label: 'Caption' },
];

describe.each(FORMS)('the form behind $buttonName', ({ buttonName, renderParent, label }) => {
  beforeEach(async () => {
    await renderParent(context);
    await pressButton(buttonName);
  });

  it('closes without a prompt while it is unchanged', async () => {
    await triggerSystemBack();

    expect(getButton(buttonName)).toBeOnTheScreen();
  });

  it('prompts on system back, and keeps the text on "Keep editing"', async () => {
    await enterText(label, 'North wall');

    await triggerSystemBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('North wall');
  });

  it('prompts on the header button, and saves nothing on "Discard"', async () => {
    const initialState = await readStorageState(context);
    await enterText(label, 'North wall');

    await pressButton('Close');
    expect(getHeading('Discard changes?')).toBeOnTheScreen();
    await pressButton('Discard');

    expect(getButton(buttonName)).toBeOnTheScreen();
    expect(await readStorageState(context)).toEqual(initialState);
  });
});

describe('a new project', () => {
  beforeEach(async () => {
    await renderApp(context);
    await pressButton('New project');
  });

  it('requires a name', async () => {
    await enterText('Project name', ' \u3000');

    await pressButton('Create project');

    expect(screen.getByRole('alert')).toHaveTextContent('This field is required.');
    expect(await selectValues(context, 'SELECT count(*) FROM projects')).toEqual([1]);
  });

  it('counts the name in code points', async () => {
    await enterText('Project name', '𠮷'.repeat(100));
    expect(screen.getByText('100 / 100')).toBeOnTheScreen();

    await pressButton('Create project');

    expect(getHeading('𠮷'.repeat(100))).toBeOnTheScreen();
  });

  it('gets the four presets and a suggested type', async () => {
    await enterText('Project name', 'Birch House');

    await pressButton('Add type', 'Envelope calculation', 'Create project');

    expect(listControlNames('button', /No versions$/).map((name) => name.split(',')[0])).toEqual([
      'Calculation sheet',
      'Drawings',
      'Certificate',
      'Other',
      'Envelope calculation',
    ]);
  });
});

it.each([
  ['Project name', 100, ['Edit project'], 'Save'],
  ['Site', 200, ['Edit project'], 'Save'],
  ['Client', 100, ['Edit project'], 'Save'],
  ['Notes', 1000, ['Edit project'], 'Save'],
  ['Type name', 50, ['Add type'], 'Add'],
  ['Difference memo', 2000, [/^Drawings,/, /^v2,/, 'Edit memo'], 'Save'],
  ['Caption', 300, [/^Drawings,/, /^v2,/, 'Add after photo'], 'Save before photo'],
])(
  '%s over %d characters is rejected and not truncated',
  async (label, maxLength, buttonNames, saveButtonName) => {
    await seedPhotoPair(context, await seedDraft(context, context.docTypeId), { after: null });
    const initialState = await readStorageState(context);
    await renderProject(context);
    await pressButton(...buttonNames);

    await enterText(label, 'あ'.repeat(maxLength + 1));
    await pressButton(saveButtonName);

    expect(screen.getByRole('alert')).toHaveTextContent(`Use ${maxLength} characters or fewer.`);
    expect(screen.getByLabelText(label)).toHaveDisplayValue('あ'.repeat(maxLength + 1));
    expect(await readStorageState(context)).toEqual(initialState);
  },
);

it.each([
  ['New project', renderApp, 'Project name', 'Create project'],
  ['Edit memo', renderVersion, 'Difference memo', 'Save'],
])(
  'leaving the form behind "%s" during its save leaves only that form',
  async (buttonName, renderParent, label, saveButtonName) => {
    await renderParent(context);
    await pressButton(buttonName);
    await enterText(label, 'North wall');
    const resumeCommit = context.fakes.faults.suspendOperation(/database\.commit/);

    await pressButton(saveButtonName, 'Close', 'Discard');
    await runAndWaitUntilIdle(resumeCommit);

    expect(getButton(buttonName)).toBeOnTheScreen();
  },
);

it('keeps the input when reloading the data of a form fails', async () => {
  await renderVersionHistory(context);
  await pressButton('New version');
  await enterText('Difference memo', 'North wall');
  context.fakes.faults.failOperation(/database\.get/);

  await pickDocument(context);
  expect(getHeading('Something went wrong')).toBeOnTheScreen();
  await pressButton('OK', 'Save as draft');

  expect(getButton(/^v2, Draft, .*North wall/)).toBeOnTheScreen();
});
