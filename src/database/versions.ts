import { requireRow } from '../domain/errors';
import type { Timestamp } from '../domain/timestamp';
import type { Version } from '../domain/version';
import type { SqlExecutor } from '../services/database';
import { insertRow } from './statements';

const SELECT_VERSIONS = `SELECT versions.id, versions.project_id AS projectId,
  doc_type_id AS docTypeId, version_no AS versionNo, state, file_name AS fileName,
  file_size AS fileSize, sha256, memo, added_at AS addedAt, confirmed_at AS confirmedAt,
  superseded_at AS supersededAt FROM versions`;

export function findVersion(executor: SqlExecutor, versionId: string): Promise<Version | null> {
  return executor.getFirstAsync<Version>(`${SELECT_VERSIONS} WHERE id = ?`, [versionId]);
}

export async function getVersion(executor: SqlExecutor, versionId: string): Promise<Version> {
  return requireRow(await findVersion(executor, versionId), 'versions', versionId);
}

export function findLatestVersion(
  executor: SqlExecutor,
  docTypeId: string,
): Promise<Version | null> {
  return executor.getFirstAsync<Version>(
    `${SELECT_VERSIONS} WHERE doc_type_id = ? ORDER BY version_no DESC LIMIT 1`,
    [docTypeId],
  );
}

export function findConfirmedVersion(
  executor: SqlExecutor,
  docTypeId: string,
): Promise<Version | null> {
  return executor.getFirstAsync<Version>(
    `${SELECT_VERSIONS} WHERE doc_type_id = ? AND state = 'confirmed'`,
    [docTypeId],
  );
}

/** Ordered by ascending `versionNo`. */
export function listDocTypeVersions(executor: SqlExecutor, docTypeId: string): Promise<Version[]> {
  return executor.getAllAsync<Version>(
    `${SELECT_VERSIONS} WHERE doc_type_id = ? ORDER BY version_no`,
    [docTypeId],
  );
}

/** Ordered by the type's `sortOrder`, then by ascending `versionNo`. */
export function listProjectVersions(executor: SqlExecutor, projectId: string): Promise<Version[]> {
  return executor.getAllAsync<Version>(
    `${SELECT_VERSIONS} JOIN doc_types ON doc_types.id = doc_type_id
     WHERE doc_types.project_id = ? ORDER BY sort_order, version_no`,
    [projectId],
  );
}

/** Lists the confirmed and the latest version of each type, by ascending `versionNo`. */
export function listConfirmedAndLatestVersions(
  executor: SqlExecutor,
  projectId: string,
): Promise<Version[]> {
  return executor.getAllAsync<Version>(
    `${SELECT_VERSIONS} WHERE project_id = ? AND (state = 'confirmed' OR version_no = (
       SELECT max(version_no) FROM versions AS siblings WHERE doc_type_id = versions.doc_type_id))
     ORDER BY version_no`,
    [projectId],
  );
}

export function insertVersion(executor: SqlExecutor, version: Version): Promise<void> {
  return insertRow(executor, 'versions', {
    id: version.id,
    project_id: version.projectId,
    doc_type_id: version.docTypeId,
    version_no: version.versionNo,
    state: version.state,
    file_name: version.fileName,
    file_size: version.fileSize,
    sha256: version.sha256,
    memo: version.memo,
    added_at: version.addedAt,
    confirmed_at: version.confirmedAt,
    superseded_at: version.supersededAt,
  });
}

export async function updateVersionMemo(
  executor: SqlExecutor,
  versionId: string,
  memo: string,
): Promise<void> {
  await executor.runAsync('UPDATE versions SET memo = ? WHERE id = ?', [memo, versionId]);
}

export async function supersedeConfirmedVersion(
  executor: SqlExecutor,
  docTypeId: string,
  supersededAt: Timestamp,
): Promise<void> {
  await executor.runAsync(
    `UPDATE versions SET state = 'superseded', superseded_at = ?
     WHERE doc_type_id = ? AND state = 'confirmed'`,
    [supersededAt, docTypeId],
  );
}

export async function markVersionConfirmed(
  executor: SqlExecutor,
  versionId: string,
  confirmedAt: Timestamp,
): Promise<void> {
  await executor.runAsync(
    `UPDATE versions SET state = 'confirmed', confirmed_at = ? WHERE id = ?`,
    [confirmedAt, versionId],
  );
}

/** Deletes the version and the rows that reference it. */
export async function deleteVersionRows(executor: SqlExecutor, versionId: string): Promise<void> {
  await executor.runAsync('DELETE FROM pending_photo_pair WHERE version_id = ?', [versionId]);
  await executor.runAsync('DELETE FROM photo_pairs WHERE version_id = ?', [versionId]);
  await executor.runAsync('DELETE FROM versions WHERE id = ?', [versionId]);
}
