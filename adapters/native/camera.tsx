import { useImperativeHandle } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';
import type { CameraAdapter, PhotoCameraProps } from '../camera';
import { BarcodeScanner } from './BarcodeScanner';
import { getCameraPermission, requestCameraPermission } from './cameraPermission';
import { CameraPreview } from './CameraPreview';
import { toFileUri } from './localFiles';

function PhotoCamera({ ref, ...viewProps }: PhotoCameraProps) {
  // The default container is HEIC on iOS, which the API does not decode.
  const output = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
      return { uri: toFileUri(filePath), name: 'photo.jpg', mimeType: 'image/jpeg', byteCount: null };
    },
  }));

  return <CameraPreview output={output} {...viewProps} />;
}

export const nativeCamera: CameraAdapter = {
  getPermission: getCameraPermission,
  requestPermission: requestCameraPermission,
  BarcodeScanner,
  PhotoCamera,
};
