import { InMemoryDatabase } from '../../dev/fakes/InMemoryDatabase';
import { readTables, selectColumn } from '../../tests/support/storageState';
import { migrateDatabase } from './migrateDatabase';

const FIRST_SCRIPT = 'CREATE TABLE first (id INTEGER); INSERT INTO first VALUES (1)';
const SECOND_SCRIPT = 'CREATE TABLE second (id INTEGER)';
const FAILING_SCRIPT = 'CREATE TABLE second (id INTEGER); DELETE FROM first; DROP TABLE unknown';

let database: InMemoryDatabase;

beforeEach(async () => {
  database = await InMemoryDatabase.open();
});

async function readSchemaState() {
  const [userVersion] = await selectColumn(database, 'PRAGMA user_version');
  return { userVersion, tables: await readTables(database) };
}

it('creates the current schema in an empty database', async () => {
  await migrateDatabase(database);
  expect(await readSchemaState()).toMatchObject({ userVersion: 1, tables: { projects: [] } });
});

it('enables foreign keys on the main connection', async () => {
  await migrateDatabase(database);
  expect(await selectColumn(database, 'PRAGMA foreign_keys')).toEqual([1]);
});

it('applies only the pending scripts', async () => {
  await migrateDatabase(database, [FIRST_SCRIPT]);
  await migrateDatabase(database, [FIRST_SCRIPT, SECOND_SCRIPT]);
  expect(await readSchemaState()).toEqual({
    userVersion: 2,
    tables: { first: [{ id: 1 }], second: [] },
  });
});

it('rolls back a script that fails midway and keeps the earlier ones', async () => {
  await expect(migrateDatabase(database, [FIRST_SCRIPT, FAILING_SCRIPT])).rejects.toThrow(
    'no such table',
  );
  expect(await readSchemaState()).toEqual({ userVersion: 1, tables: { first: [{ id: 1 }] } });
});

it('leaves a newer database unmodified', async () => {
  await database.execAsync('PRAGMA user_version = 2');
  await expect(migrateDatabase(database, [FIRST_SCRIPT])).rejects.toMatchObject({
    code: 'database_too_new',
  });
  expect(await readSchemaState()).toEqual({ userVersion: 2, tables: {} });
});
