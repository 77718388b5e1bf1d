import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { Landscape } from '../illustrations/Landscape';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Screen } from '../ui/Screen';

const BENEFITS = [
  {
    icon: ListChecks,
    title: 'A plan for your status',
    description: 'In the right order, with the real deadlines.',
  },
  {
    icon: ShieldCheck,
    title: 'Your answers stay on this phone',
    description: 'No account, no tracking, no ads.',
  },
  { icon: WifiOff, title: 'Works the moment you land', description: 'No signal or German SIM needed.' },
];

export function WelcomeScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Screen
      presentation="fullBleed"
      footer={<Button label="Get started" onPress={() => router.navigate('/onboarding/phase')} />}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.picture, { paddingTop: insets.top + spacing.sm }]}>
        <Landscape height={256} />
        <Button
          label="Emergency"
          icon={Siren}
          variant="danger"
          style={styles.emergencyButton}
          onPress={() => router.navigate('/emergency')}
        />
      </View>
      <View style={styles.heading}>
        <AppText variant="label" color="primary">
          Hallo K-Town
        </AppText>
        <AppText role="heading" variant="title">
          Your Kaiserslautern move, step by step.
        </AppText>
      </View>
      {BENEFITS.map(({ icon, title, description }) => (
        <View key={title} style={styles.benefit}>
          <IconTile icon={icon} />
          <View style={styles.benefitText}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color="textMuted">
              {description}
            </AppText>
          </View>
        </View>
      ))}
      <AppText variant="secondary" color="textMuted">
        Independent and not affiliated with any government. Guidance is general: verify it with official
        sources. Opening the map loads tiles from Google.
      </AppText>
      <View style={styles.otherActions}>
        <Button label="Join my partner’s checklist" variant="text" onPress={() => router.navigate('/join')} />
        <Button label="Restore from a backup" variant="text" onPress={() => router.navigate('/restore')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    minHeight: 220,
    marginHorizontal: -SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
  },
  emergencyButton: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_SIZE, borderRadius: radii.full },
  heading: { gap: spacing.xs, marginTop: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
  otherActions: { marginBottom: -spacing.xl },
});
