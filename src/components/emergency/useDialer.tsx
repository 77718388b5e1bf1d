import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../services/dependencies';
import { spacing } from '../../theme/dimensions';
import { formatPhoneNumber } from '../../utils/emergency/formatPhoneNumber';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

const MAX_SHORT_CODE_LENGTH = 6;

/** The caller renders `fallbackDialog`, which shows the number on a device that cannot dial. */
export function useDialer(): { dialNumber: (phone: string) => void; fallbackDialog: ReactNode } {
  const { linkOpener } = useDependencies();
  const [undialedPhone, setUndialedPhone] = useState<string | null>(null);
  const closeDialog = (): void => setUndialedPhone(null);

  function dialNumber(phone: string): void {
    void linkOpener.openUrl(`tel:${phone}`).then((result) => {
      if (result === 'unavailable') setUndialedPhone(phone);
    });
  }

  const fallbackDialog = undialedPhone !== null && (
    <Dialog
      title="The call didn’t start"
      message="You can dial this number on any phone."
      onDismiss={closeDialog}
    >
      <AppText
        selectable
        variant={undialedPhone.length <= MAX_SHORT_CODE_LENGTH ? 'countdown' : 'subtitle'}
        isCentered
        style={styles.number}
      >
        {formatPhoneNumber(undialedPhone)}
      </AppText>
      <Button label="Close" variant="secondary" onPress={closeDialog} />
    </Dialog>
  );
  return { dialNumber, fallbackDialog };
}

const styles = StyleSheet.create({ number: { marginBottom: spacing.md } });
