import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { radii } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';

const MARK_SIZE = 24;
const ANIMATION_DURATION_MS = 160;

type CheckMarkProps = { isChecked: boolean; isNotApplicable?: boolean };

/**
 * The circle of a checkbox or radio button. The pressable parent carries the role and state. Only a mark that is
 * checked after mounting is an animated view, and Reanimated skips its animation while Reduce Motion is on.
 */
export function CheckMark({ isChecked, isNotApplicable = false }: CheckMarkProps): ReactNode {
  const styles = useStyles();
  const [wasUnchecked, setWasUnchecked] = useState(!isChecked);
  if (!isChecked && !wasUnchecked) setWasUnchecked(true);

  const fill = isChecked && (
    <View style={[styles.circle, styles.fill, isNotApplicable && styles.notApplicableFill]}>
      <Icon icon={isNotApplicable ? Minus : Check} color="onPrimary" size={15} strokeWidth={3} />
    </View>
  );
  if (!wasUnchecked) return fill;
  return (
    <View style={[styles.circle, styles.outline]}>
      {fill && <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>{fill}</Animated.View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outline: { borderWidth: 1.5, borderColor: colors.control },
  fill: { backgroundColor: colors.primary },
  notApplicableFill: { backgroundColor: colors.control },
}));
