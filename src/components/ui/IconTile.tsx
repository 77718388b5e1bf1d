import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { radii } from '../../theme/dimensions';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: number; style?: StyleProp<ViewStyle> };

export function IconTile({ icon, tone = 'primary', size = 40, style }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
