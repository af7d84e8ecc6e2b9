import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { LIMITS } from '../../domain';
import { createClient, createOwner, expectError, readBody, startTestServer, useTestServer } from './helpers';
import { readChanges, sendOperations } from './helpers/kitchen';
import {
  createPaprikaFile,
  createSchemaOrgRecipe,
  createZip,
  importFile,
  readLatestImport,
  startImport,
  toJsonBytes,
  waitForImport,
} from './helpers/recipeFiles';
import { createImage } from './helpers/uploads';

const server = useTestServer();

const SOUP_FILE = toJsonBytes(createSchemaOrgRecipe());

const createRecipesFile = (names) => toJsonBytes(names.map((name) => createSchemaOrgRecipe({ name })));
const createNames = (count: number) => Array.from({ length: count }, (_, index) => `Soup ${index}`);
const listStatuses = (results) => results.map(({ status }) => status);

function insertRunningImport({ household }, age: string) {
  return server.dataSource.query(
    `INSERT INTO recipe_imports VALUES ($1, $2, 'running', 9, 0, '[]', now() - $3::interval)`,
    [household.id, randomUUID(), age],
  );
}

test('imports a Paprika archive with its photo', async () => {
  const owner = await createOwner(server);
  const photoData = (await createImage().toBuffer()).toString('base64');

  const [{ recipeId }] = await importFile(
    owner,
    createZip({ 'a.paprikarecipe': createPaprikaFile({ photo_data: photoData }) }),
  );

  expect(await readChanges(owner)).toMatchObject({
    ownRecipes: [{ id: recipeId, content: { title: 'Oat bars', steps: ['Mix.', 'Bake.'] } }],
    recipePhotos: [{ id: recipeId }],
  });
});

test('imports a recipe whose photo is damaged, and says so', async () => {
  const results = await importFile(await createOwner(server), createPaprikaFile({ photo_data: 'AAAA' }));

  expect(results).toMatchObject([{ status: 'imported', isPhotoUnreadable: true }]);
});

test('imports the recipes around one that fails', async () => {
  const results = await importFile(await createOwner(server), createRecipesFile(['A', 'B'.repeat(121), 'C']));

  expect(results).toMatchObject([
    { status: 'imported' },
    { status: 'failed', failure: { code: 'title_too_long' } },
    { status: 'imported' },
  ]);
});

test('imports a recipe once if the file has it twice', async () => {
  const results = await importFile(await createOwner(server), createRecipesFile(['A', 'A']));

  expect(listStatuses(results)).toEqual(['imported', 'duplicate']);
});

test('adds no duplicate of a recipe that was edited after the first import', async () => {
  const owner = await createOwner(server);
  const [{ recipeId: id }] = await importFile(owner, SOUP_FILE);
  readBody(
    await sendOperations(owner, '/own-recipes', [
      { type: 'update', id, baseVersion: 1, fields: { title: 'Mine' } },
    ]),
  );

  await importFile(owner, SOUP_FILE);

  expect((await readChanges(owner)).ownRecipes).toMatchObject([{ content: { title: 'Mine' } }]);
});

test('fails the recipes for which the household has no room', async () => {
  const owner = await createOwner(server);
  await server.dataSource.query(
    `INSERT INTO own_recipes SELECT $1, gen_random_uuid(), 1, 1, now(), NULL, '{}', '{}' FROM generate_series(2, $2)`,
    [owner.household.id, LIMITS.ownRecipes],
  );

  expect(await importFile(owner, createRecipesFile(['A', 'B']))).toMatchObject([
    { status: 'imported' },
    { failure: { code: 'household_full' } },
  ]);
});

test('reports an import of several batches through another API process', async () => {
  const otherServer = await startTestServer(server.config.DATABASE_URL);
  onTestFinished(() => otherServer.close());
  const owner = await createOwner(server);

  readBody(await startImport(owner, createRecipesFile(createNames(250))));

  expect(await waitForImport(createClient(otherServer, owner.token))).toMatchObject({
    status: 'finished',
    processedCount: 250,
  });
});

test('marks an import as interrupted when its process shuts down', async () => {
  const otherServer = await startTestServer(server.config.DATABASE_URL);
  const owner = await createOwner(server);
  readBody(await startImport(createClient(otherServer, owner.token), createRecipesFile(createNames(500))));

  await otherServer.close();

  expect((await readLatestImport(owner)).status).toBe('interrupted');
});

test('reports an import whose process died as interrupted', async () => {
  const owner = await createOwner(server);
  await insertRunningImport(owner, '3 minutes');

  expect((await readLatestImport(owner)).status).toBe('interrupted');
});

test('refuses a second import while one is running', async () => {
  const owner = await createOwner(server);
  await insertRunningImport(owner, '1 second');

  expectError(await startImport(owner, SOUP_FILE), 409, 'import_running');
});

test('hides an import from another household', async () => {
  await insertRunningImport(await createOwner(server), '1 second');

  expect(await readLatestImport(await createOwner(server))).toBeNull();
});

test('refuses a file that is not a recipe file', async () => {
  expectError(await startImport(await createOwner(server), Buffer.from('text')), 400, 'import_unreadable');
});

test('refuses an upload above the limit', async () => {
  const bytes = Buffer.alloc(LIMITS.importUnpackedBytes + 1);

  expectError(await startImport(await createOwner(server), bytes), 413, 'import_too_large');
});

test("refuses JSON whose values exceed the reader's memory", async () => {
  const bytes = gzipSync(`[${'{},'.repeat(20_000_000)}{}]`);

  expectError(await startImport(await createOwner(server), bytes), 413, 'import_too_large');
});
