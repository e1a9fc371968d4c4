import { readTables, selectValues } from '../support/storageState';
import { type TestContext } from '../support/testContext';
import { createTrialFactory, readVisibleState } from './commandCase';
import { WRITE_CASES } from './writeCases';

const MAX_FREE_PAGE_COUNT = 20;
const INSERT_PAGE = `INSERT INTO padding VALUES (format('%4000s', ''))`;

/** Makes every row change allocate a page, so that each one can reach `max_page_count`. */
async function addPaddingTriggers({ fakes: { database } }: TestContext) {
  const tableNames = Object.keys(await readTables(database));
  await database.execAsync(`CREATE TABLE padding (content TEXT); ${INSERT_PAGE}`);
  for (const tableName of tableNames) {
    for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
      await database.execAsync(`CREATE TRIGGER pad_${tableName}_${event} AFTER ${event} ON ${tableName}
        BEGIN ${INSERT_PAGE}; END`);
    }
  }
}

it.each(WRITE_CASES)(
  '$name reports storage_full and changes nothing until SQLite has enough pages',
  async (commandCase) => {
    const createTrial = await createTrialFactory(commandCase);
    const faultlessTrial = await createTrial();
    await faultlessTrial.attemptCommand();
    const { context, attemptCommand } = await createTrial();
    await addPaddingTriggers(context);
    const initialState = await readVisibleState(context);

    const errorCodes = [];
    for (let freePageCount = 0; freePageCount <= MAX_FREE_PAGE_COUNT; freePageCount += 1) {
      const [pageCount] = await selectValues(context, 'PRAGMA page_count');
      await selectValues(context, `PRAGMA max_page_count = ${pageCount + freePageCount}`);
      errorCodes.push(await attemptCommand());
      if (errorCodes.at(-1) === null) {
        break;
      }
      expect(await readVisibleState(context)).toEqual(initialState);
    }

    expect([...new Set(errorCodes)]).toEqual(['storage_full', null]);
    expect(await readVisibleState(context)).toEqual(await readVisibleState(faultlessTrial.context));
  },
);
