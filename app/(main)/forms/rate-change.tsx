import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import {
  RateChangeFormScreen,
  type RateChangeFormParameters,
} from '../../../src/components/claims/RateChangeFormScreen';

export default function RateChangeFormRoute(): ReactNode {
  const parameters = useLocalSearchParams<RateChangeFormParameters>();
  return <RateChangeFormScreen {...parameters} />;
}
