import type { LocalFile } from '../../adapters/files';
import type { LocalNotification } from '../../adapters/notifications';

/** The adapter calls since the page loaded that end-to-end tests assert on. */
export interface FakeDeviceRecord {
  removedFiles: LocalFile[];
  scheduledNotifications: LocalNotification[];
  deliveredNotifications: LocalNotification[];
  clipboardText: string;
  settingsOpenCount: number;
}

declare global {
  interface Window {
    fakeDevice: FakeDeviceRecord;
  }
}

/** The localStorage keys that hold the fake device's state. End-to-end tests seed them. */
export const FAKE_DEVICE_KEYS = {
  token: 'fake-device:token',
  tokensToRevoke: 'fake-device:tokens-to-revoke',
  cameraPermission: 'fake-device:camera-permission',
  notificationPermission: 'fake-device:notification-permission',
  scheduledNotifications: 'fake-device:scheduled-notifications',
  storagePrefix: 'fake-device:storage:',
} as const;

/** Rolled oats, which the bundled product table contains. */
export const KNOWN_BARCODE = '0030000010402';

/** A valid EAN-13 in the range reserved for in-store use, so no product table contains it. */
export const UNKNOWN_BARCODE = '2000000000015';

export function createFakeDeviceRecord(): FakeDeviceRecord {
  return {
    removedFiles: [],
    scheduledNotifications: [],
    deliveredNotifications: [],
    clipboardText: '',
    settingsOpenCount: 0,
  };
}
