import type { Adapters } from '../../adapters';
import { FakeAuthorizedImage } from './FakeAuthorizedImage';
import { fakeCamera } from './fakeCamera';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDeviceRecord } from './fakeDevice';
import { createFakeFiles, fakeImagePicker } from './fakeFiles';
import { createFakeNotifications } from './fakeNotifications';
import { fakeKeychain, fakeStorage } from './fakeStorage';
import { createFakeClipboard, createFakeShare, createFakeSystem, fakeNetwork } from './fakeSystem';

/** Creates the browser preview's adapters, which record their calls on `window.fakeDevice`. */
export function createFakeAdapters(): Adapters {
  const record = createFakeDeviceRecord();
  window.fakeDevice = record;

  return {
    AuthorizedImage: FakeAuthorizedImage,
    camera: fakeCamera,
    clipboard: createFakeClipboard(record),
    DateTimePicker: FakeDateTimePicker,
    files: createFakeFiles(record),
    haptics: { trigger: (feedback) => record.haptics.push(feedback) },
    imagePicker: fakeImagePicker,
    keepAwake: {
      activate() {
        record.isKeptAwake = true;
      },
      deactivate() {
        record.isKeptAwake = false;
      },
    },
    keychain: fakeKeychain,
    network: fakeNetwork,
    notifications: createFakeNotifications(record),
    share: createFakeShare(record),
    storage: fakeStorage,
    system: createFakeSystem(record),
  };
}
