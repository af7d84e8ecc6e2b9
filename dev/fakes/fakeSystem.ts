import type { ClipboardAdapter } from '../../adapters/clipboard';
import type { NetworkAdapter } from '../../adapters/network';
import type { ShareAdapter } from '../../adapters/share';
import type { SystemAdapter } from '../../adapters/system';
import type { FakeDeviceRecord } from './fakeDevice';
import { cameraPermission, notificationPermission } from './permissions';
import { showSystemNotice } from './showSystemNotice';

export const fakeNetwork: NetworkAdapter = {
  subscribe(listener) {
    const reportConnectivity = () => listener(navigator.onLine);
    window.addEventListener('online', reportConnectivity);
    window.addEventListener('offline', reportConnectivity);
    reportConnectivity();
    return () => {
      window.removeEventListener('online', reportConnectivity);
      window.removeEventListener('offline', reportConnectivity);
    };
  },
};

/** Uses the browser's clipboard where the page has permission, and the record's copy otherwise. */
export function createFakeClipboard(record: FakeDeviceRecord): ClipboardAdapter {
  return {
    setText(text) {
      record.clipboardText = text;
      navigator.clipboard.writeText(text).catch(console.warn);
    },
    getText: () => navigator.clipboard.readText().catch(() => record.clipboardText),
  };
}

export function createFakeShare(record: FakeDeviceRecord): ShareAdapter {
  return {
    async shareText(text) {
      record.sharedTexts.push(text);
      showSystemNotice({ title: 'Share sheet', body: text });
    },
    async shareFile(file) {
      record.sharedFiles.push(file);
      showSystemNotice({ title: 'Share sheet', body: `${file.name} is in your downloads.` });
      Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
    },
  };
}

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
    hideSplash() {
      record.isSplashHidden = true;
    },
    getRegion: () => new Intl.Locale(navigator.language).maximize().region ?? 'US',
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
