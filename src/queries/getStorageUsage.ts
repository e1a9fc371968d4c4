import { selectInteger } from '../database/statements';
import type { Services } from '../services/services';
import { listProjectBackups, type ProjectBackupSummary } from './listProjectBackups';

/** A file that several rows of a project reference is stored, and therefore listed, once. */
const SELECT_PROJECT_FILES = `
  SELECT project_id, sha256, file_size FROM versions
  UNION SELECT project_id, before_sha256, before_json ->> 'fileSize' FROM photo_pairs
  UNION SELECT project_id, after_sha256, after_json ->> 'fileSize' FROM photo_pairs`;

export interface StorageUsage {
  /** Counts a file that several projects share once. */
  totalBytes: number;
  projects: (ProjectBackupSummary & { byteCount: number })[];
}

export async function getStorageUsage(services: Services): Promise<StorageUsage> {
  const { database } = services;
  const [totalBytes, sizeRows, projects] = await Promise.all([
    selectInteger(
      database,
      `SELECT sum(file_size) FROM (SELECT DISTINCT sha256, file_size FROM (${SELECT_PROJECT_FILES}))`,
      [],
    ),
    database.getAllAsync<{ projectId: string; byteCount: number }>(
      `SELECT project_id AS projectId, sum(file_size) AS byteCount
       FROM (${SELECT_PROJECT_FILES}) GROUP BY project_id`,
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
