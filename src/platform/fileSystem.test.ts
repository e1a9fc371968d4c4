import { Directory, File, Paths } from 'expo-file-system';
import { fileSystem } from './fileSystem';

// jest-expo replaces the native half of expo-file-system; its URI handling is the real one.
jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary-id' }));

const CONTENT_URI =
  'content://com.android.externalstorage.documents/document/primary%3A%E5%9B%B3%2F%232%20100%2520%5B1%5D.pdf';

function writeFile(uri, content) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(content);
  return uri;
}

const sourceUri = fileSystem.getCacheUri('source.bin');
const destinationUri = fileSystem.getDocumentUri('destination.bin');

afterEach(() => jest.restoreAllMocks());

test('percent-encodes each segment of a URI', () => {
  expect(fileSystem.getCacheUri('exports', '図 #2 100%20.pdf')).toBe(
    'file:///mock/cache/exports/%E5%9B%B3%20%232%20100%2520.pdf',
  );
});

test('distinguishes an empty file from a missing file', async () => {
  expect(await fileSystem.getFileSize(writeFile(sourceUri, ''))).toBe(0);
  expect(await fileSystem.getFileSize(fileSystem.getCacheUri('missing'))).toBeNull();
});

test('createDirectory creates parents and can be repeated', async () => {
  const uri = fileSystem.getCacheUri('parent', 'child');
  await fileSystem.createDirectory(uri);
  await fileSystem.createDirectory(uri);
  expect(new Directory(uri).exists).toBe(true);
});

test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing entry', async (method) => {
  await expect(fileSystem[method](fileSystem.getCacheUri('missing'))).resolves.toBeUndefined();
});

test.each(['copyFile', 'moveFile'])('%s replaces the destination', async (method) => {
  await fileSystem[method](writeFile(sourceUri, 'new'), writeFile(destinationUri, 'previous'));
  expect(new File(destinationUri).textSync()).toBe('new');
});

test('hashFile passes a percent-encoded content URI to the native digest unchanged', async () => {
  const digest = jest.spyOn(File.prototype, 'digest').mockResolvedValue('ab');
  await fileSystem.hashFile(CONTENT_URI);
  expect(digest.mock.contexts[0].uri).toBe(CONTENT_URI);
  expect(digest).toHaveBeenCalledWith('SHA-256');
});

test('overlapping reads each start at their own offset', async () => {
  const nativeHandle = new File(writeFile(sourceUri, Uint8Array.of(0, 1, 2, 3, 4))).open();
  nativeHandle.readBytes = (length) =>
    Promise.resolve().then(() => nativeHandle.readBytesSync(length));
  jest.spyOn(File.prototype, 'open').mockReturnValue(nativeHandle);
  const handle = await fileSystem.openForReading(sourceUri);

  const chunks = await Promise.all([handle.readBytes(3, 10), handle.readBytes(0, 2)]);

  expect(chunks).toEqual([Uint8Array.of(3, 4), Uint8Array.of(0, 1)]);
});

test('reads a pipe-backed document from a copy that is already unlinked', async () => {
  writeFile(CONTENT_URI, Uint8Array.of(7, 8, 9));
  jest.spyOn(File.prototype, 'open').mockImplementation(function () {
    const content = this.bytesSync();
    const handle = {
      offset: this.uri === CONTENT_URI ? null : 0,
      readBytes: async (length) => content.slice(handle.offset, handle.offset + length),
      close: () => undefined,
    };
    return this.uri === CONTENT_URI ? { ...handle, readBytes: undefined } : handle;
  });

  const handle = await fileSystem.openForReading(CONTENT_URI);

  expect(await handle.readBytes(1, 2)).toEqual(Uint8Array.of(8, 9));
  expect(new Directory(Paths.cache, 'platform').list()).toEqual([]);
});

test.each([
  ['a missing file', () => fileSystem.getCacheUri('created.bin')],
  ['a longer file', () => writeFile(destinationUri, 'previous content')],
])('openForWriting leaves only the written bytes in %s', async (_description, prepareUri) => {
  const uri = prepareUri();
  const handle = await fileSystem.openForWriting(uri);
  await handle.writeBytes(Uint8Array.of(1, 2));
  await handle.writeBytes(Uint8Array.of(3));
  await handle.close();
  expect(new File(uri).bytesSync()).toEqual(Uint8Array.of(1, 2, 3));
});
