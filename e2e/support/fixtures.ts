import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { launchApp, type DeviceOptions } from './device';
import { addMember, createOwner, type TestMember, type TestUser } from './users';

type OpenApp = (user?: TestUser, options?: DeviceOptions) => Promise<Page>;

interface Fixtures {
  /** Mia, the owner of a new, empty household named Home. */
  owner: TestMember;
  /** Sam, a second member of `owner`'s household. */
  member: TestMember;
  /** Opens the app in the test's `page`. */
  openApp: OpenApp;
  /** Opens the app in a new browser context, which has its own storage and network state. */
  openSecondDevice: OpenApp;
  /** Uncaught errors from every device. The test fails unless it ends empty. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  owner: async ({}, use) => use(await createOwner()),

  member: async ({ owner }, use) => use(await addMember(owner)),

  openApp: ({ page }, use) => use((user, options) => launchApp(page, user, options)),

  async openSecondDevice({ browser, pageErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (user, options) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      return launchApp(await context.newPage(), user, options);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await use(errors);
      expect(
        errors.map((error) => error.stack || error.message),
        'uncaught page errors',
      ).toEqual([]);
    },
    { auto: true },
  ],
});
