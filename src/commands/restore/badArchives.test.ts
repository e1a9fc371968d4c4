import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { deflateSync, strToU8, unzipSync, zipSync } from 'fflate';
import {
  createArchiveBytes,
  createArchiveScenario,
  createWorkbook,
  decodeText,
  editArchive,
  editProjectJson,
  hashContent,
  listTemporaryUris,
  readStoredFiles,
  restoreArchiveBytes,
  type ZipFiles,
} from '../../../tests/support/archiveSupport';
import { seedDraft, seedProject } from '../../../tests/support/builders';
import { readStorageState } from '../../../tests/support/storageState';
import { createTestContext } from '../../../tests/support/testContext';

const PLAN_PATH = 'data/documents/01_Drawings/v002_Confirmed_plan.pdf';
const MANIFEST_PATH = 'manifest-sha256.txt';

let scenario: Awaited<ReturnType<typeof createArchiveScenario>>;
let archive: Uint8Array;

beforeAll(async () => {
  scenario = await createArchiveScenario();
  archive = scenario.archive;
});

/** Asserts that restoring `bytes` changes nothing, and returns the cause. */
async function getRejection(bytes: Uint8Array) {
  const target = await createTestContext();
  const initialState = await readStorageState(target);
  const { error, entryPath } = await restoreArchiveBytes(target, bytes);
  expect(await readStorageState(target)).toEqual(initialState);
  expect(listTemporaryUris(target)).toEqual([]);
  return { code: error?.code, entryPath };
}

async function expectCompleteRestore(bytes: Uint8Array) {
  const target = await createTestContext();
  expect(await restoreArchiveBytes(target, bytes)).toMatchObject({ status: 'restored' });
  expect(readStoredFiles(target)).toEqual(readStoredFiles(scenario.source));
}

function renameFiles(renamePath: (path: string) => string): ZipFiles {
  const entries = Object.entries(unzipSync(archive));
  return Object.fromEntries(entries.map(([path, bytes]) => [renamePath(path), bytes]));
}

function editTextFile(path: string, editText: (text: string) => string) {
  return editArchive(archive, (files) => {
    files[path] = strToU8(editText(decodeText(files[path])));
  });
}

/** Zips with zip.js, whose options can produce what fflate cannot. */
async function zipWithOptions(files: ZipFiles, getOptions: (path: string) => object) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });
  for (const [path, bytes] of Object.entries(files)) {
    await writer.add(path, new Uint8ArrayReader(bytes), getOptions(path));
  }
  return writer.close();
}

/** Replaces the compressed data of the plan, whose recorded size is 6 bytes. */
function replacePlanData(data: Uint8Array, { uncompressedSize = 6, compressionMethod = 8 } = {}) {
  const options = { passThrough: true, signature: 0, uncompressedSize, compressionMethod };
  const files = { ...unzipSync(archive), [PLAN_PATH]: data };
  return zipWithOptions(files, (path) => (path === PLAN_PATH ? options : {}));
}

/** Writes each non-ASCII character as the Shift_JIS bytes of 図, without the UTF-8 flag. */
function zipWithShiftJisNames(files: ZipFiles) {
  const encodeText = (text: string) =>
    Uint8Array.from([...text].flatMap((char) => (char > '~' ? [0x90, 0x7d] : char.charCodeAt(0))));
  return zipWithOptions(files, () => ({ encodeText, useUnicodeFileNames: false }));
}

describe('a truncated ZIP', () => {
  it.each([0, 3, 100, 5000, -1500, -1])('cut at offset %d is archive_truncated', async (offset) => {
    expect((await getRejection(archive.slice(0, offset))).code).toBe('archive_truncated');
  });

  it('is not mistaken for the project archive that its last entry holds', async () => {
    const source = await createTestContext({ idSeed: 'outer' });
    const { projectId, docTypeId } = await seedProject(source);
    await seedDraft(source, docTypeId, { fileName: 'inner.zip', content: archive });
    const outerArchive = await createArchiveBytes(source, projectId);
    expect((await getRejection(outerArchive.slice(0, -100))).code).toBe('archive_truncated');
  });
});

it.each([
  ['a PDF', strToU8('%PDF-1.7 and more than the smallest ZIP')],
  ['a workbook', createWorkbook('<workbook/>')],
  ['a ZIP with another data/project.json', zipSync({ 'data/project.json': strToU8('{}') })],
])('%s is archive_unrelated', async (_name, bytes) => {
  expect((await getRejection(bytes)).code).toBe('archive_unrelated');
});

it.each([
  ['a document with the same size', PLAN_PATH, () => 'plan X'],
  ['a document with another size', PLAN_PATH, () => 'revised plan'],
  ['the project JSON', 'data/project.json', (text) => text.replace('Maple', 'Birch')],
  ['the project JSON that breaks its syntax', 'data/project.json', (text) => text.slice(0, 99)],
])('an edit of %s is archive_hash_mismatch', async (_name, entryPath, editText) => {
  const rejection = await getRejection(editTextFile(entryPath, editText));
  expect(rejection).toEqual({ code: 'archive_hash_mismatch', entryPath });
});

it.each([PLAN_PATH, MANIFEST_PATH])(
  'a ZIP without %s is archive_entry_missing',
  async (entryPath) => {
    const rejection = await getRejection(editArchive(archive, (files) => delete files[entryPath]));
    expect(rejection).toEqual({ code: 'archive_entry_missing', entryPath });
  },
);

it('format version 2 is archive_too_new', async () => {
  const bytes = editProjectJson(archive, (json) => (json.formatVersion = 2));
  expect((await getRejection(bytes)).code).toBe('archive_too_new');
});

it('a broken domain rule is archive_invalid_data', async () => {
  const bytes = editProjectJson(archive, (json) => (json.versions[0].memo = 'Rewritten'));
  expect((await getRejection(bytes)).code).toBe('archive_invalid_data');
});

it.each(['', 'not a manifest\n'])('the manifest %j is archive_invalid_data', async (text) => {
  const rejection = await getRejection(editTextFile(MANIFEST_PATH, () => text));
  expect(rejection).toEqual({ code: 'archive_invalid_data', entryPath: MANIFEST_PATH });
});

describe('a path that leaves the bag', () => {
  it.each(['../a.txt', 'data/../../a.txt', '/etc/a.txt', 'C:\\a.txt', '..\\a.txt'])(
    'is rejected as the entry name %s',
    async (path) => {
      const bytes = editArchive(archive, (files) => (files[path] = strToU8('a')));
      expect((await getRejection(bytes)).code).toBe('archive_unsafe_path');
    },
  );

  it('is rejected in the manifest', async () => {
    const bytes = editTextFile(MANIFEST_PATH, (text) => `${text}${hashContent('a')}  ../a.txt\n`);
    expect(await getRejection(bytes)).toEqual({
      code: 'archive_unsafe_path',
      entryPath: '../a.txt',
    });
  });
});

describe('an oversized entry', () => {
  const expected = { code: 'archive_entry_too_large', entryPath: PLAN_PATH };

  it('is rejected by its declared size', async () => {
    const bytes = await replacePlanData(strToU8('x'), { uncompressedSize: 104_857_601 });
    expect(await getRejection(bytes)).toEqual(expected);
  });

  it('is rejected when it inflates past its declared size', async () => {
    const bytes = await replacePlanData(deflateSync(new Uint8Array(1_000_000)));
    expect(await getRejection(bytes)).toEqual(expected);
  });
});

it.each([
  ['an invalid block type', Uint8Array.of(0xff, 0xff, 0xff)],
  ['data after its final block', new Uint8Array(300_000).fill(0x03, 0, 1)],
])('deflate data with %s is archive_hash_mismatch', async (_name, data) => {
  expect((await getRejection(await replacePlanData(data))).code).toBe('archive_hash_mismatch');
});

it.each([
  [
    'a password',
    () => zipWithOptions(unzipSync(archive), () => ({ password: 'a', zipCrypto: true })),
  ],
  ['LZMA compression', () => replacePlanData(strToU8('x'), { compressionMethod: 14 })],
  ['two bags', () => zipSync({ ...unzipSync(archive), ...renameFiles((path) => `copy/${path}`) })],
])('a ZIP with %s is archive_unsupported_zip', async (_name, createZip) => {
  expect((await getRejection(await createZip())).code).toBe('archive_unsupported_zip');
});

it('Shift_JIS names are archive_names_not_utf8', async () => {
  const bytes = await zipWithShiftJisNames(unzipSync(archive));
  expect((await getRejection(bytes)).code).toBe('archive_names_not_utf8');
});

describe('an archive that was extracted and zipped again restores', () => {
  it('with the top directory, metadata files and unflagged NFD names of macOS', async () => {
    const files = {
      ...renameFiles((path) => `バックアップ/${path}`.normalize('NFD')),
      'バックアップ/data/.DS_Store': strToU8('Bud1'),
      '__MACOSX/バックアップ/data/._project.json': strToU8('AppleDouble'),
    };
    await expectCompleteRestore(
      await zipWithOptions(files, () => ({ useUnicodeFileNames: false })),
    );
  });

  it('with deflate and the backslashes of PowerShell', async () => {
    const files = renameFiles((path) => `backup/backup/${path}`.replaceAll('/', '\\'));
    await expectCompleteRestore(zipSync(files));
  });

  it('when only the top directory has a Shift_JIS name', async () => {
    const files = renameFiles((path) => `図書/${path.replace('エネルギー計算', 'energy')}`);
    const manifest = decodeText(files[`図書/${MANIFEST_PATH}`]);
    files[`図書/${MANIFEST_PATH}`] = strToU8(manifest.replace('エネルギー計算', 'energy'));
    await expectCompleteRestore(await zipWithShiftJisNames(files));
  });

  it('after Excel saved the register', async () => {
    await expectCompleteRestore(
      editTextFile('data/register.csv', (text) => text.replaceAll('"', '')),
    );
  });

  it.each([
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['upper-case hashes', (text) => text.replace(/^\w+/gm, (hash) => hash.toUpperCase())],
  ])('with %s in the manifest', async (_name, editText) => {
    await expectCompleteRestore(editTextFile(MANIFEST_PATH, editText));
  });
});
