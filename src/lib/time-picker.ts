import type { ComponentType } from 'react';

export interface TimePickerProps {
  title: string;
  minuteOfDay: number;
  onConfirm(minuteOfDay: number): void;
  onCancel(): void;
}

/** A dialog that is open for as long as it is mounted. The entry point hands one in. */
export type TimePicker = ComponentType<TimePickerProps>;
