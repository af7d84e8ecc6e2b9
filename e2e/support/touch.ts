import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;
/** A pause before the release, so that the drag ends with no velocity. */
const HOLD_DURATION_MS = 150;

/** Drags one finger from the center of `target`. Unlike a mouse drag, this also scrolls. Needs `hasTouch`. */
export async function dragByTouch(target: Locator, { deltaX = 0, deltaY = 0 }): Promise<void> {
  // A trial tap waits until the target has stopped moving.
  await target.tap({ trial: true });
  const page = target.page();
  const box = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) => [
    { x: box.x + box.width / 2 + deltaX * progress, y: box.y + box.height / 2 + deltaY * progress },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= STEP_COUNT; step++) {
    const touchPoints = getTouchPoints(step / STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await page.waitForTimeout(HOLD_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
