import {
  seedConfirmedVersion,
  seedDraft,
  seedPhotoPair,
  seedProject,
} from '../../tests/support/builders';
import { createTestContext, type TestContext } from '../../tests/support/testContext';
import { listSnapshots } from '../database/snapshots';
import { parseSnapshotPayload } from '../domain/snapshot';
import { addPhotosToRecord } from './addPhotosToRecord';
import { confirmVersion } from './confirmVersion';

let context: TestContext;
let projectId: string;
let docTypeId: string;

beforeEach(async () => {
  context = await createTestContext();
  ({ projectId, docTypeId } = await seedProject(context));
});

async function summarizeSnapshots() {
  return (await listSnapshots(context.services.database, projectId)).map((snapshot) => {
    const { versionNo, photoPairs } = parseSnapshotPayload(snapshot);
    return [snapshot.kind, versionNo, photoPairs.map(({ caption }) => caption)];
  });
}

it('records only the complete pairs that no snapshot holds', async () => {
  const versionId = await seedDraft(context, docTypeId);
  await seedPhotoPair(context, versionId, { caption: 'Earlier' });
  await confirmVersion(context.services, versionId);
  await seedPhotoPair(context, versionId, { caption: 'Later' });
  await seedPhotoPair(context, versionId, { caption: 'Incomplete', after: null });
  await addPhotosToRecord(context.services, [versionId]);
  expect(await summarizeSnapshots()).toEqual([
    ['confirmation', 1, ['Earlier']],
    ['photo_addendum', 1, ['Later']],
  ]);
});

it('appends one addendum for each confirmed or superseded version', async () => {
  const supersededId = await seedConfirmedVersion(context, docTypeId);
  const confirmedId = await seedConfirmedVersion(context, docTypeId);
  await seedPhotoPair(context, supersededId, { caption: 'Roof' });
  await seedPhotoPair(context, confirmedId, { caption: 'Wall' });
  await addPhotosToRecord(context.services, [supersededId, confirmedId]);
  expect((await summarizeSnapshots()).slice(2)).toEqual([
    ['photo_addendum', 1, ['Roof']],
    ['photo_addendum', 2, ['Wall']],
  ]);
});

it('skips a draft', async () => {
  const versionId = await seedDraft(context, docTypeId);
  await seedPhotoPair(context, versionId);
  await addPhotosToRecord(context.services, [versionId]);
  expect(await summarizeSnapshots()).toEqual([]);
});

it('skips a version without unrecorded pairs', async () => {
  await addPhotosToRecord(context.services, [await seedConfirmedVersion(context, docTypeId)]);
  expect(await summarizeSnapshots()).toEqual([['confirmation', 1, []]]);
});
