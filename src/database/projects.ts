import { requireRow } from '../domain/errors';
import { createProjectSearchKey, type Project, type ProjectFields } from '../domain/project';
import type { Timestamp } from '../domain/timestamp';
import type { SqlExecutor } from '../services/database';
import { insertRow, selectInteger } from './statements';

const NEXT_UPDATE_SEQUENCE = 'SELECT coalesce(max(update_sequence), 0) + 1 FROM projects';

export function findProject(executor: SqlExecutor, projectId: string): Promise<Project | null> {
  return executor.getFirstAsync<Project>(
    `SELECT id, name, site, client, notes, status, closed_at AS closedAt,
       duplicated_from_id AS duplicatedFromId, created_at AS createdAt, updated_at AS updatedAt
     FROM projects WHERE id = ?`,
    [projectId],
  );
}

export async function getProject(executor: SqlExecutor, projectId: string): Promise<Project> {
  return requireRow(await findProject(executor, projectId), 'projects', projectId);
}

/** Increases with every change to the project. It orders the project list and dates backups. */
export function getUpdateSequence(executor: SqlExecutor, projectId: string): Promise<number> {
  return selectInteger(executor, 'SELECT update_sequence FROM projects WHERE id = ?', [projectId]);
}

export async function insertOpenProject(
  executor: SqlExecutor,
  project: Omit<Project, 'status' | 'closedAt'>,
): Promise<void> {
  await insertRow(executor, 'projects', {
    id: project.id,
    name: project.name,
    site: project.site,
    client: project.client,
    notes: project.notes,
    search_key: createProjectSearchKey(project),
    status: 'open',
    duplicated_from_id: project.duplicatedFromId,
    created_at: project.createdAt,
    updated_at: project.updatedAt,
    update_sequence: await selectInteger(executor, NEXT_UPDATE_SEQUENCE, []),
  });
}

export async function updateProjectFields(
  executor: SqlExecutor,
  projectId: string,
  fields: ProjectFields,
): Promise<void> {
  const { name, site, client, notes } = fields;
  await executor.runAsync(
    'UPDATE projects SET name = ?, site = ?, client = ?, notes = ?, search_key = ? WHERE id = ?',
    [name, site, client, notes, createProjectSearchKey(fields), projectId],
  );
}

export async function markProjectUpdated(
  executor: SqlExecutor,
  projectId: string,
  updatedAt: Timestamp,
): Promise<void> {
  await executor.runAsync(
    `UPDATE projects SET updated_at = ?, update_sequence = (${NEXT_UPDATE_SEQUENCE}) WHERE id = ?`,
    [updatedAt, projectId],
  );
}

export async function markProjectClosed(
  executor: SqlExecutor,
  projectId: string,
  closedAt: Timestamp,
): Promise<void> {
  await executor.runAsync(`UPDATE projects SET status = 'closed', closed_at = ? WHERE id = ?`, [
    closedAt,
    projectId,
  ]);
}
