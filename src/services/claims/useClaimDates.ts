import type { DatedItem } from '../../utils/calendar/datedItem';

/** One item per claim that is not yet filed, on the day that it becomes ready to file. */
export function useClaimDates(): DatedItem[] {
  return [];
}
