import { listVersionPhotoPairs } from '../database/photoPairs';
import { getVersion } from '../database/versions';
import { getPhotoPairStatus } from '../domain/photoPair';
import type { Services } from '../services/services';
import { appendSnapshot } from './support/appendSnapshot';
import { beginProjectChange } from './support/beginProjectChange';
import { executeWrite } from './support/executeWrite';

/**
 * Appends one `photo_addendum` snapshot for each of `versionIds` that is confirmed or superseded and
 * has complete pairs that no snapshot holds. Other versions are skipped.
 */
export function addPhotosToRecord(
  services: Services,
  versionIds: readonly string[],
): Promise<void> {
  return executeWrite(services, async (transaction) => {
    for (const versionId of versionIds) {
      const { projectId, state } = await getVersion(transaction, versionId);
      const photoPairs = await listVersionPhotoPairs(transaction, versionId);
      if (photoPairs.some((pair) => getPhotoPairStatus(pair, state) === 'awaiting_addendum')) {
        await appendSnapshot(transaction, {
          id: services.generateId(),
          versionId,
          kind: 'photo_addendum',
          createdAt: await beginProjectChange(services, transaction, projectId),
        });
      }
    }
  });
}
