// A 90-day stay holds at most 4,500 photos (10 receipts a day with 5 photos each): about 1.8 GB at 400 KB each.

/** Below 2^32, so the archive needs no ZIP64 records. */
export const MAX_BACKUP_BYTES = 4_000_000_000;
export const MAX_BACKUP_PHOTO_COUNT = 10_000;
/** Applies to each part that is read into memory as a whole: the manifest, the records and the ZIP directory. */
export const MAX_BACKUP_TEXT_BYTES = 10_000_000;

/** Receipts suggests another backup after this many new receipts, or after this many days with at least one. */
export const SUGGESTION_RECEIPT_COUNT = 10;
export const SUGGESTION_DAY_COUNT = 7;

/** On Android the receiving app can still be reading an exported file long after the share sheet has closed. */
export const TEMPORARY_FILE_MAX_AGE_MS = 24 * 60 * 60 * 1000;
