import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExploreScreen } from '../../../src/components/explore/ExploreScreen';

export default function ExploreRoute(): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return <ExploreScreen section={section === 'map' || section === 'events' ? section : 'directory'} />;
}
