import { DatabaseSync } from 'node:sqlite';
import type { Database, SqlExecutor, SqlValue } from '../../src/services/database';
import { runLibraryTransaction } from '../fakes/runLibraryTransaction';

/** A database file. As on the phone, each transaction gets a new connection with foreign keys off. */
export class NodeDatabase implements Database {
  private readonly filePath: string;
  private readonly connection: DatabaseSync;

  constructor(filePath: string) {
    this.filePath = filePath;
    this.connection = new DatabaseSync(filePath, { enableForeignKeyConstraints: false });
  }

  async execAsync(sql: string): Promise<void> {
    this.connection.exec(sql);
  }

  async runAsync(sql: string, parameters: SqlValue[]): Promise<unknown> {
    return this.connection.prepare(sql).run(...parameters);
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    return this.connection.prepare(sql).all(...parameters) as Row[];
  }

  async getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null> {
    return (this.connection.prepare(sql).get(...parameters) as Row | undefined) ?? null;
  }

  async withExclusiveTransactionAsync(
    task: (transaction: SqlExecutor) => Promise<void>,
  ): Promise<void> {
    const transaction = new NodeDatabase(this.filePath);
    try {
      await runLibraryTransaction(transaction, task);
    } finally {
      transaction.close();
    }
  }

  close(): void {
    this.connection.close();
  }
}
