import { requireRow } from '../domain/errors';
import type { Snapshot } from '../domain/snapshot';
import type { SqlExecutor } from '../services/database';
import { insertRow, selectInteger } from './statements';

const SELECT_SNAPSHOTS = `SELECT id, project_id AS projectId, version_id AS versionId,
  sequence_no AS sequenceNo, kind, payload_json AS payloadJson, created_at AS createdAt
  FROM snapshots`;

export async function getSnapshot(executor: SqlExecutor, snapshotId: string): Promise<Snapshot> {
  const snapshot = await executor.getFirstAsync<Snapshot>(`${SELECT_SNAPSHOTS} WHERE id = ?`, [
    snapshotId,
  ]);
  return requireRow(snapshot, 'snapshots', snapshotId);
}

export function listSnapshots(executor: SqlExecutor, projectId: string): Promise<Snapshot[]> {
  return executor.getAllAsync<Snapshot>(
    `${SELECT_SNAPSHOTS} WHERE project_id = ? ORDER BY sequence_no`,
    [projectId],
  );
}

export function countSnapshots(executor: SqlExecutor, projectId: string): Promise<number> {
  return selectInteger(executor, 'SELECT count(*) FROM snapshots WHERE project_id = ?', [
    projectId,
  ]);
}

export function insertSnapshot(executor: SqlExecutor, snapshot: Snapshot): Promise<void> {
  return insertRow(executor, 'snapshots', {
    id: snapshot.id,
    project_id: snapshot.projectId,
    version_id: snapshot.versionId,
    sequence_no: snapshot.sequenceNo,
    kind: snapshot.kind,
    payload_json: snapshot.payloadJson,
    created_at: snapshot.createdAt,
  });
}
