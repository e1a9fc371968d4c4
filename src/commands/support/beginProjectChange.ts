import { getProject, markProjectUpdated } from '../../database/projects';
import { AppError } from '../../domain/errors';
import type { Timestamp } from '../../domain/timestamp';
import type { SqlExecutor } from '../../services/database';
import type { Services } from '../../services/services';

export async function requireOpenProject(
  transaction: SqlExecutor,
  projectId: string,
): Promise<void> {
  const project = await getProject(transaction, projectId);
  if (project.status === 'closed') {
    throw new AppError('project_closed', `project ${projectId} has status closed`);
  }
}

/** Rejects a closed project, marks an open one as updated, and returns the time of the change. */
export async function beginProjectChange(
  services: Services,
  transaction: SqlExecutor,
  projectId: string,
): Promise<Timestamp> {
  await requireOpenProject(transaction, projectId);
  const changedAt = services.clock.getTimestamp();
  await markProjectUpdated(transaction, projectId, changedAt);
  return changedAt;
}
