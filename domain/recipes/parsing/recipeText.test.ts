import fc from 'fast-check';
import { convertStepTemperatures } from '../temperatures';
import { buildRecipeContent } from './recipeContent';
import { parseRecipeText } from './recipeText';

test('splits a recipe with headings', () => {
  const text = `# Leek pasta
    A quick supper.
    Serves 2 | Prep: 10 mins | Cook time: 15 mins

    **Ingredients**
    - 200 g pasta
    For the sauce
    - 2 leeks

    Method:
    1. Boil the pasta.
    Drain it.
    2. Fry the leeks.

    Notes
    Keeps for a day.`;
  expect(parseRecipeText(text)).toEqual({
    title: 'Leek pasta',
    description: 'A quick supper.\n\nNotes: Keeps for a day.',
    servings: 2,
    totalMinutes: 25,
    ingredientLines: ['200 g pasta', '2 leeks'],
    steps: ['Boil the pasta. Drain it.', 'Fry the leeks.'],
  });
});

test('splits a recipe without headings or punctuation', () => {
  expect(
    parseRecipeText('Flapjacks\n250g oats\n125g butter\nsalt\nmelt the butter\nbake 20 minutes'),
  ).toMatchObject({
    title: 'Flapjacks',
    ingredientLines: ['250g oats', '125g butter', 'salt'],
    steps: ['melt the butter', 'bake 20 minutes'],
  });
});

test('joins the wrapped lines of a photographed page', () => {
  const text = `ONION SOUP
    SERVES FOUR
    4 onions, peeled and
    thinly sliced
    1 litre beef stock
    1 Cook the onions gently for 40 minutes, stir-
    ring often. Do not let them burn.
    2 Add the stock and simmer for
    20 minutes.`;
  expect(parseRecipeText(text)).toMatchObject({
    title: 'Onion soup',
    servings: 4,
    ingredientLines: ['4 onions, peeled and thinly sliced', '1 litre beef stock'],
    steps: [
      'Cook the onions gently for 40 minutes, stirring often. Do not let them burn.',
      'Add the stock and simmer for 20 minutes.',
    ],
  });
});

test('reads step numbers on lines of their own', () => {
  expect(parseRecipeText('Toast\nDirections\nStep 1\nSlice.\n\nStep 2\nToast it.').steps).toEqual([
    'Slice.',
    'Toast it.',
  ]);
});

test('keeps a sub-heading with the step that follows it', () => {
  expect(parseRecipeText('Cake\nMethod\nBake it.\nFor the icing:\nBeat the butter.').steps).toEqual([
    'Bake it.',
    'For the icing: Beat the butter.',
  ]);
});

test.each([
  ['2 eggs\n1 cup milk', ''],
  ['15 minute noodles\n2 eggs', '15 minute noodles'],
])('finds the title of %j', (text, title) => {
  expect(parseRecipeText(text).title).toBe(title);
});

test('any text builds a recipe with named ingredients and positive numbers', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '\n',
      ' ',
      '1',
      '0',
      '1/0',
      '½',
      'g',
      '(',
      ')',
      ',',
      '°C',
      'Method',
      'Ingredients',
      'bake ',
      ' min',
    ),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 60, size: 'max' }), (fragments) => {
      const text = fragments.join('');
      const lines = text.split('\n');
      const recipe = buildRecipeContent({ ...parseRecipeText(text), ingredientLines: lines, steps: lines });
      expect(recipe.ingredients.filter(({ name, quantity }) => !name || !((quantity ?? 1) > 0))).toEqual([]);
      expect(recipe.timers.filter(({ seconds }) => !(seconds > 0))).toEqual([]);
      expect(convertStepTemperatures(text, 'us')).not.toContain('NaN');
    }),
    { seed: 1, numRuns: 300 },
  );
});
