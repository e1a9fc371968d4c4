import { reloadAppAsync } from 'expo';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createPhotoPicker, reloadIfLaunchIsPending } from './photoPicker';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null };
const IOS_CAMERA_ASSET = {
  uri: 'file:///Caches/ImagePicker/A1.jpg',
  fileName: null,
  fileSize: 20,
  mimeType: 'image/jpeg',
  exif: { DateTimeOriginal: '2026:12:10 10:14:00' },
};
const ANDROID_HEIC_ASSET = {
  uri: 'file:///cache/ImagePicker/a1.jpeg',
  fileName: '1000000034.heic',
  fileSize: 30,
  mimeType: 'image/heic',
  exif: {},
};

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  launchImageLibraryAsync.mockResolvedValue(CANCELLED);
});

test('returns an iOS camera photo, which has no name, with its EXIF tags', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [IOS_CAMERA_ASSET] });
  expect(await createPhotoPicker().pickPhoto('camera')).toEqual({
    uri: 'file:///Caches/ImagePicker/A1.jpg',
    fileName: 'A1.jpg',
    fileSize: 20,
    isTemporaryCopy: true,
    mimeType: 'image/jpeg',
    exif: { DateTimeOriginal: '2026:12:10 10:14:00' },
  });
});

test('keeps the type of a HEIC photo that Android copied to a .jpeg name', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ANDROID_HEIC_ASSET] });
  expect(await createPhotoPicker().pickPhoto('library')).toMatchObject({ mimeType: 'image/heic' });
});

test("treats an uncopied content URI as the user's original", async () => {
  const asset = { uri: 'content://media/picker/7', type: null, mimeType: null };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await createPhotoPicker().pickPhoto('library')).toMatchObject({ isTemporaryCopy: false });
});

test('requests the original bytes and their EXIF tags', async () => {
  await createPhotoPicker().pickPhoto('library');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: 'current',
    exif: true,
  });
});

test('resolves to null when the user cancels', async () => {
  expect(await createPhotoPicker().pickPhoto('library')).toBeNull();
});

test('rejects with camera_denied without the camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  await expect(createPhotoPicker().pickPhoto('camera')).rejects.toMatchObject({
    code: 'camera_denied',
  });
});

test('does not open the camera while the library is open', async () => {
  const picker = createPhotoPicker();
  await Promise.all([picker.pickPhoto('library'), picker.pickPhoto('camera')]);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  ['library', 'ERR_UNEXPECTED', 'Permission Denial', 'library_denied'],
  ['library', 'ERR_FAILED_TO_READ_IMAGE', 'Failed to read picked image', 'file_unreadable'],
  ['library', 'ERR_UNEXPECTED', 'write failed: ENOSPC', 'storage_full'],
  ['camera', 'ERR_FAILED_TO_WRITE_IMAGE', 'Failed to write data to a file', 'storage_full'],
  ['camera', 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'No activity', 'io_failed'],
])('converts the %s error %s (%s) to %s', async (source, nativeCode, message, code) => {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  launchPicker.mockRejectedValue(Object.assign(new Error(message), { code: nativeCode }));
  await expect(createPhotoPicker().pickPhoto(source)).rejects.toMatchObject({ code });
});

test('returns the photo that Android kept across an activity restart', async () => {
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [ANDROID_HEIC_ASSET] });
  expect(await createPhotoPicker().getPendingPhoto()).toMatchObject({
    fileName: '1000000034.heic',
  });
});

test.each([null, CANCELLED, { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'failed' }])(
  'has no pending photo for the result %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);
    expect(await createPhotoPicker().getPendingPhoto()).toBeNull();
  },
);

test('reloads the app when it remounts during a launch', async () => {
  launchImageLibraryAsync.mockImplementation(async () => {
    await reloadIfLaunchIsPending();
    return CANCELLED;
  });
  await createPhotoPicker().pickPhoto('library');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('does not reload the app after a launch has settled', async () => {
  await createPhotoPicker().pickPhoto('library');
  await reloadIfLaunchIsPending();
  expect(reloadAppAsync).not.toHaveBeenCalled();
});
