import { DatabaseSync } from 'node:sqlite';
import { expect, test } from '@playwright/test';
import { createNodePlatform } from '../../dev/node/createNodePlatform';
import { NodeDatabase } from '../../dev/node/NodeDatabase';
import { startApp } from '../../src/commands/startApp';
import { updateSettings } from '../../src/commands/updateSettings';
import type { SqlValue } from '../../src/services/database';
import { selectColumn } from '../support/storageState';

/** Reads as expo-sqlite does: the first row in one call, the remaining rows in a later one. */
class TwoPhaseReadDatabase extends NodeDatabase {
  secondPhaseStart = Promise.resolve();
  private readonly readConnection: DatabaseSync;

  constructor(filePath: string) {
    super(filePath);
    this.readConnection = new DatabaseSync(filePath);
  }

  override async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
    const rows = this.readConnection.prepare(sql).iterate(...parameters);
    const firstResult = rows.next();
    await this.secondPhaseStart;
    return (firstResult.done ? [] : [firstResult.value, ...rows]) as Row[];
  }
}

test('a read sees an earlier commit although an older read is still active', async () => {
  const { platformServices, databasePath } = await createNodePlatform(test.info().outputPath());
  const database = new TwoPhaseReadDatabase(databasePath);
  const { services } = await startApp({ ...platformServices, openDatabase: async () => database });
  const readLanguage = () => selectColumn(services.database, 'SELECT language FROM settings');
  await updateSettings(services, { language: 'en', appearance: 'system' });
  const { promise, resolve: startSecondPhase } = Promise.withResolvers<void>();
  database.secondPhaseStart = promise;

  const olderRead = readLanguage();
  await updateSettings(services, { language: 'ja', appearance: 'system' });
  const newerRead = readLanguage();
  startSecondPhase();

  expect(await Promise.all([olderRead, newerRead])).toEqual([['en'], ['ja']]);
});
