import { createRecipeSearchIndex } from './search';

const createRecipe = (title, ...names) => ({ title, ingredients: names.map((name) => ({ name })) });
const index = createRecipeSearchIndex([
  createRecipe('Ratatouille', 'zucchini', 'tomatoes'),
  createRecipe('Tomato soup', 'tomatoes', 'onion'),
  createRecipe('Crêpes', 'eggs', 'milk'),
  createRecipe('Beef stew', 'beef', 'onion'),
  createRecipe('Beet salad', 'beets'),
]);

test.each([
  ['a title before an ingredient', 'tomatoes', ['Tomato soup', 'Ratatouille']],
  ['a prefix', 'rata', ['Ratatouille']],
  ['only titles for one letter', 't', ['Tomato soup']],
  ['a typo', 'zuchini', ['Ratatouille']],
  ['an unaccented word', 'CREPE', ['Crêpes']],
  ['a synonym', 'courgette', ['Ratatouille']],
  ['every word', 'onion and tomato', ['Tomato soup']],
  ['no similar word if the word itself matches', 'beef', ['Beef stew']],
  ['nothing for an unknown word', '__proto__', []],
])('finds %s', (_, query, titles) => {
  expect(index.search(query).map(({ title }) => title)).toEqual(titles);
});

test('a blank query returns every recipe', () => {
  expect(index.search(' ')).toHaveLength(5);
});

test('a partly built index finds each recipe once', () => {
  const partialIndex = createRecipeSearchIndex([createRecipe('Pea soup'), createRecipe('Leek soup')]);
  partialIndex.indexRecipes(1);

  expect(partialIndex.search('soup').map(({ title }) => title)).toEqual(['Pea soup', 'Leek soup']);
});
