import { fireEvent, screen } from '@testing-library/react-native';
import { findExactFood } from '../../domain';
import { createTestRecipe } from '../../test/createTestRecipe';
import { renderScreen } from '../../test/renderScreen';
import { BASIC_FOODS } from './basics';
import { PantryBasicsScreen } from './PantryBasicsScreen';

function selectFoods(...names) {
  names.forEach((name) => fireEvent.press(screen.getByRole('checkbox', { name })));
}

test('every basic food is in the catalog', () => {
  expect(BASIC_FOODS.filter(({ name }) => !findExactFood(name))).toEqual([]);
});

test('adds the selected foods in one mutation and opens Recipes', () => {
  const { kitchenStore, listRows, navigations } = renderScreen(PantryBasicsScreen);

  selectFoods('Eggs', 'Flour');
  fireEvent.press(screen.getByRole('button', { name: 'Add 2 items' }));

  expect(listRows('pantry')).toMatchObject([
    { name: 'Eggs', location: 'fridge', expiresOn: null },
    { name: 'Flour', location: 'pantry', expiresOn: null },
  ]);
  expect(kitchenStore.getState().queue).toHaveLength(1);
  expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Recipes' } }]);
});

test('a double tap adds the foods once', () => {
  const { listRows } = renderScreen(PantryBasicsScreen);

  selectFoods('Eggs');
  fireEvent.press(screen.getByRole('button', { name: 'Add 1 item' }));
  fireEvent.press(screen.getByRole('button', { name: 'Add 1 item' }));

  expect(listRows('pantry')).toMatchObject([{ quantity: 12 }]);
});

test('counts the recipes that the selection makes ready', () => {
  const recipes = [['eggs', 'butter'], ['salmon']].map((ingredients) => createTestRecipe({ ingredients }));
  renderScreen(PantryBasicsScreen, { recipes });

  selectFoods('Eggs', 'Butter');

  expect(screen.getByText('1 recipe ready to cook')).toBeOnTheScreen();
});
