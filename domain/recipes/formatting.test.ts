import fc from 'fast-check';
import { MEASURES } from '../text/measures';
import { scaleIngredient } from './conversion';
import { formatIngredientAmount, formatMinutes } from './formatting';

test('2¼ tsp for 2 servings is 4½ tsp for 4', () => {
  const yeast = scaleIngredient({ name: 'yeast', quantity: 2.25, unit: 'teaspoon' }, 2, 4);
  expect(formatIngredientAmount(yeast, 'metric')).toBe('4½ tsp');
});

test('¼ tsp for 10 servings is a pinch for 1', () => {
  const nutmeg = scaleIngredient({ name: 'nutmeg', quantity: 0.25, unit: 'teaspoon' }, 10, 1);
  expect(formatIngredientAmount(nutmeg, 'us')).toBe('a pinch');
});

test.each([
  ['butter', 113, 'gram', '113 g', '½ cup'],
  ['butter', 1, 'cup', '230 g', '1 cup'],
  ['butter', 8, 'ounce', '225 g', '8 oz'],
  ['milk', 1.5, 'cup', '360 ml', '1½ cups'],
  ['milk', 1500, 'milliliter', '1.5 L', '6¼ cups'],
  ['milk', 30, 'milliliter', '30 ml', '2 tbsp'],
  ['milk', 6, 'tablespoon', '6 tbsp', '6 tbsp'],
  ['honey', 0.5, 'tablespoon', '1½ tsp', '1½ tsp'],
  ['ground beef', 680, 'gram', '680 g', '1½ lb'],
  ['ground beef', 1000 / 3, 'gram', '335 g', '12 oz'],
  ['spaghetti', 400, 'gram', '400 g', '14 oz'],
  ['onions', 1.5, null, '1½', '1½'],
  ['garlic', 2, 'clove', '2 cloves', '2 cloves'],
  ['salt', null, 'pinch', 'a pinch', 'a pinch'],
  ['parsley', null, null, '', ''],
])('formats %s, %s %s', (name, quantity, unit, metric, us) => {
  const ingredient = { name, quantity, unit };
  expect([formatIngredientAmount(ingredient, 'metric'), formatIngredientAmount(ingredient, 'us')]).toEqual([
    metric,
    us,
  ]);
});

test('a positive quantity is never blank or 0', () => {
  const ingredient = fc.record({
    name: fc.constantFrom('butter', 'milk', 'zorbleberries'),
    quantity: fc.double({ min: 0.0001, max: 10_000, noNaN: true }),
    unit: fc.constantFrom(null, ...Object.values(MEASURES).map(({ name }) => name)),
  });
  fc.assert(
    fc.property(ingredient, fc.constantFrom('metric', 'us'), (value, unitSystem) => {
      expect(formatIngredientAmount(value, unitSystem)).toMatch(/^(?:a |[1-9⅛¼⅓½⅔¾]|0\.5)/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [75, '1 h 15 min'],
])('formatMinutes(%d) is "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});
