import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';

function introspectConfig(appVariant) {
  const output = execSync('npx expo config --type introspect --json', {
    env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, ...ios };
}

function listPermissions(manifest, { isBlocked }) {
  return manifest['uses-permission']
    .filter((element) => (element.$['tools:node'] === 'remove') === isBlocked)
    .map((element) => element.$['android:name'].replace('android.permission.', ''))
    .sort();
}

function readLocale(languageCode) {
  return JSON.parse(readFileSync(production.config.locales[languageCode], 'utf8'));
}

let production;
let development;

test.beforeAll(() => {
  production = introspectConfig(undefined);
  development = introspectConfig('development');
});

test('targets iOS and Android only', () => {
  expect(production.config.platforms).toEqual(['ios', 'android']);
});

test('requests only the camera permission on Android by default', () => {
  expect(listPermissions(production.manifest, { isBlocked: false })).toEqual(['CAMERA']);
});

test('blocks the network, the microphone and overlays by default', () => {
  expect(listPermissions(production.manifest, { isBlocked: true })).toEqual(
    expect.arrayContaining(['INTERNET', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']),
  );
});

test("blocks every permission in the installed modules' manifests except the camera", () => {
  const declaredPermissions = globSync(
    'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
  ).flatMap(
    (filePath) => readFileSync(filePath, 'utf8').match(/(?<=android\.permission\.)\w+/g) ?? [],
  );
  const blockedPermissions = listPermissions(production.manifest, { isBlocked: true });
  expect([...new Set(declaredPermissions).difference(new Set(blockedPermissions))]).toEqual([
    'CAMERA',
  ]);
});

test('excludes the app from Android cloud backup', () => {
  expect(production.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('disables over-the-air updates', () => {
  expect(production.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(production.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});

test('declares only camera and photo usage on iOS', () => {
  const usageKeys = Object.keys(production.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('translates every system string into Japanese', () => {
  for (const platform of ['ios', 'android']) {
    expect(Object.keys(readLocale('ja')[platform])).toEqual(
      Object.keys(readLocale('en')[platform]),
    );
  }
});

test('registers the embedded icon font on iOS', () => {
  expect(production.infoPlist.UIAppFonts).toEqual(['MaterialDesignIcons.ttf']);
});

test('lets the development variant reach Metro', () => {
  expect(listPermissions(development.manifest, { isBlocked: false })).toEqual([
    'CAMERA',
    'INTERNET',
  ]);
});

test('installs the development variant beside the production app', () => {
  expect(development.config.android.package).not.toBe(production.config.android.package);
  expect(development.config.ios.bundleIdentifier).not.toBe(production.config.ios.bundleIdentifier);
});

test('keeps the Android activity when the system font size changes', () => {
  const [activity] = production.manifest.application[0].activity;
  expect(activity.$['android:configChanges'].split('|')).toContain('fontScale');
});
