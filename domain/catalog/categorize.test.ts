import { categorizeItem, FOODS } from '.';

test.each([
  ['the catalog food', 'Organic Chicken Stock', 'canned'],
  ['a product noun', 'Blueberry Muffin Bar', 'snacks'],
  ['the word "frozen"', 'chicken thighs, frozen', 'frozen'],
  ['the word "tinned"', 'tinned carrots', 'canned'],
  ['the word "dried"', 'dried kiwi', 'dry_goods'],
  ['the product after a brand clause', 'Acme Farms, Pepperoni', 'meat'],
  ['the product before a flavor', 'Acme cookies lemon 10 oz', 'snacks'],
  ['a brand before a flavor', 'Fanta green apple', 'beverages'],
  ['the head noun before a clause', 'yogurt with granola', 'dairy'],
  ['a packing liquid', 'peach slices in light syrup', 'canned'],
  ['the product that agrees with the brand', 'Pringles crisps pizza', 'snacks'],
  ['a plural that differs from its singular', 'mints', 'snacks'],
  ['the ending of a compound word', 'bananamilk', 'dairy'],
  ['a sweet coating', 'chocolate covered raisins', 'snacks'],
  ['a household good', 'lemon washing-up liquid', 'household'],
])('categorizes by %s', (_description, name, expectedCategory) => {
  expect(categorizeItem(name)).toBe(expectedCategory);
});

test('returns "other" when no word is known', () => {
  expect(categorizeItem('gift for Sam')).toBe('other');
});

test("returns each catalog food's own category for its name and synonyms", () => {
  const miscategorizedNames = FOODS.flatMap((food) =>
    [food.name, ...food.synonyms].filter((name) => categorizeItem(name) !== food.category),
  );
  expect(miscategorizedNames).toEqual([]);
});
