import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MoneyScreen } from '../../../src/components/money/MoneyScreen';

export default function MoneyRoute(): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return <MoneyScreen section={section === 'receipts' ? 'receipts' : 'budget'} />;
}
