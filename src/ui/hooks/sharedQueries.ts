import { getProjectOverview, type ProjectOverview } from '../../queries/getProjectOverview';
import { getVersionDetail, type VersionDetail } from '../../queries/getVersionDetail';
import { getVersionHistory, type VersionHistory } from '../../queries/getVersionHistory';
import { listProjectBackups, type ProjectBackupSummary } from '../../queries/listProjectBackups';
import { useScreenQuery, type ScreenQuery } from './useScreenQuery';

export function useProjectOverview(projectId: string): ScreenQuery<ProjectOverview> {
  return useScreenQuery(['projectOverview', projectId], (services) =>
    getProjectOverview(services, projectId),
  );
}

export function useVersionHistory(docTypeId: string): ScreenQuery<VersionHistory> {
  return useScreenQuery(['versionHistory', docTypeId], (services) =>
    getVersionHistory(services, docTypeId),
  );
}

export function useVersionDetail(versionId: string): ScreenQuery<VersionDetail> {
  return useScreenQuery(['versionDetail', versionId], (services) =>
    getVersionDetail(services, versionId),
  );
}

export function useProjectBackups(): ScreenQuery<ProjectBackupSummary[]> {
  return useScreenQuery(['projectBackups'], listProjectBackups);
}
