import { createPantryIndex } from '../catalog';
import { getIngredientStatuses, planDeductions } from './stock';

const createRecipe = (...ingredients) => ({
  servings: 2,
  ingredients: ingredients.map(([quantity, unit, name]) => ({ name, quantity, unit, note: null })),
});
const createItem = (quantity, unit, name, expiresOn = null) => ({ name, quantity, unit, expiresOn });
const listQuantities = (deductions) => deductions.map(({ quantity }) => quantity);

describe('planDeductions', () => {
  test('scales by servings', () => {
    const deductions = planDeductions(createRecipe([2, null, 'eggs']), 3, [createItem(6, 'pcs', 'eggs')]);
    expect(deductions).toMatchObject([{ quantity: 3, remainingQuantity: 3 }]);
  });

  test('ten deductions of 0.1 l from 1 l leave exactly 0', () => {
    let milk = createItem(1, 'l', 'milk');
    for (let count = 0; count < 10; count++) {
      const [deduction] = planDeductions(createRecipe([100, 'milliliter', 'milk']), 2, [milk]);
      milk = { ...milk, quantity: deduction.remainingQuantity };
    }
    expect(milk.quantity).toBe(0);
  });

  test('converts spoons to grams by density', () => {
    const deductions = planDeductions(createRecipe([2, 'tablespoon', 'butter']), 2, [
      createItem(250, 'g', 'butter'),
    ]);
    expect(listQuantities(deductions)).toEqual([28.8]);
  });

  test('does not guess the share of a pack', () => {
    const deductions = planDeductions(createRecipe([400, 'gram', 'pasta']), 2, [
      createItem(1, 'pack', 'pasta'),
    ]);
    expect(deductions).toMatchObject([{ quantity: null, remainingQuantity: null }]);
  });

  test('empties the earliest-expiring item, then takes from the next', () => {
    const items = [createItem(1, 'l', 'milk'), createItem(200, 'ml', 'whole milk', '2027-06-10')];
    expect(planDeductions(createRecipe([500, 'milliliter', 'milk']), 2, items)).toMatchObject([
      { item: items[1], quantity: 200 },
      { item: items[0], quantity: 0.3 },
    ]);
  });

  test('sums two ingredients on one item, never below 0', () => {
    const recipe = createRecipe([100, 'gram', 'butter'], [80, 'gram', 'butter']);
    expect(planDeductions(recipe, 2, [createItem(150, 'g', 'butter')])).toMatchObject([
      { quantity: 150, remainingQuantity: 0 },
    ]);
  });

  test('skips staples', () => {
    expect(planDeductions(createRecipe([1, 'teaspoon', 'salt']), 2, [createItem(500, 'g', 'salt')])).toEqual(
      [],
    );
  });
});

describe('getIngredientStatuses', () => {
  const getStatuses = (recipe, items) => getIngredientStatuses(recipe, 4, createPantryIndex(items));

  test('marks each ingredient', () => {
    const recipe = createRecipe([1, null, 'egg'], [1, null, 'lemon'], [1, 'pinch', 'salt']);
    const statuses = getStatuses(recipe, [createItem(6, 'pcs', 'eggs')]);
    expect(statuses.map(({ status }) => status)).toEqual(['have', 'missing', 'staple']);
  });

  test('a short ingredient is stocked, with its shortfall at the given servings', () => {
    expect(getStatuses(createRecipe([200, 'gram', 'flour']), [createItem(0.1, 'kg', 'flour')])).toMatchObject(
      [{ status: 'have', shortfall: { quantity: 300, unit: 'gram' } }],
    );
  });

  test('stock in an unconvertible unit is not short', () => {
    expect(
      getStatuses(createRecipe([400, 'gram', 'pasta']), [createItem(0.25, 'pack', 'pasta')]),
    ).toMatchObject([{ status: 'have', shortfall: null }]);
  });
});
