import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useRenewInputDateMutation } from '../../services/checklist/checklistQueries';
import type { IsoDate } from '../../utils/calendar/isoDate';
import type { InputField } from '../../utils/content/taskSchema';
import { useDateTimePicker } from '../ui/form/useDateTimePicker';
import { ListRow } from '../ui/ListRow';

export function RenewalRow({
  inputField,
  date,
}: {
  inputField: InputField;
  date: IsoDate | null;
}): ReactNode {
  const renewInputDateMutation = useRenewInputDateMutation();
  const { openPicker, picker } = useDateTimePicker({
    title: inputField.label,
    mode: 'date',
    value: date,
    onChange: (nextDate) => renewInputDateMutation.mutate({ inputField: inputField.id, date: nextDate }),
  });
  return (
    <>
      <ListRow
        icon={Repeat}
        title="Set the next date"
        subtitle="Puts this back on your checklist for next time."
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
