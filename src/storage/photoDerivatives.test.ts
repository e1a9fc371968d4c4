import { seedDraft, seedPhotoPair, seedProject } from '../../tests/support/builders';
import {
  ABC_SHA256,
  deleteStoredFile,
  listCacheUris,
  readText,
} from '../../tests/support/storageState';
import { createTestContext, type TestContext } from '../../tests/support/testContext';
import { loadDerivativeUri } from './photoDerivatives';

const PHOTO = { sha256: ABC_SHA256, fileSize: 3 };
const DERIVATIVE_URI = `file:///container/cache/derivatives/${ABC_SHA256}.jpg`;

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  const versionId = await seedDraft(context, (await seedProject(context)).docTypeId);
  await seedPhotoPair(context, versionId, { before: { content: 'abc' }, after: null });
});

it('returns the derivative of the import without decoding again', async () => {
  expect(await loadDerivativeUri(context.services, PHOTO)).toBe(DERIVATIVE_URI);
  expect(context.fakes.imageProcessor.calls).toMatchObject([{ options: { maxEdgePixels: 800 } }]);
});

it('recreates a purged derivative once for concurrent callers', async () => {
  const { fileSystem, imageProcessor } = context.fakes;
  await fileSystem.deleteDirectory(fileSystem.getCacheUri());
  await Promise.all([1, 2, 3].map(() => loadDerivativeUri(context.services, PHOTO)));
  expect(listCacheUris(context)).toEqual([DERIVATIVE_URI]);
  expect(imageProcessor.calls).toHaveLength(2);
});

it('recreates an empty derivative', async () => {
  context.fakes.fileSystem.files.set(DERIVATIVE_URI, new Uint8Array());
  await loadDerivativeUri(context.services, PHOTO);
  expect(readText(context, DERIVATIVE_URI)).toBe('abc');
});

it('returns null when the original is missing, although a derivative is cached', async () => {
  deleteStoredFile(context, ABC_SHA256);
  expect(await loadDerivativeUri(context.services, PHOTO)).toBeNull();
});

it('reports storage_full and leaves no file when the derivative cannot be written', async () => {
  context.fakes.fileSystem.files.delete(DERIVATIVE_URI);
  context.fakes.faults.failOperation(/moveFile/, 'ENOSPC');
  await expect(loadDerivativeUri(context.services, PHOTO)).rejects.toMatchObject({
    code: 'storage_full',
  });
  expect(listCacheUris(context)).toEqual([]);
});
