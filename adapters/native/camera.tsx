import { useImperativeHandle } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeScannerProps, CameraAdapter, PhotoCameraProps } from '../camera';
import { getCameraPermission, requestCameraPermission } from './cameraPermission';
import { CameraPreview } from './CameraPreview';
import { toFileUri } from './localFiles';

// The scanner output is recreated whenever this array's identity changes.
const PRODUCT_BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

function BarcodeScanner({ onScan, ...viewProps }: BarcodeScannerProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: PRODUCT_BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onScan(barcode.rawValue);
    },
    onError: viewProps.onError,
  });

  return <CameraPreview output={output} {...viewProps} />;
}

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
