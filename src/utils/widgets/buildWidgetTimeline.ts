import { WIDGET_TIMELINE_DAY_COUNT } from '../../config/widgetConfig';
import { addCalendarDays, listConsecutiveDates } from '../calendar/isoDate';
import { convertToWallClock, type TimeZone } from '../calendar/wallClock';
import { createLocalTrigger } from '../reminders/predictTimeZone';
import {
  buildWidgetContent,
  EXPIRED_CONTENT,
  NOT_SET_UP_CONTENT,
  type WidgetChecklist,
  type WidgetContent,
} from './widgetContent';

/** `content` is shown from `timestampMs` until the next entry. */
type WidgetEntry = { timestampMs: number; content: WidgetContent };

/** Chronological; the first entry is the current one. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];

/**
 * Returns one entry for `nowMs` and one per following midnight. The last entry stays on screen indefinitely,
 * so it has no count that could become wrong. `checklist` is null before onboarding.
 */
export function buildWidgetTimeline(
  checklist: WidgetChecklist | null,
  nowMs: number,
  phoneTimeZone: TimeZone,
): WidgetTimeline {
  if (checklist === null) return [{ timestampMs: nowMs, content: NOT_SET_UP_CONTENT }];
  const today = convertToWallClock(nowMs, phoneTimeZone).date;
  const context = { move: checklist.household, today, phoneTimeZone };
  const futureDates = listConsecutiveDates(addCalendarDays(today, 1), WIDGET_TIMELINE_DAY_COUNT);
  return [
    { timestampMs: nowMs, content: buildWidgetContent(checklist, today) },
    ...futureDates.map((date) => ({
      timestampMs: createLocalTrigger({ date, time: '00:00' }, context).timestampMs,
      content: date === futureDates.at(-1) ? EXPIRED_CONTENT : buildWidgetContent(checklist, date),
    })),
  ];
}
