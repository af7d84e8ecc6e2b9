import { mkdir, writeFile } from 'node:fs/promises';
import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';

const OUTPUT_DIRECTORY = 'output/screenshots';
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LARGE_FONT_SCALE = 2;
const FRAME_INTERVAL_MS = 200;
const MAX_FRAME_COUNT = 6;

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

async function emulatePhone(page: Page, session: CDPSession, { width, height, insets }: typeof LARGE_PHONE) {
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Returns the first frame that equals its predecessor, or the last one if the screen keeps animating. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  let previousFrame: Buffer = Buffer.alloc(0);
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ resultTypes: ['violations'] })");
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function saveFrame(page: Page, fileName: string, subject?: Locator): Promise<void> {
  if (subject) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    await subject.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/${fileName}.png`, await captureStableFrame(page));
}

/** A serious or critical axe violation fails the test once it has captured its remaining screens. */
async function checkAccessibility(page: Page, label: string): Promise<void> {
  expect.soft(await findSeriousViolations(page), `axe violations in ${label}`).toEqual([]);
}

async function captureOnPhones(
  page: Page,
  session: CDPSession,
  name: string,
  subject?: Locator,
): Promise<void> {
  // The large phone comes last, so the test continues at its usual size.
  for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
    await emulatePhone(page, session, phone);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await saveFrame(page, `${name}-${colorScheme}-${phone.width}`, subject);
      if (phone === LARGE_PHONE) await checkAccessibility(page, `${name} (${colorScheme})`);
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

/**
 * Saves the current screen as output/screenshots/<name>-<light|dark>-<390|320>.png,
 * and with 200% text as <name>-large-text-390.png. `subject` is scrolled into view for each picture.
 */
export async function captureScreen(page: Page, name: string, subject?: Locator): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await captureOnPhones(page, session, name, subject);
  await page.evaluate((fontScale) => window.setFontScale(fontScale), LARGE_FONT_SCALE);
  await saveFrame(page, `${name}-large-text-${LARGE_PHONE.width}`, subject);
  await page.evaluate(() => window.setFontScale(1));
  await session.detach();
}

/** Like `captureScreen`, for a page that the API serves, which has no font scale to set. */
export async function captureWebPage(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await captureOnPhones(page, session, name);
  await session.detach();
}

/** Saves the window at its current size as output/screenshots/<name>-<light|dark>.png. */
export async function captureWideWindow(page: Page, name: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await saveFrame(page, `${name}-${colorScheme}`);
    await checkAccessibility(page, `${name} (${colorScheme})`);
  }
}
