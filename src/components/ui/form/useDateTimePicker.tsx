import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDependencies } from '../../../services/dependencies';
import { getToday } from '../../../services/device/clock';

const DEFAULT_TIME = '09:00';

type PickerOptions = {
  title: string;
  mode: 'date' | 'time';
  value: string | null;
  onChange: (value: string) => void;
};

/** The caller renders `picker`, which is null while the picker is closed. */
export function useDateTimePicker({ title, mode, value, onChange }: PickerOptions): {
  openPicker: () => void;
  picker: ReactNode;
} {
  const { clock, DateTimePickerView } = useDependencies();
  const [initialValue, setInitialValue] = useState<string | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setInitialValue(value ?? (mode === 'date' ? getToday(clock) : DEFAULT_TIME));
  }

  function confirmValue(selectedValue: string): void {
    setInitialValue(null);
    onChange(selectedValue);
  }

  const picker =
    initialValue === null ? null : (
      <DateTimePickerView
        title={title}
        mode={mode}
        initialValue={initialValue}
        onConfirm={confirmValue}
        onCancel={() => setInitialValue(null)}
      />
    );
  return { openPicker, picker };
}
