import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number; strokeWidth?: number };

/** Decorative: the surrounding control carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph aria-hidden color={colors[color]} size={size} strokeWidth={strokeWidth} style={styles.icon} />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
