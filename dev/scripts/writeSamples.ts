import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createProjectArchive } from '../../src/commands/backup/createProjectArchive';
import { SAMPLE_RECORDS, writeRecordHtml, type WrittenRecord } from '../print/sampleRecords';

const ARCHIVED_RECORD_NAME = 'record-ja';

async function writeArchive(
  { services, projectId }: WrittenRecord,
  archivePath: string,
): Promise<void> {
  const { language } = SAMPLE_RECORDS[ARCHIVED_RECORD_NAME];
  const { file } = await createProjectArchive(services, { projectId, language });
  await copyFile(file.uri, archivePath);
  console.log(archivePath);
}

async function writeSamples(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'samples-'));
  try {
    for (const [name, sampleRecord] of Object.entries(SAMPLE_RECORDS)) {
      const htmlPath = path.join(outputDirectory, `${name}.html`);
      const record = await writeRecordHtml(sampleRecord, path.join(dataDirectory, name), htmlPath);
      console.log(`${htmlPath} (${record.pdfExport.pageCount} pages)`);
      if (name === ARCHIVED_RECORD_NAME) {
        await writeArchive(record, path.join(outputDirectory, 'archive.zip'));
      }
    }
  } finally {
    await rm(dataDirectory, { recursive: true });
  }
}

const { values } = parseArgs({ options: { 'output-directory': { type: 'string' } } });
if (values['output-directory']) {
  void writeSamples(values['output-directory']);
} else {
  console.error('Usage: npm run samples -- --output-directory DIR');
  process.exitCode = 2;
}
