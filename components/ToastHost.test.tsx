import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../stores/toastStore';
import { renderWithUi } from '../test/renderWithUi';

beforeEach(() => {
  jest.useFakeTimers();
  renderWithUi(<></>);
});

describe('pressing the action', () => {
  function pressUndo(onPress = jest.fn()) {
    act(() => showToast({ message: 'Milk deleted', action: { label: 'Undo', onPress } }));
    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  }

  test('runs it once', () => {
    const onUndo = jest.fn();

    pressUndo(onUndo);

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  test('hides the toast', () => {
    pressUndo();

    expect(screen.queryByText('Milk deleted')).not.toBeOnTheScreen();
  });
});

test('hides a toast after its timeout', () => {
  act(() => showToast({ message: 'Saved' }));

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('restarts the timeout for a new toast', () => {
  act(() => showToast({ message: 'First' }));
  act(() => jest.advanceTimersByTime(3000));

  act(() => showToast({ message: 'Second' }));
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('announces the message to screen readers', () => {
  act(() => showToast({ message: 'Added to your list' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added to your list');
});
