import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfExists, TEMPORARY_DIRECTORY } from './files';

/** The Expo modules write their results to these cache subdirectories and never delete them. */
const MODULE_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'Print'];
const PHOTO_PICKER_DIRECTORY = 'ImagePicker';

const PENDING_PHOTO_MAX_AGE_MILLISECONDS = 24 * 60 * 60 * 1000;

/** Keeps recent files: Android's camera app writes the result for `getPendingPhoto` here. */
function deleteStalePhotos(): void {
  const directory = new Directory(Paths.cache, PHOTO_PICKER_DIRECTORY);
  if (!directory.exists) {
    return;
  }
  const cutoffTime = Date.now() - PENDING_PHOTO_MAX_AGE_MILLISECONDS;
  for (const entry of directory.list()) {
    if (entry instanceof File && (entry.lastModified ?? 0) < cutoffTime) {
      entry.delete();
    }
  }
}

/** Deletes what a terminated process left in the cache. Call it before any adapter is used. */
export async function deleteStaleCacheFiles(): Promise<void> {
  for (const directoryName of [...MODULE_DIRECTORIES, TEMPORARY_DIRECTORY]) {
    deleteIfExists(new Directory(Paths.cache, directoryName));
  }
  deleteStalePhotos();
}
