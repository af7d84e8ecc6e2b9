import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ChipGroup, Field, SelectField } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { addDays, countDaysBetween, formatDate, type CalendarDate } from '../../domain';
import { describeDaysLeft } from './expiryLabels';

const QUICK_PERIODS = [
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: 7 },
  { label: '2 weeks', dayCount: 14 },
  { label: '1 month', dayCount: 30 },
  { label: '6 months', dayCount: 182 },
];

interface ExpiryFieldProps {
  value: CalendarDate | null;
  /** The catalog's date for this food and location. */
  typicalDate: CalendarDate | null;
  today: CalendarDate;
  onChange: (date: CalendarDate | null) => void;
}

export function ExpiryField({ value, typicalDate, today, onChange }: ExpiryFieldProps) {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const periodOptions = QUICK_PERIODS.map(({ label, dayCount }) => ({
    label,
    value: addDays(today, dayCount),
  }));
  const hasTypicalOption =
    typicalDate !== null && periodOptions.every((option) => option.value !== typicalDate);
  const options = [
    { label: 'No date', value: null },
    ...(hasTypicalOption ? [{ label: 'Typical', value: typicalDate }] : []),
    ...periodOptions,
  ];

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date: CalendarDate) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Field hint={value ? describeExpiry(value, value === typicalDate, today) : undefined}>
      <SelectField
        label="Expiry date"
        icon={CalendarDays}
        valueLabel={value && formatDate(value, 'ddd D MMM YYYY')}
        placeholder="Optional"
        onPress={openPicker}
      />
      <View className="-mx-5">
        <ChipGroup label="Expires in" options={options} value={value} onChange={onChange} isScrollable />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Expiry date"
          value={value ?? today}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

function describeExpiry(date: CalendarDate, isTypical: boolean, today: CalendarDate): string {
  const description = describeDaysLeft(countDaysBetween(today, date));
  return isTypical ? `${description}, typically. Check the label.` : description;
}
