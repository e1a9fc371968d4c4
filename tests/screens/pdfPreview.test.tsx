import { screen } from '@testing-library/react-native';
import { IO_ERROR_MESSAGE } from '../../dev/fakes/FaultInjector';
import { seedConfirmedVersion, seedPhotoPair } from '../support/builders';
import { runAndWaitUntilIdle } from '../support/renderApp';
import {
  getButton,
  getHeading,
  layOutEmptyViews,
  listControlNames,
  pressButton,
  pressTwice,
  triggerSystemBack,
} from '../support/screenActions';
import {
  createProjectContext,
  getPrintedText,
  renderProject,
  type ProjectContext,
} from '../support/screenFlows';
import { ABC_SHA256, deleteStoredFile, listCacheUris } from '../support/storageState';

const FILE_NAME = 'Maple Street House_version-record_2027-01-08.pdf';

let context: ProjectContext;

beforeEach(async () => {
  context = await createProjectContext();
});

async function renderPdfPreview() {
  await renderProject(context);
  await pressButton('Export PDF');
}

describe('while printing', () => {
  let resumePrinting: () => void;

  beforeEach(async () => {
    resumePrinting = context.fakes.faults.suspendOperation(/printHtml/);
    await renderPdfPreview();
  });

  it('shows progress and then the pages', async () => {
    expect(listControlNames('progressbar')).toEqual(['Creating the PDF']);

    await runAndWaitUntilIdle(resumePrinting);

    expect(getButton('Page 1 of 1')).toBeOnTheScreen();
  });

  it('keeps the screen on until it ends', async () => {
    expect(context.fakes.device.isKeepAwakeEnabled).toBe(true);

    await runAndWaitUntilIdle(resumePrinting);

    expect(context.fakes.device.isKeepAwakeEnabled).toBe(false);
  });

  it('can be cancelled, leaving no file', async () => {
    await pressButton('Cancel');
    await runAndWaitUntilIdle(resumePrinting);

    expect(getButton('Export PDF')).toBeOnTheScreen();
    expect(listCacheUris(context)).toEqual([]);
  });

  it('reports a timeout when the printer never returns', async () => {
    await runAndWaitUntilIdle(() => jest.advanceTimersByTimeAsync(61_000));

    expect(getHeading('Creating the PDF took too long')).toBeOnTheScreen();
  });
});

it('exports once for a double tap', async () => {
  await renderProject(context);

  await pressTwice(getButton('Export PDF'));
  await pressButton('Back');

  expect(context.fakes.pdfPrinter.printedHtml).toHaveLength(1);
  expect(getButton('Export PDF')).toBeOnTheScreen();
});

it.each([
  [IO_ERROR_MESSAGE, 'The PDF could not be created'],
  ['ENOSPC', 'Not enough storage'],
])('reports "%s" as "%s" and offers a retry', async (nativeMessage, expectedMessage) => {
  context.fakes.faults.failOperation(/printHtml/, nativeMessage);
  await renderPdfPreview();
  expect(getHeading(expectedMessage)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(getButton('Page 1 of 1')).toBeOnTheScreen();
});

describe('the exported file', () => {
  beforeEach(renderPdfPreview);

  it('opens under a readable name', async () => {
    await pressButton('Open');

    expect(context.fakes.fileSharer.openedFiles).toMatchObject([{ fileName: FILE_NAME }]);
  });

  it('is shared under a readable name', async () => {
    await pressButton('Share');

    expect(context.fakes.fileSharer.sharedFiles).toMatchObject([{ fileName: FILE_NAME }]);
  });

  it('is saved without overwriting an earlier copy', async () => {
    await pressButton('Save', 'Save');

    expect(screen.getByText('Saved to Documents')).toBeOnTheScreen();
    expect([...context.fakes.directoryPicker.savedFiles.keys()]).toEqual([
      FILE_NAME,
      'Maple Street House_version-record_2027-01-08 (2).pdf',
    ]);
  });

  it('is not reported as saved when the picker is cancelled', async () => {
    context.fakes.directoryPicker.isCancelled = true;

    await pressButton('Save');

    expect(screen.queryByText(/^Saved to/)).toBeNull();
  });

  it.each([
    [IO_ERROR_MESSAGE, 'Storage error'],
    ['ENOSPC', 'Not enough storage'],
  ])('reports "%s" during saving as "%s"', async (nativeMessage, expectedMessage) => {
    context.fakes.faults.failOperation(/saveFile/, nativeMessage);

    await pressButton('Save');

    expect(getHeading(expectedMessage)).toBeOnTheScreen();
  });
});

describe('notices', () => {
  it('says when nothing is confirmed', async () => {
    await renderPdfPreview();

    expect(screen.getByText('Nothing is confirmed yet')).toBeOnTheScreen();
  });

  it('marks a missing file', async () => {
    await seedConfirmedVersion(context, context.docTypeId, { content: 'abc' });
    deleteStoredFile(context, ABC_SHA256);

    await renderPdfPreview();

    expect(screen.getByText('1 file marked as missing')).toBeOnTheScreen();
    expect(getPrintedText(context)).toContain('File missing');
  });

  it('offers to add unrecorded pairs, and then prints them', async () => {
    const versionId = await seedConfirmedVersion(context, context.docTypeId);
    await seedPhotoPair(context, versionId, { caption: 'North wall' });
    await renderPdfPreview();
    expect(screen.getByText('1 photo pair not in the record')).toBeOnTheScreen();
    expect(getPrintedText(context)).not.toContain('North wall');

    await pressButton('Add to record', 'Add to record');

    expect(screen.queryByText('1 photo pair not in the record')).toBeNull();
    expect(getPrintedText(context)).toContain('North wall');
    expect(getPrintedText(context)).toContain('added after confirmation');
  });
});

describe('a long record', () => {
  beforeEach(async () => {
    await seedConfirmedVersion(context, context.docTypeId, { memo: 'a\n'.repeat(1000) });
    await renderPdfPreview();
  });

  it('draws only the first pages', () => {
    const pageNames = listControlNames('button', /^Page \d/);
    const pageCount = Number(pageNames[0].split(' of ')[1]);

    expect(pageNames.length).toBeLessThan(pageCount);
  });

  it('zooms a page and steps to the next', async () => {
    await pressButton(/^Page 1 of/);
    expect(getButton('Previous page')).toBeDisabled();

    await pressButton('Next page');
    await layOutEmptyViews();

    expect(getHeading(/^Page 2 of/)).toBeOnTheScreen();
  });

  it('returns from a zoomed page to the list on system back', async () => {
    await pressButton(/^Page 1 of/);

    await triggerSystemBack();

    expect(getHeading('PDF preview')).toBeOnTheScreen();
  });
});
