import { InMemoryDatabase } from '../../dev/fakes/InMemoryDatabase';
import { readTables } from '../../tests/support/storageState';
import { runTransaction } from './runTransaction';

it('enforces foreign keys and rolls back the earlier statements', async () => {
  const database = await InMemoryDatabase.open();
  await database.execAsync('CREATE TABLE nodes (id PRIMARY KEY, parent_id REFERENCES nodes (id))');
  await expect(
    runTransaction(database, async (transaction) => {
      await transaction.runAsync('INSERT INTO nodes VALUES (1, NULL)', []);
      await transaction.runAsync('INSERT INTO nodes VALUES (2, 99)', []);
    }),
  ).rejects.toThrow('FOREIGN KEY constraint failed');
  expect(await readTables(database)).toEqual({ nodes: [] });
});
