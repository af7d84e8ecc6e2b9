// The limits of the kitchen's routes. Those of images, imports and sign-in are tested with their features.
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addDays, LIMITS } from '../../domain';
import { RECIPE_DEFINITIONS } from '../seed/recipes';
import { buildRecipe } from '../seed/recipes/buildRecipe';
import { addMember, createOwner, expectError, readBody, useTestServer } from './helpers';
import { createOperation, createRow, readItems, sendOperations } from './helpers/kitchen';
import { TOMORROW } from './helpers/sampleRequests';
import { createVoiceToken, sendCommand } from './helpers/voice';

const server = useTestServer();
const { content } = buildRecipe(RECIPE_DEFINITIONS[0]);
const EMPTY_RECIPE = { ...content, ingredients: [], steps: [], timers: [], applianceSteps: [] };

let mia;
beforeEach(async () => {
  mia = await createOwner(server);
});

const sendCreate = (url, fields) => sendOperations(mia, url, [createOperation(fields)]);
const createItemFields = (index) => ({ name: `item ${index}` });
const createOperations = (count, createFields) =>
  Array.from({ length: count }, (_, index) => createOperation(createFields(index)));

async function createRows(url, count, createFields) {
  const operations = createOperations(count, createFields);
  while (operations.length > 0) {
    readBody(await sendOperations(mia, url, operations.splice(0, LIMITS.operationsPerMutation)));
  }
}

describe.each(['/pantry', '/list'])('%s', (url) => {
  test.each([
    ['the longest name', { name: 'x'.repeat(LIMITS.nameLength) }],
    ['the longest name in emoji', { name: '🥕'.repeat(LIMITS.nameLength) }],
    ['the largest quantity', { name: 'rice', quantity: LIMITS.quantity }],
    ['3 decimals', { name: 'rice', quantity: 999_999.999 }],
  ])('stores %s', async (_description, fields) => {
    await createRow(mia, url, fields);
    expect(await readItems(mia, url)).toMatchObject([fields]);
  });

  test.each([
    ['a longer name', { name: 'x'.repeat(LIMITS.nameLength + 1) }, 400, 'invalid_request'],
    ['a larger quantity', { name: 'rice', quantity: LIMITS.quantity + 0.001 }, 400, 'invalid_request'],
    ['4 decimals', { name: 'rice', quantity: 1.0001 }, 409, 'invalid_quantity'],
  ])('refuses %s', async (_description, fields, statusCode, code) => {
    expectError(await sendCreate(url, fields), statusCode, code);
  });

  test('refuses a merge that exceeds the largest quantity', async () => {
    await createRow(mia, url, { name: 'rice', quantity: LIMITS.quantity });
    expectError(await sendCreate(url, { name: 'rice', quantity: 1 }), 409, 'invalid_quantity');
  });

  test('refuses one operation more than the limit', async () => {
    const operations = createOperations(LIMITS.operationsPerMutation + 1, createItemFields);
    expectError(await sendOperations(mia, url, operations), 400, 'invalid_request');
  });
});

test.each([
  ['/pantry', LIMITS.pantryItems, createItemFields],
  ['/list', LIMITS.listItems, createItemFields],
  ['/own-recipes', LIMITS.ownRecipes, () => EMPTY_RECIPE],
])('%s holds %i rows and refuses the next', async (url, limit, createFields) => {
  await createRows(url, limit, createFields);
  expectError(await sendCreate(url, createFields(limit)), 409, 'item_limit_reached');
});

test('one mutation can fill the list', async () => {
  const items = Array.from({ length: LIMITS.listItems }, (_, index) => ({
    id: randomUUID(),
    ...createItemFields(index),
    quantity: 1,
    unit: 'pcs',
    recipeIds: [],
  }));
  readBody(
    await sendOperations(mia, '/list', [
      { type: 'contribute', source: 'plan', id: TOMORROW, recipeIds: [], items },
    ]),
  );
  expect(await readItems(mia, '/list')).toHaveLength(LIMITS.listItems);
});

test('deleting an own recipe deletes a full plan of its meals', async () => {
  const recipeId = await createRow(mia, '/own-recipes', EMPTY_RECIPE);
  await createRow(mia, '/plan', { date: TOMORROW, slot: 'dinner', recipeId });
  await server.dataSource.query(
    `INSERT INTO plan_entries ("householdId", id, revision, version, "updatedAt", "mergedIds", date, slot, "recipeId", servings, cooked)
     SELECT $1, gen_random_uuid(), 1, 1, now(), '{}', $2::date + day, 'dinner', $3, 1, false
     FROM generate_series(2, $4) day`,
    [mia.household.id, addDays(TOMORROW, 1), recipeId, LIMITS.planEntries],
  );

  readBody(await sendOperations(mia, '/own-recipes', [{ type: 'delete', id: recipeId }]));

  expect(await readItems(mia, '/plan')).toEqual([]);
});

describe('with the default rate limits', () => {
  const limitedServer = useTestServer({ config: { RATE_LIMIT_MULTIPLIER: 1 } });
  const ROUND_COUNT = 15;

  test('a full household behind one address writes, polls and speaks at once', async () => {
    const members = [await createOwner(limitedServer)];
    while (members.length < LIMITS.householdMembers) {
      members.push(await addMember(limitedServer, members[0].household));
    }

    await Promise.all(
      members.map(async (member) => {
        const voiceToken = await createVoiceToken(member);
        for (let round = 0; round < ROUND_COUNT; round++) {
          await createRow(member, '/list', { name: 'eggs', quantity: 1 });
          await sendCommand(limitedServer, voiceToken, 'add', '1 egg');
          readBody(await member.get('/changes'));
        }
      }),
    );

    expect(await readItems(members[0], '/list')).toMatchObject([
      { quantity: members.length * ROUND_COUNT * 2 },
    ]);
  });
});
