import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSaveInputDateMutation } from '../../services/checklist/checklistQueries';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/useTheme';
import { formatDateWithYear } from '../../utils/calendar/formatDate';
import type { IsoDate } from '../../utils/calendar/isoDate';
import type { InputField } from '../../utils/content/taskSchema';
import { AppText } from '../ui/AppText';
import { useDateTimePicker } from '../ui/form/useDateTimePicker';
import { IconButton } from '../ui/IconButton';
import { useShowToast } from '../ui/ToastProvider';
import { Touchable } from '../ui/Touchable';

export function InputDateRow({
  inputField,
  date,
}: {
  inputField: InputField;
  date: IsoDate | null;
}): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const { mutate: saveInputDate } = useSaveInputDateMutation();
  const { id, label } = inputField;
  const { openPicker, picker } = useDateTimePicker({
    title: label,
    mode: 'date',
    value: date,
    onChange: (newDate) => saveInputDate({ inputField: id, date: newDate }),
  });
  const dateText = date ? formatDateWithYear(date) : 'Choose a date';

  function clearDate(): void {
    const undoAction = { label: 'Undo', onPress: () => saveInputDate({ inputField: id, date }) };
    saveInputDate(
      { inputField: id, date: null },
      { onSuccess: () => showToast({ message: `${label} cleared`, action: undoAction }) },
    );
  }

  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.controls}>
        {date !== null && (
          <IconButton icon={X} variant="plain" label={`Clear ${label}`} onPress={clearDate} />
        )}
        <Touchable aria-label={`${label}: ${dateText}`} onPress={openPicker} style={styles.dateButton}>
          <AppText variant="bodyStrong" color="primary">
            {dateText}
          </AppText>
        </Touchable>
      </View>
      {picker}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1, flexBasis: '40%' },
  controls: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  dateButton: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryMuted,
  },
}));
