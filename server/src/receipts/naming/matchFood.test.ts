import { expect, test } from 'vitest';
import { matchFood } from './matchFood';

test.each([
  ['RED ONIONS SMA', 'red onions'],
  ['CARROTS ROB', 'carrots'],
])('ignores a short brand after the food in %s', (description, expected) => {
  expect(matchFood(description)).toBe(expected);
});

test('reads two ones after a vowel as a double l', () => {
  expect(matchFood('Torti11as')).toBe('tortillas');
});

test('keeps a plural food that an unknown plural follows', () => {
  expect(matchFood('ZRBLO CARROTS ZINGERS')).toBe('carrots');
});

test('reads two adjacent spellings of a food as one word', () => {
  expect(matchFood('ZRBLO BLUEBERRIES BLEUETS')).toBe('blueberries');
});

test('reads a food and one more letter as the start of a longer food', () => {
  expect(matchFood('LEMON CHEESEC')).toBe('lemon cheesecake');
});

test('names the cut of the printed animal', () => {
  expect(matchFood('VEAL EXTRA LEAN GROUND')).toBe('ground veal');
});

test('names a sandwich that is printed before two fillings', () => {
  expect(matchFood('SANDWICH TURKEY TOMATO')).toBe('sandwich');
});

test.each(['SANDWICH HAM', 'SANDWICH CREMES MINT CHOCOLATE', 'ICE CREAM SANDWICH MINT CHOCOLATE'])(
  'does not name %s a sandwich',
  (description) => {
    expect(matchFood(description)).not.toBe('sandwich');
  },
);

test('reads a fat percentage as a mark of milk', () => {
  expect(matchFood('MILK CHOCOLATE 2%')).toBe('chocolate milk');
});

test('does not use pasta as a flavor', () => {
  expect(matchFood('PASTA RAVIOLI CRAB')).toBe('crab ravioli');
});

test.each(['RICCARTON', 'HYPERTENSIVES'])('does not split %s into a food', (description) => {
  expect(matchFood(description)).toBeNull();
});

test('does not repair the start of a known word into a food', () => {
  expect(matchFood('ZRBLO MUNC')).toBeNull();
});

test('does not imply a food from a misspelled variety among unknown words', () => {
  expect(matchFood('ZRBLO SUPEREME QWXZ')).toBeNull();
});
