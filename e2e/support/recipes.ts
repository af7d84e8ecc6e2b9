import type { Page } from '@playwright/test';
import { openTab } from './interactions';

/** Covers the recipe "Sweet crêpes" except for its sugar. */
export const CREPE_PANTRY = [
  { name: 'Eggs', quantity: 6, unit: 'pcs' },
  { name: 'Flour', quantity: 1, unit: 'kg' },
  { name: 'Milk', quantity: 1, unit: 'l' },
];

export function searchRecipes(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox', { name: 'Search recipes or ingredients' }).fill(query);
}

export async function openRecipe(page: Page, title: string): Promise<void> {
  await openTab(page, 'Recipes');
  await searchRecipes(page, title);
  await page.getByRole('heading', { name: 'Results' }).waitFor();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Presses "Next step" until the last step of Cooking Mode, and then "Finish". */
export async function finishSteps(page: Page): Promise<void> {
  const button = page.getByRole('button', { name: /^(Next step|Finish)$/ });
  while ((await button.textContent()) !== 'Finish') await button.click();
  await button.click();
}
