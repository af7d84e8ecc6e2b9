import { readFile } from 'node:fs/promises';
import { createOwner, expect, test } from './support';
import { chooseImportFile, createRecipeJson, openImportScreen } from './support/recipeFiles';

const IMPORT_TIMEOUT = { timeout: 60_000 };

async function importSoup(page) {
  const photo = await readFile('server/seed/images/squash-soup-thumbnail.webp');
  const recipe = createRecipeJson('Leek soup', {
    image: `data:image/webp;base64,${photo.toString('base64')}`,
  });
  await openImportScreen(page);
  await chooseImportFile(page, 'soup.json', Buffer.from(JSON.stringify(recipe)));
  await expect(page.getByText('1 recipe added')).toBeVisible(IMPORT_TIMEOUT);
}

test('opens an imported recipe from its result', async ({ page, owner, openApp }) => {
  await importSoup(await openApp(owner));

  await page.getByRole('button', { name: /Leek soup/ }).click();

  await expect(page.getByText('Simmer in the stock for 20 minutes.')).toBeVisible();
});

test("imports one household's export into another, with its photo", async ({
  page,
  owner,
  openApp,
  openSecondDevice,
}) => {
  await importSoup(await openApp(owner));
  await page.getByRole('button', { name: 'Done' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export my data/ }).click();
  const archive = await readFile(await (await download).path());

  const otherPage = await openSecondDevice(await createOwner());
  await openImportScreen(otherPage);
  await chooseImportFile(otherPage, 'sorrel-export.zip', archive);

  const result = otherPage.getByRole('button', { name: /Leek soup/ });
  await expect(result.getByTestId('recipe-photo')).toBeVisible(IMPORT_TIMEOUT);
});
