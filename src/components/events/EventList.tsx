import { router } from 'expo-router';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Music from 'lucide-react-native/icons/music';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../services/content/contentQueries';
import { useToday } from '../../services/time/useClockValue';
import { spacing } from '../../theme/dimensions';
import type { IsoDate } from '../../utils/calendar/isoDate';
import type { CommunityEvent } from '../../utils/content/eventSchema';
import { describeEventDate, getNextEventDate, groupUpcomingEvents } from '../../utils/events/eventDates';
import { PlaceRow } from '../places/PlaceRow';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { DateRow } from '../ui/DateRow';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';

function EventRow({ event, today }: { event: CommunityEvent; today: IsoDate }): ReactNode {
  return (
    <DateRow
      date={event.season ? null : getNextEventDate(event, today)}
      tone={event.season ? 'neutral' : 'accent'}
      title={event.title}
      onPress={() => router.navigate(`/events/${event.id}`)}
    >
      <AppText variant="secondaryStrong" color="textMuted">
        {describeEventDate(event)}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {event.place}
      </AppText>
    </DateRow>
  );
}

function WeeklyEvents(): ReactNode {
  const places = useContent().places.filter(({ isWeeklyEvent }) => isWeeklyEvent);
  if (places.length === 0) return null;
  return (
    <Section title="Every week">
      <RowGroup>
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function EventList(): ReactNode {
  const { events } = useContent();
  const today = useToday();
  return (
    <CardList
      sections={[...groupUpcomingEvents(events, today)].map(([title, items]) => ({ title, items }))}
      getKey={(event) => event.id}
      renderRow={(event) => <EventRow event={event} today={today} />}
      initialCellCount={6}
      header={
        <View style={styles.header}>
          <WeeklyEvents />
        </View>
      }
      emptyState={
        <EmptyState
          icons={[Music, FerrisWheel, Ticket]}
          title="No upcoming events"
          message="New dates arrive with content updates."
          action={{ label: 'Open Settings', onPress: () => router.navigate('/settings') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
