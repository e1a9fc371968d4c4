import { seedConfirmedVersion, seedPhotoPair, seedProject } from '../../tests/support/builders';
import { createTestContext, type TestContext } from '../../tests/support/testContext';
import { addPhotosToRecord } from './addPhotosToRecord';
import { exportPdf } from './exportPdf';

let context: TestContext;
let projectId: string;
let docTypeId: string;

beforeEach(async () => {
  context = await createTestContext();
  ({ projectId, docTypeId } = await seedProject(context));
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function startExport(options = {}) {
  return exportPdf(context.services, { projectId, language: 'en', ...options });
}

function listCachedFiles() {
  const { fileSystem } = context.fakes;
  return fileSystem.listFileUris(fileSystem.getCacheUri());
}

/** Runs an export up to a print call that stays pending. `outcome` is its result or its error. */
async function startSuspendedExport(options = {}) {
  const resumePrinting = context.fakes.faults.suspendOperation(/^pdfPrinter.printHtml/);
  const outcome = startExport(options).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, resumePrinting };
}

it('moves the printed file to its readable name', async () => {
  const { file } = await startExport();

  expect(listCachedFiles()).toEqual([file.uri]);
  expect(file.uri).toMatch(/\/Maple Street House_version-record_2027-01-08\.pdf$/);
});

it('reports increasing progress up to 1', async () => {
  const versionId = await seedConfirmedVersion(context, docTypeId);
  await seedPhotoPair(context, versionId);
  await addPhotosToRecord(context.services, [versionId]);
  const percentages: number[] = [];

  await startExport({ onProgress: (fraction) => percentages.push(Math.round(fraction * 100)) });

  expect(percentages).toEqual([15, 30, 45, 60, 70, 75, 100]);
});

describe('concurrent exports', () => {
  it('print once for two requests 100 ms apart', async () => {
    const { outcome, resumePrinting } = await startSuspendedExport();
    await jest.advanceTimersByTimeAsync(100);
    const secondExport = startExport();
    resumePrinting();

    expect(await secondExport).toBe(await outcome);
    expect(context.fakes.pdfPrinter.printedHtml).toHaveLength(1);
  });

  it('print again when the project changed between the requests', async () => {
    const { resumePrinting } = await startSuspendedExport();
    await seedConfirmedVersion(context, docTypeId);
    const secondExport = startExport();
    resumePrinting();

    expect((await secondExport).hasConfirmation).toBe(true);
  });

  it('wait for the running print call', async () => {
    const { resumePrinting } = await startSuspendedExport();
    const secondExport = startExport({ language: 'ja' });
    await jest.advanceTimersByTimeAsync(1000);
    resumePrinting();
    await secondExport;

    const languages = context.fakes.pdfPrinter.printedHtml.map(
      (html) => /lang="(..)"/.exec(html)[1],
    );
    expect(languages).toEqual(['en', 'ja']);
  });

  it('complete the second request when the first is cancelled', async () => {
    const controller = new AbortController();
    const { resumePrinting } = await startSuspendedExport({ signal: controller.signal });
    const secondExport = startExport();
    controller.abort();
    resumePrinting();

    const { file } = await secondExport;
    expect(listCachedFiles()).toEqual([file.uri]);
  });
});

it('prints again for a request after the previous export completed', async () => {
  await startExport();
  await startExport();

  expect(context.fakes.pdfPrinter.printedHtml).toHaveLength(2);
});

describe('a print call that hangs', () => {
  it('rejects with export_timeout', async () => {
    const { outcome } = await startSuspendedExport();
    await jest.advanceTimersByTimeAsync(61_000);

    expect(await outcome).toMatchObject({ code: 'export_timeout' });
  });

  it('does not block the next export', async () => {
    await startSuspendedExport();
    const nextExport = startExport();
    await jest.advanceTimersByTimeAsync(61_000);

    expect((await nextExport).pageCount).toBe(1);
  });

  it('leaves no file when it completes after the timeout', async () => {
    const { resumePrinting } = await startSuspendedExport();
    await jest.advanceTimersByTimeAsync(61_000);
    resumePrinting();
    await jest.advanceTimersByTimeAsync(0);

    expect(context.fakes.pdfPrinter.printedHtml).toHaveLength(1);
    expect(listCachedFiles()).toEqual([]);
  });
});

describe('cancelling', () => {
  it('before printing makes no print call', async () => {
    const controller = new AbortController();
    const pdfExport = startExport({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(pdfExport).rejects.toMatchObject({ code: 'cancelled' });
    await context.services.pdfQueue.waitForUnlock();
    expect(context.fakes.pdfPrinter.printedHtml).toEqual([]);
  });

  it('during printing rejects without waiting for the printer', async () => {
    const controller = new AbortController();
    const { outcome } = await startSuspendedExport({ signal: controller.signal });
    controller.abort();

    expect(await outcome).toMatchObject({ code: 'cancelled' });
  });

  it('during printing leaves no file', async () => {
    const controller = new AbortController();
    const { resumePrinting } = await startSuspendedExport({ signal: controller.signal });
    controller.abort();
    resumePrinting();
    await context.services.pdfQueue.waitForUnlock();

    expect(listCachedFiles()).toEqual([]);
  });
});

describe('failures', () => {
  it.each([
    [/^pdfPrinter.printHtml/, 'renderer terminated', 'export_failed'],
    [/^pdfPrinter.printHtml/, 'ENOSPC', 'storage_full'],
    [/^fileSystem.createDirectory/, 'ENOSPC', 'storage_full'],
    [/^fileSystem.moveFile/, 'disk I/O error', 'export_failed'],
  ])('in %s with "%s" give %s and leave no file', async (pattern, message, code) => {
    context.fakes.faults.failOperation(pattern, message);

    await expect(startExport()).rejects.toMatchObject({ code });
    expect(listCachedFiles()).toEqual([]);
  });

  it('for lack of space occur before printing', async () => {
    context.fakes.fileSystem.capacityBytes = 1000;

    await expect(startExport()).rejects.toMatchObject({ code: 'storage_full' });
    expect(context.fakes.pdfPrinter.printedHtml).toEqual([]);
  });
});
