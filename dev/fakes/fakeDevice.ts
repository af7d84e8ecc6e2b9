import type { LocalFile } from '../../adapters/files';
import type { HapticFeedback } from '../../adapters/haptics';
import type { LocalNotification } from '../../adapters/notifications';

/** What the app has asked of the fake adapters since the page loaded. End-to-end tests read it. */
export interface FakeDeviceRecord {
  sharedTexts: string[];
  sharedFiles: LocalFile[];
  removedFiles: LocalFile[];
  scheduledNotifications: LocalNotification[];
  deliveredNotifications: LocalNotification[];
  haptics: HapticFeedback[];
  clipboardText: string;
  settingsOpenCount: number;
  isKeptAwake: boolean;
  isSplashHidden: boolean;
}

declare global {
  interface Window {
    fakeDevice: FakeDeviceRecord;
  }
}

/** The localStorage keys that hold the fake device's state. End-to-end tests seed them. */
export const FAKE_DEVICE_KEYS = {
  token: 'fake-device:token',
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
    sharedTexts: [],
    sharedFiles: [],
    removedFiles: [],
    scheduledNotifications: [],
    deliveredNotifications: [],
    haptics: [],
    clipboardText: '',
    settingsOpenCount: 0,
    isKeptAwake: false,
    isSplashHidden: false,
  };
}
