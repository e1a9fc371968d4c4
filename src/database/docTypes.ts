import type { DocType } from '../domain/docType';
import { requireRow } from '../domain/errors';
import { createSearchKey } from '../domain/searchKey';
import type { SqlExecutor } from '../services/database';
import { insertRow } from './statements';

const SELECT_DOC_TYPES = `SELECT id, project_id AS projectId, name, sort_order AS sortOrder,
  next_version_no AS nextVersionNo FROM doc_types`;

export function findDocType(executor: SqlExecutor, docTypeId: string): Promise<DocType | null> {
  return executor.getFirstAsync<DocType>(`${SELECT_DOC_TYPES} WHERE id = ?`, [docTypeId]);
}

export async function getDocType(executor: SqlExecutor, docTypeId: string): Promise<DocType> {
  return requireRow(await findDocType(executor, docTypeId), 'doc_types', docTypeId);
}

export function listDocTypes(executor: SqlExecutor, projectId: string): Promise<DocType[]> {
  return executor.getAllAsync<DocType>(
    `${SELECT_DOC_TYPES} WHERE project_id = ? ORDER BY sort_order`,
    [projectId],
  );
}

export function insertDocType(executor: SqlExecutor, docType: DocType): Promise<void> {
  return insertRow(executor, 'doc_types', {
    id: docType.id,
    project_id: docType.projectId,
    name: docType.name,
    name_key: createSearchKey(docType.name),
    sort_order: docType.sortOrder,
    next_version_no: docType.nextVersionNo,
  });
}

export async function updateDocTypeName(
  executor: SqlExecutor,
  docTypeId: string,
  name: string,
): Promise<void> {
  await executor.runAsync('UPDATE doc_types SET name = ?, name_key = ? WHERE id = ?', [
    name,
    createSearchKey(name),
    docTypeId,
  ]);
}

export async function incrementNextVersionNo(
  executor: SqlExecutor,
  docTypeId: string,
): Promise<void> {
  await executor.runAsync(
    'UPDATE doc_types SET next_version_no = next_version_no + 1 WHERE id = ?',
    [docTypeId],
  );
}

export async function deleteDocTypeRow(executor: SqlExecutor, docTypeId: string): Promise<void> {
  await executor.runAsync('DELETE FROM doc_types WHERE id = ?', [docTypeId]);
}
