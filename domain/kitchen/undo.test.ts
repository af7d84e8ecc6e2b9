import { createTestKitchen } from '../../test/createTestKitchen';
import { createUndoMutations } from './undo';

let kitchen;
beforeEach(() => {
  kitchen = createTestKitchen();
});

/** Applies the operations and returns the function that undoes them. */
function mutateUndoably(collection, operations) {
  const before = kitchen.getState();
  kitchen.mutate(collection, operations);
  const after = kitchen.getState();
  return () =>
    createUndoMutations([{ mutationId: 'undone', mutation: { collection, operations } }], {
      before,
      after,
    }).forEach((mutation) => kitchen.mutate(mutation.collection, mutation.operations));
}

function mutateAndUndo(collection, operations) {
  mutateUndoably(collection, operations)();
}

it('restores a deleted item with its author', () => {
  const { id } = kitchen.create('list', { name: 'milk', source: 'voice' }, { userId: 'jon' });
  mutateAndUndo('list', [{ type: 'delete', id }]);
  expect(kitchen.listRows('list')).toMatchObject([{ id, name: 'milk', source: 'voice', addedBy: 'jon' }]);
});

it('reverts a move to the pantry in both collections', () => {
  kitchen.create('pantry', { name: 'eggs', quantity: 2 });
  const { id } = kitchen.create('list', { name: 'eggs', quantity: 6, checked: true });
  mutateAndUndo('list', [{ type: 'moveToPantry', id, purchasedOn: '2027-06-09' }]);
  expect(kitchen.listRows('pantry')).toMatchObject([{ quantity: 2, expiresOn: null }]);
  expect(kitchen.listRows('list')).toMatchObject([{ quantity: 6, checked: true }]);
});

it('reverts a swap of two meals', () => {
  const meals = ['lunch', 'dinner'].map((slot) => ({
    date: '2027-06-10',
    slot,
    recipeId: `library-${slot}`,
  }));
  const [{ id }] = meals.map((meal) => kitchen.create('plan', meal));
  mutateAndUndo('plan', [{ type: 'update', id, baseVersion: 1, fields: { slot: 'dinner' } }]);
  expect(kitchen.listRows('plan')).toMatchObject(meals);
});

describe.each(['list', 'pantry'])('after a later change to the %s', (collection) => {
  const addMilk = (quantity) =>
    mutateUndoably(collection, [
      { type: 'create', id: kitchen.createId(), fields: { name: 'milk', quantity } },
    ]);

  it('keeps what was added to the created item', () => {
    const undo = addMilk(1);
    addMilk(2);
    undo();
    expect(kitchen.listRows(collection)).toMatchObject([{ quantity: 2 }]);
  });

  it('subtracts only its own part of a merged quantity', () => {
    addMilk(2);
    const undo = addMilk(1);
    addMilk(4);
    undo();
    expect(kitchen.listRows(collection)).toMatchObject([{ quantity: 6 }]);
  });

  it('keeps an edit of another field', () => {
    const { id } = kitchen.create(collection, { name: 'milk', quantity: 2 });
    const undo = addMilk(1);
    kitchen.update(collection, id, { name: 'oat milk' });
    undo();
    expect(kitchen.listRows(collection)).toMatchObject([{ name: 'oat milk', quantity: 2 }]);
  });

  it('does not restore an item that was deleted', () => {
    const { id } = kitchen.create(collection, { name: 'milk', quantity: 2 });
    const undo = addMilk(1);
    kitchen.mutate(collection, [{ type: 'delete', id }]);
    undo();
    expect(kitchen.listRows(collection)).toEqual([]);
  });
});

it('adds an undone deduction to a restocked item', () => {
  const { id } = kitchen.create('pantry', { name: 'eggs', quantity: 6 });
  const undo = mutateUndoably('pantry', [
    { type: 'deduct', id, quantity: 2, unit: 'pcs', deleteIfEmpty: false },
  ]);
  kitchen.create('pantry', { name: 'eggs', quantity: 12 });
  undo();
  expect(kitchen.listRows('pantry')).toMatchObject([{ quantity: 18 }]);
});

it("keeps another recipe's contribution", () => {
  kitchen.create('list', { name: 'eggs', quantity: 1 });
  const contributeEggs = (id, quantity) => {
    const items = [{ id: kitchen.createId(), name: 'eggs', quantity, unit: 'pcs', recipeIds: [id] }];
    return mutateUndoably('list', [{ type: 'contribute', source: 'recipe', id, recipeIds: [id], items }]);
  };
  const undo = contributeEggs('library-omelet', 2);
  contributeEggs('library-cake', 4);
  undo();
  expect(kitchen.listRows('list')).toMatchObject([
    { quantity: 5, contributions: [{ sourceId: 'library-cake' }] },
  ]);
});

it('reverts a repeat of a contribution that was stored without additionId', () => {
  const demand = { quantity: 4, unit: 'pcs', recipeIds: ['a'] };
  const contributions = [{ source: 'recipe', sourceId: 'a', foodKey: 'egg', ...demand }];
  const fields = { name: 'eggs', quantity: 4, unit: 'pcs', checked: false, isTyped: false, contributions };
  kitchen.mutate('list', [{ type: 'restore', id: 'eggs', fields }]);
  const items = [{ ...demand, id: 'eggs', name: 'eggs', quantity: 6 }];
  mutateAndUndo('list', [{ type: 'contribute', source: 'recipe', id: 'a', recipeIds: ['a'], items }]);
  expect(kitchen.listRows('list')).toMatchObject([{ quantity: 4, contributions }]);
});

it.each([
  { type: 'create', id: 'more', fields: { name: 'milk', quantity: 1 } },
  { type: 'update', id: 'milk', baseVersion: 1, fields: { quantity: 3 } },
])('changes nothing if the $type was refused', (operation) => {
  const creation = { type: 'create', id: 'milk', fields: { name: 'milk', quantity: 2 } };
  kitchen.mutate('list', [creation]);
  const undo = mutateUndoably('list', [operation]);

  kitchen = createTestKitchen();
  kitchen.mutate('list', [creation]);
  undo();

  expect(kitchen.listRows('list')).toMatchObject([{ quantity: 2, version: 1 }]);
});

it('brings back the meal that a new one replaced', () => {
  const slot = { date: '2027-06-10', slot: 'dinner' };
  kitchen.create('plan', { ...slot, recipeId: 'library-soup' });
  mutateAndUndo('plan', [{ type: 'create', id: 'stew', fields: { ...slot, recipeId: 'library-stew' } }]);
  expect(kitchen.listRows('plan')).toMatchObject([{ recipeId: 'library-soup' }]);
});

it('keeps a meal that was planned in the slot of the removed one', () => {
  const slot = { date: '2027-06-10', slot: 'dinner' };
  const { id } = kitchen.create('plan', { ...slot, recipeId: 'library-soup' });
  const undo = mutateUndoably('plan', [{ type: 'delete', id }]);
  kitchen.create('plan', { ...slot, recipeId: 'library-stew' });
  undo();
  expect(kitchen.listRows('plan')).toMatchObject([{ recipeId: 'library-stew' }]);
});
