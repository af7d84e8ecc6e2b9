import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { addMember, createOwner, useTestServer } from '../helpers';
import { readItems } from '../helpers/kitchen';
import {
  deliverRequest,
  failRequest,
  hangRequest,
  loseResponse,
  respondWith,
  startDevice,
  synchronize,
  waitUntil,
} from './testDevice';

const server = useTestServer();
let mia, jon, miaDevice, jonDevice;
beforeEach(async () => {
  mia = await createOwner(server);
  jon = await addMember(server, mia.household);
  [miaDevice, jonDevice] = await Promise.all([startDevice(server, mia), startDevice(server, jon)]);
});

const interceptMethod = (method, interceptor) => (requestMethod, deliver) =>
  (requestMethod === method ? interceptor : deliverRequest)(requestMethod, deliver);

async function addSharedItems(...names) {
  names.forEach((name) => miaDevice.create('list', { name, quantity: 1 }));
  await synchronize(miaDevice, jonDevice);
  return miaDevice.listRows('list');
}

test("shows another member's item with its author", async () => {
  miaDevice.create('list', { name: 'apples' });
  await waitUntil(() =>
    expect(jonDevice.listRows('list')).toMatchObject([{ name: 'apples', addedBy: mia.id }]),
  );
});

test('keeps three items checked in every state while a poll is delayed', async () => {
  const items = await addSharedItems('apples', 'milk', 'eggs');
  const delayResponse = (_method, deliver) => deliver().then((response) => sleep(100, response));
  miaDevice.setInterceptor(interceptMethod('GET', delayResponse));
  items.forEach((item) => miaDevice.update('list', item, { checked: true }));

  const checkedCounts = new Set();
  miaDevice.store.subscribe(() =>
    checkedCounts.add(miaDevice.listRows('list').filter((item) => item.checked).length),
  );
  await waitUntil(() => expect(miaDevice.getState().queue).toEqual([]));
  expect([...checkedCounts]).toEqual([3]);
});

test('moves items to the pantry once across an offline restart', async () => {
  const items = await addSharedItems('apples', 'milk');
  miaDevice.goOffline();
  items.forEach((item) => miaDevice.update('list', item, { checked: true }));
  miaDevice.enqueue(
    'list',
    ...items.map(({ id }) => ({ type: 'moveToPantry', id, purchasedOn: '2027-06-09' })),
  );
  miaDevice.restart();
  await synchronize(miaDevice);
  expect((await readItems(mia, '/pantry')).map((item) => item.quantity)).toEqual([1, 1]);
});

test('opens an editable list from storage when requests never answer', async () => {
  const [item] = await addSharedItems('apples');
  miaDevice.setInterceptor(hangRequest);
  miaDevice.restart();
  miaDevice.update('list', item, { checked: true });
  expect(miaDevice.listRows('list')).toMatchObject([{ name: 'apples', checked: true }]);
});

test('does not double a quantity when the poll arrives and the response is lost', async () => {
  await addSharedItems('apples');
  miaDevice.setInterceptor(interceptMethod('PUT', loseResponse));
  const quantities = new Set();
  miaDevice.store.subscribe(() => quantities.add(miaDevice.listRows('list')[0].quantity));
  miaDevice.create('list', { name: 'apples', quantity: 1 });
  await waitUntil(() => expect(miaDevice.getState().queue).toEqual([]));
  expect([...quantities]).toEqual([2]);
});

describe('failures', () => {
  function failWritesWith(...interceptors) {
    const failNextWrite = (method, deliver) => (interceptors.shift() ?? deliverRequest)(method, deliver);
    miaDevice.setInterceptor(interceptMethod('PUT', failNextWrite));
    ['apples', 'milk'].forEach((name) => miaDevice.create('list', { name }));
  }

  test('retries a timeout, a 503 and a 429 without signing out', async () => {
    failWritesWith(failRequest, respondWith(503, 'internal_error'), respondWith(429, 'rate_limited'));
    await waitUntil(async () => expect(await readItems(mia, '/list')).toHaveLength(2));
    expect(miaDevice.onUnauthorized).not.toHaveBeenCalled();
  });

  test("retries after a proxy's 403 page", async () => {
    failWritesWith(async () => new Response('<h1>Sign in to this network</h1>', { status: 403 }));
    await waitUntil(async () => expect(await readItems(mia, '/list')).toHaveLength(2));
  });

  test('keeps the queue on a 401 and flushes it in the next session', async () => {
    failWritesWith(failRequest, respondWith(503, 'internal_error'), respondWith(401, 'unauthorized'));
    await waitUntil(() => expect(miaDevice.onUnauthorized).toHaveBeenCalledOnce());
    expect(miaDevice.getState().queue).toHaveLength(2);
    miaDevice.restart();
    await waitUntil(async () => expect(await readItems(mia, '/list')).toHaveLength(2));
  });

  test('drops a refused write and records the name of its item', async () => {
    const [item] = await addSharedItems('apples');
    miaDevice.goOffline();
    miaDevice.update('list', item, { quantity: 3 });
    jonDevice.enqueue('list', { type: 'delete', id: item.id });
    await synchronize(jonDevice);
    await synchronize(miaDevice);
    expect(miaDevice.getState().refusals).toMatchObject([{ label: 'apples', code: 'item_not_found' }]);
  });

  test('reports a removal from the household', async () => {
    await mia.delete(`/household/members/${jon.id}`);
    await waitUntil(() => expect(jonDevice.onHouseholdLost).toHaveBeenCalledOnce());
  });
});

test('reports a conflict with the name of the other member', async () => {
  const [item] = await addSharedItems('apples');
  miaDevice.goOffline();
  miaDevice.update('list', item, { checked: true });
  jonDevice.update('list', item, { quantity: 3 });
  await synchronize(jonDevice);
  await synchronize(miaDevice);
  await waitUntil(() =>
    expect(miaDevice.onConflict).toHaveBeenCalledWith({ label: 'apples', changedBy: 'Jon' }),
  );
});

describe('an item that is created offline while another member adds the same one', () => {
  let created;
  beforeEach(async () => {
    miaDevice.goOffline();
    created = miaDevice.create('list', { name: 'milk', quantity: 1 });
    jonDevice.create('list', { name: 'milk', quantity: 2 });
    await synchronize(jonDevice);
  });
  const readQuantities = () =>
    synchronize(miaDevice).then(() => miaDevice.listRows('list').map((item) => item.quantity));

  test("adds its edited quantity to the other member's", async () => {
    miaDevice.update('list', miaDevice.listRows('list')[0], { quantity: 5 });
    expect(await readQuantities()).toEqual([7]);
  });

  test("leaves the other member's item when it is deleted", async () => {
    miaDevice.enqueue('list', { type: 'delete', id: created.results[0].id });
    expect(await readQuantities()).toEqual([2]);
  });

  test("leaves the other member's item when it is undone", async () => {
    created.undo();
    expect(await readQuantities()).toEqual([2]);
  });

  test("leaves the other member's item when it is undone after the merge", async () => {
    await synchronize(miaDevice);
    created.undo();
    expect(await readQuantities()).toEqual([2]);
  });
});

describe('suspension', () => {
  test('sends the queue on resume', async () => {
    miaDevice.syncLoop.suspend();
    miaDevice.create('list', { name: 'apples' });
    miaDevice.syncLoop.resume();
    await waitUntil(async () => expect(await readItems(mia, '/list')).toHaveLength(1));
  });

  test('does not resume a loop that was stopped meanwhile', () => {
    miaDevice.syncLoop.suspend();
    miaDevice.create('list', { name: 'apples' });
    miaDevice.syncLoop.stop();
    miaDevice.syncLoop.resume();
    expect(miaDevice.getState().queue).toMatchObject([{ wasSent: false }]);
  });
});

describe('background', () => {
  test('sends no poll', async () => {
    miaDevice.syncLoop.setForeground(false);
    const interceptor = vi.fn(deliverRequest);
    miaDevice.setInterceptor(interceptor);
    jonDevice.create('list', { name: 'apples' });
    await synchronize(jonDevice);
    expect(interceptor).not.toHaveBeenCalled();
  });

  test('receives the missed changes on resume', async () => {
    miaDevice.syncLoop.setForeground(false);
    jonDevice.create('list', { name: 'apples' });
    await synchronize(jonDevice);
    miaDevice.syncLoop.setForeground(true);
    await waitUntil(() => expect(miaDevice.listRows('list')).toHaveLength(1));
  });
});
