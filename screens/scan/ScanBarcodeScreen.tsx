import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, DarkScreenScope, Spinner, Text, useAnnouncement } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import type { RootScreenProps } from '../../navigation/types';
import { MAX_PINNED_FONT_SCALE } from '../../theme';
import { CameraBlocked, isCameraBlocked } from './CameraBlocked';
import { CameraLayout } from './CameraLayout';
import { TypeBarcodeSheet } from './TypeBarcodeSheet';
import { useBarcodeScan } from './useBarcodeScan';
import { useCamera } from './useCamera';

const TITLE = 'Scan barcode';
const LOOKUP_MESSAGE = 'Looking it up…';

export function ScanBarcodeScreen({ navigation }: RootScreenProps<'ScanBarcode'>) {
  const { BarcodeScanner } = useAdapters().camera;
  const camera = useCamera();
  const { handleScan, openBarcode, isLookingUp } = useBarcodeScan();
  const [isTyping, setIsTyping] = useState(false);

  function submitTypedBarcode(barcode: string) {
    setIsTyping(false);
    openBarcode(barcode);
  }

  const typeButtonProps = {
    variant: 'secondary',
    icon: KeyboardIcon,
    label: 'Type the barcode',
    onPress: () => setIsTyping(true),
  } as const;

  return (
    <DarkScreenScope>
      {isCameraBlocked(camera.status) ? (
        <CameraBlocked screenTitle={TITLE} status={camera.status} onRetry={camera.requestPermission}>
          <Button {...typeButtonProps} isLoading={isLookingUp} />
          <Button
            variant="ghost"
            size="medium"
            label="Add manually"
            isDisabled={isLookingUp}
            onPress={() => navigation.replace('PantryItem')}
          />
        </CameraBlocked>
      ) : (
        <CameraLayout
          title={TITLE}
          camera={camera}
          guide="barcode"
          cameraView={
            <BarcodeScanner
              {...camera.viewProps}
              isActive={camera.viewProps.isActive && !isTyping}
              onScan={handleScan}
            />
          }
        >
          <ScanHint isLookingUp={isLookingUp} />
          <Button {...typeButtonProps} isDisabled={isLookingUp} />
        </CameraLayout>
      )}
      <TypeBarcodeSheet isOpen={isTyping} onClose={() => setIsTyping(false)} onSubmit={submitTypedBarcode} />
    </DarkScreenScope>
  );
}

function ScanHint({ isLookingUp }: { isLookingUp: boolean }) {
  const isOnline = useKitchenStore((state) => state.isOnline);
  const hint = isOnline ? 'Hold the barcode inside the frame' : "You're offline. Scan it, then name it";
  useAnnouncement(isLookingUp ? LOOKUP_MESSAGE : undefined);

  return (
    <View className="min-h-9 flex-row items-center justify-center gap-2">
      {isLookingUp && <Spinner />}
      <Text
        variant="bodyMedium"
        color={isOnline ? 'foreground' : 'warning'}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        className="shrink text-center"
      >
        {isLookingUp ? LOOKUP_MESSAGE : hint}
      </Text>
    </View>
  );
}
