const { withInfoPlist, withPlugins } = require('expo/config-plugins');

/** The shortest period that Android accepts. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const ANDROID_FONT_PATHS = [
  './node_modules/@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf',
  './node_modules/@expo-google-fonts/public-sans/500Medium/PublicSans_500Medium.ttf',
  './node_modules/@expo-google-fonts/public-sans/600SemiBold/PublicSans_600SemiBold.ttf',
];

// Each `name` must match its adapter in src/services/native/widgets.
const IOS_WIDGETS = [
  {
    name: 'Countdown',
    displayName: 'Countdown',
    description: 'The days to your move and your next tasks.',
    ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
  },
];

const ANDROID_WIDGET_DEFAULTS = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
};

const ANDROID_WIDGETS = [
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: 'CountdownSmall',
    label: 'Countdown',
    description: 'The days to your move and how many tasks are due.',
    minWidth: '110dp',
    targetCellWidth: 2,
    previewImage: './assets/widgets/small.png',
  },
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: 'CountdownMedium',
    label: 'Countdown and tasks',
    description: 'The days to your move and your next tasks.',
    minWidth: '250dp',
    targetCellWidth: 4,
    previewImage: './assets/widgets/medium.png',
  },
];

/** expo-widgets declares Live Activities unconditionally, and the app has none. */
function withoutLiveActivities(config) {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSSupportsLiveActivities;
    delete plistConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return plistConfig;
  });
}

module.exports = function withWidgets(config) {
  const { bundleIdentifier } = config.ios;
  return withPlugins(config, [
    withoutLiveActivities, // Mods run in reverse order, so this one runs after those of expo-widgets.
    [
      'expo-widgets',
      {
        bundleIdentifier: `${bundleIdentifier}.widgets`,
        groupIdentifier: `group.${bundleIdentifier}`,
        widgets: IOS_WIDGETS,
      },
    ],
    ['react-native-android-widget', { fonts: ANDROID_FONT_PATHS, widgets: ANDROID_WIDGETS }],
  ]);
};
