import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../services/dependencies';
import { tones, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useTheme } from '../../theme/useTheme';
import type { AgendaItem } from '../../utils/appointments/buildAgenda';
import { describeAgendaItem } from '../../utils/appointments/describeAgendaItem';
import { listClosedDayWarnings } from '../../utils/appointments/listClosedDayWarnings';
import { formatLongDate, formatWeekday } from '../../utils/calendar/formatDate';
import type { IsoDate } from '../../utils/calendar/isoDate';
import type { Holiday } from '../../utils/content/holidaySchema';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const DATE_TILE_SIZE = 48;

function getTone({ kind, date }: AgendaItem, today: IsoDate): Tone {
  if (kind === 'appointment') return date < today ? 'neutral' : 'primary';
  if (kind === 'keyDate') return 'warning';
  return kind !== 'claim' && date < today ? 'danger' : 'accent';
}

function DateTile({ date, tone }: { date: IsoDate; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.dateTile, { backgroundColor: colors[background] }]}>
      <AppText variant="tabLabel" color={foreground}>
        {formatWeekday(date).slice(0, 3)}
      </AppText>
      <AppText variant="subtitle" color={foreground} style={styles.dayNumber}>
        {Number(date.slice(8))}
      </AppText>
    </View>
  );
}

type AgendaRowProps = { item: AgendaItem; today: IsoDate; holidays: readonly Holiday[] };

export function AgendaRow({ item, today, holidays }: AgendaRowProps): ReactNode {
  const { clock } = useDependencies();
  const isLargeText = useIsLargeText();
  const tone = getTone(item, today);
  const subtitle = describeAgendaItem(item, today, clock);
  const warnings = item.kind === 'appointment' ? listClosedDayWarnings(item.date, holidays) : [];
  const badgeLabels = warnings.map((warning) => warning.badgeLabel);
  return (
    <Touchable
      aria-label={[item.title, formatLongDate(item.date, today), subtitle, ...badgeLabels].join(', ')}
      onPress={() => router.navigate(item.route)}
      style={[styles.row, isLargeText && styles.largeTextRow]}
    >
      <DateTile date={item.date} tone={tone} />
      <View style={styles.body}>
        <View>
          <AppText variant="bodyMedium">{item.title}</AppText>
          <AppText variant="secondary" color={tone === 'danger' ? 'danger' : 'textMuted'}>
            {subtitle}
          </AppText>
        </View>
        {badgeLabels.length > 0 && (
          <BadgeRow>
            {badgeLabels.map((label) => (
              <Badge key={label} label={label} tone="warning" icon={isLargeText ? undefined : CalendarOff} />
            ))}
          </BadgeRow>
        )}
      </View>
      {!isLargeText && <Icon icon={ChevronRight} color="control" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  largeTextRow: { alignItems: 'flex-start' },
  body: { flex: 1, gap: spacing.xs },
  dateTile: {
    minWidth: DATE_TILE_SIZE,
    minHeight: DATE_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderRadius: radii.tile,
  },
  dayNumber: { marginTop: -spacing.xs / 2 },
});
