import { screen } from '@testing-library/react-native';
import { IO_ERROR_MESSAGE, STORAGE_FULL_MESSAGE } from '../../dev/fakes/FaultInjector';
import { runAndWaitUntilIdle } from '../support/renderApp';
import { enterText, pressControl, pressTwice } from '../support/screenActions';
import { type ProjectContext } from '../support/screenFlows';
import { readStorageState } from '../support/storageState';
import { COMMAND_CASES, createCommandContext } from './commandCases';

const TYPED_TEXT = 'North wall';
/** Every command issues one statement that marks its project as updated. */
const PROJECT_CHANGE_PATTERN = /(INSERT INTO|UPDATE) projects.*updated_at/s;

describe.each(COMMAND_CASES)('$name', (commandCase) => {
  const { role = 'button', controlName, fieldLabel, hapticCount = 0 } = commandCase;
  let context: ProjectContext;

  beforeEach(async () => {
    context = await createCommandContext();
    await commandCase.prepareCommand(context);
    if (fieldLabel) {
      await enterText(fieldLabel, TYPED_TEXT);
    }
  });

  it('runs once for a double tap, and gives its feedback once', async () => {
    const { operations } = context.fakes.faults;
    operations.length = 0;
    const resumeCommit = context.fakes.faults.suspendOperation(/database\.commit/);

    await pressTwice(screen.getByRole(role, { name: controlName }));
    await runAndWaitUntilIdle(resumeCommit);

    expect(screen.getByText(commandCase.successMessage)).toBeOnTheScreen();
    expect(context.fakes.device.hapticCount).toBe(hapticCount);
    expect(context.fakes.logger.entries).toEqual([]);
    expect(operations.filter((operation) => PROJECT_CHANGE_PATTERN.test(operation))).toHaveLength(
      1,
    );
  });

  it.each([
    [IO_ERROR_MESSAGE, /^Storage error/],
    [STORAGE_FULL_MESSAGE, /^Not enough storage/],
  ])('reports "%s" as %s and loses nothing', async (nativeMessage, expectedMessage) => {
    const initialState = await readStorageState(context);
    context.fakes.faults.failOperation(/database\.commit/, nativeMessage);

    await pressControl(role, controlName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryAllByDisplayValue(TYPED_TEXT, { includeHiddenElements: true })).toHaveLength(
      fieldLabel ? 1 : 0,
    );
    expect(context.fakes.device.hapticCount).toBe(0);
    expect(await readStorageState(context)).toEqual(initialState);
  });
});
