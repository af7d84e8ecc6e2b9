import { Platform } from 'react-native';
import type { Adapters } from '..';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { nativeCamera } from './camera';
import { nativeClipboard } from './clipboard';
import { nativeFiles } from './files';
import { nativeHaptics } from './haptics';
import { nativeImagePicker } from './imagePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { nativeKeepAwake } from './keepAwake';
import { nativeKeychain } from './keychain';
import { NativeAuthorizedImage } from './NativeAuthorizedImage';
import { nativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { nativeShare } from './share';
import { nativeStorage } from './storage';
import { nativeSystem } from './system';

export function createNativeAdapters(): Adapters {
  return {
    AuthorizedImage: NativeAuthorizedImage,
    camera: nativeCamera,
    clipboard: nativeClipboard,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    files: nativeFiles,
    haptics: nativeHaptics,
    imagePicker: nativeImagePicker,
    keepAwake: nativeKeepAwake,
    keychain: nativeKeychain,
    network: nativeNetwork,
    notifications: createNativeNotifications(),
    share: nativeShare,
    storage: nativeStorage,
    system: nativeSystem,
  };
}
