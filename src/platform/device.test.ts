import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import { device } from './device';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ja' }, { languageCode: null }, { languageCode: 'en' }],
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

afterEach(() => jest.clearAllMocks());

test('lists the known language codes in order of preference', () => {
  expect(device.getLanguageCodes()).toEqual(['ja', 'en']);
});

if (Platform.OS === 'ios') {
  test('plays the success notification haptic', async () => {
    await device.playSuccessHaptic();
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
} else {
  test.each([
    [29, 'virtual-key'],
    [30, 'confirm'],
  ])('API level %d plays the view haptic %s', async (apiLevel, hapticType) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    await device.playSuccessHaptic();
    expect(performAndroidHapticsAsync).toHaveBeenCalledWith(hapticType);
  });
}

test('releases the keep-awake tag that it activated', async () => {
  await device.setKeepAwake(true);
  await device.setKeepAwake(false);
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['long-operation']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['long-operation']]);
});

test.each([
  ['dark', 'dark'],
  ['system', 'auto'],
])('applies appearance %s as color scheme %s', async (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  await device.setAppearance(appearance, '#0D121D');
  expect(setColorScheme).toHaveBeenCalledWith(colorScheme);
  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0D121D');
});
