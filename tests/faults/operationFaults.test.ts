import { IO_ERROR_MESSAGE, STORAGE_FULL_MESSAGE } from '../../dev/fakes/FaultInjector';
import { restartTestContext, type TestContext } from '../support/testContext';
import { ARCHIVE_CASES } from './archiveCases';
import {
  createTrialFactory,
  listUnreferencedUris,
  readVisibleState,
  type CommandCase,
} from './commandCase';
import { FILE_CASES } from './fileCases';
import { WRITE_CASES } from './writeCases';

/** On a phone, `deleteStaleCacheFiles` empties these directories at launch. */
const NATIVE_OUTPUT_PATTERN = /\/cache\/(DocumentPicker|ImagePicker|ImageManipulator|Print)\//;

async function expectNoStrayFileAfterRestart(context: TestContext) {
  await restartTestContext(context);
  const uris = await listUnreferencedUris(context);
  expect(uris.filter((uri) => !NATIVE_OUTPUT_PATTERN.test(uri))).toEqual([]);
}

async function recordFaultlessRun(commandCase: CommandCase) {
  const createTrial = await createTrialFactory(commandCase);
  const { context, attemptCommand } = await createTrial();
  const initialState = await readVisibleState(context);
  const initialUris = context.fakes.fileSystem.listFileUris();
  expect(await attemptCommand()).toBeNull();
  const { operations } = context.fakes.faults;
  return {
    createTrial,
    initialState,
    initialUris,
    operations,
    finalState: await readVisibleState(context),
  };
}

describe.each([...WRITE_CASES, ...FILE_CASES, ...ARCHIVE_CASES])('$name', (commandCase) => {
  const { ioErrorCodes = ['io_failed'] } = commandCase;
  const storageFullCodes = ioErrorCodes.length > 0 ? ['storage_full'] : [];
  let baseline: Awaited<ReturnType<typeof recordFaultlessRun>>;
  type Trial = Awaited<ReturnType<typeof baseline.createTrial>>;

  beforeAll(async () => {
    baseline = await recordFaultlessRun(commandCase);
  });

  async function expectAtomicOutcome({ context }: Trial, errorCode: string | null) {
    const { initialState, finalState } = baseline;
    const state = await readVisibleState(context);
    const expectedState = errorCode === null ? finalState : initialState;
    const hasKeptFile = commandCase.keepsSavedFile && state.savedFiles.length > 0;
    const { savedFiles } = hasKeptFile ? finalState : expectedState;
    expect(state).toEqual({ ...expectedState, savedFiles });
  }

  async function expectSuccessfulRetry({ context, attemptCommand }: Trial) {
    expect(await attemptCommand()).toBeNull();
    expect(await readVisibleState(context)).toEqual(baseline.finalState);
  }

  /**
   * Fails `applyCount` operations from each index in turn, and asserts that the state is the initial
   * one after a rejection and the final one otherwise. Returns the distinct error codes.
   */
  async function failEachOperation(
    message: string,
    applyCount: number,
    onRejected?: (trial: Trial) => Promise<void>,
  ) {
    const errorCodes = new Set<string>();
    for (const [skipCount, operation] of baseline.operations.entries()) {
      const trial = await baseline.createTrial();
      const { faults } = trial.context.fakes;
      faults.failOperation(/./, message, { skipCount, applyCount });
      const errorCode = await trial.attemptCommand();
      faults.clearRules();
      try {
        expect(faults.operations[skipCount]).toBe(operation);
        await expectAtomicOutcome(trial, errorCode);
        if (errorCode !== null) {
          errorCodes.add(errorCode);
          await onRejected?.(trial);
        }
        await expectNoStrayFileAfterRestart(trial.context);
      } catch (cause) {
        throw new Error(`assertion failed for operation ${skipCount}: ${operation}`, { cause });
      }
      trial.context.fakes.database.close();
    }
    return [...errorCodes];
  }

  it.each([
    [IO_ERROR_MESSAGE, ioErrorCodes],
    [STORAGE_FULL_MESSAGE, storageFullCodes],
  ])(
    'is atomic, leaves no file and can be retried when one operation fails with "%s"',
    async (message, expectedCodes) => {
      const errorCodes = await failEachOperation(message, 1, async (trial) => {
        expect(trial.context.fakes.fileSystem.listFileUris()).toEqual(baseline.initialUris);
        await expectSuccessfulRetry(trial);
      });
      expect(errorCodes).toEqual(expectedCodes);
    },
  );

  it('is atomic and can be retried when storage stays full during its cleanup', async () => {
    expect(await failEachOperation(STORAGE_FULL_MESSAGE, Infinity, expectSuccessfulRetry)).toEqual(
      storageFullCodes,
    );
  });

  it('is atomic and leaves no file after a restart when an I/O error persists', async () => {
    expect(await failEachOperation(IO_ERROR_MESSAGE, Infinity)).toEqual(ioErrorCodes);
  });
});
