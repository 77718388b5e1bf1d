import type { ReactNode } from 'react';
import { radii, shadows } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createThemedStyles } from '../../theme/useTheme';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list's last row scroll clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 96;

const COMPACT_SIZE = 60;

/** Pass it to Screen as `floatingAction`. With large text it shows only its icon, which covers less of the list. */
export function FloatingButton({ label, icon, onPress }: Required<ButtonAction>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  if (!isLargeText) return <Button label={label} icon={icon} onPress={onPress} style={styles.button} />;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, styles.compactButton]}>
      <Icon icon={icon} color="onPrimary" size={COMPACT_SIZE / 2} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignSelf: 'flex-end', boxShadow: shadows.floating },
  compactButton: {
    width: COMPACT_SIZE,
    height: COMPACT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.primary,
  },
}));
