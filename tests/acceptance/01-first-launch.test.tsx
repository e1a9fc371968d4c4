import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { renderApp } from '../support/renderApp';
import { getHeading, listControlNames, listNativeViews } from '../support/screenActions';

it('shows the empty state after a fresh install, and requests no sign-in', async () => {
  await renderApp(await createFakePlatform());

  expect(getHeading('No projects yet')).toBeOnTheScreen();
  expect(listControlNames('button')).toEqual([
    'Settings',
    'Create project',
    'Restore from a backup',
  ]);
  expect(listNativeViews(/^TextInput$/)).toHaveLength(0);
});
