import { createTestRecipe } from '../../test/createTestRecipe';
import { listNeededItems } from './demand';

const createMeal = (title, ingredients, servings = 2) => ({
  recipe: createTestRecipe({ title, ingredients, servings: 2 }),
  servings,
});
const createStock = (name, quantity, unit) => ({ name, quantity, unit, expiresOn: null });

describe('listNeededItems', () => {
  it('sums a food over the meals', () => {
    const meals = [createMeal('A', [['butter', 200, 'gram']]), createMeal('B', [['butter', 300, 'gram']])];

    expect(listNeededItems(meals, [])).toEqual([
      { name: 'Butter', quantity: 500, unit: 'g', recipeIds: ['a', 'b'] },
    ]);
  });

  it('subtracts the stock once', () => {
    const meals = ['A', 'B', 'C'].map((title) => createMeal(title, [['cream', 200, 'milliliter']]));

    expect(listNeededItems(meals, [createStock('cream', 250, 'ml')])).toMatchObject([{ quantity: 350 }]);
  });

  it('scales by the servings', () => {
    expect(listNeededItems([createMeal('A', [['carrots', 2]], 6)], [])).toMatchObject([{ quantity: 6 }]);
  });

  it('rounds up after summing', () => {
    const meals = ['A', 'B', 'C'].map((title) => createMeal(title, [['onion', 0.5]]));

    expect(listNeededItems(meals, [])).toMatchObject([{ quantity: 2, unit: 'pcs' }]);
  });

  it('converts a kitchen measure to a buyable unit', () => {
    const meal = createMeal('A', [['butter', 2, 'tablespoon']]);

    expect(listNeededItems([meal], [])).toMatchObject([{ quantity: 30, unit: 'g' }]);
  });

  it('merges synonyms', () => {
    const meals = [createMeal('A', [['courgettes', 2]]), createMeal('B', [['zucchini', 1]])];

    expect(listNeededItems(meals, [])).toMatchObject([{ name: 'Courgettes', quantity: 3 }]);
  });

  it('omits staples', () => {
    expect(listNeededItems([createMeal('A', ['salt', ['olive oil', 2, 'tablespoon']])], [])).toEqual([]);
  });

  it('counts stock in an unconvertible unit as covered', () => {
    const meal = createMeal('A', [['pasta', 400, 'gram']]);

    expect(listNeededItems([meal], [createStock('pasta', 0.25, 'pack')])).toEqual([]);
  });

  it('lists an ingredient without an amount without a quantity', () => {
    expect(listNeededItems([createMeal('A', ['butter'])], [])).toMatchObject([
      { quantity: null, unit: null },
    ]);
  });

  it('lists a food once when only some of its uses have an amount', () => {
    const meal = createMeal('A', ['butter', ['butter', 50, 'gram']]);

    expect(listNeededItems([meal], [])).toMatchObject([{ quantity: 50 }]);
  });
});
