import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderWithUi } from '../test/renderWithUi';
import { OVERLAY_TRANSITION_MS } from './Backdrop';
import { Sheet } from './Sheet';
import { Text } from './Text';

function ItemSheet({ itemName, onClose = jest.fn() }) {
  return (
    <Sheet isOpen={itemName !== null} onClose={onClose} title="Edit item">
      <Text>{itemName}</Text>
    </Sheet>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('keeps its last content while it closes', () => {
  renderWithUi(<ItemSheet itemName="Milk" />);

  screen.rerender(<ItemSheet itemName={null} />);

  expect(screen.getByText('Milk')).toBeOnTheScreen();
});

test('unmounts after the closing animation', () => {
  renderWithUi(<ItemSheet itemName="Milk" />);

  screen.rerender(<ItemSheet itemName={null} />);
  act(() => jest.advanceTimersByTime(OVERLAY_TRANSITION_MS));

  expect(screen.queryByText('Edit item')).not.toBeOnTheScreen();
});

test('stays open when it is reopened during the closing animation', () => {
  renderWithUi(<ItemSheet itemName="Milk" />);

  screen.rerender(<ItemSheet itemName={null} />);
  screen.rerender(<ItemSheet itemName="Eggs" />);
  act(() => jest.advanceTimersByTime(OVERLAY_TRANSITION_MS));

  expect(screen.getByText('Eggs')).toBeOnTheScreen();
});

test('closes on the Android back button', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onClose = jest.fn();
  renderWithUi(<ItemSheet itemName="Milk" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalled();
});

test.each([
  { gesture: 'a long drag', translationY: 200, velocityY: 0, closeCount: 1 },
  { gesture: 'a fling', translationY: 30, velocityY: 1500, closeCount: 1 },
  { gesture: 'a short, slow drag', translationY: 30, velocityY: 0, closeCount: 0 },
])('$gesture calls onClose $closeCount times', async ({ translationY, velocityY, closeCount }) => {
  const onClose = jest.fn();
  renderWithUi(<ItemSheet itemName="Milk" onClose={onClose} />);

  await act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY }]);
    await jest.runOnlyPendingTimersAsync();
  });

  expect(onClose).toHaveBeenCalledTimes(closeCount);
});
