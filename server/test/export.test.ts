import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { buildRecipeContent } from '../../domain';
import { RECIPE_DEFINITIONS } from '../seed/recipes';
import { buildRecipe } from '../seed/recipes/buildRecipe';
import { streamZip } from '../src/transfer/export/streamZip';
import { createOwner, readBody, useTestServer } from './helpers';
import { createOperation, createRow, readChanges, sendOperations } from './helpers/kitchen';
import { importFile } from './helpers/recipeFiles';
import { TOMORROW } from './helpers/sampleRequests';
import { createImage, uploadPhoto } from './helpers/uploads';

const server = useTestServer();

const CONTENT = buildRecipeContent({
  title: '../Crème <b>brûlée</b> &amp; co',
  ingredientLines: ['4 egg yolks'],
  steps: ['1. Bake at 150 °C for 40 minutes.'],
  totalMinutes: 50,
  source: 'Nan',
});

const downloadExport = async (client) => (await client.get('/export')).rawPayload;
const readExportedJson = async (client, path) =>
  JSON.parse(strFromU8(unzipSync(await downloadExport(client))[path]));

async function readContentsById(client) {
  return new Map((await readChanges(client)).ownRecipes.map(({ id, content }) => [id, content]));
}

async function readPhotosById(client) {
  const photos = new Map();
  for (const { id, photoId } of (await readChanges(client)).recipePhotos) {
    const full = await client.get(`/photos/${photoId}/full`);
    const thumbnail = await client.get(`/photos/${photoId}/thumbnail`);
    photos.set(id, [full.rawPayload, thumbnail.rawPayload]);
  }
  return photos;
}

test('states the format version', async () => {
  const manifest = await readExportedJson(await createOwner(server), 'manifest.json');

  expect(manifest).toMatchObject({ format: 'sorrel-export', version: 1, household: { name: 'Home' } });
});

test.each([
  ['pantry', { name: 'Rice', quantity: 1.5, unit: 'kg' }],
  ['list', { name: 'Lemons', quantity: 4, unit: 'pcs' }],
  ['plan', { date: TOMORROW, slot: 'dinner', recipeId: 'shakshuka', servings: 3 }],
])("holds the household's own %s", async (collection, fields) => {
  const owner = await createOwner(server);
  await createRow(owner, `/${collection}`, fields);
  await createRow(await createOwner(server), `/${collection}`, fields);

  expect(await readExportedJson(owner, `${collection}.json`)).toMatchObject([fields]);
});

test('holds the saved recipes with their titles', async () => {
  const owner = await createOwner(server);
  readBody(await sendOperations(owner, '/saved-recipes', [{ type: 'create', id: 'shakshuka' }]));

  expect(await readExportedJson(owner, 'saved-recipes.json')).toEqual([
    { recipeId: 'shakshuka', title: 'Shakshuka' },
  ]);
});

test('writes an own recipe as schema.org JSON under a safe name', async () => {
  const owner = await createOwner(server);
  const id = await createRow(owner, '/own-recipes', CONTENT);

  expect(await readExportedJson(owner, `recipes/creme-b-brulee-b-amp-co-${id}/recipe.json`)).toMatchObject({
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: CONTENT.title,
    totalTime: 'PT50M',
    recipeIngredient: ['4 egg yolks'],
    recipeInstructions: [{ '@type': 'HowToStep', text: CONTENT.steps[0] }],
  });
});

test('round-trips recipes unchanged', async () => {
  const [source, target] = [await createOwner(server), await createOwner(server)];
  const contents = [
    CONTENT,
    CONTENT,
    ...RECIPE_DEFINITIONS.map((definition) => buildRecipe(definition).content),
  ];
  readBody(
    await sendOperations(
      source,
      '/own-recipes',
      contents.map((content) => createOperation(content)),
    ),
  );

  await importFile(target, await downloadExport(source));

  expect(await readContentsById(target)).toEqual(await readContentsById(source));
});

test('round-trips the photos of own and library recipes byte for byte', async () => {
  const [source, target] = [await createOwner(server), await createOwner(server)];
  const recipeId = await createRow(source, '/own-recipes', CONTENT);
  readBody(await uploadPhoto(source, recipeId, await createImage(2000, 1500, 'gold').toBuffer()));
  readBody(await uploadPhoto(source, 'shakshuka', await createImage().toBuffer()));

  await importFile(target, await downloadExport(source));

  expect(await readPhotosById(target)).toEqual(await readPhotosById(source));
});

test('adds nothing when a household imports its own export', async () => {
  const owner = await createOwner(server);
  await createRow(owner, '/own-recipes', CONTENT);

  expect(await importFile(owner, await downloadExport(owner))).toMatchObject([{ status: 'duplicate' }]);
});

test('fails the download instead of ending a zip that lacks files', async () => {
  async function* generateFiles() {
    yield { path: 'a.json', bytes: Buffer.from('{}') };
    throw new Error('Query failed');
  }

  await expect(streamZip(generateFiles()).toArray()).rejects.toThrow('Query failed');
});
