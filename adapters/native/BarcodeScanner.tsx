import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeScannerProps } from '../camera';
import { CameraPreview } from './CameraPreview';

// The output is recreated whenever this array's identity changes.
const PRODUCT_BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

/** Android's scanner, which decodes with ML Kit. iOS uses BarcodeScanner.ios.tsx. */
export function BarcodeScanner({ onScan, ...viewProps }: BarcodeScannerProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: PRODUCT_BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onScan(barcode.rawValue);
    },
    onError: viewProps.onError,
  });

  return <CameraPreview output={output} {...viewProps} />;
}
