import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { LocalFile } from '../files';
import type { ImagePickerAdapter } from '../imagePicker';
import { requestCameraPermission } from './cameraPermission';

/** Keeps receipt text legible, and a 48-megapixel photo well below the upload limit. */
const MAX_SIDE_PIXELS = 3000;

// `compatible` and a quality below 1 make both platforms convert HEIC to JPEG.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.9,
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
};

function toLocalFile({ didCancel, errorCode, errorMessage, assets }: ImagePickerResponse): LocalFile | null {
  if (didCancel) return null;
  const asset = assets?.[0];
  if (!asset?.uri) throw new Error(`The image picker returned no file: ${errorMessage ?? errorCode}.`);

  // iOS labels a JPEG `image/jpg`, which is not a registered media type.
  const isPng = asset.type === 'image/png';
  return {
    uri: asset.uri,
    name: isPng ? 'photo.png' : 'photo.jpg',
    mimeType: isPng ? 'image/png' : 'image/jpeg',
    byteCount: asset.fileSize ?? null,
  };
}

export const nativeImagePicker: ImagePickerAdapter = {
  pickFromLibrary: async () => toLocalFile(await launchImageLibrary(PHOTO_OPTIONS)),

  async takePhoto() {
    // Android requires the permission before `launchCamera` because the manifest declares it.
    const permission = await requestCameraPermission();
    if (permission !== 'granted') throw new Error(`The camera permission is ${permission}.`);
    return toLocalFile(await launchCamera(PHOTO_OPTIONS));
  },
};
