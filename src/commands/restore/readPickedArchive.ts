import { readBag, type Bag } from '../../archive/readBag';
import { listZipEntries } from '../../archive/zip/readZip';
import { closeAfter } from '../../services/closeAfter';
import type { FileReadHandle } from '../../services/fileSystem';
import type { PickedFile } from '../../services/pickers';
import type { Services } from '../../services/services';
import { hashBytes } from '../../storage/hashBytes';
import { translateStorageErrors } from '../../storage/storageErrors';

/** Confirms `reportedSize`, which a provider may omit or misreport, or searches for the end. */
async function measureFileSize(handle: FileReadHandle, reportedSize: number): Promise<number> {
  async function hasAtLeast(byteCount: number): Promise<boolean> {
    return (await handle.readBytes(byteCount - 1, 1)).length === 1;
  }
  // The size is at least lowerBound and less than upperBound.
  let lowerBound = reportedSize > 0 && (await hasAtLeast(reportedSize)) ? reportedSize : 0;
  let upperBound = lowerBound + 1;
  while (await hasAtLeast(upperBound)) {
    [lowerBound, upperBound] = [upperBound, upperBound * 2];
  }
  while (upperBound - lowerBound > 1) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (await hasAtLeast(midpoint)) {
      lowerBound = midpoint;
    } else {
      upperBound = midpoint;
    }
  }
  return lowerBound;
}

/** Validates the archive in place, without a copy. Its files are readable until `task` settles. */
export function readPickedArchive<Result>(
  services: Services,
  pickedFile: PickedFile,
  task: (bag: Bag) => Promise<Result>,
): Promise<Result> {
  return translateStorageErrors(services, 'file_unreadable', () =>
    closeAfter(services.fileSystem.openForReading(pickedFile.uri), async (handle) => {
      const fileSize = await measureFileSize(handle, pickedFile.fileSize ?? 0);
      const entries = await listZipEntries(handle, fileSize);
      const bag = await readBag(entries, (bytes) => hashBytes(services, bytes));
      return translateStorageErrors(services, 'io_failed', () => task(bag));
    }),
  );
}
