import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, getCalendarDate } from '../../domain';
import { createTestRecipe } from '../../test/createTestRecipe';
import { pressButton, pressControl, runAccessibilityAction } from '../../test/interactions';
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

// FlashList sets state from timers after a test has ended.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('without items', () => {
  test('says that the pantry is empty', () => {
    renderScreen(PantryScreen);

    expect(screen.getByText('Your pantry is empty — add or scan items')).toBeOnTheScreen();
  });

  test('leads to the basics', async () => {
    const { navigations } = renderScreen(PantryScreen);

    await pressButton('Start with the basics');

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
  test('counts all items and those to use soon', () => {
    renderPantry();

    expect(screen.getByText('3 items · 1 to use soon')).toBeOnTheScreen();
  });

  test("shows an item's amount and expiry", () => {
    renderPantry();

    expect(screen.getByRole('button', { name: /^Milk/ })).toHaveTextContent(/1\.5 L.*Tomorrow/);
  });

  test('filters by location', async () => {
    renderPantry();

    await pressControl('radio', 'Pantry');

    expect(screen.getByText('Rice')).toBeOnTheScreen();
    expect(screen.queryByText('Eggs')).toBeNull();
  });

  test('offers to add what a search does not find', async () => {
    const { navigations } = renderPantry();

    fireEvent.changeText(screen.getByRole('searchbox'), 'Quince');
    await pressButton('Add item');

    expect(navigations).toMatchObject([{ name: 'PantryItem', params: { name: 'Quince' } }]);
  });

  test('opens a pressed row for editing', async () => {
    const { navigations } = renderPantry();

    await pressButton(/^Milk/);

    expect(navigations).toMatchObject([{ name: 'PantryItem', params: { itemId: 'milk' } }]);
  });

  test('restores a deleted item on Undo', async () => {
    renderPantry();

    runAccessibilityAction(/^Eggs/, 'Delete');
    expect(screen.queryByText('Eggs')).toBeNull();
    await pressButton('Undo');

    expect(screen.getByText('Eggs')).toBeOnTheScreen();
  });

  test('adds an item to the shopping list', () => {
    const { listRows } = renderPantry();

    runAccessibilityAction(/^Eggs/, 'Add to list');

    expect(listRows('list')).toMatchObject([{ name: 'Eggs', quantity: null }]);
  });
});

test.each([
  ['Add item', 'PantryItem'],
  ['Scan barcode', 'ScanBarcode'],
  ['Scan receipt', 'ScanReceipt'],
])('the menu entry "%s" opens %s', async (label, expectedRoute) => {
  const { navigations } = renderPantry();

  await pressButton('Add to pantry');
  fireEvent.press(await screen.findByText(label));

  expect(navigations).toMatchObject([{ name: expectedRoute }]);
});

describe('"Use it up"', () => {
  test('opens a recipe that uses what expires soonest', () => {
    const { navigations } = renderPantry({ recipes: [PANCAKES] });

    fireEvent.press(screen.getByText('Pancakes uses your milk'));

    expect(navigations).toMatchObject([{ name: 'RecipeDetail', params: { recipeId: PANCAKES.id } }]);
  });

  test('never proposes expired food', () => {
    const pantry = [PANTRY[0], { name: 'Eggs', expiresOn: getDateInDays(-1) }];
    renderPantry({ recipes: [PANCAKES], rows: { pantry } });

    expect(screen.queryByText(/Use it up/)).toBeNull();
  });
});

describe('the reminder offer', () => {
  test('is absent while no food has an expiry date', () => {
    renderPantry({ rows: { pantry: [{ name: 'Rice' }] } });

    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });

  test('enables reminders', async () => {
    const { reminderStore } = renderPantry();

    await pressButton('Turn on');
    await screen.findByText(/^Reminders will come at/);

    expect(reminderStore.getState().isEnabled).toBe(true);
  });

  test('stays dismissed after a restart', async () => {
    const { adapters, unmount } = renderPantry();
    await pressButton('Dismiss');
    unmount();

    renderPantry({ adapters });

    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });
});
