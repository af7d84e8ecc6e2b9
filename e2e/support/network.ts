import type { Page } from '@playwright/test';

/** Leaves every request that matches `url` without a response. */
export async function stallRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, () => {});
}

/** Ends every request that matches `url` with a network error. */
export async function failRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, (route) => route.abort());
}
