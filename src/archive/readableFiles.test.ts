import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import {
  createArchiveBytes,
  createArchiveScenario,
  decodeText,
} from '../../tests/support/archiveSupport';
import { seedConfirmedVersion, seedProject } from '../../tests/support/builders';
import { ABC_SHA256, deleteStoredFile } from '../../tests/support/storageState';
import { createTestContext } from '../../tests/support/testContext';

async function createRegister({ language = 'en', memo = '', isFileMissing = false }) {
  const context = await createTestContext();
  const { projectId, docTypeId } = await seedProject(context);
  await seedConfirmedVersion(context, docTypeId, { content: 'abc', memo });
  if (isFileMissing) {
    deleteStoredFile(context, ABC_SHA256);
  }
  const files = unzipSync(await createArchiveBytes(context, projectId, language));
  return decodeText(files['data/register.csv']);
}

function readColumn(csv: string, heading: string) {
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data.map((row) => row[heading]);
}

describe('the version register', () => {
  it('has the byte order mark and the line endings that Japanese Excel needs', async () => {
    expect(await createRegister({ language: 'ja', memo: '窓を"変更",\n再計算' })).toBe(
      '\uFEFF"図書種別","版","状態","ファイル名","変更メモ","登録日時","確定日時","旧版化日時",' +
        '"サイズ（バイト）","SHA-256","バックアップ内の場所"\r\n' +
        '"Drawings","1","確定","plan.pdf","窓を""変更"",\n再計算",' +
        '"2027-01-08 09:41:00 +09:00","2027-01-08 09:41:00 +09:00","",' +
        `"3","${ABC_SHA256}","data/図書/01_Drawings/v001_確定_plan.pdf"\r\n`,
    );
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '  =1+1', '\t=1+1', '=1+1\nsecond line'])(
    'keeps the memo %j from becoming a formula',
    async (memo) => {
      expect(readColumn(await createRegister({ memo }), 'Memo')).toEqual([`'${memo}`]);
    },
  );

  it('marks a missing file', async () => {
    const register = await createRegister({ isFileMissing: true });
    expect(readColumn(register, 'Location in this backup')).toEqual(['File missing']);
  });
});

describe('the photo register', () => {
  async function readPhotoColumn(heading: string) {
    const { archive } = await createArchiveScenario();
    return readColumn(decodeText(unzipSync(archive)['data/photos.csv']), heading);
  }

  it('marks an import time and invents no offset for a capture time', async () => {
    expect((await readPhotoColumn('Taken')).slice(0, 2)).toEqual([
      '2026-12-10 10:14:00',
      '2027-01-08 09:41:00 +09:00 (import time)',
    ]);
  });

  it('says how each photo entered the record', async () => {
    expect(await readPhotoColumn('In the record')).toEqual([
      'Recorded at confirmation',
      'Recorded at confirmation',
      'Added after confirmation',
      'Added after confirmation',
      'Not in the record',
    ]);
  });
});

it('the README lists the project fields that have a value', async () => {
  const { archive } = await createArchiveScenario();
  expect(decodeText(unzipSync(archive)['README.txt']).split('\r\n').slice(2, 8)).toEqual([
    'Project name: Maple Street House',
    'Record ID: 3B35-00C0',
    'Site: 12 Maple Street',
    'Status: Open',
    'Last changed: 2027-01-09 14:30:00 +09:00',
    '',
  ]);
});
