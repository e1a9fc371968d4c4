import { backUpProjects } from '../../src/commands/backup/backUpProjects';
import { createProjectArchive } from '../../src/commands/backup/createProjectArchive';
import { pickDirectory } from '../../src/commands/pickDirectory';
import { closeProject } from '../../src/commands/projects';
import { inspectArchives } from '../../src/commands/restore/inspectArchives';
import { restoreArchives } from '../../src/commands/restore/restoreArchives';
import { createArchiveBytes, pickArchives } from '../support/archiveSupport';
import { seedConfirmedVersion, seedPhotoPair, seedProject } from '../support/builders';
import { createTestContext, type TestContext } from '../support/testContext';
import type { CommandCase } from './commandCase';

/** Its document is shared with the fixture's project, and its photo is not. */
async function seedClosedProject(context: TestContext) {
  const { projectId, docTypeId } = await seedProject(context);
  const versionId = await seedConfirmedVersion(context, docTypeId, { content: 'abc' });
  await seedPhotoPair(context, versionId, { after: null });
  await closeProject(context.services, projectId);
  return projectId;
}

/** These commands return their failures. This rethrows the failure of the only result. */
function unwrapResult([result]: any[]) {
  if ('error' in result) {
    throw result.error;
  }
  return result;
}

export const ARCHIVE_CASES: CommandCase[] = [
  {
    name: 'createProjectArchive',
    async prepareCommand(_fixture, context) {
      const projectId = await seedClosedProject(context);
      return ({ services }) => createProjectArchive(services, { projectId, language: 'en' });
    },
  },
  {
    name: 'backUpProjects',
    async prepareCommand(_fixture, context) {
      const projectIds = [await seedClosedProject(context)];
      return async ({ services }) => {
        const directory = (await pickDirectory(services))!;
        unwrapResult(await backUpProjects(services, { projectIds, directory, language: 'en' }));
      };
    },
    keepsSavedFile: true,
  },
  {
    name: 'inspectArchives and restoreArchives',
    async prepareCommand() {
      const source = await createTestContext({ idSeed: 'source' });
      const archive = await createArchiveBytes(source, await seedClosedProject(source));
      return async (context) => {
        const pickedFiles = pickArchives(context, [archive]);
        const inspection = unwrapResult(await inspectArchives(context.services, { pickedFiles }));
        unwrapResult(await restoreArchives(context.services, { inspections: [inspection] }));
      };
    },
    ioErrorCodes: ['file_unreadable', 'io_failed'],
  },
];
