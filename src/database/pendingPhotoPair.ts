import type { PendingPhotoPair } from '../domain/photoPair';
import type { SqlExecutor } from '../services/database';
import { deserializePhoto, serializePhoto } from './photoJson';
import { insertRow } from './statements';

interface PendingPhotoPairRow extends Omit<PendingPhotoPair, 'before' | 'after'> {
  beforeJson: string | null;
  afterJson: string | null;
}

export async function findPendingPhotoPair(
  executor: SqlExecutor,
): Promise<PendingPhotoPair | null> {
  const row = await executor.getFirstAsync<PendingPhotoPairRow>(
    `SELECT photo_pair_id AS photoPairId, version_id AS versionId, target_side AS targetSide,
       before_json AS beforeJson, after_json AS afterJson, caption FROM pending_photo_pair`,
    [],
  );
  if (row === null) {
    return null;
  }
  const { beforeJson, afterJson, ...columns } = row;
  return {
    ...columns,
    before: beforeJson === null ? null : deserializePhoto(beforeJson),
    after: afterJson === null ? null : deserializePhoto(afterJson),
  };
}

export function insertPendingPhotoPair(
  executor: SqlExecutor,
  pendingPair: PendingPhotoPair,
): Promise<void> {
  return insertRow(executor, 'pending_photo_pair', {
    id: 1,
    photo_pair_id: pendingPair.photoPairId,
    version_id: pendingPair.versionId,
    target_side: pendingPair.targetSide,
    before_json: pendingPair.before && serializePhoto(pendingPair.before),
    after_json: pendingPair.after && serializePhoto(pendingPair.after),
    caption: pendingPair.caption,
  });
}

export async function deletePendingPhotoPairRow(executor: SqlExecutor): Promise<void> {
  await executor.runAsync('DELETE FROM pending_photo_pair', []);
}
