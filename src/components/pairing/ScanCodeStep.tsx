import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../services/dependencies';
import { radii } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { parseQrText } from '../../utils/sync/pairingCode';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { PairingStep } from './PairingStep';
import type { TypingReason } from './TypeCodeStep';

type ScanCodeStepProps = { onCode: (code: string) => void; onTypeInstead: (reason: TypingReason) => void };

export function ScanCodeStep({ onCode, onTypeInstead }: ScanCodeStepProps): ReactNode {
  const styles = useStyles();
  const { haptics, qrScanner } = useDependencies();
  const [hasPermission, setHasPermission] = useState(false);
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);
  // The camera reports a code on every frame, and a second attempt would find it already used.
  const hasReportedCodeRef = useRef(false);
  const switchToTyping = useEffectEvent(onTypeInstead);

  useEffect(() => {
    qrScanner.requestPermission().then(
      (isGranted) => (isGranted ? setHasPermission(true) : switchToTyping('cameraDenied')),
      () => switchToTyping('cameraFailed'),
    );
  }, [qrScanner]);

  function handleScan(qrText: string): void {
    const code = parseQrText(qrText);
    if (code === null) return setHasScannedOtherCode(true);
    if (hasReportedCodeRef.current) return;
    hasReportedCodeRef.current = true;
    haptics.playLightImpact();
    onCode(code);
  }

  return (
    <PairingStep
      title="Scan the code"
      message="On your partner’s phone, open More, then Team Up, and tap “Invite my partner.”"
      footer={
        <Button
          label="Type the code instead"
          icon={Keyboard}
          variant="secondary"
          onPress={() => onTypeInstead('chosen')}
        />
      }
    >
      {hasScannedOtherCode && (
        <Banner
          icon={QrCode}
          title="That’s not a Team Up code."
          message="Point the camera at the code in your partner’s app."
        />
      )}
      <View accessible role="img" aria-label="Camera viewfinder" style={styles.viewfinder}>
        {hasPermission && (
          <qrScanner.ScannerView onScan={handleScan} onCameraError={() => onTypeInstead('cameraFailed')} />
        )}
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Icon icon={Scan} color="onHero" size={280} strokeWidth={0.35} />
        </View>
      </View>
    </PairingStep>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.photoBackdrop,
  },
  overlay: { alignItems: 'center', justifyContent: 'center' },
}));
