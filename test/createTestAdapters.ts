import { createElement, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { Adapters } from '../adapters';
import type { BarcodeScannerProps, CameraPermission, PhotoCameraProps } from '../adapters/camera';
import type { DateTimePickerProps } from '../adapters/dateTimePicker';
import type { LocalFile } from '../adapters/files';
import { NativeAuthorizedImage } from '../adapters/native/NativeAuthorizedImage';
import type { LocalNotification, NotificationData, NotificationPermission } from '../adapters/notifications';

export const TEST_PHOTO: LocalFile = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  byteCount: 1024,
};

interface TestAdapterOptions {
  token?: string | null;
  isConnected?: boolean;
  cameraPermission?: CameraPermission;
  notificationPermission?: NotificationPermission;
}

/** Drive it with `fireEvent(screen.getByTestId('barcode-scanner'), 'scan', digits)`. */
function TestBarcodeScanner(props: BarcodeScannerProps) {
  return createElement(View, { testID: 'barcode-scanner', ...props });
}

function TestPhotoCamera({ ref, ...props }: PhotoCameraProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => TEST_PHOTO }));
  return createElement(View, { testID: 'photo-camera', ...props });
}

/** Drive it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value)`. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return createElement(View, { testID: 'date-time-picker', ...props });
}

function createPermission<Status extends string>(initialStatus: Status) {
  let status: Status | 'granted' = initialStatus;
  return {
    getPermission: jest.fn(async () => status),
    requestPermission: jest.fn(async () => {
      if (status === 'undetermined') status = 'granted';
      return status;
    }),
  };
}

function createStorage() {
  const values = new Map<string, string>();
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => void values.set(key, value),
    removeItem: (key: string) => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

function createKeychain(initialToken: string | null) {
  let storedToken = initialToken;
  let tokensToRevoke: string[] = [];
  return {
    getToken: jest.fn(async () => storedToken),
    setToken: jest.fn(async (token: string) => {
      storedToken = token;
    }),
    clearToken: jest.fn(async () => {
      storedToken = null;
    }),
    getTokensToRevoke: jest.fn(async () => tokensToRevoke),
    setTokensToRevoke: jest.fn(async (tokens: string[]) => {
      tokensToRevoke = tokens;
    }),
  };
}

function createClipboard() {
  let storedText = '';
  return {
    getText: jest.fn(async () => storedText),
    setText: jest.fn((text: string) => {
      storedText = text;
    }),
  };
}

function createNetwork(isInitiallyConnected: boolean) {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = isInitiallyConnected;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createNotifications(permission: NotificationPermission) {
  const scheduled = new Map<string, LocalNotification>();
  const pressListeners = new Set<(data: NotificationData) => void>();
  return {
    ...createPermission(permission),
    schedule: jest.fn(async (notification: LocalNotification) => {
      scheduled.set(notification.id, notification);
    }),
    cancel: jest.fn(async (id: string) => void scheduled.delete(id)),
    cancelChannel: jest.fn(async (channel: string) => {
      for (const notification of scheduled.values()) {
        if (notification.channel === channel) scheduled.delete(notification.id);
      }
    }),
    subscribeToPresses(listener: (data: NotificationData) => void) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
    listScheduled: () => [...scheduled.values()],
    emitPress: (data: NotificationData) => pressListeners.forEach((listener) => listener(data)),
  };
}

/** Creates in-memory adapters. Methods that call out to the system are Jest mocks. */
export function createTestAdapters({
  token = null,
  isConnected = true,
  cameraPermission = 'granted',
  notificationPermission = 'granted',
}: TestAdapterOptions = {}) {
  return {
    AuthorizedImage: NativeAuthorizedImage,
    camera: {
      ...createPermission(cameraPermission),
      BarcodeScanner: TestBarcodeScanner,
      PhotoCamera: TestPhotoCamera,
    },
    clipboard: createClipboard(),
    DateTimePicker: TestDateTimePicker,
    files: {
      pickDocument: jest.fn(async (): Promise<LocalFile | null> => null),
      createUploadBody: jest.fn(async () => new FormData()),
      download: jest.fn(async ({ fileName }: { fileName: string }) => ({
        uri: `file:///cache/${fileName}`,
        name: fileName,
        mimeType: 'application/octet-stream',
        byteCount: null,
      })),
      remove: jest.fn(async () => {}),
    },
    haptics: { trigger: jest.fn() },
    imagePicker: {
      pickFromLibrary: jest.fn(async (): Promise<LocalFile | null> => TEST_PHOTO),
      takePhoto: jest.fn(async (): Promise<LocalFile | null> => TEST_PHOTO),
    },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    keychain: createKeychain(token),
    network: createNetwork(isConnected),
    notifications: createNotifications(notificationPermission),
    share: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    storage: createStorage(),
    system: {
      openSettings: jest.fn(async () => {}),
      hideSplash: jest.fn(),
      getRegion: jest.fn(() => 'US'),
      getTimeZone: jest.fn(() => 'UTC'),
    },
  } satisfies Adapters;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
