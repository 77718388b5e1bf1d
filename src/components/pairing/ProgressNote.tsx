import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';

export function ProgressNote({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.note}>
      <ActivityIndicator aria-hidden color={colors.textMuted} />
      <AppText variant="secondary" color="textMuted" isTabular style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
});
