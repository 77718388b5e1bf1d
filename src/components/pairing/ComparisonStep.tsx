import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { formatInTwoGroups } from '../../utils/sync/pairingCode';
import type { Side } from '../../utils/sync/syncMessage';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { PairingStep } from './PairingStep';

type ComparisonStepProps = {
  side: Side;
  comparisonNumber: string;
  onConfirm: () => void;
  onReject: () => void;
};

const MOVE_DETAILS_NOTES: Record<Side, string> = {
  host: 'Both phones will use your move details. Tasks checked off on either phone are combined.',
  joiner: 'This phone will use your partner’s move details. Tasks checked off on either phone are combined.',
};

export function ComparisonStep({
  side,
  comparisonNumber,
  onConfirm,
  onReject,
}: ComparisonStepProps): ReactNode {
  return (
    <PairingStep
      title="Does your partner’s phone show this number?"
      footer={
        <>
          <Button label="Yes, it matches" onPress={onConfirm} />
          <Button label="No, it doesn’t" variant="text" onPress={onReject} />
        </>
      }
    >
      <Card style={styles.card}>
        <IconTile icon={ShieldCheck} size={48} />
        <AppText variant="countdown" isCentered isTabular>
          {formatInTwoGroups(comparisonNumber)}
        </AppText>
        <AppText color="textMuted" isCentered style={styles.explanation}>
          Look at their screen, or have them read it out. A match means no one else is in between.
        </AppText>
      </Card>
      <Banner icon={Info} tone="primary" message={MOVE_DETAILS_NOTES[side]} />
    </PairingStep>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.xxl,
    borderRadius: radii.hero,
  },
  explanation: { paddingHorizontal: spacing.xl },
});
