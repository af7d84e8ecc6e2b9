import { screen } from '@testing-library/react-native';
import { createTestRecipe } from '../../test/createTestRecipe';
import { renderScreen } from '../../test/renderScreen';
import { SavedRecipesScreen } from './SavedRecipesScreen';

const RECIPES = [createTestRecipe({ title: 'Soup' }), createTestRecipe({ title: 'Stew' })];

// FlashList reports its first layout in an animation frame, which would otherwise fire outside act().
jest.useFakeTimers();

test('lists only the saved recipes', () => {
  renderScreen(SavedRecipesScreen, { recipes: RECIPES, rows: { savedRecipes: [{ id: 'stew' }] } });

  expect(screen.getByText('Stew')).toBeOnTheScreen();
  expect(screen.queryByText('Soup')).toBeNull();
});

test('explains how to save while nothing is saved', () => {
  renderScreen(SavedRecipesScreen, { recipes: RECIPES });

  expect(screen.getByText('No saved recipes yet')).toBeOnTheScreen();
});
