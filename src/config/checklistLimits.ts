export const MAX_NOTES_LENGTH = 2000;
export const MAX_TASK_TITLE_LENGTH = 120;

/** Keeps the union of two phones' entry tables below the relay's envelope limit. */
export const MAX_ENTRY_TABLE_BYTES = 200 * 1024;

export const HOME_TASK_COUNT = 3;

/** Suggestions that passed before the plan started are rescheduled at this rate, within this many days. */
export const CATCH_UP_TASKS_PER_DAY = 2;
export const MAX_CATCH_UP_DAYS = 14;

/** From this many days before a deadline, it is shown with the days left. */
export const DEADLINE_WARNING_DAYS = 14;

/** From this many days after arrival, Home suggests the settled phase. */
export const SETTLED_PROMPT_DAYS = 60;
