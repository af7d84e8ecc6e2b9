import { render } from '@testing-library/react-native';
import { useObjectOutput } from 'react-native-vision-camera';
import { BarcodeScanner } from './BarcodeScanner.ios';

jest.mock('react-native-vision-camera', () => ({
  useObjectOutput: jest.fn(),
  useCameraDevice: jest.fn(),
  isScannedCode: (object) => 'value' in object,
}));

function scanFrame(objects) {
  const onScan = jest.fn();
  render(<BarcodeScanner isActive isTorchOn={false} onScan={onScan} onError={jest.fn()} />);
  useObjectOutput.mock.lastCall[0].onObjectsScanned(objects);
  return onScan.mock.calls.flat();
}

test('reports the digits of a scanned code', () => {
  expect(scanFrame([{ type: 'ean-13', value: '0030000010402' }])).toEqual(['0030000010402']);
});

test('reports nothing for a code without a value', () => {
  expect(scanFrame([{ type: 'ean-13', value: undefined }])).toEqual([]);
});
