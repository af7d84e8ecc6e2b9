import { mkdir, writeFile } from 'node:fs/promises';
import { expect, type CDPSession, type Page } from '@playwright/test';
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

async function captureLargeText(page: Page): Promise<Buffer> {
  await page.evaluate((fontScale) => window.setFontScale(fontScale), LARGE_FONT_SCALE);
  const frame = await captureStableFrame(page);
  await page.evaluate(() => window.setFontScale(1));
  return frame;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ resultTypes: ['violations'] })");
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Saves the current screen as output/screenshots/<name>-<light|dark>-<390|320>.png,
 * and with 200% text as <name>-large-text-390.png.
 * A serious or critical axe violation fails the test once it has captured its remaining screens.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const session = await page.context().newCDPSession(page);

  // The large phone comes last, so the test continues at its usual size.
  for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
    await emulatePhone(page, session, phone);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      const frame = await captureStableFrame(page);
      await writeFile(`${OUTPUT_DIRECTORY}/${name}-${colorScheme}-${phone.width}.png`, frame);
      if (phone === LARGE_PHONE) {
        expect
          .soft(await findSeriousViolations(page), `axe violations in ${name} (${colorScheme})`)
          .toEqual([]);
      }
    }
  }

  await page.emulateMedia({ colorScheme: 'light' });
  await writeFile(
    `${OUTPUT_DIRECTORY}/${name}-large-text-${LARGE_PHONE.width}.png`,
    await captureLargeText(page),
  );
  await session.detach();
}

/** Saves the window at its current size as output/screenshots/<name>-<light|dark>.png. */
export async function captureWideWindow(page: Page, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await writeFile(`${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png`, await captureStableFrame(page));
    expect.soft(await findSeriousViolations(page), `axe violations in ${name} (${colorScheme})`).toEqual([]);
  }
}
