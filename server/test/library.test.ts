import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { beforeEach, describe, expect, test } from 'vitest';
import { RECIPE_DEFINITIONS } from '../seed/recipes';
import { resolveServerPath } from '../src/paths';
import { findLibraryRecipe } from '../src/recipes/library';
import { seedLibrary } from '../src/recipes/seedLibrary';
import { createClient, createOwner, expectError, readBody, signUp, useTestServer } from './helpers';
import { createRow, readChanges, readItems, sendOperations } from './helpers/kitchen';

function defineToast(id, title = 'Toast') {
  return {
    id,
    title,
    description: 'Bread, toasted.',
    cuisine: null,
    mealTypes: ['breakfast'],
    totalMinutes: 5,
    servings: 1,
    ingredients: [[2, 'slice', 'bread']],
    steps: ['Toast the [bread].'],
  };
}

describe('GET /recipes', () => {
  const server = useTestServer();

  async function requestLibrary(headers = {}) {
    const user = await signUp(server);
    return user.inject({ url: '/recipes', headers });
  }

  test('lists every seeded recipe', async () => {
    const { items } = readBody(await requestLibrary());

    expect(items.map(({ id }) => id).sort()).toEqual(RECIPE_DEFINITIONS.map(({ id }) => id).sort());
  });

  test('requires a session', async () => {
    expectError(await createClient(server).get('/recipes'), 401, 'unauthorized');
  });

  test('answers 304 without a body to the current ETag', async () => {
    const { etag } = (await requestLibrary()).headers;

    const response = await requestLibrary({ 'if-none-match': etag });

    expect([response.statusCode, response.body]).toEqual([304, '']);
  });

  test('compresses the body for a client that accepts gzip', async () => {
    const response = await requestLibrary({ 'accept-encoding': 'gzip, deflate' });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(gunzipSync(response.rawPayload).toString()).toBe((await requestLibrary()).body);
  });
});

describe('GET /recipe-images', () => {
  const server = useTestServer();
  const findShakshuka = () => findLibraryRecipe(server.dataSource.manager, 'shakshuka');
  const getImage = (url) => createClient(server).get(url);

  test.each([
    ['imageUrl', 'shakshuka.webp'],
    ['thumbnailUrl', 'shakshuka-thumbnail.webp'],
  ])('serves the %s without a session', async (field, fileName) => {
    const response = await getImage((await findShakshuka())[field]);

    expect(response.headers['content-type']).toBe('image/webp');
    expect(response.rawPayload.equals(await readFile(resolveServerPath(`seed/images/${fileName}`)))).toBe(
      true,
    );
  });

  test('marks an image as immutable', async () => {
    const response = await getImage((await findShakshuka()).imageUrl);

    expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  test('answers 404 to the hash of other content', async () => {
    const { thumbnailUrl } = await findShakshuka();

    expectError(await getImage(thumbnailUrl.replace('-thumbnail', '')), 404, 'not_found');
  });

  test('answers 404 to an unknown file name', async () => {
    expectError(await getImage('/recipe-images/0123456789abcdef/unknown.webp'), 404, 'not_found');
  });

  test('refuses a file name that contains a path', async () => {
    expectError(
      await getImage('/recipe-images/0123456789abcdef/..%2Fshakshuka.webp'),
      400,
      'invalid_request',
    );
  });
});

describe('seedLibrary', () => {
  const server = useTestServer();
  const seed = (definitions?) => seedLibrary(server.dataSource.manager, definitions);
  const findRecipe = (id) => findLibraryRecipe(server.dataSource.manager, id);
  const readRows = () => server.dataSource.query('SELECT *, xmin::text FROM recipes ORDER BY id');

  test('writes no row when it runs again', async () => {
    const rows = await readRows();

    await seed();

    expect(await readRows()).toEqual(rows);
  });

  test('serves an updated recipe to a client that has the previous ETag', async () => {
    const user = await signUp(server);
    await seed([defineToast('updated-toast')]);
    const { etag } = (await user.get('/recipes')).headers;

    await seed([defineToast('updated-toast', 'Better toast')]);

    const { items } = readBody(await user.inject({ url: '/recipes', headers: { 'if-none-match': etag } }));
    expect(items.filter(({ id }) => id === 'updated-toast')).toMatchObject([{ title: 'Better toast' }]);
  });

  test('keeps the row of a recipe that was dropped from the seed', async () => {
    await seed([defineToast('dropped-toast')]);

    await seed();

    expect(await findRecipe('dropped-toast')).toMatchObject({ title: 'Toast', origin: 'library' });
  });

  test('keeps a planned meal when its recipe is updated', async () => {
    const owner = await createOwner(server);
    const meal = { date: '2099-06-09', slot: 'dinner', recipeId: 'shakshuka' };
    await createRow(owner, '/plan', meal);

    await seed([defineToast('shakshuka')]);

    expect(await readItems(owner, '/plan')).toMatchObject([meal]);
  });

  test('keeps a saved recipe when it is updated', async () => {
    const owner = await createOwner(server);
    readBody(await sendOperations(owner, '/saved-recipes', [{ type: 'create', id: 'squash-soup' }]));

    await seed([defineToast('squash-soup')]);

    expect((await readChanges(owner)).savedRecipes).toMatchObject([{ id: 'squash-soup' }]);
  });

  test('gives null image URLs to a recipe without image files', async () => {
    await seed([defineToast('plain-toast')]);

    expect(await findRecipe('plain-toast')).toMatchObject({ imageUrl: null, thumbnailUrl: null });
  });
});

describe('a recipe that was dropped from the seed', () => {
  const server = useTestServer();
  const seed = (...ids) =>
    seedLibrary(
      server.dataSource.manager,
      ids.map((id) => defineToast(id)),
    );
  const listRecipeIds = async (client) => (await readItems(client, '/recipes')).map(({ id }) => id);
  const saveRecipe = (client, id) => sendOperations(client, '/saved-recipes', [{ type: 'create', id }]);

  beforeEach(() => seed('dropped', 'kept'));

  test.each([
    ['saved', (owner) => saveRecipe(owner, 'dropped')],
    [
      'planned',
      (owner) => createRow(owner, '/plan', { date: '2099-06-09', slot: 'dinner', recipeId: 'dropped' }),
    ],
  ])('stays listed for a household that %s it', async (_action, referToRecipe) => {
    const owner = await createOwner(server);
    await referToRecipe(owner);

    await seed('kept');

    expect(await listRecipeIds(owner)).toEqual(['dropped', 'kept']);
  });

  test('is no longer listed for another household', async () => {
    const [owner, otherOwner] = [await createOwner(server), await createOwner(server)];
    await saveRecipe(owner, 'dropped');
    await listRecipeIds(otherOwner);

    await seed('kept');
    await listRecipeIds(owner);

    expect(await listRecipeIds(otherOwner)).toEqual(['kept']);
  });

  test('is listed again when the seed restores it', async () => {
    const owner = await createOwner(server);
    await seed('kept');
    await listRecipeIds(owner);

    await seed('dropped', 'kept');

    expect(await listRecipeIds(owner)).toEqual(['dropped', 'kept']);
  });
});
