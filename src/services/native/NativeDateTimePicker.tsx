import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Button, Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../theme/dimensions';
import { typography } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { convertToTimestampMs, convertToWallClock } from '../../utils/calendar/wallClock';
import type { DateTimePickerProps, DateTimePickerView } from '../device/dateTimePickerView';
import { nativeClock } from './nativeClock';

type Mode = DateTimePickerProps['mode'];

// The pickers use the phone's current time zone, which nativeClock follows and the local fields of a Date do not.
// Noon and a mid-January date avoid every clock change.
function parseValue(value: string, mode: Mode): Date {
  const wallClock = mode === 'date' ? { date: value, time: '12:00' } : { date: '2027-01-15', time: value };
  return new Date(convertToTimestampMs(wallClock, nativeClock));
}

function formatValue(date: Date, mode: Mode): string {
  return convertToWallClock(date.getTime(), nativeClock)[mode];
}

function AndroidPicker({ mode, initialValue, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(initialValue, mode),
      onValueChange: (_event, date) => onConfirm(formatValue(date, mode)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker({ title, mode, initialValue, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(() => parseValue(initialValue, mode));
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
        onPress={onCancel}
      />
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.md }]}
      >
        <View style={styles.toolbar}>
          <Button title="Cancel" color={colors.textMuted} onPress={onCancel} />
          <Text role="heading" style={[typography.bodyStrong, styles.title, { color: colors.text }]}>
            {title}
          </Text>
          <Button
            title="Done"
            color={colors.primary}
            onPress={() => onConfirm(formatValue(selectedDate, mode))}
          />
        </View>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          accentColor={colors.primary}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </Modal>
  );
}

export const NativeDateTimePicker: DateTimePickerView = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0 },
  sheet: {
    marginTop: 'auto',
    alignItems: 'center',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  title: { flex: 1, textAlign: 'center' },
});
