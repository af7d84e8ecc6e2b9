import { VisionCamera } from 'react-native-vision-camera';
import { getCameraPermission, requestCameraPermission } from './cameraPermission';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

function setCameraState({ status, hasCamera = true, isRequestGranted = false }) {
  Object.assign(VisionCamera, {
    cameraPermissionStatus: status,
    createDeviceFactory: async () => ({ getDefaultCamera: () => (hasCamera ? {} : undefined) }),
    requestCameraPermission: async () => isRequestGranted,
  });
}

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps status %s to %s', async (status, expected) => {
  setCameraState({ status });

  expect(await getCameraPermission()).toBe(expected);
});

test('reports a device without a camera as unavailable', async () => {
  setCameraState({ status: 'authorized', hasCamera: false });

  expect(await requestCameraPermission()).toBe('unavailable');
});

test('reports a refused prompt as denied while the status stays not-determined', async () => {
  setCameraState({ status: 'not-determined', isRequestGranted: false });

  expect(await requestCameraPermission()).toBe('denied');
});
