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

    test('returns when its deletion is undone', async () => {
      markSent(deleteAddition()).undo();
      expect((await readQuantities()).reduce((sum, quantity) => sum + quantity)).toBe(3);
    });
  });
});

test('deleting a contributed item keeps the row that it merged into', async () => {
  await changeUnreceived(() => jon.create('list', { name: 'eggs', quantity: 2 }));
  const item = { id: randomUUID(), name: 'eggs', quantity: 4, unit: 'pcs', recipeIds: ['shakshuka'] };
  markSent(
    mia.enqueue('list', {
      type: 'contribute',
      source: 'recipe',
      id: 'shakshuka',
      recipeIds: [],
      items: [item],
    }),
  );
  mia.enqueue('list', { type: 'delete', id: item.id });
  expect(await readRows('list')).toMatchObject([{ quantity: 2, contributions: [] }]);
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
