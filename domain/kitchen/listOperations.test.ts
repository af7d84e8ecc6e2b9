import { createTestKitchen } from '../../test/createTestKitchen';
import { createUndoMutations } from './undo';

let kitchen;
beforeEach(() => {
  kitchen = createTestKitchen();
});
const addItem = (fields) => kitchen.create('list', fields);
const listItems = () => kitchen.listRows('list');
const moveToPantry = (id) =>
  kitchen.mutate('list', [{ type: 'moveToPantry', id, purchasedOn: '2027-06-09' }]);

describe('merging', () => {
  it('merges two items without a quantity', () => {
    addItem({ name: 'milk' });
    addItem({ name: 'Milk' });
    expect(listItems()).toMatchObject([{ name: 'milk', quantity: null, unit: null }]);
  });

  it('gives an item without a quantity the added one', () => {
    addItem({ name: 'milk' });
    addItem({ name: 'milk', quantity: 1, unit: 'l' });
    expect(listItems()).toMatchObject([{ quantity: 1, unit: 'l' }]);
  });

  it('keeps the quantity when the added item has none', () => {
    addItem({ name: 'milk', quantity: 1, unit: 'l' });
    addItem({ name: 'milk' });
    expect(listItems()).toMatchObject([{ quantity: 1, unit: 'l' }]);
  });

  it('adds a new row beside a checked one', () => {
    kitchen.update('list', addItem({ name: 'milk' }).id, { checked: true });
    addItem({ name: 'milk' });
    expect(listItems().map((item) => item.checked)).toEqual([true, false]);
  });
});

it('clears the unit together with the quantity', () => {
  const { id } = addItem({ name: 'milk', quantity: 1, unit: 'l' });
  kitchen.update('list', id, { quantity: null });
  expect(listItems()).toMatchObject([{ quantity: null, unit: null }]);
});

describe('history', () => {
  it('counts additions by normalized name', () => {
    addItem({ name: 'apple' });
    addItem({ name: 'Apples' });
    expect(kitchen.listRows('itemHistory')).toMatchObject([{ id: 'apple', name: 'Apples', addCount: 2 }]);
  });

  it('reuses a corrected category', () => {
    const { id } = addItem({ name: 'apples' });
    kitchen.update('list', id, { category: 'snacks' });
    kitchen.mutate('list', [{ type: 'delete', id }]);
    addItem({ name: 'apples' });
    expect(listItems()).toMatchObject([{ category: 'snacks' }]);
  });
});

describe('moveToPantry', () => {
  it('stores an item without a quantity as 1 pcs, with the location and expiry of the catalog', () => {
    moveToPantry(addItem({ name: 'milk', checked: true }).id);
    expect(kitchen.listRows('pantry')).toMatchObject([
      {
        name: 'milk',
        quantity: 1,
        unit: 'pcs',
        location: 'fridge',
        expiresOn: expect.stringMatching(/^2027-06/),
      },
    ]);
  });

  it('deletes the list item', () => {
    moveToPantry(addItem({ name: 'milk', checked: true }).id);
    expect(listItems()).toEqual([]);
  });

  it('takes effect once when repeated', () => {
    const { id } = addItem({ name: 'milk', quantity: 1, unit: 'l', checked: true });
    moveToPantry(id);
    moveToPantry(id);
    expect(kitchen.listRows('pantry')).toMatchObject([{ quantity: 1 }]);
  });

  it('leaves an item that another member unchecked', () => {
    moveToPantry(addItem({ name: 'milk' }).id);
    expect(listItems()).toHaveLength(1);
  });
});

it('keeps the pantry row that an undone move merged into when the item is moved as another food', () => {
  kitchen.create('pantry', { name: 'milk' });
  const { id } = addItem({ name: 'milk', checked: true });
  const before = kitchen.getState();
  moveToPantry(id);
  const after = kitchen.getState();
  const move = { collection: 'list', operations: [{ type: 'moveToPantry', id }] };
  for (const { collection, operations } of createUndoMutations([{ mutationId: 'move', mutation: move }], {
    before,
    after,
  })) {
    kitchen.mutate(collection, operations);
  }

  kitchen.update('list', id, { name: 'oat milk' });
  moveToPantry(id);

  expect(kitchen.listRows('pantry')).toMatchObject([{ name: 'milk' }, { name: 'oat milk' }]);
});

it('merges by the name that an earlier operation of the mutation set', () => {
  kitchen.mutate('list', [
    { type: 'create', id: 'first', fields: { name: 'milk' } },
    { type: 'update', id: 'first', baseVersion: 1, fields: { name: 'eggs' } },
    { type: 'create', id: 'second', fields: { name: 'milk' } },
    { type: 'create', id: 'third', fields: { name: 'eggs' } },
  ]);
  expect(listItems()).toMatchObject([{ name: 'eggs', mergedIds: ['third'] }, { id: 'second' }]);
});
