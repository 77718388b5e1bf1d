import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { tones } from '../../theme/colors';
import type { Place } from '../../utils/content/placeSchema';
import { describeDistance, type Coordinates } from '../../utils/places/distance';
import { joinDetails } from '../../utils/text/joinDetails';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { PLACE_CATEGORY_STYLES } from './placeCategories';
import { useOpeningStatus } from './useOpeningStatus';

type PlaceRowProps = { place: Place; userPosition?: Coordinates | null };

export const PlaceRow = memo(function PlaceRow({ place, userPosition }: PlaceRowProps): ReactNode {
  const { icon, tone } = PLACE_CATEGORY_STYLES[place.category];
  const status = useOpeningStatus(place);
  const hasStatus = status.state !== 'unknown' || place.phone !== undefined;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={place.name}
      subtitle={
        <>
          {joinDetails([place.area, userPosition && describeDistance(place, userPosition)])}
          {hasStatus && ' · '}
          {hasStatus && (
            <AppText
              variant={status.tone === 'neutral' ? 'secondary' : 'secondaryStrong'}
              color={tones[status.tone].foreground}
            >
              {status.summary}
            </AppText>
          )}
        </>
      }
      onPress={() => router.navigate(`/places/${place.id}`)}
    />
  );
});
