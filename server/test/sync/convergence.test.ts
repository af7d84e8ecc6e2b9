import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMember, createOwner, useTestServer } from '../helpers';
import { readItems } from '../helpers/kitchen';
import { deliverRequest, failRequest, loseResponse, startDevice, synchronize } from './testDevice';

const server = useTestServer();

const DEVICE_COUNT = 3;
const RUN_OPTIONS = {
  seed: Number(process.env.SYNC_SEED ?? 1),
  numRuns: Number(process.env.SYNC_RUNS ?? 20),
};

const INTERCEPTORS = {
  deliverRequest,
  failRequest,
  loseResponse,
  loseWriteResponse: (method, deliver) => (method === 'PUT' ? loseResponse : deliverRequest)(method, deliver),
  deliverTwice: (_method, deliver) => Promise.all([deliver(), deliver()]).then(([response]) => response),
  delayResponse: (_method, deliver) => deliver().then((response) => sleep(20, response)),
};

const pickRow = (device, collection, { rowIndex }) => {
  const rows = device.listRows(collection).sort((first, second) => first.name.localeCompare(second.name));
  return rows[rowIndex % rows.length];
};
const withRow = (collection, action) => (device, step) => {
  const row = pickRow(device, collection, step);
  if (row) action(device, row, step);
};

/** Actions that never change the total quantity, except by adding `step.quantity`. */
const CONSERVING_ACTIONS = {
  addToList: (device, { name, quantity }) => device.create('list', { name, quantity }),
  addToPantry: (device, { name, quantity }) => device.create('pantry', { name, quantity }),
  toggle: withRow('list', (device, item) => device.update('list', item, { checked: !item.checked })),
  moveToPantry: withRow('list', (device, { id }) =>
    device.enqueue('list', { type: 'moveToPantry', id, purchasedOn: '2027-06-09' }),
  ),
  changeNetwork: (device, { interceptorName }) => device.setInterceptor(INTERCEPTORS[interceptorName]),
  restart: (device) => device.restart(),
};

const ALL_ACTIONS = {
  ...CONSERVING_ACTIONS,
  rename: withRow('list', (device, item, { name }) => device.update('list', item, { name })),
  setQuantity: withRow('pantry', (device, item, { quantity }) => device.update('pantry', item, { quantity })),
  delete: withRow('list', (device, { id }) => device.enqueue('list', { type: 'delete', id })),
  deleteAndUndo: withRow('pantry', (device, { id }) =>
    device.enqueue('pantry', { type: 'delete', id }).undo(),
  ),
  addAndUndo: (device, { name, quantity }) => {
    const addition = device.create('list', { name, quantity });
    device.getState().queue.forEach(({ mutationId }) => device.getState().markSent(mutationId));
    addition.undo();
  },
  deduct: withRow('pantry', (device, { id }, { quantity }) =>
    device.enqueue('pantry', { type: 'deduct', id, quantity, unit: 'pcs', deleteIfEmpty: true }),
  ),
  planMeal: (device, { rowIndex, quantity }) =>
    device.create('plan', {
      date: `2099-06-1${rowIndex}`,
      slot: 'dinner',
      recipeId: 'shakshuka',
      servings: quantity,
    }),
};

function createStepsArbitrary(actions) {
  const step = fc.record({
    actionName: fc.constantFrom(...Object.keys(actions)),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    name: fc.constantFrom('milk', 'eggs', 'apples'),
    quantity: fc.integer({ min: 1, max: 9 }),
    rowIndex: fc.nat(3),
    interceptorName: fc.constantFrom(...Object.keys(INTERCEPTORS)),
    pauseMs: fc.constantFrom(0, 0, 5, 15),
  });
  return fc.array(step, { minLength: 20, maxLength: 40 });
}

/** Runs `steps` on three devices of a new household, then lets all of them synchronize. */
async function runSteps(steps) {
  const owner = await createOwner(server);
  const members = [
    owner,
    await addMember(server, owner.household),
    await addMember(server, owner.household, 'Ada'),
  ];
  const devices = await Promise.all(members.map((member) => startDevice(server, member)));
  for (const step of steps) {
    ALL_ACTIONS[step.actionName](devices[step.deviceIndex], step);
    await sleep(step.pauseMs);
  }
  await synchronize(...devices);
  devices.forEach((device) => device.syncLoop.stop());
  return { owner, devices };
}

const sumQuantities = (rows) => rows.reduce((sum, row) => sum + row.quantity, 0);
const indexById = (rows) => new Map(rows.map(({ householdId, ...row }) => [row.id, row]));

test('converges on the rows of the server', { timeout: 300_000 }, async () => {
  const property = fc.asyncProperty(createStepsArbitrary(ALL_ACTIONS), async (steps) => {
    const { owner, devices } = await runSteps(steps);
    for (const collection of ['pantry', 'list', 'plan']) {
      const serverRows = indexById(await readItems(owner, `/${collection}`));
      devices.forEach((device) => expect(indexById(device.listRows(collection))).toEqual(serverRows));
    }
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('applies every addition exactly once', { timeout: 300_000 }, async () => {
  const property = fc.asyncProperty(createStepsArbitrary(CONSERVING_ACTIONS), async (steps) => {
    const { owner } = await runSteps(steps);
    const storedRows = [...(await readItems(owner, '/list')), ...(await readItems(owner, '/pantry'))];
    const additions = steps.filter(({ actionName }) => actionName.startsWith('addTo'));
    expect(sumQuantities(storedRows)).toBe(sumQuantities(additions));
  });
  await fc.assert(property, RUN_OPTIONS);
});
