import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** A modal picker that is open for as long as it is mounted. */
export type DateTimePickerAdapter = ComponentType<DateTimePickerProps>;
