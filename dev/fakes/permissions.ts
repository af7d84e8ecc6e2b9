import { FAKE_DEVICE_KEYS } from './fakeDevice';

type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** `SeededStatus` is a further status that only a test can store. */
function createFakePermission<SeededStatus = never>(storageKey: string) {
  const getStatus = () =>
    (localStorage.getItem(storageKey) ?? 'undetermined') as PermissionStatus | SeededStatus;

  return {
    getStatus,
    /** Grants an undetermined permission. As on a phone, a denial stays until it is changed in settings. */
    requestAccess() {
      if (getStatus() === 'undetermined') localStorage.setItem(storageKey, 'granted');
      return getStatus();
    },
    /** Sets the status, then makes `AppState` report `active`, as a return from system settings does. */
    changeInSettings(status: PermissionStatus) {
      localStorage.setItem(storageKey, status);
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}

export const cameraPermission = createFakePermission<'unavailable'>(FAKE_DEVICE_KEYS.cameraPermission);
export const notificationPermission = createFakePermission(FAKE_DEVICE_KEYS.notificationPermission);
