import { screen } from '@testing-library/react-native';
import { seedConfirmedVersion, seedDraft, seedPhotoPair } from '../support/builders';
import { enterText, getHeading, pressButton } from '../support/screenActions';
import { createProjectContext, getPrintedText, renderVersionHistory } from '../support/screenFlows';

it('prints the project name as it was at confirmation', async () => {
  const context = await createProjectContext();
  await seedConfirmedVersion(context, context.docTypeId);
  const versionId = await seedDraft(context, context.docTypeId);
  await seedPhotoPair(context, versionId, { caption: 'North wall' });
  await renderVersionHistory(context);
  await pressButton('Confirm latest', 'OK', 'Back');

  await pressButton('Edit project');
  await enterText('Project name', 'Birch Lane House');
  await pressButton('Save');
  expect(getHeading('Birch Lane House')).toBeOnTheScreen();
  await pressButton('Export PDF');

  expect(getPrintedText(context)).toContain('Maple Street House');
  expect(getPrintedText(context)).toContain('North wall');
  expect(context.fakes.pdfPrinter.printedHtml[0]).not.toContain('Birch');
  expect(screen.getByText('The PDF uses the name “Maple Street House”')).toBeOnTheScreen();
});
