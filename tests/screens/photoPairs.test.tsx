import { screen } from '@testing-library/react-native';
import { confirmVersion } from '../../src/commands/confirmVersion';
import { seedConfirmedVersion, seedDraft, seedPhotoPair } from '../support/builders';
import {
  enterText,
  getButton,
  getHeading,
  layOutEmptyViews,
  listControlNames,
  listImageContents,
  pressButton,
  pressControl,
  selectTab,
  queryButton,
} from '../support/screenActions';
import {
  createProjectContext,
  pickPhoto,
  renderProject,
  renderVersion,
  renderVersionHistory,
  type ProjectContext,
} from '../support/screenFlows';
import {
  ABC_SHA256,
  deleteStoredFile,
  expectConsistentStore,
  listStoredContents,
} from '../support/storageState';
import { selectRows } from '../support/testContext';

const NORTH_WALL_PAIR = {
  before: { content: 'gap' },
  after: { content: 'abc', exif: null },
  caption: 'North wall',
};

let context: ProjectContext;
let versionId: string;

beforeEach(async () => {
  context = await createProjectContext();
  versionId = await seedDraft(context, context.docTypeId, { content: 'plan' });
});

it('adds a pair to a chosen version from the Photos tab', async () => {
  await seedDraft(context, context.docTypeId);
  await renderProject(context, 'Photos');

  await pressButton('Add photo pair');
  await pressControl('radio', /^v1,/);
  await pickPhoto(context, 'Before photo, Camera');
  await pressButton('Save before photo');

  expect(listControlNames('button', /^Drawings/)).toEqual(['Drawings v1, Draft']);
});

it.each([
  ['the version', () => renderVersion(context)],
  ['the Photos tab', () => renderProject(context, 'Photos')],
])('completes a before-only pair from %s', async (_screenName, renderScreen) => {
  await seedPhotoPair(context, versionId, { ...NORTH_WALL_PAIR, after: null });
  await renderScreen();

  await pressButton('Add after photo');
  await pickPhoto(context, 'After photo, Camera', { content: 'sealed' });
  await pressButton('Save photo pair');

  expect(getButton('After photo, North wall')).toBeOnTheScreen();
  expect(listImageContents()).toEqual(['gap', 'sealed']);
});

describe('a pair that no snapshot holds', () => {
  beforeEach(async () => {
    await seedPhotoPair(context, versionId, NORTH_WALL_PAIR);
  });

  it('can be edited', async () => {
    await renderProject(context, 'Photos');

    await pressButton('Photo pair actions', 'Edit photos or caption');
    await pickPhoto(context, 'Before photo, Library', { content: 'crack' });
    await enterText('Caption', 'South wall');
    await pressButton('Save photo pair');

    expect(getButton('Before photo, South wall')).toBeOnTheScreen();
    expect(listImageContents()).toEqual(['crack', 'abc']);
  });

  it('keeps its photos when an edit is discarded', async () => {
    await renderProject(context, 'Photos');

    await pressButton('Photo pair actions', 'Edit photos or caption');
    await pickPhoto(context, 'Before photo, Library');
    await pressButton('Close', 'Discard');

    expect(listImageContents()).toEqual(['gap', 'abc']);
    await expectConsistentStore(context);
  });

  it('can be moved from a skipped draft to the confirmed version', async () => {
    await seedConfirmedVersion(context, context.docTypeId);
    await renderProject(context, 'Photos');
    expect(screen.getByText('Not in the record · move it to a later version')).toBeOnTheScreen();

    await pressButton('Photo pair actions', 'Move to another version');
    await pressControl('radio', /^v2,/);

    expect(listControlNames('button', /^Drawings/)).toEqual(['Drawings v2, Confirmed']);
  });

  it('can be deleted with its files', async () => {
    await renderProject(context, 'Photos');

    await pressButton('Photo pair actions', 'Delete', 'Delete');

    expect(getHeading('No correction photos')).toBeOnTheScreen();
    expect(listStoredContents(context)).toEqual(['plan']);
  });

  it('is locked by the confirmation of its version', async () => {
    await renderVersionHistory(context);

    await pressButton('Confirm latest', 'OK', /^v1,/);

    expect(screen.getByText('In the record')).toBeOnTheScreen();
    expect(queryButton('Photo pair actions')).toBeNull();
  });
});

describe('a pair added after confirmation', () => {
  const SELECT_SNAPSHOTS = 'SELECT * FROM snapshots ORDER BY sequence_no';
  let confirmationRow: object;

  beforeEach(async () => {
    await confirmVersion(context.services, versionId);
    [confirmationRow] = await selectRows(context, SELECT_SNAPSHOTS);
    await seedPhotoPair(context, versionId, NORTH_WALL_PAIR);
    await renderProject(context, 'Photos');
  });

  it('is labelled and locked by "Add to record"', async () => {
    expect(screen.getByText('Not in the record')).toBeOnTheScreen();

    await pressButton('Add to record', 'Add to record');

    expect(screen.getByText('In the record · added after confirmation')).toBeOnTheScreen();
    expect(queryButton('Photo pair actions')).toBeNull();
  });

  it('gets its own History entry', async () => {
    await pressButton('Add to record', 'Add to record');

    await selectTab('History');

    expect(listControlNames('button', /^Drawings/)).toEqual([
      'Drawings v1, Confirmation, 8 Jan 2027, 09:41',
      'Drawings v1, Photos added after confirmation, 8 Jan 2027, 09:41',
    ]);
  });

  it('leaves the earlier snapshot byte-identical', async () => {
    await pressButton('Add to record', 'Add to record');

    expect(await selectRows(context, SELECT_SNAPSHOTS)).toEqual([
      confirmationRow,
      expect.objectContaining({ kind: 'photo_addendum' }),
    ]);
  });
});

describe('the viewer', () => {
  beforeEach(async () => {
    await seedPhotoPair(context, versionId, NORTH_WALL_PAIR);
    await renderProject(context, 'Photos');
    await pressButton('Before photo, North wall');
    await layOutEmptyViews();
  });

  it('shows the pressed photo with its capture time', () => {
    expect(screen.getByLabelText('Before photo').props.source[0].uri).toContain(btoa('gap'));
    expect(screen.getByText('10 Dec 2026, 10:14:00')).toBeOnTheScreen();
  });

  it('switches to the after photo, with its time source and hash', async () => {
    await pressControl('radio', 'After');

    expect(screen.getByLabelText('After photo').props.source[0].uri).toContain(btoa('abc'));
    expect(screen.getByText('Import time (the photo has no capture time)')).toBeOnTheScreen();
    expect(screen.getByLabelText(`SHA-256 ${ABC_SHA256}`)).toBeOnTheScreen();
  });
});

describe('a missing photo', () => {
  beforeEach(async () => {
    await seedPhotoPair(context, versionId, NORTH_WALL_PAIR);
    deleteStoredFile(context, ABC_SHA256);
    await renderProject(context, 'Photos');
    await pressButton('After photo, North wall');
  });

  it('keeps its hash in the viewer', () => {
    expect(getHeading('Photo missing')).toBeOnTheScreen();
    expect(screen.getByLabelText(`SHA-256 ${ABC_SHA256}`)).toBeOnTheScreen();
  });

  it.each(['Find in photo library', 'Find in files'])('is repaired by "%s"', async (buttonName) => {
    const photo = { fileName: 'photo.jpg', content: 'abc' };
    context.fakes.photoPicker.enqueuePhoto(photo);
    context.fakes.documentPicker.enqueueSelection(photo);

    await pressButton(buttonName, 'Close');

    expect(listImageContents()).toEqual(['gap', 'abc']);
  });
});
