import type { Agenda, AgendaItem } from '../../utils/appointments/buildAgenda';
import { formatMonth } from '../../utils/calendar/formatDate';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { groupItems } from '../../utils/collections/groupItems';

export type AgendaEntry =
  | { type: 'header'; key: string; title: string }
  | { type: 'item'; key: string; item: AgendaItem; isFirst: boolean; isLast: boolean };

function listSectionEntries(
  items: readonly AgendaItem[],
  getTitle: (item: AgendaItem) => string,
): AgendaEntry[] {
  return [...groupItems(items, getTitle)].flatMap(([title, sectionItems]) => [
    { type: 'header' as const, key: title, title },
    ...sectionItems.map((item, index) => ({
      type: 'item' as const,
      key: `${item.kind}/${item.id}`,
      item,
      isFirst: index === 0,
      isLast: index === sectionItems.length - 1,
    })),
  ]);
}

export function listUpcomingEntries({ overdueItems, upcomingItems }: Agenda, today: IsoDate): AgendaEntry[] {
  return [
    ...listSectionEntries(overdueItems, () => 'Still open'),
    ...listSectionEntries(upcomingItems, ({ date }) => (date === today ? 'Today' : formatMonth(date))),
  ];
}

export function listPastEntries({ pastItems }: Agenda): AgendaEntry[] {
  return listSectionEntries(pastItems, ({ date }) => formatMonth(date));
}
