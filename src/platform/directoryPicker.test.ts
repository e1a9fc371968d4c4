import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDirectoryPicker } from './directoryPicker';

const pickDirectoryAsync = jest.spyOn(Directory, 'pickDirectoryAsync');

test('returns the directory under its display name', async () => {
  const uri = Platform.select({
    ios: 'file:///private/var/mobile/File%20Provider%20Storage/%E5%9B%B3%E6%9B%B8/',
    android: 'content://com.android.externalstorage.documents/tree/primary%3A%E5%9B%B3%E6%9B%B8/',
  });
  pickDirectoryAsync.mockResolvedValue(new Directory(uri));
  expect(await createDirectoryPicker().pickDirectory()).toMatchObject({ name: '図書' });
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'resolves to null for %s',
  async (code) => {
    pickDirectoryAsync.mockRejectedValue({ code });
    expect(await createDirectoryPicker().pickDirectory()).toBeNull();
  },
);

test('rethrows any other error', async () => {
  pickDirectoryAsync.mockRejectedValue(new Error('no activity'));
  await expect(createDirectoryPicker().pickDirectory()).rejects.toThrow('no activity');
});
