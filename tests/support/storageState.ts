import type { SqlExecutor } from '../../src/services/database';
import { getStoredFileUri } from '../../src/storage/fileStore';
import type { TestContext } from './testContext';

/** SHA-256 of the content `abc`, from FIPS 180-2. */
export const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

/** Returns the first column of each row. */
export async function selectColumn(executor: SqlExecutor, sql: string) {
  const rows = await executor.getAllAsync<object>(sql, []);
  return rows.map((row) => Object.values(row)[0]);
}

export function selectValues({ fakes }: TestContext, sql: string) {
  return selectColumn(fakes.database, sql);
}

/** Returns every row of every table, keyed by table name. */
export async function readTables(executor: SqlExecutor) {
  const tables: Record<string, Record<string, any>[]> = {};
  const sql = `SELECT name FROM sqlite_schema WHERE type = 'table'`;
  for (const tableName of await selectColumn(executor, sql)) {
    tables[tableName] = await executor.getAllAsync(`SELECT * FROM ${tableName} ORDER BY 1`, []);
  }
  return tables;
}

/** Lists the hashes that rows and snapshot payloads mention, without the app's own SQL. */
export function listReferencedHashes({
  stored_files: _registry,
  ...tables
}: Record<string, unknown>) {
  return [...new Set(JSON.stringify(tables).match(/[0-9a-f]{64}/g))].sort();
}

/** Returns the rows and the persistent files, for comparing the state before and after a command. */
export async function readStorageState({ fakes }: TestContext) {
  const fileHashesByUri: Record<string, string> = {};
  for (const uri of fakes.fileSystem.listFileUris(fakes.fileSystem.getDocumentUri())) {
    fileHashesByUri[uri] = await fakes.fileSystem.hashFile(uri);
  }
  return { tables: await readTables(fakes.database), fileHashesByUri };
}

/** Asserts that the referenced, the registered and the intact stored files are the same set. */
export async function expectConsistentStore(context: TestContext) {
  const { tables, fileHashesByUri } = await readStorageState(context);
  const hashes = listReferencedHashes(tables);
  expect(tables.stored_files.map((row) => row.sha256)).toEqual(hashes);
  expect(fileHashesByUri).toEqual(
    Object.fromEntries(
      hashes.map((hash) => [getStoredFileUri(context.fakes.fileSystem, hash), hash]),
    ),
  );
}

/** Asserts that `runCommand` rejects with `code` and changes no row and no stored file. */
export async function expectRejectionWithoutChange(
  context: TestContext,
  code: string,
  runCommand: () => Promise<unknown>,
) {
  const initialState = await readStorageState(context);
  await expect(runCommand()).rejects.toMatchObject({ code });
  expect(await readStorageState(context)).toEqual(initialState);
}

export function readText({ fakes }: TestContext, uri: string) {
  return new TextDecoder().decode(fakes.fileSystem.readFile(uri));
}

/** Lists the text of every file in the store, sorted. */
export function listStoredContents(context: TestContext) {
  const { fileSystem } = context.fakes;
  return fileSystem
    .listFileUris(fileSystem.getDocumentUri())
    .map((uri) => readText(context, uri))
    .sort();
}

export function listCacheUris({ fakes }: TestContext, ...segments: string[]) {
  return fakes.fileSystem.listFileUris(fakes.fileSystem.getCacheUri(...segments));
}

export function deleteStoredFile({ fakes }: TestContext, sha256: string) {
  fakes.fileSystem.files.delete(getStoredFileUri(fakes.fileSystem, sha256));
}

export function overwriteStoredFile({ fakes }: TestContext, sha256: string, content: string) {
  fakes.fileSystem.files.set(
    getStoredFileUri(fakes.fileSystem, sha256),
    new TextEncoder().encode(content),
  );
}
