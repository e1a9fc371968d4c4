import { selectInteger } from '../database/statements';
import type { Services } from '../services/services';
import { listProjectBackups, type ProjectBackupSummary } from './listProjectBackups';

/** Selects each distinct file per `keyColumns`. ORDER BY lets SQLite merge its covering indexes. */
function createDistinctFilesSql(keyColumns: 'project_id,' | ''): string {
  return `SELECT ${keyColumns} sha256, file_size FROM versions
    UNION SELECT ${keyColumns} before_sha256, before_json ->> 'fileSize' FROM photo_pairs
    UNION SELECT ${keyColumns} after_sha256, after_json ->> 'fileSize' FROM photo_pairs
    ORDER BY ${keyColumns} sha256, file_size`;
}

export interface StorageUsage {
  /** Counts a file that several projects share once. */
  totalBytes: number;
  projects: (ProjectBackupSummary & { byteCount: number })[];
}

export async function getStorageUsage(services: Services): Promise<StorageUsage> {
  const { database } = services;
  const [totalBytes, sizeRows, projects] = await Promise.all([
    selectInteger(database, `SELECT sum(file_size) FROM (${createDistinctFilesSql('')})`, []),
    database.getAllAsync<{ projectId: string; byteCount: number }>(
      `SELECT project_id AS projectId, sum(file_size) AS byteCount
       FROM (${createDistinctFilesSql('project_id,')}) GROUP BY project_id`,
      [],
    ),
    listProjectBackups(services),
  ]);
  const byteCounts = new Map(sizeRows.map((row) => [row.projectId, row.byteCount]));
  return {
    totalBytes,
    projects: projects.map((project) => ({
      ...project,
      byteCount: byteCounts.get(project.projectId) ?? 0,
    })),
  };
}
