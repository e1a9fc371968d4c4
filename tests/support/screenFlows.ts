import type { FakeFile, FakePhoto } from '../../dev/fakes/fakePickers';
import { seedProject } from './builders';
import { renderApp } from './renderApp';
import { pressButton, pressControl, selectTab } from './screenActions';
import { createTestContext, type TestContext } from './testContext';

/** A simulated phone that holds the project "Maple Street House" with the type "Drawings". */
export async function createProjectContext(options?: Parameters<typeof seedProject>[1]) {
  const context = await createTestContext();
  return { ...context, ...(await seedProject(context, options)) };
}

export type ProjectContext = Awaited<ReturnType<typeof createProjectContext>>;

export async function renderProject(context: TestContext, tabName?: string) {
  await renderApp(context);
  await pressButton(/^Maple Street House,/);
  if (tabName !== undefined) {
    await selectTab(tabName);
  }
}

export async function renderVersionHistory(context: TestContext) {
  await renderProject(context);
  await pressButton(/^Drawings,/);
}

export async function renderVersion(context: TestContext, versionNo = 1) {
  await renderVersionHistory(context);
  await pressButton(new RegExp(`^v${versionNo},`));
}

/** Picks a document on the screen that is shown. By default, its hash is `ABC_SHA256`. */
export async function pickDocument({ fakes }: TestContext, file: Partial<FakeFile> = {}) {
  fakes.documentPicker.enqueueSelection({ fileName: 'plan.pdf', content: 'abc', ...file });
  await pressButton(/^Choose a file/);
}

/** Starts and ends on the version history. */
export async function addDraft(context: TestContext, file?: Partial<FakeFile>) {
  await pressButton('New version');
  await pickDocument(context, file);
  await pressButton('Save as draft');
}

/** Fills a slot of the photo form. By default, the photo's content is `buttonName`. */
export async function pickPhoto(
  { fakes }: TestContext,
  buttonName: string,
  photo: Partial<FakePhoto> = {},
) {
  fakes.photoPicker.enqueuePhoto({ fileName: 'photo.jpg', content: buttonName, ...photo });
  await pressButton(buttonName);
}

/** Passes the first close dialog and enables the button of the second. */
export async function acknowledgeClosure() {
  await pressButton('Close project', 'Continue');
  await pressControl('checkbox', 'I understand that it cannot be reopened');
}

/** Returns the lines of text on each page of the most recently printed PDF. */
export function listPrintedPages({ fakes }: TestContext) {
  const [, ...sections] = fakes.pdfPrinter.printedHtml.at(-1).split('<section>');
  return sections.map((section) =>
    Array.from(section.matchAll(/<text[^>]*>([^<]*)</g), ([, text]) => text),
  );
}

export function getPrintedText(context: TestContext) {
  return listPrintedPages(context).flat().join('\n');
}
