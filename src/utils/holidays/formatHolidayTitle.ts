import type { Holiday } from '../content/holidaySchema';

export const HOLIDAY_LABELS: Record<Holiday['country'], string> = {
  DE: 'German holiday',
  US: 'US federal holiday',
};

/** The title of a warning about a date that falls on the holiday. */
export function formatHolidayTitle({ name, country }: Holiday): string {
  return `That’s ${name}, a ${HOLIDAY_LABELS[country]}.`;
}
