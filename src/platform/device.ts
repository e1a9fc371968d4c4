import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';
import type { Device } from '../services/device';

const KEEP_AWAKE_TAG = 'long-operation';
const CONFIRM_HAPTIC_MIN_API_LEVEL = 30;

/** On Android, `notificationAsync` needs VIBRATE and ignores the touch feedback setting. */
function playSuccessHaptic(): Promise<void> {
  if (Platform.OS !== 'android') {
    return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }
  return Haptics.performAndroidHapticsAsync(
    Platform.Version >= CONFIRM_HAPTIC_MIN_API_LEVEL
      ? Haptics.AndroidHaptics.Confirm
      : Haptics.AndroidHaptics.Virtual_Key,
  );
}

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  playSuccessHaptic,
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
  openAppSettings: () => Linking.openSettings(),
  hideSplashScreen: hideAsync,

  async copyText(text) {
    await setStringAsync(text);
  },

  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),

  async setAppearance(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    await setBackgroundColorAsync(backgroundColor);
  },
};
