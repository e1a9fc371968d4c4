import { createProjectArchive } from '../../../src/commands/backup/createProjectArchive';
import { startApp } from '../../../src/commands/startApp';
import type { Language } from '../../../src/domain/settings';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import type { FakeFile } from '../../fakes/fakePickers';
import { renderJpeg } from '../../node/renderJpeg';
import { createSampleProjects } from '../../sample-data/createSampleProjects';
import { enqueueDocuments } from './standIns';
import type { Step } from './step';

const archiveCache: Partial<Record<Language, Promise<FakeFile[]>>> = {};

async function createArchives(language: Language): Promise<FakeFile[]> {
  const { platformServices, fakes } = await createFakePlatform({ idSeed: 'other-phone' });
  const { services } = await startApp(platformServices);
  const context = { services, clock: fakes.clock, renderJpeg };
  const { mainProjectId, closedProjectId } = await createSampleProjects(context, language);
  const archives: FakeFile[] = [];
  for (const projectId of [mainProjectId, closedProjectId]) {
    const { file } = await createProjectArchive(services, { projectId, language });
    archives.push({ fileName: file.fileName, content: fakes.fileSystem.readFile(file.uri) });
  }
  return archives;
}

/** Queues the archives of two projects from another phone on the document picker. */
export function enqueueNewArchives(language: Language): Step {
  return async (page) => {
    const archives = await (archiveCache[language] ??= createArchives(language));
    await enqueueDocuments(...archives)(page);
  };
}

/** Queues the first `archiveCount` archives that the app has saved on the document picker. */
export function enqueueSavedArchives(archiveCount: number): Step {
  return (page) =>
    page.evaluate((archiveCount) => {
      const { directoryPicker, documentPicker } = preview.fakes;
      const entries = [...directoryPicker.savedFiles].slice(0, archiveCount);
      documentPicker.enqueueSelection(
        ...entries.map(([fileName, content]) => ({ fileName, content })),
      );
    }, archiveCount);
}
