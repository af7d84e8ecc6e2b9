import { LIMITS } from '../limits';
import { buildRecipeContent } from './parsing';
import { findRecipeProblems } from './problems';

const buildContent = (overrides) =>
  buildRecipeContent({ title: 'Toast', ingredientLines: ['1 egg'], steps: ['Fry the egg.'], ...overrides });

test('finds no problem in an ordinary recipe', () => {
  expect(findRecipeProblems(buildContent({}))).toEqual([]);
});

test('counts an emoji as one character', () => {
  expect(findRecipeProblems(buildContent({ title: '🍞'.repeat(LIMITS.nameLength) }))).toEqual([]);
});

test.each([
  [{ code: 'title_missing' }, { title: ' ' }],
  [{ code: 'title_too_long' }, { title: 'a'.repeat(LIMITS.nameLength + 1) }],
  [{ code: 'description_too_long' }, { description: 'a'.repeat(LIMITS.recipeTextLength + 1) }],
  [{ code: 'cuisine_invalid' }, { cuisine: '' }],
  [{ code: 'source_too_long' }, { source: 'a'.repeat(LIMITS.recipeSourceLength + 1) }],
  [{ code: 'servings_out_of_range' }, { servings: 1.5 }],
  [{ code: 'total_minutes_out_of_range' }, { totalMinutes: LIMITS.recipeMinutes + 1 }],
  [{ code: 'too_many_ingredients' }, { ingredientLines: Array(LIMITS.recipeIngredients + 1).fill('1 egg') }],
  [{ code: 'too_many_steps' }, { steps: Array(LIMITS.recipeSteps + 1).fill('Stir.') }],
  [{ code: 'step_too_long', index: 0 }, { steps: ['a'.repeat(LIMITS.recipeTextLength + 1)] }],
])('reports %j', (problem, overrides) => {
  expect(findRecipeProblems(buildContent(overrides))).toEqual([problem]);
});

test('reports a timer of a step that does not exist', () => {
  const content = { ...buildContent({}), timers: [{ stepIndex: 1, seconds: 60 }] };

  expect(findRecipeProblems(content)).toEqual([{ code: 'step_index_out_of_range' }]);
});

test('reports an oven temperature above the limit', () => {
  const applianceSteps = [{ stepIndex: 0, program: 'fan', tempC: LIMITS.ovenTempC + 1, minutes: 5 }];

  expect(findRecipeProblems({ ...buildContent({}), applianceSteps })).toEqual([
    { code: 'step_setting_out_of_range', index: 0 },
  ]);
});

test.each([
  ['ingredient_name_missing', { name: '' }],
  ['ingredient_too_long', { originalText: 'a'.repeat(LIMITS.recipeLineLength + 1) }],
  ['ingredient_quantity_out_of_range', { quantity: LIMITS.quantity + 1 }],
])('reports %s with the index of the ingredient', (code, overrides) => {
  const content = buildContent({});
  const ingredients = [...content.ingredients, { ...content.ingredients[0], ...overrides }];

  expect(findRecipeProblems({ ...content, ingredients })).toEqual([{ code, index: 1 }]);
});
