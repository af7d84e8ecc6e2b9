import { screen } from '@testing-library/react-native';
import { Button } from '../components';
import { pressButton } from '../test/interactions';
import { renderWithUi } from '../test/renderWithUi';
import { useShareText } from './useShareText';

function ShareButton() {
  const shareText = useShareText();
  return <Button label="Share" onPress={() => shareText('Milk')} />;
}

test('shows a toast when the share sheet fails to open', async () => {
  const { adapters } = renderWithUi(<ShareButton />);
  adapters.share.shareText.mockRejectedValue(new Error('No activity'));

  await pressButton('Share');

  expect(await screen.findByText("Couldn't open sharing. Try again")).toBeOnTheScreen();
});
