import { createTestAdapters } from '../../test/createTestAdapters';
import { createKitchen } from '../../domain';
import { createKitchenStore } from './kitchenStore';
import { loadKitchenState } from './persistence';

const HOUSEHOLD = { id: 'home', timeZone: 'UTC', members: [] };
const TRUNCATED_JSON = '{"version":1,"sta';

let storage, store;
beforeEach(() => {
  ({ storage } = createTestAdapters());
  store = createKitchenStore(storage, 'mia');
  store.setState({ snapshot: { revision: 3, household: HOUSEHOLD, kitchen: createKitchen() } });
  store
    .getState()
    .enqueue({ collection: 'list', operations: [{ type: 'create', id: 'milk', fields: { name: 'milk' } }] });
});

test('loads the stored snapshot', () => {
  expect(loadKitchenState(storage).snapshot).toMatchObject({ revision: 3 });
});

test('keeps the queue when a collection is corrupt', () => {
  storage.setItem('rows/pantry', TRUNCATED_JSON);

  expect(loadKitchenState(storage).queue).toHaveLength(1);
});

test('drops the snapshot when a collection is corrupt, so that the next poll fetches all rows', () => {
  storage.setItem('rows/pantry', TRUNCATED_JSON);

  expect(loadKitchenState(storage).snapshot).toBeNull();
});

test('starts empty when the sync state is corrupt', () => {
  storage.setItem('sync', TRUNCATED_JSON);

  expect(loadKitchenState(storage)).toEqual({ snapshot: null, queue: [], refusals: [] });
});

describe('after a failed write', () => {
  const EGGS = { id: 'eggs', name: 'eggs', mergedIds: [] };

  beforeEach(() => {
    jest.spyOn(storage, 'setItem').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    const { snapshot } = store.getState();
    const { pantry } = createKitchen({ pantry: [EGGS] });
    store.setState({ snapshot: { ...snapshot, revision: 4, kitchen: { ...snapshot.kitchen, pantry } } });
  });

  const changeQueue = () => store.getState().markSent(store.getState().queue[0].mutationId);

  test('reports the failure', () => {
    expect(store.getState().isStorageFailing).toBe(true);
  });

  test('stores the missed rows with the next change', () => {
    changeQueue();

    expect([...loadKitchenState(storage).snapshot.kitchen.pantry.values()]).toEqual([EGGS]);
  });

  test('stops reporting the failure once a write succeeds', () => {
    changeQueue();

    expect(store.getState().isStorageFailing).toBe(false);
  });
});
