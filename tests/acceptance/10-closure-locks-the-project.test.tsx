import { seedConfirmedVersion } from '../support/builders';
import { getHeading, listControlNames, pressButton } from '../support/screenActions';
import {
  acknowledgeClosure,
  createProjectContext,
  renderProject,
  type ProjectContext,
} from '../support/screenFlows';

let context: ProjectContext;

beforeEach(async () => {
  context = await createProjectContext({ docTypeNames: ['Drawings', 'Certificate'] });
  await seedConfirmedVersion(context, context.docTypeId);
  await renderProject(context);
  await acknowledgeClosure();
  await pressButton('Close project', 'Not now');
});

it('rejects a new version before the picker opens', async () => {
  await pressButton(/^Drawings,/, 'New version');

  expect(getHeading('Closed project — duplicate to continue')).toBeOnTheScreen();
  expect(context.fakes.documentPicker.launchCount).toBe(0);
});

it('duplicates it as an open project with the same types and no versions', async () => {
  await pressButton('Duplicate', 'Duplicate');

  expect(listControlNames('button', /No versions$/)).toEqual([
    'Drawings, None, No versions',
    'Certificate, None, No versions',
  ]);
  await pressButton('Back');
  expect(listControlNames('button', /^Maple/).sort()).toEqual([
    'Maple Street House, Closed, Drawings Confirmed, Certificate None, Updated today, 09:41, Record ID 3B35-00C0',
    'Maple Street House, Open, Drawings None, Certificate None, Updated today, 09:41, Record ID D527-A48C',
  ]);
});
