import { buildWidgetTimeline, type WidgetTimeline } from '../../utils/widgets/buildWidgetTimeline';
import { readChecklist } from '../checklist/checklistRepository';
import { readContent } from '../content/contentRepository';
import { openDatabase } from '../database/openDatabase';
import type { Dependencies } from '../dependencies';

export type WidgetTaskDependencies = Pick<Dependencies, 'clock' | 'database' | 'fileStore'>;

/** For Android's headless task, which has no query client and can be the first code to run after an update. */
export function readWidgetTimeline({ clock, database, fileStore }: WidgetTaskDependencies): WidgetTimeline {
  const isDatabaseReady = openDatabase({ database, fileStore }) === 'ready';
  const checklist = isDatabaseReady ? readChecklist(database, readContent(database)) : null;
  return buildWidgetTimeline(checklist, clock.getTimestampMs(), clock);
}
