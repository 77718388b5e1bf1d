export const MAX_AMOUNT_CENTS = 10_000_000;
export const MAX_MONEY_NOTE_LENGTH = 200;
export const MAX_ENTRIES_PER_DAY = 10;
export const MAX_PHOTOS_PER_RECEIPT = 5;
export const MAX_NIGHT_COUNT = 180;
export const MAX_OCCUPANTS_PER_AGE_BAND = 12;

/** Dollars per euro. A value outside this range is a typing error. */
export const MIN_EXCHANGE_RATE = 0.5;
export const MAX_EXCHANGE_RATE = 2;

export const PHOTO_LONG_EDGE_PIXELS = 1600;
/** Largest first: about 220, 180 and 140 dpi for a photo that fills a quarter of an A4 page. */
export const PDF_PHOTO_LONG_EDGE_PIXELS = [1000, 800, 640];
/** The PDF renderer receives all photos in one string. Android base64-encodes it again and discards over 20 MiB. */
export const MAX_PDF_BASE64_LENGTH = 14_000_000;
