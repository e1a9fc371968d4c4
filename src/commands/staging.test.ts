import {
  seedConfirmedVersion,
  seedDraft,
  seedProject,
  stageTestDocument,
  stageTestPhoto,
} from '../../tests/support/builders';
import {
  ABC_SHA256,
  listStoredContents,
  readText,
  selectValues,
} from '../../tests/support/storageState';
import { createTestContext, type TestContext } from '../../tests/support/testContext';
import { discardStagedFile, stageDocument } from './staging';
import { addVersion } from './versions';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function expectRejectionWithoutFile(staging: Promise<unknown>, code: string) {
  await expect(staging).rejects.toMatchObject({ code });
  expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
}

describe.each([
  ['stageDocument', stageTestDocument],
  ['stagePhoto', stageTestPhoto],
])('%s', (_commandName, stageTestFile) => {
  it.each([null, 0, 999])(
    'measures and hashes the copy when the reported size is %p',
    async (reportedSize) => {
      expect(await stageTestFile(context, { content: 'abc', reportedSize })).toMatchObject({
        fileSize: 3,
        sha256: ABC_SHA256,
      });
    },
  );

  it('rejects an empty file', async () => {
    await expectRejectionWithoutFile(stageTestFile(context, { content: '' }), 'file_empty');
  });

  it('rejects a copy of 104,857,601 bytes whose size was not reported', async () => {
    await expectRejectionWithoutFile(
      stageTestFile(context, { content: new Uint8Array(104_857_601), reportedSize: null }),
      'file_too_large',
    );
  });

  it('rejects a reported size of 104,857,601 bytes before copying', async () => {
    context.fakes.faults.failOperation(/copyFile|moveFile/);
    await expectRejectionWithoutFile(
      stageTestFile(context, { reportedSize: 104_857_601 }),
      'file_too_large',
    );
  });
});

describe('stageDocument', () => {
  it('accepts 104,857,600 bytes, through to the snapshot', async () => {
    const { docTypeId } = await seedProject(context);
    jest.spyOn(context.fakes.fileSystem, 'hashFile').mockResolvedValue(ABC_SHA256);
    await seedConfirmedVersion(context, docTypeId, { content: new Uint8Array(104_857_600) });
    expect(
      await selectValues(context, `SELECT payload_json ->> 'fileSize' FROM snapshots`),
    ).toEqual([104_857_600]);
  });

  it('never loads the content into JavaScript', async () => {
    await seedDraft(context, (await seedProject(context)).docTypeId);
    expect(context.fakes.faults.operations.join('\n')).not.toMatch(/readBase64|openForReading/);
  });

  it.each(['abc', ''])("leaves the user's original with content %j in place", async (content) => {
    context.fakes.documentPicker.returnsTemporaryCopies = false;
    await Promise.allSettled([stageTestDocument(context, { content })]);
    expect(readText(context, 'content://documents/1')).toBe(content);
  });

  it('rejects a file that the provider cannot deliver', async () => {
    const pickedFile = {
      uri: 'content://documents/deleted',
      fileName: 'plan.pdf',
      fileSize: 3,
      isTemporaryCopy: false,
    };
    await expectRejectionWithoutFile(
      stageDocument(context.services, pickedFile),
      'file_unreadable',
    );
  });

  it('rejects a copy that would leave the database no space', async () => {
    context.fakes.documentPicker.returnsTemporaryCopies = false;
    context.fakes.fileSystem.capacityBytes = 5 * 1024 * 1024;
    await expectRejectionWithoutFile(stageTestDocument(context), 'storage_full');
  });
});

describe('stagePhoto', () => {
  it('takes the capture time from the picker result, not from the bytes', async () => {
    const exif = { DateTimeOriginal: '2021:04:11 15:47:53', OffsetTimeOriginal: '-05:00' };
    const { captureTime } = await stageTestPhoto(context, { content: 'abc', exif });
    expect(captureTime).toEqual({
      localTime: '2021-04-11T15:47:53',
      utcOffset: '-05:00',
      source: 'exif',
    });
  });

  it('rejects an image that cannot be decoded', async () => {
    context.fakes.faults.failOperation(/createJpeg/, 'unsupported image format');
    await expectRejectionWithoutFile(stageTestPhoto(context), 'image_unreadable');
  });

  it('reports storage_full for a localized error when no space is left', async () => {
    context.fakes.fileSystem.capacityBytes = 0;
    context.fakes.faults.failOperation(/createJpeg/, '十分な空き領域がありません');
    await expectRejectionWithoutFile(stageTestPhoto(context), 'storage_full');
  });
});

describe('discardStagedFile', () => {
  it('deletes the staged photo and its derivative', async () => {
    await discardStagedFile(context.services, await stageTestPhoto(context));
    expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
  });

  it('keeps the derivative of another staged copy of the same photo', async () => {
    const replacedPhoto = await stageTestPhoto(context, { content: 'abc' });
    const displayedPhoto = await stageTestPhoto(context, { content: 'abc' });
    await discardStagedFile(context.services, replacedPhoto);
    expect(readText(context, displayedPhoto.derivativeUri)).toBe('abc');
  });

  it('does not affect a save that is running', async () => {
    const { docTypeId } = await seedProject(context);
    const stagedDocument = await stageTestDocument(context, { content: 'abc' });
    await Promise.all([
      addVersion(context.services, { versionId: 'new', docTypeId, stagedDocument, memo: '' }),
      discardStagedFile(context.services, stagedDocument),
    ]);
    expect(listStoredContents(context)).toEqual(['abc']);
  });
});
