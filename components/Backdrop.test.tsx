import { fireEvent, render, screen } from '@testing-library/react-native';
import { Backdrop } from './Backdrop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function pressBackdropAfter(delayMs) {
  const onPress = jest.fn();
  render(<Backdrop isVisible onPress={onPress} />);
  jest.setSystemTime(Date.now() + delayMs);
  fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
  return onPress;
}

test('ignores the second tap of a double tap', () => {
  expect(pressBackdropAfter(150)).not.toHaveBeenCalled();
});

test('reports a later tap', () => {
  expect(pressBackdropAfter(1000)).toHaveBeenCalled();
});
