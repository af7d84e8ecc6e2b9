import { describe, expect, test } from 'vitest';
import { buildRecipe } from './buildRecipe';

function buildWithSteps(steps) {
  return buildRecipe({
    id: 'roast-onions',
    title: 'Roast onions',
    description: 'Sweet and soft.',
    cuisine: null,
    mealTypes: ['dinner'],
    totalMinutes: 45,
    servings: 2,
    ingredients: [
      [4, null, 'red onions', 'halved'],
      [1, 'tablespoon', 'olive oil'],
      [1, 'teaspoon', 'sesame oil'],
      [1, 'teaspoon', 'sugar'],
      [1, 'teaspoon', 'brown sugar'],
    ],
    steps,
  });
}

function listStepIndexes(steps) {
  return buildWithSteps(steps).content.ingredients.map(({ stepIndexes }) => stepIndexes);
}

describe('buildRecipe', () => {
  test('links an ingredient to each step that refers to words of its name', () => {
    expect(listStepIndexes(['Peel the [onions].', 'Wait.', 'Turn each [onion].'])[0]).toEqual([0, 2]);
  });

  test('prefers an exact name to a name that contains the reference', () => {
    expect(listStepIndexes(['Add the [sugar].'])).toEqual([[], [], [], [0], []]);
  });

  test('removes the brackets from the text', () => {
    expect(buildWithSteps(['Peel the [onions].']).content.steps).toEqual(['Peel the onions.']);
  });

  test.each(['oil', 'butter'])('rejects the ambiguous or unknown reference [%s]', (reference) => {
    expect(() => buildWithSteps([`Add the [${reference}].`])).toThrow(
      `[${reference}] in recipe "roast-onions"`,
    );
  });

  test('gives an oven step a timer and an appliance step', () => {
    const steps = ['Heat the oven.', { text: 'Roast.', minutes: 30, oven: { program: 'fan', tempC: 200 } }];

    expect(buildWithSteps(steps).content).toMatchObject({
      timers: [{ stepIndex: 1, seconds: 1800 }],
      applianceSteps: [{ stepIndex: 1, program: 'fan', tempC: 200, minutes: 30 }],
    });
  });

  test('derives the diets from the ingredients', () => {
    expect(buildWithSteps([]).diets).toEqual(['vegetarian', 'vegan', 'gluten-free', 'dairy-free']);
  });
});
