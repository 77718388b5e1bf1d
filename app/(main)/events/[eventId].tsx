import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventDetailScreen } from '../../../src/components/events/EventDetailScreen';

export default function EventDetailRoute(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventDetailScreen eventId={eventId} />;
}
