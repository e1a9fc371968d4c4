import {
  seedConfirmedVersion,
  seedDraft,
  seedPhotoPair,
  seedProject,
} from '../../tests/support/builders';
import {
  ABC_SHA256,
  deleteStoredFile,
  expectRejectionWithoutChange,
  overwriteStoredFile,
  selectValues,
} from '../../tests/support/storageState';
import { createTestContext, type TestContext } from '../../tests/support/testContext';
import { getSnapshot, listSnapshots } from '../database/snapshots';
import { listDocTypeVersions, listProjectVersions } from '../database/versions';
import { addPhotosToRecord } from './addPhotosToRecord';
import { confirmVersion } from './confirmVersion';
import { addDocType, renameDocType } from './docTypes';
import { updateProject } from './projects';
import { deleteDraft, updateMemo } from './versions';

let context: TestContext;
let projectId: string;
let docTypeId: string;

beforeEach(async () => {
  context = await createTestContext();
  ({ projectId, docTypeId } = await seedProject(context));
});

function listStates() {
  return selectValues(context, 'SELECT state FROM versions ORDER BY version_no');
}

async function listPayloads() {
  return (await listSnapshots(context.services.database, projectId)).map(({ payloadJson }) =>
    JSON.parse(payloadJson),
  );
}

it('confirms the draft and supersedes the confirmed version at the same time', async () => {
  await seedConfirmedVersion(context, docTypeId);
  context.fakes.clock.timestamp = '2027-02-01T10:00:00+09:00';
  await seedConfirmedVersion(context, docTypeId);
  expect(await listDocTypeVersions(context.services.database, docTypeId)).toMatchObject([
    {
      state: 'superseded',
      confirmedAt: '2027-01-08T09:41:00+09:00',
      supersededAt: '2027-02-01T10:00:00+09:00',
    },
    { state: 'confirmed', confirmedAt: '2027-02-01T10:00:00+09:00', supersededAt: null },
  ]);
});

it('leaves a lower draft a draft', async () => {
  await seedDraft(context, docTypeId);
  await seedConfirmedVersion(context, docTypeId);
  expect(await listStates()).toEqual(['draft', 'confirmed']);
});

it('does not supersede the version of another type', async () => {
  await addDocType(context.services, { docTypeId: 'other', projectId, name: 'Other' });
  await seedConfirmedVersion(context, 'other');
  await seedConfirmedVersion(context, docTypeId);
  expect(await listStates()).toEqual(['confirmed', 'confirmed']);
});

it.each([
  ['a lower draft', seedDraft],
  ['a superseded version', seedConfirmedVersion],
])('rejects %s', async (_description, seedVersion) => {
  const versionId = await seedVersion(context, docTypeId);
  await seedVersion(context, docTypeId);
  await expectRejectionWithoutChange(context, 'version_not_latest', () =>
    confirmVersion(context.services, versionId),
  );
});

it('confirms a draft once the draft above it is deleted', async () => {
  const versionId = await seedDraft(context, docTypeId);
  await deleteDraft(context.services, await seedDraft(context, docTypeId));
  await confirmVersion(context.services, versionId);
  expect(await listStates()).toEqual(['confirmed']);
});

it.each([
  ['absent', () => deleteStoredFile(context, ABC_SHA256)],
  ['truncated', () => overwriteStoredFile(context, ABC_SHA256, 'a')],
])('rejects a version whose file is %s', async (_description, damageFile) => {
  const versionId = await seedDraft(context, docTypeId, { content: 'abc' });
  damageFile();
  await expectRejectionWithoutChange(context, 'file_missing', () =>
    confirmVersion(context.services, versionId),
  );
});

it('rolls back both state moves when the snapshot insert fails', async () => {
  await seedConfirmedVersion(context, docTypeId);
  const versionId = await seedDraft(context, docTypeId);
  context.fakes.faults.failOperation(/INSERT INTO snapshots/);
  await expectRejectionWithoutChange(context, 'io_failed', () =>
    confirmVersion(context.services, versionId),
  );
});

it('completes a read and a memo edit that start during the confirmation', async () => {
  const lowerVersionId = await seedDraft(context, docTypeId);
  const versionId = await seedDraft(context, docTypeId);
  await Promise.all([
    confirmVersion(context.services, versionId),
    listProjectVersions(context.services.database, projectId),
    updateMemo(context.services, { versionId: lowerVersionId, memo: 'Edited' }),
  ]);
  expect(await listProjectVersions(context.services.database, projectId)).toMatchObject([
    { memo: 'Edited' },
    { state: 'confirmed' },
  ]);
});

describe('the snapshot', () => {
  it('copies the project, version and photos without IDs or paths', async () => {
    const versionId = await seedDraft(context, docTypeId, { content: 'abc', memo: 'First issue' });
    await seedPhotoPair(context, versionId, {
      before: { content: 'abc', exif: { DateTimeOriginal: '0000:00:00 00:00:00' } },
      after: { content: 'abc', exif: { DateTimeOriginal: '2015:02:09 22:47:44' } },
      caption: 'North wall',
    });
    context.fakes.clock.timestamp = '2027-02-01T10:00:00-08:00';
    await confirmVersion(context.services, versionId);
    const photoFile = { sha256: ABC_SHA256, fileSize: 3, mimeType: 'image/jpeg' };
    expect(await listPayloads()).toEqual([
      {
        schemaVersion: 1,
        project: { name: 'Maple Street House', site: '', client: '', notes: '' },
        docTypeName: 'Drawings',
        versionNo: 1,
        fileName: 'plan.pdf',
        sha256: ABC_SHA256,
        fileSize: 3,
        memo: 'First issue',
        addedAt: '2027-01-08T09:41:00+09:00',
        confirmedAt: '2027-02-01T10:00:00-08:00',
        photoPairs: [
          {
            before: {
              ...photoFile,
              captureTime: {
                localTime: '2027-01-08T09:41:00',
                utcOffset: '+09:00',
                source: 'import',
              },
            },
            after: {
              ...photoFile,
              captureTime: { localTime: '2015-02-09T22:47:44', utcOffset: null, source: 'exif' },
            },
            caption: 'North wall',
          },
        ],
      },
    ]);
  });

  it('omits a pair that has no after photo', async () => {
    const versionId = await seedDraft(context, docTypeId);
    await seedPhotoPair(context, versionId, { after: null });
    await confirmVersion(context.services, versionId);
    expect(await listPayloads()).toMatchObject([{ photoPairs: [] }]);
  });

  it('stays byte-identical through later edits, addenda and supersession', async () => {
    const { services } = context;
    const versionId = await seedConfirmedVersion(context, docTypeId);
    const [snapshot] = await listSnapshots(services.database, projectId);
    await updateProject(services, {
      projectId,
      fields: { name: 'Renamed', site: '', client: '', notes: '' },
    });
    await renameDocType(services, { docTypeId, name: 'Plans' });
    await seedPhotoPair(context, versionId);
    await addPhotosToRecord(services, [versionId]);
    await seedConfirmedVersion(context, docTypeId);
    expect(await getSnapshot(services.database, snapshot.id)).toEqual(snapshot);
  });
});
