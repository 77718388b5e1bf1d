import type { Clock } from '../../src/services/device/clock';
import type { HomeScreenWidget } from '../../src/services/device/homeScreenWidget';
import type { WidgetTimeline } from '../../src/utils/widgets/buildWidgetTimeline';
import type { WidgetContent } from '../../src/utils/widgets/widgetContent';

export type FakeHomeScreenWidget = HomeScreenWidget & {
  timeline: WidgetTimeline | null;
  /** Selects the entry for the clock's time, as WidgetKit does. */
  getVisibleContent(): WidgetContent | undefined;
};

export function createFakeHomeScreenWidget(clock: Clock): FakeHomeScreenWidget {
  return {
    timeline: null,
    async updateTimeline(timeline) {
      this.timeline = timeline;
    },
    getVisibleContent() {
      return this.timeline?.findLast((entry) => entry.timestampMs <= clock.getTimestampMs())?.content;
    },
  };
}
