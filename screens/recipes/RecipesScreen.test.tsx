import { act, screen } from '@testing-library/react-native';
import { addDays, getCalendarDate } from '../../domain';
import { createTestRecipe } from '../../test/createTestRecipe';
import { createErrorResponse } from '../../test/fakeApi';
import { fillField, pressButton, pressControl } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { RecipesScreen } from './RecipesScreen';

const RECIPES = [
  createTestRecipe({ title: 'Beef stew', ingredients: ['beef', 'carrots'], totalMinutes: 120 }),
  createTestRecipe({
    title: 'Pancakes',
    ingredients: ['eggs', 'flour', 'milk', 'sugar'],
    diets: ['vegetarian'],
  }),
  createTestRecipe({
    title: 'Omelette',
    ingredients: ['eggs', 'salt'],
    mealTypes: ['breakfast'],
    totalMinutes: 10,
  }),
];
const PANTRY = [{ name: 'eggs' }, { name: 'flour' }, { name: 'milk' }];

const renderRecipes = (options = {}) =>
  renderScreen(RecipesScreen, { recipes: RECIPES, rows: { pantry: PANTRY }, ...options });
const listTitles = () =>
  screen.queryAllByText(/^(Beef stew|Pancakes|Omelette|Our toast)$/).map(({ props }) => props.children);
const searchRecipes = (query) => fillField('Search recipes or ingredients', query);

// FlashList reports its first layout in an animation frame, which would otherwise fire outside act().
jest.useFakeTimers();

test('lists the ready recipes by match, then the rest', () => {
  renderRecipes();

  const texts = screen.getAllByText(/^(Ready to cook|More recipes|Beef stew|Pancakes|Omelette)$/);

  expect(texts.map(({ props }) => props.children)).toEqual([
    'Ready to cook',
    'Omelette',
    'Pancakes',
    'More recipes',
    'Beef stew',
  ]);
});

test('shows the time, missing count and match on a card', () => {
  renderRecipes();

  expect(screen.getByRole('button', { name: /Pancakes/ })).toHaveTextContent(/20 min · 1 missing.*75%/);
});

test('opens a recipe', async () => {
  const { navigations } = renderRecipes();

  await pressButton(/Pancakes/);

  expect(navigations).toMatchObject([{ name: 'RecipeDetail', params: { recipeId: 'pancake' } }]);
});

test('updates the match when the pantry gains a food', () => {
  const { addRow } = renderRecipes();

  addRow('pantry', { name: 'sugar' });

  expect(screen.getByRole('button', { name: /Pancakes/ })).toHaveTextContent(/100%/);
});

test('finds a recipe by a misspelled ingredient', async () => {
  renderRecipes();

  await searchRecipes('carots');

  expect(listTitles()).toEqual(['Beef stew']);
});

test.each([
  ['Meal', 'Breakfast', ['Omelette']],
  ['Time', 'Up to 30 min', ['Omelette', 'Pancakes']],
  ['Diet', 'Vegetarian', ['Pancakes']],
])('filters by %s', async (filter, option, expectedTitles) => {
  renderRecipes();

  await pressButton(filter);
  await pressControl('radio', option);

  expect(listTitles()).toEqual(expectedTitles);
});

test("filters by the household's own recipes", async () => {
  const { id, origin, diets, imageUrl, thumbnailUrl, ...content } = createTestRecipe({
    title: 'Our toast',
    ingredients: ['bread'],
  });
  renderRecipes({ rows: { ownRecipes: [content] } });

  await pressControl('checkbox', 'Ours');

  expect(listTitles()).toEqual(['Our toast']);
});

test('shows the recipes that use expiring food when opened from a reminder', () => {
  const expiresOn = addDays(getCalendarDate(Date.now()), 1);

  renderRecipes({ params: { useItUp: true }, rows: { pantry: [{ name: 'carrots', expiresOn }] } });

  expect(screen.getByText('Use up: Carrots')).toBeOnTheScreen();
  expect(listTitles()).toEqual(['Beef stew']);
});

test('leads back to all recipes from a search without results', async () => {
  renderRecipes();
  await searchRecipes('marmalade');

  await pressButton('Show all recipes');

  expect(listTitles()).toHaveLength(RECIPES.length);
});

test('points to the pantry while it is empty', async () => {
  const { navigations } = renderRecipes({ rows: {} });

  await pressButton(/Stock your pantry/);

  expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Pantry' } }]);
});

test('offers a retry when the library fails to load', async () => {
  renderRecipes({ recipes: null, api: { 'GET /recipes': () => createErrorResponse(500, 'internal_error') } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('with a recipe in progress', () => {
  const SESSION = { recipeId: 'pancake', title: 'Pancakes', servings: 6, stepIndex: 0, timers: [] };

  function renderWithSession() {
    const view = renderRecipes();
    act(() => view.cookingStore.getState().saveSession(SESSION));
    return view;
  }

  test('continues it at its servings', async () => {
    const { navigations } = renderWithSession();

    await pressButton(/Continue cooking/);

    expect(navigations).toMatchObject([{ name: 'Cooking', params: { recipeId: 'pancake', servings: 6 } }]);
  });

  test('restores it when stopping is undone', async () => {
    const { cookingStore } = renderWithSession();
    await pressButton('Stop cooking Pancakes');

    await pressButton('Undo');

    expect(cookingStore.getState().sessions).toEqual([SESSION]);
  });
});
