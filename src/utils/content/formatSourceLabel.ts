import { formatDateWithYear, formatMonth } from '../calendar/formatDate';
import type { Source } from './sourceSchema';

function formatSourceDate(date: string | undefined): string {
  if (date === undefined) return 'undated';
  if (date.length === 'yyyy'.length) return date;
  return date.length === 'yyyy-MM'.length ? formatMonth(`${date}-01`) : formatDateWithYear(date);
}

export function formatSourceLabel(source: Source): string {
  return `${source.publisher}, “${source.title}” (${formatSourceDate(source.date)})`;
}
