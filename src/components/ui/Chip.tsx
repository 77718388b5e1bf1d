import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
};

export function Chip({ label, isSelected, onPress, icon, role = 'radio' }: ChipProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && !isLargeText && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips that extends to the screen's edges. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
}));
