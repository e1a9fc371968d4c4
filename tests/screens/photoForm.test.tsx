import { screen } from '@testing-library/react-native';
import { STORAGE_FULL_MESSAGE } from '../../dev/fakes/FaultInjector';
import { seedDraft } from '../support/builders';
import { restartApp } from '../support/renderApp';
import {
  emitAppState,
  enterText,
  getButton,
  getHeading,
  listControlNames,
  listImageContents,
  pressButton,
  queryButton,
} from '../support/screenActions';
import {
  createProjectContext,
  pickPhoto,
  renderVersion,
  type ProjectContext,
} from '../support/screenFlows';
import {
  expectConsistentStore,
  listCacheUris,
  listStoredContents,
  readStorageState,
} from '../support/storageState';

let context: ProjectContext;

beforeEach(async () => {
  context = await createProjectContext();
  await seedDraft(context, context.docTypeId, { content: 'plan' });
  await renderVersion(context);
  await pressButton('Add photo pair');
});

it('cannot be saved without a before photo', async () => {
  await pickPhoto(context, 'After photo, Camera');

  expect(queryButton(/^Save/)).toBeNull();
});

it('takes the before photo from the bottom bar', async () => {
  await pickPhoto(context, 'Take before photo', { content: 'gap' });

  await pressButton('Save before photo');

  expect(listImageContents()).toEqual(['gap']);
});

it('takes the after photo of a saved pair from the bottom bar', async () => {
  await pickPhoto(context, 'Before photo, Camera', { content: 'gap' });
  await pressButton('Save before photo', 'Add after photo');

  await pickPhoto(context, 'Take after photo', { content: 'sealed' });
  await pressButton('Save photo pair');

  expect(listImageContents()).toEqual(['gap', 'sealed']);
});

it('links a complete pair to the version', async () => {
  await pickPhoto(context, 'Before photo, Camera', { content: 'gap' });
  await pickPhoto(context, 'After photo, Library', { content: 'sealed' });

  await pressButton('Save photo pair');

  expect(screen.getByText('Recorded when v1 is confirmed')).toBeOnTheScreen();
  expect(listImageContents()).toEqual(['gap', 'sealed']);
});

it('saves a before photo alone', async () => {
  await pickPhoto(context, 'Before photo, Camera');

  await pressButton('Save before photo');
  expect(screen.getByText('Waiting for the after photo')).toBeOnTheScreen();
});

it('counts a pair without an after photo on the project card', async () => {
  await pickPhoto(context, 'Before photo, Camera');

  await pressButton('Save before photo', 'Back', 'Back', 'Back');

  expect(getButton(/^Maple Street House,.*, 1 after photo to add$/)).toBeOnTheScreen();
});

it('stores neither a replaced nor a removed photo', async () => {
  await pickPhoto(context, 'Before photo, Camera', { content: 'blurred' });
  await pickPhoto(context, 'Before photo, Retake', { content: 'gap' });
  await pickPhoto(context, 'After photo, Camera');

  await pressButton('Remove after photo', 'Save before photo');

  expect(listStoredContents(context)).toEqual(['gap', 'plan']);
});

it('leaves no file when it is discarded', async () => {
  await pickPhoto(context, 'Before photo, Camera');

  await pressButton('Close', 'Discard');

  expect(listStoredContents(context)).toEqual(['plan']);
  expect(listCacheUris(context)).toEqual([]);
});

it('saves both photos when a failed save is retried', async () => {
  await pickPhoto(context, 'Before photo, Camera', { content: 'gap' });
  await pickPhoto(context, 'After photo, Camera', { content: 'sealed' });
  context.fakes.faults.failOperation(/INSERT INTO photo_pairs/, STORAGE_FULL_MESSAGE);

  await pressButton('Save photo pair', 'OK', 'Save photo pair');

  expect(listImageContents()).toEqual(['gap', 'sealed']);
  await expectConsistentStore(context);
});

it('keeps a camera photo when persisting the form fails', async () => {
  context.fakes.faults.failOperation(/INSERT INTO pending_photo_pair/, STORAGE_FULL_MESSAGE, {
    skipCount: 1,
  });
  await pickPhoto(context, 'Before photo, Camera', { content: 'gap' });
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

  await pressButton('Save before photo');

  expect(listStoredContents(context)).toEqual(['gap', 'plan']);
});

it('is not recovered after a cancelled camera', async () => {
  await pressButton('Before photo, Camera', 'Close');

  await restartApp(context);

  expect(getHeading('Projects')).toBeOnTheScreen();
});

it('is persisted with its caption when the app leaves the foreground', async () => {
  await pickPhoto(context, 'Before photo, Camera');
  await enterText('Caption', 'North wall');

  await emitAppState('background');
  await restartApp(context);

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('North wall');
});

describe('capture time', () => {
  it('is read from EXIF with its own offset', async () => {
    const exif = { DateTimeOriginal: '2026:12:10 10:14:05', OffsetTimeOriginal: '+01:00' };

    await pickPhoto(context, 'Before photo, Library', { exif });

    expect(screen.getByText('10 Dec 2026, 10:14:05 +01:00')).toBeOnTheScreen();
    expect(screen.queryByText('import time')).toBeNull();
  });

  it('is the marked import time without EXIF', async () => {
    await pickPhoto(context, 'Before photo, Library', { exif: null });

    expect(screen.getByText('8 Jan 2027, 09:41:00 +09:00')).toBeOnTheScreen();
    expect(screen.getByText('import time')).toBeOnTheScreen();
  });
});

describe('a denied camera', () => {
  beforeEach(async () => {
    context.fakes.photoPicker.deniedSources.add('camera');
    await pressButton('Before photo, Camera');
  });

  it('leaves the library as the only source', () => {
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(listControlNames('button', / photo, /)).toEqual([
      'Before photo, Library',
      'After photo, Library',
    ]);
  });

  it('links to the settings, and offers the camera again afterwards', async () => {
    await pressButton('Open settings');

    expect(context.fakes.device.settingsLaunchCount).toBe(1);
    expect(getButton('Before photo, Camera')).toBeEnabled();
  });
});

it('explains a denied library and keeps the camera', async () => {
  context.fakes.photoPicker.deniedSources.add('library');

  await pressButton('Before photo, Library');
  expect(screen.getByText('Photo library access is off')).toBeOnTheScreen();
  await pickPhoto(context, 'Before photo, Camera');

  expect(getButton('Save before photo')).toBeEnabled();
});

it.each([
  ['decoding failed', 'The image could not be read'],
  ['ENOSPC', 'Not enough storage'],
])(
  'reports "%s" as "%s", keeping the caption and no file',
  async (nativeMessage, expectedMessage) => {
    const initialState = await readStorageState(context);
    await enterText('Caption', 'North wall');
    context.fakes.faults.failOperation(/createJpeg/, nativeMessage);

    await pickPhoto(context, 'Before photo, Library');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('North wall');
    expect(await readStorageState(context)).toEqual(initialState);
    expect(listCacheUris(context)).toEqual([]);
  },
);

describe('termination while the camera is open', () => {
  beforeEach(async () => {
    await pickPhoto(context, 'Before photo, Camera', { content: 'gap' });
    await enterText('Caption', 'North wall');
    context.fakes.faults.suspendOperation(/pickPhoto/);
    await pressButton('After photo, Camera');
  });

  it('recovers the first photo and the caption', async () => {
    await restartApp(context);

    expect(screen.getByText('Your unsaved photo pair was recovered.')).toBeOnTheScreen();
    await pressButton('Save before photo');
    expect(getButton('Before photo, North wall')).toBeOnTheScreen();
    expect(listImageContents()).toEqual(['gap']);
  });

  it('puts a pending camera result into the slot that requested it', async () => {
    context.fakes.photoPicker.pendingPhoto = { fileName: 'photo.jpg', content: 'sealed' };

    await restartApp(context);
    await pressButton('Save photo pair');

    expect(getButton('After photo, North wall')).toBeOnTheScreen();
    expect(listImageContents()).toEqual(['gap', 'sealed']);
  });

  it('keeps the pending camera result through a second termination', async () => {
    context.fakes.photoPicker.pendingPhoto = { fileName: 'photo.jpg', content: 'sealed' };
    await restartApp(context);

    await restartApp(context);

    expect(listImageContents()).toEqual(['gap', 'sealed']);
  });

  it.each([
    ['saved', ['Save before photo'], ['gap', 'plan']],
    ['discarded', ['Close', 'Discard'], ['plan']],
  ])(
    'does not recover the form again once it is %s',
    async (_outcome, buttonNames, expectedContents) => {
      await restartApp(context);
      await pressButton(...buttonNames);

      await restartApp(context);

      expect(getHeading('Projects')).toBeOnTheScreen();
      expect(listStoredContents(context)).toEqual(expectedContents);
    },
  );
});
