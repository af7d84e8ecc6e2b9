import { randomUUID } from 'node:crypto';
import { buildRecipeContent, parseRecipeText } from '../domain';
import { clickTopmostButton, createRows, expect, getField, openTab, readFakeDevice, test } from './support';
import {
  choosePhoto,
  chooseRecipeOption,
  createDishPhoto,
  LEEK_BAKE_TEXT,
  openNewRecipe,
  pasteRecipe,
  renderPage,
} from './support/ownRecipes';
import { openRecipe } from './support/recipes';

const LEEK_BAKE = buildRecipeContent(parseRecipeText(LEEK_BAKE_TEXT));
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function listServerRecipes(user) {
  const { ownRecipes } = await user.api.get('/changes?since=0');
  return ownRecipes.map(({ content }) => content);
}

test('pastes a recipe, sees its match, plans it and shops for it', async ({ page, owner, openApp }) => {
  await createRows(owner, '/pantry', [
    { name: 'eggs', quantity: 12, unit: 'pcs' },
    { name: 'leeks', quantity: 6, unit: 'pcs' },
    { name: 'double cream', quantity: 1, unit: 'l' },
  ]);
  await openNewRecipe(await openApp(owner));
  await pasteRecipe(page, LEEK_BAKE_TEXT);
  await clickTopmostButton(page, 'Save recipe');
  await expect(getVisibleText(page, '75% match')).toBeVisible();

  await clickTopmostButton(page, 'Add to plan');
  await page.getByRole('radio', { name: 'This week' }).click();
  await page.getByRole('radio', { name: /^Sun/ }).click();
  await page.getByRole('button', { name: /^Add to Sunday/ }).click();
  await clickTopmostButton(page, 'Back');
  await openTab(page, 'Plan');
  await clickTopmostButton(page, 'Shop for this week');
  await clickTopmostButton(page, 'View list');

  // A household of one plans 1 of the recipe's 4 servings.
  await expect(page.getByRole('checkbox', { name: /cheddar, 50 g/i })).toBeVisible();
  await expect.poll(async () => (await owner.api.get('/list')).items).toHaveLength(1);
});

test('cooks an own recipe with its timers and deducts its ingredients', async ({ page, owner, openApp }) => {
  await createRows(owner, '/pantry', [{ name: 'eggs', quantity: 12, unit: 'pcs' }]);
  await createRows(owner, '/own-recipes', [LEEK_BAKE]);
  await openRecipe(await openApp(owner), LEEK_BAKE.title);

  await clickTopmostButton(page, 'Start cooking');
  await expect(getVisibleText(page, '8:00')).toBeVisible();
  await clickTopmostButton(page, 'Next step');
  await clickTopmostButton(page, 'Next step');
  await clickTopmostButton(page, 'Finish');
  await clickTopmostButton(page, 'Update pantry');

  await expect.poll(async () => (await owner.api.get('/pantry')).items[0].quantity).toBe(8);
});

test('leaves a recipe with an unknown food out of a diet filter', async ({ page, owner, openApp }) => {
  await createRows(owner, '/own-recipes', [
    buildRecipeContent({ title: 'Plain rice', ingredientLines: ['200 g rice'], steps: [] }),
    buildRecipeContent({
      title: 'Secret rice',
      ingredientLines: ['200 g rice', '1 tbsp zorblat'],
      steps: [],
    }),
  ]);
  await openApp(owner);
  await openTab(page, 'Recipes');
  await page.getByRole('checkbox', { name: 'Ours' }).click();
  await expect(page.getByRole('button', { name: 'Secret rice' })).toBeVisible();

  await clickTopmostButton(page, 'Diet');
  await page.getByRole('radio', { name: 'Vegetarian' }).click();

  await expect(page.getByRole('button', { name: 'Secret rice' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Plain rice' })).toBeVisible();
});

test('types ingredients with the keyboard alone', async ({ page, owner, openApp }) => {
  await openNewRecipe(await openApp(owner));
  await page.getByRole('button', { name: 'Type it in' }).click();
  await getField(page, 'Title').fill('Omelette');
  await getField(page, 'Ingredient 1').click();
  await page.keyboard.type('3 eggs\n20 g butter\n');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(', soft');
  await clickTopmostButton(page, 'Save recipe');

  await expect
    .poll(() => listServerRecipes(owner))
    .toMatchObject([{ ingredients: [{ originalText: '3 eggs' }, { originalText: '20 g butter, soft' }] }]);
});

test('keeps a draft across a restart', async ({ page, owner, openApp }) => {
  await openNewRecipe(await openApp(owner));
  await pasteRecipe(page, LEEK_BAKE_TEXT);
  await getField(page, 'Ingredient 2').fill('6 eggs');

  await page.reload();
  await openNewRecipe(page);
  await page.getByRole('button', { name: LEEK_BAKE.title }).click();

  await expect(getField(page, 'Ingredient 2')).toHaveValue('6 eggs');
});

test('keeps an offline edit of a recipe that another member deleted', async ({
  page,
  context,
  owner,
  member,
  openApp,
}) => {
  const [id] = await createRows(owner, '/own-recipes', [LEEK_BAKE]);
  await openRecipe(await openApp(owner), LEEK_BAKE.title);
  await context.setOffline(true);
  await chooseRecipeOption(page, 'Edit');
  await getField(page, 'Title').fill('Sunday bake');
  await clickTopmostButton(page, 'Save recipe');

  await member.api.put('/own-recipes', { mutationId: randomUUID(), operations: [{ type: 'delete', id }] });
  await context.setOffline(false);

  await expect.poll(() => listServerRecipes(owner)).toEqual([{ ...LEEK_BAKE, title: 'Sunday bake' }]);
});

test('reads a photographed page and removes the photo', async ({ page, owner, openApp }) => {
  const lines = ['Tomato toast', '2 slices bread', '3 tomatoes', 'Toast the bread for 2 minutes.', '48'];
  await openNewRecipe(await openApp(owner));
  await page.getByRole('button', { name: 'Photograph a page' }).click();
  await choosePhoto(page, await renderPage(lines));

  await expect(getField(page, 'Title')).toHaveValue('Tomato toast', { timeout: 60_000 });
  await expect(getField(page, 'Ingredient 2')).toHaveValue('3 tomatoes');
  await expect(getField(page, 'Step 1')).toHaveValue('Toast the bread for 2 minutes.');
  expect((await readFakeDevice(page)).removedFiles).toHaveLength(1);
});

test('shares a photo of a new recipe with the household, and removes it', async ({
  page,
  owner,
  member,
  openApp,
  openSecondDevice,
}) => {
  await openNewRecipe(await openApp(owner));
  await pasteRecipe(page, LEEK_BAKE_TEXT);
  await clickTopmostButton(page, 'Save recipe');
  const memberPage = await openSecondDevice(member);
  await openRecipe(memberPage, LEEK_BAKE.title);

  const photoResponse = memberPage.waitForResponse(/photo/);
  await chooseRecipeOption(page, 'Add photo');
  await choosePhoto(page, await createDishPhoto());
  expect((await photoResponse).status()).toBe(200);

  await chooseRecipeOption(memberPage, 'Remove photo');
  await clickTopmostButton(memberPage, 'Remove photo');
  await expect.poll(async () => (await owner.api.get('/changes?since=0')).recipePhotos).toEqual([]);
});
