import dayjs from 'dayjs';
import type { DateTimePickerProps } from '../dateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

/** Parses in local time. Noon and the fixed day avoid the hour that a daylight saving change skips. */
export function parsePickerValue(mode: PickerMode, value: string): Date {
  return dayjs(mode === 'date' ? `${value} 12:00` : `2000-01-01 ${value}`).toDate();
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}
