import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WhichBinScreen } from '../../src/components/waste/WhichBinScreen';

export default function WhichBinRoute(): ReactNode {
  const { query } = useLocalSearchParams();
  return <WhichBinScreen initialQuery={query?.toString()} />;
}
