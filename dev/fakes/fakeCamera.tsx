import { useImperativeHandle, useState, type ReactNode } from 'react';
import type { BarcodeScannerProps, CameraAdapter, PhotoCameraProps } from '../../adapters/camera';
import type { LocalFile } from '../../adapters/files';
import { fakeControlStyles as styles } from './fakeControlStyles';
import { KNOWN_BARCODE, UNKNOWN_BARCODE } from './fakeDevice';
import { createLocalFile, pickBrowserFile } from './fakeFiles';
import { cameraPermission } from './permissions';

// Inlined as a data URL, so the shutter works offline.
const SAMPLE_RECEIPT_URL = new URL('./sample-receipt.png?inline', import.meta.url).href;

/** A real scanner reports a code on every frame that shows it. */
const FRAMES_PER_SCAN = 3;

function FakeButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <button type="button" style={styles.button} onClick={onPress}>
      {label}
    </button>
  );
}

interface FakeViewfinderProps {
  isActive: boolean;
  isTorchOn: boolean;
  imageUri?: string;
  children: ReactNode;
}

function FakeViewfinder({ isActive, isTorchOn, imageUri, children }: FakeViewfinderProps) {
  return (
    <div style={{ ...styles.backdrop, background: isTorchOn ? '#4d463d' : '#1a1816' }}>
      {imageUri && (
        <img
          src={imageUri}
          alt=""
          style={{
            position: 'absolute',
            top: 32,
            width: '64%',
            height: 'calc(100% - 172px)',
            objectFit: 'contain',
          }}
        />
      )}
      {isActive && (
        <div
          role="group"
          aria-label="Simulated camera"
          style={{ ...styles.panel, position: 'absolute', bottom: imageUri ? 28 : undefined }}
        >
          {children}
          <FakeButton label="Deny permission" onPress={() => cameraPermission.changeInSettings('denied')} />
        </div>
      )}
    </div>
  );
}

function FakeBarcodeScanner({ isActive, isTorchOn, onScan }: BarcodeScannerProps) {
  const [typedDigits, setTypedDigits] = useState('');

  function reportScan(digits: string) {
    for (let frameIndex = 0; frameIndex < FRAMES_PER_SCAN; frameIndex++) onScan(digits);
  }

  return (
    <FakeViewfinder isActive={isActive} isTorchOn={isTorchOn}>
      <div style={styles.row}>
        <FakeButton label="Known product" onPress={() => reportScan(KNOWN_BARCODE)} />
        <FakeButton label="Unlisted product" onPress={() => reportScan(UNKNOWN_BARCODE)} />
      </div>
      <div style={styles.row}>
        <input
          aria-label="Simulated digits"
          placeholder="Any barcode"
          inputMode="numeric"
          style={{ ...styles.input, width: 0 }}
          value={typedDigits}
          onChange={(event) => setTypedDigits(event.target.value)}
        />
        <button
          type="button"
          style={{ ...styles.button, flex: 'none' }}
          onClick={() => reportScan(typedDigits)}
        >
          Simulate
        </button>
      </div>
    </FakeViewfinder>
  );
}

/** The shutter captures the image in view, which is the sample receipt until another is chosen. */
function FakePhotoCamera({ isActive, isTorchOn, ref }: PhotoCameraProps) {
  const [chosenImage, setChosenImage] = useState<LocalFile | null>(null);
  const imageUri = chosenImage?.uri ?? SAMPLE_RECEIPT_URL;

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const response = await fetch(imageUri);
      return createLocalFile(await response.blob(), chosenImage?.name ?? 'sample-receipt.png');
    },
  }));

  async function chooseImage() {
    const image = await pickBrowserFile('image/*');
    if (image) setChosenImage(image);
  }

  return (
    <FakeViewfinder isActive={isActive} isTorchOn={isTorchOn} imageUri={imageUri}>
      <div style={styles.row}>
        <FakeButton label="Sample receipt" onPress={() => setChosenImage(null)} />
        <FakeButton label="Image file" onPress={chooseImage} />
      </div>
    </FakeViewfinder>
  );
}

export const fakeCamera: CameraAdapter = {
  getPermission: async () => cameraPermission.getStatus(),
  requestPermission: async () => cameraPermission.requestAccess(),
  BarcodeScanner: FakeBarcodeScanner,
  PhotoCamera: FakePhotoCamera,
};
