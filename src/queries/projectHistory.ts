import { findClosureBundle } from '../database/closureEntries';
import { getProject } from '../database/projects';
import { getSnapshot } from '../database/snapshots';
import type { ClosureBundle } from '../domain/closureBundle';
import { parseSnapshotPayload, type Snapshot, type SnapshotPayload } from '../domain/snapshot';
import type { Services } from '../services/services';

export interface SnapshotSummary
  extends
    Pick<Snapshot, 'id' | 'kind' | 'createdAt'>,
    Pick<SnapshotPayload, 'docTypeName' | 'versionNo' | 'fileName' | 'sha256'> {
  photoPairCount: number;
}

export interface ProjectHistory {
  /** Oldest first. */
  snapshots: SnapshotSummary[];
  closureBundle: ClosureBundle | null;
}

export async function getProjectHistory(
  { database }: Services,
  projectId: string,
): Promise<ProjectHistory> {
  const project = await getProject(database, projectId);
  const snapshots = await database.getAllAsync<SnapshotSummary>(
    `SELECT id, kind, created_at AS createdAt, payload_json ->> 'docTypeName' AS docTypeName,
       payload_json ->> 'versionNo' AS versionNo, payload_json ->> 'fileName' AS fileName,
       payload_json ->> 'sha256' AS sha256,
       json_array_length(payload_json, '$.photoPairs') AS photoPairCount
     FROM snapshots WHERE project_id = ? ORDER BY sequence_no`,
    [projectId],
  );
  return { snapshots, closureBundle: await findClosureBundle(database, project) };
}

export interface SnapshotDetail {
  snapshot: Snapshot;
  payload: SnapshotPayload;
}

export async function getSnapshotDetail(
  { database }: Services,
  snapshotId: string,
): Promise<SnapshotDetail> {
  const snapshot = await getSnapshot(database, snapshotId);
  return { snapshot, payload: parseSnapshotPayload(snapshot) };
}
