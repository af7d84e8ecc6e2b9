import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, createNoContentResponse, throwNetworkError } from '../../../test/fakeApi';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { VoiceSection } from './VoiceSection';

const LINKED = { linkedAt: '2027-01-05T12:00:00.000Z' };
const POLL_TIMEOUT = { timeout: 10_000 };

function createLinks(overridesByPlatform = {}) {
  const items = ['alexa', 'google', 'siri'].map((platform) => ({
    platform,
    isConfigured: true,
    linkedAt: null,
    lastUsedAt: null,
    ...overridesByPlatform[platform],
  }));
  return { items };
}

function renderVoice(api = {}) {
  const defaultApi = {
    'GET /voice-links': () => createLinks(),
    'POST /voice-links/codes': () => ({ code: 'ABCD2345', expiresInSeconds: 600 }),
    'POST /voice-links': () => ({ platform: 'siri', token: 'siri-token' }),
  };
  return renderScreen(VoiceSection, { api: { ...defaultApi, ...api } });
}

test('marks only the linked assistants', async () => {
  renderVoice({ 'GET /voice-links': () => createLinks({ alexa: LINKED }) });

  expect(await screen.findByRole('button', { name: /Alexa/ })).toHaveTextContent(/Linked/);
  expect(screen.getByRole('button', { name: /Siri/ })).toHaveTextContent(/Set up/);
});

test('shows a notice instead of a button for a platform that the server has not set up', async () => {
  renderVoice({ 'GET /voice-links': () => createLinks({ google: { isConfigured: false } }) });

  expect(await screen.findByText('Not set up on this Sorrel server')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Google/ })).toBeNull();
});

test('loads again after a failure', async () => {
  const getLinks = jest
    .fn(() => createLinks())
    .mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
  renderVoice({ 'GET /voice-links': getLinks });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /Alexa/ })).toBeOnTheScreen();
});

test('copies the link code', async () => {
  const { adapters } = renderVoice();
  await pressButton(/Alexa/);

  await pressButton('Copy code');

  expect(await adapters.clipboard.getText()).toBe('ABCD2345');
});

test('replaces an expired code', async () => {
  const createCode = jest
    .fn(() => ({ code: 'WXYZ6789', expiresInSeconds: 600 }))
    .mockReturnValueOnce({ code: 'ABCD2345', expiresInSeconds: 0 });
  renderVoice({ 'POST /voice-links/codes': createCode });
  await pressButton(/Alexa/);

  await pressButton('Get a new code');

  expect(await screen.findByText('WXYZ 6789')).toBeOnTheScreen();
});

test('detects a completed link by polling', async () => {
  const getLinks = jest.fn(() => createLinks());
  renderVoice({ 'GET /voice-links': getLinks });
  await pressButton(/Alexa/);
  await screen.findByText('ABCD 2345');

  getLinks.mockImplementation(() => createLinks({ alexa: LINKED }));

  expect(await screen.findByText('Alexa is linked', {}, POLL_TIMEOUT)).toBeOnTheScreen();
}, 20_000);

test('shows a code to link a linked assistant again', async () => {
  renderVoice({ 'GET /voice-links': () => createLinks({ alexa: LINKED }) });
  await pressButton(/Alexa/);

  await pressButton('Link again');

  expect(await screen.findByText('ABCD 2345')).toBeOnTheScreen();
});

test.each([
  ['URL', 'http://api.test/voice/siri'],
  ['Header value', 'Bearer siri-token'],
])("copies the Siri shortcut's %s", async (label, expectedText) => {
  const { adapters } = renderVoice();
  await pressButton(/Siri/);
  await pressButton('Create my key');

  await pressButton(`Copy ${label}`);

  expect(await adapters.clipboard.getText()).toBe(expectedText);
});

test('keeps the Siri key when its sheet is closed and opened again', async () => {
  renderVoice();
  await pressButton(/Siri/);
  await pressButton('Create my key');
  await screen.findByText('Bearer siri-token');
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByText('Bearer siri-token')).not.toBeOnTheScreen());

  await pressButton(/Siri/);

  expect(await screen.findByText('Bearer siri-token')).toBeOnTheScreen();
});

describe('unlinking', () => {
  async function openUnlinkDialog(unlink) {
    renderVoice({
      'GET /voice-links': () => createLinks({ alexa: LINKED }),
      'DELETE /voice-links/alexa': unlink,
    });
    await pressButton(/Alexa/);
    await pressButton('Unlink Alexa');
  }

  test('sends the request only after the confirmation', async () => {
    const unlink = jest.fn(createNoContentResponse);
    await openUnlinkDialog(unlink);
    expect(unlink).not.toHaveBeenCalled();

    await pressButton('Unlink');

    await waitFor(() => expect(screen.queryByText('Linked')).not.toBeOnTheScreen());
    expect(unlink).toHaveBeenCalledTimes(1);
  });

  test('shows a failure in the dialog', async () => {
    await openUnlinkDialog(throwNetworkError);

    await pressButton('Unlink');

    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
  });
});
