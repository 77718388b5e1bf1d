import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';

/** UIKit completes even a non-animated dismissal asynchronously, and an unmounted Modal emits no event. */
const DISMISSAL_DELAY_MS = 100;

/** Await it between unmounting a Dialog and presenting or dismissing a sheet: iOS runs one transition at a time. */
export function waitForDialogDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DISMISSAL_DELAY_MS));
}

type DialogProps = { title: string; message?: string; onDismiss: () => void; children: ReactNode };

/** Open for as long as it is mounted. It has no animation, which would outlast DISMISSAL_DELAY_MS. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const paddingStyle = useIsLargeText() && styles.narrowPadding;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={[styles.container, paddingStyle]}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <View onAccessibilityEscape={onDismiss} style={[styles.dialog, paddingStyle]}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          {message ? <AppText color="textMuted">{message}</AppText> : null}
          <View style={styles.body}>{children}</View>
        </View>
      </ScrollView>
    </Modal>
  );
}

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 2 * spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowPadding: { paddingHorizontal: spacing.md },
  body: { gap: spacing.sm, marginTop: spacing.md },
}));
