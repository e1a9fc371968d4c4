import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { strToU8, unzipSync } from 'fflate';
import {
  cancelAtProgress,
  createArchiveBytes,
  createArchiveScenario,
  decodeText,
  getUriOfContent,
  hashContent,
  listTemporaryUris,
  restoreArchiveBytes,
} from '../../../tests/support/archiveSupport';
import { findBackupStatus } from '../../database/projectBackups';
import { createProjectArchive } from './createProjectArchive';

describe('the bag', () => {
  it('holds every version and photo under a path that shows type, number and state', async () => {
    const { archive } = await createArchiveScenario();
    expect(Object.keys(unzipSync(archive))).toEqual([
      'bagit.txt',
      'bag-info.txt',
      'README.txt',
      'manifest-sha256.txt',
      'tagmanifest-sha256.txt',
      'data/project.json',
      'data/register.csv',
      'data/photos.csv',
      'data/documents/01_Drawings/v001_Superseded_plan.pdf',
      'data/documents/01_Drawings/v002_Confirmed_plan.pdf',
      'data/documents/01_Drawings/v004_Draft_plan.pdf',
      'data/documents/02_Calculations/v001_Confirmed_エネルギー計算.xlsx',
      'data/photos/01_Drawings/v001_Superseded_001-1_Before.jpg',
      'data/photos/01_Drawings/v001_Superseded_001-2_After.jpg',
      'data/photos/01_Drawings/v002_Confirmed_002-1_Before.jpg',
      'data/photos/01_Drawings/v002_Confirmed_002-2_After.jpg',
      'data/photos/01_Drawings/v004_Draft_003-1_Before.jpg',
    ]);
  });

  it('uses Japanese paths in a Japanese archive', async () => {
    const { source, projectId } = await createArchiveScenario();
    const paths = Object.keys(unzipSync(await createArchiveBytes(source, projectId, 'ja')));
    expect(paths).toContain('data/図書/01_Drawings/v002_確定_plan.pdf');
    expect(paths).toContain('data/是正写真/01_Drawings/v001_旧版_001-1_是正前.jpg');
  });

  it('lists the hash of every other file in its two manifests', async () => {
    const { archive } = await createArchiveScenario();
    const { 'tagmanifest-sha256.txt': tagManifest, ...files } = unzipSync(archive);
    const lines = Object.entries(files).map(([path, bytes]) => `${hashContent(bytes)}  ${path}\n`);
    expect(decodeText(tagManifest) + decodeText(files['manifest-sha256.txt'])).toBe(lines.join(''));
  });

  it('stores entries uncompressed, with only the UTF-8 flag set in both headers', async () => {
    const { archive } = await createArchiveScenario();
    const view = new DataView(archive.buffer, archive.byteOffset);
    const entries = await new ZipReader(new Uint8ArrayReader(archive)).getEntries();
    const headers = entries.map((entry) => ({
      compressionMethod: entry.compressionMethod,
      isCentralNameUtf8: entry.filenameUTF8,
      localFlags: view.getUint16(entry.offset + 6, true),
    }));
    const expected = { compressionMethod: 0, isCentralNameUtf8: true, localFlags: 0x0800 };
    expect(headers).toEqual(Array(17).fill(expected));
  });
});

describe('determinism', () => {
  it('names the archive by project, record ID, date and the hash of the project JSON', async () => {
    const { source, projectId, archive } = await createArchiveScenario();
    const digest = hashContent(unzipSync(archive)['data/project.json']).slice(0, 12);
    const { file } = await createProjectArchive(source.services, { projectId, language: 'ja' });
    expect(file.fileName).toBe(`Maple Street House_3B35-00C0_2027-01-09_${digest}.zip`);
  });

  it('writes the same bytes on another phone at another time', async () => {
    const { target, projectId, archive } = await createArchiveScenario();
    target.fakes.clock.timestamp = '2031-06-01T03:00:00-07:00';
    await restoreArchiveBytes(target, archive);
    expect(await createArchiveBytes(target, projectId)).toEqual(archive);
  });
});

describe.each([
  ['an absent file', (files, uri) => files.delete(uri)],
  ['a file whose content changed', (files, uri) => files.set(uri, strToU8('plan X'))],
])('%s', (_name, damageFile) => {
  it('is reported, recorded as missing and left out of the bag', async () => {
    const { source, projectId } = await createArchiveScenario();
    damageFile(source.fakes.fileSystem.files, getUriOfContent(source, 'plan 2'));
    const result = await createProjectArchive(source.services, { projectId, language: 'en' });
    const files = unzipSync(source.fakes.fileSystem.readFile(result.file.uri));
    expect(result.missingFileCount).toBe(1);
    expect(JSON.parse(decodeText(files['data/project.json'])).missingFiles).toEqual([
      hashContent('plan 2'),
    ]);
    expect(decodeText(files['README.txt'])).toContain('v002_Confirmed_plan.pdf');
    expect(decodeText(files['manifest-sha256.txt'])).not.toContain('v002_Confirmed_plan.pdf');
  });
});

describe('the command', () => {
  it('records no backup', async () => {
    const { source, projectId } = await createArchiveScenario();
    expect(await findBackupStatus(source.fakes.database, projectId)).toBeNull();
  });

  it('reports ascending progress that ends at 1', async () => {
    const { source, projectId } = await createArchiveScenario();
    const fractions: number[] = [];
    const onProgress = (fraction: number) => fractions.push(fraction);
    await createProjectArchive(source.services, { projectId, language: 'en', onProgress });
    expect(fractions).toEqual([...new Set(fractions)].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  it.each([0.01, 0.5, 1])('leaves no file when cancelled at progress %d', async (fraction) => {
    const { source, projectId } = await createArchiveScenario();
    const options = { projectId, language: 'en', ...cancelAtProgress(fraction) } as const;
    await expect(createProjectArchive(source.services, options)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(listTemporaryUris(source)).toEqual([]);
  });

  it('rejects with storage_full before it opens the output', async () => {
    const { source, projectId } = await createArchiveScenario();
    source.fakes.fileSystem.capacityBytes = 1024 * 1024;
    source.fakes.faults.operations.length = 0;
    await expect(createArchiveBytes(source, projectId)).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect(source.fakes.faults.operations.join('\n')).not.toMatch(/openForWriting .*\.zip/);
  });
});
