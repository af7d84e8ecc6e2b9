import { createPantryIndex, FOODS, isIngredientMatch, isStaple } from '.';

describe('isIngredientMatch', () => {
  test.each([
    ['a kind for the general food', 'whole milk', 'milk'],
    ['the general food for a kind', 'flour', 'all-purpose flour'],
    ['a name with an emoji', 'Milk🥛', 'milk'],
    ['a synonym', 'courgette', 'zucchini'],
    ['another spelling', 'Greek yoghurt', 'greek yogurt'],
    ['an interchangeable kind', 'whole milk', '2% milk'],
    ['a strained yogurt for a plain one', 'skyr', 'natural yogurt'],
    ['a leaf for salad greens', 'romaine', 'salad greens'],
    ['a branded product', 'Gold Medal flour', 'plain flour'],
    ['a prepared ingredient', 'chicken breast', 'boneless, skinless chicken breasts, diced'],
    ['a fruit for its juice', 'limes', 'juice of 1 lime'],
    ['the first alternative', 'butter', 'butter or margarine'],
    ['an alternative that shares the head noun', 'chicken broth', 'chicken or vegetable stock'],
    ['an unknown name contained in the ingredient', 'scamorza', 'smoked scamorza'],
    ['an unknown name that contains the ingredient', 'smoked scamorza', 'scamorza'],
    ['a name in another script', '豆腐', '豆腐'],
  ])('accepts %s', (_description, pantryName, ingredientName) => {
    expect(isIngredientMatch(pantryName, ingredientName)).toBe(true);
  });

  test.each([
    ['part of a word', 'eggplant', 'egg'],
    ['a product made from the ingredient', 'tomato paste', 'tomato'],
    ['another food with the same head noun', 'peanut butter', 'butter'],
    ['the head noun of another food', 'milk', 'coconut milk'],
    ['an unlisted food with the same head noun', 'macadamia milk', 'milk'],
    ['a kind that is not interchangeable', 'cheddar', 'feta'],
    ['a sweetened kind for the plain food', 'strawberry yogurt', 'yogurt'],
    ['a cut of another animal', 'lamb ribs', 'pork ribs'],
    ['the general food for a kind with no substitute', 'rice', 'sticky rice'],
    ['a listed kind for an unlisted one', 'cheddar', 'taleggio cheese'],
    ['another unlisted flavor', 'peach jam', 'fig jam'],
    ['an unlisted flavor for a listed one', 'peach jam', 'strawberry jam'],
    ['the dried form for the fresh one', 'dried thyme', 'fresh thyme'],
    ['an alternative without its head noun', 'chicken', 'chicken or vegetable stock'],
    ['a generic noun', 'sauce', 'soy sauce'],
    ['empty names', '', ''],
  ])('rejects %s', (_description, pantryName, ingredientName) => {
    expect(isIngredientMatch(pantryName, ingredientName)).toBe(false);
  });
});

describe('isStaple', () => {
  test.each([
    'olive oil',
    'sea salt',
    'black pepper',
    'pepper',
    'warm water',
    'salt and freshly ground black pepper',
    'oil for frying',
  ])('accepts %s', (name) => {
    expect(isStaple(name)).toBe(true);
  });

  test.each([
    'bell pepper',
    'salted butter',
    'peppers',
    'ghost pepper',
    'sesame oil',
    'argan oil',
    'coconut water',
    'oil and vinegar',
    '',
  ])('rejects "%s"', (name) => {
    expect(isStaple(name)).toBe(false);
  });
});

describe('createPantryIndex', () => {
  test('matches an item whatever its positive quantity and unit', () => {
    const pasta = { name: 'pasta', quantity: 0.25, unit: 'pack' };
    expect(createPantryIndex([pasta]).findMatches('pasta')).toEqual([pasta]);
  });

  test('omits an item whose quantity is 0', () => {
    expect(createPantryIndex([{ name: 'milk', quantity: 0 }]).findMatches('milk')).toEqual([]);
  });

  test('returns the same items as isIngredientMatch, in their original order', () => {
    const unlistedNames = [
      'scamorza',
      'smoked scamorza',
      'Acme peach jam',
      'butter or margarine',
      '__proto__',
    ];
    const names = [...FOODS.filter((_, index) => index % 3 === 0).map((food) => food.name), ...unlistedNames];
    const items = names.map((name) => ({ name, quantity: 1 }));
    const pantryIndex = createPantryIndex(items);

    expect(names.map((name) => pantryIndex.findMatches(name))).toEqual(
      names.map((name) => items.filter((item) => isIngredientMatch(item.name, name))),
    );
  });
});
