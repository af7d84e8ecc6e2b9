import sharp from 'sharp';
import { clickTopmostButton, getField, openTab } from './interactions';

export const LEEK_BAKE_TEXT = `Nonna's leek bake
What we eat on the first cold Sunday of the year.
Serves 4 | Total time: 50 minutes

Ingredients
- 3 leeks, thinly sliced
- 4 eggs
- 200g/7oz cheddar, grated
- 300 ml double cream
- Salt, to taste

Method
1. Heat the oven to 180°C. Soften the leeks in a pan for 8 minutes.
2. Whisk the eggs with the cream and salt, and pour over the leeks.
3. Top with the cheddar and bake for 30 minutes, until golden.`;

export async function openNewRecipe(page) {
  await openTab(page, 'Recipes');
  await clickTopmostButton(page, 'Add a recipe');
  await page.getByRole('button', { name: 'New recipe' }).click();
}

export async function pasteRecipe(page, text) {
  await page.getByRole('button', { name: 'Paste a recipe' }).click();
  await getField(page, 'Recipe text').fill(text);
  await clickTopmostButton(page, 'Review recipe');
}

export async function chooseRecipeOption(page, name) {
  await clickTopmostButton(page, 'Recipe options');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function choosePhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickTopmostButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Returns a JPEG of a printed page. */
export function renderPage(lines) {
  const rows = lines.map((line, index) => `<text x="70" y="${120 + index * 64}">${line}</text>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" font-family="serif" font-size="38">
    <rect width="900" height="1200" fill="#f7f2e8"/>${rows}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export const createDishPhoto = () => sharp('assets/welcome/fluffy-pancakes.webp').jpeg().toBuffer();
