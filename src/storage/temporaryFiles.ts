import type { FileSystem } from '../services/fileSystem';
import type { Services } from '../services/services';
import { attemptCleanup } from './storageErrors';

const STAGING_DIRECTORY = 'staging';
const EXPORT_DIRECTORY = 'exports';

/** Returns an unused file URI whose parent directory exists. */
export async function createStagingUri(
  { fileSystem, generateId }: Services,
  extension: string = '.bin',
): Promise<string> {
  await fileSystem.createDirectory(fileSystem.getCacheUri(STAGING_DIRECTORY));
  return fileSystem.getCacheUri(STAGING_DIRECTORY, `${generateId()}${extension}`);
}

/**
 * Returns a file URI that ends in `fileName`, which must come from `createSafeFileName`.
 * Another app may read the file after its share sheet closes, so it stays until the next startup.
 * A `directoryName` derived from the content makes a repeated export replace the earlier copy.
 */
export async function createExportUri(
  { fileSystem, generateId }: Services,
  fileName: string,
  directoryName: string = generateId(),
): Promise<string> {
  await fileSystem.createDirectory(fileSystem.getCacheUri(EXPORT_DIRECTORY, directoryName));
  return fileSystem.getCacheUri(EXPORT_DIRECTORY, directoryName, fileName);
}

/** Deletes a temporary file. It never rejects. */
export function discardTemporaryFile(services: Services, uri: string): Promise<void> {
  return attemptCleanup(services, () => services.fileSystem.deleteFile(uri));
}

export async function deleteAllTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  await fileSystem.deleteDirectory(fileSystem.getCacheUri(STAGING_DIRECTORY));
  await fileSystem.deleteDirectory(fileSystem.getCacheUri(EXPORT_DIRECTORY));
}
