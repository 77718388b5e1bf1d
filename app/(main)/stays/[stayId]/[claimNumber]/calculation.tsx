import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CalculationScreen } from '../../../../../src/components/claims/CalculationScreen';

export default function CalculationRoute(): ReactNode {
  const { stayId, claimNumber } = useLocalSearchParams<{ stayId: string; claimNumber: string }>();
  return <CalculationScreen stayId={stayId} claimNumber={Number(claimNumber)} />;
}
