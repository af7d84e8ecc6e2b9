import { expect, test } from 'vitest';
import { computeProbabilities } from '../naming/model/rankTypes';
import { WEIGHTS } from '../naming/model/weights';
import { createExample, fitWeights } from './fitWeights';

const getCorrectProbability = ({ featureSets, isCorrect }, weights) =>
  computeProbabilities(featureSets, weights).reduce(
    (sum, value, index) => sum + (isCorrect[index] ? value : 0),
    0,
  );

test('fitting makes the labelled food likelier', () => {
  const example = createExample('MILK CHOCOLATE', 'chocolate milk');
  expect(getCorrectProbability(example, fitWeights([example]))).toBeGreaterThan(
    getCorrectProbability(example, WEIGHTS) + 0.5,
  );
});

test('only the unknown type is correct for undecodable text', () => {
  const { featureSets, isCorrect } = createExample('XQ ZRBL', '?');
  expect(featureSets.filter((_, index) => isCorrect[index])).toMatchObject([{ isUnknown: 1 }]);
});
