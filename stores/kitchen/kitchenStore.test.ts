import { createTestAdapters } from '../../test/createTestAdapters';
import { createKitchenStore } from './kitchenStore';

let store;
beforeEach(() => {
  store = createKitchenStore(createTestAdapters().storage, 'mia');
});

const enqueue = (collection, ...operations) => store.getState().enqueue({ collection, operations });
const createItem = (id, fields = {}) => ({ type: 'create', id, fields: { name: id, ...fields } });
const updateItem = (id, fields) => ({ type: 'update', id, baseVersion: 1, fields });
const listQueuedOperations = () => store.getState().queue.flatMap(({ mutation }) => mutation.operations);
const markQueueSent = () =>
  store.getState().queue.forEach(({ mutationId }) => store.getState().markSent(mutationId));

describe('folding', () => {
  it("folds a pantry item's category into its unsent create", () => {
    enqueue('pantry', createItem('milk'));
    enqueue('pantry', updateItem('milk', { category: 'other' }));
    expect(listQueuedOperations()).toEqual([createItem('milk', { category: 'other' })]);
  });

  it('keeps an edit of an item that was deleted and restored', () => {
    enqueue('list', createItem('milk'), createItem('eggs'));
    const deletion = enqueue('list', { type: 'delete', id: 'milk' }, { type: 'delete', id: 'eggs' });
    store.getState().markSent(store.getState().queue[1].mutationId);
    deletion.undo();
    enqueue('list', updateItem('milk', { quantity: 3 }));
    expect(store.getState().kitchen.list.get('milk').quantity).toBe(3);
  });
});

describe('undo', () => {
  it('withdraws an unsent mutation that an unrelated one follows', () => {
    const addition = enqueue('list', createItem('milk'), createItem('eggs'));
    enqueue('list', createItem('bread'));
    addition.undo();
    expect(listQueuedOperations()).toEqual([createItem('bread')]);
  });

  it('keeps an unsent mutation that a later one depends on', () => {
    const addition = enqueue('list', createItem('milk'));
    enqueue('list', updateItem('milk', { category: 'other' }));
    addition.undo();
    expect(listQueuedOperations().map(({ type }) => type)).toEqual(['create', 'update', 'retract']);
  });

  it('acts once when it is called twice', () => {
    enqueue('list', createItem('milk', { quantity: 5 }));
    const addition = enqueue('list', createItem('more', { name: 'milk', quantity: 1 }));
    markQueueSent();
    addition.undo();
    addition.undo();
    expect(store.getState().kitchen.list.get('milk').quantity).toBe(5);
  });
});
