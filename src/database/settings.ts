import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { SqlExecutor } from '../services/database';

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const settings = await executor.getFirstAsync<Settings>(
    'SELECT language, appearance FROM settings',
    [],
  );
  return settings ?? DEFAULT_SETTINGS;
}

export async function upsertSettings(executor: SqlExecutor, settings: Settings): Promise<void> {
  await executor.runAsync(
    `INSERT INTO settings (id, language, appearance) VALUES (1, ?, ?)
     ON CONFLICT DO UPDATE SET language = excluded.language, appearance = excluded.appearance`,
    [settings.language, settings.appearance],
  );
}
