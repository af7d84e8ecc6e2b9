import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, getCalendarDate } from '../../domain';
import { createTestRecipe } from '../../test/createTestRecipe';
import { renderScreen } from '../../test/renderScreen';
import { PantryScreen } from './PantryScreen';

const getDateInDays = (dayCount) => addDays(getCalendarDate(Date.now()), dayCount);

const PANTRY = [
  { id: 'milk', name: 'Milk', quantity: 1.5, unit: 'l', expiresOn: getDateInDays(1) },
  { name: 'Eggs', quantity: 6 },
  { name: 'Rice', quantity: 1, unit: 'kg' },
];
const PANCAKES = createTestRecipe({ title: 'Pancakes', ingredients: ['milk', 'eggs'] });

const renderPantry = (options = {}) => renderScreen(PantryScreen, { rows: { pantry: PANTRY }, ...options });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function runRowAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

// FlashList sets state from timers after a test has ended.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('without items', () => {
  test('offers the basics', () => {
    const { navigations } = renderScreen(PantryScreen);
    expect(screen.getByText('Your pantry is empty — add or scan items')).toBeOnTheScreen();

    pressButton('Start with the basics');

    expect(navigations).toMatchObject([{ name: 'PantryBasics' }]);
  });

  test('shows a skeleton before the first sync', () => {
    renderScreen(PantryScreen, { household: null });

    expect(screen.getByLabelText('Loading your pantry')).toBeOnTheScreen();
  });

  test('offers a retry when the first sync fails', () => {
    renderScreen(PantryScreen, { household: null, isOnline: false });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('shows the counts, the amount and the expiry', () => {
    renderPantry();

    expect(screen.getByText('3 items · 1 to use soon')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Milk/ })).toHaveTextContent(/1\.5 l.*Tomorrow/);
  });

  test('filters by location', () => {
    renderPantry();

    fireEvent.press(screen.getByRole('radio', { name: 'Pantry' }));

    expect(screen.getByText('Rice')).toBeOnTheScreen();
    expect(screen.queryByText('Eggs')).toBeNull();
  });

  test('offers to add what a search does not find', () => {
    const { navigations } = renderPantry();

    fireEvent.changeText(screen.getByRole('searchbox'), 'Quince');
    pressButton('Add item');

    expect(navigations).toMatchObject([{ name: 'PantryItem', params: { name: 'Quince' } }]);
  });

  test('opens a pressed row for editing', () => {
    const { navigations } = renderPantry();

    pressButton(/^Milk/);

    expect(navigations).toMatchObject([{ name: 'PantryItem', params: { itemId: 'milk' } }]);
  });

  test('restores a deleted item on Undo', () => {
    renderPantry();

    runRowAction(/^Eggs/, 'Delete');
    expect(screen.queryByText('Eggs')).toBeNull();
    pressButton('Undo');

    expect(screen.getByText('Eggs')).toBeOnTheScreen();
  });

  test('adds an item to the shopping list', () => {
    const { listRows } = renderPantry();

    runRowAction(/^Eggs/, 'Add to list');

    expect(listRows('list')).toMatchObject([{ name: 'Eggs', quantity: null }]);
  });
});

test.each([
  ['Add item', 'PantryItem'],
  ['Scan barcode', 'ScanBarcode'],
  ['Scan receipt', 'ScanReceipt'],
])('the menu entry "%s" opens %s', async (label, expectedRoute) => {
  const { navigations } = renderPantry();

  pressButton('Add to pantry');
  fireEvent.press(await screen.findByText(label));

  expect(navigations).toMatchObject([{ name: expectedRoute }]);
});

describe('"Use it up"', () => {
  test('opens a recipe that uses what expires soonest', async () => {
    const { navigations } = renderPantry({ recipes: [PANCAKES] });

    fireEvent.press(await screen.findByText('Pancakes uses your milk'));

    expect(navigations).toMatchObject([{ name: 'RecipeDetail', params: { recipeId: PANCAKES.id } }]);
  });

  test('never proposes expired food', () => {
    const pantry = [PANTRY[0], { name: 'Eggs', expiresOn: getDateInDays(-1) }];
    renderPantry({ recipes: [PANCAKES], rows: { pantry } });

    expect(screen.queryByText(/Use it up/)).toBeNull();
  });
});

describe('the reminder offer', () => {
  test('waits for food with an expiry date', () => {
    renderPantry({ rows: { pantry: [{ name: 'Rice' }] } });

    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });

  test('enables reminders', async () => {
    const { reminderStore } = renderPantry();

    pressButton('Turn on');
    await screen.findByText(/^Reminders will come at/);

    expect(reminderStore.getState().isEnabled).toBe(true);
  });

  test('stays dismissed after a restart', () => {
    const { adapters, unmount } = renderPantry();
    pressButton('Dismiss');
    unmount();

    renderPantry({ adapters });

    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });
});
