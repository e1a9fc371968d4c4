import { reloadAppAsync } from 'expo';
import * as ImagePicker from 'expo-image-picker';
import { AppError, type ErrorCode } from '../domain/errors';
import type { PhotoPicker, PhotoSource, PickedPhoto } from '../services/pickers';
import { ignoreConcurrentCalls } from './ignoreConcurrentCalls';
import { getNativeErrorCode } from './nativeErrors';

/** With any other quality, editing or representation mode the library photo is re-encoded. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  exif: true,
};

/** Outlives a remount of the app, as the native module's own state does. */
let isLaunchPending = false;

function getPickedPhoto(result: ImagePicker.ImagePickerResult): PickedPhoto | null {
  const asset = result.assets?.[0];
  if (asset === undefined) {
    return null;
  }
  return {
    uri: asset.uri,
    fileName: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1),
    fileSize: asset.fileSize ?? null,
    // When Android cannot tell the media type, it returns the original's content URI uncopied.
    isTemporaryCopy: asset.uri.startsWith('file:'),
    mimeType: asset.mimeType ?? 'application/octet-stream',
    exif: asset.exif ?? null,
  };
}

function classifyLaunchError(source: PhotoSource, error: unknown): ErrorCode {
  const nativeCode = getNativeErrorCode(error);
  if (nativeCode === 'ERR_FAILED_TO_WRITE_IMAGE' || String(error).includes('ENOSPC')) {
    return 'storage_full';
  }
  // The picker opened but could not deliver the photo, such as one that exists only in iCloud.
  if (nativeCode.startsWith('ERR_FAILED_TO_')) {
    return 'file_unreadable';
  }
  return source === 'library' ? 'library_denied' : 'io_failed';
}

/** The system photo picker needs no permission, so only the camera asks for one. */
async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | null> {
  if (source === 'camera') {
    const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) {
      throw new AppError('camera_denied', `camera permission status is ${status}`);
    }
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  isLaunchPending = true;
  try {
    return getPickedPhoto(await launchPicker(PICKER_OPTIONS));
  } catch (cause) {
    throw new AppError(classifyLaunchError(source, cause), String(cause), { cause });
  } finally {
    isLaunchPending = false;
  }
}

async function getPendingPhoto(): Promise<PickedPhoto | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? getPickedPhoto(result) : null;
}

/**
 * When Android destroys the activity behind a picker, the launch never settles and the native module
 * cancels every later one. Only a reload resets it; the persisted photo form then reopens.
 */
export async function reloadIfLaunchIsPending(): Promise<void> {
  if (isLaunchPending) {
    await reloadAppAsync('a photo picker launch outlived its activity');
  }
}

export function createPhotoPicker(): PhotoPicker {
  return { pickPhoto: ignoreConcurrentCalls(pickPhoto, null), getPendingPhoto };
}
