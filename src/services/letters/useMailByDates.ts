import { useMemo } from 'react';
import type { DatedItem } from '../../utils/calendar/datedItem';
import { listMailByDates } from '../../utils/letters/listMailByDates';
import { useLetterSummaries } from './letterQueries';

/** The array keeps its identity until the letters, the content or the date change. */
export function useMailByDates(): DatedItem[] {
  const summaries = useLetterSummaries();
  return useMemo(() => listMailByDates(summaries), [summaries]);
}
