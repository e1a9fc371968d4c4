import { confirmVersion } from '../../src/commands/confirmVersion';
import { seedDraft, seedPhotoPair } from '../support/builders';
import { pressButton } from '../support/screenActions';
import {
  createProjectContext,
  listPrintedPages,
  renderProject,
  type ProjectContext,
} from '../support/screenFlows';

const DISCLAIMER =
  'This is a version-management record, not an energy calculation or compliance judgement.';
/** The disclaimer, the identification and the page number. */
const FOOTER_LINE_COUNT = 3;

let context: ProjectContext;

beforeEach(async () => {
  context = await createProjectContext();
  const versionId = await seedDraft(context, context.docTypeId);
  for (let pairIndex = 0; pairIndex < 8; pairIndex += 1) {
    await seedPhotoPair(context, versionId);
  }
  await confirmVersion(context.services, versionId);
  await renderProject(context);
  await pressButton('Export PDF');
});

it('prints A4 portrait pages', () => {
  const [html] = context.fakes.pdfPrinter.printedHtml;
  const [, width, height] = /viewBox="0 0 ([\d.]+) ([\d.]+)"/.exec(html).map(Number);

  expect(html).toContain('@page { size: A4; margin: 0 }');
  expect(Math.round(width)).toBe(595);
  expect(height).toBeGreaterThan(width);
  expect(height).toBeLessThanOrEqual(842);
});

it('prints the disclaimer in the header and the footer of every page', () => {
  const pages = listPrintedPages(context);

  expect(pages.length).toBeGreaterThan(1);
  for (const lines of pages) {
    expect(lines[0]).toBe(DISCLAIMER);
    expect(lines.at(-FOOTER_LINE_COUNT)).toBe(DISCLAIMER);
  }
});

it('ends with the reviewer block', () => {
  const bodyLines = listPrintedPages(context).at(-1).slice(0, -FOOTER_LINE_COUNT);

  expect(bodyLines.slice(-4)).toEqual(['Reviewer', 'Name', 'Date', 'Seal']);
});
