import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import englishStrings from './locales/en.json';
import packageJson from './package.json';

/** Production is the default, so that a build without `APP_VARIANT` has no network permission. */
const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development';

/** A development build has its own ID, so that installing one never replaces real records. */
const APPLICATION_ID = IS_DEVELOPMENT ? 'app.energydocs.logbook.dev' : 'app.energydocs.logbook';

/** Declared by the project template or by a module, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** A development build needs these to reach Metro. */
const NETWORK_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
];

const config: ExpoConfig = {
  name: englishStrings.ios.CFBundleDisplayName,
  slug: packageJson.name,
  version: packageJson.version,
  platforms: ['ios', 'android'],
  // In landscape, a phone's keyboard leaves no room for a form.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#1D4ED8',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', ja: './locales/ja.json' },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: IS_DEVELOPMENT,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(IS_DEVELOPMENT ? [] : NETWORK_PERMISSIONS)],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    // react-native-keyboard-controller expects adjustResize in an edge-to-edge window.
    softwareKeyboardLayoutMode: 'resize',
    // `usePreventRemove` must receive the back event before the system animates the screen away.
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    // Below Android 10 the camera needs a storage permission, and HEIC may not decode.
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    [
      'expo-image-picker',
      {
        cameraPermission: englishStrings.ios.NSCameraUsageDescription,
        photosPermission: englishStrings.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'], supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 176,
        backgroundColor: '#F4F6FA',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0D121D' },
      },
    ],
    // Lists the icon font in UIAppFonts. On Android the package's Gradle script embeds it.
    '@react-native-vector-icons/material-design-icons',
  ],
};

/** Otherwise a change of the system font size recreates the activity, which discards typed input. */
const withFontScaleHandling: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const configChanges = new Set(activity.$['android:configChanges']?.split('|')).add('fontScale');
    activity.$['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });

export default withFontScaleHandling(config);
