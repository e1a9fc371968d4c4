import { startApp } from '../../src/commands/startApp';
import { readProjectRows } from '../../src/database/projectRows';
import { AppError } from '../../src/domain/errors';
import type { ProjectRows } from '../../src/domain/projectRows';
import { resolveLanguage, type Language } from '../../src/domain/settings';
import type { Services } from '../../src/services/services';
import { getStoredFileUri } from '../../src/storage/fileStore';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { createLargeDataset } from '../sample-data/createLargeDataset';
import { createSampleProjects, type SampleProjectIds } from '../sample-data/createSampleProjects';
import * as sampleDocuments from '../sample-data/documents/sampleDocuments';
import { createPhotoSvg } from '../sample-data/photos/createPhotoSvg';
import * as sampleBuilders from '../sample-data/sampleBuilders';
import type { PreviewOptions } from './previewOptions';
import { createBrowserServices } from './services/createBrowserServices';
import { renderJpeg } from './services/images';

export const RESTART_EVENT_TYPE = 'preview-restart';

const builders = { ...sampleBuilders, ...sampleDocuments, createPhotoSvg };

/** The interface through which a script or the browser console controls the preview. */
export interface Preview extends FakePlatform {
  language: Language;
  /** Shares the app's storage but not its query cache, so call `restartApp` after a write. */
  services: Services;
  /** The first argument of the functions in `builders` that write data. */
  sampleContext: sampleBuilders.SampleContext;
  builders: typeof builders;
  /** Null unless the scenario is `sample`. */
  sampleProjectIds: SampleProjectIds | null;
  AppError: typeof AppError;
  readProjectRows(projectId: string): Promise<ProjectRows>;
  /** Returns the file's key in `fakes.fileSystem.files`. */
  getStoredFileUri(sha256: string): string;
  readStoredFile(sha256: string): Uint8Array;
  /** Remounts the app on the same storage. */
  restartApp(): void;
}

declare global {
  var preview: Preview;
  /** Awaited after the scenario is seeded and before the app mounts. */
  var configurePreview: ((preview: Preview) => unknown) | undefined;
}

async function seedScenario(
  context: sampleBuilders.SampleContext,
  scenario: PreviewOptions['scenario'],
  language: Language,
): Promise<SampleProjectIds | null> {
  switch (scenario) {
    case 'sample':
      return createSampleProjects(context, language);
    case 'large':
      await createLargeDataset(context, {
        projectCount: 1000,
        versionsPerProject: 3,
        longHistoryVersionCount: 500,
        photoPairCount: 300,
        language,
      });
      return null;
    case 'empty':
      return null;
  }
}

/** Creates a simulated phone that holds the data of `options.scenario`. */
export async function createPreview(options: PreviewOptions): Promise<Preview> {
  const browserLanguageCodes = navigator.languages.map((tag) => tag.replace(/-.*/, ''));
  const language = resolveLanguage(options.language ?? 'system', browserLanguageCodes);
  const { platformServices, fakes } = await createFakePlatform({
    createOverrides: (baseFakes) => createBrowserServices(baseFakes, options),
  });
  fakes.device.languageCodes = [language];
  const { services } = await startApp({ ...platformServices, clock: fakes.clock });
  const sampleContext = { services, clock: fakes.clock, renderJpeg };
  const sampleProjectIds = await seedScenario(sampleContext, options.scenario, language);
  // Scripts inspect the operations of the app, not those of seeding.
  fakes.faults.operations.length = 0;
  return {
    platformServices,
    fakes,
    language,
    services,
    sampleContext,
    builders,
    sampleProjectIds,
    AppError,
    readProjectRows: (projectId) => readProjectRows(fakes.database, projectId),
    getStoredFileUri: (sha256) => getStoredFileUri(fakes.fileSystem, sha256),
    readStoredFile: (sha256) =>
      fakes.fileSystem.readFile(getStoredFileUri(fakes.fileSystem, sha256)),
    restartApp: () => window.dispatchEvent(new Event(RESTART_EVENT_TYPE)),
  };
}
