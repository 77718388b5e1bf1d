import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDatabaseStatus } from '../../services/database/useDatabaseStatus';
import { homeAddressPreference } from '../../services/preferences/homeAddressPreference';
import { usePreferenceQuery } from '../../services/preferences/preferenceQueries';
import { spacing } from '../../theme/dimensions';
import type { EmergencyPhrase } from '../../utils/content/emergencySchema';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

function openAddressForm(): void {
  router.navigate('/forms/home-address');
}

function HomeAddressRow(): ReactNode {
  const address = usePreferenceQuery(homeAddressPreference);
  if (!address) {
    return (
      <ListRow
        icon={House}
        title="Add your address"
        subtitle="So you can read it out when it counts"
        onPress={openAddressForm}
      />
    );
  }
  const townLine = `${address.postalCode} ${address.city}`;
  return (
    <ListRow
      icon={House}
      title={`${address.street}\n${townLine}`}
      accessibilityLabel={`Edit your address, ${address.street}, ${townLine}`}
      trailing={<Icon icon={Pencil} color="control" size={18} />}
      onPress={openAddressForm}
    />
  );
}

export function PhraseCard({ phrases }: { phrases: readonly EmergencyPhrase[] }): ReactNode {
  const isDatabaseReady = useDatabaseStatus() === 'ready';
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section
      title="Say this"
      action={{
        label: isExpanded ? 'Fewer phrases' : 'More phrases',
        onPress: () => setIsExpanded(!isExpanded),
      }}
    >
      <RowGroup>
        {(isExpanded ? phrases : phrases.slice(0, 1)).map(({ german, pronunciation, english }) => (
          <View key={german} style={styles.phrase}>
            <AppText variant="secondaryStrong" color="textMuted">
              {english}
            </AppText>
            <AppText variant="sectionTitle" accessibilityLanguage="de-DE">
              {german}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {pronunciation}
            </AppText>
          </View>
        ))}
        {isDatabaseReady && <HomeAddressRow />}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ phrase: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
