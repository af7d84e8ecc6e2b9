import { deriveDiets } from '.';

test.each([
  [
    ['rice', 'finely chopped onions', 'basil leaves'],
    ['vegetarian', 'vegan', 'gluten-free', 'dairy-free'],
  ],
  [
    ['rice', 'soy sauce'],
    ['vegetarian', 'vegan', 'dairy-free'],
  ],
  [
    ['rice', 'honey'],
    ['vegetarian', 'gluten-free', 'dairy-free'],
  ],
  [
    ['eggs', 'butter'],
    ['vegetarian', 'gluten-free'],
  ],
  [['Worcestershire sauce'], ['dairy-free']],
  [['bacon fat'], ['gluten-free', 'dairy-free']],
  [['parmesan'], ['gluten-free']],
  [['fresh spaghetti'], ['vegetarian', 'dairy-free']],
])('derives the diets of %j', (ingredientNames, expectedDiets) => {
  expect(deriveDiets(ingredientNames)).toEqual(expectedDiets);
});

test.each([
  ['an unknown food', 'zorblax'],
  ['a flavor', 'beef-flavoured rice'],
  ['a second clause', 'potatoes in duck fat'],
  ['an alternative', 'lard or oil'],
  ['a portion that may be a dish', 'lemon slice'],
  ['a household good', 'dish soap'],
])('derives no diet from %s', (_description, name) => {
  expect(deriveDiets(['rice', name])).toEqual([]);
});

test('derives no diet from an empty list', () => {
  expect(deriveDiets([])).toEqual([]);
});
