import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { enterText, getButton, pressButton, pressControl } from '../support/screenActions';
import { createTestContext } from '../support/testContext';

it('shows two "None" badges for a new project with two document types', async () => {
  await renderApp(await createTestContext());

  await pressButton('Create project');
  await enterText('Project name', 'Maple Street House');
  await pressControl('checkbox', 'Certificate');
  await pressControl('checkbox', 'Other');
  await pressButton('Create project', 'Back');

  expect(
    getButton(
      'Maple Street House, Open, Calculation sheet None, Drawings None, Updated today, 09:41',
    ),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('None')).toHaveLength(2);
});
