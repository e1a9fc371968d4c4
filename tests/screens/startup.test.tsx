import { IO_ERROR_MESSAGE, STORAGE_FULL_MESSAGE } from '../../dev/fakes/FaultInjector';
import { renderApp, runAndWaitUntilIdle } from '../support/renderApp';
import { getButton, getHeading, pressButton } from '../support/screenActions';
import { createProjectContext, type ProjectContext } from '../support/screenFlows';
import { readStorageState } from '../support/storageState';

let context: ProjectContext;

beforeEach(async () => {
  context = await createProjectContext();
});

it('keeps the splash screen until the database is open', async () => {
  const resumeOpening = context.fakes.faults.suspendOperation(/database\.open/);
  await renderApp(context);
  expect(context.fakes.device.isSplashScreenVisible).toBe(true);

  await runAndWaitUntilIdle(resumeOpening);

  expect(context.fakes.device.isSplashScreenVisible).toBe(false);
  expect(getHeading('Projects')).toBeOnTheScreen();
});

it.each([
  [IO_ERROR_MESSAGE, 'Your records could not be opened'],
  [STORAGE_FULL_MESSAGE, 'Not enough storage'],
])(
  'reports "%s" as "%s", and shows the records after a retry',
  async (nativeMessage, expectedMessage) => {
    context.fakes.faults.failOperation(/database\.open/, nativeMessage);
    await renderApp(context);
    expect(getHeading(expectedMessage)).toBeOnTheScreen();
    expect(context.fakes.device.isSplashScreenVisible).toBe(false);

    await pressButton('Try again');

    expect(getButton(/^Maple Street House,/)).toBeOnTheScreen();
  },
);

it('asks for an update and changes nothing when the database is from a newer app', async () => {
  await context.fakes.database.execAsync('PRAGMA user_version = 999');
  const initialState = await readStorageState(context);

  await renderApp(context);

  expect(getHeading('Update the app to continue')).toBeOnTheScreen();
  expect(await readStorageState(context)).toEqual(initialState);
});

it('offers a retry after a rendering error', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getTimestamp = jest.spyOn(context.fakes.clock, 'getTimestamp').mockImplementation(() => {
    throw new Error('injected rendering error');
  });
  await renderApp(context);
  expect(getHeading('Something went wrong')).toBeOnTheScreen();

  getTimestamp.mockRestore();
  await pressButton('Try again');

  expect(getButton(/^Maple Street House,/)).toBeOnTheScreen();
});
