import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones } from '../../theme/colors';
import { spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createThemedStyles } from '../../theme/useTheme';
import { CATEGORY_LABELS } from '../../utils/budget/expense';
import type { CurrencySummary } from '../../utils/budget/summarizeBudget';
import { CURRENCY_NAMES } from '../../utils/money/currency';
import { formatMoney } from '../../utils/money/formatMoney';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { CATEGORY_APPEARANCE } from './categoryAppearance';

type SummaryProps = { summary: CurrencySummary };

function CapProgress({ summary: { currency, totalCents, capCents } }: SummaryProps): ReactNode {
  if (capCents === null) return null;
  const isOverCap = totalCents > capCents;
  const differenceText = formatMoney(Math.abs(capCents - totalCents), currency);
  return (
    <>
      <ProgressBar
        label={`Share of the cap in ${CURRENCY_NAMES[currency]}`}
        fraction={totalCents / capCents}
        color={isOverCap ? 'danger' : 'primary'}
      />
      <AppText variant="secondaryStrong" color={isOverCap ? 'danger' : 'textMuted'}>
        {differenceText} {isOverCap ? 'over' : 'left of'} your {formatMoney(capCents, currency)} cap
      </AppText>
    </>
  );
}

function CategoryChart({ summary }: SummaryProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (summary.categoryTotals.length === 0) return null;
  return (
    <View style={styles.chart}>
      {summary.categoryTotals.map(({ category, totalCents }) => {
        const { icon, tone } = CATEGORY_APPEARANCE[category];
        const amountText = formatMoney(totalCents, summary.currency);
        return (
          <View key={category} style={styles.category}>
            {!isLargeText && <IconTile icon={icon} tone={tone} size={32} />}
            <View style={styles.categoryBody}>
              <View aria-hidden style={styles.row}>
                <AppText variant="label">{CATEGORY_LABELS[category]}</AppText>
                <AppText variant="label" isTabular>
                  {amountText}
                </AppText>
              </View>
              <ProgressBar
                label={`${CATEGORY_LABELS[category]} total ${amountText}`}
                fraction={totalCents / summary.totalCents}
                color={tones[tone].foreground}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}

export function CurrencySummaryCard({ summary }: SummaryProps): ReactNode {
  const styles = useStyles();
  const { currency, totalCents, capCents } = summary;
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.total}>
          <AppText variant="secondaryStrong" color="textMuted">
            Spent in {CURRENCY_NAMES[currency]}
          </AppText>
          <AppText variant="figure">{formatMoney(totalCents, currency)}</AppText>
        </View>
        <Button
          label={capCents === null ? 'Set a cap' : 'Edit cap'}
          variant="text"
          onPress={() => router.navigate('/forms/spending-cap')}
          style={styles.capButton}
        />
      </View>
      <CapProgress summary={summary} />
      <CategoryChart summary={summary} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  total: { flexShrink: 1 },
  capButton: { paddingHorizontal: 0 },
  chart: {
    gap: spacing.md,
    marginTop: spacing.xs,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  category: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  categoryBody: { flex: 1, gap: spacing.xs },
}));
