import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FollowUpScreen } from '../../../../src/components/letters/FollowUpScreen';

export default function FollowUpRoute(): ReactNode {
  const { letterId } = useLocalSearchParams<{ letterId: string }>();
  return <FollowUpScreen key={letterId} letterId={letterId} />;
}
