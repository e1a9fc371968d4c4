import { onlineManager } from '@tanstack/react-query';
import { renderApp } from '../support/renderApp';
import {
  enterText,
  getButton,
  getHeading,
  listControlNames,
  pressButton,
} from '../support/screenActions';
import {
  acknowledgeClosure,
  addDraft,
  getPrintedText,
  pickDocument,
  pickPhoto,
} from '../support/screenFlows';
import { createTestContext } from '../support/testContext';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

/** Makes every network API throw for the rest of this file, and returns their shared mock. */
function disableNetwork() {
  const networkApi = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  for (const name of NETWORK_API_NAMES) {
    Object.defineProperty(globalThis, name, { value: networkApi, configurable: true });
  }
  onlineManager.setOnline(false);
  return networkApi;
}

it('completes the full flow without a network', async () => {
  const networkApi = disableNetwork();
  const context = await createTestContext();
  const { fakes } = context;
  await renderApp(context);

  await pressButton('Create project');
  await enterText('Project name', 'Maple Street House');
  await pressButton('Create project', /^Drawings,/);

  await addDraft(context, { fileName: 'plan-a.pdf', content: 'first plan' });
  await pressButton('Confirm latest', 'OK');
  await addDraft(context, { fileName: 'plan-b.pdf', content: 'second plan' });
  await pressButton(/^v2, Draft,/, 'Add photo pair');
  await pickPhoto(context, 'Before photo, Camera');
  await pickPhoto(context, 'After photo, Library');
  await enterText('Caption', 'North wall');
  await pressButton('Save photo pair', 'Back', 'Confirm latest', 'OK');
  expect(getButton(/^v2, Confirmed,/)).toBeOnTheScreen();

  await pressButton('Compare');
  expect(listControlNames('text', /\.pdf$/)).toEqual(['v1: plan-a.pdf', 'v2: plan-b.pdf']);

  await pressButton('Back', 'Back', 'Export PDF', 'Share');
  expect(getPrintedText(context)).toContain('North wall');
  expect(fakes.fileSharer.sharedFiles).toHaveLength(1);

  await pressButton('Back');
  await acknowledgeClosure();
  await pressButton('Close project', 'Back up', 'Save');
  expect(getHeading('Backup saved')).toBeOnTheScreen();

  await pressButton('Done', 'Duplicate', 'Duplicate', 'Back');
  expect(listControlNames('radio')).toEqual(['All 2', 'Open 1', 'Closed 1']);

  await pressButton('Check a file');
  await pickDocument(context, { content: 'second plan' });
  expect(getHeading('This is the confirmed version')).toBeOnTheScreen();

  expect(networkApi).not.toHaveBeenCalled();
  expect(fakes.pdfPrinter.printedHtml[0]).not.toMatch(/https?:/);
  expect(fakes.logger.entries).toEqual([]);
});
