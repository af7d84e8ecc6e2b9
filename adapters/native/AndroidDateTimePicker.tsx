import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { DateTimePickerProps } from '../dateTimePicker';
import { formatPickerValue, parsePickerValue } from './pickerValues';

/** Opens the system dialog imperatively: the declarative component resets it on each re-render. */
export function AndroidDateTimePicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatPickerValue(mode, date)));
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => {});
  }, [mode, value]);

  return null;
}
