import type { Adapters } from '../../adapters';
import { FakeAuthorizedImage } from './FakeAuthorizedImage';
import { fakeCamera } from './fakeCamera';
import { createFakeClipboard } from './fakeClipboard';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDeviceRecord } from './fakeDevice';
import { createFakeFiles, fakeImagePicker } from './fakeFiles';
import { fakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { fakeShare } from './fakeShare';
import { fakeKeychain, fakeStorage } from './fakeStorage';
import { createFakeSystem } from './fakeSystem';

/** Creates the browser preview's adapters, and exposes their record as `window.fakeDevice`. */
export function createFakeAdapters(): Adapters {
  const record = createFakeDeviceRecord();
  window.fakeDevice = record;

  return {
    AuthorizedImage: FakeAuthorizedImage,
    camera: fakeCamera,
    clipboard: createFakeClipboard(record),
    DateTimePicker: FakeDateTimePicker,
    files: createFakeFiles(record),
    haptics: { trigger() {} },
    imagePicker: fakeImagePicker,
    keepAwake: { activate() {}, deactivate() {} },
    keychain: fakeKeychain,
    network: fakeNetwork,
    notifications: createFakeNotifications(record),
    share: fakeShare,
    storage: fakeStorage,
    system: createFakeSystem(record),
  };
}
