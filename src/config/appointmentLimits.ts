export const MAX_APPOINTMENT_TITLE_LENGTH = 120;
export const MAX_APPOINTMENT_PLACE_LENGTH = 200;

/** An appointment has no end time; it is exported, and counts as upcoming, for this long after its start. */
export const APPOINTMENT_DURATION_MINUTES = 60;

export const HOME_APPOINTMENT_COUNT = 2;
