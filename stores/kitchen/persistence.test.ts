import { createTestAdapters } from '../../test/createTestAdapters';
import { createKitchen } from '../../domain';
import { createKitchenStore } from './kitchenStore';
import { loadKitchenState } from './persistence';

const HOUSEHOLD = { id: 'home', timeZone: 'UTC', members: [] };
const TRUNCATED_JSON = '{"version":1,"sta';

let storage;
beforeEach(() => {
  ({ storage } = createTestAdapters());
  const store = createKitchenStore(storage, 'mia');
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
