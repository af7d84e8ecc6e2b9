import { FAKE_DEVICE_KEYS } from './fakeDevice';

type PermissionStatus = 'undetermined' | 'granted' | 'denied';

function createFakePermission(storageKey: string) {
  const getStatus = () => (localStorage.getItem(storageKey) ?? 'undetermined') as PermissionStatus;

  return {
    getStatus,
    /** Grants an undetermined permission. As on a phone, a denial stays until it is changed in settings. */
    requestAccess(): PermissionStatus {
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

export const cameraPermission = createFakePermission(FAKE_DEVICE_KEYS.cameraPermission);
export const notificationPermission = createFakePermission(FAKE_DEVICE_KEYS.notificationPermission);
