import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PAIRING_CODE_LENGTH, parsePairingCode, type PairingCodeError } from '../../utils/sync/pairingCode';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { TextField } from '../ui/form/TextField';
import { useSystemSettingsAction } from '../ui/useSystemSettingsAction';
import { PairingStep } from './PairingStep';

export type TypingReason = 'chosen' | 'cameraDenied' | 'cameraFailed';

type TypeCodeStepProps = {
  typingReason: TypingReason;
  codeText: string;
  /** Why the last attempt with `codeText` failed. */
  refusalMessage: string | undefined;
  onChange: (codeText: string) => void;
  onCode: (code: string) => void;
  onScanInstead: () => void;
};

const FORMAT_ERROR_MESSAGES: Record<PairingCodeError, string> = {
  wrongLength: `The code has ${PAIRING_CODE_LENGTH} letters and numbers.`,
  invalidCharacter: 'A code has no symbols and no letter U. Check it against your partner’s screen.',
};

export function TypeCodeStep({
  typingReason,
  codeText,
  refusalMessage,
  onChange,
  onCode,
  onScanInstead,
}: TypeCodeStepProps): ReactNode {
  const settingsAction = useSystemSettingsAction();
  const [formatError, setFormatError] = useState<PairingCodeError | null>(null);

  function changeText(text: string): void {
    setFormatError(null);
    onChange(text);
  }

  function submitCode(): void {
    const result = parsePairingCode(codeText);
    if ('code' in result) onCode(result.code);
    else setFormatError(result.error);
  }

  return (
    <PairingStep
      title="Type the code"
      message="On your partner’s phone, open More, then Team Up, and tap “Invite my partner.”"
      footer={<Button label="Connect" onPress={submitCode} />}
    >
      <TextField
        label="Team Up code"
        hint={`${PAIRING_CODE_LENGTH} letters and numbers, below the QR code.`}
        variant="title"
        value={codeText}
        errorMessage={formatError ? FORMAT_ERROR_MESSAGES[formatError] : refusalMessage}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        style={styles.input}
        onChange={changeText}
        onSubmitEditing={submitCode}
      />
      {typingReason === 'cameraDenied' && (
        <Banner
          icon={CameraOff}
          title="Camera access is off."
          message="Typing the code works just as well."
          action={settingsAction}
        />
      )}
      {typingReason === 'cameraFailed' && (
        <Banner
          icon={CameraOff}
          title="The camera didn’t start."
          message="Typing the code works just as well."
        />
      )}
      <Button label="Scan the code instead" variant="text" onPress={onScanInstead} />
    </PairingStep>
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'center', letterSpacing: 2 } });
