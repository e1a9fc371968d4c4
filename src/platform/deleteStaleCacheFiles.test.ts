import { File, Paths } from 'expo-file-system';
import { deleteStaleCacheFiles } from './deleteStaleCacheFiles';

afterEach(() => jest.restoreAllMocks());

test.each([
  { directoryName: 'DocumentPicker', ageHours: 0, isKept: false },
  { directoryName: 'ImageManipulator', ageHours: 0, isKept: false },
  { directoryName: 'Print', ageHours: 0, isKept: false },
  { directoryName: 'platform', ageHours: 0, isKept: false },
  { directoryName: 'ImagePicker', ageHours: 25, isKept: false },
  { directoryName: 'ImagePicker', ageHours: 23, isKept: true },
  { directoryName: 'derivatives', ageHours: 25, isKept: true },
])(
  'isKept is $isKept for a file in $directoryName after $ageHours hours',
  async ({ directoryName, ageHours, isKept }) => {
    const file = new File(Paths.cache, directoryName, 'file.jpg');
    file.create({ intermediates: true, overwrite: true });
    jest.spyOn(Date, 'now').mockReturnValue(file.lastModified + ageHours * 3_600_000);

    await deleteStaleCacheFiles();

    expect(file.exists).toBe(isKept);
  },
);
