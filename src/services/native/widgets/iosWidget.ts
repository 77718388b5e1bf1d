import { createWidget } from 'expo-widgets';
import { widgetTheme } from '../../../theme/widgetTheme';
import type { WidgetTimeline } from '../../../utils/widgets/buildWidgetTimeline';
import { IosWidgetLayout } from './IosWidgetLayout';

// The name must match plugins/withWidgets.js.
const widget = createWidget('Countdown', IosWidgetLayout);

export function updateTimeline(timeline: WidgetTimeline): void {
  widget.updateTimeline(
    timeline.map(({ timestampMs, content }) => ({
      date: new Date(timestampMs),
      props: { content, theme: widgetTheme },
    })),
  );
}
