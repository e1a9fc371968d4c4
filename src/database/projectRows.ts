import type { ProjectRows } from '../domain/projectRows';
import type { SqlExecutor } from '../services/database';
import { findClosureBundle, insertClosureBundle } from './closureEntries';
import { insertDocType, listDocTypes } from './docTypes';
import { insertPhotoPair, listProjectPhotoPairs } from './photoPairs';
import { getProject, insertOpenProject } from './projects';
import { insertSnapshot, listSnapshots } from './snapshots';
import { insertVersion, listProjectVersions } from './versions';

/** Issues several statements, so the caller must hold the write queue for a consistent result. */
export async function readProjectRows(
  executor: SqlExecutor,
  projectId: string,
): Promise<ProjectRows> {
  const project = await getProject(executor, projectId);
  return {
    project,
    docTypes: await listDocTypes(executor, projectId),
    versions: await listProjectVersions(executor, projectId),
    photoPairs: await listProjectPhotoPairs(executor, projectId),
    snapshots: await listSnapshots(executor, projectId),
    closureBundle: await findClosureBundle(executor, project),
  };
}

/** Inserts with every trigger in force: a closed project is inserted open and closed last. */
export async function insertProjectRows(executor: SqlExecutor, rows: ProjectRows): Promise<void> {
  await insertOpenProject(executor, rows.project);
  for (const docType of rows.docTypes) {
    await insertDocType(executor, docType);
  }
  for (const version of rows.versions) {
    await insertVersion(executor, version);
  }
  for (const snapshot of rows.snapshots) {
    await insertSnapshot(executor, snapshot);
  }
  for (const photoPair of rows.photoPairs) {
    await insertPhotoPair(executor, photoPair);
  }
  if (rows.closureBundle !== null) {
    await insertClosureBundle(executor, rows.project.id, rows.closureBundle);
  }
}

/** The triggers abort this when the project is closed or has a snapshot. */
export async function deleteProjectRows(executor: SqlExecutor, projectId: string): Promise<void> {
  const statements = [
    'DELETE FROM pending_photo_pair WHERE version_id IN (SELECT id FROM versions WHERE project_id = ?)',
    'DELETE FROM photo_pairs WHERE project_id = ?',
    'DELETE FROM versions WHERE project_id = ?',
    'DELETE FROM doc_types WHERE project_id = ?',
    'DELETE FROM project_backups WHERE project_id = ?',
    'DELETE FROM projects WHERE id = ?',
  ];
  for (const statement of statements) {
    await executor.runAsync(statement, [projectId]);
  }
}
