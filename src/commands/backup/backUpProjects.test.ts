import { strToU8 } from 'fflate';
import {
  cancelAtProgress,
  createArchiveScenario,
  getUriOfContent,
  listTemporaryUris,
} from '../../../tests/support/archiveSupport';
import { seedDraft, seedProject } from '../../../tests/support/builders';
import type { TestContext } from '../../../tests/support/testContext';
import { findBackupStatus } from '../../database/projectBackups';
import { backUpProjects } from './backUpProjects';

async function runBackup({ services }: TestContext, projectIds: string[], options = {}) {
  const directory = await services.directoryPicker.pickDirectory();
  return backUpProjects(services, { projectIds, directory, language: 'en', ...options });
}

function listSavedFiles({ fakes }: TestContext) {
  return [...fakes.directoryPicker.savedFiles.values()];
}

it('saves the archive into the directory and deletes the temporary copy', async () => {
  const { source, projectId, archive } = await createArchiveScenario();
  expect(await runBackup(source, [projectId])).toMatchObject([
    { projectId, projectName: 'Maple Street House', status: 'saved', missingFileCount: 0 },
  ]);
  expect(listSavedFiles(source)).toEqual([archive]);
  expect(listTemporaryUris(source)).toEqual([]);
});

it('records the time of the backup', async () => {
  const { source, projectId } = await createArchiveScenario();
  source.fakes.clock.timestamp = '2027-02-01T08:00:00+09:00';
  await runBackup(source, [projectId]);
  expect(await findBackupStatus(source.fakes.database, projectId)).toEqual({
    savedAt: '2027-02-01T08:00:00+09:00',
    hasChanged: false,
    missingFileCount: 0,
  });
});

it('marks a project that changed while its archive was saved', async () => {
  const { source, projectId, docTypeId } = await createArchiveScenario();
  const directory = {
    name: 'Documents',
    listFileNames: async () => [],
    saveFile: () => seedDraft(source, docTypeId),
  };
  await runBackup(source, [projectId], { directory });
  expect(await findBackupStatus(source.fakes.database, projectId)).toMatchObject({
    hasChanged: true,
  });
});

describe('an unchanged project', () => {
  async function createBackedUpProject() {
    const scenario = await createArchiveScenario();
    await runBackup(scenario.source, [scenario.projectId]);
    scenario.source.fakes.faults.operations.length = 0;
    return scenario;
  }

  it('is skipped without reading a stored file', async () => {
    const { source, projectId } = await createBackedUpProject();
    expect(await runBackup(source, [projectId])).toMatchObject([{ status: 'unchanged' }]);
    expect(source.fakes.faults.operations.join('\n')).not.toContain('/store/');
  });

  it('is skipped after a change of language', async () => {
    const { source, projectId } = await createBackedUpProject();
    const results = await runBackup(source, [projectId], { language: 'ja' });
    expect(results).toMatchObject([{ status: 'unchanged' }]);
  });

  it('is skipped when the saved archive holds a file that is missing now', async () => {
    const { source, projectId } = await createBackedUpProject();
    source.fakes.fileSystem.files.delete(getUriOfContent(source, 'plan 1'));
    const results = await runBackup(source, [projectId]);
    expect(results).toMatchObject([{ status: 'unchanged', missingFileCount: 0 }]);
  });

  it('is skipped when the directory reports a decomposed name', async () => {
    const { source } = await createArchiveScenario();
    const { projectId } = await seedProject(source, { name: 'グリーンビル' });
    const [{ fileName }] = await runBackup(source, [projectId]);
    const { savedFiles } = source.fakes.directoryPicker;
    savedFiles.set(fileName.normalize('NFD'), savedFiles.get(fileName));
    savedFiles.delete(fileName);
    expect(await runBackup(source, [projectId])).toMatchObject([{ status: 'unchanged' }]);
  });

  it('gets a new backup time', async () => {
    const { source, projectId } = await createBackedUpProject();
    source.fakes.clock.timestamp = '2027-03-01T08:00:00+09:00';
    await runBackup(source, [projectId]);
    expect(await findBackupStatus(source.fakes.database, projectId)).toMatchObject({
      savedAt: '2027-03-01T08:00:00+09:00',
    });
  });
});

it('keeps the earlier archive when the project has changed', async () => {
  const { source, projectId, docTypeId, archive } = await createArchiveScenario();
  await runBackup(source, [projectId]);
  await seedDraft(source, docTypeId);
  expect(await runBackup(source, [projectId])).toMatchObject([{ status: 'saved' }]);
  expect(listSavedFiles(source)).toEqual([archive, expect.anything()]);
});

describe('after a backup with a missing file', () => {
  async function createIncompleteBackup() {
    const scenario = await createArchiveScenario();
    scenario.source.fakes.fileSystem.files.delete(getUriOfContent(scenario.source, 'plan 1'));
    await runBackup(scenario.source, [scenario.projectId]);
    return scenario;
  }

  it('skips the project while the file is still missing', async () => {
    const { source, projectId } = await createIncompleteBackup();
    const results = await runBackup(source, [projectId]);
    expect(results).toMatchObject([{ status: 'unchanged', missingFileCount: 1 }]);
  });

  it('saves a new archive once the file is back', async () => {
    const { source, projectId } = await createIncompleteBackup();
    source.fakes.fileSystem.files.set(getUriOfContent(source, 'plan 1'), strToU8('plan 1'));
    const results = await runBackup(source, [projectId]);
    expect(results).toMatchObject([{ status: 'saved', missingFileCount: 0 }]);
  });
});

it('continues with the next project after a failure', async () => {
  const { source, projectId } = await createArchiveScenario();
  const second = await seedProject(source, { name: 'Annex' });
  source.fakes.faults.failOperation(/directory\.saveFile/);
  expect(await runBackup(source, [projectId, second.projectId])).toMatchObject([
    { projectName: 'Maple Street House', status: 'failed', error: { code: 'io_failed' } },
    { projectName: 'Annex', status: 'saved' },
  ]);
});

it('reports the remaining projects as cancelled', async () => {
  const { source, projectId } = await createArchiveScenario();
  const first = await seedProject(source, { name: 'Annex' });
  const last = await seedProject(source, { name: 'Garage' });
  const projectIds = [first.projectId, projectId, last.projectId];
  expect(await runBackup(source, projectIds, cancelAtProgress(0.5))).toMatchObject([
    { projectName: 'Annex', status: 'saved' },
    { projectName: 'Maple Street House', status: 'cancelled' },
    { projectName: 'Garage', status: 'cancelled' },
  ]);
  expect(listSavedFiles(source)).toHaveLength(1);
});

it.each([
  ['disk I/O error', 'io_failed'],
  ['ENOSPC', 'storage_full'],
])('saves and records nothing when any read or write fails with "%s"', async (message, code) => {
  const { source, projectId } = await createArchiveScenario();
  const { faults, database } = source.fakes;
  const pattern = /openFor|readBytes|writeBytes/;
  // The scenario has written one archive, and nothing else opens a handle.
  const operationCount = faults.operations.filter((operation) => pattern.test(operation)).length;
  expect(operationCount).toBeGreaterThan(50);
  for (let skipCount = 0; skipCount < operationCount; skipCount += 1) {
    faults.failOperation(pattern, message, { skipCount });
    const results = await runBackup(source, [projectId]);
    expect(results).toMatchObject([{ status: 'failed', error: { code } }]);
  }
  expect(await findBackupStatus(database, projectId)).toBeNull();
  expect([...listSavedFiles(source), ...listTemporaryUris(source)]).toEqual([]);
});
