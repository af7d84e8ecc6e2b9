import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createApiClient } from './api';

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function confirmDialog(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Opens the More tab and presses the row whose name starts with `title`. */
export async function openMoreRow(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, new RegExp(`^${title}`));
}

export async function openSignInForm(page: Page): Promise<void> {
  await clickButton(page, 'Continue with email');
  await page.getByRole('radio', { name: 'I have an account' }).click();
}

/** Returns the ten digits of a valid US number. Only the fake SMS gateway ever receives it. */
export function createPhoneNumber(): string {
  return `2025${randomInt(100_000, 1_000_000)}`;
}

/** Returns the last code that the fake gateways sent to an email address or an E.164 number. */
export async function readSentCode(recipient: string): Promise<string> {
  return (await createApiClient().get(`/dev/codes?recipient=${encodeURIComponent(recipient)}`)).code;
}
