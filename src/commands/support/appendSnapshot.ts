import { getDocType } from '../../database/docTypes';
import { assignPhotoPairsToSnapshot, listVersionPhotoPairs } from '../../database/photoPairs';
import { getProject } from '../../database/projects';
import { countSnapshots, insertSnapshot } from '../../database/snapshots';
import { getVersion } from '../../database/versions';
import { isCompletePair } from '../../domain/photoPair';
import { serializeSnapshotPayload, type Snapshot } from '../../domain/snapshot';
import type { SqlExecutor } from '../../services/database';

/** Copies the version and its complete, unrecorded pairs into a new snapshot, and locks the pairs. */
export async function appendSnapshot(
  transaction: SqlExecutor,
  snapshot: Pick<Snapshot, 'id' | 'versionId' | 'kind' | 'createdAt'>,
): Promise<void> {
  const version = await getVersion(transaction, snapshot.versionId);
  const project = await getProject(transaction, version.projectId);
  const docType = await getDocType(transaction, version.docTypeId);
  const photoPairs = (await listVersionPhotoPairs(transaction, version.id))
    .filter(isCompletePair)
    .filter((photoPair) => photoPair.snapshotId === null);
  await insertSnapshot(transaction, {
    ...snapshot,
    projectId: project.id,
    sequenceNo: (await countSnapshots(transaction, project.id)) + 1,
    payloadJson: serializeSnapshotPayload({ project, docType, version, photoPairs }),
  });
  const photoPairIds = photoPairs.map((photoPair) => photoPair.id);
  await assignPhotoPairsToSnapshot(transaction, photoPairIds, snapshot.id);
}
