import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

/** A row's trailing icon. At large text sizes it omits the circle to widen the text column. */
export function RowActionIcon({ icon, tone = 'primary' }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <Icon icon={icon} color={tones[tone].foreground} />;
  return <IconTile icon={icon} tone={tone} size={MIN_TOUCH_SIZE} style={styles.circle} />;
}

const styles = StyleSheet.create({ circle: { borderRadius: radii.full } });
