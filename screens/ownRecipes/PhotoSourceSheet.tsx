import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import type { LocalFile } from '../../adapters/files';
import type { ImagePickerAdapter } from '../../adapters/imagePicker';
import { Banner, Dialog, Row, RowGroup, Sheet, type SheetProps } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { showToast } from '../../stores/toastStore';

interface PhotoSourceSheetProps extends Omit<SheetProps, 'children' | 'height'> {
  offlineMessage: string;
  /** Receives a temporary file, which it must remove. */
  onPick: (file: LocalFile) => void;
}

/** Gets a photo to upload from the camera or the library. */
export function PhotoSourceSheet({ offlineMessage, onPick, ...sheetProps }: PhotoSourceSheetProps) {
  const { camera, imagePicker, system } = useAdapters();
  const isOnline = useKitchenStore((state) => state.isOnline);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickPhoto(method: keyof ImagePickerAdapter) {
    sheetProps.onClose();
    try {
      if (method === 'takePhoto' && (await camera.requestPermission()) === 'denied') {
        return setIsCameraDenied(true);
      }
      const file = await imagePicker[method]();
      if (file) onPick(file);
    } catch {
      showToast({
        message:
          method === 'takePhoto'
            ? "The camera isn't available. Choose from your library instead"
            : "Couldn't open that photo. Try another",
      });
    }
  }

  return (
    <>
      <Sheet {...sheetProps}>
        {!isOnline && (
          <Banner tone="warning" icon={CloudOff} title="You're offline" message={offlineMessage} />
        )}
        <RowGroup>
          <Row
            title="Take a photo"
            icon={Camera}
            tone="primary"
            trailing={null}
            isDisabled={!isOnline}
            onPress={() => pickPhoto('takePhoto')}
          />
          <Row
            title="Choose from library"
            icon={Images}
            tone="info"
            trailing={null}
            isDisabled={!isOnline}
            onPress={() => pickPhoto('pickFromLibrary')}
          />
        </RowGroup>
      </Sheet>
      <Dialog
        isOpen={isCameraDenied}
        onClose={() => setIsCameraDenied(false)}
        title="Camera access is off"
        message="Allow the camera for Sorrel in Settings, or choose a photo from your library."
        confirmLabel="Open settings"
        cancelLabel="Not now"
        onConfirm={() => {
          setIsCameraDenied(false);
          void system.openSettings();
        }}
      />
    </>
  );
}
