import { seedConfirmedVersion, seedDraft } from '../support/builders';
import { getButton, getHeading, pressButton } from '../support/screenActions';
import { createProjectContext, renderVersionHistory } from '../support/screenFlows';
import { selectValues } from '../support/storageState';

it('supersedes v1 when v2 is confirmed, leaving exactly one confirmed row', async () => {
  const context = await createProjectContext();
  await seedConfirmedVersion(context, context.docTypeId);
  await seedDraft(context, context.docTypeId);
  await renderVersionHistory(context);

  await pressButton('Confirm latest');
  expect(getHeading('Confirm v2? v1 will become superseded.')).toBeOnTheScreen();
  await pressButton('OK');

  expect(getButton(/^v2, Confirmed,/)).toBeOnTheScreen();
  expect(getButton(/^v1, Superseded,/)).toBeOnTheScreen();
  expect(
    await selectValues(context, `SELECT version_no FROM versions WHERE state = 'confirmed'`),
  ).toEqual([2]);
});
