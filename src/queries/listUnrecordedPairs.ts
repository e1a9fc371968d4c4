import { deserializePhoto } from '../database/photoJson';
import { getPhotoPairStatus, type PhotoPairStatus } from '../domain/photoPair';
import type { VersionState } from '../domain/version';
import type { Services } from '../services/services';

/** A photo pair that no snapshot holds. */
export interface UnrecordedPair {
  versionId: string;
  docTypeName: string;
  versionNo: number;
  status: PhotoPairStatus;
}

type UnrecordedPairRow = Omit<UnrecordedPair, 'status'> & {
  state: VersionState;
  afterJson: string | null;
};

export async function listUnrecordedPairs(
  { database }: Services,
  projectId: string,
): Promise<UnrecordedPair[]> {
  const rows = await database.getAllAsync<UnrecordedPairRow>(
    `SELECT version_id AS versionId, doc_types.name AS docTypeName, version_no AS versionNo, state,
       after_json AS afterJson
     FROM photo_pairs
     JOIN versions ON versions.id = version_id
     JOIN doc_types ON doc_types.id = doc_type_id
     WHERE photo_pairs.project_id = ? AND snapshot_id IS NULL ORDER BY sequence_no`,
    [projectId],
  );
  return rows.map(({ state, afterJson, ...columns }) => {
    const after = afterJson === null ? null : deserializePhoto(afterJson);
    return { ...columns, status: getPhotoPairStatus({ snapshotId: null, after }, state) };
  });
}

/** Lists the versions for which a photo addendum would record some of `pairs`. */
export function listRecordableVersionIds(pairs: readonly UnrecordedPair[]): string[] {
  const recordablePairs = pairs.filter((pair) => pair.status === 'awaiting_addendum');
  return [...new Set(recordablePairs.map((pair) => pair.versionId))];
}
