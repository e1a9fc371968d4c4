import {
  createArchiveBytes,
  getUriOfContent,
  inspectArchiveBytes,
  readRows,
} from '../../../tests/support/archiveSupport';
import { seedConfirmedVersion, seedProject } from '../../../tests/support/builders';
import { createTestContext, selectRows } from '../../../tests/support/testContext';
import { restoreArchives } from './restoreArchives';

/** v1 is backed up, v2 is confirmed, and then the file of v1 is lost. */
async function createLostFileScenario() {
  const context = await createTestContext();
  const { projectId, docTypeId } = await seedProject(context);
  await seedConfirmedVersion(context, docTypeId, { content: 'first' });
  const olderArchive = await createArchiveBytes(context, projectId);
  await seedConfirmedVersion(context, docTypeId, { content: 'second' });
  context.fakes.fileSystem.files.delete(getUriOfContent(context, 'first'));
  return { context, projectId, olderArchive };
}

async function repairFromArchive(context, archive) {
  const repairSources = await inspectArchiveBytes(context, archive);
  return restoreArchives(context.services, { inspections: [], repairSources });
}

it('an inspection counts the lost files that an older archive holds', async () => {
  const { context, olderArchive } = await createLostFileScenario();
  expect(await inspectArchiveBytes(context, olderArchive)).toMatchObject([
    { status: 'different', repairableFileCount: 1 },
  ]);
});

it('an older archive returns a lost file', async () => {
  const { context, olderArchive } = await createLostFileScenario();
  expect(await repairFromArchive(context, olderArchive)).toMatchObject([
    { status: 'already_present', repairedFileCount: 1, missingFileCount: 0 },
  ]);
  expect(context.fakes.fileSystem.files.has(getUriOfContent(context, 'first'))).toBe(true);
});

it('returning a lost file changes no record', async () => {
  const { context, projectId, olderArchive } = await createLostFileScenario();
  const rows = await readRows(context, projectId);
  await repairFromArchive(context, olderArchive);
  expect(await readRows(context, projectId)).toEqual(rows);
  expect(await selectRows(context, 'SELECT id FROM projects')).toEqual([{ id: projectId }]);
});

it('on a new phone, an older archive supplies the file that the newest one lacks', async () => {
  const { context, projectId, olderArchive } = await createLostFileScenario();
  const target = await createTestContext({ idSeed: 'target' });
  const newerArchive = await createArchiveBytes(context, projectId);
  const [older, newer] = await inspectArchiveBytes(target, olderArchive, newerArchive);
  expect(older).toMatchObject({ status: 'different', repairableFileCount: 1 });
  await restoreArchives(target.services, { inspections: [newer], repairSources: [older] });
  expect(target.fakes.fileSystem.files.has(getUriOfContent(target, 'first'))).toBe(true);
});
