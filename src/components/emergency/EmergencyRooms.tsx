import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Place } from '../../utils/content/placeSchema';
import { buildMapsUrl, getMapsTarget } from '../../utils/places/mapsLink';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { useOpenLink } from '../ui/useOpenLink';
import { RowActionIcon } from './RowActionIcon';

/** Lists the `places` that have an `emergencyRoomNote`. A tap opens the maps app. */
export function EmergencyRooms({ places }: { places: readonly Place[] }): ReactNode {
  const openLink = useOpenLink();
  const hospitals = places.filter(({ emergencyRoomNote }) => emergencyRoomNote !== undefined);
  if (hospitals.length === 0) return null;
  return (
    <Section title="Emergency rooms">
      <RowGroup>
        {hospitals.map((hospital) => {
          const location = hospital.address ?? hospital.area;
          return (
            <ListRow
              key={hospital.id}
              title={hospital.name}
              accessibilityLabel={`Directions to ${hospital.name}, ${location}. ${hospital.emergencyRoomNote}`}
              subtitle={
                <>
                  <AppText variant="secondaryStrong">{location}</AppText>
                  {`\n${hospital.emergencyRoomNote}`}
                </>
              }
              trailing={<RowActionIcon icon={Navigation} />}
              onPress={() => openLink(buildMapsUrl(getMapsTarget(hospital, places), Platform.OS))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
