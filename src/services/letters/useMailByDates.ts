import { useMemo } from 'react';
import type { DatedItem } from '../../utils/calendar/datedItem';
import { useLetterSummaries } from './letterQueries';

/** One item per unsent letter that has a mail-by date. The array changes only with the letters or the day. */
export function useMailByDates(): DatedItem[] {
  const summaries = useLetterSummaries();
  return useMemo(
    () =>
      summaries.flatMap(({ letter: { id }, title, schedule }) =>
        schedule
          ? { id, date: schedule.mailByDate, title: `Mail your letter: ${title}`, route: `/letters/${id}` }
          : [],
      ),
    [summaries],
  );
}
