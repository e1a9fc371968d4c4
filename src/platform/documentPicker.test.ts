import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { createDocumentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const { asset, isCopied } = Platform.select({
  ios: {
    asset: { uri: 'file:///Caches/DocumentPicker/A1.pdf', name: '図面.pdf', size: 12 },
    isCopied: true,
  },
  android: {
    asset: { uri: 'content://provider/document/msf%3A7', name: '図面.pdf', size: null },
    isCopied: false,
  },
});

beforeEach(() => {
  getDocumentAsync.mockReset().mockResolvedValue({ canceled: false, assets: [asset] });
});

test("returns a temporary copy on iOS and the user's original on Android", async () => {
  expect(await createDocumentPicker().pickDocument()).toEqual({
    uri: asset.uri,
    fileName: '図面.pdf',
    fileSize: asset.size,
    isTemporaryCopy: isCopied,
  });
});

test.each([
  ['pickDocument', false],
  ['pickDocuments', true],
])('%s opens the picker for any type with multiple %s', async (method, multiple) => {
  await createDocumentPicker()[method]();
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: '*/*',
    multiple,
    copyToCacheDirectory: isCopied,
  });
});

test.each([
  ['pickDocument', null],
  ['pickDocuments', []],
])('a cancelled %s resolves to %j', async (method, expected) => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createDocumentPicker()[method]()).toEqual(expected);
});

test('opens one picker for two overlapping calls', async () => {
  const picker = createDocumentPicker();
  await Promise.all([picker.pickDocument(), picker.pickDocuments()]);
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});
