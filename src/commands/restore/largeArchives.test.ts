import { unzipSync, zipSync } from 'fflate';
import {
  cancelAtProgress,
  createArchiveBytes,
  hashContent,
  listTemporaryUris,
  readRows,
  restoreArchiveBytes,
} from '../../../tests/support/archiveSupport';
import { seedDraft, seedPhotoPair, seedProject } from '../../../tests/support/builders';
import {
  expectConsistentStore,
  listCacheUris,
  readStorageState,
} from '../../../tests/support/storageState';
import {
  createTestContext,
  restartTestContext,
  type TestContext,
} from '../../../tests/support/testContext';
import { createProjectArchive } from '../backup/createProjectArchive';
import { confirmVersion } from '../confirmVersion';

let source: TestContext;
let projectId: string;
let archive: Uint8Array;

/** Returns a phone that already holds another project. */
async function createTarget() {
  const target = await createTestContext({ idSeed: 'target' });
  await seedDraft(target, (await seedProject(target, { name: 'Annex' })).docTypeId);
  return target;
}

describe('an archive with 300 photos', () => {
  beforeAll(async () => {
    source = await createTestContext();
    const project = await seedProject(source);
    const versionId = await seedDraft(source, project.docTypeId);
    for (let pairIndex = 0; pairIndex < 150; pairIndex += 1) {
      await seedPhotoPair(source, versionId);
    }
    await confirmVersion(source.services, versionId);
    projectId = project.projectId;
    archive = await createArchiveBytes(source, projectId);
  });

  it('restores completely', async () => {
    const target = await createTarget();
    await restoreArchiveBytes(target, archive);
    expect(await readRows(target, projectId)).toEqual(await readRows(source, projectId));
    await expectConsistentStore(target);
  });

  it('fails visibly when it is cut in half', async () => {
    const result = await restoreArchiveBytes(
      await createTarget(),
      archive.slice(0, archive.length / 2),
    );
    expect(result).toMatchObject({ status: 'invalid', error: { code: 'archive_truncated' } });
  });

  it.each([
    ['extraction', /fileSystem\.writeBytes/],
    ['the move into the store', /fileSystem\.moveFile/],
  ])('leaves nothing when the process ends halfway through %s', async (_name, pattern) => {
    const target = await createTarget();
    const initialState = await readStorageState(target);
    const { faults } = target.fakes;
    faults.operations.length = 0;
    faults.suspendOperation(pattern, { skipCount: 150 });
    void restoreArchiveBytes(target, archive);
    while (faults.operations.filter((operation) => pattern.test(operation)).length <= 150) {
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
    await restartTestContext(target);
    expect(await readStorageState(target)).toEqual(initialState);
    expect(listCacheUris(target, 'staging')).toEqual([]);
  });
});

describe('a file that is too large to buffer in memory', () => {
  const content = new Uint8Array(3 * 1024 * 1024).map((_, index) => index % 251);

  beforeAll(async () => {
    source = await createTestContext();
    const project = await seedProject(source);
    await seedDraft(source, project.docTypeId, { content });
    projectId = project.projectId;
    archive = await createArchiveBytes(source, projectId);
  });

  it('is archived unchanged', () => {
    const entry = unzipSync(archive)['data/documents/01_Drawings/v001_Draft_plan.pdf'];
    expect(hashContent(entry)).toBe(hashContent(content));
  });

  it('restores from deflate data of many slices', async () => {
    const deflatedArchive = zipSync(unzipSync(archive), { level: 1 });
    const result = await restoreArchiveBytes(await createTarget(), deflatedArchive);
    expect(result).toMatchObject({ status: 'restored' });
  });

  it('leaves no temporary file after a cancellation', async () => {
    const options = { projectId, language: 'en', ...cancelAtProgress(0.5) } as const;
    await expect(createProjectArchive(source.services, options)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(listTemporaryUris(source)).toEqual([]);
  });

  it('fails the archive when its second read fails', async () => {
    // The CRC-32 pass takes 6 reads, and the copy takes 3.
    source.fakes.faults.failOperation(/readBytes/, undefined, { skipCount: 8 });
    await expect(createArchiveBytes(source, projectId)).rejects.toMatchObject({
      code: 'io_failed',
    });
  });

  it('reports storage_full when its data fills the storage', async () => {
    source.fakes.faults.failOperation(/writeBytes/, 'ENOSPC', { skipCount: 30 });
    await expect(createArchiveBytes(source, projectId)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });
});
