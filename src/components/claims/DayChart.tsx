import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { formatShortDate } from '../../utils/calendar/formatDate';
import { BARS_PER_ROW, type DayBar } from '../../utils/claims/dayBars';
import { sumByCurrency } from '../../utils/money/currency';
import { formatTotals } from '../../utils/money/formatMoney';
import { joinDetails } from '../../utils/text/joinDetails';
import { AppText } from '../ui/AppText';

const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 5;
const MISSING_BAR_HEIGHT = 44;

type DayChartProps = { rows: DayBar[][] };

function describeBar({ day, excessFraction }: DayBar): string {
  return joinDetails([
    formatShortDate(day.date),
    day.isUpcoming ? 'upcoming' : formatTotals(sumByCurrency(day.entries)),
    day.isLodgingMissing && 'no lodging',
    excessFraction > 0 && 'over the ceiling',
  ]);
}

function Bar({ bar: { day, heightFraction, excessFraction } }: { bar: DayBar }): ReactNode {
  const styles = useStyles();
  if (day.isLodgingMissing)
    return <View style={[styles.bar, styles.missing, { height: MISSING_BAR_HEIGHT }]} />;
  const height = Math.max(MIN_BAR_HEIGHT, heightFraction * MAX_BAR_HEIGHT);
  return (
    <View style={[styles.bar, heightFraction > 0 ? styles.spent : styles.empty, { height }]}>
      {excessFraction > 0 && (
        <View
          style={[
            styles.excess,
            styles.ceilingLine,
            { height: Math.max(MIN_BAR_HEIGHT, excessFraction * height) },
          ]}
        />
      )}
    </View>
  );
}

export function DayChart({ rows }: DayChartProps): ReactNode {
  const styles = useStyles();
  return rows.map((bars, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {bars.map((bar) => (
        <View key={bar.day.date} accessible role="img" aria-label={describeBar(bar)} style={styles.column}>
          <Bar bar={bar} />
          <AppText variant="tabLabel" color="textMuted" isCentered>
            {Number(bar.day.date.slice(-2))}
          </AppText>
        </View>
      ))}
    </View>
  ));
}

export function DayChartLegend({ rows }: DayChartProps): ReactNode {
  const styles = useStyles();
  const bars = rows.flat();
  const legendItems = [
    { label: 'Spent', style: styles.spent, isUsed: bars.some((bar) => bar.heightFraction > 0) },
    { label: 'Over the ceiling', style: styles.excess, isUsed: bars.some((bar) => bar.excessFraction > 0) },
    { label: 'No lodging', style: styles.missing, isUsed: bars.some(({ day }) => day.isLodgingMissing) },
  ].filter(({ isUsed }) => isUsed);
  if (legendItems.length < 2) return null;
  return (
    <View aria-hidden style={styles.legend}>
      {legendItems.map(({ label, style }) => (
        <View key={label} style={styles.legendItem}>
          <View style={[styles.swatch, style]} />
          <AppText variant="secondary" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs / 2 },
  column: { width: `${100 / BARS_PER_ROW}%`, gap: spacing.xs, paddingHorizontal: spacing.xs / 2 },
  bar: { borderRadius: radii.badge, overflow: 'hidden' },
  spent: { backgroundColor: colors.primary },
  empty: { backgroundColor: colors.border },
  excess: { backgroundColor: colors.accent },
  ceilingLine: { borderBottomWidth: 2, borderColor: colors.surface },
  missing: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.bar },
}));
