import {
  seedConfirmedVersion,
  seedDraft,
  seedPhotoPair,
  seedProject,
  stageTestPhoto,
} from '../../tests/support/builders';
import {
  ABC_SHA256,
  expectRejectionWithoutChange,
  listCacheUris,
  listStoredContents,
  selectValues,
} from '../../tests/support/storageState';
import { createTestContext, type TestContext } from '../../tests/support/testContext';
import { findPendingPhotoPair } from '../database/pendingPhotoPair';
import { getPhotoPair, listVersionPhotoPairs } from '../database/photoPairs';
import { type PendingPhotoPair } from '../domain/photoPair';
import { confirmVersion } from './confirmVersion';
import {
  deletePhotoPair,
  discardPendingPhotoPair,
  movePhotoPair,
  savePendingPhotoPair,
  savePhotoPair,
  type PhotoPairInput,
} from './photoPairs';
import { type StagedPhoto } from './staging';
import { startApp } from './startApp';
import { deleteDraft } from './versions';

let context: TestContext;
let docTypeId: string;
let versionId: string;

beforeEach(async () => {
  context = await createTestContext();
  ({ docTypeId } = await seedProject(context));
  versionId = await seedDraft(context, docTypeId, { content: 'plan' });
});

function seedCompletePair() {
  return seedPhotoPair(context, versionId, {
    before: { content: 'before' },
    after: { content: 'after' },
  });
}

async function editPhotoPair(photoPairId: string, changes: Partial<PhotoPairInput>) {
  const photoPair = await getPhotoPair(context.services.database, photoPairId);
  await savePhotoPair(context.services, { ...photoPair, photoPairId, ...changes });
}

describe('savePhotoPair', () => {
  it('completes a before-only pair after its version was confirmed', async () => {
    const photoPairId = await seedPhotoPair(context, versionId, { after: null });
    await confirmVersion(context.services, versionId);
    await editPhotoPair(photoPairId, { after: await stageTestPhoto(context, { content: 'abc' }) });
    expect((await getPhotoPair(context.services.database, photoPairId)).after).toEqual({
      sha256: ABC_SHA256,
      fileSize: 3,
      mimeType: 'image/jpeg',
      captureTime: { localTime: '2026-12-10T10:14:00', utcOffset: null, source: 'exif' },
    });
  });

  it('deletes the file of a replaced photo', async () => {
    await editPhotoPair(await seedCompletePair(), {
      after: await stageTestPhoto(context, { content: 'retake' }),
    });
    expect(listStoredContents(context)).toEqual(['before', 'plan', 'retake']);
  });

  it('leaves one cached derivative for a photo that fills both slots', async () => {
    await seedPhotoPair(context, versionId, {
      before: { content: 'abc' },
      after: { content: 'abc' },
    });
    expect(listCacheUris(context)).toEqual([
      `file:///container/cache/derivatives/${ABC_SHA256}.jpg`,
    ]);
  });

  it('rejects a caption over the limit', async () => {
    await expectRejectionWithoutChange(context, 'invalid_input', () =>
      seedPhotoPair(context, versionId, { caption: 'a'.repeat(301) }),
    );
  });

  it('keeps the staged photo and its derivative when the save fails', async () => {
    const before = await stageTestPhoto(context);
    context.fakes.faults.failOperation(/INSERT INTO photo_pairs/);
    const input = { photoPairId: 'pair', versionId, before, after: null, caption: '' };
    await expect(savePhotoPair(context.services, input)).rejects.toMatchObject({
      code: 'io_failed',
    });
    expect(listCacheUris(context)).toEqual([before.stagedUri, before.derivativeUri].sort());
  });
});

describe('movePhotoPair', () => {
  it('links the pair of a skipped draft to the confirmed version', async () => {
    const photoPairId = await seedCompletePair();
    const confirmedId = await seedConfirmedVersion(context, docTypeId);
    await movePhotoPair(context.services, { photoPairId, versionId: confirmedId });
    expect(await selectValues(context, 'SELECT version_id FROM photo_pairs')).toEqual([
      confirmedId,
    ]);
  });

  it('rejects a version of another project', async () => {
    const photoPairId = await seedCompletePair();
    const foreignId = await seedDraft(context, (await seedProject(context)).docTypeId);
    await expectRejectionWithoutChange(context, 'invalid_input', () =>
      movePhotoPair(context.services, { photoPairId, versionId: foreignId }),
    );
  });
});

it('deletePhotoPair deletes both photos', async () => {
  await deletePhotoPair(context.services, await seedCompletePair());
  expect(listStoredContents(context)).toEqual(['plan']);
});

describe('a pair that a snapshot holds', () => {
  let photoPairId: string;
  let laterVersionId: string;

  beforeEach(async () => {
    photoPairId = await seedCompletePair();
    await confirmVersion(context.services, versionId);
    laterVersionId = await seedConfirmedVersion(context, docTypeId);
  });

  it('stays linked to its superseded version', async () => {
    expect(await listVersionPhotoPairs(context.services.database, versionId)).toMatchObject([
      { id: photoPairId },
    ]);
  });

  it.each([
    ['an edit', () => editPhotoPair(photoPairId, { caption: 'Edited' })],
    ['a move', () => movePhotoPair(context.services, { photoPairId, versionId: laterVersionId })],
    ['deletion', () => deletePhotoPair(context.services, photoPairId)],
  ])('rejects %s', async (_description, runCommand) => {
    await expectRejectionWithoutChange(context, 'photo_pair_locked', runCommand);
  });
});

describe('the pending form', () => {
  let form: PendingPhotoPair & { before: StagedPhoto };

  beforeEach(async () => {
    const before = await stageTestPhoto(context, { content: 'abc' });
    form = {
      photoPairId: 'pair',
      versionId,
      targetSide: 'after',
      before,
      after: null,
      caption: 'North wall ',
    };
    await savePendingPhotoPair(context.services, form);
  });

  it('survives a restart with its photo and caption', async () => {
    const { pendingPhotoPair } = await startApp(context.platformServices);
    expect(pendingPhotoPair).toMatchObject({
      versionId,
      targetSide: 'after',
      before: { sha256: ABC_SHA256 },
      caption: 'North wall ',
    });
    expect(listStoredContents(context)).toEqual(['abc', 'plan']);
  });

  it('keeps the derivative that the open form displays', () => {
    expect(listCacheUris(context)).toEqual([form.before.derivativeUri]);
  });

  it('keeps a caption over the limit', async () => {
    await savePendingPhotoPair(context.services, { ...form, caption: 'a'.repeat(301) });
    expect((await findPendingPhotoPair(context.services.database))?.caption).toHaveLength(301);
  });

  it('is cleared by the save, which keeps its photo', async () => {
    await savePhotoPair(context.services, form);
    expect(await findPendingPhotoPair(context.services.database)).toBeNull();
    expect(listStoredContents(context)).toEqual(['abc', 'plan']);
  });

  it('releases its photo when it is discarded', async () => {
    await discardPendingPhotoPair(context.services);
    expect(listStoredContents(context)).toEqual(['plan']);
  });

  it('is deleted with its draft', async () => {
    await deleteDraft(context.services, versionId);
    expect(await findPendingPhotoPair(context.services.database)).toBeNull();
  });

  it('rejects an unknown versionId', async () => {
    await expectRejectionWithoutChange(context, 'not_found', () =>
      savePendingPhotoPair(context.services, { ...form, versionId: 'unknown' }),
    );
  });
});
