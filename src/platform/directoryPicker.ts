import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DirectoryPicker, PickedDirectory } from '../services/pickers';
import { createAndroidDirectory } from './androidDirectory';
import { ignoreConcurrentCalls } from './ignoreConcurrentCalls';
import { createIosDirectory } from './iosDirectory';
import { getNativeErrorCode } from './nativeErrors';

/** The codes of iOS and of Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return Platform.OS === 'android'
      ? createAndroidDirectory(directory)
      : createIosDirectory(directory);
  } catch (error) {
    if (CANCELLATION_CODES.includes(getNativeErrorCode(error))) {
      return null;
    }
    throw error;
  }
}

export function createDirectoryPicker(): DirectoryPicker {
  return { pickDirectory: ignoreConcurrentCalls(pickDirectory, null) };
}
