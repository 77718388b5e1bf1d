import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import easConfig from '../../eas.json';
import packageJson from '../../package.json';

const RELEASE_VARIABLES = {
  ...easConfig.build.production.env,
  EXPO_PUBLIC_RELAY_URL: 'https://relay.example',
};

/** Runs every config plugin without writing the native projects. */
function runExpoConfig(variables) {
  return spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...variables,
      },
    },
  );
}

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  return Object.keys(packageJson.dependencies)
    .filter((name) => !packageJson.expo.autolinking.android.exclude.includes(name))
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

let config;
let infoPlist;
let entitlements;
let androidManifest;

beforeAll(() => {
  config = JSON.parse(runExpoConfig({ ...RELEASE_VARIABLES, GOOGLE_MAPS_ANDROID_KEY: 'test-key' }).stdout);
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  androidManifest = config._internal.modResults.android.manifest.manifest;
});

test('iOS asks only for the camera, photos and location, each with a plain purpose', () => {
  const purposes = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(purposes)).toEqual({
    NSCameraUsageDescription: 'Takes photos of your receipts and scans your partner’s Team Up code.',
    NSPhotoLibraryUsageDescription: 'Adds a photo you choose to a receipt. The photo stays on this phone.',
    NSLocationWhenInUseUsageDescription:
      'Shows where you are on the map and sorts places by distance. The app doesn’t save your location.',
    NSMotionUsageDescription: 'Hallo K-Town doesn’t ask for or use your motion activity.',
    // A build phase of expo-dev-launcher removes this key from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('the only iOS entitlement is the widget’s app group', () => {
  expect(entitlements).toEqual({ 'com.apple.security.application-groups': ['group.app.halloktown'] });
});

test.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
  'iOS does not set %s',
  (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  },
);

test('Android has only the needed permissions', () => {
  const attributes = androidManifest['uses-permission'].map(({ $ }) => $);
  const permissions = new Set([
    ...attributes.map((item) => item['android:name']),
    ...listLibraryPermissions(),
  ]);
  for (const item of attributes)
    if (item['tools:node'] === 'remove') permissions.delete(item['android:name']);

  expect([...permissions].toSorted()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE', // expo-image-picker requires it for the camera up to Android 9.
  ]);
});

test('Android excludes the app from cloud backup and device transfer', () => {
  expect(androidManifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the app learns which platform has a map key', () => {
  expect(config.extra.hasGoogleMapsKey).toEqual({ ios: false, android: true });
});

test.each(['preview', 'production'])(
  'a %s build without a relay address fails and names the variable',
  (profileName) => {
    const { status, stderr } = runExpoConfig(easConfig.build[profileName].env);

    expect(status).toBe(1);
    expect(stderr).toContain('A release build requires an https:// URL in EXPO_PUBLIC_RELAY_URL');
  },
);
