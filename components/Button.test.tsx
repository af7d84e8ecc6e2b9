import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithUi } from '../test/renderWithUi';
import { Button } from './Button';

test('calls onPress without the press event', () => {
  const onPress = jest.fn();
  renderWithUi(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

  expect(onPress).toHaveBeenCalledWith();
});

test.each(['isLoading', 'isDisabled'])('is disabled while %s', (propName) => {
  renderWithUi(<Button label="Save" onPress={jest.fn()} {...{ [propName]: true }} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
