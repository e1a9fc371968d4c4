import type { SqlExecutor } from '../services/database';

export async function registerStoredFiles(
  executor: SqlExecutor,
  hashes: readonly string[],
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO stored_files (sha256) SELECT value FROM json_each(?) WHERE TRUE
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(hashes)],
  );
}

export async function unregisterStoredFiles(
  executor: SqlExecutor,
  hashes: readonly string[],
): Promise<void> {
  await executor.runAsync(
    'DELETE FROM stored_files WHERE sha256 IN (SELECT value FROM json_each(?))',
    [JSON.stringify(hashes)],
  );
}

/** A snapshot's files are those of its locked version and locked pairs, so they are never listed. */
export async function listUnreferencedHashes(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAllAsync<{ sha256: string }>(
    `SELECT sha256 FROM stored_files
     EXCEPT SELECT sha256 FROM versions
     EXCEPT SELECT before_sha256 FROM photo_pairs
     EXCEPT SELECT after_sha256 FROM photo_pairs
     EXCEPT SELECT before_sha256 FROM pending_photo_pair
     EXCEPT SELECT after_sha256 FROM pending_photo_pair
     ORDER BY sha256`,
    [],
  );
  return rows.map((row) => row.sha256);
}
