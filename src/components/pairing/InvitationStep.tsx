import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDependencies } from '../../services/dependencies';
import type { Invitation } from '../../services/pairing/handshake';
import { radii, SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { useTheme } from '../../theme/useTheme';
import { formatInTwoGroups, formatQrText } from '../../utils/sync/pairingCode';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { PairingStep } from './PairingStep';
import { ProgressNote } from './ProgressNote';
import { QrCode } from './QrCode';

const MAX_QR_SIZE = 228;
const CARD_PADDING = spacing.xxl;

function ExpiryCountdown({ expiresAtMs }: { expiresAtMs: number }): ReactNode {
  const { clock } = useDependencies();
  const [timestampMs, setTimestampMs] = useState(clock.getTimestampMs);
  useEffect(() => {
    const timer = setInterval(() => setTimestampMs(clock.getTimestampMs()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  const secondCount = Math.max(0, Math.ceil((expiresAtMs - timestampMs) / 1000));
  const timeText = `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
  return <ProgressNote text={`Waiting for the other phone · ${timeText} left`} />;
}

export function InvitationStep({ code, expiresAtMs }: Invitation): ReactNode {
  const { colors } = useTheme();
  const qrSize = Math.min(
    MAX_QR_SIZE,
    useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_PADDING + spacing.xs),
  );
  return (
    <PairingStep
      title={'One checklist,\ntwo phones'}
      message="On the other phone, tap “Join my partner’s checklist” and scan this code."
    >
      {/* Dark on white in both themes, because not every scanner reads an inverted code. */}
      <Card style={[styles.card, { backgroundColor: colors.paper }]}>
        <View accessible role="img" aria-label="QR code for your partner to scan" style={styles.qrCode}>
          <QrCode value={formatQrText(code)} size={qrSize} />
        </View>
        <AppText variant="secondary" color="onPaper" isCentered>
          No camera? Type this instead
        </AppText>
        <AppText variant="title" color="onPaper" selectable isCentered style={styles.code}>
          {formatInTwoGroups(code)}
        </AppText>
      </Card>
      <ExpiryCountdown expiresAtMs={expiresAtMs} />
      <Banner
        icon={Lock}
        tone="primary"
        message="Only your checklist is shared, sealed so that only your two phones can read it. Budget and receipts stay here."
      />
    </PairingStep>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    padding: CARD_PADDING,
    paddingBottom: spacing.xl,
    borderRadius: radii.hero,
  },
  qrCode: { marginBottom: spacing.xl },
  code: { letterSpacing: 2 },
});
