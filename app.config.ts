import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hallo K-Town',
  slug: 'hallo-k-town',
  version: '1.0.0',
  scheme: 'halloktown',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.halloktown' },
  android: { package: 'app.halloktown' },
  plugins: [
    './plugins/withoutPushEntitlement.js',
    'expo-router',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1B5E45' }],
    'expo-sqlite',
    'expo-font',
    '@react-native-community/datetimepicker',
    './plugins/withWidgets.js',
  ],
};

export default config;
