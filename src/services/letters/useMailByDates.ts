import type { DatedItem } from '../../utils/calendar/datedItem';

/** One item per unsent letter that has a mail-by date. */
export function useMailByDates(): DatedItem[] {
  return [];
}
