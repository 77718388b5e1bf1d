import type { WidgetTimeline } from '../../utils/widgets/buildWidgetTimeline';

export type HomeScreenWidget = {
  /** Replaces the previous timeline and redraws every placed widget. */
  updateTimeline(timeline: WidgetTimeline): Promise<void>;
};
