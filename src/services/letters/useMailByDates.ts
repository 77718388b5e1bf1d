import { useMemo } from 'react';
import { listMailByDates, type MailByDate } from '../../utils/letters/listMailByDates';
import { useLetterSummaries } from './letterQueries';

/** The array keeps its identity until the letters, the content or the date change. */
export function useMailByDates(): MailByDate[] {
  const summaries = useLetterSummaries();
  return useMemo(() => listMailByDates(summaries), [summaries]);
}
