import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rankTypes } from './rankTypes';

test('the probabilities for any text sum to 1', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme-ascii', maxLength: 90, size: 'max' }), (text) => {
      expect(rankTypes(text).reduce((sum, { probability }) => sum + probability, 0)).toBeCloseTo(1);
    }),
  );
});

test('the other words decide what an abbreviation stands for', () => {
  const findLastWord = (text) => rankTypes(text)[0].path.arcs.at(-1).words.at(-1).stem;
  expect([findLastWord('PEANUT BUT'), findLastWord('CHICKEN BR')]).toEqual(['butter', 'breast']);
});
