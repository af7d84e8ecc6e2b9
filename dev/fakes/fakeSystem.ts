import type { SystemAdapter } from '../../adapters/system';
import type { FakeDeviceRecord } from './fakeDevice';
import { cameraPermission, notificationPermission } from './permissions';
import { showSystemNotice } from './showSystemNotice';

function grantAllPermissions() {
  cameraPermission.changeInSettings('granted');
  notificationPermission.changeInSettings('granted');
}

export function createFakeSystem(record: FakeDeviceRecord): SystemAdapter {
  return {
    async openSettings() {
      record.settingsOpenCount += 1;
      showSystemNotice({
        title: 'System settings',
        body: 'Let Sorrel use the camera and send notifications.',
        action: { label: 'Allow', onPress: grantAllPermissions },
      });
    },
    hideSplash() {},
    getRegion: () => new Intl.Locale(navigator.language).maximize().region ?? 'US',
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
