import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SavedLetterScreen } from '../../../src/components/letters/SavedLetterScreen';

export default function SavedLetterRoute(): ReactNode {
  const { letterId } = useLocalSearchParams<{ letterId: string }>();
  return <SavedLetterScreen key={letterId} letterId={letterId} />;
}
