import { listBackupSummaries, type ProjectBackupSummary } from '../database/projectBackups';
import type { Services } from '../services/services';

export type { ProjectBackupSummary };

export function listProjectBackups({ database }: Services): Promise<ProjectBackupSummary[]> {
  return listBackupSummaries(database);
}
