import Clipboard from '@react-native-clipboard/clipboard';
import { Alert, Linking } from 'react-native';
import { nativeClipboard } from './clipboard';
import { nativeSystem } from './system';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-localize', () => ({}));

test('openSettings tells the user when the settings do not open', async () => {
  jest.spyOn(Linking, 'openSettings').mockRejectedValue(new Error('No activity found'));
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

  await nativeSystem.openSettings();

  expect(alert).toHaveBeenCalledWith("Couldn't open Settings", expect.any(String));
});

test('getText resolves to no text when the clipboard cannot be read', async () => {
  Clipboard.getString.mockRejectedValue(new Error('Access denied'));

  expect(await nativeClipboard.getText()).toBe('');
});
