import type { LocalFile } from './files';

/** Both methods resolve to a temporary JPEG or PNG copy, or to null if the user cancels. */
export interface ImagePickerAdapter {
  pickFromLibrary(): Promise<LocalFile | null>;
  /** Opens the system camera. Rejects if the camera is denied or absent. */
  takePhoto(): Promise<LocalFile | null>;
}
