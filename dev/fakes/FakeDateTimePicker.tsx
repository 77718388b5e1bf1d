import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../src/components/ui/Button';
import { Dialog } from '../../src/components/ui/Dialog';
import { TextField } from '../../src/components/ui/form/TextField';
import type { DateTimePickerProps } from '../../src/services/device/dateTimePickerView';
import { isoDateSchema } from '../../src/utils/calendar/isoDate';
import { clockTimeSchema } from '../../src/utils/calendar/wallClock';

export function FakeDateTimePicker({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(initialValue);
  const isValid = v.is(mode === 'date' ? isoDateSchema : clockTimeSchema, text);
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <TextField
        label="Picker value"
        hint={mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'}
        value={text}
        onChange={setText}
      />
      <Button label="Set value" isDisabled={!isValid} onPress={() => onConfirm(text)} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
