import { copyFile } from 'node:fs/promises';
import { exportPdf, type PdfExport } from '../../src/commands/exportPdf';
import { startApp } from '../../src/commands/startApp';
import type { Language } from '../../src/domain/settings';
import type { Services } from '../../src/services/services';
import { createSeededIdGenerator } from '../fakes/fakeDevice';
import { createNodePlatform } from '../node/createNodePlatform';
import { renderJpeg } from '../node/renderJpeg';
import { createSampleProjects } from '../sample-data/createSampleProjects';
import type { SampleContext } from '../sample-data/sampleBuilders';
import { createStressProject } from '../sample-data/stressProject';

export interface SampleRecord {
  language: Language;
  /** Resolves to the ID of the project to export. */
  createProject: (context: SampleContext) => Promise<string>;
}

export interface WrittenRecord {
  services: Services;
  projectId: string;
  pdfExport: PdfExport;
}

function defineMainRecord(language: Language): SampleRecord {
  return {
    language,
    createProject: async (context) => (await createSampleProjects(context, language)).mainProjectId,
  };
}

export const SAMPLE_RECORDS = {
  'record-en': defineMainRecord('en'),
  'record-ja': defineMainRecord('ja'),
  'record-stress': { language: 'en', createProject: createStressProject },
} satisfies Record<string, SampleRecord>;

/** Builds the project in `dataDirectory`, and writes the HTML that the printer received to `htmlPath`. */
export async function writeRecordHtml(
  { language, createProject }: SampleRecord,
  dataDirectory: string,
  htmlPath: string,
): Promise<WrittenRecord> {
  const { platformServices, clock } = await createNodePlatform(dataDirectory);
  const generateId = createSeededIdGenerator(language);
  const { services } = await startApp({ ...platformServices, generateId });
  const projectId = await createProject({ services, clock, renderJpeg });
  const pdfExport = await exportPdf(services, { projectId, language });
  await copyFile(pdfExport.file.uri, htmlPath);
  return { services, projectId, pdfExport };
}
