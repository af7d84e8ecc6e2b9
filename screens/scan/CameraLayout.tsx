import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footer, IconButton, StackScreen } from '../../components';
import type { Camera } from './useCamera';

const GUIDE_SIZES = {
  barcode: 'h-full max-h-56 w-full max-w-80',
  receipt: 'h-full w-full max-w-72',
};

const GUIDE_CORNERS = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

interface CameraLayoutProps {
  title: string;
  camera: Camera;
  guide: keyof typeof GUIDE_SIZES;
  /** The camera view, mounted once the permission is granted. */
  cameraView: ReactNode;
  /** The hint and the controls below the camera view. */
  children: ReactNode;
}

export function CameraLayout({ title, camera, guide, cameraView, children }: CameraLayoutProps) {
  const { isTorchOn } = camera.viewProps;
  const isGranted = camera.status === 'granted';

  const torchButton = (
    <IconButton
      variant={isTorchOn ? 'primary' : 'surface'}
      icon={isTorchOn ? Flashlight : FlashlightOff}
      label={isTorchOn ? 'Turn light off' : 'Turn light on'}
      isDisabled={!isGranted}
      onPress={camera.toggleTorch}
    />
  );

  return (
    <StackScreen title={title} backButton="close" actions={torchButton}>
      <View className="mx-2 flex-1 overflow-hidden rounded-[28px] bg-black">
        {isGranted && cameraView}
        <View className="flex-1 items-center justify-center p-4" style={styles.guideLayer}>
          <View className={GUIDE_SIZES[guide]}>
            {GUIDE_CORNERS.map((corner) => (
              <View key={corner} className={`absolute h-10 w-10 border-primary ${corner}`} />
            ))}
          </View>
        </View>
      </View>
      <Footer hasDivider={false}>{children}</Footer>
    </StackScreen>
  );
}

// Taps reach the camera view, which focuses on them.
const styles = StyleSheet.create({ guideLayer: { pointerEvents: 'none' } });
