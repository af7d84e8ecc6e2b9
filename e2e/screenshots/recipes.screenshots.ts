import { randomUUID } from 'node:crypto';
import { buildRecipeContent } from '../../domain';
import { DEMO_OWNER } from '../../server/dev/demoLogins';
import {
  captureScreen,
  clickButton,
  createRows,
  failRequests,
  logIn,
  openTab,
  stallRequests,
  test,
} from '../support';
import { LEEK_BAKE_TEXT, openNewRecipe, pasteRecipe } from '../support/ownRecipes';
import { openRecipe, searchRecipes } from '../support/recipes';

test('recipes of a stocked pantry', async ({ page, context, openApp }) => {
  await openApp(await logIn(DEMO_OWNER));
  await openTab(page, 'Recipes');
  await captureScreen(page, 'recipes');

  await page.getByRole('button', { name: 'Saved recipes' }).click();
  await captureScreen(page, 'recipes-saved');
  await page.getByRole('button', { name: 'Back' }).click();

  await searchRecipes(page, 'chicken');
  await captureScreen(page, 'recipes-search');
  await searchRecipes(page, '');

  await page.getByRole('checkbox', { name: 'Use it up' }).click();
  await page.getByRole('button', { name: 'Meal', exact: true }).click();
  await captureScreen(page, 'recipes-filter');
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await captureScreen(page, 'recipes-use-it-up');

  await context.setOffline(true);
  await searchRecipes(page, 'marmalade');
  await captureScreen(page, 'recipes-no-results');
  await page.getByRole('button', { name: 'Saved recipes' }).click();
  await captureScreen(page, 'recipes-saved-offline');
});

test('recipes of an empty pantry', async ({ page, owner, openApp }) => {
  await openApp(owner);
  await openTab(page, 'Recipes');
  await captureScreen(page, 'recipes-empty-pantry');

  await page.getByRole('button', { name: 'Add a recipe' }).click();
  await captureScreen(page, 'recipes-add');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Saved recipes' }).click();
  await captureScreen(page, 'recipes-saved-empty');
});

test('recipes before the library loads', async ({ page, owner, openApp }) => {
  await stallRequests(page, '**/recipes');
  await openApp(owner);
  await openTab(page, 'Recipes');
  await captureScreen(page, 'recipes-loading');
  await page.getByRole('button', { name: 'Saved recipes' }).click();
  await captureScreen(page, 'recipes-saved-loading');

  await failRequests(page, '**/recipes');
  await page.reload();
  await openTab(page, 'Recipes');
  await page.getByText("Couldn't load recipes").waitFor();
  await captureScreen(page, 'recipes-error');
  await page.getByRole('button', { name: 'Saved recipes' }).click();
  await page.getByText("Couldn't load saved recipes").waitFor();
  await captureScreen(page, 'recipes-saved-error');
});

test('recipe detail', async ({ page, owner, openApp }) => {
  await createRows(owner, '/pantry', [
    { name: 'Eggs', quantity: 2, unit: 'pcs' },
    { name: 'Canned tomatoes', quantity: 2, unit: 'pack' },
    ...['Onions', 'Red bell peppers', 'Garlic'].map((name) => ({ name, quantity: 3, unit: 'pcs' })),
    ...['Cumin', 'Paprika'].map((name) => ({ name, quantity: 1, unit: 'pack' })),
  ]);
  await openApp(owner);
  await openRecipe(page, 'Shakshuka');
  await captureScreen(page, 'recipe-detail');

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Add missing to list' }).click();
  await captureScreen(page, 'recipe-detail-listed', page.getByText('On list').last());

  await captureScreen(page, 'recipe-detail-steps', page.getByText(/^Stir in the garlic/));
});

test('a long own recipe that is then deleted', async ({ page, owner, openApp }) => {
  const title = "Grandmother's slow roasted Sunday shoulder of lamb with herbs";
  const content = buildRecipeContent({
    title,
    ingredientLines: ['2 kg bone-in shoulder of lamb from the butcher on the corner, trimmed', 'rosemary'],
    steps: ['Roast the lamb at 160 °C for 4 hours.'],
    source: 'The blue notebook',
  });
  const [id] = await createRows(owner, '/own-recipes', [content]);
  await openApp(owner);
  await openTab(page, 'Recipes');
  await page.getByRole('checkbox', { name: 'Ours' }).click();
  await captureScreen(page, 'recipes-ours');

  await page.getByRole('button', { name: title }).click();
  await captureScreen(page, 'recipe-detail-long');

  await owner.api.put('/own-recipes', { mutationId: randomUUID(), operations: [{ type: 'delete', id }] });
  await page.getByText('This recipe is gone').waitFor();
  await captureScreen(page, 'recipe-detail-gone');
});

for (const [name, interceptRequests, getState] of [
  ['loading', stallRequests, (page) => page.getByLabel('Loading recipe', { exact: true })],
  ['error', failRequests, (page) => page.getByText("Couldn't load this recipe")],
]) {
  // Until the library has loaded, a recipe that is not among the household's own could be in the library.
  test(`recipe detail: ${name}`, async ({ page, owner, openApp }) => {
    await interceptRequests(page, '**/recipes');
    await openNewRecipe(await openApp(owner));
    await pasteRecipe(page, LEEK_BAKE_TEXT);
    const savedResponse = page.waitForResponse(
      (response) => response.url().endsWith('/own-recipes') && response.request().method() === 'PUT',
    );
    await clickButton(page, 'Save recipe');
    const [{ id }] = (await savedResponse).request().postDataJSON().operations;

    await owner.api.put('/own-recipes', { mutationId: randomUUID(), operations: [{ type: 'delete', id }] });
    await getState(page).waitFor();
    await page.getByText('Recipe saved').waitFor({ state: 'hidden' });
    await captureScreen(page, `recipe-detail-${name}`);
  });
}
