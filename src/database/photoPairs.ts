import { requireRow } from '../domain/errors';
import type { PhotoPair } from '../domain/photoPair';
import type { SqlExecutor } from '../services/database';
import { deserializePhoto, serializePhoto } from './photoJson';
import { insertRow, selectInteger } from './statements';

interface PhotoPairRow extends Omit<PhotoPair, 'before' | 'after'> {
  beforeJson: string;
  afterJson: string | null;
}

async function selectPhotoPairs(
  executor: SqlExecutor,
  column: 'id' | 'version_id' | 'project_id',
  value: string,
): Promise<PhotoPair[]> {
  const rows = await executor.getAllAsync<PhotoPairRow>(
    `SELECT id, project_id AS projectId, version_id AS versionId, sequence_no AS sequenceNo,
       before_json AS beforeJson, after_json AS afterJson, caption, snapshot_id AS snapshotId,
       created_at AS createdAt
     FROM photo_pairs WHERE ${column} = ? ORDER BY sequence_no`,
    [value],
  );
  return rows.map(({ beforeJson, afterJson, ...columns }) => ({
    ...columns,
    before: deserializePhoto(beforeJson),
    after: afterJson === null ? null : deserializePhoto(afterJson),
  }));
}

export async function findPhotoPair(
  executor: SqlExecutor,
  photoPairId: string,
): Promise<PhotoPair | null> {
  const [photoPair] = await selectPhotoPairs(executor, 'id', photoPairId);
  return photoPair ?? null;
}

export async function getPhotoPair(executor: SqlExecutor, photoPairId: string): Promise<PhotoPair> {
  return requireRow(await findPhotoPair(executor, photoPairId), 'photo_pairs', photoPairId);
}

export function listVersionPhotoPairs(
  executor: SqlExecutor,
  versionId: string,
): Promise<PhotoPair[]> {
  return selectPhotoPairs(executor, 'version_id', versionId);
}

export function listProjectPhotoPairs(
  executor: SqlExecutor,
  projectId: string,
): Promise<PhotoPair[]> {
  return selectPhotoPairs(executor, 'project_id', projectId);
}

export function getNextPhotoPairSequenceNo(
  executor: SqlExecutor,
  projectId: string,
): Promise<number> {
  return selectInteger(
    executor,
    'SELECT coalesce(max(sequence_no), 0) + 1 FROM photo_pairs WHERE project_id = ?',
    [projectId],
  );
}

export function insertPhotoPair(executor: SqlExecutor, photoPair: PhotoPair): Promise<void> {
  return insertRow(executor, 'photo_pairs', {
    id: photoPair.id,
    project_id: photoPair.projectId,
    version_id: photoPair.versionId,
    sequence_no: photoPair.sequenceNo,
    before_json: serializePhoto(photoPair.before),
    after_json: photoPair.after && serializePhoto(photoPair.after),
    caption: photoPair.caption,
    snapshot_id: photoPair.snapshotId,
    created_at: photoPair.createdAt,
  });
}

export async function updatePhotoPair(executor: SqlExecutor, photoPair: PhotoPair): Promise<void> {
  const { id, versionId, before, after, caption } = photoPair;
  await executor.runAsync(
    'UPDATE photo_pairs SET version_id = ?, before_json = ?, after_json = ?, caption = ? WHERE id = ?',
    [versionId, serializePhoto(before), after && serializePhoto(after), caption, id],
  );
}

export async function assignPhotoPairsToSnapshot(
  executor: SqlExecutor,
  photoPairIds: readonly string[],
  snapshotId: string,
): Promise<void> {
  await executor.runAsync(
    'UPDATE photo_pairs SET snapshot_id = ? WHERE id IN (SELECT value FROM json_each(?))',
    [snapshotId, JSON.stringify(photoPairIds)],
  );
}

export async function deletePhotoPairRow(
  executor: SqlExecutor,
  photoPairId: string,
): Promise<void> {
  await executor.runAsync('DELETE FROM photo_pairs WHERE id = ?', [photoPairId]);
}
