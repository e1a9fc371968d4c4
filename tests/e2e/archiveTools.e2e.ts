import { spawnSync } from 'node:child_process';
import { readdir, readFile, rm } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import { createProjectArchive } from '../../src/commands/backup/createProjectArchive';
import { confirmVersion } from '../../src/commands/confirmVersion';
import { closeProject } from '../../src/commands/projects';
import { readProjectRows } from '../../src/database/projectRows';
import { getStoredFileUri } from '../../src/storage/fileStore';
import {
  addDraft,
  addPhotoPair,
  addProject,
  restoreArchiveFile,
  startNodeApp,
} from '../support/archiveNodeApp';

const HOSTILE_FILE_NAMES = [
  '仕様書修正_20180201.pdf',
  '図面 #2 100%20.pdf',
  '断熱100%.txt',
  `${'図'.repeat(83)}.pdf`,
  'ガス設備.pdf'.normalize('NFD'),
  '../../escape\\..\\name.pdf',
  'line\r\nbreak\u2028\u0085.txt',
  '$HOME ~root *?.txt',
  'vms;1',
  'CON',
  '🏠 trailing\u3000. ',
];

function getOutputPath(...segments: string[]) {
  return test.info().outputPath(...segments);
}

/** Runs a tool from `PATH`, asserts that it succeeds, and returns its output. */
function runTool(command: string, parameters: string[], cwd?: string) {
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  const result = spawnSync(command, parameters, { cwd, env, encoding: 'utf8' });
  const output = `${result.error ?? ''}${result.stdout}${result.stderr}`;
  expect(result.status, output).toBe(0);
  return output;
}

async function createHostileProject() {
  const services = await startNodeApp(getOutputPath('source'));
  const docTypeNames = ['意匠図: A/B 100%', '..', '計'.repeat(50)];
  const { projectId, docTypeIds } = await addProject(services, '棟'.repeat(100), docTypeNames);
  for (const fileName of HOSTILE_FILE_NAMES) {
    await addDraft(services, docTypeIds[0], fileName, `content of ${fileName}`.repeat(5000));
  }
  const workbook = zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') });
  await addDraft(services, docTypeIds[1], 'set.zip', zipSync({ 'a.xlsx': workbook }, { level: 0 }));
  const versionId = await addDraft(services, docTypeIds[2], '計算書.xlsx', workbook);
  await addPhotoPair(services, versionId);
  await confirmVersion(services, versionId);
  await closeProject(services, projectId);
  return { services, projectId, rows: await readProjectRows(services.database, projectId) };
}

/** Returns the number of payload files that `sha256sum` verified. */
function validateWithTools(archivePath: string) {
  const bagDirectory = getOutputPath('bag');
  expect(runTool('unzip', ['-t', archivePath])).toContain('No errors detected');
  runTool('unzip', ['-q', archivePath, '-d', bagDirectory]);
  expect(runTool('bagit.py', ['--validate', bagDirectory])).toContain('is valid');
  runTool('sha256sum', ['--strict', '-c', 'tagmanifest-sha256.txt'], bagDirectory);
  const output = runTool('sha256sum', ['--strict', '-c', 'manifest-sha256.txt'], bagDirectory);
  return output.match(/: OK$/gm)?.length;
}

for (const language of ['en', 'ja'] as const) {
  test(`unzip, sha256sum and bagit.py accept an archive in language ${language}`, async () => {
    const { services, projectId } = await createHostileProject();
    const { file } = await createProjectArchive(services, { projectId, language });
    expect(validateWithTools(file.uri)).toBe(18);
  });
}

test('the tools accept an archive with a missing file', async () => {
  const { services, projectId, rows } = await createHostileProject();
  await rm(getStoredFileUri(services.fileSystem, rows.versions[0].sha256));
  const { file } = await createProjectArchive(services, { projectId, language: 'ja' });
  expect(validateWithTools(file.uri)).toBe(17);
});

test('unzip lists a Japanese name unchanged', async () => {
  const { services, projectId } = await createHostileProject();
  const { file } = await createProjectArchive(services, { projectId, language: 'ja' });
  expect(runTool('unzip', ['-Z1', file.uri]).split('\n')).toContain(
    'data/図書/01_意匠図_ A_B 100_/v001_下書き_仕様書修正_20180201.pdf',
  );
});

test('the archive has the same bytes in every time zone', async () => {
  const { services, projectId } = await createHostileProject();
  const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const hashes = new Set<string>();
  try {
    for (const timeZone of ['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
      process.env.TZ = timeZone;
      const { file } = await createProjectArchive(services, { projectId, language: 'en' });
      hashes.add(await services.fileSystem.hashFile(file.uri));
    }
  } finally {
    process.env.TZ = initialTimeZone;
  }
  expect(hashes.size).toBe(1);
});

for (const [variant, zipOption] of [
  ['deflate', '-9'],
  ['ZIP64 headers', '-fz'],
  ['data descriptors', '-fd'],
]) {
  test(`an archive that zip packed again with ${variant} restores`, async () => {
    const { services, projectId, rows } = await createHostileProject();
    const { file } = await createProjectArchive(services, { projectId, language: 'ja' });
    runTool('unzip', ['-q', file.uri, '-d', getOutputPath('展開')]);
    runTool('zip', ['-qr', zipOption, 'repacked.zip', '展開'], getOutputPath());

    const target = await startNodeApp(getOutputPath('target'));
    const result = await restoreArchiveFile(target, getOutputPath('repacked.zip'));

    expect(result).toMatchObject({ status: 'restored', missingFileCount: 0 });
    expect(await readProjectRows(target.database, projectId)).toEqual(rows);
    for (const fileName of await readdir(services.fileSystem.getDocumentUri('store'))) {
      const expected = await readFile(services.fileSystem.getDocumentUri('store', fileName));
      const actual = await readFile(target.fileSystem.getDocumentUri('store', fileName));
      expect(actual.equals(expected), fileName).toBe(true);
    }
  });
}
