import { fireEvent, screen } from '@testing-library/react-native';
import { closeProject } from '../../src/commands/projects';
import { seedConfirmedVersion, seedDraft, seedPhotoPair } from '../support/builders';
import { waitUntilIdle } from '../support/renderApp';
import {
  enterText,
  getButton,
  getHeading,
  listControlNames,
  pressButton,
  selectTab,
  queryButton,
} from '../support/screenActions';
import {
  acknowledgeClosure,
  addDraft,
  createProjectContext,
  getPrintedText,
  renderProject,
  renderVersion,
  renderVersionHistory,
  type ProjectContext,
} from '../support/screenFlows';
import { listStoredContents, selectValues } from '../support/storageState';

const CLOSED_MESSAGE = 'Closed project — duplicate to continue';

let context: ProjectContext;

beforeEach(async () => {
  context = await createProjectContext({ docTypeNames: ['Drawings', 'Certificate'] });
});

function listDocTypeNames() {
  return listControlNames('button', /^More actions for /).map((name) => name.split(' for ')[1]);
}

describe('document types', () => {
  it('adds a type with a typed name', async () => {
    await renderProject(context);

    await pressButton('Add type');
    await enterText('Type name', 'Window schedule');
    await pressButton('Add');

    expect(listDocTypeNames()).toEqual(['Drawings', 'Certificate', 'Window schedule']);
  });

  it('rejects a name that differs from another only in case and width', async () => {
    await renderProject(context);

    await pressButton('Add type');
    await enterText('Type name', 'ＤＲＡＷＩＮＧＳ');
    await pressButton('Add');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This project already has a type with that name',
    );
    expect(screen.getByLabelText('Type name')).toHaveDisplayValue('ＤＲＡＷＩＮＧＳ');
  });

  it('renames a type', async () => {
    await renderProject(context);

    await pressButton('More actions for Drawings', 'Rename');
    await enterText('Type name', 'DRAWINGS');
    await pressButton('Save');

    expect(listDocTypeNames()).toEqual(['DRAWINGS', 'Certificate']);
  });

  it('deletes a type that has no versions', async () => {
    await renderProject(context);

    await pressButton('More actions for Drawings', 'Delete', 'Delete');

    expect(listDocTypeNames()).toEqual(['Certificate']);
  });

  it('does not delete a type that has a version', async () => {
    await seedDraft(context, context.docTypeId);
    await renderProject(context);

    await pressButton('More actions for Drawings', 'Delete');

    expect(getHeading('This type cannot be deleted')).toBeOnTheScreen();
    expect(queryButton('Delete')).toBeNull();
  });
});

describe('deletion', () => {
  it('deletes a project without snapshots, and its files', async () => {
    await seedPhotoPair(context, await seedDraft(context, context.docTypeId));
    await renderProject(context);

    await pressButton('Delete project', 'Delete');

    expect(getHeading('No projects yet')).toBeOnTheScreen();
    expect(listStoredContents(context)).toEqual([]);
  });

  it('is not offered once a version is confirmed', async () => {
    await seedConfirmedVersion(context, context.docTypeId);
    await renderProject(context);

    expect(listControlNames('button', /^(Close|Delete) project$/)).toEqual(['Close project']);
  });
});

describe('duplicate', () => {
  beforeEach(async () => {
    await seedConfirmedVersion(context, context.docTypeId);
    await renderProject(context);
    await pressButton('Duplicate', 'Duplicate');
  });

  it('links to the project that it came from', async () => {
    await pressButton(/^Duplicated from, Maple Street House/);

    expect(getButton(/^Drawings, Confirmed,/)).toBeOnTheScreen();
  });

  it('names a deleted source by its record ID', async () => {
    await pressButton('Duplicate', 'Duplicate');

    await pressButton(/^Duplicated from/, 'Delete project', 'Delete');

    expect(screen.getByText(/^Record \w{4}-\w{4}, which is not on this phone$/)).toBeOnTheScreen();
  });

  it('restarts the numbering', async () => {
    await pressButton(/^Drawings, None,/);
    await addDraft(context);

    expect(getButton(/^v1, Draft,/)).toBeOnTheScreen();
  });
});

describe('closing', () => {
  beforeEach(async () => {
    await seedPhotoPair(context, await seedConfirmedVersion(context, context.docTypeId));
    await seedPhotoPair(context, await seedDraft(context, context.docTypeId), { after: null });
    await renderProject(context);
  });

  it.each([
    ['No confirmed version: recorded as absent', 'Certificate'],
    ['Newer drafts that will be left out', 'Drawings v2'],
    ['In the bundle', 'Drawings v1'],
    ['2 photo pairs not in the record', 'Drawings v1 · ready to add Drawings v2 · no after photo'],
  ])('lists "%s" in the first dialog', async (title, expectedDetail) => {
    await pressButton('Close project');

    expect(screen.getByText(title).parent).toHaveTextContent(title + expectedDetail);
  });

  it('adds the complete pairs to the record from the first dialog', async () => {
    await pressButton('Close project', 'Add to record');

    expect(screen.getByText('1 photo pair not in the record')).toBeOnTheScreen();
    expect(await selectValues(context, 'SELECT kind FROM snapshots ORDER BY sequence_no')).toEqual([
      'confirmation',
      'photo_addendum',
    ]);
  });

  it('ignores the second tap of a double tap on the first dialog', async () => {
    await pressButton('Close project', 'Continue');

    await fireEvent.press(getButton('Close project'));
    await waitUntilIdle();

    expect(getHeading('Close this project permanently?')).toBeOnTheScreen();
    expect(await selectValues(context, 'SELECT status FROM projects')).toEqual(['open']);
  });

  it('leaves the project open when the second dialog is cancelled', async () => {
    await acknowledgeClosure();

    await pressButton('Cancel');

    expect(await selectValues(context, 'SELECT status FROM projects')).toEqual(['open']);
  });

  it('stores a bundle with the confirmed version and the absent type', async () => {
    await acknowledgeClosure();
    await pressButton('Close project', 'Not now');

    await selectTab('History');

    expect(getHeading('Closure bundle')).toBeOnTheScreen();
    expect(listControlNames('button', /plan\.pdf/)).toEqual(['Drawings v1, plan.pdf']);
    expect(screen.getByText('Certificate').parent).toHaveTextContent(
      /Absent: no confirmed version/,
    );
  });
});

describe('a closed project', () => {
  beforeEach(async () => {
    await seedConfirmedVersion(context, context.docTypeId);
    await seedPhotoPair(context, await seedDraft(context, context.docTypeId), { after: null });
    await closeProject(context.services, context.projectId);
  });

  it('offers to duplicate itself in place of a new version', async () => {
    await renderVersionHistory(context);

    await pressButton('New version', 'Duplicate', 'Duplicate');

    expect(getButton('Drawings, None, No versions')).toBeOnTheScreen();
  });

  it('rejects a new photo pair', async () => {
    await renderVersion(context);

    await pressButton('Add photo pair');

    expect(getHeading(CLOSED_MESSAGE)).toBeOnTheScreen();
  });

  it('shows its form read-only', async () => {
    await renderProject(context);

    await pressButton('Project details');

    expect(screen.getByText(CLOSED_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Maple Street House')).toBeNull();
  });

  it('offers no change to its types', async () => {
    await renderProject(context);

    expect(screen.getByText('Closed on 8 Jan 2027, 09:41')).toBeOnTheScreen();
    expect(listControlNames('button', /^(Add type|More actions)/)).toEqual([]);
  });

  it('does not offer to confirm its draft', async () => {
    await renderVersionHistory(context);

    expect(getButton(/^v2, Draft,/)).toBeOnTheScreen();
    expect(queryButton('Confirm latest')).toBeNull();
  });

  it('offers no change to a draft or its photo pairs', async () => {
    await renderVersion(context, 2);

    expect(screen.getByText('Not in the record')).toBeOnTheScreen();
    expect(
      listControlNames('button', /^(Edit memo|Delete draft|Add after photo|Photo pair actions)$/),
    ).toEqual([]);
  });

  it('still compares versions', async () => {
    await renderVersionHistory(context);

    await pressButton('Compare');

    expect(listControlNames('text', /^v\d: .*pdf$/)).toEqual(['v1: plan.pdf', 'v2: plan.pdf']);
  });

  it('still exports, with its closure bundle', async () => {
    await renderProject(context);

    await pressButton('Export PDF');

    expect(getPrintedText(context)).toContain('Absent: no confirmed version at closure');
  });
});
