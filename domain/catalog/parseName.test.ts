import { findExactFood, findFood } from '.';

describe('findFood', () => {
  test.each([
    ['case, accents and punctuation', ' CREME-Fraiche! ', 'crème fraîche'],
    ['a singular', 'egg', 'eggs'],
    ['adjectives', 'organic baby spinach', 'spinach'],
    ['a brand and a size', 'Acme Mature Cheddar 350g', 'cheddar'],
    ['a trailing part', 'fresh garlic cloves', 'garlic'],
    ['a clause after the head noun', 'tuna in olive oil', 'canned tuna'],
    ['a form apart from the food', 'tinned organic tomatoes', 'canned tomatoes'],
    ['a seasoning that also starts a name', 'salt and pepper pork', 'pork'],
    ['a food as a modifier', 'banana bread', 'banana bread'],
    ['a kind before its general name', 'rigatoni pasta', 'rigatoni'],
    ['"pepper" as the spice', 'pepper', 'black pepper'],
    ['"peppers" as the vegetable', 'organic peppers', 'bell peppers'],
  ])('resolves %s', (_description, name, expectedName) => {
    expect(findFood(name)?.name).toBe(expectedName);
  });

  test.each([
    ['an unknown head noun', 'Blueberry Muffin Bar'],
    ['a processed form of a fresh food', 'dried kiwi'],
    ['an imitation', 'vegan bacon'],
    ['a trailing flavor', 'waffles blueberry'],
    ['two foods', 'cookies and cream'],
    ['an object property', 'constructor'],
    ['an empty name', ''],
  ])('returns null for %s', (_description, name) => {
    expect(findFood(name)).toBeNull();
  });
});

describe('findExactFood', () => {
  test('resolves a synonym', () => {
    expect(findExactFood('Aubergines')?.name).toBe('eggplant');
  });

  test('returns null for a name with an extra word', () => {
    expect(findExactFood('organic eggplant')).toBeNull();
  });
});
