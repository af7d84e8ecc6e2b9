// Fills one household through every writing route, then calls every route as an outsider with that
// household's ids. A new route is covered as soon as it is in openapi.json.
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { createVoiceSettings } from '../dev/voiceSettings';
import {
  addMember,
  createClient,
  createOwner,
  expectError,
  listRowsContaining,
  readBody,
  useTestServer,
} from './helpers';
import { listRequestsWithId, listSampleRequests, OPERATIONS, TOMORROW } from './helpers/sampleRequests';

const server = useTestServer({ config: createVoiceSettings('https://sorrel.test') });

const PRIVATE_TEXT = 'Privatetext';
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const SCHEMA_ERROR_PATTERN = /"message":"(body|params|querystring)\b/;
const protectedOperations = OPERATIONS.filter(({ isPublic }) => !isPublic);

let rowFragments: string[];
let privateRows: string[];
let privateIds: string[];
let privateValues: string[];

const getTableName = (row: string) => row.split(' ')[0];

async function fillHousehold(owner) {
  readBody(await owner.patch('/household', { name: PRIVATE_TEXT }));
  const writingOperations = protectedOperations.filter(
    ({ method, path }) => ['POST', 'PUT'].includes(method) && path !== '/auth/logout',
  );
  for (const operation of writingOperations) {
    for (const request of listSampleRequests(operation, PRIVATE_TEXT)) await owner.inject(request);
  }

  // These two refer to a recipe that must exist, which a sample request cannot know.
  const [{ id: recipeId }] = await server.dataSource.query('SELECT id FROM own_recipes');
  const mutate = (url, operation) => owner.put(url, { mutationId: randomUUID(), operations: [operation] });
  const fields = { date: TOMORROW, slot: 'dinner', recipeId };
  readBody(await mutate('/plan', { type: 'create', id: randomUUID(), fields }));
  readBody(await mutate('/saved-recipes', { type: 'create', id: recipeId }));
}

/** Sends the samples of `operation`, then its variants with each private id, and checks every response. */
async function expectIsolation(client, operation) {
  // "Home" is the name of the outsider's own household, so the requests that confirm by name succeed.
  const requests = [
    ...privateIds.flatMap((id) => listRequestsWithId(operation, 'Home', id)),
    ...listSampleRequests(operation, 'Home'),
  ];
  const requestsJson = JSON.stringify(requests);
  const undisclosedValues = [...privateValues, ...privateIds].filter(
    (value) => !requestsJson.includes(value),
  );

  const rowsBefore = await listRowsContaining(server, rowFragments);
  const responses = [];
  for (const request of requests) responses.push(await client.inject(request));

  for (const { statusCode, body } of responses) {
    expect(statusCode, body).not.toBe(500);
    expect(undisclosedValues.filter((value) => body.includes(value))).toEqual([]);
  }
  expect(await listRowsContaining(server, rowFragments)).toEqual(rowsBefore);
  return responses;
}

beforeAll(async () => {
  const owner = await createOwner(server, { displayName: PRIVATE_TEXT });
  const member = await addMember(server, owner.household, PRIVATE_TEXT);
  await fillHousehold(owner);

  const { id: householdId, inviteCode } = readBody(await owner.get('/household'));
  rowFragments = [
    PRIVATE_TEXT,
    `"householdId":"${householdId}"`,
    `"userId":"${owner.id}"`,
    `"userId":"${member.id}"`,
  ];
  privateRows = await listRowsContaining(server, rowFragments);
  const oneRowPerTable = new Map(privateRows.map((row) => [getTableName(row), row]));
  privateIds = [
    ...new Set([owner.id, member.id, ...[...oneRowPerTable.values()].join().match(UUID_PATTERN)]),
  ];
  privateValues = [PRIVATE_TEXT, inviteCode, owner.email, member.email];
});

test('the sample requests create rows to protect', () => {
  expect(privateRows.map(getTableName)).toEqual(
    expect.arrayContaining([
      'households',
      'members',
      'pantry_items',
      'list_items',
      'plan_entries',
      'saved_recipes',
      'own_recipes',
      'household_settings',
      'mutation_records',
      'receipt_corrections',
      'voice_links',
      'voice_link_codes',
    ]),
  );
});

describe.each(OPERATIONS)('$name', (operation) => {
  test('reads and changes nothing without a token', async () => {
    await expectIsolation(createClient(server), operation);
  });

  test("reads and changes nothing with another household's token", async () => {
    const responses = await expectIsolation(await createOwner(server), operation);

    // If this fails, no request reached the handler: add `examples` to the schema that refused them.
    expect(responses.map(({ body }) => body)).toContainEqual(expect.not.stringMatching(SCHEMA_ERROR_PATTERN));
  });
});

test.each(protectedOperations)('$name refuses a missing or unknown token', async (operation) => {
  const [request] = listSampleRequests(operation, 'Home');

  expectError(await createClient(server).inject(request), 401, 'unauthorized');
  expectError(await createClient(server, 'unknown').inject(request), 401, 'unauthorized');
});
