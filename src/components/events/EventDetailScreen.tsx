import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import { useToday } from '../../services/time/useClockValue';
import { describeEventDate, getNextEventDate, getStartTime } from '../../utils/events/eventDates';
import { SaveEventButton } from '../appointments/SaveEventButton';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { DetailHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { Screen } from '../ui/Screen';
import { SourceNote } from '../ui/SourceNote';

export function EventDetailScreen({ eventId }: { eventId: string }): ReactNode {
  const event = useContent().events.find(({ id }) => id === eventId);
  const today = useToday();
  if (!event)
    return (
      <NotFoundScreen
        title="That event isn’t listed"
        message="Its date may have changed, or the link is out of date."
      />
    );

  const { title, place, placeId } = event;
  const hasEnded = event.end < today;
  const saveButton = event.season ? (
    <Button
      label="Add it with your own date"
      onPress={() => router.navigate({ pathname: '/forms/appointment', params: { title, placeId } })}
    />
  ) : (
    <SaveEventButton
      eventId={event.id}
      title={event.isConfirmed ? title : `${title} (expected)`}
      date={getNextEventDate(event, today)}
      time={getStartTime(event)}
      place={place}
    />
  );
  return (
    <Screen header={<DetailHeader />} footer={!hasEnded && saveButton}>
      <BadgeRow>
        <Badge tone="accent" icon={Ticket} label={hasEnded ? 'Past event' : 'Event'} />
      </BadgeRow>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText>{event.description}</AppText>
      <RowGroup>
        <ListRow icon={CalendarDays} tone="accent" title={describeEventDate(event, today)} />
        <ListRow
          icon={MapPin}
          tone="neutral"
          title={place}
          onPress={placeId ? () => router.navigate(`/places/${placeId}`) : undefined}
        />
      </RowGroup>
      {!event.isConfirmed && (
        <Banner
          icon={Info}
          title={event.season ? 'The date changes from year to year.' : 'This date is based on past years.'}
          message="Check with the organizer before you make plans."
        />
      )}
      <SourceNote sourceIds={event.sourceIds} />
    </Screen>
  );
}
