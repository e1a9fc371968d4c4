import { readRows, seedArchiveProject } from '../../tests/support/archiveSupport';
import { createTestContext } from '../../tests/support/testContext';
import { closeProject } from '../commands/projects';
import { parseProjectJson, serializeProjectJson } from './projectJson';
import { validateProjectRows } from './validateProjectRows';

const OTHER_TIME = '2030-01-01T00:00:00+09:00';

/**
 * The closed project of `seedArchiveProject`. versions: v1, v2, v4, Calculations v1. snapshots: v1,
 * v2, the addendum of v2, Calculations v1. photoPairs: on v1, v2 and v4.
 */
let projectJson: string;

beforeAll(async () => {
  const context = await createTestContext();
  const { projectId } = await seedArchiveProject(context);
  await closeProject(context.services, projectId);
  const rows = await readRows(context, projectId);
  projectJson = await serializeProjectJson({ rows, missingHashes: new Set() });
});

async function validateEditedJson(edit: (json: any) => unknown) {
  const json = JSON.parse(projectJson);
  edit(json);
  await validateProjectRows((await parseProjectJson(json)).rows);
}

function editPayload(snapshot: { payloadJson: string }, changes: object) {
  snapshot.payloadJson = JSON.stringify({ ...JSON.parse(snapshot.payloadJson), ...changes });
}

function reorderSnapshots(json: any, indexes: number[]) {
  json.snapshots = indexes.map((oldIndex, index) => ({
    ...json.snapshots[oldIndex],
    sequenceNo: index + 1,
  }));
}

it('accepts rows that the commands produced', async () => {
  await expect(validateEditedJson(() => {})).resolves.toBeUndefined();
});

it.each([
  ['project.name: too_long', (json) => (json.project.name = 'a'.repeat(101))],
  ['project.name: required', (json) => (json.project.name = ' ')],
  ['project.id', (json) => (json.project.id = '../../id')],
  ['docTypes.0.name: too_long', (json) => (json.docTypes[0].name = 'a'.repeat(51))],
  ['versions.2.memo: too_long', (json) => (json.versions[2].memo = 'a'.repeat(2001))],
  ['versions.2.fileSize', (json) => (json.versions[2].fileSize = 104_857_601)],
  ['versions.2.sha256', (json) => (json.versions[2].sha256 = '../database')],
  ['versions.2.addedAt', (json) => (json.versions[2].addedAt = '2027/01/09')],
  ['photoPairs.2.caption: too_long', (json) => (json.photoPairs[2].caption = 'a'.repeat(301))],
  ['unreferenced sha256', (json) => json.missingFiles.push('0'.repeat(64))],
  ['belongs to another project', (json) => (json.docTypes[2].projectId = 'other')],
  ['docTypes has a duplicate name', (json) => (json.docTypes[2].name = 'ＤＲＡＷＩＮＧＳ')],
  ['sortOrder of docTypes', (json) => (json.docTypes[1].sortOrder = 1)],
  ['versions has a duplicate id', (json) => (json.versions[2].id = json.versions[1].id)],
  ['docTypes has no row', (json) => (json.versions[2].docTypeId = 'other')],
  ['below nextVersionNo', (json) => (json.docTypes[0].nextVersionNo = 4)],
  ['is not ascending', (json) => (json.versions[2].versionNo = 2)],
  ['not ordered by docType', (json) => json.versions.unshift(json.versions.pop())],
  ['contradicts state draft', (json) => (json.versions[2].confirmedAt = OTHER_TIME)],
  [
    'is not confirmedAt of the next',
    (json) => Object.assign(json.versions[0], { state: 'confirmed', supersededAt: null }),
  ],
  ['more than one fileSize', (json) => (json.versions[2].sha256 = json.versions[3].sha256)],
  ['photoPairs has a duplicate id', (json) => (json.photoPairs[2].id = json.photoPairs[1].id)],
  ['sequenceNo of photoPairs', (json) => (json.photoPairs[2].sequenceNo = 2)],
  ['versions has no row', (json) => (json.photoPairs[2].versionId = 'other')],
  [
    'a snapshot of another version',
    (json) => (json.photoPairs[2].snapshotId = json.snapshots[0].id),
  ],
  ['sequenceNo 5, expected 4', (json) => (json.snapshots[3].sequenceNo = 5)],
  ['no confirmation snapshot', (json) => json.snapshots.pop()],
  ['confirms versionNo 1 out of order', (json) => reorderSnapshots(json, [1, 0, 2, 3])],
  ['precedes the confirmation', (json) => reorderSnapshots(json, [0, 2, 1, 3])],
  ['is not confirmedAt of its version', (json) => (json.snapshots[0].createdAt = OTHER_TIME)],
  ['does not match schemaVersion 1', (json) => (json.snapshots[0].payloadJson = '{}')],
  ['docTypeName: required', (json) => editPayload(json.snapshots[0], { docTypeName: '' })],
  ['differs from its version in sha256', (json) => (json.versions[1].sha256 = '0'.repeat(64))],
  ['differs from its version in memo', (json) => (json.versions[1].memo = 'Edited')],
  ['differs from the photoPairs', (json) => (json.photoPairs[0].caption = 'Edited')],
  ['the photoPairs that it holds', (json) => (json.photoPairs[0].snapshotId = null)],
  [
    'photo_addendum without photoPairs',
    (json) => {
      json.photoPairs[1].snapshotId = null;
      editPayload(json.snapshots[2], { photoPairs: [] });
    },
  ],
  ['contradicts status closed', (json) => (json.closureBundle = null)],
  ['contradicts status open', (json) => (json.project.status = 'open')],
  ['closureBundle does not list', (json) => json.closureBundle.entries.pop()],
  [
    'the confirmed version of each docType',
    (json) => (json.closureBundle.entries[0].snapshotId = json.snapshots[0].id),
  ],
])('reports the violation "%s"', async (violation, edit) => {
  await expect(validateEditedJson(edit)).rejects.toMatchObject({
    code: 'archive_invalid_data',
    message: expect.stringContaining(violation),
  });
});
