import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import { useUserPositionQuery } from '../../services/places/positionQueries';
import type { Place } from '../../utils/content/placeSchema';
import { formatPhoneNumber } from '../../utils/emergency/formatPhoneNumber';
import { describeDistance } from '../../utils/places/distance';
import { joinDetails } from '../../utils/text/joinDetails';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { useOpeningStatus } from './useOpeningStatus';

type PlaceFactsProps = { place: Place; onDial: (phone: string) => void };

const PIN_NOTES: Record<Place['pinAccuracy'], string | null> = {
  exact: null,
  site: 'Approximate pin: it marks the base, not a building or gate.',
  town: 'Approximate pin: it marks the general area.',
};

function PhoneRow({ place, onDial }: PlaceFactsProps): ReactNode {
  const operator = useContent().contacts.find(({ isBaseOperator }) => isBaseOperator);
  const { phone } = place;
  const dsnText = place.dsn && `From a base phone: DSN ${place.dsn}`;
  if (phone) {
    return (
      <ListRow
        icon={Phone}
        title={formatPhoneNumber(phone)}
        subtitle={dsnText}
        onPress={() => onDial(phone)}
      />
    );
  }
  if (place.onBase && operator) {
    return (
      <ListRow
        icon={Phone}
        title="Call the base operator"
        subtitle={dsnText ?? 'We have no direct number. Ask to be connected.'}
        onPress={() => onDial(operator.phone)}
      />
    );
  }
  return (
    <ListRow
      icon={Phone}
      tone="neutral"
      title="No number listed"
      subtitle="Your maps app may have the number and hours."
    />
  );
}

/** The opening status, location and phone number of a place. */
export function PlaceFacts({ place, onDial }: PlaceFactsProps): ReactNode {
  const status = useOpeningStatus(place);
  const userPosition = useUserPositionQuery();
  const locationLines = [place.building, (place.onBase || !place.address) && place.area, place.address];
  return (
    <RowGroup>
      <ListRow
        icon={Clock}
        tone={status.tone}
        title={status.title}
        subtitle={place.hours ? status.detail : place.hoursNote}
      />
      <ListRow
        icon={MapPin}
        tone="neutral"
        title={locationLines.filter(Boolean).join(', ')}
        subtitle={joinDetails([
          userPosition && describeDistance(place, userPosition),
          PIN_NOTES[place.pinAccuracy],
        ])}
      />
      <PhoneRow place={place} onDial={onDial} />
    </RowGroup>
  );
}
