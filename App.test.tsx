import { render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from './App';
import { writeStoredValue } from './services/storage';
import { createTestAdapters } from './test/createTestAdapters';
import { installFakeApi } from './test/fakeApi';
import { changeAppState } from './test/interactions';

const USER = { id: 'mia', displayName: 'Mia', householdId: null };

jest.mock('./navigation/HouseholdProvider', () => ({
  HouseholdProvider() {
    throw new Error('Render failed');
  },
}));

let adapters;
beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
  adapters = createTestAdapters({ token: 'token' });
  writeStoredValue(adapters.storage, 'session/user', USER);
});

function launchApp(apiHandlers = {}) {
  installFakeApi(apiHandlers);
  render(<App adapters={adapters} apiUrl="http://api.test" />);
}

test('fetches the user when the stored one is corrupt', async () => {
  adapters.storage.setItem('session/user', '{"version":1,"sta');

  launchApp({ 'GET /me': () => USER });

  expect(await screen.findByText('Welcome, Mia')).toBeOnTheScreen();
});

test('restores the session on resume if the keychain was locked at launch', async () => {
  adapters.keychain.getToken.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  launchApp();
  await screen.findByText('Continue with email');

  await changeAppState('active');

  expect(await screen.findByText('Welcome, Mia')).toBeOnTheScreen();
});

test('a change made on another device arrives on resume', async () => {
  const fetchUser = jest
    .fn()
    .mockReturnValueOnce(USER)
    .mockReturnValue({ ...USER, displayName: 'Mimi' });
  launchApp({ 'GET /me': fetchUser });
  await screen.findByText('Welcome, Mia');

  await changeAppState('active');

  expect(await screen.findByText('Welcome, Mimi')).toBeOnTheScreen();
});

test('hides the splash when the first render fails', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  writeStoredValue(adapters.storage, 'session/user', { ...USER, householdId: 'home' });

  launchApp();
  await screen.findByText('Something went wrong');

  expect(adapters.system.hideSplash).toHaveBeenCalled();
});
