import { suggestFoods } from '.';

const suggestNames = (typedText, limit) => suggestFoods(typedText, limit).map(({ name }) => name);

test('ranks everyday foods first', () => {
  expect(suggestNames('b', 3)).toEqual(['bread', 'bananas', 'butter']);
});

test('ranks a complete name above an everyday food', () => {
  expect(suggestNames('pea', 1)).toEqual(['peas']);
});

test('returns the synonym that matched with its food', () => {
  expect(suggestFoods('auberg', 5)).toMatchObject([{ name: 'aubergine', food: { name: 'eggplant' } }]);
});

test('matches the start of a later word, ignoring accents', () => {
  expect(suggestNames('FRAIC', 5)).toEqual(['crème fraîche']);
});

test('returns each food once', () => {
  const foods = suggestFoods('chick', 50).map(({ food }) => food);
  expect(new Set(foods).size).toBe(foods.length);
});

test('returns nothing for blank text', () => {
  expect(suggestFoods('  ', 5)).toEqual([]);
});
