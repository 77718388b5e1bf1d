import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatLetterDate, parseTypedDate } from '../../utils/letters/letterDates';
import { useDateTimePicker } from '../ui/form/useDateTimePicker';
import { FieldAction } from './FieldAction';
import type { LetterInputProps } from './letterInputProps';
import { LetterTextInput } from './LetterTextInput';

/** A contract's number, or its signing date, which can be typed or picked. */
export function NumberOrDateInput(inputProps: LetterInputProps): ReactNode {
  const { openPicker, picker } = useDateTimePicker({
    title: 'Signing date',
    mode: 'date',
    value: parseTypedDate(inputProps.value)[0] ?? null,
    onChange: (date) => inputProps.onChange(formatLetterDate(date, 'english')),
  });
  return (
    <View>
      <LetterTextInput {...inputProps} type="numberOrDate" />
      <FieldAction icon={Calendar} label="Use the signing date" onPress={openPicker} />
      {picker}
    </View>
  );
}
