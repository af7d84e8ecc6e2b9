import { act, fireEvent, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderWithUi } from '../test/renderWithUi';
import { SwipeableRow } from './SwipeableRow';
import { Text } from './Text';

function ItemRow({ name = 'Milk', onPress = jest.fn(), onDelete = jest.fn() }) {
  return (
    <SwipeableRow
      itemId={name}
      onPress={onPress}
      actions={[{ label: 'Delete', icon: Trash, onPress: onDelete }]}
    >
      <Text>{name}</Text>
    </SwipeableRow>
  );
}

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(2000));

async function swipeRow(translationX) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('row-swipe'), [{ translationX, velocityX: 0 }]);
    await jest.runOnlyPendingTimersAsync();
  });
  await finishAnimations();
}

const queryDeleteButton = () => screen.queryByRole('button', { name: 'Delete' });

beforeEach(() => jest.useFakeTimers());

test('a left swipe reveals a working action', async () => {
  const onDelete = jest.fn();
  renderWithUi(<ItemRow onDelete={onDelete} />);

  await swipeRow(-100);
  fireEvent.press(queryDeleteButton());

  expect(onDelete).toHaveBeenCalled();
});

test('closes again after a short swipe', async () => {
  renderWithUi(<ItemRow />);

  await swipeRow(-15);

  expect(queryDeleteButton()).toBeNull();
});

test('a tap on an open row does not press it', async () => {
  const onPress = jest.fn();
  renderWithUi(<ItemRow onPress={onPress} />);
  await swipeRow(-100);

  fireEvent.press(screen.getByRole('button', { name: 'Milk' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('closes when it is recycled for another item', async () => {
  renderWithUi(<ItemRow name="Milk" />);
  await swipeRow(-100);

  screen.rerender(<ItemRow name="Eggs" />);

  expect(queryDeleteButton()).toBeNull();
});

test('offers its swipe actions to screen readers', () => {
  const onDelete = jest.fn();
  renderWithUi(<ItemRow onDelete={onDelete} />);

  fireEvent(screen.getByRole('button', { name: 'Milk' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });

  expect(onDelete).toHaveBeenCalled();
});
