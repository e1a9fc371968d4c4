import type { BackupStatus } from '../database/projectBackups';
import type { Timestamp } from '../domain/timestamp';
import type { Services } from '../services/services';

export interface ProjectBackupSummary {
  projectId: string;
  projectName: string;
  backupStatus: BackupStatus | null;
}

interface ProjectBackupRow extends Omit<ProjectBackupSummary, 'backupStatus'> {
  savedAt: Timestamp | null;
  hasChanged: number;
}

/** Lists every project with the state of its last backup, the most recently changed first. */
export async function listProjectBackups({ database }: Services): Promise<ProjectBackupSummary[]> {
  const rows = await database.getAllAsync<ProjectBackupRow>(
    `SELECT id AS projectId, name AS projectName, saved_at AS savedAt,
       project_backups.update_sequence IS NOT projects.update_sequence AS hasChanged
     FROM projects LEFT JOIN project_backups ON project_id = id
     ORDER BY projects.update_sequence DESC`,
    [],
  );
  return rows.map(({ projectId, projectName, savedAt, hasChanged }) => ({
    projectId,
    projectName,
    backupStatus: savedAt === null ? null : { savedAt, hasChanged: hasChanged === 1 },
  }));
}
