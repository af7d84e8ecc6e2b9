import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, type CameraOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../camera';

/** Shows the back camera and streams it to `output`. */
export function CameraPreview({
  output,
  isActive,
  isTorchOn,
  onError,
}: CameraViewProps & { output: CameraOutput }) {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  if (!device) return null;

  // Setting any torch mode rejects on Android while the session is stopped or the device has no torch.
  const canSetTorch = isActive && isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
