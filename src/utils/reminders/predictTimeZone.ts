import { DATE_REMINDER_TIME } from '../../config/reminderLimits';
import type { IsoDate } from '../calendar/isoDate';
import { convertToTimestampMs, germanTimeZone, type TimeZone, type WallClock } from '../calendar/wallClock';
import type { Move } from '../checklist/household';
import type { ReminderTrigger } from './reminder';

export type TimeZoneContext = { move: Move; today: IsoDate; phoneTimeZone: TimeZone };

/**
 * Returns the time zone that the phone is expected to be in on `date`: German time after an arrival that is
 * still ahead. Android alarms and iOS widget entries are fixed instants, which a closed app cannot move.
 */
export function predictTimeZone(date: IsoDate, { move, today, phoneTimeZone }: TimeZoneContext): TimeZone {
  const { phase, keyDate } = move;
  const isAfterFutureArrival = phase === 'incoming' && keyDate !== null && today < keyDate && keyDate < date;
  return isAfterFutureArrival ? germanTimeZone : phoneTimeZone;
}

export function createLocalTrigger(localTime: WallClock, context: TimeZoneContext): ReminderTrigger {
  return {
    localTime,
    timestampMs: convertToTimestampMs(localTime, predictTimeZone(localTime.date, context)),
  };
}

export function createDateTrigger(date: IsoDate, context: TimeZoneContext): ReminderTrigger {
  return createLocalTrigger({ date, time: DATE_REMINDER_TIME }, context);
}
