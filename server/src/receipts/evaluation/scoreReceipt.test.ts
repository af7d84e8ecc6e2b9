import { expect, test } from 'vitest';
import { parseReceipt } from '../parser/parseReceipt';
import { isCorrectName, scoreReceipt } from './scoreReceipt';

const createLabel = (printed: string, food: string | null = null, quantity = 1) => ({
  printed,
  food,
  quantity,
});

test('counts each repeat of a merged item as found', () => {
  const score = scoreReceipt(
    [createLabel('LIMES'), createLabel('LIMES')],
    parseReceipt(['LIMES 0.49', 'LIMES 0.49']),
  );
  expect(score).toMatchObject({ productLineCount: 2, foundLineCount: 2 });
});

test('does not let one item stand for two different products', () => {
  const labels = [createLabel('ACME FARM PEAS'), createLabel('ACME FARM BEANS')];
  expect(scoreReceipt(labels, parseReceipt(['ACME FARM PEAS 1.00'])).foundLineCount).toBe(1);
});

test('counts a returned voided line as no product', () => {
  const score = scoreReceipt([createLabel('LIMES', 'limes', 0)], parseReceipt(['LIMES 0.49']));
  expect(score).toMatchObject({ returnedLineCount: 1, returnedProductCount: 0 });
});

test.each([
  ['Courgettes', 'zucchini', true],
  ['Milk', 'whole milk', true],
  ['Garlic', 'garlic bread', false],
  ['Peanut butter', 'butter', false],
])('judges the name "%s" for "%s" as %s', (name, labelledFood, expected) => {
  expect(isCorrectName(name, labelledFood)).toBe(expected);
});
