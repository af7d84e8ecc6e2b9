import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('renders its children again on retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Pantry</Text>;
  }
  renderWithUi(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Pantry')).toBeOnTheScreen();
});
