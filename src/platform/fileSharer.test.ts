import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createFileSharer } from './fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///mock/cache/%E5%9B%B3%20A.pdf', fileName: '図 A.pdf', fileSize: 3 };

let preview;

beforeEach(() => {
  shareAsync.mockReset();
  preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();
  // Android resolves a type only for a name of unreserved ASCII characters.
  jest.spyOn(File.prototype, 'type', 'get').mockImplementation(function () {
    return /^\w+\.pdf$/.test(this.name) ? 'application/pdf' : null;
  });
});

afterEach(() => jest.restoreAllMocks());

test('opens a file with a Japanese name under its MIME type', async () => {
  await createFileSharer().openFile(FILE);
  expect(preview).toHaveBeenCalledWith({ title: '図 A.pdf', mimeType: 'application/pdf' });
});

test('rejects with viewer_unavailable when no viewer accepts the file', async () => {
  preview.mockRejectedValue({ code: 'ERR_FILE_PREVIEW_UNSUPPORTED' });
  await expect(createFileSharer().openFile(FILE)).rejects.toMatchObject({
    code: 'viewer_unavailable',
  });
});

test('ignores a request while Quick Look is open', async () => {
  preview.mockRejectedValue({ code: 'ERR_FILE_PREVIEW_IN_PROGRESS' });
  await expect(createFileSharer().openFile(FILE)).resolves.toBeUndefined();
});

test('rethrows any other viewer error', async () => {
  const error = { code: 'ERR_FILE_PREVIEW_FILE_NOT_FOUND' };
  preview.mockRejectedValue(error);
  await expect(createFileSharer().openFile(FILE)).rejects.toBe(error);
});

test('declares the shared type on Android only', async () => {
  await createFileSharer().shareFile(FILE);
  const expectedOptions = Platform.select({ ios: {}, android: { mimeType: 'application/pdf' } });
  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, expectedOptions);
});

test('opens one share sheet for two overlapping calls', async () => {
  const sharer = createFileSharer();
  await Promise.all([sharer.shareFile(FILE), sharer.shareFile(FILE)]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});
