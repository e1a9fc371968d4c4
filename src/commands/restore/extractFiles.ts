import { ArchiveEntryError } from '../../archive/archiveErrors';
import type { ArchivedFile } from '../../archive/readBag';
import type { StagedFile } from '../../domain/storedFile';
import { closeAfter } from '../../services/closeAfter';
import type { Services } from '../../services/services';
import { translateStorageErrors } from '../../storage/storageErrors';
import { createStagingUri, discardTemporaryFile } from '../../storage/temporaryFiles';

type ByteCounter = (byteCount: number) => void;

export async function extractAndVerify(
  { fileSystem }: Services,
  file: ArchivedFile,
  uri: string,
  countBytes: ByteCounter,
): Promise<void> {
  await closeAfter(fileSystem.openForWriting(uri), (handle) =>
    file.extract(async (bytes) => {
      await handle.writeBytes(bytes);
      countBytes(bytes.length);
    }),
  );
  const sha256 = await fileSystem.hashFile(uri);
  if (sha256 !== file.sha256) {
    const message = `sha256 is ${sha256}, expected ${file.sha256}`;
    throw new ArchiveEntryError('archive_hash_mismatch', file.path, message);
  }
}

/** Stages verified copies of `files` and passes them to `storeFiles`. A failure deletes the copies. */
export async function runWithExtractedFiles<Result>(
  services: Services,
  files: readonly ArchivedFile[],
  countBytes: ByteCounter,
  storeFiles: (stagedFiles: StagedFile[]) => Promise<Result>,
): Promise<Result> {
  const stagedFiles: StagedFile[] = [];
  try {
    await translateStorageErrors(services, 'io_failed', async () => {
      for (const file of files) {
        const stagedUri = await createStagingUri(services);
        stagedFiles.push({ sha256: file.sha256, fileSize: file.fileSize, stagedUri });
        await extractAndVerify(services, file, stagedUri, countBytes);
      }
    });
    return await storeFiles(stagedFiles);
  } catch (error) {
    for (const { stagedUri } of stagedFiles) {
      await discardTemporaryFile(services, stagedUri);
    }
    throw error;
  }
}
