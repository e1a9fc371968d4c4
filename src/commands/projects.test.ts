import {
  seedConfirmedVersion,
  seedDraft,
  seedPhotoPair,
  seedProject,
} from '../../tests/support/builders';
import {
  expectRejectionWithoutChange,
  listStoredContents,
  readTables,
  selectValues,
} from '../../tests/support/storageState';
import { createTestContext, selectRows, type TestContext } from '../../tests/support/testContext';
import { listDocTypes } from '../database/docTypes';
import { upsertProjectBackup } from '../database/projectBackups';
import { readProjectRows } from '../database/projectRows';
import { getProject } from '../database/projects';
import { addPhotosToRecord } from './addPhotosToRecord';
import {
  closeProject,
  createProject,
  deleteProject,
  duplicateProject,
  updateProject,
  type NewProject,
} from './projects';

const FIELDS = { name: 'Cedar Court', site: '1-2 Kita', client: 'Sato', notes: 'ZEH' };

let context: TestContext;
let projectId: string;
let docTypeId: string;

beforeEach(async () => {
  context = await createTestContext();
  ({ projectId, docTypeId } = await seedProject(context));
});

function createNewProject(overrides: Partial<NewProject> = {}) {
  return createProject(context.services, {
    projectId: 'new',
    fields: FIELDS,
    docTypeNames: ['Drawings', 'Certificate'],
    ...overrides,
  });
}

describe('createProject', () => {
  it('stores an open project', async () => {
    await createNewProject();
    expect(await getProject(context.services.database, 'new')).toEqual({
      ...FIELDS,
      id: 'new',
      status: 'open',
      closedAt: null,
      duplicatedFromId: null,
      createdAt: '2027-01-08T09:41:00+09:00',
      updatedAt: '2027-01-08T09:41:00+09:00',
    });
  });

  it('stores the types in the given order', async () => {
    await createNewProject();
    expect(await listDocTypes(context.services.database, 'new')).toMatchObject([
      { name: 'Drawings', nextVersionNo: 1 },
      { name: 'Certificate', nextVersionNo: 1 },
    ]);
  });

  it.each(['ｸﾞﾘｰﾝﾊｲﾂＡ棟！', '\ufa19田邸', `O'Neil"; --`, '007', '𠮷'.repeat(100)])(
    'stores the name %j unchanged',
    async (name) => {
      await createNewProject({ fields: { ...FIELDS, name } });
      expect((await getProject(context.services.database, 'new')).name).toBe(name);
    },
  );

  it('rejects a blank name', async () => {
    await expectRejectionWithoutChange(context, 'invalid_input', () =>
      createNewProject({ fields: { ...FIELDS, name: ' ' } }),
    );
  });

  it('rejects two types with the same search key', async () => {
    await expectRejectionWithoutChange(context, 'doc_type_name_taken', () =>
      createNewProject({ docTypeNames: ['Drawings', 'ＤＲＡＷＩＮＧＳ'] }),
    );
  });
});

describe('updateProject', () => {
  it('stores the fields and the update time', async () => {
    context.fakes.clock.timestamp = '2027-02-01T08:00:00-08:00';
    await updateProject(context.services, { projectId, fields: FIELDS });
    expect(await getProject(context.services.database, projectId)).toMatchObject({
      ...FIELDS,
      createdAt: '2027-01-08T09:41:00+09:00',
      updatedAt: '2027-02-01T08:00:00-08:00',
    });
  });

  it('recomputes the search key', async () => {
    await updateProject(context.services, { projectId, fields: FIELDS });
    expect(await selectValues(context, 'SELECT search_key FROM projects')).toEqual([
      'cedarcourt\n1-2kita\nsato\nzeh',
    ]);
  });

  it('orders the project last by update_sequence although the clock moved back', async () => {
    await createNewProject();
    context.fakes.clock.timestamp = '2001-01-01T00:00:00+00:00';
    await updateProject(context.services, { projectId, fields: FIELDS });
    expect(await selectValues(context, 'SELECT id FROM projects ORDER BY update_sequence')).toEqual(
      ['new', projectId],
    );
  });

  it('rejects notes over the limit', async () => {
    const fields = { ...FIELDS, notes: 'a'.repeat(1001) };
    await expectRejectionWithoutChange(context, 'invalid_input', () =>
      updateProject(context.services, { projectId, fields }),
    );
  });

  it('rejects an unknown projectId', async () => {
    await expectRejectionWithoutChange(context, 'not_found', () =>
      updateProject(context.services, { projectId: 'unknown', fields: FIELDS }),
    );
  });
});

describe('closeProject', () => {
  it('stores the status and the closing time', async () => {
    context.fakes.clock.timestamp = '2027-03-01T17:00:00+09:00';
    await closeProject(context.services, projectId);
    expect(await getProject(context.services.database, projectId)).toMatchObject({
      status: 'closed',
      closedAt: '2027-03-01T17:00:00+09:00',
    });
  });

  it('bundles the confirmation of the confirmed version, despite an addendum and a newer draft', async () => {
    await seedConfirmedVersion(context, docTypeId);
    const versionId = await seedConfirmedVersion(context, docTypeId);
    await seedPhotoPair(context, versionId);
    await addPhotosToRecord(context.services, [versionId]);
    await seedDraft(context, docTypeId);
    await closeProject(context.services, projectId);
    expect(
      await selectRows(
        context,
        'SELECT version_id, kind FROM closure_entries JOIN snapshots ON id = snapshot_id',
      ),
    ).toEqual([{ version_id: versionId, kind: 'confirmation' }]);
  });

  it('records a type without a confirmed version as absent', async () => {
    await seedDraft(context, docTypeId);
    await closeProject(context.services, projectId);
    const { closureBundle } = await readProjectRows(context.services.database, projectId);
    expect(closureBundle?.entries).toEqual([
      { docTypeId, docTypeName: 'Drawings', snapshotId: null },
    ]);
  });

  it('closes a project that has no types', async () => {
    await createNewProject({ docTypeNames: [] });
    await closeProject(context.services, 'new');
    const { closureBundle } = await readProjectRows(context.services.database, 'new');
    expect(closureBundle).toEqual({ closedAt: '2027-01-08T09:41:00+09:00', entries: [] });
  });
});

describe('duplicateProject', () => {
  it.each(['open', 'closed'])(
    'copies only the fields and types of a source that is %s',
    async (status) => {
      await updateProject(context.services, { projectId, fields: FIELDS });
      await seedPhotoPair(context, await seedConfirmedVersion(context, docTypeId));
      if (status === 'closed') {
        await closeProject(context.services, projectId);
      }
      await duplicateProject(context.services, { sourceProjectId: projectId, projectId: 'copy' });
      expect(await readProjectRows(context.services.database, 'copy')).toMatchObject({
        project: { ...FIELDS, status: 'open', duplicatedFromId: projectId },
        docTypes: [{ name: 'Drawings', nextVersionNo: 1 }],
        versions: [],
        photoPairs: [],
        snapshots: [],
        closureBundle: null,
      });
    },
  );
});

describe('deleteProject', () => {
  it('deletes every row and file of the project', async () => {
    await seedPhotoPair(context, await seedDraft(context, docTypeId));
    await upsertProjectBackup(context.services.database, {
      projectId,
      savedAt: '2027-01-08T09:41:00+09:00',
      updateSequence: 1,
      missingFileCount: 0,
    });
    await deleteProject(context.services, projectId);
    expect(Object.values(await readTables(context.fakes.database)).flat()).toEqual([]);
    expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
  });

  it('keeps a file that another project references', async () => {
    await seedDraft(context, docTypeId, { content: 'abc' });
    await seedDraft(context, (await seedProject(context)).docTypeId, { content: 'abc' });
    await deleteProject(context.services, projectId);
    expect(listStoredContents(context)).toEqual(['abc']);
  });

  it('keeps a duplicate of the project', async () => {
    await duplicateProject(context.services, { sourceProjectId: projectId, projectId: 'copy' });
    await deleteProject(context.services, projectId);
    expect(await selectRows(context, 'SELECT id, duplicated_from_id FROM projects')).toEqual([
      { id: 'copy', duplicated_from_id: projectId },
    ]);
  });

  it('rejects a project that has a snapshot', async () => {
    await seedConfirmedVersion(context, docTypeId);
    await expectRejectionWithoutChange(context, 'project_has_snapshots', () =>
      deleteProject(context.services, projectId),
    );
  });
});
