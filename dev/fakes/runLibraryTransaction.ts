import type { SqlExecutor } from '../../src/services/database';

/** Issues the statements that expo-sqlite wraps around a transaction's task. */
export async function runLibraryTransaction(
  connection: SqlExecutor,
  task: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  try {
    await connection.execAsync('BEGIN');
    await task(connection);
    await connection.execAsync('COMMIT');
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back; expo-sqlite keeps the original error.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}
