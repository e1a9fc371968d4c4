import type { Database, SqlExecutor } from '../services/database';

export const CONNECTION_PRAGMAS =
  'PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000; PRAGMA synchronous = FULL;';

/**
 * Runs `task` in one transaction. The caller must hold the write queue.
 *
 * expo-sqlite has already issued a deferred BEGIN on a new connection, where the pragmas would be
 * ignored. The first statement ends that empty transaction and begins the real one, which the
 * library commits or rolls back. `task` must not catch an SQL error and continue: SQLite may have
 * rolled back, and later statements would autocommit.
 */
export async function runTransaction<Result>(
  database: Database,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  let result!: Result;
  await database.withExclusiveTransactionAsync(async (transaction) => {
    await transaction.execAsync(`COMMIT; ${CONNECTION_PRAGMAS} BEGIN IMMEDIATE`);
    result = await task(transaction);
  });
  return result;
}
