import { expect, test } from 'vitest';
import { findExactFood } from '../../../../domain';
import { selectFood } from './selectFood';

const select = (probabilities) =>
  selectFood(
    Object.entries(probabilities).map(([name, probability]) => ({
      type: { food: findExactFood(name) },
      probability,
    })),
  );

test('selects the kind that has most of the probability', () => {
  expect(select({ cheddar: 0.7, brie: 0.2, cheese: 0.1 }).food.name).toBe('cheddar');
});

test('selects the general food if no kind has half of its probability', () => {
  expect(select({ cheddar: 0.4, brie: 0.3, feta: 0.3 }).food.name).toBe('cheese');
});

test('kinds of one food together outweigh a likelier other food', () => {
  expect(select({ ham: 0.4, cheddar: 0.35, brie: 0.25 })).toMatchObject({
    food: { name: 'cheddar' },
    probability: 0.6,
  });
});

test('selects nothing among candidates without a food', () => {
  expect(select({ zrblo: 1 })).toBeNull();
});
