import { Mutex } from 'async-mutex';
import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Database, SqlExecutor, SqlValue } from '../../src/services/database';
import { runLibraryTransaction } from './runLibraryTransaction';

function createExecutor(sqlite: SqlJsDatabase): SqlExecutor {
  async function getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = sqlite.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: getAllAsync,
    getAllAsync,
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      (await getAllAsync<Row>(sql, parameters))[0] ?? null,
  };
}

/**
 * Real SQLite in memory. It models the second connection of expo-sqlite: foreign keys are off when a
 * transaction starts, and statements from outside wait for it, so they never see uncommitted rows.
 */
export class InMemoryDatabase implements Database {
  private readonly connectionLock = new Mutex();
  private readonly sqlite: SqlJsDatabase;
  private readonly executor: SqlExecutor;

  private constructor(sqlite: SqlJsDatabase) {
    this.sqlite = sqlite;
    this.executor = createExecutor(sqlite);
  }

  /** Opens an empty database, or a copy of the database file `fileBytes`. */
  static async open(fileBytes?: Uint8Array): Promise<InMemoryDatabase> {
    const sqlJs = await initSqlJs();
    return new InMemoryDatabase(new sqlJs.Database(fileBytes));
  }

  /** Returns the database file. sql.js reopens the connection, which resets its pragmas. */
  exportBytes(): Uint8Array {
    return this.sqlite.export();
  }

  /** Frees the WebAssembly memory, which is not garbage-collected. */
  close(): void {
    this.sqlite.close();
  }

  execAsync(sql: string): Promise<void> {
    return this.connectionLock.runExclusive(() => this.executor.execAsync(sql));
  }

  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown> {
    return this.connectionLock.runExclusive(() => this.executor.runAsync(sql, parameters));
  }

  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    return this.connectionLock.runExclusive(() => this.executor.getAllAsync<Row>(sql, parameters));
  }

  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null> {
    return this.connectionLock.runExclusive(() =>
      this.executor.getFirstAsync<Row>(sql, parameters),
    );
  }

  withExclusiveTransactionAsync(task: (transaction: SqlExecutor) => Promise<void>): Promise<void> {
    return this.connectionLock.runExclusive(async () => {
      const outerForeignKeys = this.sqlite.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
      this.sqlite.exec('PRAGMA foreign_keys = OFF');
      try {
        await runLibraryTransaction(this.executor, task);
      } finally {
        this.sqlite.exec(`PRAGMA foreign_keys = ${Number(outerForeignKeys)}`);
      }
    });
  }
}
