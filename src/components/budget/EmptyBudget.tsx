import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { spendingCapsPreference } from '../../services/budget/budgetPreferences';
import { usePreferenceQuery } from '../../services/preferences/preferenceQueries';
import { useReceiptsQuery } from '../../services/receipts/receiptQueries';
import { formatTotals } from '../../utils/money/formatMoney';
import { EmptyState } from '../ui/EmptyState';
import { IncludeReceiptsSwitch } from './IncludeReceiptsSwitch';

export function EmptyBudget(): ReactNode {
  const hasReceipts = useReceiptsQuery().length > 0;
  const caps = usePreferenceQuery(spendingCapsPreference);
  const capLabel =
    caps.USD === null && caps.EUR === null
      ? 'Set a spending cap'
      : `Spending cap: ${formatTotals({ USD: caps.USD ?? 0, EUR: caps.EUR ?? 0 })}`;
  return (
    <>
      <EmptyState
        icons={[BedDouble, Wallet, Car]}
        title="The first weeks add up fast"
        message="Log the deposit, the rental car and that first commissary run, in euros or dollars."
        action={{ label: 'Add an expense', icon: Plus, onPress: () => router.navigate('/forms/expense') }}
        secondaryAction={{ label: capLabel, onPress: () => router.navigate('/forms/spending-cap') }}
      />
      {hasReceipts && <IncludeReceiptsSwitch />}
    </>
  );
}
