import { formatInviteTimeLeft } from './inviteText';

test.each([
  [48 * 3_600_000 - 500, '48 hours left'],
  [3_600_000, '1 hour left'],
  [59 * 60_000, '59 minutes left'],
  [1, '1 minute left'],
])('formats %i ms as "%s"', (remainingMs, expectedText) => {
  expect(formatInviteTimeLeft(remainingMs)).toBe(expectedText);
});
