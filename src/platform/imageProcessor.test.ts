import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { imageProcessor } from './imageProcessor';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary-id' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const OPTIONS = { maxEdgePixels: 800, quality: 0.7 };
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const TRANSPARENT_PNG = Uint8Array.from(
  atob(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVQI12NgAAIAAAUAAeImBZsAAAAASUVORK5CYII=',
  ),
  (character) => character.charCodeAt(0),
);

const source = new File(Paths.cache, 'staged.bin');
const image = { saveAsync: jest.fn(), release: jest.fn() };
const context = { renderAsync: jest.fn(), release: jest.fn() };
let encodedBytes;
let lastDecodedBytes;

beforeEach(() => {
  jest.clearAllMocks();
  source.writeSync(JPEG);
  encodedBytes = { jpeg: JPEG, png: TRANSPARENT_PNG };
  ImageManipulator.manipulate.mockImplementation((uri) => {
    lastDecodedBytes = new File(uri).bytesSync();
    return context;
  });
  context.renderAsync.mockResolvedValue(image);
  image.saveAsync.mockImplementation(async ({ format }) => {
    const file = new File(Paths.cache, `output.${format}`);
    file.writeSync(encodedBytes[format]);
    return { uri: file.uri, width: 1, height: 1, base64: null };
  });
});

test('decodes within maxEdgePixels and encodes at quality', async () => {
  expect(await imageProcessor.createJpeg(source.uri, OPTIONS)).toBe(
    'file:///mock/cache/output.jpeg',
  );
  expect(ImageManipulator.manipulate.mock.calls).toEqual([
    [source.uri, { maxWidth: 800, maxHeight: 800 }],
  ]);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('releases the native bitmaps when saving fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('write failed'));
  await expect(imageProcessor.createJpeg(source.uri, OPTIONS)).rejects.toThrow('write failed');
  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test.each([0, 3])('rejects and deletes a JPEG truncated to %d bytes', async (byteCount) => {
  encodedBytes.jpeg = JPEG.slice(0, byteCount);
  await expect(imageProcessor.createJpeg(source.uri, OPTIONS)).rejects.toThrow('truncated');
  expect(new File(Paths.cache, 'output.jpeg').exists).toBe(false);
});

if (Platform.OS === 'android') {
  test('encodes a transparent pixel as white', async () => {
    source.writeSync(TRANSPARENT_PNG);
    await imageProcessor.createJpeg(source.uri, OPTIONS);
    expect([...lastDecodedBytes.slice(54, 57)]).toEqual([255, 255, 255]);
  });

  test('deletes the intermediate files of a transparent image', async () => {
    source.writeSync(TRANSPARENT_PNG);
    await imageProcessor.createJpeg(source.uri, OPTIONS);
    expect(new File(Paths.cache, 'output.png').exists).toBe(false);
    expect(new Directory(Paths.cache, 'platform').list()).toEqual([]);
  });
}
