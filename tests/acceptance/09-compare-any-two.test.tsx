import { seedConfirmedVersion, seedDraft } from '../support/builders';
import { listControlNames, pressButton, pressControl } from '../support/screenActions';
import { createProjectContext, renderVersionHistory } from '../support/screenFlows';

it('shows the names, times and memos of v1 and v3 side by side', async () => {
  const context = await createProjectContext();
  const { docTypeId, fakes } = context;
  await seedConfirmedVersion(context, docTypeId, { fileName: 'plan-a.pdf', memo: 'First issue' });
  await seedDraft(context, docTypeId, { fileName: 'plan-b.pdf', memo: 'Larger windows' });
  fakes.clock.timestamp = '2027-01-12T15:30:00+09:00';
  await seedDraft(context, docTypeId, { fileName: 'plan-c.pdf', memo: 'Thicker insulation' });
  await renderVersionHistory(context);

  await pressButton('Compare', /^Left version/);
  await pressControl('radio', /^v1,/);

  expect(listControlNames('text', /^v\d: /)).toEqual([
    'v1: plan-a.pdf',
    'v3: plan-c.pdf',
    'v1: 8 Jan 2027, 09:41',
    'v3: 12 Jan 2027, 15:30',
    'v1: 8 Jan 2027, 09:41',
    'v3: Not confirmed',
    'v1: First issue',
    'v3: Thicker insulation',
  ]);
});
