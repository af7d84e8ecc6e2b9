import { readFile } from 'node:fs/promises';
import { captureScreen, expect, openTab, stallRequests, test } from '../support';
import { chooseImportFile, createRecipeJson, openImportScreen } from '../support/recipeFiles';

const IMPORT_TIMEOUT = { timeout: 60_000 };
const LATEST_IMPORT_URL = '**/recipe-imports/latest';

async function readImageUrl(recipeId: string) {
  const photo = await readFile(`server/seed/images/${recipeId}-thumbnail.webp`);
  return `data:image/webp;base64,${photo.toString('base64')}`;
}

function answerLatestImport(page, fields) {
  const recipeImport = { id: 'import', totalCount: 212, processedCount: 87, results: [], ...fields };
  return page.route(LATEST_IMPORT_URL, (route) =>
    route.fulfill({ json: { recipeImport }, headers: { 'access-control-allow-origin': '*' } }),
  );
}

test('import before the results', async ({ page, context, owner, openApp }) => {
  await openImportScreen(await openApp(owner));
  await captureScreen(page, 'import');

  await chooseImportFile(page, 'Holiday menu.pdf', Buffer.from('%PDF'));
  await expect(page.getByRole('alert')).toBeVisible(IMPORT_TIMEOUT);
  await captureScreen(page, 'import-error');

  await stallRequests(page, '**/recipe-imports');
  await chooseImportFile(page, 'My Recipes.paprikarecipes', Buffer.alloc(2_500_000));
  await captureScreen(page, 'import-uploading');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await context.setOffline(true);
  await captureScreen(page, 'import-offline');
});

test('import results', async ({ page, owner, openApp }) => {
  const soup = createRecipeJson('Leek soup', { image: await readImageUrl('squash-soup') });
  const recipes = [
    soup,
    createRecipeJson('Sunday pancakes', { image: await readImageUrl('fluffy-pancakes') }),
    createRecipeJson("Nan's slow-cooked winter vegetable stew with herb dumplings", {
      image: 'data:image/jpeg;base64,AAAA',
    }),
    createRecipeJson('Plum jam', { recipeIngredient: [], recipeInstructions: [] }),
    soup,
  ];
  await openImportScreen(await openApp(owner));
  await chooseImportFile(page, 'recipes.json', Buffer.from(JSON.stringify(recipes)));
  await expect(page.getByText('3 recipes added')).toBeVisible(IMPORT_TIMEOUT);
  await captureScreen(page, 'import-results');

  await page.getByRole('button', { name: 'Done' }).click();
  await openImportScreen(page);
  await captureScreen(page, 'import-again');
});

test('running and interrupted import', async ({ page, owner, openApp }) => {
  await answerLatestImport(page, { status: 'running' });
  await openImportScreen(await openApp(owner));
  await captureScreen(page, 'import-progress');

  const results = [
    { kind: 'recipe', title: 'Plum jam.paprikarecipe', status: 'failed', failure: { code: 'unreadable' } },
  ];
  await answerLatestImport(page, { status: 'interrupted', processedCount: 1, results });
  await expect(page.getByText('No recipes added')).toBeVisible();
  await captureScreen(page, 'import-interrupted');
});

test('import of 500 recipes', async ({ page, owner, openApp }) => {
  const recipes = Array.from({ length: 500 }, (_, index) =>
    createRecipeJson(`Slow-cooked winter vegetable stew with herb dumplings no. ${index + 1}`),
  );
  await openImportScreen(await openApp(owner));
  await chooseImportFile(page, 'recipes.json', Buffer.from(JSON.stringify(recipes)));
  await expect(page.getByText('500 recipes added')).toBeVisible(IMPORT_TIMEOUT);
  await captureScreen(page, 'import-results-long');
});

test('export', async ({ page, context, owner, openApp }) => {
  await openApp(owner);
  await openTab(page, 'More');
  const exportRow = page.getByRole('button', { name: /Export my data/ });
  await context.setOffline(true);
  await exportRow.click();
  await captureScreen(page, 'export-offline');

  await context.setOffline(false);
  await stallRequests(page, '**/export');
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('About Sorrel').scrollIntoViewIfNeeded();
  await captureScreen(page, 'export-progress');
});
