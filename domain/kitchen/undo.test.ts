import { createTestKitchen } from '../../test/createTestKitchen';
import { createUndoMutations } from './undo';

let kitchen;
beforeEach(() => {
  kitchen = createTestKitchen();
});

function mutateAndUndo(collection, operations) {
  const before = kitchen.getState();
  kitchen.mutate(collection, operations);
  for (const mutation of createUndoMutations(before, kitchen.getState())) {
    kitchen.mutate(mutation.collection, mutation.operations);
  }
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
