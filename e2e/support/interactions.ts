import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Clicks the last visible match, which is the one in the topmost screen, sheet or dialog. */
export function clickTopmostButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).filter({ visible: true }).last().click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return getField(page, label).fill(text);
}

export function confirmDialog(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: 'Pantry' | 'Recipes' | 'Plan' | 'List' | 'More'): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Opens the More tab and presses the row whose name starts with `title`. */
export async function openMoreRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'More');
  await clickButton(page, new RegExp(`^${title}`));
}
