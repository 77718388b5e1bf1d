import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GlossaryScreen } from '../../src/components/glossary/GlossaryScreen';

export default function GlossaryRoute(): ReactNode {
  const { query } = useLocalSearchParams();
  return <GlossaryScreen initialQuery={query?.toString()} />;
}
