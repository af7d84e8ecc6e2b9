import { addDays, countDaysBetween, getCalendarDate, getWeekStart } from './dates';

it('returns the date in the given time zone', () => {
  const instant = Date.parse('2027-06-14T02:00:00Z');
  expect(getCalendarDate(instant, 'America/Los_Angeles')).toBe('2027-06-13');
  expect(getCalendarDate(instant, 'Pacific/Auckland')).toBe('2027-06-14');
});

it("uses the device's time zone in place of one that the device does not know", () => {
  const instant = Date.parse('2027-06-14T02:00:00Z');
  expect(getCalendarDate(instant, 'America/Unknown')).toBe(getCalendarDate(instant));
});

it.each(['2027-06-07', '2027-06-09', '2027-06-13'])('starts the week of %s on Monday', (date) => {
  expect(getWeekStart(date)).toBe('2027-06-07');
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});
