export const PAIRING_CODE_LIFETIME_MS = 600_000;
export const MAX_NICKNAME_LENGTH = 24;

export const RELAY_REQUEST_TIMEOUT_MS = 35_000;
export const MIN_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 60_000;
/** Bounds a Retry-After header, so that a wrong one cannot stop sync for long. */
export const MAX_RETRY_AFTER_MS = 3_600_000;

/** Two frames at 60 Hz, so that an edit is drawn before the table is hashed and encrypted. */
export const SEND_DELAY_MS = 32;
export const REPOST_INTERVAL_MS = 60_000;

/** After this many days without a message, Team Up reports that the partner is inactive. */
export const PARTNER_INACTIVITY_DAYS = 14;
