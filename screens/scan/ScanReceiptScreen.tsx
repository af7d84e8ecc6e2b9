import CameraIcon from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import type { PhotoCameraHandle } from '../../adapters/camera';
import { Button, DarkScreenScope, IconButton, Text } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useReceiptReader } from '../../hooks/useReceiptReader';
import type { RootScreenProps } from '../../navigation/types';
import { MAX_PINNED_FONT_SCALE } from '../../theme';
import { CameraBlocked, isCameraBlocked } from './CameraBlocked';
import { CameraLayout } from './CameraLayout';
import { describeReceiptFailure } from './describeReceiptFailure';
import { MessageLayout } from './MessageLayout';
import { ReceiptProgress } from './ReceiptProgress';
import { useCamera } from './useCamera';

const TITLE = 'Scan receipt';

export function ScanReceiptScreen(props: RootScreenProps<'ScanReceipt'>) {
  return (
    <DarkScreenScope>
      <ReceiptScanner {...props} />
    </DarkScreenScope>
  );
}

function ReceiptScanner({ navigation }: RootScreenProps<'ScanReceipt'>) {
  const { camera: cameraAdapter, imagePicker, haptics } = useAdapters();
  const camera = useCamera();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const isOnline = useKitchenStore((state) => state.isOnline);
  const reader = useReceiptReader((lines) => navigation.replace('ReviewReceipt', { lines }));

  const addManually = () => navigation.replace('PantryItem');
  const choosePhoto = () => reader.startUpload(() => imagePicker.pickFromLibrary());

  function takePhoto() {
    haptics.trigger('impact');
    reader.startUpload(async () => cameraRef.current?.capturePhoto() ?? null);
  }

  if (reader.hasFailed) {
    return (
      <MessageLayout screenTitle={TITLE} tone="warning" {...describeReceiptFailure(reader.error, isOnline)}>
        {reader.canRetry ? (
          <>
            <Button icon={RotateCw} label="Try again" onPress={reader.retryUpload} />
            <View className="flex-row flex-wrap gap-2.5">
              <Button variant="secondary" label="Retake" className="grow" onPress={reader.resetUpload} />
              <Button variant="secondary" label="Manual" className="grow" onPress={addManually} />
            </View>
          </>
        ) : (
          <>
            <Button icon={CameraIcon} label="Retake" onPress={reader.resetUpload} />
            <Button variant="secondary" icon={PencilLine} label="Manual" onPress={addManually} />
          </>
        )}
      </MessageLayout>
    );
  }

  if (reader.photo) {
    return <ReceiptProgress screenTitle={TITLE} photo={reader.photo} onCancel={reader.resetUpload} />;
  }

  if (isCameraBlocked(camera.status)) {
    return (
      <CameraBlocked screenTitle={TITLE} status={camera.status} onRetry={camera.requestPermission}>
        <Button
          variant="secondary"
          icon={Images}
          label="Choose a photo"
          isLoading={reader.isPending}
          onPress={choosePhoto}
        />
        <Button variant="ghost" size="medium" label="Add manually" onPress={addManually} />
      </CameraBlocked>
    );
  }

  return (
    <CameraLayout
      title={TITLE}
      camera={camera}
      guide="receipt"
      cameraView={<cameraAdapter.PhotoCamera ref={cameraRef} {...camera.viewProps} />}
    >
      <Text
        variant="bodyMedium"
        color={isOnline ? 'foreground' : 'warning'}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        className="py-1.5 text-center"
      >
        {isOnline ? 'Lay it flat, with every item in view' : "You're offline. Receipts need a connection"}
      </Text>
      <View className="flex-row items-center justify-around">
        <IconButton
          size="large"
          icon={Images}
          label="Choose a photo"
          isDisabled={reader.isPending}
          onPress={choosePhoto}
        />
        <ShutterButton isDisabled={reader.isPending || camera.status !== 'granted'} onPress={takePhoto} />
        <IconButton size="large" icon={PencilLine} label="Add manually" onPress={addManually} />
      </View>
    </CameraLayout>
  );
}

function ShutterButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      disabled={isDisabled}
      onPress={onPress}
      className="rounded-full border-4 border-foreground p-1 active:opacity-70"
    >
      <View className={`h-[60px] w-[60px] rounded-full ${isDisabled ? 'bg-outline' : 'bg-foreground'}`} />
    </Pressable>
  );
}
