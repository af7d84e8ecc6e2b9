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

describe('with a corrupt sync state', () => {
  const LOSS_REPORT = [{ code: 'storage_corrupt' }];

  beforeEach(() => {
    // The name imitates the JSON around a queued mutation.
    const names = { eggs: '"revision":null},{"mutationId":"', bread: 'bread' };
    for (const [id, name] of Object.entries(names)) {
      store
        .getState()
        .enqueue({ collection: 'list', operations: [{ type: 'create', id, fields: { name } }] });
    }
  });

  function launchAfterDamage(damageText) {
    storage.setItem('sync', damageText(storage.getItem('sync')));
    const { kitchen, refusals } = createKitchenStore(storage, 'mia').getState();
    return { itemIds: [...kitchen.list.keys()], refusals };
  }

  test.each([
    ['is truncated', (text) => text.slice(0, text.indexOf('"bread"')), ['milk', 'eggs']],
    ['has invalid JSON in one mutation', (text) => text.replace('"id":"eggs"', '\0'), ['milk', 'bread']],
    ['has a malformed mutation', (text) => text.replace('"operations"', '"x"'), ['eggs', 'bread']],
    ['is unreadable', () => TRUNCATED_JSON, []],
  ])('keeps the intact mutations and reports the loss if it %s', (_damage, damageText, itemIds) => {
    expect(launchAfterDamage(damageText)).toMatchObject({ itemIds, refusals: LOSS_REPORT });
  });

  test('reports no loss if only the cursor is malformed', () => {
    expect(launchAfterDamage((text) => text.replace('"household"', '"x"'))).toEqual({
      itemIds: ['milk', 'eggs', 'bread'],
      refusals: [],
    });
  });

  test('leaves a malformed operation for the server to refuse', () => {
    const { itemIds } = launchAfterDamage((text) => text.replace('"fields"', '"x"'));

    expect([itemIds, loadKitchenState(storage).queue.length]).toEqual([['eggs', 'bread'], 3]);
  });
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
