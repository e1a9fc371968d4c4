import { AppError } from '../domain/errors';
import { validateFileSize, validateMaxFileSize, type StagedFile } from '../domain/storedFile';
import type { PickedFile } from '../services/pickers';
import type { Services } from '../services/services';
import { requireFreeSpace, translateStorageErrors } from './storageErrors';
import { createStagingUri, discardTemporaryFile } from './temporaryFiles';

/** Deletes the picker's temporary copy, and never the user's original. It never rejects. */
export async function discardPickedFile(services: Services, pickedFile: PickedFile): Promise<void> {
  if (pickedFile.isTemporaryCopy) {
    await discardTemporaryFile(services, pickedFile.uri);
  }
}

async function transferAndHash(
  services: Services,
  pickedFile: PickedFile,
  stagedUri: string,
): Promise<StagedFile> {
  const { fileSystem } = services;
  const reportedSize = pickedFile.fileSize ?? 0;
  validateMaxFileSize(reportedSize);
  if (pickedFile.isTemporaryCopy) {
    await fileSystem.moveFile(pickedFile.uri, stagedUri);
  } else {
    await requireFreeSpace(services, reportedSize);
    await fileSystem.copyFile(pickedFile.uri, stagedUri);
  }
  const fileSize = await fileSystem.getFileSize(stagedUri);
  if (fileSize === null) {
    throw new AppError('file_unreadable', `stagedUri ${stagedUri} is not a regular file`);
  }
  validateFileSize(fileSize);
  return { stagedUri, fileSize, sha256: await fileSystem.hashFile(stagedUri) };
}

/** Takes a private copy of `pickedFile`, validates its size and hashes it. A failure leaves no file. */
export function stageFile(services: Services, pickedFile: PickedFile): Promise<StagedFile> {
  let stagedUri: string | undefined;
  // The error is translated first, while the partial copy still occupies the space that ran out.
  return translateStorageErrors(services, 'file_unreadable', async () => {
    stagedUri = await createStagingUri(services);
    return transferAndHash(services, pickedFile, stagedUri);
  }).catch(async (error: unknown) => {
    await discardPickedFile(services, pickedFile);
    if (stagedUri !== undefined) {
      await discardTemporaryFile(services, stagedUri);
    }
    throw error;
  });
}
