import { listDocTypes } from '../database/docTypes';
import { listProjectVersions } from '../database/versions';
import type { DocType } from '../domain/docType';
import type { Version } from '../domain/version';
import type { Services } from '../services/services';

export interface VersionStack {
  docType: DocType;
  /** Newest first. */
  versions: Version[];
}

export async function listVersionStacks(
  { database }: Services,
  projectId: string,
): Promise<VersionStack[]> {
  const [docTypes, versions] = await Promise.all([
    listDocTypes(database, projectId),
    listProjectVersions(database, projectId),
  ]);
  return docTypes.map((docType) => ({
    docType,
    versions: versions.filter((version) => version.docTypeId === docType.id).reverse(),
  }));
}
