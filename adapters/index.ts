import type { AuthorizedImageAdapter } from './authorizedImage';
import type { CameraAdapter } from './camera';
import type { ClipboardAdapter } from './clipboard';
import type { DateTimePickerAdapter } from './dateTimePicker';
import type { FilesAdapter } from './files';
import type { HapticsAdapter } from './haptics';
import type { ImagePickerAdapter } from './imagePicker';
import type { KeepAwakeAdapter } from './keepAwake';
import type { KeychainAdapter } from './keychain';
import type { NetworkAdapter } from './network';
import type { NotificationsAdapter } from './notifications';
import type { ShareAdapter } from './share';
import type { StorageAdapter } from './storage';
import type { SystemAdapter } from './system';

/** The device capabilities that an entry point passes to `App`. */
export interface Adapters {
  AuthorizedImage: AuthorizedImageAdapter;
  camera: CameraAdapter;
  clipboard: ClipboardAdapter;
  DateTimePicker: DateTimePickerAdapter;
  files: FilesAdapter;
  haptics: HapticsAdapter;
  imagePicker: ImagePickerAdapter;
  keepAwake: KeepAwakeAdapter;
  keychain: KeychainAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  share: ShareAdapter;
  storage: StorageAdapter;
  system: SystemAdapter;
}
