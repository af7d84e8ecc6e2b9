import { isScannedCode, useObjectOutput, type ScannedObjectType } from 'react-native-vision-camera';
import type { BarcodeScannerProps } from '../camera';
import { CameraPreview } from './CameraPreview';

// The output is recreated whenever this array's identity changes. iOS reports UPC-A as EAN-13.
const PRODUCT_BARCODE_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e'];

/** Decodes with the system's AVFoundation. */
export function BarcodeScanner({ onScan, ...viewProps }: BarcodeScannerProps) {
  const output = useObjectOutput({
    types: PRODUCT_BARCODE_TYPES,
    onObjectsScanned(objects) {
      const digits = objects.find(isScannedCode)?.value;
      if (digits) onScan(digits);
    },
  });

  return <CameraPreview output={output} {...viewProps} />;
}
