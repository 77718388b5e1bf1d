import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/dimensions';
import { useTheme } from '../../theme/useTheme';

type ProgressBarProps = {
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
};

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  trackColor = 'surfaceMuted',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.full } });
