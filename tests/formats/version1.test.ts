import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createProjectArchive } from '../../src/commands/backup/createProjectArchive';
import { getSettings } from '../../src/database/settings';
import { parseSnapshotPayload } from '../../src/domain/snapshot';
import { getUriOfContent, readRows, restoreArchiveBytes } from '../support/archiveSupport';
import { seedConfirmedVersion } from '../support/builders';
import { ABC_SHA256, readText } from '../support/storageState';
import { createTestContext, selectRows } from '../support/testContext';

const PROJECT_ID = '7b485af3-e078-4316-8197-9be2437ac323';

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/version-1', fileName)));
}

function openDatabaseFixture() {
  return createTestContext({ databaseBytes: readFixture('logbook.db') });
}

async function restoreArchiveFixture() {
  const context = await createTestContext();
  return { ...context, result: await restoreArchiveBytes(context, readFixture('archive.zip')) };
}

describe.each([
  ['database', openDatabaseFixture],
  ['archive', restoreArchiveFixture],
])('the project in the version 1 %s', (_name, openFixture) => {
  it('has its recorded rows', async () => {
    expect(await readRows(await openFixture(), PROJECT_ID)).toMatchObject({
      project: { name: '青葉台の家', status: 'closed', closedAt: '2027-03-31T17:30:00+09:00' },
      docTypes: [
        { name: '図面', nextVersionNo: 4 },
        { name: '仕様書', nextVersionNo: 1 },
      ],
      versions: [
        { versionNo: 1, state: 'superseded', supersededAt: '2027-02-01T13:00:00+09:00' },
        { versionNo: 2, state: 'confirmed', fileName: '平面図 100%.pdf' },
        { versionNo: 3, state: 'draft', fileName: 'missing.pdf' },
      ],
      photoPairs: [{ sequenceNo: 1 }, { sequenceNo: 2 }],
      snapshots: [{ kind: 'confirmation' }, { kind: 'confirmation' }, { kind: 'photo_addendum' }],
      closureBundle: {
        entries: [
          { docTypeName: '図面', snapshotId: expect.any(String) },
          { docTypeName: '仕様書', snapshotId: null },
        ],
      },
    });
  });

  it('has a readable snapshot', async () => {
    const { snapshots } = await readRows(await openFixture(), PROJECT_ID);
    const captureTime = { localTime: '2027-01-08T09:41:00', utcOffset: '+09:00', source: 'import' };
    expect(parseSnapshotPayload(snapshots[0])).toMatchObject({
      docTypeName: '図面',
      fileName: '平面図.pdf',
      sha256: ABC_SHA256,
      memo: '初版\nU < 0.87',
      confirmedAt: '2027-01-08T09:41:00+09:00',
      photoPairs: [{ before: { mimeType: 'image/jpeg', captureTime } }],
    });
  });
});

describe('the version 1 database', () => {
  it('migrates to the schema of a new database', async () => {
    const sql = 'SELECT type, name, sql FROM sqlite_schema ORDER BY name';
    const expectedSchema = await selectRows(await createTestContext(), sql);
    expect(await selectRows(await openDatabaseFixture(), sql)).toEqual(expectedSchema);
  });

  it('keeps its settings', async () => {
    const { services } = await openDatabaseFixture();
    expect(await getSettings(services.database)).toEqual({ language: 'ja', appearance: 'dark' });
  });

  it('accepts a confirmation in its open project', async () => {
    const context = await openDatabaseFixture();
    const [{ id }] = await selectRows(context, `SELECT id FROM projects WHERE status = 'open'`);
    await seedConfirmedVersion(context, (await readRows(context, id)).docTypes[0].id);
    const { versions } = await readRows(context, id);
    expect(versions).toMatchObject([{ versionNo: 1, state: 'confirmed' }]);
  });
});

describe('the version 1 archive', () => {
  it('restores its documents', async () => {
    const context = await restoreArchiveFixture();
    expect(readText(context, getUriOfContent(context, 'plan 2'))).toBe('plan 2');
  });

  it('reports its missing file', async () => {
    const { result } = await restoreArchiveFixture();
    expect(result).toMatchObject({ status: 'restored', missingFileCount: 1 });
  });

  it('keeps its name, so that an update causes no new backup', async () => {
    const { services } = await restoreArchiveFixture();
    const options = { projectId: PROJECT_ID, language: 'en' } as const;
    const { file } = await createProjectArchive(services, options);
    expect(file.fileName).toBe('青葉台の家_7B48-5AF3_2027-03-31_4e8c3c595a40.zip');
  });
});
