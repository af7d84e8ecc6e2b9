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
  ['the product that agrees with the brand', 'Ritz crackers cheese', 'snacks'],
  ['a dominant brand before a dominant noun', 'Pringles crisps pizza', 'snacks'],
  ['a plural that differs from its singular', 'mints', 'snacks'],
  ['the ending of a compound word', 'bananamilk', 'dairy'],
  ['a sweet coating', 'chocolate covered raisins', 'snacks'],
  ['a dominant brand before the head noun', 'Lean Cuisine grilled chicken', 'frozen'],
  ['a dominant noun after an accompaniment', 'multigrain with almonds cereal', 'dry_goods'],
  ['the head noun after a dominant noun', 'pizza sauce with basil', 'condiments'],
  ['a flavor before a hint', 'crunchy apples', 'produce'],
  ['a hint when no other word is known', 'Acme minis', 'snacks'],
  ['the wording of a can', 'no salt added sliced carrots', 'canned'],
  ['a breading', 'breaded haddock', 'frozen'],
  ['a side dish', 'chicken with sticky rice', 'frozen'],
  ['a baking mix', 'spiced cupcake mix', 'dry_goods'],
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
