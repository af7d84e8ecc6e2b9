import type { Page } from '@playwright/test';

/** The first scan also starts the recognition process and loads its models. */
export const RECEIPT_TIMEOUT_MS = 60_000;

export async function openScanner(page: Page, name: 'Scan barcode' | 'Scan receipt'): Promise<void> {
  await page.getByRole('button', { name: 'Add to pantry', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
