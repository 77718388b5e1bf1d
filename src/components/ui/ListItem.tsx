import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from './AppText';

const MARKER_SIZE = 26;

/** A numbered step, or a bullet point if `number` is omitted. */
export function ListItem({ number, children }: { number?: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      {number === undefined ? (
        <AppText aria-hidden color="primary" isCentered style={styles.bullet}>
          •
        </AppText>
      ) : (
        <View style={styles.number}>
          <AppText variant="secondaryStrong" color="primary">
            {number}
          </AppText>
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  bullet: { minWidth: spacing.md },
  number: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primaryMuted,
  },
  content: { flex: 1, gap: spacing.sm },
}));
