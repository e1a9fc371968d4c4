import { AppError } from '../domain/errors';
import type { PickedFile } from '../services/pickers';
import type { Services } from '../services/services';
import { discardPickedFile } from '../storage/stageFile';

const EMPTY_CONTENT_SHA256 = 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855';

/** Hashes `pickedFile` where it is, at any size. No copy of it remains. */
export async function hashPickedFile(services: Services, pickedFile: PickedFile): Promise<string> {
  let sha256: string;
  try {
    sha256 = await services.fileSystem.hashFile(pickedFile.uri);
  } catch (cause) {
    throw new AppError('file_unreadable', `hashFile failed for uri ${pickedFile.uri}`, { cause });
  } finally {
    await discardPickedFile(services, pickedFile);
  }
  // An unfinished download is empty; "no match" would be the wrong answer about the real file.
  if (sha256 === EMPTY_CONTENT_SHA256) {
    throw new AppError('file_empty', `uri ${pickedFile.uri} has no content`);
  }
  return sha256;
}
