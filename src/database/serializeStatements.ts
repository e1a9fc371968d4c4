import { Mutex } from 'async-mutex';
import type { Database } from '../services/database';

/**
 * Returns a view of `database` whose main connection runs one statement at a time.
 *
 * expo-sqlite steps and finalizes a statement in separate asynchronous calls, and a connection keeps
 * its WAL snapshot while any of its statements is active. A read that overlapped an earlier read
 * would therefore miss what a transaction's connection committed in between.
 */
export function serializeStatements(database: Database): Database {
  const queue = new Mutex();
  return {
    execAsync: (sql) => queue.runExclusive(() => database.execAsync(sql)),
    runAsync: (sql, parameters) => queue.runExclusive(() => database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) =>
      queue.runExclusive(() => database.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) =>
      queue.runExclusive(() => database.getFirstAsync(sql, parameters)),
    withExclusiveTransactionAsync: (task) => database.withExclusiveTransactionAsync(task),
  };
}
