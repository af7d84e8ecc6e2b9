import { formatDaysLeft } from './expiryLabels';

test.each([
  [-1, 'Expired'],
  [0, 'Today'],
  [1, 'Tomorrow'],
  [13, '13 days'],
  [20, '2 weeks'],
  [30, '1 month'],
  [730, '2 years'],
])('%d days left is "%s"', (daysLeft, expectedLabel) => {
  expect(formatDaysLeft(daysLeft)).toBe(expectedLabel);
});
