import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** `value` moves below the text rather than leave it less width than this. */
const MIN_TEXT_WIDTH = 126;

type ListRowProps = {
  title: string;
  /** A string, or nested AppText for mixed colors. */
  subtitle?: ReactNode;
  icon?: LucideIcon;
  tone?: Tone;
  /** An amount or badge beside the text. It moves below the text when the two do not fit. */
  value?: ReactNode;
  /** Replaces the chevron that a pressable row has by default. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const hasChevron = onPress !== undefined && trailing === undefined;
  const texts = (
    <>
      <AppText variant="bodyMedium">{title}</AppText>
      {subtitle ? (
        <AppText variant="secondary" color="textMuted">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      {value ? (
        <View style={[styles.body, styles.wrappingBody]}>
          <View style={isLargeText ? styles.fullWidthText : styles.text}>{texts}</View>
          {value}
        </View>
      ) : (
        <View style={styles.body}>{texts}</View>
      )}
      {hasChevron ? <Icon icon={ChevronRight} color="control" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  wrappingBody: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  fullWidthText: { width: '100%' },
  // No flexShrink: Yoga would then ignore flexBasis, and the row would never wrap.
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
});
