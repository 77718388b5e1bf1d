import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type BannerProps = {
  icon: LucideIcon;
  tone?: Tone;
  /** A bold first sentence. */
  title?: string;
  message?: string;
  /** Makes the whole banner pressable and appends the action's label. */
  action?: ButtonAction;
};

export function Banner({ icon, tone = 'warning', title, message, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      {!isLargeText && <Icon icon={icon} color={foreground} size={18} />}
      <View style={styles.text}>
        <AppText variant="secondary" color={foreground}>
          {title && (
            <AppText variant="secondaryStrong" color={foreground}>
              {title}
            </AppText>
          )}
          {title && message && ' '}
          {message}
        </AppText>
        {action && (
          <AppText variant="secondaryStrong" color={foreground} style={styles.action}>
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );
  if (!action) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => action.onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  text: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
