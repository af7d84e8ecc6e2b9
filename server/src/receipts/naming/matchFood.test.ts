import { expect, test } from 'vitest';
import { matchFood } from './matchFood';

test('returns the food that a line abbreviates', () => {
  expect(matchFood('GRND BEEF')).toBe('ground beef');
});

test.each(['THANK YOU FOR SHOPPING', 'CASHIER MARIA', 'CUSTOMER COPY', '', '12.50', '优惠'])(
  'finds no food in the header or footer line "%s"',
  (text) => {
    expect(matchFood(text)).toBeNull();
  },
);

test('finds no food in text that resembles one only after many edits', () => {
  expect(matchFood('XQZL')).toBeNull();
});

test('does not split a long word into a food', () => {
  expect(matchFood('HYPERTENSIVES')).toBeNull();
});

test('does not repair the start of a known word into a food', () => {
  expect(matchFood('ZRBLO MUNC')).toBeNull();
});

test('does not imply a food from a misspelled variety among unknown words', () => {
  expect(matchFood('ZRBLO SUPEREME QWXZ')).toBeNull();
});
