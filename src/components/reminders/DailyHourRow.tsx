import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { formatClockTime } from '../../utils/calendar/wallClock';
import { convertHourToClockTime } from '../../utils/reminders/dailyReminders';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

const HOURS_PER_DAY = 24;

/** A stepper, because the phone's time picker cannot be limited to whole hours. */
export function DailyHourRow({
  hour,
  onChange,
}: {
  hour: number;
  onChange: (hour: number) => void;
}): ReactNode {
  const isLargeText = useIsLargeText();
  const shiftHour = (stepHours: number): void => onChange((hour + stepHours + HOURS_PER_DAY) % HOURS_PER_DAY);
  return (
    <ListRow
      icon={Clock}
      title={`At ${formatClockTime(convertHourToClockTime(hour))}`}
      subtitle="Local time"
      value={
        <View style={[styles.stepper, isLargeText && styles.fullWidth]}>
          <IconButton icon={Minus} label="One hour earlier" onPress={() => shiftHour(-1)} />
          <IconButton icon={Plus} label="One hour later" onPress={() => shiftHour(1)} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: spacing.sm },
  fullWidth: { width: '100%' },
});
