import { formatPickerValue, parsePickerValue } from './pickerValues';

test('parses a date as a local day', () => {
  expect(parsePickerValue('date', '2027-06-09')).toEqual(new Date(2027, 5, 9, 12));
});

test('formats a late evening as its local day', () => {
  expect(formatPickerValue('date', new Date(2027, 5, 9, 23, 30))).toBe('2027-06-09');
});

test('round-trips a time', () => {
  expect(formatPickerValue('time', parsePickerValue('time', '02:30'))).toBe('02:30');
});
