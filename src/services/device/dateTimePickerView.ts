import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  title: string;
  mode: 'date' | 'time';
  /** yyyy-MM-dd in `date` mode, HH:mm in `time` mode; `onConfirm` receives the same format. */
  initialValue: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

/** A modal picker that is open for as long as it is mounted. */
export type DateTimePickerView = ComponentType<DateTimePickerProps>;
