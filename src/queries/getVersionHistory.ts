import { getDocType } from '../database/docTypes';
import { getProject } from '../database/projects';
import { listDocTypeVersions } from '../database/versions';
import type { DocType } from '../domain/docType';
import type { Project } from '../domain/project';
import type { Version } from '../domain/version';
import type { Services } from '../services/services';

interface PairCounts {
  photoPairCount: number;
  completePairCount: number;
}

export type VersionSummary = Version & PairCounts;

export interface VersionHistory {
  project: Project;
  docType: DocType;
  /** Newest first. */
  versions: VersionSummary[];
  confirmedVersion: VersionSummary | null;
}

const NO_PAIRS: PairCounts = { photoPairCount: 0, completePairCount: 0 };

export async function getVersionHistory(
  { database }: Services,
  docTypeId: string,
): Promise<VersionHistory> {
  const docType = await getDocType(database, docTypeId);
  const [project, versionRows, countRows] = await Promise.all([
    getProject(database, docType.projectId),
    listDocTypeVersions(database, docTypeId),
    database.getAllAsync<PairCounts & { versionId: string }>(
      `SELECT version_id AS versionId, count(*) AS photoPairCount,
         count(after_sha256) AS completePairCount
       FROM photo_pairs WHERE project_id = ? GROUP BY version_id`,
      [docType.projectId],
    ),
  ]);
  const countsByVersionId = new Map(
    countRows.map(({ versionId, ...counts }) => [versionId, counts]),
  );
  const versions = versionRows
    .map((version) => ({ ...version, ...(countsByVersionId.get(version.id) ?? NO_PAIRS) }))
    .reverse();
  const confirmedVersion = versions.find((version) => version.state === 'confirmed') ?? null;
  return { project, docType, versions, confirmedVersion };
}
