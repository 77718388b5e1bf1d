import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePairingQuery, useUnpairNoticeQuery } from '../../services/pairing/pairingQueries';
import { tones, type Tone } from '../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/dimensions';
import type { Pairing } from '../../utils/sync/syncStatus';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { describeUnpairNotice } from './describeUnpairNotice';
import { useSyncStatusDescription } from './useSyncStatusDescription';

function TeamUpLink({ icon, tone, title }: { icon: LucideIcon; tone: Tone; title: string }): ReactNode {
  const { foreground } = tones[tone];
  return (
    <Touchable
      aria-label={`Team Up: ${title}`}
      onPress={() => router.navigate('/team-up')}
      style={styles.link}
    >
      <Icon icon={icon} color={foreground} size={14} />
      <AppText variant="secondary" color={foreground} style={styles.text}>
        {title}
      </AppText>
    </Touchable>
  );
}

function PairedLink({ pairing }: { pairing: Pairing }): ReactNode {
  return <TeamUpLink {...useSyncStatusDescription(pairing)} />;
}

/** The sync status, or why the pairing ended. Renders nothing on a phone that was never paired. */
export function SyncStatusLabel(): ReactNode {
  const pairing = usePairingQuery();
  const notice = useUnpairNoticeQuery();
  if (pairing) return <PairedLink pairing={pairing} />;
  // Without a partner's name the pairing never synced, so the checklist has lost nothing.
  if (!notice?.partnerName) return null;
  return <TeamUpLink icon={Unlink} tone="warning" title={describeUnpairNotice(notice).title} />;
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target the layout height of one line.
  link: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
});
