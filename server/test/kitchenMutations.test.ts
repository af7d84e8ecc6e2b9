import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildRecipeContent } from '../../domain';
import { addMember, createOwner, expectError, readBody, useTestServer } from './helpers';
import { createOperation, createRow, readItems, sendOperations } from './helpers/kitchen';

const server = useTestServer();
let mia;
beforeEach(async () => {
  mia = await createOwner(server);
});

const createUpdateOperation = (id, fields, baseVersion = 1) => ({ type: 'update', id, baseVersion, fields });

function contributeButter(id) {
  const items = [{ id, name: 'butter', quantity: 500, unit: 'g', recipeIds: ['shakshuka'] }];
  return sendOperations(mia, '/list', [
    { type: 'contribute', source: 'plan', id: '2027-06-07', recipeIds: ['shakshuka'], items },
  ]);
}

test('derives the fields that a create omits', async () => {
  await createRow(mia, '/pantry', { name: 'Eggs' });
  expect(await readItems(mia, '/pantry')).toMatchObject([
    {
      normalizedName: 'egg',
      quantity: 1,
      unit: 'pcs',
      location: 'fridge',
      category: 'dairy',
      updatedBy: mia.id,
    },
  ]);
});

test('merges into a stored decimal quantity', async () => {
  await createRow(mia, '/pantry', { name: 'rice', quantity: 1.5, unit: 'kg' });
  await createRow(mia, '/pantry', { name: 'rice', quantity: 250, unit: 'g' });
  expect(await readItems(mia, '/pantry')).toMatchObject([{ quantity: 1.75, unit: 'kg' }]);
});

test('applies an update of a merged id to the surviving row', async () => {
  const survivorId = await createRow(mia, '/list', { name: 'milk' });
  const merged = createOperation({ name: 'milk' });
  await sendOperations(mia, '/list', [merged]);
  await sendOperations(mia, '/list', [createUpdateOperation(merged.id, { checked: true })]);
  expect(await readItems(mia, '/list')).toMatchObject([{ id: survivorId, checked: true }]);
});

test('names the other member on a version conflict', async () => {
  const jon = await addMember(server, mia.household);
  const id = await createRow(mia, '/list', { name: 'milk' });
  await sendOperations(jon, '/list', [createUpdateOperation(id, { quantity: 2 })]);
  const { results } = readBody(
    await sendOperations(mia, '/list', [createUpdateOperation(id, { checked: true })]),
  );
  expect(results).toEqual([{ id, changedBy: 'Jon' }]);
});

test('stores the name __proto__ as text', async () => {
  await createRow(mia, '/list', { name: '__proto__' });
  await createRow(mia, '/list', { name: '__proto__' });
  expect(await readItems(mia, '/list')).toMatchObject([{ name: '__proto__' }]);
});

describe('idempotency', () => {
  test('returns the first response for concurrent deliveries of one mutation', async () => {
    const mutationId = randomUUID();
    const operations = [createOperation({ name: 'milk', quantity: 1, unit: 'l' })];
    const responses = await Promise.all(
      [1, 2, 3].map(() => sendOperations(mia, '/list', operations, mutationId)),
    );
    expect(new Set(responses.map((response) => JSON.stringify(readBody(response)))).size).toBe(1);
  });

  test('deducts once when a mutation is repeated', async () => {
    const id = await createRow(mia, '/pantry', { name: 'eggs', quantity: 6 });
    const mutationId = randomUUID();
    const operations = [{ type: 'deduct', id, quantity: 2, unit: 'pcs', deleteIfEmpty: false }];
    await sendOperations(mia, '/pantry', operations, mutationId);
    await sendOperations(mia, '/pantry', operations, mutationId);
    expect(await readItems(mia, '/pantry')).toMatchObject([{ quantity: 4 }]);
  });

  test('moves a checked item once when two members move it together', async () => {
    const jon = await addMember(server, mia.household);
    const id = await createRow(mia, '/list', { name: 'eggs', quantity: 6, checked: true });
    const operations = [{ type: 'moveToPantry', id, purchasedOn: '2027-06-09' }];
    await Promise.all([mia, jon].map((member) => sendOperations(member, '/list', operations)));
    expect(await readItems(mia, '/pantry')).toMatchObject([{ quantity: 6 }]);
  });

  test('keeps the version of a row when the same contribution is repeated', async () => {
    const id = randomUUID();
    await contributeButter(id);
    const items = await readItems(mia, '/list');
    await contributeButter(id);
    expect(await readItems(mia, '/list')).toEqual(items);
  });

  test('keeps the quantity of a row when a contribution is repeated with a new item id', async () => {
    await contributeButter(randomUUID());
    await contributeButter(randomUUID());
    expect(await readItems(mia, '/list')).toMatchObject([{ quantity: 500 }]);
  });
});

describe('refusals', () => {
  test('writes no operation of a refused mutation', async () => {
    const operations = [
      createOperation({ name: 'milk' }),
      createUpdateOperation(randomUUID(), { checked: true }),
    ];
    expectError(await sendOperations(mia, '/list', operations), 409, 'item_not_found');
    expect(await readItems(mia, '/list')).toEqual([]);
  });

  test("does not update another household's row", async () => {
    const id = await createRow(mia, '/list', { name: 'milk' });
    const stranger = await createOwner(server);
    expectError(
      await sendOperations(stranger, '/list', [createUpdateOperation(id, { checked: true })]),
      409,
      'item_not_found',
    );
  });

  test("does not delete another household's row", async () => {
    const id = await createRow(mia, '/list', { name: 'milk' });
    await sendOperations(await createOwner(server), '/list', [{ type: 'delete', id }]);
    expect(await readItems(mia, '/list')).toHaveLength(1);
  });

  test('refuses a mutation that was queued for another household', async () => {
    const body = {
      mutationId: randomUUID(),
      householdId: randomUUID(),
      operations: [createOperation({ name: 'a' })],
    };
    expectError(await mia.put('/list', body), 403, 'household_required');
  });

  test('refuses an own recipe whose timer refers to a missing step', async () => {
    const content = buildRecipeContent({
      title: 'Toast',
      ingredientLines: ['1 egg'],
      steps: ['Fry the egg.'],
    });
    const operation = createOperation({ ...content, timers: [{ stepIndex: 1, seconds: 60 }] });

    expectError(await sendOperations(mia, '/own-recipes', [operation]), 409, 'invalid_recipe');
  });

  test('refuses a field that the server derives', async () => {
    const id = await createRow(mia, '/list', { name: 'milk' });
    const response = await sendOperations(mia, '/list', [
      createUpdateOperation(id, { addedBy: randomUUID() }),
    ]);
    expectError(response, 400, 'invalid_request');
  });
});

describe('plan', () => {
  const meal = { date: '2099-06-09', slot: 'dinner', recipeId: 'shakshuka' };
  afterEach(() => vi.useRealTimers());

  test('keeps one meal when two members fill a slot together', async () => {
    const jon = await addMember(server, mia.household);
    await Promise.all([mia, jon].map((member) => createRow(member, '/plan', meal)));
    expect(await readItems(mia, '/plan')).toMatchObject([meal]);
  });

  test('swaps two meals', async () => {
    const id = await createRow(mia, '/plan', meal);
    await createRow(mia, '/plan', { ...meal, slot: 'lunch', recipeId: 'squash-soup' });
    readBody(await sendOperations(mia, '/plan', [createUpdateOperation(id, { slot: 'lunch' })]));
    const slots = (await readItems(mia, '/plan')).map((entry) => `${entry.slot} ${entry.recipeId}`);
    expect(slots.sort()).toEqual(['dinner squash-soup', 'lunch shakshuka']);
  });

  test.each([
    ['America/Los_Angeles', 200],
    ['Pacific/Auckland', 409],
  ])('at 02:00 UTC on Monday, answers an edit of Sunday in %s with %i', async (timeZone, statusCode) => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2099-06-15T02:00:00Z') });
    const owner = await createOwner(server, { timeZone });
    const response = await sendOperations(owner, '/plan', [createOperation({ ...meal, date: '2099-06-14' })]);
    expect(response.statusCode).toBe(statusCode);
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'returns the planned date unchanged in %s',
    async (timeZone) => {
      const owner = await createOwner(server, { timeZone });
      await createRow(owner, '/plan', meal);
      expect(await readItems(owner, '/plan')).toMatchObject([{ date: meal.date }]);
    },
  );
});
