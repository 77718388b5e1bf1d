import 'tsx/cjs'; // Expo transpiles this file only. The hook loads the TypeScript modules below.
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { resolveRelayUrl } from './src/config/environment';
import { darkColors, lightColors } from './src/theme/colors';

const APPLICATION_ID = 'app.halloktown';

const CAMERA_PURPOSE = 'Takes photos of your receipts and scans your partner’s Team Up code.';
const PHOTOS_PURPOSE = 'Adds a photo you choose to a receipt. The photo stays on this phone.';
const LOCATION_PURPOSE =
  'Shows where you are on the map and sorts places by distance. The app doesn’t save your location.';
// expo-location links Core Motion, and App Store Connect rejects such a binary without this key (expo/expo#49319).
const MOTION_PURPOSE = 'Hallo K-Town doesn’t ask for or use your motion activity.';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

// eas.json sets BUILD_TYPE. A release build in Xcode or Gradle bundles through `expo export:embed`.
const isRelease =
  process.env.BUILD_TYPE === 'release' ||
  (process.env.NODE_ENV === 'production' && process.argv.includes('export:embed'));

// Throws, and so stops the build, if a release has no HTTPS relay address.
resolveRelayUrl({ configuredRelayUrl: process.env.EXPO_PUBLIC_RELAY_URL, isRelease });

/** The reason codes that the linked libraries declare, and 1C8F.1 for the widget's app group. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1', 'CA92.1'],
};

/** Declared by the project template, a library or its Maven dependencies, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a dependency of expo-notifications:
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Hallo K-Town',
  slug: 'hallo-k-town',
  version,
  scheme: 'halloktown',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([apiType, reasons]) => ({
        NSPrivacyAccessedAPIType: apiType,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: lightColors.hero,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutPushEntitlement.js',
    './plugins/withoutAndroidDataExtraction.js',
    'expo-router',
    'expo-sqlite',
    'expo-font',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: lightColors.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: darkColors.background },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColors.primary }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_PURPOSE, photosPermission: PHOTOS_PURPOSE, microphonePermission: false },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PURPOSE,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    './plugins/withWidgets.js',
  ],
  extra: {
    hasGoogleMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
  },
};

export default config;
