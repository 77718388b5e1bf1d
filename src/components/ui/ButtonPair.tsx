import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';

type ButtonPairProps = { secondary: ReactNode; primary: ReactNode };

/** Two buttons side by side, with the spare width going to `primary`. They stack when they do not fit. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.secondary}>{secondary}</View>
      <View style={styles.primary}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 6, maxWidth: '100%' },
});
