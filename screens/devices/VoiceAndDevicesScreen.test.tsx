import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { VoiceAndDevicesScreen } from './VoiceAndDevicesScreen';

test('says that linking needs a connection while offline', async () => {
  renderScreen(VoiceAndDevicesScreen, { isOnline: false });
  await screen.findByText("Couldn't load your voice assistants");

  expect(screen.getByText("You're offline. Reconnect to link or unlink.")).toBeOnTheScreen();
});
