import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { seedConfirmedVersion, seedDraft, seedPhotoPair } from '../support/builders';
import {
  enterText,
  getButton,
  getHeading,
  listControlNames,
  pressButton,
  pressControl,
  queryButton,
  triggerSystemBack,
} from '../support/screenActions';
import {
  addDraft,
  createProjectContext,
  pickDocument,
  renderProject,
  renderVersion,
  renderVersionHistory,
  type ProjectContext,
} from '../support/screenFlows';
import { readStorageState } from '../support/storageState';

let context: ProjectContext;
let docTypeId: string;

beforeEach(async () => {
  context = await createProjectContext({ docTypeNames: ['Drawings', 'Certificate'] });
  ({ docTypeId } = context);
});

/** Lists the number and the state of each version on the screen. */
function listVersions() {
  return listControlNames('button', /^v\d+,/).map((name) => name.split(', ', 2).join(' '));
}

describe('numbering', () => {
  it('does not reuse the number of a deleted draft', async () => {
    await seedDraft(context, docTypeId);
    await seedDraft(context, docTypeId);
    await renderVersion(context, 2);

    await pressButton('Delete draft', 'Delete');
    await addDraft(context);

    expect(listVersions().sort()).toEqual(['v1 Draft', 'v3 Draft']);
  });

  it('consumes no number for a discarded form', async () => {
    await renderVersionHistory(context);
    await pressButton('New version');
    await pickDocument(context);
    await pressButton('Close', 'Discard');

    await addDraft(context);

    expect(listVersions()).toEqual(['v1 Draft']);
  });

  it('consumes no number for a failed save', async () => {
    await renderVersionHistory(context);
    context.fakes.faults.failOperation(/INSERT INTO versions/);
    await addDraft(context);

    await pressButton('OK', 'Save as draft');

    expect(listVersions()).toEqual(['v1 Draft']);
  });

  it('shows one independent sequence for each type, newest first', async () => {
    await seedConfirmedVersion(context, docTypeId, { memo: 'First issue' });
    await seedDraft(context, context.docTypeIds[1], { fileName: 'certificate.pdf' });
    await seedDraft(context, docTypeId, { memo: 'Larger windows' });

    await renderProject(context, 'Versions');

    expect(listControlNames('button', /,/)).toEqual([
      'Drawings, 2 versions',
      'v2, Draft, Larger windows, Today, 09:41',
      'v1, Confirmed, First issue, Today, 09:41',
      'Certificate, 1 version',
      'v1, Draft, certificate.pdf, Today, 09:41',
    ]);
  });
});

describe('confirmation', () => {
  it('confirms the highest draft, supersedes the confirmed version and skips a lower draft', async () => {
    await seedConfirmedVersion(context, docTypeId);
    await seedDraft(context, docTypeId);
    await seedDraft(context, docTypeId);
    await renderVersionHistory(context);

    await pressButton('Confirm latest');
    expect(getHeading('Confirm v3? v1 will become superseded.')).toBeOnTheScreen();
    await pressButton('OK');

    expect(listVersions()).toEqual(['v3 Confirmed', 'v2 Draft', 'v1 Superseded']);
  });

  it('is not offered for a draft below the confirmed version', async () => {
    await seedDraft(context, docTypeId);
    await seedConfirmedVersion(context, docTypeId);

    await renderVersionHistory(context);

    expect(screen.getByText('A later version, v2, was confirmed.')).toBeOnTheScreen();
    expect(queryButton('Confirm latest')).toBeNull();
  });

  it('is not offered without versions', async () => {
    await renderVersionHistory(context);

    expect(getHeading('No versions yet')).toBeOnTheScreen();
    expect(queryButton('Confirm latest')).toBeNull();
  });

  it('changes nothing when the dialog is cancelled', async () => {
    await seedDraft(context, docTypeId);
    await renderVersionHistory(context);

    await pressButton('Confirm latest', 'Cancel');

    expect(listVersions()).toEqual(['v1 Draft']);
  });

  it('promises no recorded pair when every pair lacks its after photo', async () => {
    await seedPhotoPair(context, await seedDraft(context, docTypeId), { after: null });
    await renderVersionHistory(context);

    await pressButton('Confirm latest');

    expect(screen.getByText(/^1 photo pair without an after photo/)).toBeOnTheScreen();
    expect(screen.queryByText(/will be recorded/)).toBeNull();
  });

  it('states its consequences, counting only the complete pairs', async () => {
    const versionId = await seedDraft(context, docTypeId);
    await seedPhotoPair(context, versionId);
    await seedPhotoPair(context, versionId, { after: null });
    await renderVersionHistory(context);

    await pressButton('Confirm latest');

    expect(screen.getByText('1 photo pair will be recorded.')).toBeOnTheScreen();
    expect(
      screen.getByText('The file and memo of v1 will be locked. This cannot be undone.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['superseding the old version', `UPDATE ON versions WHEN NEW.state = 'superseded'`],
    ['confirming the new version', `UPDATE ON versions WHEN NEW.state = 'confirmed'`],
  ])('rolls back when %s silently changes no row', async (_step, triggerEvent) => {
    await seedConfirmedVersion(context, docTypeId);
    await seedDraft(context, docTypeId);
    await context.fakes.database.execAsync(
      `CREATE TRIGGER skip_step BEFORE ${triggerEvent} BEGIN SELECT RAISE(IGNORE); END`,
    );
    const initialState = await readStorageState(context);
    await renderVersionHistory(context);

    await pressButton('Confirm latest', 'OK');

    expect(screen.getByText('Confirmation failed; nothing changed')).toBeOnTheScreen();
    expect(await readStorageState(context)).toEqual(initialState);
  });

  it('names the confirmed version on the overview while a draft is above it', async () => {
    await seedConfirmedVersion(context, docTypeId);
    await seedDraft(context, docTypeId);

    await renderProject(context);

    expect(getButton('Drawings, Draft, v2 · v1 is confirmed')).toBeOnTheScreen();
  });

  it('shows a snapshot with the project name of that time', async () => {
    await seedConfirmedVersion(context, docTypeId);
    await renderProject(context, 'History');
    await pressButton('Edit project');
    await enterText('Project name', 'Birch Lane House');

    await pressButton('Save', /^Drawings v1, Confirmation/);

    expect(screen.getByText('Maple Street House')).toBeOnTheScreen();
    expect(screen.queryByText('Birch Lane House')).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe('the Android back button', () => {
    beforeEach(async () => {
      await seedDraft(context, docTypeId);
      await renderVersionHistory(context);
      await pressButton('Confirm latest');
    });

    it('closes the dialog and stays on the screen', async () => {
      await triggerSystemBack();

      expect(listVersions()).toEqual(['v1 Draft']);
    });

    it('is ignored while the confirmation is running', async () => {
      context.fakes.faults.suspendOperation(/database\.commit/);
      await pressButton('OK');

      await triggerSystemBack();

      expect(getHeading('Confirm v1?')).toBeOnTheScreen();
    });
  });
}

describe('locks', () => {
  it.each([
    ['superseded version', 1, []],
    ['draft below the confirmed version', 2, ['Edit memo', 'Delete draft']],
    ['confirmed version', 3, []],
  ])('the %s v%d offers the changes %j', async (_description, versionNo, expectedActions) => {
    await seedConfirmedVersion(context, docTypeId);
    await seedDraft(context, docTypeId);
    await seedConfirmedVersion(context, docTypeId);

    await renderVersion(context, versionNo);

    expect(listControlNames('button', /^(Edit|Delete|Change|Confirm)/)).toEqual(expectedActions);
    expect(getButton('Add photo pair')).toBeEnabled();
  });

  it('saves the edited memo of a draft', async () => {
    await seedDraft(context, docTypeId, { memo: 'First issue' });
    await renderVersion(context);

    await pressButton('Edit memo');
    await enterText('Difference memo', 'U < 0.87 & "north"');
    await pressButton('Save', 'Back');

    expect(getButton('v1, Draft, Today, 09:41, U < 0.87 & "north", plan.pdf')).toBeOnTheScreen();
  });
});

it('deletes a draft with its photo pairs, after giving their count', async () => {
  const versionId = await seedDraft(context, docTypeId);
  await seedPhotoPair(context, versionId);
  await seedPhotoPair(context, versionId);
  await renderVersion(context);

  await pressButton('Delete draft');
  expect(screen.getByText('This also deletes 2 photo pairs.')).toBeOnTheScreen();
  await pressButton('Delete');

  expect(getHeading('No versions yet')).toBeOnTheScreen();
  expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
});

describe('comparison', () => {
  beforeEach(async () => {
    await seedDraft(context, docTypeId);
    await seedDraft(context, context.docTypeIds[1], { fileName: 'certificate.pdf' });
  });

  it('needs two versions of one type', async () => {
    await renderVersionHistory(context);

    await pressButton('Compare');

    expect(getHeading('Nothing to compare yet')).toBeOnTheScreen();
  });

  it('offers only versions of the same type', async () => {
    await seedDraft(context, docTypeId);
    await renderVersionHistory(context);

    await pressButton('Compare', /^Right version/);

    expect(listControlNames('radio')).toEqual([
      'v2, Draft, plan.pdf, Today, 09:41',
      'v1, Draft, plan.pdf, Today, 09:41',
    ]);
  });

  it('is disabled for the same version twice', async () => {
    await seedDraft(context, docTypeId);
    await renderVersionHistory(context);

    await pressButton('Compare', /^Right version/);
    await pressControl('radio', /^v1,/);

    expect(
      screen.getByText('Compare is disabled while both sides show the same version.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('plan.pdf')).toBeNull();
  });
});
