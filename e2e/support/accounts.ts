import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createApiClient } from './api';
import { clickButton, fillField } from './interactions';
import { createEmail } from './users';

export async function openSignInForm(page: Page): Promise<void> {
  await clickButton(page, 'Continue with email');
  await page.getByRole('radio', { name: 'I have an account' }).click();
}

/** Signs up Mia from the Welcome screen and creates her household. */
export async function signUpWithHousehold(page: Page): Promise<void> {
  await clickButton(page, 'Continue with email');
  await fillField(page, 'Your name', 'Mia');
  await fillField(page, 'Email', createEmail());
  await fillField(page, 'Password', 'a long password');
  await clickButton(page, 'Create account');
  await clickButton(page, /Create a household/);
  await fillField(page, 'Household name', 'Home');
  await clickButton(page, 'Create household');
}

/** Returns the ten digits of a valid US number. Only the fake SMS gateway ever receives it. */
export function createPhoneNumber(): string {
  return `2025${randomInt(100_000, 1_000_000)}`;
}

/** Returns the last code that the fake gateways sent to an email address or an E.164 number. */
export async function readSentCode(recipient: string): Promise<string> {
  return (await createApiClient().get(`/dev/codes?recipient=${encodeURIComponent(recipient)}`)).code;
}
