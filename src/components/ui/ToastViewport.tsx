import { useIsFocused } from 'expo-router';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { CurrentToastContext, useShowToast } from './ToastProvider';
import { Touchable } from './Touchable';

/** Each Screen has its own viewport, because an iOS sheet covers everything rendered at the app's root. */
export function ToastViewport(): ReactNode {
  const styles = useStyles();
  const toast = use(CurrentToastContext);
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { message, action } = toast;
  function runAction(): void {
    showToast(null);
    action?.onPress();
  }

  return (
    <View style={styles.toast}>
      <AppText variant="label" color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="bodyStrong" color="primaryMuted">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flexGrow: 1, flexBasis: '65%', paddingVertical: spacing.md },
  action: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
