/* eslint-disable @typescript-eslint/no-require-imports --
   Each widget library throws on import where its native module is absent: on the other platform and in Expo Go. */
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import type { HomeScreenWidget } from '../device/homeScreenWidget';
import type { WidgetTaskDependencies } from '../widgets/readWidgetTimeline';
import type * as AndroidWidget from './widgets/androidWidget';
import type * as IosWidget from './widgets/iosWidget';

const loadAndroidWidget = (): typeof AndroidWidget =>
  require('./widgets/androidWidget') as typeof AndroidWidget;
const loadIosWidget = (): typeof IosWidget => require('./widgets/iosWidget') as typeof IosWidget;

export const nativeHomeScreenWidget: HomeScreenWidget = {
  async updateTimeline(timeline) {
    if (isRunningInExpoGo()) return;
    if (Platform.OS === 'ios') loadIosWidget().updateTimeline(timeline);
    else await loadAndroidWidget().updateTimeline(timeline);
  },
};

/** Must run while the entry point is evaluated: Android starts the headless task without mounting the app. */
export function registerAndroidWidgetTask(dependencies: WidgetTaskDependencies): void {
  if (Platform.OS === 'android' && !isRunningInExpoGo()) loadAndroidWidget().registerTask(dependencies);
}
