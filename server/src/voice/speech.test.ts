import { expect, test } from 'vitest';
import { describeIngredient, describeItem, spellOutAmounts } from './speech';

test.each([
  ['Add 1 tbsp oil and 200g flour.', 'Add 1 tablespoon oil and 200 grams flour.'],
  ['1½ tsp', '1 and a half teaspoons'],
  ['1 l water and 2 L stock', '1 liter water and 2 liters stock'],
  ['½ oz', 'half an ounce'],
  ['¾ cup', 'three quarters of a cup'],
  ['2 ½ cups', '2 and a half cups'],
  ['Bake at 180 °C for 20 min.', 'Bake at 180 degrees Celsius for 20 minutes.'],
  ['Cut 2 large leeks into 1 cm slices.', 'Cut 2 large leeks into 1 centimeter slices.'],
])('spells out "%s"', (text, expected) => {
  expect(spellOutAmounts(text)).toBe(expected);
});

test.each([
  [1, 'l', '1 liter of milk'],
  [3.785, 'l', '3.79 liters of milk'],
  [1, 'pack', 'milk'],
  [2, 'pack', '2 packs of milk'],
  [null, null, 'milk'],
])('describes %s %s of an item', (quantity, unit, expected) => {
  expect(describeItem({ name: 'milk', quantity, unit })).toBe(expected);
});

test.each([
  [{ name: 'garlic', quantity: 2, unit: 'clove', note: 'sliced' }, '2 cloves of garlic, sliced'],
  [{ name: 'onion', quantity: 2, unit: null, note: null }, '2 onions'],
  [{ name: 'eggs', quantity: 1, unit: null, note: null }, '1 egg'],
  [{ name: 'lemons', quantity: 0.5, unit: null, note: null }, 'a half lemon'],
  [{ name: 'salt', quantity: null, unit: null, note: 'to taste' }, 'salt, to taste'],
])('describes the ingredient $name', (ingredient, expected) => {
  expect(describeIngredient(ingredient, 'metric')).toBe(expected);
});
