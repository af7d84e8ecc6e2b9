import type { Page } from '@playwright/test';
import { FAKE_DEVICE_KEYS, type FakeDeviceRecord } from '../../dev/fakes/fakeDevice';
import type { TestUser } from './users';

export interface DeviceOptions {
  cameraPermission?: 'granted' | 'denied' | 'unavailable';
  notificationPermission?: 'granted' | 'denied';
}

/** Opens the app in `page`, signed in as `user` if one is given. */
export async function launchApp(page: Page, user?: TestUser, options: DeviceOptions = {}): Promise<Page> {
  const entries = [
    [FAKE_DEVICE_KEYS.token, user?.token],
    [FAKE_DEVICE_KEYS.cameraPermission, options.cameraPermission],
    [FAKE_DEVICE_KEYS.notificationPermission, options.notificationPermission],
  ];
  // The script runs on every load but seeds only the first, so a sign-out survives a reload.
  await page.addInitScript((seedEntries) => {
    if (location.protocol === 'about:' || localStorage.getItem('e2e:seeded')) return;
    localStorage.setItem('e2e:seeded', 'true');
    for (const [key, value] of seedEntries) if (key && value) localStorage.setItem(key, value);
  }, entries);
  await page.goto('/');
  return page;
}

/** Returns what the app has shared, scheduled and copied since the page loaded. */
export function readFakeDevice(page: Page): Promise<FakeDeviceRecord> {
  return page.evaluate(() => window.fakeDevice);
}
