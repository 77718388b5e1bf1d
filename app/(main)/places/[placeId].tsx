import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlaceDetailScreen } from '../../../src/components/places/PlaceDetailScreen';

export default function PlaceDetailRoute(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return <PlaceDetailScreen placeId={placeId} />;
}
