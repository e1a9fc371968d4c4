import { getProject } from '../database/projects';
import { findConfirmedVersion, getVersion } from '../database/versions';
import type { Project } from '../domain/project';
import type { Version } from '../domain/version';
import type { Services } from '../services/services';
import { getPhotoGroup, type PhotoGroup } from './photoGroups';
import { isFileMissing } from './storedFiles';

export interface VersionDetail extends PhotoGroup {
  project: Project;
  confirmedVersion: Version | null;
  isFileMissing: boolean;
}

export async function getVersionDetail(
  services: Services,
  versionId: string,
): Promise<VersionDetail> {
  const version = await getVersion(services.database, versionId);
  const [photoGroup, project, confirmedVersion, isMissing] = await Promise.all([
    getPhotoGroup(services, version),
    getProject(services.database, version.projectId),
    findConfirmedVersion(services.database, version.docTypeId),
    isFileMissing(services, version),
  ]);
  return { ...photoGroup, project, confirmedVersion, isFileMissing: isMissing };
}
