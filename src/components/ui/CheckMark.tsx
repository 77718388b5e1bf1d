import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radii } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';

const MARK_SIZE = 24;
// withTiming skips to the end value while Reduce Motion is on.
const TIMING_CONFIG = { duration: 160 };

type CheckMarkProps = { isChecked: boolean; isNotApplicable?: boolean };

/** The circle of a checkbox or radio button. The pressable parent carries the role and state. */
export function CheckMark({ isChecked, isNotApplicable = false }: CheckMarkProps): ReactNode {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, TIMING_CONFIG),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.4, TIMING_CONFIG) }],
  }));
  return (
    <View>
      <View style={[styles.circle, styles.outline]} />
      <Animated.View
        style={[styles.circle, styles.fill, isNotApplicable && styles.notApplicableFill, animatedStyle]}
      >
        {isChecked && (
          <Icon icon={isNotApplicable ? Minus : Check} color="onPrimary" size={15} strokeWidth={3} />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radii.full },
  outline: { borderWidth: 1.5, borderColor: colors.control },
  fill: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  notApplicableFill: { backgroundColor: colors.control },
}));
