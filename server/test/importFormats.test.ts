import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildRecipeContent, LIMITS } from '../../domain';
import { buildSchemaOrgRecipe } from '../src/transfer/archiveFormat';
import { listItems } from '../src/transfer/import/reading/listItems';
import { createPaprikaFile, createSchemaOrgRecipe, createZip, toJsonBytes } from './helpers/recipeFiles';

const PHOTO = Buffer.from('photo bytes');
const RECIPE_JSON = toJsonBytes(createSchemaOrgRecipe());

async function listItemsOf(bytes: Buffer) {
  const directory = await mkdtemp(join(tmpdir(), 'sorrel-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'upload'), bytes);
  return listItems(join(directory, 'upload'));
}

async function readItems(bytes: Buffer) {
  return Promise.all((await listItemsOf(bytes)).map((readItem) => readItem()));
}

async function readSchemaOrgItem(overrides) {
  return (await readItems(toJsonBytes(createSchemaOrgRecipe(overrides))))[0];
}

describe('schema.org', () => {
  const recipe = createSchemaOrgRecipe();

  test.each([
    ['a single recipe', RECIPE_JSON],
    ['an array', toJsonBytes([recipe])],
    ['a graph', toJsonBytes({ '@graph': [{ '@type': 'WebSite', name: 'Blog' }, recipe] })],
    ["a page's main entity", toJsonBytes({ '@type': 'WebPage', mainEntity: recipe })],
    ['a file with a byte order mark', Buffer.from(`\ufeff${RECIPE_JSON}`)],
    ['a zip made on macOS', createZip({ 'a/Soup.JSON': RECIPE_JSON, '__MACOSX/a/._Soup.JSON': PHOTO })],
  ])('finds the recipe in %s', async (_, bytes) => {
    expect(await readItems(bytes)).toMatchObject([{ content: { title: 'Leek soup' } }]);
  });

  test.each([
    [{ name: 'Mac &amp; <b>cheese</b>' }, { title: 'Mac & cheese' }],
    [{ name: 'Nan&amp;#39;s pie' }, { title: "Nan's pie" }],
    [{ name: 'So\0up\ud800' }, { title: 'Soup' }],
    [{ description: 'Keep at <5 °C' }, { description: 'Keep at <5 °C' }],
    [{ totalTime: 'P0DT1H15M' }, { totalMinutes: 75 }],
    [{ totalTime: 'PT0S', prepTime: 'PT10M', cookTime: '1 hour' }, { totalMinutes: 70 }],
    [{ prepTime: 'PT10M', cookTime: '1 Std.' }, { totalMinutes: 0 }],
    [{ recipeYield: 6 }, { servings: 6 }],
    [{ recipeYield: { '@type': 'QuantitativeValue', value: 3 } }, { servings: 3 }],
    [{ recipeCuisine: ['Welsh', 'British'] }, { cuisine: 'Welsh' }],
    [{ url: 'https://example.com/?a=1&copy=2' }, { source: 'https://example.com/?a=1&copy=2' }],
    [{ author: { '@type': 'Person', name: 'Nan' } }, { source: 'Nan' }],
    [
      { recipeIngredient: '2 leeks\r\n&frac12; onion' },
      { ingredients: [{ quantity: 2 }, { quantity: 0.5 }] },
    ],
    [
      { recipeIngredient: [{ '@type': 'PropertyValue', value: 2, unitText: 'cups', name: 'rice' }] },
      { ingredients: [{ name: 'rice', quantity: 2, unit: 'cup' }] },
    ],
  ])('reads %j', async (overrides, expected) => {
    expect((await readSchemaOrgItem(overrides)).content).toMatchObject(expected);
  });

  test.each([
    ['lines', '1. Slice.\r\n\r\n2. Simmer.'],
    ['an HTML list', '<ol><li>Slice.</li><li><a href="https://example.com">Simmer</a>.</li></ol>'],
    ['steps', [{ name: 'First', text: 'Slice.' }, { name: 'Simmer.' }]],
    ['a single step', [{ '@type': 'HowToStep', text: 'Slice.<br>Simmer.' }]],
    ['an item list', { '@type': 'ItemList', itemListElement: [{ item: { text: 'Slice.' } }, 'Simmer.'] }],
  ])('reads instructions given as %s', async (_, recipeInstructions) => {
    expect((await readSchemaOrgItem({ recipeInstructions })).content.steps).toEqual(['Slice.', 'Simmer.']);
  });

  test("puts a section's name before its first step", async () => {
    const section = {
      '@type': 'HowToSection',
      name: 'Stock',
      itemListElement: [{ text: 'Boil.' }, { text: 'Strain.' }],
    };

    expect((await readSchemaOrgItem({ recipeInstructions: [section] })).content.steps).toEqual([
      'Stock: Boil.',
      'Strain.',
    ]);
  });

  test('gives a recipe the same id whatever its punctuation', async () => {
    const straight = await readSchemaOrgItem({ name: "Nan's soup" });

    expect((await readSchemaOrgItem({ name: 'Nan’s soup' })).recipeId).toBe(straight.recipeId);
  });

  test('keeps a photo in a data URL', async () => {
    const image = { url: `data:image/jpeg;base64,${PHOTO.toString('base64')}` };

    expect((await readSchemaOrgItem({ image })).photo).toEqual(PHOTO);
  });

  test('keeps the photo of a Nextcloud Cookbook directory', async () => {
    const [item] = await readItems(createZip({ 'Soup/recipe.json': RECIPE_JSON, 'Soup/full.jpg': PHOTO }));

    expect(item.photo).toEqual(PHOTO);
  });

  test('has no photo for a web address', async () => {
    expect((await readSchemaOrgItem({ image: 'https://example.com/soup.jpg' })).photo).toBeNull();
  });

  test.each([
    ['title_missing', { name: null }],
    ['recipe_empty', { recipeIngredient: [], recipeInstructions: '' }],
    ['too_many_steps', { recipeInstructions: Array(LIMITS.recipeSteps + 1).fill('Stir.') }],
    ['too_many_ingredients', { recipeIngredient: Array(LIMITS.recipeIngredients + 1).fill('1 egg') }],
  ])('fails a recipe with %s', async (code, overrides) => {
    expect(await readSchemaOrgItem(overrides)).toMatchObject({ kind: 'failed', failure: { code } });
  });

  test('imports an edit that was made to an exported recipe', async () => {
    const content = buildRecipeContent({ title: 'Toast', ingredientLines: ['1 egg'], steps: ['Fry.'] });
    const exported = buildSchemaOrgRecipe('0b0e7c3a-6d0f-4a53-8a55-3f1f0c9d2e11', content, false);

    const [item] = await readItems(toJsonBytes({ ...exported, recipeIngredient: ['2 eggs'] }));

    expect(item.content.ingredients).toMatchObject([{ quantity: 2 }]);
  });
});

describe('Paprika', () => {
  test.each([
    [{ description: 'Chewy.', notes: 'They freeze well.' }, { description: 'Chewy.\n\nThey freeze well.' }],
    [{ prep_time: '10 mins', cook_time: '1 hr' }, { totalMinutes: 70 }],
    [{ servings: 'about 20 bars' }, { servings: 20 }],
    [{ categories: ['Desserts'] }, { mealTypes: ['dessert'] }],
    [{ directions: '**Warm** the [recipe:Jam]. [photo:1]' }, { steps: ['Warm the Jam.'] }],
  ])('reads %j', async (overrides, expected) => {
    expect(await readItems(createPaprikaFile(overrides))).toMatchObject([{ content: expected }]);
  });

  test('prefers the full-size photo to the thumbnail', async () => {
    const photos = [{ filename: 'a.jpg', data: PHOTO.toString('base64') }];

    const [item] = await readItems(createPaprikaFile({ photo_data: 'AAAA', photo_large: 'a.jpg', photos }));

    expect(item.photo).toEqual(PHOTO);
  });

  test('reads the recipes after a damaged one', async () => {
    const zip = createZip({
      'a.paprikarecipe': createPaprikaFile().subarray(0, 30),
      'b.paprikarecipe': createPaprikaFile(),
    });

    expect(await readItems(zip)).toMatchObject([
      { kind: 'failed', title: 'a.paprikarecipe', failure: { code: 'unreadable' } },
      { kind: 'recipe' },
    ]);
  });
});

describe('the file as a whole', () => {
  const createRecipeArray = (recipeCount: number) =>
    toJsonBytes(Array(recipeCount).fill(createSchemaOrgRecipe()));
  const createPadding = () => Buffer.alloc(LIMITS.importUnpackedBytes / 2 + 1, ' ');

  test('can hold as many recipes as the limit', async () => {
    expect(await listItemsOf(createRecipeArray(LIMITS.ownRecipes))).toHaveLength(LIMITS.ownRecipes);
  });

  test.each([
    ['is empty', 'import_unreadable', () => Buffer.alloc(0)],
    ['is plain text', 'import_unreadable', () => Buffer.from('Leek soup')],
    ['is not UTF-8', 'import_unreadable', () => Buffer.from('{"name":"Crêpes"}', 'latin1')],
    ['is a truncated zip', 'import_unreadable', () => createZip({ 'a.json': RECIPE_JSON }).subarray(0, 80)],
    ['has no recipe', 'import_no_recipes', () => toJsonBytes({ name: 'Settings' })],
    ['has one recipe too many', 'import_too_many_recipes', () => createRecipeArray(LIMITS.ownRecipes + 1)],
    [
      'unpacks above the limit',
      'import_too_large',
      () => createZip({ a: createPadding(), b: createPadding() }),
    ],
    [
      'has gzips that together unpack above the limit',
      'import_too_large',
      () =>
        createZip({
          'a.paprikarecipe': gzipSync(createPadding()),
          'b.paprikarecipe': gzipSync(createPadding()),
        }),
    ],
  ])('is refused if it %s', async (_, code, createBytes) => {
    await expect(listItemsOf(createBytes())).rejects.toMatchObject({ code });
  });
});
