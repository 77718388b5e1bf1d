import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { WidgetTimeline } from '../../../utils/widgets/buildWidgetTimeline';
import { readWidgetTimeline, type WidgetTaskDependencies } from '../../widgets/readWidgetTimeline';
import { AndroidWidgetLayout } from './AndroidWidgetLayout';

// The names must match plugins/withWidgets.js.
const WIDGET_NAMES = ['CountdownSmall', 'CountdownMedium'];

/** Android stores no timeline. The periodic headless task advances the widget by building a new one. */
function renderCurrentEntry(
  [{ content }]: WidgetTimeline,
  { width, height }: WidgetInfo,
): WidgetRepresentation {
  const layoutProps = { content, width, height };
  return {
    light: <AndroidWidgetLayout {...layoutProps} colorScheme="light" />,
    dark: <AndroidWidgetLayout {...layoutProps} colorScheme="dark" />,
  };
}

export async function updateTimeline(timeline: WidgetTimeline): Promise<void> {
  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (widgetInfo) => renderCurrentEntry(timeline, widgetInfo),
    });
  }
}

export function registerTask(dependencies: WidgetTaskDependencies): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(renderCurrentEntry(readWidgetTimeline(dependencies), widgetInfo));
  });
}
