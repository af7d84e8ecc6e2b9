import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderScreen, TEST_USER } from '../test/renderScreen';
import { useUserRefresh } from './useUserRefresh';

function RefreshingScreen() {
  useUserRefresh();
  return null;
}

test('a change made on another device arrives on resume', async () => {
  const changedUser = { ...TEST_USER, displayName: 'Mimi', unitSystem: 'us' };
  const { sessionStore } = renderScreen(RefreshingScreen, { api: { 'GET /me': () => changedUser } });

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  await waitFor(() => expect(sessionStore.getState().user).toEqual(changedUser));
});
