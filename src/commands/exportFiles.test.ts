import { seedDraft, seedProject } from '../../tests/support/builders';
import {
  ABC_SHA256,
  deleteStoredFile,
  listCacheUris,
  readText,
} from '../../tests/support/storageState';
import { createTestContext, type TestContext } from '../../tests/support/testContext';
import { exportStoredFile, saveExportedFile } from './exportFiles';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await seedDraft(context, (await seedProject(context)).docTypeId, { content: 'abc' });
});

function exportWithName(fileName: string) {
  return exportStoredFile(context.services, { sha256: ABC_SHA256, fileSize: 3, fileName });
}

describe('exportStoredFile', () => {
  it('returns a copy in the cache directory', async () => {
    const { uri } = await exportWithName('plan.pdf');
    expect(uri).toMatch(/^file:\/\/\/container\/cache\/exports\/[\w-]+\/plan\.pdf$/);
    expect(readText(context, uri)).toBe('abc');
  });

  it.each([
    ['図面 #2 100%20.pdf', '図面 #2 100_20.pdf'],
    ['PLAN [1].PDF', 'PLAN _1_.pdf'],
    [`${'図'.repeat(100)}.pdf`, `${'図'.repeat(83)}.pdf`],
  ])('names the copy of %s safely', async (fileName, expectedName) => {
    expect((await exportWithName(fileName)).fileName).toBe(expectedName);
  });

  it('rejects a missing file', async () => {
    deleteStoredFile(context, ABC_SHA256);
    await expect(exportWithName('plan.pdf')).rejects.toMatchObject({ code: 'file_missing' });
  });

  it('deletes the partial output of a failed copy', async () => {
    const { fileSystem } = context.fakes;
    jest.spyOn(fileSystem, 'copyFile').mockImplementation(async (_sourceUri, destinationUri) => {
      fileSystem.files.set(destinationUri, new Uint8Array(1));
      throw new Error('ENOSPC');
    });
    await expect(exportWithName('plan.pdf')).rejects.toMatchObject({ code: 'storage_full' });
    expect(listCacheUris(context)).toEqual([]);
  });
});

describe('saveExportedFile', () => {
  it.each([
    [[], 'ポンプ A.pdf'],
    [['ポンプ a.PDF'], 'ポンプ A (2).pdf'],
    [['ポンプ A.pdf'.normalize('NFD'), 'ポンプ A (2).pdf'], 'ポンプ A (3).pdf'],
  ])('saves beside %j as %s', async (existingNames, fileName) => {
    const { savedFiles } = context.fakes.directoryPicker;
    existingNames.forEach((name) => savedFiles.set(name, new Uint8Array(1)));
    const savedFile = await saveExportedFile(
      context.services,
      await exportWithName('ポンプ A.pdf'),
    );
    expect(savedFile).toEqual({ directoryName: 'Documents', fileName });
    expect([...savedFiles.keys()]).toEqual([...existingNames, fileName]);
  });

  it('returns null when the picker is cancelled', async () => {
    context.fakes.directoryPicker.isCancelled = true;
    expect(await saveExportedFile(context.services, await exportWithName('plan.pdf'))).toBeNull();
  });

  it('reports storage_full for a localized error when the file exceeds the free space', async () => {
    const file = { ...(await exportWithName('plan.pdf')), fileSize: 80_000_000 };
    context.fakes.fileSystem.capacityBytes = 50_000_000;
    context.fakes.faults.failOperation(/saveFile/, '十分な空き領域がありません');
    await expect(saveExportedFile(context.services, file)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });
});
