import { strToU8, unzipSync } from 'fflate';
import {
  createArchiveBytes,
  readRows,
  restoreArchiveBytes,
} from '../../tests/support/archiveSupport';
import { seedDraft, seedProject } from '../../tests/support/builders';
import { createTestContext } from '../../tests/support/testContext';
import { createProjectArchive } from '../commands/backup/createProjectArchive';

function listDocumentPaths(archive: Uint8Array) {
  return Object.keys(unzipSync(archive)).filter((path) => path.startsWith('data/documents/'));
}

describe.each([
  ['図面 #2 100%20.pdf', '図面 #2 100_20.pdf'],
  ['断熱100%.txt', '断熱100_.txt'],
  ['様式1 (共通条件)室仕様.csv', '様式1 (共通条件)室仕様.csv'],
  ['ガス.pdf'.normalize('NFD'), 'ガス.pdf'],
  ['../..\\a:b*c?\r\n.pdf', '.._.._a_b_c___.pdf'],
  ['$HOME;1', '_HOME_1'],
  ['trailing. ', 'trailing'],
  [`${'図'.repeat(83)}.pdf`, `${'図'.repeat(48)}.pdf`],
])('the file name %j', (fileName, expectedName) => {
  async function createArchive() {
    const source = await createTestContext();
    const { projectId, docTypeId } = await seedProject(source);
    await seedDraft(source, docTypeId, { fileName });
    return { projectId, archive: await createArchiveBytes(source, projectId) };
  }

  it('gets a portable path', async () => {
    expect(listDocumentPaths((await createArchive()).archive)).toEqual([
      `data/documents/01_Drawings/v001_Draft_${expectedName}`,
    ]);
  });

  it('is restored unchanged', async () => {
    const { projectId, archive } = await createArchive();
    const target = await createTestContext();
    await restoreArchiveBytes(target, archive);
    expect((await readRows(target, projectId)).versions).toMatchObject([{ fileName }]);
  });
});

it('keeps types apart whose names become equal', async () => {
  const source = await createTestContext();
  const { projectId, docTypeIds } = await seedProject(source, { docTypeNames: ['A/B', 'a:b'] });
  await seedDraft(source, docTypeIds[0]);
  await seedDraft(source, docTypeIds[1]);
  expect(listDocumentPaths(await createArchiveBytes(source, projectId))).toEqual([
    'data/documents/01_A_B/v001_Draft_plan.pdf',
    'data/documents/02_a_b/v001_Draft_plan.pdf',
  ]);
});

it('shortens the archive name of a project whose name has 300 bytes', async () => {
  const source = await createTestContext();
  const { projectId } = await seedProject(source, { name: '棟'.repeat(100) });
  const { file } = await createProjectArchive(source.services, { projectId, language: 'ja' });
  expect(file.fileName).toMatch(/^棟{40}_3B35-00C0_2027-01-08_[0-9a-f]{12}\.zip$/);
  expect(strToU8(file.fileName)).toHaveLength(158);
});
