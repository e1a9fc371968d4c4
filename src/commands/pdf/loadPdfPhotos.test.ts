import { createTestContext, type TestContext } from '../../../tests/support/testContext';
import { getStoredFileUri } from '../../storage/fileStore';
import { getDerivativeUri } from '../../storage/photoDerivatives';
import { loadPdfPhotos } from './loadPdfPhotos';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({
    createOverrides: ({ fileSystem }) => ({
      imageProcessor: {
        // The size shrinks with the edge, not the area, so the first estimate is always too large.
        async createJpeg(sourceUri, { maxEdgePixels }) {
          const uri = fileSystem.getCacheUri('ImageManipulator', `${maxEdgePixels}.jpg`);
          const fileSize = (fileSystem.readFile(sourceUri).length * maxEdgePixels) / 800;
          fileSystem.files.set(uri, new Uint8Array(Math.floor(fileSize)));
          return uri;
        },
      },
    }),
  });
});

function storePhoto(digit: string, fileSize: number) {
  const { fileSystem } = context.fakes;
  const sha256 = digit.repeat(64);
  fileSystem.files.set(getStoredFileUri(fileSystem, sha256), new Uint8Array(fileSize));
  fileSystem.files.set(getDerivativeUri(context.services, sha256), new Uint8Array(fileSize));
  return { sha256, fileSize };
}

async function loadJpegSizes(photos, budgetBytes: number): Promise<number[]> {
  const { jpegsByHash } = await loadPdfPhotos(context.services, photos, {}, budgetBytes);
  return photos.map(({ sha256 }) => atob(jpegsByHash.get(sha256)).length);
}

it('embeds derivatives unchanged while their total is within the budget', async () => {
  const photos = [storePhoto('a', 9000), storePhoto('b', 900)];

  expect(await loadJpegSizes(photos, 10_000)).toEqual([9000, 900]);
});

it('reduces only the photos that exceed their share of the budget', async () => {
  const photos = [storePhoto('a', 9000), storePhoto('b', 900)];

  const [largeSize, smallSize] = await loadJpegSizes(photos, 4000);

  expect(smallSize).toBe(900);
  expect(largeSize).toBeGreaterThan(2500);
  expect(largeSize).toBeLessThanOrEqual(3100);
});

it('counts a photo each time that it is printed', async () => {
  const photo = storePhoto('a', 9000);

  const [jpegSize] = await loadJpegSizes([photo, photo], 10_000);

  expect(jpegSize).toBeLessThanOrEqual(5000);
});

it('stops reducing at an edge of 64 pixels', async () => {
  expect(await loadJpegSizes([storePhoto('a', 8000)], 1)).toEqual([640]);
});

it('deletes the reduced copies', async () => {
  const { fileSystem } = context.fakes;

  await loadJpegSizes([storePhoto('a', 9000)], 3000);

  expect(fileSystem.listFileUris(fileSystem.getCacheUri('ImageManipulator'))).toEqual([]);
});
