import { readTables } from '../support/storageState';
import { type TestContext } from '../support/testContext';
import { createTrialFactory } from './commandCase';
import { WRITE_CASES } from './writeCases';

/** Omits `update_sequence`, which a repeated edit advances twice. */
async function readOutcome({ fakes }: TestContext) {
  const tables = await readTables(fakes.database);
  tables.projects.forEach((project) => delete project.update_sequence);
  return { tables, fileUris: fakes.fileSystem.listFileUris(), logEntries: fakes.logger.entries };
}

it.each(WRITE_CASES)(
  'two concurrent calls of $name succeed with the result of one',
  async (commandCase) => {
    const createTrial = await createTrialFactory(commandCase);
    const singleTrial = await createTrial();
    await singleTrial.attemptCommand();
    const { context, attemptCommand } = await createTrial();

    expect(await Promise.all([attemptCommand(), attemptCommand()])).toEqual([null, null]);
    expect(await readOutcome(context)).toEqual(await readOutcome(singleTrial.context));
  },
);
