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

    test('returns when its deletion is undone', async () => {
      markSent(deleteAddition()).undo();
      expect(await readQuantities()).toEqual([3]);
    });
  });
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

test('Undo of a deduction to zero keeps a restock', async () => {
  const { id } = await addSharedRow('pantry', { name: 'eggs', quantity: 2 });
  await changeUnreceived(() => jon.create('pantry', { name: 'eggs', quantity: 12 }));
  markSent(
    mia.enqueue('pantry', { type: 'deduct', id, quantity: 2, unit: 'pcs', deleteIfEmpty: true }),
  ).undo();
  expect(await readRows('pantry')).toMatchObject([{ quantity: 14 }]);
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
