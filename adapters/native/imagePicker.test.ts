import { launchImageLibrary } from 'react-native-image-picker';
import { nativeImagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('./cameraPermission', () => ({ requestCameraPermission: async () => 'denied' }));

test('labels an iOS JPEG image/jpeg', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg', type: 'image/jpg' }] });

  expect(await nativeImagePicker.pickFromLibrary()).toMatchObject({ mimeType: 'image/jpeg' });
});

test('resolves to null on cancellation', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await nativeImagePicker.pickFromLibrary()).toBeNull();
});

test("rejects with the picker's error", async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'disk full' });

  await expect(nativeImagePicker.pickFromLibrary()).rejects.toThrow('disk full');
});

test('takePhoto rejects when the camera is denied', async () => {
  await expect(nativeImagePicker.takePhoto()).rejects.toThrow('denied');
});
