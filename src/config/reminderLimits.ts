/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_SCHEDULED_REMINDER_COUNT = 60;

/** Within this many days, every reminder except the daily one has the highest priority. */
export const NEAR_TERM_DAYS = 14;

export const DAILY_REMINDER_DAY_COUNT = 30;
export const DEADLINE_LEAD_DAYS = [14, 3, 0];
export const LETTER_LEAD_DAYS = [3, 0];

/** The time of a reminder for a date without a time: early enough to reach an office on that day. */
export const DATE_REMINDER_TIME = '09:00';

/** The delay of the reminder for a deadline that was entered after its first lead day. */
export const LATE_ENTRY_DELAY_MS = 10_000;

/** Android delivers an inexact alarm up to this long after its trigger time. */
export const MAX_DELIVERY_DELAY_MS = 3_600_000;
