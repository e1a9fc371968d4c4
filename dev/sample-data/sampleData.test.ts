import { confirmVersion } from '../../src/commands/confirmVersion';
import { readProjectRows } from '../../src/database/projectRows';
import { listReferencedFiles } from '../../src/domain/projectRows';
import { findMissingHashes } from '../../src/storage/fileStore';
import { createTestContext, selectRows } from '../../tests/support/testContext';
import { createLargeDataset } from './createLargeDataset';
import { createSampleProjects } from './createSampleProjects';
import { createPhotoSvg } from './photos/createPhotoSvg';

async function createSampleContext() {
  const context = await createTestContext();
  const renderJpeg = async (svg) => new TextEncoder().encode(svg);
  return { ...context, clock: context.fakes.clock, renderJpeg };
}

async function selectValues(context, sql) {
  return (await selectRows(context, sql)).map(Object.values);
}

describe('createSampleProjects', () => {
  let context;
  let projectIds;

  beforeAll(async () => {
    context = await createSampleContext();
    projectIds = await createSampleProjects(context, 'en');
  });

  it('writes the projects in the order of their update times', async () => {
    const sql = 'SELECT name, updated_at FROM projects ORDER BY update_sequence DESC';
    expect(await selectValues(context, sql)).toEqual([
      ['Maple Street House', '2027-01-08T09:12:00+09:00'],
      ['Harbour View Clinic', '2027-01-05T15:26:00+09:00'],
      ['Cedar Court Apartments', '2026-12-18T16:30:00+09:00'],
      ['Cedar Court Annex', '2026-12-17T10:30:00+09:00'],
      ['Riverside Nursery', '2026-12-03T16:45:00+09:00'],
      ['Station Road Offices', '2026-10-21T11:05:00+09:00'],
    ]);
  });

  it('leaves the clock at the sample present time', () => {
    expect(context.clock.timestamp).toBe('2027-01-08T09:41:00+09:00');
  });

  it('gives the main project recorded, unrecorded and before-only pairs', async () => {
    const sql = `SELECT kind, after_json ->> '$.captureTime.source' AS afterTimeSource
      FROM photo_pairs AS pair LEFT JOIN snapshots ON snapshots.id = pair.snapshot_id
      WHERE pair.project_id = '${projectIds.mainProjectId}' ORDER BY pair.sequence_no`;
    expect(await selectValues(context, sql)).toEqual([
      ['photo_addendum', 'exif'],
      ['confirmation', 'import'],
      ['confirmation', 'exif'],
      [null, 'exif'],
      [null, null],
    ]);
  });

  it('gives the closed project a number gap and a left-out draft', async () => {
    const sql = `SELECT version_no, state FROM versions JOIN doc_types ON doc_types.id = doc_type_id
      WHERE versions.project_id = '${projectIds.closedProjectId}' AND name = 'Drawings'
      ORDER BY version_no`;
    expect(await selectValues(context, sql)).toEqual([
      [1, 'superseded'],
      [3, 'confirmed'],
      [4, 'draft'],
    ]);
  });

  it('records one type of the closed project as absent', async () => {
    const sql = 'SELECT doc_type_name FROM closure_entries WHERE snapshot_id IS NULL';
    expect(await selectValues(context, sql)).toEqual([['Supervision report']]);
  });

  it('repeats only the certificate file', async () => {
    const sql = `SELECT file_name, count(DISTINCT project_id) FROM versions
      GROUP BY sha256 HAVING count(*) > 1`;
    expect(await selectValues(context, sql)).toEqual([['window_certificate_W-2041.pdf', 2]]);
  });
});

describe('createLargeDataset', () => {
  const OPTIONS = { projectCount: 4, versionsPerProject: 5 };

  it('creates projectCount × versionsPerProject versions with distinct hashes', async () => {
    const context = await createSampleContext();
    await createLargeDataset(context, OPTIONS);
    const sql = 'SELECT count(*), count(DISTINCT sha256) FROM versions';
    expect(await selectValues(context, sql)).toEqual([[20, 20]]);
  });

  it('ends the long history with a draft that confirmVersion accepts', async () => {
    const context = await createSampleContext();
    const { projectIds } = await createLargeDataset(context, {
      ...OPTIONS,
      longHistoryVersionCount: 12,
    });
    const { versions } = await readProjectRows(context.fakes.database, projectIds[0]);
    await confirmVersion(context.services, versions.at(-1).id);
    const sql = `SELECT version_no FROM versions WHERE project_id = '${projectIds[0]}' AND state = 'confirmed'`;
    expect(await selectValues(context, sql)).toEqual([[12]]);
  });

  it('records photoPairCount pairs in the second project', async () => {
    const context = await createSampleContext();
    const { projectIds } = await createLargeDataset(context, { ...OPTIONS, photoPairCount: 12 });
    const sql = 'SELECT project_id, count(snapshot_id) FROM photo_pairs GROUP BY project_id';
    expect(await selectValues(context, sql)).toEqual([[projectIds[1], 12]]);
  });

  it('stores the files that the rows reference', async () => {
    const context = await createSampleContext();
    const { projectIds } = await createLargeDataset(context, { ...OPTIONS, photoPairCount: 1 });
    const files = listReferencedFiles(await readProjectRows(context.fakes.database, projectIds[1]));
    expect(files).toHaveLength(3);
    expect(await findMissingHashes(context.fakes.fileSystem, files)).toEqual(new Set());
  });
});

describe('createPhotoSvg', () => {
  it('draws a different image for each variant', () => {
    const images = Array.from({ length: 100 }, (_, variant) =>
      createPhotoSvg({ scene: 'pipeLagging', side: 'before', variant }),
    );
    expect(new Set(images).size).toBe(100);
  });
});
