import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../services/time/useClockValue';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { formatMediumDate } from '../../utils/calendar/formatDate';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { sumByCurrency, type Money } from '../../utils/money/currency';
import { formatTotals } from '../../utils/money/formatMoney';
import { CardCell } from '../ui/Card';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { SectionHeader } from '../ui/Section';

type Day<Item> = readonly [date: IsoDate, items: Item[]];
type Row<Item> =
  | { type: 'day'; date: IsoDate; items: Item[] }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean };

type DayListProps<Item> = {
  days: readonly Day<Item>[];
  header: ReactNode;
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
};

function listRows<Item>([date, items]: Day<Item>): Row<Item>[] {
  const itemRows = items.map((item, index): Row<Item> => ({
    type: 'item',
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: 'day', date, items }, ...itemRows];
}

/** A virtualized list of amounts by day, with each day's total per currency. */
export function DayList<Item extends Money>({
  days,
  header,
  getItemKey,
  renderItem,
}: DayListProps<Item>): ReactNode {
  const today = useToday();
  const rows = useMemo(() => days.flatMap(listRows), [days]);

  function renderRow({ item: row }: { item: Row<Item> }): ReactElement {
    if (row.type === 'item') {
      return (
        <CardCell isFirst={row.isFirst} isLast={row.isLast}>
          {renderItem(row.item)}
        </CardCell>
      );
    }
    return (
      <View style={styles.dayHeader}>
        <SectionHeader
          title={formatMediumDate(row.date, today)}
          detail={formatTotals(sumByCurrency(row.items))}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'day' ? row.date : getItemKey(row.item))}
      getItemType={(row) => row.type}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: spacing.md },
  dayHeader: { paddingTop: spacing.sm },
});
