import { act, screen, waitFor } from '@testing-library/react-native';
import { useUnitSystemSync } from '../../hooks/useUnitSystemSync';
import { createTestAdapters } from '../../test/createTestAdapters';
import { fillField, pressButton, pressControl } from '../../test/interactions';
import { renderScreen, TEST_USER } from '../../test/renderScreen';
import { DeleteAccountScreen } from '../household/DeleteAccountScreen';
import { FeedbackScreen } from './FeedbackScreen';
import { MoreScreen } from './MoreScreen';

const profileHandlers = { 'PATCH /me': ({ body }) => ({ ...TEST_USER, ...body }) };
const respondNoContent = () => new Response(null, { status: 204 });

describe('profile and preferences', () => {
  function SyncedMoreScreen() {
    useUnitSystemSync();
    return <MoreScreen />;
  }

  async function chooseUsUnits() {
    await pressButton(/Units/);
    await pressControl('radio', /^US/);
  }

  it('renames the user', async () => {
    renderScreen(MoreScreen, { api: profileHandlers });
    await pressButton('Edit your name');
    await fillField('Your name', 'Mia Park');
    await pressButton('Save');
    expect(await screen.findByText('Mia Park')).toBeOnTheScreen();
  });

  it('changes the appearance', async () => {
    const { appearanceStore } = renderScreen(MoreScreen);
    await pressButton(/Appearance/);
    await pressControl('radio', 'Dark');
    expect(appearanceStore.getState().appearance).toBe('dark');
  });

  it('applies units at once while offline', async () => {
    renderScreen(SyncedMoreScreen, { isOnline: false });
    await chooseUsUnits();
    expect(screen.getByRole('button', { name: /Units/ })).toHaveTextContent(/US/);
  });

  it('sends units chosen offline after a restart', async () => {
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

  it('works while the server is unreachable', async () => {
    const { sessionStore } = renderScreen(MoreScreen, { isOnline: false });
    await signOut();
    expect(sessionStore.getState().user).toBeNull();
  });

  it('cancels scheduled notifications', async () => {
    const { adapters } = renderScreen(MoreScreen);
    for (const channel of ['timers', 'reminders']) {
      await adapters.notifications.schedule({ id: channel, channel, fireAt: Date.now() + 60_000 });
    }
    await signOut();
    expect(adapters.notifications.listScheduled()).toEqual([]);
  });

  it('warns about unsent changes', async () => {
    const { kitchenStore } = renderScreen(MoreScreen, { isOnline: false });
    const operations = [{ type: 'create', id: 'apples', fields: { name: 'Apples' } }];
    act(() => void kitchenStore.getState().enqueue({ collection: 'list', operations }));
    await pressButton('Sign out');
    expect(screen.getByText(/1 change on this phone hasn't been sent/)).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  async function sendFeedback(text) {
    await fillField('Your message', text);
    await pressButton('Send');
  }

  it('sends the category and text, then clears the draft', async () => {
    const { requests, profileStore } = renderScreen(FeedbackScreen, {
      api: { 'POST /feedback': () => ({ id: 'feedback' }) },
    });
    await pressControl('radio', 'Bug');
    await sendFeedback(' The timer is silent ');
    await screen.findByText('Sent. Thank you!');
    expect(requests[0].body).toEqual({ category: 'bug', text: 'The timer is silent' });
    expect(profileStore.getState().feedbackDraft.text).toBe('');
  });

  it.each([
    [9, 'Write at least 10 characters'],
    [1001, "That's 1001 characters. Keep it to 1000"],
  ])('refuses %i characters', async (length, expectedMessage) => {
    renderScreen(FeedbackScreen);
    await sendFeedback('a'.repeat(length));
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the text after a failed send and a restart', async () => {
    const adapters = createTestAdapters();
    const { unmount } = renderScreen(FeedbackScreen, { adapters });
    await sendFeedback('The timer is silent');
    await screen.findByText("Can't reach the server, try again");
    unmount();

    renderScreen(FeedbackScreen, { adapters });
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('The timer is silent');
  });
});

describe('account deletion', () => {
  const api = { 'DELETE /me': respondNoContent };

  it('offers an owner to transfer the household first', () => {
    renderScreen(DeleteAccountScreen);
    expect(screen.getByText('This also deletes your household')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Make Jon the owner/ })).toBeOnTheScreen();
  });

  it("sends an owner's typed confirmation", async () => {
    const { requests } = renderScreen(DeleteAccountScreen, { api });
    await pressButton('Delete account and household');
    await fillField('Type “Home” to confirm', 'home');
    await pressButton('Delete for good');
    await screen.findByText('Your account was deleted');
    expect(requests[0].body).toEqual({ confirmation: 'Home' });
  });

  it('sends no confirmation for a member, so the household cannot be deleted', async () => {
    const { requests } = renderScreen(DeleteAccountScreen, { api, user: { ...TEST_USER, id: 'jon' } });
    await pressButton('Delete account');
    await pressButton('Delete for good');
    await screen.findByText('Your account was deleted');
    expect(requests[0].body).toEqual({});
  });
});
