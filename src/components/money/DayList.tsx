import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../services/time/useClockValue';
import { spacing } from '../../theme/dimensions';
import { formatMediumDate } from '../../utils/calendar/formatDate';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { sumByCurrency, type Money } from '../../utils/money/currency';
import { formatTotals } from '../../utils/money/formatMoney';
import { CardList } from '../ui/CardList';
import { SectionHeader } from '../ui/Section';

type Day<Item> = readonly [date: IsoDate, items: Item[]];

type DayListProps<Item> = {
  days: readonly Day<Item>[];
  header: ReactNode;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
};

type DayHeaderProps = { date: IsoDate; today: IsoDate; items: readonly Money[] };

function DayHeader({ date, today, items }: DayHeaderProps): ReactNode {
  return <SectionHeader title={formatMediumDate(date, today)} detail={formatTotals(sumByCurrency(items))} />;
}

/** A virtualized list of amounts by day, with each day's total per currency. */
export function DayList<Item extends Money>({
  days,
  header,
  getKey,
  renderRow,
}: DayListProps<Item>): ReactNode {
  const today = useToday();
  return (
    <CardList
      sections={days.map(([date, items]) => ({
        title: date,
        titleElement: <DayHeader date={date} today={today} items={items} />,
        items,
      }))}
      getKey={getKey}
      renderRow={renderRow}
      initialCellCount={7}
      header={<View style={styles.header}>{header}</View>}
      hasFloatingButton
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.sm } });
