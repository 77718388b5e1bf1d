import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../../theme/dimensions';
import type { Place } from '../../utils/content/placeSchema';
import { buildMapsUrl, getMapsTarget } from '../../utils/places/mapsLink';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { useOpenLink } from '../ui/useOpenLink';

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
              trailing={<IconTile icon={Navigation} size={MIN_TOUCH_SIZE} style={styles.directionsIcon} />}
              onPress={() => openLink(buildMapsUrl(getMapsTarget(hospital, places), Platform.OS))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ directionsIcon: { borderRadius: radii.full } });
