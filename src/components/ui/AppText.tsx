import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { getMaxFontScale, typography, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits the same width, for money and timers. */
  isTabular?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
