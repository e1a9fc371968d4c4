import { listDocTypes } from '../database/docTypes';
import { findBackupStatus, type BackupStatus } from '../database/projectBackups';
import { findProject, getProject } from '../database/projects';
import { listConfirmedAndLatestVersions } from '../database/versions';
import type { DocType } from '../domain/docType';
import type { Project } from '../domain/project';
import type { Version } from '../domain/version';
import type { Services } from '../services/services';
import { listUnrecordedPairs, type UnrecordedPair } from './listUnrecordedPairs';

export type { BackupStatus };

export interface DocTypeSummary {
  docType: DocType;
  latestVersion: Version | null;
  confirmedVersion: Version | null;
}

export interface ProjectOverview {
  project: Project;
  /** The project that this one was duplicated from, if it is on this device. */
  sourceProject: Project | null;
  docTypes: DocTypeSummary[];
  unrecordedPairs: UnrecordedPair[];
  backupStatus: BackupStatus | null;
}

export async function getProjectOverview(
  services: Services,
  projectId: string,
): Promise<ProjectOverview> {
  const { database } = services;
  const [project, docTypes, versions, unrecordedPairs, backupStatus] = await Promise.all([
    getProject(database, projectId),
    listDocTypes(database, projectId),
    listConfirmedAndLatestVersions(database, projectId),
    listUnrecordedPairs(services, projectId),
    findBackupStatus(database, projectId),
  ]);
  const { duplicatedFromId } = project;
  return {
    project,
    sourceProject: duplicatedFromId === null ? null : await findProject(database, duplicatedFromId),
    docTypes: docTypes.map((docType) => {
      const typeVersions = versions.filter((version) => version.docTypeId === docType.id);
      return {
        docType,
        latestVersion: typeVersions.at(-1) ?? null,
        confirmedVersion: typeVersions.find((version) => version.state === 'confirmed') ?? null,
      };
    }),
    unrecordedPairs,
    backupStatus,
  };
}
