import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../services/time/useClockValue';
import { spacing } from '../../../theme/dimensions';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { formatLongDate } from '../../../utils/calendar/formatDate';
import { formatClockTime } from '../../../utils/calendar/wallClock';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { useDateTimePicker } from './useDateTimePicker';

type PickerFieldProps = FieldProps & {
  mode: 'date' | 'time';
  /** An IsoDate in `date` mode, a ClockTime in `time` mode. */
  value: string | null;
  onChange: (value: string) => void;
  /** Makes the value optional by adding a clear button. */
  onClear?: () => void;
};

/** A field that opens the phone's own date or time picker. */
export const PickerField = memo(function PickerField({
  mode,
  value,
  onChange,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const { label, errorMessage } = fieldProps;
  const { openPicker, picker } = useDateTimePicker({ title: label, mode, value, onChange });
  const formatValue = mode === 'date' ? formatLongDate : formatClockTime;
  const valueText = value === null ? `Choose a ${mode}` : formatValue(value, today);
  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.box, styles.box, errorMessage !== undefined && fieldStyles.invalidBox]}>
        <Touchable aria-label={`${label}: ${valueText}`} onPress={openPicker} style={styles.button}>
          {!isLargeText && <Icon icon={mode === 'date' ? Calendar : Clock} color="primary" />}
          <AppText color={value === null ? 'textMuted' : 'text'} style={fieldStyles.flexibleText}>
            {valueText}
          </AppText>
        </Touchable>
        {onClear && value !== null && (
          <IconButton icon={X} variant="plain" label={`Clear ${label}`} onPress={onClear} />
        )}
      </View>
      {picker}
    </Field>
  );
});

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
