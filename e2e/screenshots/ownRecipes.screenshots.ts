import { randomUUID } from 'node:crypto';
import { addDays, buildRecipeContent, getCalendarDate, parseRecipeText } from '../../domain';
import {
  captureScreen,
  clickTopmostButton,
  createRows,
  expect,
  failRequests,
  getField,
  stallRequests,
  test,
} from '../support';
import {
  choosePhoto,
  chooseRecipeOption,
  createDishPhoto,
  LEEK_BAKE_TEXT,
  openNewRecipe,
  pasteRecipe,
  renderPage,
} from '../support/ownRecipes';
import { openRecipe } from '../support/recipes';

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
const openPhotoSources = (page) => page.getByRole('button', { name: 'Photograph a page' }).click();

test('pasted recipe', async ({ page, owner, openApp }) => {
  await openNewRecipe(await openApp(owner));
  await captureScreen(page, 'own-new');
  await page.getByRole('button', { name: 'Paste a recipe' }).click();
  await captureScreen(page, 'own-paste');
  await getField(page, 'Recipe text').fill('https://example.com/leek-bake');
  await clickTopmostButton(page, 'Review recipe');
  await captureScreen(page, 'own-paste-error');
  await getField(page, 'Recipe text').fill(
    LEEK_BAKE_TEXT.replace('- Salt', '- 1 tbsp zhoug, optional\n- Salt'),
  );
  await clickTopmostButton(page, 'Review recipe');
  await captureScreen(page, 'own-editor');
  await scrollToHeading(page, 'Ingredients');
  await captureScreen(page, 'own-editor-ingredients');
  await captureScreen(page, 'own-editor-steps', getField(page, 'Step 3'));
  await clickTopmostButton(page, 'Options for step 2');
  await captureScreen(page, 'own-editor-line-menu');
});

test('typed recipe and drafts', async ({ page, owner, openApp }) => {
  await openNewRecipe(await openApp(owner));
  await page.getByRole('button', { name: 'Type it in' }).click();
  await captureScreen(page, 'own-editor-empty');
  await getField(page, 'Servings').fill('0');
  await clickTopmostButton(page, 'Save recipe');
  await captureScreen(page, 'own-editor-errors');
  await clickTopmostButton(page, 'Discard');
  await captureScreen(page, 'own-discard');
  await clickTopmostButton(page, 'Discard draft');
  await openNewRecipe(page);
  await pasteRecipe(page, LEEK_BAKE_TEXT);
  await clickTopmostButton(page, 'Back');
  await openNewRecipe(page);
  await captureScreen(page, 'own-new-drafts');
});

test('long recipe', async ({ page, owner, openApp }) => {
  const title = "Nan's slow-cooked winter vegetable stew with herb dumplings";
  const ingredients = '- 250 g extra mature West Country farmhouse cheddar, coarsely grated\n'.repeat(40);
  await openNewRecipe(await openApp(owner));
  await pasteRecipe(page, `${title}\n\nIngredients\n${ingredients}\nMethod\n1. Simmer for 2 hours.`);
  await captureScreen(page, 'own-editor-long');
  await clickTopmostButton(page, 'Back');
  await openNewRecipe(page);
  await captureScreen(page, 'own-new-long');
});

test('cookbook page', async ({ page, context, owner, openApp }) => {
  const photo = await renderPage(LEEK_BAKE_TEXT.split('\n'));
  await openNewRecipe(await openApp(owner));
  await openPhotoSources(page);
  await captureScreen(page, 'own-page-source');
  await stallRequests(page, '**/cookbook-pages/read');
  await choosePhoto(page, photo);
  await captureScreen(page, 'own-page-reading');
  await clickTopmostButton(page, 'Cancel');

  await page.route('**/cookbook-pages/read', (route) => route.fulfill({ json: { text: '' } }));
  await openPhotoSources(page);
  await choosePhoto(page, photo);
  await expect(page.getByText("Couldn't read this page")).toBeVisible();
  await captureScreen(page, 'own-page-unreadable');

  await failRequests(page, '**/cookbook-pages/read');
  await clickTopmostButton(page, 'Retake');
  await choosePhoto(page, photo);
  await captureScreen(page, 'own-page-failed');

  await context.setOffline(true);
  await clickTopmostButton(page, 'Paste or type it instead');
  await openPhotoSources(page);
  await captureScreen(page, 'own-page-offline');
});

test('denied camera', async ({ page, owner, openApp }) => {
  await openNewRecipe(await openApp(owner, { cameraPermission: 'denied' }));
  await openPhotoSources(page);
  await clickTopmostButton(page, 'Take a photo');
  await captureScreen(page, 'own-page-denied');
});

test('recipe options', async ({ page, owner, openApp }) => {
  const content = buildRecipeContent(parseRecipeText(LEEK_BAKE_TEXT));
  const [recipeId] = await createRows(owner, '/own-recipes', [content]);
  const today = getCalendarDate(Date.now());
  const meals = [1, 3].map((dayCount) => ({ date: addDays(today, dayCount), slot: 'dinner', recipeId }));
  await createRows(owner, '/plan', meals);
  await openRecipe(await openApp(owner), content.title);
  await captureScreen(page, 'own-detail');
  await chooseRecipeOption(page, 'Add photo');
  await failRequests(page, '**/recipes/*/photo');
  await choosePhoto(page, await createDishPhoto());
  await captureScreen(page, 'own-photo-failed');
  await page.unrouteAll();
  await clickTopmostButton(page, 'Try again');
  await expect(page.getByText('Photo saved')).toBeVisible();
  await clickTopmostButton(page, 'Recipe options');
  await captureScreen(page, 'own-menu');
  await clickTopmostButton(page, 'Delete');
  await captureScreen(page, 'own-delete');
  await clickTopmostButton(page, 'Cancel');
  await chooseRecipeOption(page, 'Remove photo');
  await captureScreen(page, 'own-remove-photo');
});

test('edit of a deleted recipe', async ({ page, owner, openApp }) => {
  const content = buildRecipeContent(parseRecipeText(LEEK_BAKE_TEXT));
  const [id] = await createRows(owner, '/own-recipes', [content]);
  await openRecipe(await openApp(owner), content.title);
  await chooseRecipeOption(page, 'Edit');
  await getField(page, 'Ingredient 1').fill('1%2 tsp thyme\n1 tbsp zhoug');
  await owner.api.put('/own-recipes', { mutationId: randomUUID(), operations: [{ type: 'delete', id }] });
  await page.getByText('Someone deleted this recipe').scrollIntoViewIfNeeded();
  await captureScreen(page, 'own-editor-deleted');
});

test('copy of a library recipe', async ({ page, owner, openApp }) => {
  await openRecipe(await openApp(owner), 'Margherita pizza');
  await chooseRecipeOption(page, 'Make a copy');
  await scrollToHeading(page, 'Ingredients');
  await captureScreen(page, 'own-copy');
});
