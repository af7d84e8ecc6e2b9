// Sends generated input to every route in openapi.json. FUZZ_SEED and FUZZ_RUNS vary the search.
import { Ajv } from 'ajv';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { FAKE_OVEN_ADDRESS, FAKE_OVEN_SETTINGS } from '../dev/fakeOvens';
import { RECIPE_DEFINITIONS } from '../seed/recipes';
import { buildRecipe } from '../seed/recipes/buildRecipe';
import { ChangesSchema } from '../src/kitchen/rowSchemas';
import { VOICE_PLATFORMS } from '../src/voice/platforms';
import { createFakeReceiptReader } from './fakes/receiptReader';
import { createClient, createOwner, readBody, useTestServer } from './helpers';
import { generateRequest, ROW_IDS } from './helpers/arbitraryRequests';
import { createOperation, sendOperations } from './helpers/kitchen';
import { waitForImport } from './helpers/recipeFiles';
import { OPERATIONS, TOMORROW } from './helpers/sampleRequests';
import { createImage } from './helpers/uploads';
import { createVoiceToken, VOICE_SETTINGS } from './helpers/voice';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 20);
/** A request that takes longer counts as a hang. */
const REQUEST_TIMEOUT_MS = 60_000;
const IMPORT_PATH = '/recipe-imports';

const receiptReader = createFakeReceiptReader(['MILK 1.99']);
const server = useTestServer({
  config: { ...VOICE_SETTINGS, ...FAKE_OVEN_SETTINGS },
  gateways: { receiptReader },
});
const image = await createImage().toBuffer();
const validateChanges = new Ajv({ allowUnionTypes: true, validateFormats: false }).compile(ChangesSchema);
let ownedRowsSql: string;

beforeAll(async () => {
  const columns = await server.dataSource.query(
    `SELECT table_name, column_name FROM information_schema.columns WHERE table_schema = 'public'
       AND (column_name IN ('householdId', 'userId') OR (table_name IN ('households', 'users') AND column_name = 'id'))`,
  );
  const selects = columns.map(
    ({ table_name, column_name }) =>
      `SELECT '${table_name} ' || row_to_json(t) AS line FROM ${table_name} t WHERE "${column_name}" IN ($1, $2)`,
  );
  ownedRowsSql = `${selects.join(' UNION ALL ')} ORDER BY line`;
});

function listOwnedRows(owner) {
  return server.dataSource.query(ownedRowsSql, [owner.id, owner.household.id]);
}

/** Creates a household in which half of the generated ids exist. */
async function createStockedOwner() {
  const owner = await createOwner(server);
  const [firstId, secondId] = ROW_IDS;
  const { content } = buildRecipe(RECIPE_DEFINITIONS[0]);
  const meal = { date: TOMORROW, recipeId: firstId };
  const rowsByUrl = {
    '/pantry': [{ name: 'milk', unit: 'l', quantity: 1 }, { name: 'eggs' }],
    '/list': [
      { name: 'milk', checked: true },
      { name: 'eggs', quantity: 2 },
    ],
    '/own-recipes': [content, content],
    '/plan': [
      { ...meal, slot: 'lunch' },
      { ...meal, slot: 'dinner' },
    ],
  };
  for (const [url, [first, second]] of Object.entries(rowsByUrl)) {
    readBody(
      await sendOperations(owner, url, [createOperation(first, firstId), createOperation(second, secondId)]),
    );
  }
  readBody(await owner.put('/appliance-link', { address: FAKE_OVEN_ADDRESS, token: 'token' }));
  return owner;
}

/** A voice route takes the voice token of the platform in its path. */
async function createRouteClient(owner, url: string) {
  const platform = VOICE_PLATFORMS.find((name) => url.startsWith(`/voice/${name}`));
  return platform ? createClient(server, await createVoiceToken(owner, platform)) : owner;
}

/** Fails on a 500, a hang, or a refused request that changed a row. Returns the status codes. */
async function sendGeneratedRequests(operation, isBroken: boolean): Promise<number[]> {
  const statusCodes: number[] = [];
  let owner = await createStockedOwner();

  const property = fc.asyncProperty(generateRequest(operation, isBroken, image), async (request) => {
    const client = await createRouteClient(owner, request.url);
    const rowsBefore = await listOwnedRows(owner);
    const { statusCode, body } = await client.inject(request);
    statusCodes.push(statusCode);

    expect(statusCode, body).not.toBe(500);
    if (statusCode >= 400) return void expect(await listOwnedRows(owner)).toEqual(rowsBefore);
    if (operation.path === IMPORT_PATH) await waitForImport(owner);

    // The stored rows must still match the contract, unless the request ended the session or the membership.
    const changes = await owner.get('/changes');
    expect([200, 401, 403], changes.body).toContain(changes.statusCode);
    if (changes.statusCode === 200)
      expect(validateChanges(changes.json()) || validateChanges.errors).toBe(true);
    else owner = await createStockedOwner();
  });
  // Each accepted import starts a child process.
  const numRuns = operation.path === IMPORT_PATH ? Math.ceil(RUN_COUNT / 5) : RUN_COUNT;
  await fc.assert(property, { seed: SEED, numRuns, timeout: REQUEST_TIMEOUT_MS, endOnFailure: true });
  return statusCodes;
}

describe.each(OPERATIONS)('$name', { timeout: 600_000 }, (operation) => {
  test('answers input that satisfies its schema', async () => {
    const statusCodes = await sendGeneratedRequests(operation, false);

    // Guards the generator: a mutation route that refused everything would have tested no write.
    if (operation.bodySchema?.properties?.operations) expect(statusCodes).toContain(200);
  });

  test('answers broken input', async () => {
    await sendGeneratedRequests(operation, true);
  });
});
