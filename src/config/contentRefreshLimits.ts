/** The uncompressed size at which a download is abandoned. */
export const MAX_BUNDLE_BYTES = 4 * 1024 * 1024;
export const BUNDLE_DOWNLOAD_TIMEOUT_MS = 30_000;

export const AUTOMATIC_CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;
/** Keeps the automatic check out of the first seconds after launch or entering the foreground. */
export const AUTOMATIC_CHECK_DELAY_MS = 5000;
/** The minimum interval between checks caused by a synced entry for an unknown task template. */
export const MISSING_CONTENT_CHECK_INTERVAL_MS = 5 * 60 * 1000;
