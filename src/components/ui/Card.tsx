import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';

/** A padded card for free-form content. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, styles.firstCell, styles.lastCell, styles.padded, style]} {...viewProps} />
  );
}

type CardCellProps = { isFirst: boolean; isLast: boolean; style?: StyleProp<ViewStyle>; children: ReactNode };

/** One row's slice of a card, for virtualized lists, where a card cannot be a single view. */
export function CardCell({ isFirst, isLast, style, children }: CardCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell, style]}>
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. Renders nothing without children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <CardCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardCell>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1, borderBottomWidth: 0 },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card, borderBottomWidth: 1 },
  padded: { padding: spacing.lg, gap: spacing.sm },
}));
