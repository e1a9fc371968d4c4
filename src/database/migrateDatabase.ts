import { AppError } from '../domain/errors';
import type { Database } from '../services/database';
import { MIGRATIONS } from './migrations';
import { CONNECTION_PRAGMAS, runTransaction } from './runTransaction';

/** Holds the index pages that the project list reads at 50,000 versions. The default is 2 MB. */
const PAGE_CACHE_KIBIBYTES = 16_384;

/** Configures the connection and applies pending migrations. A newer database is left unmodified. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  await database.execAsync(CONNECTION_PRAGMAS);
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new AppError(
      'database_too_new',
      `user_version ${schemaVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  await database.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`,
  );
  for (const [index, script] of migrations.entries()) {
    if (index >= schemaVersion) {
      await runTransaction(database, (transaction) =>
        transaction.execAsync(`${script}; PRAGMA user_version = ${index + 1}`),
      );
    }
  }
}
