import {
  findConfirmedVersion,
  findLatestVersion,
  getVersion,
  markVersionConfirmed,
  supersedeConfirmedVersion,
} from '../database/versions';
import { AppError } from '../domain/errors';
import type { Version } from '../domain/version';
import type { SqlExecutor } from '../services/database';
import type { Services } from '../services/services';
import { requireStoredFile } from '../storage/fileStore';
import { appendSnapshot } from './support/appendSnapshot';
import { beginProjectChange } from './support/beginProjectChange';
import { executeWrite } from './support/executeWrite';

async function requireConfirmable(
  services: Services,
  transaction: SqlExecutor,
  version: Version,
): Promise<void> {
  const latestVersion = await findLatestVersion(transaction, version.docTypeId);
  if (latestVersion?.id !== version.id) {
    throw new AppError(
      'version_not_latest',
      `versionNo ${version.versionNo} is below the latest versionNo ${latestVersion?.versionNo}`,
    );
  }
  await requireStoredFile(services.fileSystem, version);
}

/**
 * Supersedes the confirmed version, confirms the latest draft and stores its snapshot, in one
 * transaction. Confirming the confirmed version again does nothing.
 */
export function confirmVersion(services: Services, versionId: string): Promise<void> {
  return executeWrite(services, async (transaction) => {
    const version = await getVersion(transaction, versionId);
    if (version.state === 'confirmed') {
      return;
    }
    const confirmedAt = await beginProjectChange(services, transaction, version.projectId);
    await requireConfirmable(services, transaction, version);
    await supersedeConfirmedVersion(transaction, version.docTypeId, confirmedAt);
    await markVersionConfirmed(transaction, versionId, confirmedAt);
    await appendSnapshot(transaction, {
      id: services.generateId(),
      versionId,
      kind: 'confirmation',
      createdAt: confirmedAt,
    });
    // The unique index allows at most one confirmed row, so this check means exactly one.
    const confirmedVersion = await findConfirmedVersion(transaction, version.docTypeId);
    if (confirmedVersion?.id !== versionId) {
      throw new Error(`confirmed version is ${confirmedVersion?.id}, expected ${versionId}`);
    }
  });
}
