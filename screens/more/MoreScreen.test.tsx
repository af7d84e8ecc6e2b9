import { screen, waitFor } from '@testing-library/react-native';
import { useUnitSystemSync } from '../../hooks/useUnitSystemSync';
import { createTestAdapters } from '../../test/createTestAdapters';
import { fillField, pressButton, pressControl } from '../../test/interactions';
import { renderScreen, TEST_USER } from '../../test/renderScreen';
import { MoreScreen } from './MoreScreen';

const profileHandlers = { 'PATCH /me': ({ body }) => ({ ...TEST_USER, ...body }) };

describe('profile and preferences', () => {
  function SyncedMoreScreen() {
    useUnitSystemSync();
    return <MoreScreen />;
  }

  async function chooseUsUnits() {
    await pressButton(/Units/);
    await pressControl('radio', /^US/);
  }

  test('renames the user', async () => {
    renderScreen(MoreScreen, { api: profileHandlers });
    await pressButton('Edit your name');
    await fillField('Your name', 'Mia Park');
    await pressButton('Save');
    expect(await screen.findByText('Mia Park')).toBeOnTheScreen();
  });

  test('changes the appearance', async () => {
    const { appearanceStore } = renderScreen(MoreScreen);
    await pressButton(/Appearance/);
    await pressControl('radio', 'Dark');
    expect(appearanceStore.getState().appearance).toBe('dark');
  });

  test('applies units at once while offline', async () => {
    renderScreen(SyncedMoreScreen, { isOnline: false });
    await chooseUsUnits();
    expect(screen.getByRole('button', { name: /Units/ })).toHaveTextContent(/US/);
  });

  test('sends units chosen offline after a restart', async () => {
    const adapters = createTestAdapters();
    const { unmount } = renderScreen(SyncedMoreScreen, { adapters, isOnline: false });
    await chooseUsUnits();
    unmount();

    const { sessionStore } = renderScreen(SyncedMoreScreen, { adapters, api: profileHandlers });
    await waitFor(() => expect(sessionStore.getState().user.unitSystem).toBe('us'));
  });
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await pressButton('Sign out');
  }

  test('works while the server is unreachable', async () => {
    const { sessionStore } = renderScreen(MoreScreen, { isOnline: false });
    await signOut();
    expect(sessionStore.getState().user).toBeNull();
  });

  test('cancels scheduled notifications', async () => {
    const { adapters } = renderScreen(MoreScreen);
    for (const channel of ['timers', 'reminders']) {
      await adapters.notifications.schedule({ id: channel, channel, fireAt: Date.now() + 60_000 });
    }
    await signOut();
    expect(adapters.notifications.listScheduled()).toEqual([]);
  });

  test('warns about unsent changes', async () => {
    const { addRow } = renderScreen(MoreScreen, { isOnline: false });
    addRow('list', { name: 'Apples' });
    await pressButton('Sign out');
    expect(screen.getByText(/1 change on this phone hasn't been sent/)).toBeOnTheScreen();
  });
});
