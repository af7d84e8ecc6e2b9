// Mia acts while her device has not received what Jon did. Her earlier mutations count as sent.
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addMember, createOwner, useTestServer } from '../helpers';
import { startDevice, synchronize } from './testDevice';

const server = useTestServer();

let mia, jon;
beforeEach(async () => {
  const owner = await createOwner(server);
  mia = await startDevice(server, owner);
  jon = await startDevice(server, await addMember(server, owner.household));
});

async function addSharedRow(collection, fields) {
  const [{ id }] = jon.create(collection, fields).results;
  await synchronize(mia, jon);
  return mia.getState().kitchen[collection].get(id);
}

async function changeUnreceived(change) {
  mia.goOffline();
  change();
  await synchronize(jon);
}

function markSent(enqueued) {
  mia.getState().queue.forEach(({ mutationId }) => mia.getState().markSent(mutationId));
  return { ...enqueued, id: enqueued.results[0].id };
}

async function readRows(collection) {
  await synchronize(mia, jon);
  expect(mia.getState().refusals).toEqual([]);
  return jon.listRows(collection);
}

const readAmounts = async (collection) =>
  (await readRows(collection)).map(({ quantity, unit }) => `${quantity} ${unit}`).sort();

function contributeEggs(device, quantity, source = { source: 'recipe', id: 'shakshuka' }) {
  const recipeIds = ['shakshuka'];
  const items = quantity > 0 ? [{ id: randomUUID(), name: 'eggs', quantity, unit: 'pcs', recipeIds }] : [];
  return device.enqueue('list', { type: 'contribute', ...source, recipeIds, items });
}

const updateFirstRow = (device, collection, fields) =>
  device.update(collection, device.listRows(collection)[0], fields);
const deleteFirstListItem = (device) =>
  device.enqueue('list', { type: 'delete', id: device.listRows('list')[0].id });

describe.each(['list', 'pantry'])('on the %s', (collection) => {
  const addMilk = (device, quantity) => device.create(collection, { name: 'milk', quantity });
  const readQuantities = async () => (await readRows(collection)).map(({ quantity }) => quantity);

  test('Undo keeps an edit of another field', async () => {
    const milk = await addSharedRow(collection, { name: 'milk', quantity: 2 });
    await changeUnreceived(() => jon.update(collection, milk, { category: 'other' }));
    markSent(addMilk(mia, 1)).undo();
    expect(await readRows(collection)).toMatchObject([{ quantity: 2, category: 'other' }]);
  });

  test('Undo keeps an addition to the same row', async () => {
    await addSharedRow(collection, { name: 'milk', quantity: 2 });
    await changeUnreceived(() => addMilk(jon, 4));
    markSent(addMilk(mia, 1)).undo();
    expect(await readQuantities()).toEqual([6]);
  });

  test('Undo keeps an addition to the created row', async () => {
    const addition = addMilk(mia, 1);
    await synchronize(mia, jon);
    await changeUnreceived(() => addMilk(jon, 4));
    addition.undo();
    expect(await readQuantities()).toEqual([4]);
  });

  test('Undo does not restore a deleted row', async () => {
    const { id } = await addSharedRow(collection, { name: 'milk', quantity: 2 });
    await changeUnreceived(() => jon.enqueue(collection, { type: 'delete', id }));
    markSent(addMilk(mia, 1)).undo();
    expect(await readQuantities()).toEqual([]);
  });

  test('an incompatible unit replaces the amount of an addition that did not merge', async () => {
    mia.goOffline();
    markSent(addMilk(mia, 1));
    updateFirstRow(mia, collection, { quantity: 2, unit: 'l' });
    expect(await readAmounts(collection)).toEqual(['2 l']);
  });

  test('a rename applies to an addition that did not merge', async () => {
    mia.goOffline();
    const { id } = markSent(addMilk(mia, 1));
    updateFirstRow(mia, collection, { name: 'oat milk' });
    expect(await readRows(collection)).toMatchObject([{ id, name: 'oat milk', quantity: 1 }]);
  });

  describe('an addition that merged on the server', () => {
    let addition;
    beforeEach(async () => {
      await changeUnreceived(() => addMilk(jon, 2));
      addition = markSent(addMilk(mia, 1));
    });
    const deleteAddition = () => mia.enqueue(collection, { type: 'delete', id: addition.id });

    test('is subtracted by Undo', async () => {
      addition.undo();
      expect(await readQuantities()).toEqual([2]);
    });

    test('is subtracted by a deletion', async () => {
      deleteAddition();
      expect(await readQuantities()).toEqual([2]);
    });

    test('is replaced by an edit of its quantity', async () => {
      mia.update(collection, mia.listRows(collection)[0], { quantity: 5, unit: 'pcs' });
      expect(await readQuantities()).toEqual([7]);
    });

    test('moves to a row of its own when it gets an incompatible unit', async () => {
      updateFirstRow(mia, collection, { quantity: 1, unit: 'l' });
      expect(await readAmounts(collection)).toEqual(['1 l', '2 pcs']);
    });

    test('keeps its id when it moves to a row of its own', async () => {
      updateFirstRow(mia, collection, { quantity: 1, unit: 'l' });
      updateFirstRow(mia, collection, { quantity: 3, unit: 'l' });
      expect(await readAmounts(collection)).toEqual(['2 pcs', '3 l']);
    });

    const readNamedQuantities = async () =>
      (await readRows(collection)).map(({ name, quantity }) => `${quantity} ${name}`).sort();

    test('moves to a row of its own when it is renamed', async () => {
      updateFirstRow(mia, collection, { name: 'oat milk' });
      expect(await readNamedQuantities()).toEqual(['1 oat milk', '2 milk']);
    });

    test('takes a later edit along when it is renamed', async () => {
      updateFirstRow(mia, collection, { name: 'oat milk' });
      updateFirstRow(mia, collection, { quantity: 5, unit: 'pcs' });
      expect(await readNamedQuantities()).toEqual(['2 milk', '5 oat milk']);
    });

    test('takes the category of the same edit along when it is renamed', async () => {
      updateFirstRow(mia, collection, { name: 'oat milk', category: 'beverages' });
      const categories = (await readRows(collection)).map(({ name, category }) => `${name}: ${category}`);
      expect(categories.sort()).toEqual(['milk: dairy', 'oat milk: beverages']);
    });

    test('stays merged when only its spelling changes', async () => {
      updateFirstRow(mia, collection, { name: 'Milk' });
      expect(await readNamedQuantities()).toEqual(['3 Milk']);
    });

    test('returns when its deletion is undone', async () => {
      markSent(deleteAddition()).undo();
      expect(await readQuantities()).toEqual([3]);
    });
  });
});

test('a pantry addition that merged on the server changes its location alone', async () => {
  const chicken = { name: 'chicken', location: 'fridge' };
  await changeUnreceived(() => jon.create('pantry', { ...chicken, quantity: 2 }));
  markSent(mia.create('pantry', { ...chicken, quantity: 1 }));
  updateFirstRow(mia, 'pantry', { location: 'freezer' });
  const locations = (await readRows('pantry')).map(({ quantity, location }) => `${quantity} ${location}`);
  expect(locations.sort()).toEqual(['1 freezer', '2 fridge']);
});

describe('a list addition that merged on the server', () => {
  beforeEach(() => changeUnreceived(() => jon.create('list', { name: 'eggs', quantity: 12 })));

  test('adds its first quantity', async () => {
    markSent(mia.create('list', { name: 'eggs' }));
    updateFirstRow(mia, 'list', { quantity: 2, unit: 'pcs' });
    expect(await readAmounts('list')).toEqual(['14 pcs']);
  });

  test('moves to a row of its own when its first unit is incompatible', async () => {
    markSent(mia.create('list', { name: 'eggs' }));
    updateFirstRow(mia, 'list', { quantity: 1, unit: 'pack' });
    expect(await readAmounts('list')).toEqual(['1 pack', '12 pcs']);
  });

  test('moves to a row of its own when it is renamed without a quantity', async () => {
    const [{ addedBy }] = markSent(mia.create('list', { name: 'eggs' })).after.list.values();
    updateFirstRow(mia, 'list', { name: 'duck eggs' });
    expect(
      (await readRows('list')).sort((first, second) => first.name.localeCompare(second.name)),
    ).toMatchObject([
      { name: 'duck eggs', quantity: null, addedBy },
      { name: 'eggs', quantity: 12 },
    ]);
  });

  test('subtracts a cleared quantity', async () => {
    markSent(mia.create('list', { name: 'eggs', quantity: 2 }));
    updateFirstRow(mia, 'list', { quantity: null, unit: null });
    expect(await readAmounts('list')).toEqual(['12 pcs']);
  });

  test('takes its contribution along when it is deleted', async () => {
    markSent(contributeEggs(mia, 4));
    deleteFirstListItem(mia);
    expect(await readRows('list')).toMatchObject([{ quantity: 12, contributions: [] }]);
  });

  test('returns with its contribution when its deletion is undone', async () => {
    markSent(contributeEggs(mia, 4));
    markSent(deleteFirstListItem(mia)).undo();
    expect(await readRows('list')).toMatchObject([{ quantity: 16, contributions: [{ quantity: 4 }] }]);
  });
});

describe.each([
  ['the same recipe', () => contributeEggs(jon, 4)],
  ['a week with the recipe', () => contributeEggs(jon, 4, { source: 'plan', id: '2027-06-07' })],
])('after Jon shopped for %s', (_description, shopAsJon) => {
  let contribution;
  beforeEach(async () => {
    await changeUnreceived(shopAsJon);
    contribution = markSent(contributeEggs(mia, 4));
  });
  const EGGS = { quantity: 4, contributions: [{ quantity: 4 }] };

  test('a check applies to his row', async () => {
    updateFirstRow(mia, 'list', { checked: true });
    expect(await readRows('list')).toMatchObject([{ ...EGGS, checked: true }]);
  });

  test('a check applies to the row that he already checked', async () => {
    await changeUnreceived(() => updateFirstRow(jon, 'list', { checked: true }));
    updateFirstRow(mia, 'list', { checked: true });
    expect(await readRows('list')).toMatchObject([{ ...EGGS, checked: true }]);
  });

  test('Undo keeps his contribution', async () => {
    contribution.undo();
    expect(await readRows('list')).toMatchObject([EGGS]);
  });

  test('a rename does not add the demand twice', async () => {
    updateFirstRow(mia, 'list', { name: 'duck eggs' });
    expect(await readRows('list')).toMatchObject([{ ...EGGS, name: 'duck eggs' }]);
  });

  test('Undo of a deletion does not add the demand twice', async () => {
    markSent(deleteFirstListItem(mia)).undo();
    expect(await readRows('list')).toMatchObject([EGGS]);
  });
});

test('Undo of a contribution that another member repeated leaves no empty row', async () => {
  mia.goOffline();
  const contribution = contributeEggs(jon, 4);
  await synchronize(jon);
  contributeEggs(mia, 4);
  await synchronize(mia);
  contribution.undo();
  expect(await readRows('list')).toEqual([]);
});

test.each([
  ['first', [0, 1]],
  ['second', [1, 0]],
])(
  'two concurrent contributions leave no row if both are undone, the %s one first',
  async (_name, indexes) => {
    mia.goOffline();
    const contributions = [jon, mia].map((device) =>
      contributeEggs(device, 4, { source: 'plan', id: '2027-06-07' }),
    );
    await synchronize(jon);
    for (const index of indexes) {
      await synchronize(mia, jon);
      contributions[index].undo();
    }
    expect(await readRows('list')).toEqual([]);
  },
);

describe('Undo of a removed contribution', () => {
  beforeEach(async () => {
    contributeEggs(mia, 4);
    await synchronize(mia, jon);
  });
  const addEggsAsJon = () => changeUnreceived(() => jon.create('list', { name: 'eggs', quantity: 2 }));

  test('keeps an addition that preceded the removal', async () => {
    await addEggsAsJon();
    markSent(contributeEggs(mia, 0)).undo();
    expect(await readAmounts('list')).toEqual(['6 pcs']);
  });

  test('merges into an addition that followed the removal', async () => {
    const removal = contributeEggs(mia, 0);
    await synchronize(mia, jon);
    await addEggsAsJon();
    removal.undo();
    expect(await readAmounts('list')).toEqual(['6 pcs']);
  });
});

test('Undo of a move that the server skipped changes nothing', async () => {
  await addSharedRow('pantry', { name: 'eggs', quantity: 10 });
  const eggs = await addSharedRow('list', { name: 'eggs', quantity: 6, checked: true });
  await changeUnreceived(() => jon.update('list', eggs, { checked: false }));
  markSent(mia.enqueue('list', { type: 'moveToPantry', id: eggs.id, purchasedOn: '2027-06-09' })).undo();
  expect([await readRows('pantry'), await readRows('list')]).toMatchObject([
    [{ quantity: 10 }],
    [{ quantity: 6, checked: false }],
  ]);
});

describe('Undo of a deduction', () => {
  let eggs;
  beforeEach(async () => {
    eggs = await addSharedRow('pantry', { name: 'eggs', quantity: 6 });
  });
  const deductEggs = (device, quantity, deleteIfEmpty = false) =>
    device.enqueue('pantry', { type: 'deduct', id: eggs.id, quantity, unit: 'pcs', deleteIfEmpty });

  test('keeps a restock', async () => {
    await changeUnreceived(() => jon.create('pantry', { name: 'eggs', quantity: 12 }));
    markSent(deductEggs(mia, 6, true)).undo();
    expect(await readAmounts('pantry')).toEqual(['18 pcs']);
  });

  test.each([
    { usedByJon: 5, usedByMia: 4, deleteIfEmpty: false, expected: '1 pcs' },
    { usedByJon: 6, usedByMia: 4, deleteIfEmpty: false, expected: '0 pcs' },
    { usedByJon: 5, usedByMia: 6, deleteIfEmpty: true, expected: '1 pcs' },
    { usedByJon: 6, usedByMia: 6, deleteIfEmpty: true, expected: '0 pcs' },
  ])(
    'leaves $expected after Jon used $usedByJon and Mia $usedByMia',
    async ({ usedByJon, usedByMia, deleteIfEmpty, expected }) => {
      await changeUnreceived(() => deductEggs(jon, usedByJon));
      markSent(deductEggs(mia, usedByMia, deleteIfEmpty)).undo();
      expect(await readAmounts('pantry')).toEqual([expected]);
    },
  );

  test('does not restore an item that Jon used up and deleted', async () => {
    await changeUnreceived(() => deductEggs(jon, 6, true));
    markSent(deductEggs(mia, 6, true)).undo();
    expect(await readRows('pantry')).toEqual([]);
  });

  test('adds nothing if the server never applied the deduction', async () => {
    mia.goOffline();
    const deduction = markSent(deductEggs(mia, 4));
    const [entry] = mia.getState().queue;
    mia.getState().refuse(entry, 'invalid_request');
    mia.getState().dismissRefusal(entry.mutationId);
    deduction.undo();
    expect(await readAmounts('pantry')).toEqual(['6 pcs']);
  });

  test('returns the amount of each operation to its own item', async () => {
    const rice = await addSharedRow('pantry', { name: 'rice', quantity: 1, unit: 'kg' });
    await changeUnreceived(() => deductEggs(jon, 5));
    const deduction = mia.enqueue(
      'pantry',
      { type: 'deduct', id: rice.id, quantity: 250, unit: 'g', deleteIfEmpty: false },
      { type: 'deduct', id: eggs.id, quantity: 4, unit: 'pcs', deleteIfEmpty: false },
    );
    await synchronize(mia);
    deduction.undo();
    expect(await readAmounts('pantry')).toEqual(['1 kg', '1 pcs']);
  });
});

describe('on the plan', () => {
  const DINNER = { date: '2099-06-10', slot: 'dinner', recipeId: 'shakshuka', servings: 2 };

  test('Undo of a move keeps an edit of the servings', async () => {
    const meal = await addSharedRow('plan', DINNER);
    await changeUnreceived(() => jon.update('plan', meal, { servings: 6 }));
    markSent(mia.update('plan', meal, { slot: 'lunch' })).undo();
    expect(await readRows('plan')).toMatchObject([{ slot: 'dinner', servings: 6 }]);
  });

  test('Undo of a removal keeps a meal that was planned in the slot', async () => {
    const { id } = await addSharedRow('plan', DINNER);
    const removal = mia.enqueue('plan', { type: 'delete', id });
    await synchronize(mia, jon);
    await changeUnreceived(() => jon.create('plan', { ...DINNER, servings: 6 }));
    removal.undo();
    expect(await readRows('plan')).toMatchObject([{ servings: 6 }]);
  });

  test('Undo of a move does not displace a meal that was planned in the old slot', async () => {
    const move = mia.update('plan', await addSharedRow('plan', DINNER), { slot: 'lunch' });
    await synchronize(mia, jon);
    await changeUnreceived(() => jon.create('plan', { ...DINNER, servings: 6 }));
    move.undo();
    expect(await readRows('plan')).toContainEqual(expect.objectContaining({ slot: 'dinner', servings: 6 }));
  });
});
