import { createTestRecipe } from '../../test/createTestRecipe';
import { addDays } from '../dates';
import { fillWeek, pickReplacement } from './fillWeek';
import { explainMeals } from './reasons';

const MONDAY = '2027-06-07';
const FRIDAY = '2027-06-11';
const SATURDAY = '2027-06-12';
const SUNDAY = '2027-06-13';
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

const createRecipe = (title, ingredients, fields = {}) => createTestRecipe({ title, ingredients, ...fields });
const createItem = (name, quantity = 500, expiresOn = null) => ({ name, quantity, unit: 'g', expiresOn });
const createMeal = (date, recipeId, fields = {}) => ({
  date,
  slot: 'dinner',
  recipeId,
  servings: 2,
  cooked: false,
  ...fields,
});

/** By default only Sunday's dinner is left to fill. */
function createRequest({ choices = {}, ...fields }) {
  return {
    pantryItems: [],
    meals: [],
    savedRecipeIds: new Set(),
    weekStart: MONDAY,
    today: SUNDAY,
    servings: 2,
    choices: { slots: ['dinner'], diet: null, maxWeekdayMinutes: null, ...choices },
    ...fields,
  };
}

const listPickIds = (fields, seed = 1) =>
  fillWeek(createRequest(fields), seed).picks.map(({ recipe }) => recipe.id);

/** Returns the distinct outcomes over several seeds, so that noise cannot make a test pass. */
const listOutcomes = (fields) => [
  ...new Set(SEEDS.map((seed) => listPickIds(fields, seed).sort().join(' '))),
];

const SIMILAR_RECIPES = ['leeks', 'carrots', 'kale', 'fennel', 'beets', 'okra', 'corn', 'squash'].map(
  (name) => createRecipe(`${name} stew`, [name]),
);

describe('slots', () => {
  it('fills the empty slots from today on', () => {
    const request = createRequest({
      recipes: SIMILAR_RECIPES,
      today: FRIDAY,
      meals: [createMeal(SATURDAY, 'kale-stew')],
    });
    expect(fillWeek(request, 1).picks.map(({ date }) => date)).toEqual([FRIDAY, SUNDAY]);
  });

  it('fills only the chosen meals', () => {
    const recipes = [createRecipe('Soup', ['leeks'], { mealTypes: ['lunch'] }), ...SIMILAR_RECIPES];
    expect(listPickIds({ recipes, choices: { slots: ['lunch'] } })).toEqual(['soup']);
  });

  it('reports the slots that would need a repeat', () => {
    const request = createRequest({ recipes: [createRecipe('Soup', ['leeks'])], today: SATURDAY });
    expect(fillWeek(request, 1).unfilledSlots).toEqual([{ date: SUNDAY, slot: 'dinner' }]);
  });

  it('does not repeat a meal that was cooked this week', () => {
    const meals = [createMeal(MONDAY, 'soup', { cooked: true })];
    expect(listPickIds({ recipes: [createRecipe('Soup', ['leeks'])], meals })).toEqual([]);
  });
});

describe('seed', () => {
  it('gives the same week for the same seed', () => {
    const fields = { recipes: SIMILAR_RECIPES, today: MONDAY };
    expect(listPickIds(fields, 7)).toEqual(listPickIds(fields, 7));
  });

  it('varies close calls with the seed', () => {
    expect(listOutcomes({ recipes: SIMILAR_RECIPES }).length).toBeGreaterThan(1);
  });
});

describe('filters', () => {
  it('keeps to the diet', () => {
    const recipes = [
      createRecipe('Steak', ['beef']),
      createRecipe('Dal', ['lentils', 'onions'], { diets: ['vegan'] }),
    ];
    expect(listOutcomes({ recipes, choices: { diet: 'vegan' } })).toEqual(['dal']);
  });

  it('limits the time on weekdays only', () => {
    const recipes = [createRecipe('Roast', ['beef'], { totalMinutes: 120 })];
    const request = createRequest({ recipes, today: FRIDAY, choices: { maxWeekdayMinutes: 30 } });
    expect(fillWeek(request, 1).picks.map(({ date }) => date)).toEqual([SATURDAY]);
  });

  it.each([
    ['dinner', ['dinner', 'dessert']],
    ['breakfast', ['dessert', 'breakfast']],
  ])('never picks a dessert for %s', (slot, mealTypes) => {
    const recipes = [createRecipe('Cake', ['flour'], { mealTypes })];
    expect(listPickIds({ recipes, choices: { slots: [slot] } })).toEqual([]);
  });

  it('never picks a recipe without ingredients', () => {
    expect(listPickIds({ recipes: [createRecipe('Draft', [])] })).toEqual([]);
  });
});

describe('preferences', () => {
  const spinachPie = createRecipe('Spinach pie', [['spinach', 200, 'gram'], 'feta']);
  const rice = createRecipe('Rice', [['rice', 100, 'gram']]);

  it('prefers a recipe that is in stock', () => {
    expect(listOutcomes({ recipes: [...SIMILAR_RECIPES, rice], pantryItems: [createItem('rice')] })).toEqual([
      'rice',
    ]);
  });

  it('prefers expiring food to a full match', () => {
    const pantryItems = [createItem('rice'), createItem('spinach', 200, SUNDAY)];
    expect(listOutcomes({ recipes: [rice, spinachPie], pantryItems })).toEqual(['spinach-pie']);
  });

  it('does not buy more to use food that can wait for the next week', () => {
    const recipes = [
      createRecipe('pie', ['spinach', 'feta', 'filo pastry']),
      createRecipe('rice', ['rice', 'peas']),
    ];
    const pantryItems = [createItem('spinach', 500, addDays(SUNDAY, 3)), createItem('rice')];
    const meals = [0, 1, 2, 3, 4, 5].map((dayIndex) => createMeal(addDays(MONDAY, dayIndex), 'unknown'));
    expect(listOutcomes({ recipes, pantryItems, meals, today: MONDAY })).toEqual([recipes[1].id]);
  });

  it('does not count on food that has expired by the day of the meal', () => {
    const pantryItems = [createItem('rice'), createItem('spinach', 200, SATURDAY)];
    expect(listOutcomes({ recipes: [rice, spinachPie], pantryItems })).toEqual(['rice']);
  });

  it('gives no priority to expiring food that a planned meal uses', () => {
    const recipes = [rice, spinachPie, createRecipe('Salad', [['spinach', 100, 'gram']])];
    const pantryItems = [createItem('rice'), createItem('spinach', 500, SUNDAY)];
    const meals = [createMeal(SUNDAY, 'salad', { slot: 'lunch' })];
    expect(listOutcomes({ recipes, pantryItems, meals })).toEqual(['rice']);
  });

  it('does not let one bunch of spinach justify a second meal', () => {
    const soup = createRecipe('Spinach soup', [['spinach', 200, 'gram'], 'leeks', 'cream']);
    const pantryItems = [createItem('spinach', 200, SUNDAY)];
    expect(listOutcomes({ recipes: [spinachPie, soup, rice], pantryItems, today: SATURDAY })).toEqual([
      'rice spinach-pie',
    ]);
  });

  it('prefers a saved recipe', () => {
    expect(listOutcomes({ recipes: SIMILAR_RECIPES, savedRecipeIds: new Set(['okra-stew']) })).toEqual([
      'okra-stew',
    ]);
  });

  it('prefers ingredients that another meal already needs', () => {
    const recipes = [
      createRecipe('Bake', [['potatoes', 500, 'gram'], ['leeks', 300, 'gram'], 'feta', 'dill']),
      createRecipe('Salad', [['cucumber', 300, 'gram'], ['tomatoes', 200, 'gram'], 'feta', 'dill']),
      createRecipe('Slaw', ['cabbage', 'carrots', 'mayonnaise', 'chives']),
    ];
    expect(listOutcomes({ recipes, meals: [createMeal(SUNDAY, 'bake', { slot: 'lunch' })] })).toEqual([
      'salad',
    ]);
  });

  it("avoids last week's meals", () => {
    const meals = [createMeal(addDays(MONDAY, -2), 'rice')];
    expect(listOutcomes({ recipes: [rice, spinachPie], meals })).toEqual(['spinach-pie']);
  });

  it('avoids the same cuisine on adjacent days', () => {
    const recipes = [
      createRecipe('Risotto', ['rice'], { cuisine: 'Italian' }),
      createRecipe('Pizza', ['flour'], { cuisine: 'Italian' }),
      createRecipe('Dal', ['lentils'], { cuisine: 'Indian' }),
    ];
    expect(listOutcomes({ recipes, meals: [createMeal(SATURDAY, 'risotto')] })).toEqual(['dal']);
  });

  it('avoids the same main ingredient on adjacent days', () => {
    const recipes = [
      createRecipe('Roast', ['chicken thighs']),
      createRecipe('Schnitzel', ['chicken breasts']),
      rice,
    ];
    expect(listOutcomes({ recipes, meals: [createMeal(SATURDAY, 'roast')] })).toEqual(['rice']);
  });

  it('finds the recipe for expiring food in a large library', () => {
    const recipes = [
      ...Array.from({ length: 500 }, (_, index) => createRecipe(`Stew ${index}`, ['leeks'])),
      spinachPie,
    ];
    expect(listPickIds({ recipes, pantryItems: [createItem('spinach', 200, SUNDAY)] })).toEqual([
      'spinach-pie',
    ]);
  });
});

describe('pickReplacement', () => {
  const recipes = SIMILAR_RECIPES.slice(0, 3);
  const meals = [createMeal(SATURDAY, 'leek-stew'), createMeal(SUNDAY, 'carrot-stew')];
  const request = createRequest({ recipes, meals });

  it('picks a recipe that is neither rejected nor planned', () => {
    expect(pickReplacement(request, meals[1], ['carrot-stew'], 1).id).toBe('kale-stew');
  });

  it('returns null when every fitting recipe is rejected', () => {
    expect(pickReplacement(request, meals[1], ['carrot-stew', 'kale-stew'], 1)).toBeNull();
  });
});

describe('explainMeals', () => {
  const recipes = [
    createRecipe('Pie', [['spinach', 200, 'gram'], 'feta']),
    createRecipe('Salad', [['spinach', 200, 'gram'], 'feta']),
  ];
  const meals = [createMeal(SATURDAY, 'pie'), createMeal(SUNDAY, 'salad')];
  const listReasons = (fields) =>
    explainMeals(createRequest({ recipes, meals, today: SATURDAY, ...fields })).map(({ reason }) => reason);

  it('credits an expiring item to the first meal that uses it', () => {
    expect(listReasons({ pantryItems: [createItem('Spinach', 200, SUNDAY)] })).toEqual([
      { kind: 'expiring', itemNames: ['Spinach'] },
      { kind: 'shared', ingredientName: 'feta', otherMeal: { date: SATURDAY, slot: 'dinner' } },
    ]);
  });

  it('calls a meal stocked only while the stock lasts', () => {
    const reasons = listReasons({ pantryItems: [createItem('spinach', 200), createItem('feta')] });
    expect(reasons).toEqual([{ kind: 'stocked' }, { kind: 'pantry', itemNames: ['feta'] }]);
  });

  it('names a saved recipe', () => {
    expect(listReasons({ savedRecipeIds: new Set(['pie']) })[0]).toEqual({ kind: 'saved' });
  });

  it('falls back to variety', () => {
    expect(listReasons({ meals: [meals[0]] })).toEqual([{ kind: 'variety' }]);
  });
});
