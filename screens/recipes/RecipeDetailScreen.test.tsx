import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestRecipe } from '../../test/createTestRecipe';
import { pressButton } from '../../test/interactions';
import { renderScreen, TEST_USER } from '../../test/renderScreen';
import { RecipeDetailScreen } from './RecipeDetailScreen';

const RECIPE = createTestRecipe({
  title: 'Cake',
  ingredients: [
    ['eggs', 2],
    ['flour', 200, 'gram'],
    ['milk', 240, 'milliliter'],
    ['sugar', 50, 'gram'],
    'salt',
  ],
  steps: ['Bake at 200 °C.'],
});
const PANTRY = [
  { name: 'eggs', quantity: 2, unit: 'pcs' },
  { name: 'flour', quantity: 1, unit: 'kg' },
  { name: 'milk', quantity: 1, unit: 'l' },
];

const renderDetail = (options = {}) =>
  renderScreen(RecipeDetailScreen, {
    params: { recipeId: 'cake' },
    recipes: [RECIPE],
    rows: { pantry: PANTRY },
    ...options,
  });

test('shows the match without counting staples', () => {
  renderDetail();

  expect(screen.getByText('75% match')).toBeOnTheScreen();
  expect(screen.getByText(/^1 missing/)).toBeOnTheScreen();
});

test('marks each ingredient as stocked, missing or a staple', () => {
  renderDetail();

  expect(screen.getAllByLabelText('In your pantry')).toHaveLength(3);
  expect(screen.getAllByText('Missing')).toHaveLength(1);
  expect(screen.getAllByText('Staple')).toHaveLength(1);
});

test('scales the amounts with the servings', async () => {
  renderDetail();

  await pressButton('Increase servings');

  expect(screen.getByText('300 g')).toBeOnTheScreen();
});

test('says how much of a stocked ingredient is short', () => {
  renderDetail({ params: { recipeId: 'cake', servings: 4 } });

  expect(screen.getByText('Short by 2')).toBeOnTheScreen();
});

test('shows amounts in US units', () => {
  renderDetail({ user: { ...TEST_USER, unitSystem: 'us' } });

  expect(screen.getByText('1 cup')).toBeOnTheScreen();
});

test('shows temperatures in US units', () => {
  renderDetail({ user: { ...TEST_USER, unitSystem: 'us' } });

  expect(screen.getByText(/400.°F/)).toBeOnTheScreen();
});

test('adds a missing ingredient to the list once after a double tap', () => {
  const { listRows } = renderDetail();

  fireEvent.press(screen.getByRole('button', { name: 'Add missing to list' }));
  fireEvent.press(screen.getByRole('button', { name: 'Add missing to list' }));

  expect(listRows('list')).toMatchObject([{ name: 'Sugar', quantity: 50, unit: 'g', source: 'recipe' }]);
});

test('marks a missing ingredient that is on the list', () => {
  renderDetail({ rows: { pantry: PANTRY, list: [{ name: 'sugar' }] } });

  expect(screen.getByText('On list')).toBeOnTheScreen();
});

test('undoes adding to the list', async () => {
  const { listRows } = renderDetail();
  await pressButton('Add missing to list');

  await pressButton('Undo');

  expect(listRows('list')).toEqual([]);
});

test('has nothing to add when the pantry covers the recipe', () => {
  renderDetail({ rows: { pantry: [...PANTRY, { name: 'sugar', quantity: 1, unit: 'kg' }] } });

  expect(screen.queryByRole('button', { name: 'Add missing to list' })).toBeNull();
});

test('saves the recipe', async () => {
  const { listRows } = renderDetail();

  await pressButton('Save');

  expect(listRows('savedRecipes')).toMatchObject([{ id: 'cake' }]);
});

test('removes a saved recipe', async () => {
  const { listRows } = renderDetail({ rows: { savedRecipes: [{ id: 'cake' }] } });

  await pressButton('Remove from saved');

  expect(listRows('savedRecipes')).toEqual([]);
});

test('starts cooking with the chosen servings and the plan entry', async () => {
  const { navigations } = renderDetail({ params: { recipeId: 'cake', planEntryId: 'entry' } });
  await pressButton('Increase servings');

  await pressButton('Start cooking');

  expect(navigations).toMatchObject([
    { name: 'Cooking', params: { recipeId: 'cake', servings: 3, planEntryId: 'entry' } },
  ]);
});

test('offers to resume a recipe in progress', () => {
  const { cookingStore } = renderDetail();

  act(() =>
    cookingStore
      .getState()
      .saveSession({ recipeId: 'cake', title: 'Cake', servings: 2, stepIndex: 0, timers: [] }),
  );

  expect(screen.getByRole('button', { name: 'Resume cooking' })).toBeOnTheScreen();
});

test('says that an unknown recipe is gone', () => {
  renderDetail({ params: { recipeId: 'deleted' } });

  expect(screen.getByText('This recipe is gone')).toBeOnTheScreen();
});
