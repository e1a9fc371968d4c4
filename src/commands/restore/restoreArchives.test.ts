import { strToU8 } from 'fflate';
import {
  cancelAtProgress,
  createArchiveBytes,
  createArchiveScenario,
  editArchive,
  getUriOfContent,
  inspectArchiveBytes,
  listTemporaryUris,
  readRows,
  readStoredFiles,
  restoreArchiveBytes,
} from '../../../tests/support/archiveSupport';
import { seedDraft, seedProject } from '../../../tests/support/builders';
import { readStorageState } from '../../../tests/support/storageState';
import { createTestContext, selectRows } from '../../../tests/support/testContext';
import { getPdfRecord } from '../../queries/getPdfRecord';
import { listProjects } from '../../queries/listProjects';
import { closeProject, updateProject } from '../projects';
import { deleteDraft } from '../versions';
import { restoreArchives } from './restoreArchives';

describe('into an empty app', () => {
  it('lists the most recently updated project first, whatever the order of the archives', async () => {
    const source = await createTestContext();
    const target = await createTestContext({ idSeed: 'target' });
    const archives = [];
    for (const year of ['2027', '2020', '2024']) {
      source.fakes.clock.timestamp = `${year}-01-01T00:00:00+09:00`;
      const { projectId } = await seedProject(source, { name: year });
      archives.push(await createArchiveBytes(source, projectId));
    }
    const inspections = await inspectArchiveBytes(target, ...archives);
    await restoreArchives(target.services, { inspections });
    const projects = await listProjects(target.services);
    expect(projects.map(({ name }) => name)).toEqual(['2027', '2024', '2020']);
  });

  it.each(['open', 'closed'])('gives identical rows and files for status %s', async (status) => {
    const { source, target, projectId } = await createArchiveScenario();
    if (status === 'closed') {
      await closeProject(source.services, projectId);
    }
    expect(await restoreArchiveBytes(target, await createArchiveBytes(source, projectId))).toEqual({
      fileName: 'backup-1.zip',
      projectName: 'Maple Street House',
      status: 'restored',
      projectId,
      repairedFileCount: 0,
      missingFileCount: 0,
    });
    expect(await readRows(target, projectId)).toEqual(await readRows(source, projectId));
    expect(readStoredFiles(target)).toEqual(readStoredFiles(source));
  });

  it.each(['open', 'closed'])('gives identical PDF content for status %s', async (status) => {
    const { source, target, projectId } = await createArchiveScenario();
    if (status === 'closed') {
      await closeProject(source.services, projectId);
    }
    await restoreArchiveBytes(target, await createArchiveBytes(source, projectId));
    target.fakes.clock.timestamp = source.fakes.clock.timestamp;
    const expectedRecord = await getPdfRecord(source.services, projectId);
    expect(await getPdfRecord(target.services, projectId)).toEqual(expectedRecord);
  });

  it('leaves no staged or picked file', async () => {
    const { target, archive } = await createArchiveScenario();
    await restoreArchiveBytes(target, archive);
    expect(listTemporaryUris(target)).toEqual([]);
  });

  it('reads the picked file without copying it', async () => {
    const { target, archive } = await createArchiveScenario();
    await restoreArchiveBytes(target, archive);
    expect(target.fakes.faults.operations.join('\n')).not.toContain('copyFile');
  });

  it('restores a version that is itself a project archive', async () => {
    const { source, target, projectId, docTypeId, archive } = await createArchiveScenario();
    await seedDraft(source, docTypeId, { fileName: 'old.zip', content: archive });
    await restoreArchiveBytes(target, await createArchiveBytes(source, projectId));
    expect(readStoredFiles(target)).toEqual(readStoredFiles(source));
  });

  it('restores two versions with the same content', async () => {
    const { source, target, projectId, docTypeId } = await createArchiveScenario();
    await seedDraft(source, docTypeId, { content: 'plan 1' });
    await restoreArchiveBytes(target, await createArchiveBytes(source, projectId));
    expect(await readRows(target, projectId)).toEqual(await readRows(source, projectId));
  });

  it('restores a project without types', async () => {
    const { source, target } = await createArchiveScenario();
    const { projectId } = await seedProject(source, { docTypeNames: [] });
    await restoreArchiveBytes(target, await createArchiveBytes(source, projectId));
    expect(await readRows(target, projectId)).toEqual(await readRows(source, projectId));
  });

  it('reports a file that the archive records as missing', async () => {
    const { source, target, projectId } = await createArchiveScenario();
    source.fakes.fileSystem.files.set(getUriOfContent(source, 'plan 1'), strToU8('plan X'));
    const result = await restoreArchiveBytes(target, await createArchiveBytes(source, projectId));
    expect(result).toMatchObject({ status: 'restored', missingFileCount: 1 });
  });
});

describe('when the project is present and identical', () => {
  it('restores only the absent and the corrupt files', async () => {
    const { source, projectId, archive } = await createArchiveScenario();
    const expectedFiles = readStoredFiles(source);
    source.fakes.fileSystem.files.delete(getUriOfContent(source, 'wall after'));
    source.fakes.fileSystem.files.set(getUriOfContent(source, 'plan 1'), strToU8('plan X'));
    expect(await restoreArchiveBytes(source, archive)).toMatchObject({
      status: 'already_present',
      projectId,
      repairedFileCount: 2,
    });
    expect(readStoredFiles(source)).toEqual(expectedFiles);
  });

  it('does not count a file as missing that only the archive lacks', async () => {
    const { source, target, projectId, archive } = await createArchiveScenario();
    await restoreArchiveBytes(target, archive);
    source.fakes.fileSystem.files.delete(getUriOfContent(source, 'plan 1'));
    const result = await restoreArchiveBytes(target, await createArchiveBytes(source, projectId));
    expect(result).toMatchObject({ status: 'already_present', missingFileCount: 0 });
  });

  it('creates one project from two concurrent restores', async () => {
    const { target, archive } = await createArchiveScenario();
    const results = await Promise.all([
      restoreArchiveBytes(target, archive),
      restoreArchiveBytes(target, archive),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['restored', 'already_present']);
  });
});

describe('when the project is present and different', () => {
  /** `target` holds the open project; `closedArchive` holds it closed. */
  async function createDifferentProject() {
    const { source, target, projectId, archive } = await createArchiveScenario();
    await restoreArchiveBytes(target, archive);
    await closeProject(source.services, projectId);
    const closedArchive = await createArchiveBytes(source, projectId);
    return { source, target, projectId, archive, closedArchive };
  }

  it('leaves the existing project unchanged', async () => {
    const { target, projectId, closedArchive } = await createDifferentProject();
    const expectedRows = await readRows(target, projectId);
    const result = await restoreArchiveBytes(target, closedArchive);
    expect(result.status).toBe('restored_separately');
    expect(await readRows(target, projectId)).toEqual(expectedRows);
  });

  it('keeps the status and the snapshot payloads in the separate project', async () => {
    const { source, target, projectId, closedArchive } = await createDifferentProject();
    const result = await restoreArchiveBytes(target, closedArchive);
    const { snapshots } = await readRows(source, projectId);
    expect(await readRows(target, result.projectId)).toMatchObject({
      project: { name: 'Maple Street House', status: 'closed' },
      snapshots: snapshots.map(({ payloadJson }) => ({ payloadJson })),
    });
  });

  it('recognizes the separate project on a second restore', async () => {
    const { target, closedArchive } = await createDifferentProject();
    const { projectId } = await restoreArchiveBytes(target, closedArchive);
    const result = await restoreArchiveBytes(target, closedArchive);
    expect(result).toMatchObject({ status: 'already_present', projectId });
  });

  it('creates another project when the separate one was edited', async () => {
    const { source, archive } = await createDifferentProject();
    const { projectId } = await restoreArchiveBytes(source, archive);
    const fields = { name: 'Renamed', site: '', client: '', notes: '' };
    await updateProject(source.services, { projectId, fields });
    await restoreArchiveBytes(source, archive);
    expect(await selectRows(source, 'SELECT id FROM projects')).toHaveLength(3);
  });
});

describe('with several archives', () => {
  it('gives the record ID to the newest generation, whatever the order', async () => {
    const { source, target, projectId, docTypeId, archive } = await createArchiveScenario();
    await seedDraft(source, docTypeId);
    const newerArchive = await createArchiveBytes(source, projectId);
    const inspections = await inspectArchiveBytes(target, archive, newerArchive);
    expect(await restoreArchives(target.services, { inspections })).toMatchObject([
      { fileName: 'backup-1.zip', status: 'restored_separately' },
      { fileName: 'backup-2.zip', status: 'restored', projectId },
    ]);
  });

  it('gives the record ID to an older generation when the newest is damaged', async () => {
    const { source, target, projectId, docTypeId, archive } = await createArchiveScenario();
    await seedDraft(source, docTypeId);
    const damagedArchive = editArchive(await createArchiveBytes(source, projectId), (files) => {
      files['data/documents/01_Drawings/v004_Draft_plan.pdf'] = strToU8('plan X');
    });
    const inspections = await inspectArchiveBytes(target, archive, damagedArchive);
    expect(await restoreArchives(target.services, { inspections })).toMatchObject([
      { status: 'restored', projectId },
      { status: 'failed', error: { code: 'archive_hash_mismatch' } },
    ]);
  });

  it('keeps the finished projects and nothing else after a cancellation', async () => {
    const { source, target, archive } = await createArchiveScenario();
    const annex = await seedProject(source, { name: 'Annex' });
    const annexArchive = await createArchiveBytes(source, annex.projectId);
    const inspections = await inspectArchiveBytes(target, annexArchive, archive, archive);
    const options = { inspections, ...cancelAtProgress(0.4) };
    const results = await restoreArchives(target.services, options);
    expect(results.map(({ status }) => status)).toEqual(['restored', 'cancelled', 'cancelled']);
    expect(await selectRows(target, 'SELECT name FROM projects')).toEqual([{ name: 'Annex' }]);
    expect(target.fakes.fileSystem.listFileUris()).toEqual([]);
  });
});

it('fails with storage_full before it extracts a file', async () => {
  const { target, archive } = await createArchiveScenario();
  target.fakes.fileSystem.capacityBytes = 1024 * 1024;
  const onProgress = jest.fn();
  const result = await restoreArchiveBytes(target, archive, { onProgress });
  expect(result).toMatchObject({ status: 'failed', error: { code: 'storage_full' } });
  expect(onProgress).not.toHaveBeenCalled();
});

it('fails when a file that it shares with another project is deleted meanwhile', async () => {
  const { source, draftId, archive } = await createArchiveScenario();
  let deletion: Promise<void> | undefined;
  const onProgress = () => (deletion ??= deleteDraft(source.services, draftId));
  const result = await restoreArchiveBytes(source, archive, { onProgress });
  expect(result).toMatchObject({ status: 'failed', error: { code: 'io_failed' } });
  expect(await selectRows(source, 'SELECT id FROM projects')).toHaveLength(1);
});

it.each([
  ['disk I/O error', /^(io_failed|file_unreadable)$/],
  ['ENOSPC', /^storage_full$/],
])('changes nothing when any operation fails with "%s"', async (message, codePattern) => {
  const { target: reference, archive } = await createArchiveScenario();
  const pattern = /openFor|readBytes|writeBytes|hashFile|moveFile|INSERT|commit/;
  reference.fakes.faults.operations.length = 0;
  await restoreArchiveBytes(reference, archive);
  const operations = reference.fakes.faults.operations.filter((name) => pattern.test(name));
  expect(operations.length).toBeGreaterThan(50);
  const target = await createTestContext();
  const initialState = await readStorageState(target);
  for (const skipCount of operations.keys()) {
    target.fakes.faults.failOperation(pattern, message, { skipCount });
    expect((await restoreArchiveBytes(target, archive)).error.code).toMatch(codePattern);
    expect(await readStorageState(target)).toEqual(initialState);
    expect(listTemporaryUris(target)).toEqual([]);
  }
});
