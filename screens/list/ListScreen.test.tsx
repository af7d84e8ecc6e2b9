import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getCategoryOrder } from '../../domain';
import { createTestRecipe } from '../../test/createTestRecipe';
import { renderScreen } from '../../test/renderScreen';
import { ListScreen } from './ListScreen';

const renderList = (list = [], options = {}) => renderScreen(ListScreen, { rows: { list }, ...options });
const getQuickAdd = () => screen.getByLabelText('Add an item');
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function submitQuickAdd(text) {
  fireEvent.changeText(getQuickAdd(), text);
  fireEvent(getQuickAdd(), 'submitEditing');
}

it('shows the empty state', () => {
  renderList();
  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
});

it('offers a retry when the first load fails', () => {
  renderList([], { household: null, isOnline: false });
  expect(screen.getByText("Couldn't load your list")).toBeOnTheScreen();
});

it('shows the quantity, the author and the voice source of an item', () => {
  renderList([{ name: 'milk', quantity: 2, unit: 'l', source: 'voice' }]);
  expect(screen.getByRole('checkbox', { name: 'milk, 2 l, added by Mia, by voice' })).toBeOnTheScreen();
});

describe('quick-add', () => {
  it('parses the amount', () => {
    const { listRows } = renderList();
    submitQuickAdd('2 kg potatoes');
    expect(listRows('list')).toMatchObject([
      { name: 'potatoes', quantity: 2, unit: 'kg', category: 'produce' },
    ]);
  });

  it('clears the field for the next item', () => {
    renderList();
    submitQuickAdd('milk');
    expect(getQuickAdd()).toHaveDisplayValue('');
  });

  it('adds one item per pasted line', () => {
    const { listRows } = renderList();
    fireEvent.changeText(getQuickAdd(), '- milk\n- 6 eggs');
    expect(listRows('list').map(({ name }) => name)).toEqual(['milk', 'eggs']);
  });

  it('adds one item per comma', () => {
    const { listRows } = renderList();
    submitQuickAdd('milk, eggs, bread');
    expect(listRows('list').map(({ name }) => name)).toEqual(['milk', 'eggs', 'bread']);
  });

  it('completes the last of several items with a suggestion', () => {
    const { listRows } = renderList();
    fireEvent.changeText(getQuickAdd(), 'milk, avoc');
    pressButton('Add Avocados');
    expect(listRows('list').map(({ name }) => name)).toEqual(['milk', 'Avocados']);
  });

  it('keeps the text and names the problem with an amount beyond the limit', () => {
    renderList();
    submitQuickAdd('2000000 kg rice');
    expect(screen.getByText('The quantity can be up to 1,000,000')).toBeOnTheScreen();
    expect(getQuickAdd()).toHaveDisplayValue('2000000 kg rice');
  });

  it('adds a suggestion with the typed amount', () => {
    const { listRows } = renderList();
    fireEvent.changeText(getQuickAdd(), '3 avoc');
    pressButton('Add Avocados');
    expect(listRows('list')).toMatchObject([{ name: 'Avocados', quantity: 3 }]);
  });
});

it('counts a checked item as in the basket', () => {
  renderList([{ name: 'milk' }, { name: 'eggs' }]);
  fireEvent.press(screen.getByRole('checkbox', { name: /milk/ }));
  expect(screen.getByText('1 to buy · 1 in the basket')).toBeOnTheScreen();
});

it('moves only the checked items to the pantry', () => {
  const { listRows } = renderList([{ name: 'milk', checked: true }, { name: 'eggs' }]);
  pressButton('Move checked to pantry');
  expect(listRows('pantry')).toMatchObject([{ name: 'milk' }]);
});

it('clears the checked items', () => {
  const { listRows } = renderList([{ name: 'milk', checked: true }, { name: 'eggs' }]);
  pressButton('List options');
  pressButton(/Clear checked/);
  expect(listRows('list')).toMatchObject([{ name: 'eggs' }]);
});

it('adds a frequent item again with one tap', () => {
  const { listRows } = renderList([
    { name: 'milk', checked: true },
    { name: 'milk', checked: true },
  ]);
  pressButton('Move checked to pantry');
  pressButton('Add milk');
  expect(listRows('list')).toMatchObject([{ name: 'milk', checked: false }]);
});

it('shares the list as text', () => {
  const { adapters } = renderList([{ name: 'apples', quantity: 6 }]);
  pressButton('Share list');
  expect(adapters.share.shareText).toHaveBeenCalledWith('Produce:\n• 6 apples');
});

it('reorders the categories', () => {
  const { kitchenStore } = renderList();
  pressButton('List options');
  pressButton(/Reorder categories/);
  pressButton('Move Produce down');
  expect(getCategoryOrder(kitchenStore.getState().kitchen.settings).slice(0, 2)).toEqual([
    'dairy',
    'produce',
  ]);
});

describe('edit sheet', () => {
  it('queues only the changed fields', async () => {
    const { kitchenStore } = renderList([{ name: 'milk', quantity: 1, unit: 'l' }]);
    pressButton('Edit milk');
    fireEvent.changeText(screen.getByLabelText('Quantity'), '0,75');
    pressButton('Save');
    await waitFor(() => expect(kitchenStore.getState().queue).toHaveLength(1));
    expect(kitchenStore.getState().queue[0].mutation.operations[0].fields).toEqual({
      quantity: 0.75,
      unit: 'l',
    });
  });

  it('adds the edited item again if it was removed meanwhile', async () => {
    const { kitchenStore, listRows } = renderList([{ id: 'milk', name: 'milk' }]);
    pressButton('Edit milk');
    fireEvent.changeText(screen.getByLabelText('Name'), 'oat milk');
    act(() =>
      kitchenStore.getState().enqueue({ collection: 'list', operations: [{ type: 'delete', id: 'milk' }] }),
    );
    pressButton('Save');
    await waitFor(() => expect(listRows('list')).toMatchObject([{ name: 'oat milk' }]));
  });

  it('undoes a deletion', () => {
    const { listRows } = renderList([{ name: 'milk' }]);
    pressButton('Edit milk');
    pressButton('Delete');
    pressButton('Undo');
    expect(listRows('list')).toMatchObject([{ name: 'milk' }]);
  });

  it('names the recipes that need the item', () => {
    const recipe = createTestRecipe({ title: 'Pancakes' });
    const { kitchenStore } = renderList([], { recipes: [recipe] });
    const items = [{ id: 'sugar', name: 'sugar', quantity: 50, unit: 'g', recipeIds: [recipe.id] }];
    const operations = [
      { type: 'contribute', source: 'recipe', id: recipe.id, recipeIds: [recipe.id], items },
    ];
    act(() => kitchenStore.getState().enqueue({ collection: 'list', operations }));
    pressButton('Edit sugar');
    expect(screen.getByRole('button', { name: 'Pancakes' })).toBeOnTheScreen();
  });
});
