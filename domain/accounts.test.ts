import { findInviteCode, isValidEmail } from './accounts';

test.each([
  [' Ab3 k9x ', 'AB3K9X'],
  ['ab3-k9x', 'AB3K9X'],
  ['Join “SMITHS” on Sorrel with this invite code: AB3K9X', 'AB3K9X'],
  ['AB3K', null],
  ['please join us', null],
])('findInviteCode(%j) is %j', (text, expected) => {
  expect(findInviteCode(text)).toBe(expected);
});

test.each([
  [' Mia@Example.com ', true],
  ['mia@example', false],
  ['mia example.com', false],
])('isValidEmail(%j) is %j', (text, expected) => {
  expect(isValidEmail(text)).toBe(expected);
});
