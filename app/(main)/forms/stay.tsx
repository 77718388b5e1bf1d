import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StayFormScreen, type StayFormParameters } from '../../../src/components/claims/StayFormScreen';

export default function StayFormRoute(): ReactNode {
  const parameters = useLocalSearchParams<StayFormParameters>();
  return <StayFormScreen {...parameters} />;
}
