import { expect, test } from 'vitest';
import { selectSpelling } from './selectSpelling';

/** Returns the candidates of `pattern`, in which "?" stands for a character with the given `probabilities`. */
const createWord = (pattern: string, probabilities: Record<string, number>) =>
  [...pattern].map((character) =>
    character === '?'
      ? Object.entries(probabilities).map(([candidate, probability]) => ({
          character: candidate,
          probability,
        }))
      : [{ character, probability: 1 }],
  );

test('prefers an English word to a more probable misspelling', () => {
  expect(selectSpelling(createWord('TO?AL', { I: 0.8, T: 0.2 }))).toBe('TOTAL');
});

test('prefers the name of a food to a more probable misspelling', () => {
  expect(selectSpelling(createWord('GNOCCH?', { J: 0.8, I: 0.2 }))).toBe('GNOCCHI');
});

test('keeps a confident reading that is no word', () => {
  expect(selectSpelling(createWord('GR?N', { T: 0.996, I: 0.004 }))).toBe('GRTN');
});

test('does not turn a short abbreviation into a word', () => {
  expect(selectSpelling(createWord('RA?', { V: 0.6, Y: 0.4 }))).toBe('RAV');
});

test('prefers a letter among letters', () => {
  expect(selectSpelling(createWord('CH?C', { 0: 0.7, O: 0.3 }))).toBe('CHOC');
});

test('prefers a digit in a size', () => {
  expect(selectSpelling(createWord('25?ML', { O: 0.7, 0: 0.3 }))).toBe('250ML');
});

test('keeps the unit of a size', () => {
  expect(selectSpelling(createWord('275?', { G: 0.6, 6: 0.4 }))).toBe('275G');
});
