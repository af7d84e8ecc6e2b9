import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { RecipeImage } from './RecipeImage';

const queryImage = (testId) => screen.queryByTestId(testId, { includeHiddenElements: true });

test('shows the cover when the image fails to load', () => {
  renderWithUi(<RecipeImage uri="http://localhost/missing.webp" seed="soup" isOnline />);

  fireEvent(queryImage('recipe-image'), 'error');

  expect(queryImage('recipe-cover')).toBeOnTheScreen();
});

test('loads the next uri after a failure', () => {
  renderWithUi(<RecipeImage uri="http://localhost/missing.webp" seed="soup" isOnline />);
  fireEvent(queryImage('recipe-image'), 'error');

  screen.rerender(<RecipeImage uri="http://localhost/pasta.webp" seed="pasta" isOnline />);

  expect(queryImage('recipe-image')).toBeOnTheScreen();
});

test('requests a failed image again when the connection returns', () => {
  renderWithUi(<RecipeImage uri="http://localhost/soup.webp" seed="soup" isOnline={false} />);
  fireEvent(queryImage('recipe-image'), 'error');

  screen.rerender(<RecipeImage uri="http://localhost/soup.webp" seed="soup" isOnline />);

  expect(queryImage('recipe-image')).toBeOnTheScreen();
});
