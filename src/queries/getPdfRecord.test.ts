import {
  seedConfirmedVersion,
  seedDraft,
  seedPhotoPair,
  seedProject,
} from '../../tests/support/builders';
import { createTestContext, selectRows, type TestContext } from '../../tests/support/testContext';
import { addPhotosToRecord } from '../commands/addPhotosToRecord';
import { confirmVersion } from '../commands/confirmVersion';
import { renameDocType } from '../commands/docTypes';
import { closeProject, updateProject } from '../commands/projects';
import { getPdfRecord } from './getPdfRecord';

let context: TestContext;
let projectId: string;
let drawingsId: string;
let certificateId: string;

beforeEach(async () => {
  context = await createTestContext();
  const project = await seedProject(context, { docTypeNames: ['Drawings', 'Certificate'] });
  projectId = project.projectId;
  [drawingsId, certificateId] = project.docTypeIds;
});

function getRecord() {
  return getPdfRecord(context.services, projectId);
}

function renameProject(name: string) {
  const fields = { name, site: '', client: '', notes: '' };
  return updateProject(context.services, { projectId, fields });
}

describe('project fields', () => {
  it('are live before the first confirmation', async () => {
    await renameProject('Renamed');

    expect(await getRecord()).toMatchObject({
      project: { name: 'Renamed' },
      projectRecordedAt: null,
    });
  });

  it('ignore an edit after the confirmation', async () => {
    await seedConfirmedVersion(context, drawingsId);
    await renameProject('Renamed');

    expect((await getRecord()).project.name).toBe('Maple Street House');
  });

  it('come from the last confirmation even when the clock was set back', async () => {
    await seedConfirmedVersion(context, certificateId);
    await renameProject('Renamed');
    context.fakes.clock.timestamp = '2020-01-01T00:00:00+09:00';
    await seedConfirmedVersion(context, drawingsId);

    expect((await getRecord()).project.name).toBe('Renamed');
  });

  it('are unchanged by a photo addendum', async () => {
    const versionId = await seedConfirmedVersion(context, drawingsId);
    await renameProject('Renamed');
    await seedPhotoPair(context, versionId);
    await addPhotosToRecord(context.services, [versionId]);

    expect((await getRecord()).project.name).toBe('Maple Street House');
  });

  it('are unchanged by closing the project', async () => {
    await seedConfirmedVersion(context, drawingsId);
    await renameProject('Renamed');
    await closeProject(context.services, projectId);

    expect((await getRecord()).project.name).toBe('Maple Street House');
  });
});

it('names a type from its confirmation, or by its live name without one', async () => {
  await seedConfirmedVersion(context, drawingsId);
  await renameDocType(context.services, { docTypeId: drawingsId, name: 'Plans' });
  await renameDocType(context.services, { docTypeId: certificateId, name: 'Notice' });

  expect((await getRecord()).docTypes.map(({ name }) => name)).toEqual(['Drawings', 'Notice']);
});

it('keeps the versions of a renamed type in one history', async () => {
  await seedConfirmedVersion(context, drawingsId);
  await renameDocType(context.services, { docTypeId: drawingsId, name: 'Plans' });
  await seedConfirmedVersion(context, drawingsId);

  expect((await getRecord()).docTypes[0]).toMatchObject({
    name: 'Plans',
    confirmedVersion: { versionNo: 2 },
    versions: [
      { versionNo: 2, state: 'confirmed' },
      { versionNo: 1, state: 'superseded' },
    ],
  });
});

it('gives only the number, state and time of a draft', async () => {
  await seedDraft(context, drawingsId, { memo: 'Internal note' });

  expect((await getRecord()).docTypes[0].versions).toEqual([
    { versionNo: 1, state: 'draft', addedAt: '2027-01-08T09:41:00+09:00' },
  ]);
});

it('omits a pair that no snapshot holds', async () => {
  await seedPhotoPair(context, await seedConfirmedVersion(context, drawingsId));

  expect((await getRecord()).docTypes[0].photoGroups).toEqual([]);
});

it('keeps the photos of a superseded version', async () => {
  const versionId = await seedDraft(context, drawingsId);
  await seedPhotoPair(context, versionId, { caption: 'Gap filled' });
  await confirmVersion(context.services, versionId);
  await seedConfirmedVersion(context, drawingsId);

  expect((await getRecord()).docTypes[0].photoGroups).toMatchObject([
    { versionNo: 1, isSuperseded: true, addendumAt: null, photoPairs: [{ caption: 'Gap filled' }] },
  ]);
});

it('rejects when a snapshot is unreadable', async () => {
  await seedConfirmedVersion(context, drawingsId);
  const { database } = context.fakes;
  const triggers = await selectRows(
    context,
    "SELECT name FROM sqlite_schema WHERE type = 'trigger'",
  );
  await database.execAsync(triggers.map(({ name }) => `DROP TRIGGER ${name};`).join(''));
  await database.execAsync(
    "UPDATE snapshots SET payload_json = json_remove(payload_json, '$.memo')",
  );

  await expect(getRecord()).rejects.toMatchObject({ code: 'snapshot_unreadable' });
});
