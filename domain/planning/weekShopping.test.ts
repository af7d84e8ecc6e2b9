import { createTestKitchen } from '../../test/createTestKitchen';
import { createTestRecipe } from '../../test/createTestRecipe';
import { reuseItemIds } from '../kitchen/contributions';
import { listNeededItems } from './demand';
import { createWeekContribution, summarizeShopping } from './weekShopping';

const MONDAY = '2027-06-07';
const TODAY = '2027-06-09';
const NEXT_MONDAY = '2027-06-14';
const DATES = [TODAY, '2027-06-10', '2027-06-11'];

let kitchen;
let recipesById;

beforeEach(() => {
  kitchen = createTestKitchen();
  recipesById = new Map();
});

function createRecipe(...ingredients) {
  const recipe = createTestRecipe({ id: `library-${recipesById.size}`, ingredients });
  recipesById.set(recipe.id, recipe);
  return recipe;
}

function planRecipes(recipes, fields = {}) {
  return recipes.map(({ id, servings }, index) =>
    kitchen.create('plan', { date: DATES[index], slot: 'dinner', recipeId: id, servings, ...fields }),
  );
}

function createOperation(weekStart = MONDAY) {
  const rows = { meals: kitchen.listRows('plan'), pantryItems: kitchen.listRows('pantry') };
  return createWeekContribution({ ...rows, recipesById, weekStart, today: TODAY }, kitchen.createId);
}

function shopForWeek(weekStart = MONDAY) {
  const before = kitchen.getState().list;
  kitchen.mutate('list', [reuseItemIds(createOperation(weekStart), before)]);
  return summarizeShopping(before, kitchen.getState().list, weekStart);
}

function addMissing(recipe) {
  const items = listNeededItems([{ recipe, servings: recipe.servings }], kitchen.listRows('pantry')).map(
    (item) => ({ id: kitchen.createId(), ...item }),
  );
  kitchen.mutate('list', [
    { type: 'contribute', source: 'recipe', id: recipe.id, recipeIds: [recipe.id], items },
  ]);
}

const removeMeal = ({ id }) => kitchen.mutate('plan', [{ type: 'delete', id }]);
const planButterRecipes = () =>
  planRecipes([createRecipe(['butter', 200, 'gram']), createRecipe(['butter', 300, 'gram'])]);
const listUncheckedItems = () =>
  kitchen
    .listRows('list')
    .filter(({ checked }) => !checked)
    .map(({ name, quantity, unit }) => `${name} ${quantity} ${unit}`);

it('counts a recipe once when its missing ingredients are added again', () => {
  const [first, second] = [createRecipe(['carrots', 2]), createRecipe(['carrots', 3])];
  [first, second, first].forEach(addMissing);
  expect(listUncheckedItems()).toEqual(['Carrots 5 pcs']);
});

it('gives one row of 500 g for 200 g and 300 g, also when repeated', () => {
  planButterRecipes();
  shopForWeek();
  shopForWeek();
  expect(listUncheckedItems()).toEqual(['Butter 500 g']);
});

it('sums the demand and subtracts the stock once', () => {
  const recipe = createRecipe(['cream', 200, 'milliliter']);
  planRecipes([recipe, recipe, recipe]);
  kitchen.create('pantry', { name: 'cream', quantity: 250, unit: 'ml' });
  shopForWeek();
  expect(listUncheckedItems()).toEqual(['Cream 350 ml']);
});

it('subtracts a pantry row once when two ingredient names match it', () => {
  planRecipes([createRecipe(['milk', 400, 'milliliter']), createRecipe(['whole milk', 400, 'milliliter'])]);
  kitchen.create('pantry', { name: 'whole milk', quantity: 500, unit: 'ml' });
  shopForWeek();
  expect(listUncheckedItems()).toEqual(['Whole milk 300 ml']);
});

it('counts a recipe once when it is planned after its missing ingredients were added', () => {
  const recipe = createRecipe(['carrots', 2]);
  addMissing(recipe);
  planRecipes([recipe]);
  shopForWeek();
  expect(listUncheckedItems()).toEqual(['Carrots 2 pcs']);
});

it('shrinks a row after a meal is removed', () => {
  const [entry] = planButterRecipes();
  shopForWeek();
  removeMeal(entry);
  shopForWeek();
  expect(listUncheckedItems()).toEqual(['Butter 300 g']);
});

it('deletes a row after its last meal is removed', () => {
  const entries = planButterRecipes();
  shopForWeek();
  entries.forEach(removeMeal);
  expect(shopForWeek()).toMatchObject({ items: [], removedCount: 1 });
});

it('keeps what a person typed after the meals are removed', () => {
  kitchen.create('list', { name: 'Butter', quantity: 100, unit: 'g' });
  const entries = planButterRecipes();
  shopForWeek();
  entries.forEach(removeMeal);
  shopForWeek();
  expect(listUncheckedItems()).toEqual(['Butter 100 g']);
});

it('counts stock in an unconvertible unit as covered', () => {
  planRecipes([createRecipe(['pasta', 400, 'gram'])]);
  kitchen.create('pantry', { name: 'pasta', quantity: 1, unit: 'pack' });
  shopForWeek();
  expect(listUncheckedItems()).toEqual([]);
});

it('counts checked rows as bought', () => {
  kitchen.create('list', { name: 'Butter', quantity: 200, unit: 'g', checked: true });
  planButterRecipes();
  shopForWeek();
  expect(listUncheckedItems()).toEqual(['Butter 300 g']);
});

it('adds buyable amounts and no staples', () => {
  planRecipes([createRecipe(['butter', 2, 'tablespoon'], ['onions', 1.5], ['salt', 1, 'teaspoon'])]);
  shopForWeek();
  expect(listUncheckedItems()).toEqual(['Butter 30 g', 'Onions 2 pcs']);
});

it('scales to the planned servings', () => {
  planRecipes([createRecipe(['butter', 200, 'gram'])], { servings: 3 });
  shopForWeek();
  expect(listUncheckedItems()).toEqual(['Butter 300 g']);
});

it('leaves out cooked meals', () => {
  const [entry] = planButterRecipes();
  kitchen.update('plan', entry.id, { cooked: true });
  shopForWeek();
  expect(listUncheckedItems()).toEqual(['Butter 300 g']);
});

it('covers an uncooked meal from earlier in the week', () => {
  planRecipes([createRecipe(['butter', 200, 'gram'])], { date: MONDAY });
  shopForWeek();
  expect(listUncheckedItems()).toEqual(['Butter 200 g']);
});

it("gives this week's meals the stock before next week's", () => {
  const recipe = createRecipe(['butter', 200, 'gram']);
  planRecipes([recipe]);
  planRecipes([recipe], { date: NEXT_MONDAY });
  kitchen.create('pantry', { name: 'butter', quantity: 250, unit: 'g' });
  shopForWeek(NEXT_MONDAY);
  expect(listUncheckedItems()).toEqual(['Butter 150 g']);
});

it('creates no operation while a planned recipe is unknown', () => {
  planRecipes([{ id: 'library-new', servings: 2 }]);
  expect(createOperation()).toBeNull();
});

it('reports no change when repeated', () => {
  planButterRecipes();
  shopForWeek();
  expect(shopForWeek()).toMatchObject({
    items: [{ name: 'Butter' }],
    addedCount: 0,
    updatedCount: 0,
    removedCount: 0,
  });
});

describe('stock with an expiry date', () => {
  test.each([
    ['has expired', '2027-06-08', MONDAY, ['Cream']],
    ['expires today', TODAY, MONDAY, []],
    ['expires before a later week', '2027-06-13', NEXT_MONDAY, ['Cream']],
  ])('that %s', (_case, expiresOn, weekStart, expectedNames) => {
    kitchen.create('pantry', { name: 'cream', quantity: 1, unit: 'l', expiresOn });
    planRecipes([createRecipe(['cream', 200, 'milliliter'])], {
      date: weekStart === MONDAY ? TODAY : weekStart,
    });

    expect(shopForWeek(weekStart).items.map(({ name }) => name)).toEqual(expectedNames);
  });
});
