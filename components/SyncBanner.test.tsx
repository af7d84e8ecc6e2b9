import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../test/renderScreen';
import { SyncBanner } from './SyncBanner';

function addMilk(kitchenStore) {
  const operations = [{ type: 'create', id: 'milk', fields: { name: 'Milk' } }];
  act(() => kitchenStore.getState().enqueue({ collection: 'list', operations }));
}

function refuseFirstMutation(kitchenStore) {
  const { queue, refuse } = kitchenStore.getState();
  act(() => refuse(queue[0], 'item_limit_reached'));
}

it('shows nothing while online', () => {
  addMilk(renderScreen(SyncBanner).kitchenStore);
  expect(screen.queryByText(/Offline/)).toBeNull();
});

it('counts the waiting changes while offline', () => {
  addMilk(renderScreen(SyncBanner, { isOnline: false }).kitchenStore);
  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
});

it('names the item of a refused change', () => {
  const { kitchenStore } = renderScreen(SyncBanner);
  addMilk(kitchenStore);
  refuseFirstMutation(kitchenStore);
  expect(screen.getByText("Milk wasn't saved")).toBeOnTheScreen();
});

it('dismisses a refusal', () => {
  const { kitchenStore } = renderScreen(SyncBanner);
  addMilk(kitchenStore);
  refuseFirstMutation(kitchenStore);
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

  it('warns after a change to the kitchen', () => {
    addMilk(renderWithFullStorage().kitchenStore);
    expect(screen.getByText("Couldn't save on this phone")).toBeOnTheScreen();
  });

  it('warns after a change to another store', () => {
    const { reminderStore } = renderWithFullStorage();
    act(() => void reminderStore.setState({ reminderTime: '08:30' }));
    expect(screen.getByText("Couldn't save on this phone")).toBeOnTheScreen();
  });
});
