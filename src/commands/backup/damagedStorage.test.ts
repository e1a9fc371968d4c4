import { getUriOfContent } from '../../../tests/support/archiveSupport';
import { seedConfirmedVersion, seedProject } from '../../../tests/support/builders';
import { createTestContext } from '../../../tests/support/testContext';
import { getVersion } from '../../database/versions';
import { listProjectBackups } from '../../queries/listProjectBackups';
import { exportStoredFile } from '../exportFiles';
import { backUpProjects } from './backUpProjects';
import { createProjectArchive } from './createProjectArchive';

const CONTENT = 'a'.repeat(50_000);

async function createScenario() {
  const context = await createTestContext();
  const { projectId, docTypeId } = await seedProject(context);
  const versionId = await seedConfirmedVersion(context, docTypeId, { content: CONTENT });
  const version = await getVersion(context.fakes.database, versionId);
  async function backUpProject() {
    const directory = await context.services.directoryPicker.pickDirectory();
    const options = { projectIds: [projectId], directory, language: 'en' };
    return (await backUpProjects(context.services, options))[0];
  }
  return { ...context, context, projectId, version, backUpProject };
}

it.each([0, 25_000])('an archive cut to %d bytes is saved again beside it', async (byteCount) => {
  const { fakes, backUpProject } = await createScenario();
  const { fileName } = await backUpProject();
  fakes.directoryPicker.savedFiles.set(fileName, new Uint8Array(byteCount));
  expect(await backUpProject()).toMatchObject({
    status: 'saved',
    fileName: fileName.replace('House_', 'House (2)_'),
  });
});

it('the replacement of a truncated archive is recognized by the next backup', async () => {
  const { fakes, backUpProject } = await createScenario();
  fakes.directoryPicker.savedFiles.set((await backUpProject()).fileName, new Uint8Array());
  await backUpProject();
  expect(await backUpProject()).toMatchObject({ status: 'unchanged' });
});

it.each(['._', '.trashed-1800000000-'])('a file named %s… is not a backup', async (prefix) => {
  const { fakes, backUpProject } = await createScenario();
  const { savedFiles } = fakes.directoryPicker;
  const { fileName } = await backUpProject();
  savedFiles.set(prefix + fileName, savedFiles.get(fileName));
  savedFiles.delete(fileName);
  expect(await backUpProject()).toMatchObject({ status: 'saved', fileName });
});

it('a stored file that cannot be read is recorded as missing', async () => {
  const { fakes, backUpProject } = await createScenario();
  fakes.faults.failOperation(/hashFile .*\/store\//, 'EIO', { applyCount: Infinity });
  expect(await backUpProject()).toMatchObject({ status: 'saved', missingFileCount: 1 });
});

it('the status of an incomplete backup counts its missing files', async () => {
  const { context, services, fakes, backUpProject } = await createScenario();
  fakes.fileSystem.files.delete(getUriOfContent(context, CONTENT));
  await backUpProject();
  expect(await listProjectBackups(services)).toMatchObject([
    { backupStatus: { missingFileCount: 1 } },
  ]);
});

it('a corrupt file of the right size is not passed to another app', async () => {
  const { context, services, fakes, version } = await createScenario();
  fakes.fileSystem.files.set(getUriOfContent(context, CONTENT), new Uint8Array(CONTENT.length));
  await expect(exportStoredFile(services, version)).rejects.toMatchObject({ code: 'file_corrupt' });
});

it.each([
  [
    'an archive',
    ({ services, projectId }) => createProjectArchive(services, { projectId, language: 'en' }),
  ],
  ['a document', ({ services, version }) => exportStoredFile(services, version)],
])('sharing %s twice keeps one temporary copy', async (_name, exportFile) => {
  const scenario = await createScenario();
  const { fileSystem } = scenario.fakes;
  await exportFile(scenario);
  await exportFile(scenario);
  expect(fileSystem.listFileUris(fileSystem.getCacheUri('exports'))).toHaveLength(1);
});
