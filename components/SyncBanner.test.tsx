import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../test/renderScreen';
import { SyncBanner } from './SyncBanner';

const MILK = { name: 'Milk' };

function renderRefusal() {
  const { addRow, kitchenStore } = renderScreen(SyncBanner);
  addRow('list', MILK);
  const { queue, refuse } = kitchenStore.getState();
  act(() => refuse(queue[0], 'item_limit_reached'));
}

test('shows no offline notice for a waiting change while online', () => {
  renderScreen(SyncBanner).addRow('list', MILK);
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('counts the waiting changes while offline', () => {
  renderScreen(SyncBanner, { isOnline: false }).addRow('list', MILK);
  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
});

test('names the item of a refused change', () => {
  renderRefusal();
  expect(screen.getByText("Milk wasn't saved")).toBeOnTheScreen();
});

test('dismisses a refusal', () => {
  renderRefusal();
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(screen.queryByText("Milk wasn't saved")).toBeNull();
});

describe('while the storage cannot be written', () => {
  function renderWithFullStorage() {
    const view = renderScreen(SyncBanner);
    jest.spyOn(view.adapters.storage, 'setItem').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    return view;
  }

  test('warns after a change to the kitchen', () => {
    renderWithFullStorage().addRow('list', MILK);
    expect(screen.getByText("Couldn't save on this phone")).toBeOnTheScreen();
  });

  test('warns after a change to another store', () => {
    const { reminderStore } = renderWithFullStorage();
    act(() => void reminderStore.setState({ reminderTime: '08:30' }));
    expect(screen.getByText("Couldn't save on this phone")).toBeOnTheScreen();
  });
});
