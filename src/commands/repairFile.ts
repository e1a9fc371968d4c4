import { AppError } from '../domain/errors';
import type { PickedFile } from '../services/pickers';
import type { Services } from '../services/services';
import { stageFile } from '../storage/stageFile';
import { discardTemporaryFile } from '../storage/temporaryFiles';
import { storeRepairedFiles } from './support/storeStagedFiles';

/**
 * Returns a missing file to the store when `pickedFile` has the recorded `sha256`.
 * It changes no record, so it also works on closed projects.
 */
export async function repairFile(
  services: Services,
  { sha256, pickedFile }: { sha256: string; pickedFile: PickedFile },
): Promise<void> {
  const stagedFile = await stageFile(services, pickedFile);
  try {
    if (stagedFile.sha256 !== sha256) {
      throw new AppError(
        'file_hash_mismatch',
        `pickedFile has sha256 ${stagedFile.sha256}, expected ${sha256}`,
      );
    }
    await storeRepairedFiles(services, [stagedFile]);
  } finally {
    await discardTemporaryFile(services, stagedFile.stagedUri);
  }
}
