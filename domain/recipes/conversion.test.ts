import {
  convertIngredientToUnit,
  roundUpBuyableAmount,
  scaleIngredient,
  toBuyableAmount,
} from './conversion';

test('scaleIngredient leaves an ingredient without a quantity unchanged', () => {
  expect(scaleIngredient({ quantity: null }, 2, 4)).toEqual({ quantity: null });
});

describe('convertIngredientToUnit', () => {
  test.each([
    [{ name: 'butter', quantity: 2, unit: 'tablespoon' }, 'g', 28.8],
    [{ name: 'butter', quantity: 1, unit: 'stick' }, 'g', 113.4],
    [{ name: 'milk', quantity: 1, unit: 'cup' }, 'l', 0.24],
    [{ name: 'onions', quantity: 2, unit: null }, 'kg', 0.3],
    [{ name: 'onions', quantity: 300, unit: 'gram' }, 'pcs', 2],
    [{ name: 'garlic', quantity: 3, unit: 'clove' }, 'pcs', 0.3],
    [{ name: 'garlic cloves', quantity: 3, unit: null }, 'pcs', 0.3],
    [{ name: 'chickpeas', quantity: 2, unit: 'can', note: '400 g, drained' }, 'g', 800],
    [{ name: 'chickpeas', quantity: 2, unit: 'can' }, 'pack', 2],
    [{ name: 'salmon fillets', quantity: 2, unit: null, note: '150 g each' }, 'g', 300],
  ])('converts %j to %s', (ingredient, unit, expected) => {
    expect(convertIngredientToUnit(ingredient, unit)).toBeCloseTo(expected);
  });

  test.each([
    [{ name: 'pasta', quantity: 400, unit: 'gram' }, 'pack'],
    [{ name: 'chickpeas', quantity: 1, unit: 'can' }, 'g'],
    [{ name: 'spinach', quantity: 1, unit: 'handful' }, 'g'],
    [{ name: 'zorbleberries', quantity: 1, unit: 'cup' }, 'g'],
    [{ name: 'milk', quantity: null, unit: null }, 'ml'],
  ])('does not guess %j in %s', (ingredient, unit) => {
    expect(convertIngredientToUnit(ingredient, unit)).toBeNull();
  });
});

describe('buyable amounts', () => {
  test.each([
    [{ name: 'butter', quantity: 2, unit: 'tablespoon' }, 30, 'g'],
    [{ name: 'butter', quantity: 500, unit: 'gram' }, 500, 'g'],
    [{ name: 'onions', quantity: 1.5, unit: null }, 2, 'pcs'],
    [{ name: 'whole chicken', quantity: 1.8, unit: 'kilogram' }, 1800, 'g'],
    [{ name: 'carrots', quantity: 3, unit: null }, 3, 'pcs'],
    [{ name: 'garlic', quantity: 2, unit: 'clove' }, 1, 'pcs'],
    [{ name: 'zorbleberries', quantity: 1, unit: 'pound' }, 455, 'g'],
  ])('%j is bought as %d %s', (ingredient, quantity, unit) => {
    expect(roundUpBuyableAmount(toBuyableAmount(ingredient))).toEqual({ quantity, unit });
  });

  test('the amount is unrounded, so that it can be summed', () => {
    expect(toBuyableAmount({ name: 'onion', quantity: 0.5, unit: null })).toEqual({
      quantity: 0.5,
      unit: 'pcs',
    });
  });

  test('a spoonful of an unknown food has no amount', () => {
    expect(toBuyableAmount({ name: 'zorbleberries', quantity: 1, unit: 'teaspoon' })).toBeNull();
  });

  test('floating-point error does not round up to another piece', () => {
    expect(roundUpBuyableAmount({ quantity: (0.1 + 0.2) * 10, unit: 'pcs' }).quantity).toBe(3);
  });
});
