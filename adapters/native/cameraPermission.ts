import { VisionCamera } from 'react-native-vision-camera';
import type { CameraPermission } from '../camera';

export async function getCameraPermission(): Promise<CameraPermission> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  if (!deviceFactory.getDefaultCamera('back')) return 'unavailable';

  switch (VisionCamera.cameraPermissionStatus) {
    case 'authorized':
      return 'granted';
    case 'not-determined':
      return 'undetermined';
    case 'denied':
    case 'restricted':
      return 'denied';
  }
}

export async function requestCameraPermission(): Promise<CameraPermission> {
  const permission = await getCameraPermission();
  if (permission !== 'undetermined') return permission;
  // Android reports `not-determined` again after a first refusal, so the prompt's own result decides.
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}
