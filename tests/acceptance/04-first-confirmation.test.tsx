import { seedDraft } from '../support/builders';
import {
  getButton,
  getHeading,
  listControlNames,
  pressButton,
  selectTab,
} from '../support/screenActions';
import { createProjectContext, renderVersionHistory } from '../support/screenFlows';

it('confirms v1, lists one snapshot and shows the "Confirmed" badge', async () => {
  const context = await createProjectContext();
  await seedDraft(context, context.docTypeId);
  await renderVersionHistory(context);

  await pressButton('Confirm latest');
  expect(getHeading('Confirm v1?')).toBeOnTheScreen();
  await pressButton('OK');

  expect(getButton(/^v1, Confirmed,/)).toBeOnTheScreen();
  await pressButton('Back');
  await selectTab('History');
  expect(listControlNames('button', /Confirmation/)).toEqual([
    'Drawings v1, Confirmation, 8 Jan 2027, 09:41',
  ]);
  await pressButton('Back');
  expect(getButton(/^Maple Street House, Open, Drawings Confirmed,/)).toBeOnTheScreen();
});
