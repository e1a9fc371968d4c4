import type { ClosureBundle, ClosureEntry } from '../domain/closureBundle';
import type { Project } from '../domain/project';
import type { SqlExecutor } from '../services/database';
import { markProjectClosed } from './projects';
import { insertRow } from './statements';

/** Returns null for an open project. */
export async function findClosureBundle(
  executor: SqlExecutor,
  project: Project,
): Promise<ClosureBundle | null> {
  if (project.closedAt === null) {
    return null;
  }
  const entries = await executor.getAllAsync<ClosureEntry>(
    `SELECT doc_type_id AS docTypeId, doc_type_name AS docTypeName, snapshot_id AS snapshotId
     FROM closure_entries JOIN doc_types ON doc_types.id = doc_type_id
     WHERE closure_entries.project_id = ? ORDER BY sort_order`,
    [project.id],
  );
  return { closedAt: project.closedAt, entries };
}

/** Lists the entries that closing the project now would store. */
export function deriveClosureEntries(
  executor: SqlExecutor,
  projectId: string,
): Promise<ClosureEntry[]> {
  return executor.getAllAsync<ClosureEntry>(
    `SELECT doc_types.id AS docTypeId, name AS docTypeName, snapshots.id AS snapshotId
     FROM doc_types
     LEFT JOIN versions ON doc_type_id = doc_types.id AND state = 'confirmed'
     LEFT JOIN snapshots ON version_id = versions.id AND kind = 'confirmation'
     WHERE doc_types.project_id = ? ORDER BY sort_order`,
    [projectId],
  );
}

/** Stores the entries and closes the project, so it must be the project's last write. */
export async function insertClosureBundle(
  executor: SqlExecutor,
  projectId: string,
  closureBundle: ClosureBundle,
): Promise<void> {
  for (const entry of closureBundle.entries) {
    await insertRow(executor, 'closure_entries', {
      doc_type_id: entry.docTypeId,
      project_id: projectId,
      doc_type_name: entry.docTypeName,
      snapshot_id: entry.snapshotId,
    });
  }
  await markProjectClosed(executor, projectId, closureBundle.closedAt);
}
