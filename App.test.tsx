import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from './App';
import { writeStoredValue } from './services/storage';
import { createTestAdapters } from './test/createTestAdapters';
import { installFakeApi } from './test/fakeApi';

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

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('Welcome, Mia')).toBeOnTheScreen();
});

test('hides the splash when the first render fails', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  writeStoredValue(adapters.storage, 'session/user', { ...USER, householdId: 'home' });

  launchApp();
  await screen.findByText('Something went wrong');

  expect(adapters.system.hideSplash).toHaveBeenCalled();
});
