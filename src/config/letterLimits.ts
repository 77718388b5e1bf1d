/** Calendar days allowed for a letter in the German mail. */
export const MAIL_DAY_COUNT = 10;
export const FOLLOW_UP_DAY_COUNT = 14;
export const MAX_LINE_LENGTH = 100;
/** A DIN 5008 address has six lines, of which the name may take two. */
export const MAX_ADDRESS_LINE_COUNT = 4;
export const MAX_SIGNER_COUNT = 6;
export const HOME_LETTER_COUNT = 3;
