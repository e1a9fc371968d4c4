import { getDocType } from '../database/docTypes';
import { listProjectPhotoPairs, listVersionPhotoPairs } from '../database/photoPairs';
import { findLatestVersion } from '../database/versions';
import type { DocType } from '../domain/docType';
import type { PhotoPair } from '../domain/photoPair';
import type { Version } from '../domain/version';
import type { SqlExecutor } from '../services/database';
import type { Services } from '../services/services';
import { listVersionStacks } from './listVersionStacks';

export interface PhotoPairSummary extends PhotoPair {
  /** True when a `photo_addendum` snapshot holds the pair. */
  isAddendum: boolean;
}

/** One version with its photo pairs, newest pair first. */
export interface PhotoGroup {
  docType: DocType;
  version: Version;
  isLatestVersion: boolean;
  photoPairs: PhotoPairSummary[];
}

async function summarizePhotoPairs(
  database: SqlExecutor,
  projectId: string,
  photoPairs: PhotoPair[],
): Promise<PhotoPairSummary[]> {
  const addenda = await database.getAllAsync<{ id: string }>(
    `SELECT id FROM snapshots WHERE project_id = ? AND kind = 'photo_addendum'`,
    [projectId],
  );
  const addendumIds = new Set<string | null>(addenda.map((snapshot) => snapshot.id));
  return photoPairs
    .map((pair) => ({ ...pair, isAddendum: addendumIds.has(pair.snapshotId) }))
    .reverse();
}

export async function getPhotoGroup({ database }: Services, version: Version): Promise<PhotoGroup> {
  const [docType, latestVersion, photoPairs] = await Promise.all([
    getDocType(database, version.docTypeId),
    findLatestVersion(database, version.docTypeId),
    listVersionPhotoPairs(database, version.id),
  ]);
  return {
    docType,
    version,
    isLatestVersion: latestVersion?.id === version.id,
    photoPairs: await summarizePhotoPairs(database, version.projectId, photoPairs),
  };
}

/** Lists the versions that have photo pairs, by type and newest first within a type. */
export async function listPhotoGroups(
  services: Services,
  projectId: string,
): Promise<PhotoGroup[]> {
  const [versionStacks, photoPairs] = await Promise.all([
    listVersionStacks(services, projectId),
    listProjectPhotoPairs(services.database, projectId),
  ]);
  const groupsByVersionId = new Map<string, PhotoGroup>();
  for (const { docType, versions } of versionStacks) {
    for (const version of versions) {
      const isLatestVersion = version === versions[0];
      groupsByVersionId.set(version.id, { docType, version, isLatestVersion, photoPairs: [] });
    }
  }
  for (const pair of await summarizePhotoPairs(services.database, projectId, photoPairs)) {
    groupsByVersionId.get(pair.versionId)?.photoPairs.push(pair);
  }
  return [...groupsByVersionId.values()].filter((group) => group.photoPairs.length > 0);
}
