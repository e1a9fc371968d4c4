import type { Timestamp } from '../domain/timestamp';
import type { SqlExecutor } from '../services/database';

export interface ProjectBackup {
  projectId: string;
  savedAt: Timestamp;
  /** The project's update sequence when its rows were read for the archive. */
  updateSequence: number;
  missingFileCount: number;
}

export interface BackupStatus {
  savedAt: Timestamp;
  hasChanged: boolean;
}

/** Returns null when the project was never saved to a backup. */
export async function findBackupStatus(
  executor: SqlExecutor,
  projectId: string,
): Promise<BackupStatus | null> {
  const row = await executor.getFirstAsync<{ savedAt: Timestamp; hasChanged: number }>(
    `SELECT saved_at AS savedAt,
       project_backups.update_sequence IS NOT projects.update_sequence AS hasChanged
     FROM project_backups JOIN projects ON projects.id = project_id WHERE project_id = ?`,
    [projectId],
  );
  return row && { savedAt: row.savedAt, hasChanged: row.hasChanged === 1 };
}

export async function upsertProjectBackup(
  executor: SqlExecutor,
  backup: ProjectBackup,
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO project_backups (project_id, saved_at, update_sequence, missing_file_count)
     VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET saved_at = excluded.saved_at,
       update_sequence = excluded.update_sequence, missing_file_count = excluded.missing_file_count`,
    [backup.projectId, backup.savedAt, backup.updateSequence, backup.missingFileCount],
  );
}

/** Marks as outdated each incomplete backup of a project that references one of `hashes`. */
export async function invalidateIncompleteBackups(
  executor: SqlExecutor,
  ...hashes: string[]
): Promise<void> {
  await executor.runAsync(
    `WITH hashes AS (SELECT value FROM json_each(?))
     UPDATE project_backups SET update_sequence = NULL
     WHERE missing_file_count > 0 AND project_id IN (
       SELECT project_id FROM versions WHERE sha256 IN hashes
       UNION SELECT project_id FROM photo_pairs WHERE before_sha256 IN hashes
       UNION SELECT project_id FROM photo_pairs WHERE after_sha256 IN hashes)`,
    [JSON.stringify(hashes)],
  );
}
