import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { spendingCapsPreference } from '../../services/budget/budgetPreferences';
import { useBudgetItems } from '../../services/budget/useBudgetItems';
import { usePreferenceQuery } from '../../services/preferences/preferenceQueries';
import type { BudgetItem } from '../../utils/budget/budgetItems';
import { CATEGORY_LABELS } from '../../utils/budget/expense';
import { summarizeBudget } from '../../utils/budget/summarizeBudget';
import { groupItems } from '../../utils/collections/groupItems';
import { formatMoney } from '../../utils/money/formatMoney';
import { joinDetails } from '../../utils/text/joinDetails';
import { AmountText } from '../money/AmountText';
import { DayList } from '../money/DayList';
import { ListRow } from '../ui/ListRow';
import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { CurrencySummaryCard } from './CurrencySummaryCard';
import { IncludeReceiptsSwitch } from './IncludeReceiptsSwitch';

function renderBudgetRow({ id, source, category, note, amountCents, currency }: BudgetItem): ReactNode {
  const formRoute =
    source === 'receipt' ? `/forms/receipt?receiptId=${id}` : `/forms/expense?expenseId=${id}`;
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[category]}
      title={CATEGORY_LABELS[category]}
      subtitle={joinDetails([note, source === 'receipt' && 'Receipt'])}
      value={<AmountText>{formatMoney(amountCents, currency)}</AmountText>}
      trailing={null}
      onPress={() => router.navigate(formRoute)}
    />
  );
}

export function BudgetList(): ReactNode {
  const items = useBudgetItems();
  const caps = usePreferenceQuery(spendingCapsPreference);
  const days = useMemo(() => [...groupItems(items, ({ date }) => date)], [items]);
  const summaries = useMemo(() => summarizeBudget(items, caps), [items, caps]);
  return (
    <DayList
      days={days}
      header={
        <>
          {summaries.map((summary) => (
            <CurrencySummaryCard key={summary.currency} summary={summary} />
          ))}
          <IncludeReceiptsSwitch />
        </>
      }
      getKey={({ id }) => id}
      renderRow={renderBudgetRow}
    />
  );
}
