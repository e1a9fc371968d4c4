import { seedConfirmedVersion, seedDraft, seedPhotoPair } from '../support/builders';
import {
  listControlNames,
  listImageContents,
  pressButton,
  selectTab,
} from '../support/screenActions';
import { createProjectContext, renderVersionHistory } from '../support/screenFlows';

it('still shows the pair under v1 after v2 is confirmed', async () => {
  const context = await createProjectContext();
  const versionId = await seedConfirmedVersion(context, context.docTypeId);
  await seedPhotoPair(context, versionId, {
    before: { content: 'gap' },
    after: { content: 'sealed' },
    caption: 'North wall',
  });
  await seedDraft(context, context.docTypeId);
  await renderVersionHistory(context);

  await pressButton('Confirm latest', 'OK', 'Back');
  await selectTab('Photos');

  expect(listControlNames('button', /^Drawings|North wall/)).toEqual([
    'Drawings v1, Superseded',
    'Before photo, North wall',
    'After photo, North wall',
  ]);
  expect(listImageContents()).toEqual(['gap', 'sealed']);
});
