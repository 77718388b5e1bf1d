import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ClaimScreen } from '../../../../../src/components/claims/ClaimScreen';

export default function ClaimRoute(): ReactNode {
  const { stayId, claimNumber } = useLocalSearchParams<{ stayId: string; claimNumber: string }>();
  return <ClaimScreen stayId={stayId} claimNumber={Number(claimNumber)} />;
}
