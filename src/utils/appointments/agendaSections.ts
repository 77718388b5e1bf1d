import { formatMonth } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import { groupItems } from '../collections/groupItems';
import type { Agenda, AgendaItem } from './buildAgenda';

type AgendaSection = { title: string; items: AgendaItem[] };

function groupByTitle(items: readonly AgendaItem[], getTitle: (item: AgendaItem) => string): AgendaSection[] {
  return [...groupItems(items, getTitle)].map(([title, sectionItems]) => ({ title, items: sectionItems }));
}

export function listUpcomingSections(
  { overdueItems, upcomingItems }: Agenda,
  today: IsoDate,
): AgendaSection[] {
  return [
    ...groupByTitle(overdueItems, () => 'Still open'),
    ...groupByTitle(upcomingItems, ({ date }) => (date === today ? 'Today' : formatMonth(date))),
  ];
}

export function listPastSections({ pastItems }: Agenda): AgendaSection[] {
  return groupByTitle(pastItems, ({ date }) => formatMonth(date));
}
