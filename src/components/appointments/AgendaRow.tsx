import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../services/dependencies';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import type { AgendaItem } from '../../utils/appointments/buildAgenda';
import { describeAgendaItem } from '../../utils/appointments/describeAgendaItem';
import { listClosedDayWarnings } from '../../utils/appointments/listClosedDayWarnings';
import { formatLongDate } from '../../utils/calendar/formatDate';
import type { IsoDate } from '../../utils/calendar/isoDate';
import type { Holiday } from '../../utils/content/holidaySchema';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { DateRow } from '../ui/DateRow';

function getTone({ kind, date }: AgendaItem, today: IsoDate): Tone {
  if (kind === 'appointment') return date < today ? 'neutral' : 'primary';
  if (kind === 'keyDate') return 'warning';
  return kind !== 'claim' && date < today ? 'danger' : 'accent';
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
    <DateRow
      date={item.date}
      tone={tone}
      title={item.title}
      accessibilityLabel={[item.title, formatLongDate(item.date, today), subtitle, ...badgeLabels].join(', ')}
      onPress={() => router.navigate(item.route)}
    >
      <AppText variant="secondary" color={tone === 'danger' ? 'danger' : 'textMuted'}>
        {subtitle}
      </AppText>
      {badgeLabels.length > 0 && (
        <View style={styles.badges}>
          <BadgeRow>
            {badgeLabels.map((label) => (
              <Badge key={label} label={label} tone="warning" icon={isLargeText ? undefined : CalendarOff} />
            ))}
          </BadgeRow>
        </View>
      )}
    </DateRow>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs } });
