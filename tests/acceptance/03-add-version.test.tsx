import { screen } from '@testing-library/react-native';
import { getButton, pressButton } from '../support/screenActions';
import { addDraft, createProjectContext, renderVersionHistory } from '../support/screenFlows';

it('adds a PDF file as draft v1 with its hash, and shows the "Draft" badge', async () => {
  const context = await createProjectContext();
  await renderVersionHistory(context);

  await addDraft(context, { fileName: 'plan.pdf', content: 'abc' });

  await pressButton('v1, Draft, Today, 09:41, plan.pdf');
  expect(
    screen.getByLabelText(
      'SHA-256 ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    ),
  ).toBeOnTheScreen();
  await pressButton('Back', 'Back', 'Back');
  expect(getButton(/^Maple Street House, Open, Drawings Draft,/)).toBeOnTheScreen();
});
