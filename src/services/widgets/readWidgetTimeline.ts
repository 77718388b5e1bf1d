import { buildWidgetTimeline, type WidgetTimeline } from '../../utils/widgets/buildWidgetTimeline';
import { readChecklist } from '../checklist/checklistRepository';
import { readContent } from '../content/contentRepository';
import { migrateDatabase } from '../database/migrateDatabase';
import type { Dependencies } from '../dependencies';

export type WidgetTaskDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** For Android's headless task, which has no query client and can be the first code to run after an update. */
export function readWidgetTimeline({ database, clock }: WidgetTaskDependencies): WidgetTimeline {
  const isDatabaseReady = migrateDatabase(database) === 'ready';
  const checklist = isDatabaseReady ? readChecklist(database, readContent(database)) : null;
  return buildWidgetTimeline(checklist, clock.getTimestampMs(), clock);
}
