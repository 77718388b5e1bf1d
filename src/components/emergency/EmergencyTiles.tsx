import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import type { Contact } from '../../utils/content/emergencySchema';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useDialer } from './useDialer';

const SERVICES = ['ambulance', 'police'] as const;

export function EmergencyTiles({ contacts }: { contacts: readonly Contact[] }): ReactNode {
  const styles = useStyles();
  const { dialNumber, fallbackDialog } = useDialer();
  return (
    <View style={styles.row}>
      {SERVICES.map((service) => {
        const contact = contacts.find(({ highlight }) => highlight === service);
        return (
          contact && (
            <Touchable
              key={service}
              aria-label={`Call ${contact.phone}, ${contact.label}. ${contact.whenToCall}`}
              onPress={() => dialNumber(contact.phone)}
              style={[styles.tile, styles[service]]}
            >
              <View style={styles.numberRow}>
                <AppText variant="countdown" color="onHero">
                  {contact.phone}
                </AppText>
                <View style={styles.callIcon}>
                  <Icon icon={Phone} color="onHero" size={18} />
                </View>
              </View>
              <AppText variant="bodyStrong" color="onHero">
                {contact.label}
              </AppText>
              <AppText variant="secondary" color="onHero">
                {contact.whenToCall}
              </AppText>
            </Touchable>
          )
        );
      })}
      {fallbackDialog}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: 156,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderRadius: radii.hero,
  },
  ambulance: { backgroundColor: colors.ambulance },
  police: { backgroundColor: colors.police },
  numberRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  callIcon: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.heroTrack },
}));
