import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getCategoryOrder } from '../../domain';
import { createTestRecipe } from '../../test/createTestRecipe';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { ListScreen } from './ListScreen';

const renderList = (list = [], options = {}) => renderScreen(ListScreen, { rows: { list }, ...options });
const listNames = (rows) => rows.map(({ name }) => name);
const getQuickAdd = () => screen.getByLabelText('Add an item');

function submitQuickAdd(text) {
  fireEvent.changeText(getQuickAdd(), text);
  fireEvent(getQuickAdd(), 'submitEditing');
}

test('says that there is nothing to buy while the list is empty', () => {
  renderList();
  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
});

test('offers a retry when the first load fails', () => {
  renderList([], { household: null, isOnline: false });
  expect(screen.getByText("Couldn't load your list")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('shows the quantity, the author and the voice source of an item', () => {
  renderList([{ name: 'milk', quantity: 2, unit: 'l', source: 'voice' }]);
  expect(screen.getByRole('checkbox', { name: 'milk, 2 L, added by Mia, by voice' })).toBeOnTheScreen();
});

describe('quick-add', () => {
  test('parses the amount', () => {
    const { listRows } = renderList();
    submitQuickAdd('2 kg potatoes');
    expect(listRows('list')).toMatchObject([
      { name: 'potatoes', quantity: 2, unit: 'kg', category: 'produce' },
    ]);
  });

  test('clears the field for the next item', () => {
    renderList();
    submitQuickAdd('milk');
    expect(getQuickAdd()).toHaveDisplayValue('');
  });

  test('adds one item per pasted line', () => {
    const { listRows } = renderList();
    fireEvent.changeText(getQuickAdd(), '- milk\n- 6 eggs');
    expect(listNames(listRows('list'))).toEqual(['milk', 'eggs']);
  });

  test('adds one item per comma', () => {
    const { listRows } = renderList();
    submitQuickAdd('milk, eggs, bread');
    expect(listNames(listRows('list'))).toEqual(['milk', 'eggs', 'bread']);
  });

  test('completes the last of several items with a suggestion', async () => {
    const { listRows } = renderList();
    fireEvent.changeText(getQuickAdd(), 'milk, avoc');
    await pressButton('Add Avocados');
    expect(listNames(listRows('list'))).toEqual(['milk', 'Avocados']);
  });

  test('refuses an amount above the limit without losing the text', () => {
    renderList();
    submitQuickAdd('2000000 kg rice');
    expect(screen.getByText('The quantity can be up to 1,000,000')).toBeOnTheScreen();
    expect(getQuickAdd()).toHaveDisplayValue('2000000 kg rice');
  });

  test('adds a suggestion with the typed amount', async () => {
    const { listRows } = renderList();
    fireEvent.changeText(getQuickAdd(), '3 avoc');
    await pressButton('Add Avocados');
    expect(listRows('list')).toMatchObject([{ name: 'Avocados', quantity: 3 }]);
  });
});

test('counts the checked items separately', () => {
  renderList([{ name: 'milk' }, { name: 'eggs' }]);
  fireEvent.press(screen.getByRole('checkbox', { name: /milk/ }));
  expect(screen.getByText('1 to buy · 1 checked')).toBeOnTheScreen();
});

test('moves only the checked items to the pantry', async () => {
  const { listRows } = renderList([{ name: 'milk', checked: true }, { name: 'eggs' }]);
  await pressButton('Move checked to pantry');
  expect(listRows('pantry')).toMatchObject([{ name: 'milk' }]);
});

test('clears the checked items', async () => {
  const { listRows } = renderList([{ name: 'milk', checked: true }, { name: 'eggs' }]);
  await pressButton('List options');
  await pressButton(/Clear checked/);
  expect(listRows('list')).toMatchObject([{ name: 'eggs' }]);
});

test('adds a frequent item again with one tap', async () => {
  const { listRows } = renderList([
    { name: 'milk', checked: true },
    { name: 'milk', checked: true },
  ]);
  await pressButton('Move checked to pantry');
  await pressButton('Add milk');
  expect(listRows('list')).toMatchObject([{ name: 'milk', checked: false }]);
});

test('shares the list as text', async () => {
  const { adapters } = renderList([{ name: 'apples', quantity: 6 }]);
  await pressButton('Share list');
  expect(adapters.share.shareText).toHaveBeenCalledWith('Produce:\n• 6 apples');
});

test('reorders the categories', async () => {
  const { kitchenStore } = renderList();
  await pressButton('List options');
  await pressButton(/Reorder categories/);
  await pressButton('Move Produce down');
  expect(getCategoryOrder(kitchenStore.getState().kitchen.settings).slice(0, 2)).toEqual([
    'dairy',
    'produce',
  ]);
});

describe('edit sheet', () => {
  test('queues only the changed fields', async () => {
    const { listQueuedOperations } = renderList([{ name: 'milk', quantity: 1, unit: 'l' }]);
    await pressButton('Edit milk');
    fireEvent.changeText(screen.getByLabelText('Quantity'), '0,75');
    await pressButton('Save');
    await waitFor(() => expect(listQueuedOperations()).toHaveLength(1));
    expect(listQueuedOperations()[0].fields).toEqual({ quantity: 0.75, unit: 'l' });
  });

  test('adds the edited item again if it was removed meanwhile', async () => {
    const { applyOperation, listRows } = renderList([{ id: 'milk', name: 'milk' }]);
    await pressButton('Edit milk');
    fireEvent.changeText(screen.getByLabelText('Name'), 'oat milk');
    applyOperation('list', { type: 'delete', id: 'milk' });
    await pressButton('Save');
    await waitFor(() => expect(listRows('list')).toMatchObject([{ name: 'oat milk' }]));
  });

  test('undoes a deletion', async () => {
    const { listRows } = renderList([{ name: 'milk' }]);
    await pressButton('Edit milk');
    await pressButton('Delete');
    await pressButton('Undo');
    expect(listRows('list')).toMatchObject([{ name: 'milk' }]);
  });

  test('names the recipes that need the item', async () => {
    const recipe = createTestRecipe({ title: 'Pancakes' });
    const { applyOperation } = renderList([], { recipes: [recipe] });
    const items = [{ id: 'sugar', name: 'sugar', quantity: 50, unit: 'g', recipeIds: [recipe.id] }];
    applyOperation('list', {
      type: 'contribute',
      source: 'recipe',
      id: recipe.id,
      recipeIds: [recipe.id],
      items,
    });
    await pressButton('Edit sugar');
    expect(screen.getByRole('button', { name: 'Pancakes' })).toBeOnTheScreen();
  });
});
