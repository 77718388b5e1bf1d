import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { MIN_TOUCH_SIZE, radii } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { outlined: 'text', plain: 'textMuted', primary: 'primary', danger: 'danger' } as const;

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
};

export function IconButton({ icon, label, onPress, variant = 'outlined' }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, styles[variant]]}>
      <Icon icon={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: {},
  primary: { backgroundColor: colors.primaryMuted },
  danger: { backgroundColor: colors.dangerMuted },
}));
