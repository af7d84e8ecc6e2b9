import type { Page } from '@playwright/test';
import { openTab } from './interactions';

export function createRecipeJson(name: string, overrides = {}) {
  return {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name,
    totalTime: 'PT35M',
    recipeIngredient: ['2 leeks', '500 ml vegetable stock', '1 tbsp butter'],
    recipeInstructions: ['Soften the leeks in the butter.', 'Simmer in the stock for 20 minutes.'],
    ...overrides,
  };
}

export async function openImportScreen(page: Page): Promise<void> {
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Import recipes' }).click();
}

export async function chooseImportFile(
  page: Page,
  name: string,
  buffer: Buffer,
  buttonName = 'Choose a file',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
