import type { Page } from '@playwright/test';
import { clickButton } from './interactions';
import { openRecipe } from './recipes';

/** The allowed address of the development API. Its fake gateway connects to nothing. */
export const OVEN_ADDRESS = 'https://home.example';

/** `token` selects the fake's behavior: see server/dev/fakeOvens.ts. */
export function linkOvens(user, token = 'demo') {
  return user.api.put('/appliance-link', { address: OVEN_ADDRESS, token });
}

/** Opens the step of "Margherita pizza" that bakes at 250 °C. */
export async function openOvenStep(page: Page): Promise<void> {
  await openRecipe(page, 'Margherita pizza');
  await clickButton(page, 'Start cooking');
  await clickButton(page, 'All ingredients and steps');
  await clickButton(page, /slide onto the hot pan/);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
