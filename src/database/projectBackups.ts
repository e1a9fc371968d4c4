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
  /** The number of files that the backup records as missing. */
  missingFileCount: number;
}

export interface ProjectBackupSummary {
  projectId: string;
  projectName: string;
  /** Null when the project was never saved to a backup. */
  backupStatus: BackupStatus | null;
}

interface BackupRow extends Omit<ProjectBackupSummary, 'backupStatus'> {
  savedAt: Timestamp | null;
  hasChanged: number;
  missingFileCount: number;
}

const SELECT_BACKUPS = `SELECT id AS projectId, name AS projectName, saved_at AS savedAt,
    project_backups.update_sequence IS NOT projects.update_sequence AS hasChanged,
    missing_file_count AS missingFileCount
  FROM projects LEFT JOIN project_backups ON project_id = id`;

function getBackupStatus({
  savedAt,
  hasChanged,
  missingFileCount,
}: BackupRow): BackupStatus | null {
  return savedAt === null ? null : { savedAt, hasChanged: hasChanged === 1, missingFileCount };
}

export async function findBackupStatus(
  executor: SqlExecutor,
  projectId: string,
): Promise<BackupStatus | null> {
  const row = await executor.getFirstAsync<BackupRow>(`${SELECT_BACKUPS} WHERE id = ?`, [
    projectId,
  ]);
  return row && getBackupStatus(row);
}

/** Lists every project with the state of its last backup, the most recently changed first. */
export async function listBackupSummaries(executor: SqlExecutor): Promise<ProjectBackupSummary[]> {
  const rows = await executor.getAllAsync<BackupRow>(
    `${SELECT_BACKUPS} ORDER BY projects.update_sequence DESC`,
    [],
  );
  return rows.map((row) => ({
    projectId: row.projectId,
    projectName: row.projectName,
    backupStatus: getBackupStatus(row),
  }));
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
