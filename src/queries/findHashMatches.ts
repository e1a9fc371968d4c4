import type { PhotoSide } from '../domain/photoPair';
import type { Timestamp } from '../domain/timestamp';
import type { VersionState } from '../domain/version';
import type { Services } from '../services/services';

/** A version whose file, or one of whose photos, has the hash. */
export interface HashMatch {
  kind: 'document' | PhotoSide;
  sha256: string;
  projectId: string;
  projectName: string;
  docTypeName: string;
  versionId: string;
  versionNo: number;
  state: VersionState;
  latestVersionNo: number;
  /** The version of the same type that is confirmed now. */
  confirmedVersion: { id: string; versionNo: number; confirmedAt: Timestamp } | null;
}

type HashMatchRow = Omit<HashMatch, 'confirmedVersion'> & { confirmedVersionJson: string | null };

/** The range conditions use the hash indexes; LIKE would scan the tables. */
export const FIND_HASH_MATCHES_SQL = `
  WITH matches (kind, sha256, version_id) AS (
    SELECT 'document', sha256, id FROM versions WHERE sha256 >= ?1 AND sha256 < ?2
    UNION SELECT 'before', before_sha256, version_id FROM photo_pairs
      WHERE before_sha256 >= ?1 AND before_sha256 < ?2
    UNION SELECT 'after', after_sha256, version_id FROM photo_pairs
      WHERE after_sha256 >= ?1 AND after_sha256 < ?2
  )
  SELECT kind, matches.sha256, projects.id AS projectId, projects.name AS projectName,
    doc_types.name AS docTypeName, version_id AS versionId, version_no AS versionNo, state,
    (SELECT max(version_no) FROM versions WHERE doc_type_id = doc_types.id) AS latestVersionNo,
    (SELECT json_object('id', id, 'versionNo', version_no, 'confirmedAt', confirmed_at)
     FROM versions WHERE doc_type_id = doc_types.id AND state = 'confirmed') AS confirmedVersionJson
  FROM matches
  CROSS JOIN versions ON versions.id = version_id
  JOIN doc_types ON doc_types.id = doc_type_id
  JOIN projects ON projects.id = versions.project_id
  ORDER BY update_sequence DESC, sort_order, version_no DESC, kind DESC`;

/** Searches every project for `hashPrefix`, which is lower-case hexadecimal. */
export async function findHashMatches(
  { database }: Services,
  hashPrefix: string,
): Promise<HashMatch[]> {
  // "g" sorts after every hexadecimal digit.
  const upperBound = `${hashPrefix}g`;
  const rows = await database.getAllAsync<HashMatchRow>(FIND_HASH_MATCHES_SQL, [
    hashPrefix,
    upperBound,
  ]);
  return rows.map(({ confirmedVersionJson, ...columns }) => ({
    ...columns,
    confirmedVersion: JSON.parse(confirmedVersionJson ?? 'null') as HashMatch['confirmedVersion'],
  }));
}
