import { screen } from '@testing-library/react-native';
import { createTestRecipe } from '../test/createTestRecipe';
import { renderScreen } from '../test/renderScreen';
import { RecipePicture } from './RecipePicture';

const recipe = createTestRecipe({ title: 'Soup' });
const PictureScreen = () => <RecipePicture recipe={recipe} size="thumbnail" />;
const queryPhoto = () => screen.queryByTestId('recipe-photo', { includeHiddenElements: true });

test("requests the household's photo with the token in a header", () => {
  renderScreen(PictureScreen, {
    recipes: [recipe],
    rows: { recipePhotos: [{ id: recipe.id, photoId: 'p1' }] },
  });

  expect(queryPhoto()).toHaveProp('source', [
    { uri: 'http://api.test/photos/p1/thumbnail', headers: { Authorization: 'Bearer test-token' } },
  ]);
});

test('requests no photo for a recipe that has none', () => {
  renderScreen(PictureScreen, { recipes: [recipe] });

  expect(queryPhoto()).toBeNull();
});
