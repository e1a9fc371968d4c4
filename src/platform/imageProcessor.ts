import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { ImageProcessor, JpegOptions } from '../services/renderers';
import { deleteIfExists, prepareTemporaryFile } from './files';
import { flattenPng } from './flattenPng';

/** The signatures of PNG, WebP and GIF. */
const ALPHA_FORMAT_PATTERN = /^(\x89PNG|RIFF|GIF8)$/;
const JPEG_END_MARKER = '\xFF\xD9';

async function readLatin1(file: File, offset: number, length: number): Promise<string> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return String.fromCharCode(...(await handle.readBytes(length)));
  } finally {
    handle.close();
  }
}

/** Both platforms detect the format by content, downsample while decoding and apply orientation. */
async function convertImage(
  sourceUri: string,
  format: SaveFormat,
  { maxEdgePixels, quality }: JpegOptions,
): Promise<File> {
  const bounds = { maxWidth: maxEdgePixels, maxHeight: maxEdgePixels };
  const context = ImageManipulator.manipulate(sourceUri, bounds);
  try {
    const image = await context.renderAsync();
    try {
      return new File((await image.saveAsync({ format, compress: quality })).uri);
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}

/** Android encodes transparent pixels as black, which hides a line drawing. */
async function convertOverWhite(sourceUri: string, options: JpegOptions): Promise<File> {
  const flattenedFile = prepareTemporaryFile();
  const pngFile = await convertImage(sourceUri, SaveFormat.PNG, options);
  try {
    const bmpBytes = await flattenPng(await pngFile.bytes());
    if (bmpBytes === null) {
      return await convertImage(pngFile.uri, SaveFormat.JPEG, options);
    }
    await flattenedFile.write(bmpBytes);
    return await convertImage(flattenedFile.uri, SaveFormat.JPEG, options);
  } finally {
    deleteIfExists(pngFile);
    deleteIfExists(flattenedFile);
  }
}

export const imageProcessor: ImageProcessor = {
  async createJpeg(sourceUri, options) {
    const needsFlattening =
      Platform.OS === 'android' &&
      ALPHA_FORMAT_PATTERN.test(await readLatin1(new File(sourceUri), 0, 4));
    const jpegFile = needsFlattening
      ? await convertOverWhite(sourceUri, options)
      : await convertImage(sourceUri, SaveFormat.JPEG, options);
    // Android ignores the encoder's result, so a full disk yields a truncated file and no error.
    if ((await readLatin1(jpegFile, Math.max(jpegFile.size - 2, 0), 2)) !== JPEG_END_MARKER) {
      jpegFile.delete();
      throw new Error(`the JPEG of sourceUri ${sourceUri} is truncated`);
    }
    return jpegFile.uri;
  },
};
