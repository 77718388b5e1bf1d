import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useTheme } from '../../theme/useTheme';
import { formatWeekday } from '../../utils/calendar/formatDate';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type DateRowProps = {
  /** Null for an item without a known day. */
  date: IsoDate | null;
  tone: Tone;
  title: string;
  onPress?: () => void;
  accessibilityLabel?: string;
  children: ReactNode;
};

/** A list row that starts with a tile of the weekday and the day of the month. Large text stacks below it. */
export function DateRow({
  date,
  tone,
  title,
  onPress,
  accessibilityLabel,
  children,
}: DateRowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];
  const dateTile = (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      {date ? (
        <>
          <AppText variant="tabLabel" color={foreground}>
            {formatWeekday(date).slice(0, 3)}
          </AppText>
          <AppText variant="subtitle" color={foreground} style={styles.day}>
            {Number(date.slice(-2))}
          </AppText>
        </>
      ) : (
        <Icon icon={CalendarRange} color={foreground} />
      )}
    </View>
  );
  const content = (
    <>
      {!isLargeText && dateTile}
      <View style={styles.text}>
        {isLargeText && dateTile}
        <AppText variant="bodyMedium">{title}</AppText>
        {children}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="control" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: {
    minWidth: 48,
    paddingHorizontal: spacing.xs,
    minHeight: 52,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  day: { marginVertical: -2 },
  text: { flex: 1 },
});
