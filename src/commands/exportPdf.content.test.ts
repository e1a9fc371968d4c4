import {
  seedConfirmedVersion,
  seedDraft,
  seedPhotoPair,
  seedProject,
} from '../../tests/support/builders';
import { createTestContext, type TestContext } from '../../tests/support/testContext';
import type { Language } from '../domain/settings';
import { getStoredFileUri } from '../storage/fileStore';
import { getDerivativeUri } from '../storage/photoDerivatives';
import { addPhotosToRecord } from './addPhotosToRecord';
import { renameDocType } from './docTypes';
import { exportPdf } from './exportPdf';
import { closeProject } from './projects';
import { deleteDraft } from './versions';

const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

let context: TestContext;
let projectId: string;
let docTypeId: string;

beforeEach(async () => {
  context = await createTestContext();
  ({ projectId, docTypeId } = await seedProject(context));
});

async function exportRecord(language: Language = 'en') {
  const pdfExport = await exportPdf(context.services, { projectId, language });
  const html = context.fakes.pdfPrinter.printedHtml.at(-1);
  const lines = Array.from(html.matchAll(/<text[^>]*>([^<]*)</g), ([, text]) => text);
  return { pdfExport, html, lines };
}

async function seedRecordedPair(options?: Parameters<typeof seedPhotoPair>[2]) {
  const versionId = await seedConfirmedVersion(context, docTypeId);
  await seedPhotoPair(context, versionId, options);
  await addPhotosToRecord(context.services, [versionId]);
}

function deleteStoredFile(sha256: string) {
  const { fileSystem } = context.fakes;
  return fileSystem.deleteFile(getStoredFileUri(fileSystem, sha256));
}

it('labels the project as unconfirmed before the first confirmation', async () => {
  const { pdfExport, lines } = await exportRecord();

  expect(pdfExport.hasConfirmation).toBe(false);
  expect(lines).toContain(
    'Unconfirmed: no version has been confirmed yet, so these details may still change.',
  );
});

it('exports a closed project without document types', async () => {
  ({ projectId } = await seedProject(context, { docTypeNames: [] }));
  await closeProject(context.services, projectId);

  expect((await exportRecord()).lines).toContain('This project has no document types.');
});

it('prints the hash of a document on one line', async () => {
  await seedConfirmedVersion(context, docTypeId, { content: 'abc' });

  expect((await exportRecord()).lines).toContain(ABC_SHA256);
});

it('escapes markup in every field', async () => {
  const text = '<b>U < 0.87 & "</svg>"';
  const fields = { name: text, site: text, client: text, notes: text, docTypeNames: [text] };
  ({ projectId, docTypeId } = await seedProject(context, fields));
  await seedRecordedPair({ caption: text });
  await seedConfirmedVersion(context, docTypeId, { fileName: text, memo: text });

  const { html, lines } = await exportRecord();

  expect(html).not.toContain('<b>');
  expect(lines).toContain('&lt;b&gt;U &lt; 0.87 &amp; "&lt;/svg&gt;"');
});

it('explains a gap in the version numbers', async () => {
  await deleteDraft(context.services, await seedDraft(context, docTypeId));
  await seedDraft(context, docTypeId);

  expect((await exportRecord()).html).toContain('belonged to deleted drafts');
});

it('explains no gap when the version numbers are consecutive', async () => {
  await seedDraft(context, docTypeId);

  expect((await exportRecord()).html).not.toContain('belonged to deleted drafts');
});

it('names a renamed type in the closure bundle as it was at its confirmation', async () => {
  await seedConfirmedVersion(context, docTypeId);
  await renameDocType(context.services, { docTypeId, name: 'Floor plans' });
  await closeProject(context.services, projectId);

  expect((await exportRecord()).lines.join('|')).toMatch(
    /Closure bundle.*Drawings\|v1.*Version history/,
  );
});

it('lists an absent type in the closure bundle', async () => {
  await closeProject(context.services, projectId);

  expect((await exportRecord()).lines.join('|')).toMatch(
    /3 {2}Closure bundle.*Drawings\|–\|Absent: no confirmed version at closure/,
  );
});

it('prints Japanese labels', async () => {
  const { html, lines } = await exportRecord('ja');

  expect(html).toContain('<html lang="ja">');
  expect(lines).toEqual(expect.arrayContaining(['省エネ関連図書 版管理記録', '確認者', '印']));
});

it('marks a missing file and keeps its hash', async () => {
  await seedConfirmedVersion(context, docTypeId, { content: 'abc' });
  await deleteStoredFile(ABC_SHA256);

  const { pdfExport, lines } = await exportRecord();

  expect(lines.join('|')).toContain(`${ABC_SHA256}|File missing`);
  expect(pdfExport.missingFileCount).toBe(1);
});

describe('photos', () => {
  it('are embedded as data URIs', async () => {
    await seedRecordedPair({ before: { content: 'abc' }, after: { content: 'xyz' } });

    expect((await exportRecord()).html.match(/href="[^"]*"/g)).toEqual([
      'href="data:image/jpeg;base64,YWJj"',
      'href="data:image/jpeg;base64,eHl6"',
    ]);
  });

  it('of an addendum are labelled with its time', async () => {
    await seedRecordedPair();

    expect((await exportRecord()).lines).toContain(
      'Drawings v1 · added after confirmation, recorded 2027-01-08 09:41 +09:00',
    );
  });

  it.each(['+09:00', '-08:00'])('keep a capture time without offset at UTC%s', async (offset) => {
    context.fakes.clock.timestamp = `2027-01-08T09:41:00${offset}`;
    const exif = { DateTimeOriginal: '2015:02:09 22:47:44' };
    await seedRecordedPair({ before: { content: 'abc', exif } });

    expect((await exportRecord()).lines.join('|')).toContain('Before|2015-02-09 22:47:44|ba7816bf');
  });

  it('without a capture time are marked with their import time', async () => {
    await seedRecordedPair({ after: { exif: null } });

    expect((await exportRecord()).lines.join('|')).toContain(
      'After|2027-01-08 09:41:00|+09:00|import time',
    );
  });

  it('that are missing are marked and keep their hash', async () => {
    await seedRecordedPair({ before: { content: 'abc' } });
    await deleteStoredFile(ABC_SHA256);

    const { pdfExport, lines } = await exportRecord();

    expect(lines.join('')).toContain(`Photo missingBefore2026-12-10 10:14:00${ABC_SHA256}`);
    expect(pdfExport.missingFileCount).toBe(1);
  });

  it('that no longer decode are marked', async () => {
    await seedRecordedPair({ before: { content: 'abc' } });
    await context.fakes.fileSystem.deleteFile(getDerivativeUri(context.services, ABC_SHA256));
    context.fakes.faults.failOperation(/^imageProcessor.createJpeg/, 'cannot decode');

    const { pdfExport, lines } = await exportRecord();

    expect(lines).toContain('Photo unreadable');
    expect(pdfExport.missingFileCount).toBe(1);
  });
});

describe('the file name', () => {
  it.each([
    ['Maple Street House', 'en', 'Maple Street House_version-record_2027-01-08.pdf'],
    ['桜台の家 A/B棟', 'ja', '桜台の家 A_B棟_版管理記録_2027-01-08.pdf'],
  ] as const)('is readable for %s', async (name, language, expectedName) => {
    ({ projectId } = await seedProject(context, { name }));

    expect((await exportRecord(language)).pdfExport.file.fileName).toBe(expectedName);
  });

  it('stays within 255 bytes for a 300-byte project name', async () => {
    ({ projectId } = await seedProject(context, { name: '棟'.repeat(100) }));

    expect((await exportRecord()).pdfExport.file.fileName).toBe(
      `${'棟'.repeat(75)}_version-record_2027-01-08.pdf`,
    );
  });
});

it('prints a 253-byte file name in full', async () => {
  const fileName = `${'図'.repeat(83)}.pdf`;
  await seedConfirmedVersion(context, docTypeId, { fileName });

  expect((await exportRecord()).lines.join('')).toContain(fileName);
});
