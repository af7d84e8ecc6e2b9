import { fireEvent, screen } from '@testing-library/react-native';
import { findExactFood } from '../../domain';
import { createTestRecipe } from '../../test/createTestRecipe';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { BASIC_FOODS } from './basics';
import { PantryBasicsScreen } from './PantryBasicsScreen';

function selectFoods(...names) {
  names.forEach((name) => fireEvent.press(screen.getByRole('checkbox', { name })));
}

test('every basic food is in the catalog', () => {
  expect(BASIC_FOODS.filter(({ name }) => !findExactFood(name))).toEqual([]);
});

describe('adding the selection', () => {
  async function addEggsAndFlour() {
    const view = renderScreen(PantryBasicsScreen);
    selectFoods('Eggs', 'Flour');
    await pressButton('Add 2 items');
    return view;
  }

  test('stocks each food in its usual location, without an expiry date', async () => {
    const { listRows } = await addEggsAndFlour();

    expect(listRows('pantry')).toMatchObject([
      { name: 'Eggs', location: 'fridge', expiresOn: null },
      { name: 'Flour', location: 'pantry', expiresOn: null },
    ]);
  });

  test('queues one mutation', async () => {
    const { kitchenStore } = await addEggsAndFlour();

    expect(kitchenStore.getState().queue).toHaveLength(1);
  });

  test('opens Recipes', async () => {
    const { navigations } = await addEggsAndFlour();

    expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Recipes' } }]);
  });
});

test('a double tap adds the foods once', () => {
  const { listRows } = renderScreen(PantryBasicsScreen);

  selectFoods('Eggs');
  fireEvent.press(screen.getByRole('button', { name: 'Add 1 item' }));
  fireEvent.press(screen.getByRole('button', { name: 'Add 1 item' }));

  expect(listRows('pantry')).toMatchObject([{ quantity: 12 }]);
});

test('counts the recipes that the selection makes ready', () => {
  const recipes = [
    createTestRecipe({ title: 'Omelette', ingredients: ['eggs', 'butter'] }),
    createTestRecipe({ title: 'Baked salmon', ingredients: ['salmon'] }),
  ];
  renderScreen(PantryBasicsScreen, { recipes });

  selectFoods('Eggs', 'Butter');

  expect(screen.getByText('1 recipe ready to cook')).toBeOnTheScreen();
});
