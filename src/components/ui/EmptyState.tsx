import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { IconTile } from './IconTile';

type EmptyStateProps = {
  /** The picture's left, center and right icon. */
  icons: readonly [LucideIcon, LucideIcon, LucideIcon];
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
};

export function EmptyState({ icons, title, message, action, secondaryAction }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [leftIcon, centerIcon, rightIcon] = icons;
  return (
    <View style={[styles.container, isLargeText && styles.largeTextContainer]}>
      {isLargeText ? (
        <IconTile icon={centerIcon} size={52} />
      ) : (
        <View style={styles.picture}>
          <IconTile icon={leftIcon} tone="accent" size={60} style={styles.leftTile} />
          <IconTile icon={centerIcon} size={88} style={styles.centerTile} />
          <IconTile icon={rightIcon} tone="warning" size={60} style={styles.rightTile} />
        </View>
      )}
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  largeTextContainer: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  picture: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: spacing.lg },
  leftTile: { borderRadius: radii.card, transform: [{ rotate: '-10deg' }] },
  centerTile: {
    zIndex: 1,
    marginHorizontal: -spacing.md,
    borderRadius: radii.hero,
    borderWidth: 3,
    borderColor: colors.background,
  },
  rightTile: { borderRadius: radii.card, transform: [{ rotate: '10deg' }] },
  message: { maxWidth: 320, marginBottom: spacing.md },
}));
