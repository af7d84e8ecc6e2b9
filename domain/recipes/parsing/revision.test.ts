import { formatIngredientLine, reviseRecipeMethod } from './revision';

const createIngredient = (name, quantity, unit, fields = {}) => ({
  name,
  normalizedName: name,
  quantity,
  unit,
  note: null,
  originalText: null,
  stepIndexes: [],
  ...fields,
});

// The text yields none of the fan program, the resting timer and the flour's step.
const BASE = {
  ingredients: [
    createIngredient('flour', 250, 'gram', { stepIndexes: [1] }),
    createIngredient('milk', 1 / 3, 'cup', { stepIndexes: [1] }),
  ],
  steps: ['Heat the oven to 200 °C.', 'Mix everything and let it rest.', 'Bake for 20 minutes.'],
  timers: [
    { stepIndex: 1, seconds: 600 },
    { stepIndex: 2, seconds: 1200 },
  ],
  applianceSteps: [{ stepIndex: 2, program: 'fan', tempC: 200, minutes: 20 }],
};

const toLines = (texts) => texts.map((text, baseIndex) => ({ text, baseIndex }));
const INGREDIENT_LINES = toLines(BASE.ingredients.map(formatIngredientLine));
const STEP_LINES = toLines(BASE.steps);
const replaceText = (lines, index, text) => lines.with(index, { ...lines[index], text });
const reviseSteps = (stepLines) => reviseRecipeMethod(BASE, INGREDIENT_LINES, stepLines);

describe('formatIngredientLine', () => {
  it.each([
    [createIngredient('flour', 1255, 'gram'), '1255 g flour'],
    [createIngredient('garlic', 2, 'clove', { note: 'crushed' }), '2 cloves garlic, crushed'],
    [createIngredient('salt', null, null), 'salt'],
    [createIngredient('butter', 100, 'gram', { originalText: '100g/3½oz butter' }), '100g/3½oz butter'],
  ])('formats ingredient %#', (ingredient, expected) => {
    expect(formatIngredientLine(ingredient)).toBe(expected);
  });
});

describe('reviseRecipeMethod', () => {
  it('changes nothing without an edit', () => {
    expect(reviseSteps(STEP_LINES)).toEqual(BASE);
  });

  it('parses an edited ingredient and keeps its steps', () => {
    const { ingredients } = reviseRecipeMethod(
      BASE,
      replaceText(INGREDIENT_LINES, 0, '300g flour'),
      STEP_LINES,
    );
    expect(ingredients[0]).toMatchObject({ quantity: 300, originalText: '300g flour', stepIndexes: [1] });
  });

  it('moves stored data with its step', () => {
    expect(reviseSteps([{ text: 'Warm the milk.', baseIndex: null }, ...STEP_LINES])).toMatchObject({
      ingredients: [{ stepIndexes: [2] }, { stepIndexes: [0, 2] }],
      timers: [{ stepIndex: 2 }, { stepIndex: 3 }],
      applianceSteps: [{ stepIndex: 3, program: 'fan' }],
    });
  });

  it('drops the data of a removed step', () => {
    expect(reviseSteps(replaceText(STEP_LINES, 1, ' '))).toMatchObject({
      ingredients: [{ stepIndexes: [] }, { stepIndexes: [] }],
      timers: [{ stepIndex: 1, seconds: 1200 }],
    });
  });

  it('keeps the oven setting of a reworded step', () => {
    const { applianceSteps } = reviseSteps(replaceText(STEP_LINES, 2, 'Bake for 20 minutes, until golden.'));
    expect(applianceSteps).toEqual(BASE.applianceSteps);
  });

  it('follows an edited duration', () => {
    const { timers, applianceSteps } = reviseSteps(replaceText(STEP_LINES, 2, 'Bake for 25 minutes.'));
    expect([timers[1].seconds, applianceSteps[0].minutes]).toEqual([1500, 25]);
  });

  it('applies an edited temperature to the later step that bakes', () => {
    const { applianceSteps } = reviseSteps(replaceText(STEP_LINES, 0, 'Heat the oven to 220 °C.'));
    expect(applianceSteps).toEqual([{ stepIndex: 2, program: 'fan', tempC: 220, minutes: 20 }]);
  });

  it('drops the oven setting of a step that no longer bakes', () => {
    expect(reviseSteps(replaceText(STEP_LINES, 2, 'Fry for 20 minutes.')).applianceSteps).toEqual([]);
  });
});
