import { expect, test } from 'vitest';
import { getEditCost } from './editCost';

test('a word that is printed in full costs nothing', () => {
  expect(getEditCost('chicken', 'chicken', false)).toBe(0);
});

test('a dropped vowel costs less than a dropped consonant', () => {
  expect(getEditCost('spnch', 'spinach', false)).toBeLessThan(getEditCost('sinah', 'spinach', false));
});

test('a word is cut off more cheaply at the end of a line', () => {
  expect(getEditCost('cauli', 'cauliflower', true)).toBeLessThan(getEditCost('cauli', 'cauliflower', false));
});

test('a similar letter costs less than another one', () => {
  expect(getEditCost('hilk', 'milk', false)).toBeLessThan(getEditCost('zilk', 'milk', false));
});
