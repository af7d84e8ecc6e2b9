import { act, screen } from '@testing-library/react-native';
import { createTestAdapters } from '../test/createTestAdapters';
import { changeAppState } from '../test/interactions';
import { renderScreen, TEST_USER } from '../test/renderScreen';
import { useExpiryReminders } from './useExpiryReminders';

const toInstant = (day, hour) => new Date(2027, 5, day, hour).getTime();

function ReminderHost() {
  useExpiryReminders();
  return null;
}

const waitForScheduling = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function runAndSettle(action) {
  await act(async () => void action());
  await waitForScheduling();
}

async function renderReminders({ isEnabled = true, notificationPermission = 'granted' } = {}) {
  const view = renderScreen(ReminderHost, {
    rows: { pantry: [{ id: 'milk', name: 'Milk', expiresOn: '2027-06-11' }] },
    adapters: createTestAdapters({ notificationPermission }),
  });
  await runAndSettle(() => view.reminderStore.setState({ isEnabled }));
  const listFireTimes = () => view.adapters.notifications.listScheduled().map(({ fireAt }) => fireAt);
  return { ...view, listFireTimes };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: toInstant(9, 9) });
});
afterEach(() => jest.useRealTimers());

test('schedules reminders at the chosen local time', async () => {
  const { listFireTimes } = await renderReminders();

  expect(listFireTimes()).toEqual([toInstant(9, 17), toInstant(11, 17)]);
});

test('schedules nothing before the user opts in', async () => {
  const { listFireTimes } = await renderReminders({ isEnabled: null });

  expect(listFireTimes()).toEqual([]);
});

test('reports a reminder that the system refuses', async () => {
  const { adapters, reminderStore } = await renderReminders({ isEnabled: null });
  adapters.notifications.schedule.mockRejectedValue(new Error('refused'));

  await runAndSettle(() => reminderStore.setState({ isEnabled: true }));

  expect(screen.getByText("Couldn't schedule your reminders")).toBeOnTheScreen();
});

test('reschedules when the pantry changes', async () => {
  const { applyOperation, listFireTimes } = await renderReminders();
  const operation = { type: 'update', id: 'milk', baseVersion: 1, fields: { expiresOn: '2027-06-20' } };

  applyOperation('pantry', operation);
  await waitForScheduling();

  expect(listFireTimes()).toEqual([toInstant(18, 17), toInstant(20, 17)]);
});

test('does not remind again on the same day, however often the time changes', async () => {
  const { reminderStore, listFireTimes } = await renderReminders();
  jest.setSystemTime(toInstant(9, 18));

  await runAndSettle(() => reminderStore.setState({ reminderTime: '20:00' }));
  await runAndSettle(() => reminderStore.setState({ reminderTime: '21:00' }));

  expect(listFireTimes()).toEqual([toInstant(11, 21)]);
});

test('schedules nothing while the permission is denied', async () => {
  const { listFireTimes } = await renderReminders({ notificationPermission: 'denied' });

  expect(listFireTimes()).toEqual([]);
});

test('schedules on resume once the permission is granted', async () => {
  const { adapters, listFireTimes } = await renderReminders({ notificationPermission: 'denied' });
  adapters.notifications.getPermission.mockResolvedValue('granted');

  await changeAppState('active');
  await waitForScheduling();

  expect(listFireTimes()).toHaveLength(2);
});

test.each([
  ['switching off', ({ reminderStore }) => reminderStore.setState({ isEnabled: false })],
  ['signing out', ({ sessionStore }) => sessionStore.getState().signOut()],
  [
    'leaving the household',
    ({ sessionStore }) => sessionStore.getState().setUser({ ...TEST_USER, householdId: null }),
  ],
])('%s cancels the reminders', async (_, action) => {
  const view = await renderReminders();

  await runAndSettle(() => action(view));

  expect(view.listFireTimes()).toEqual([]);
});

test('closing the app keeps the reminders', async () => {
  const { unmount, listFireTimes } = await renderReminders();

  unmount();

  expect(listFireTimes()).toHaveLength(2);
});

test('pressing a reminder opens the recipes that use expiring food', async () => {
  const { adapters, navigations } = await renderReminders();

  act(() => adapters.notifications.emitPress(adapters.notifications.listScheduled()[0].data));

  expect(navigations).toMatchObject([
    { name: 'Tabs', params: { screen: 'Recipes', params: { useItUp: true } } },
  ]);
});

test('ignores the press of another kind of notification', async () => {
  const { adapters, navigations } = await renderReminders();

  act(() => adapters.notifications.emitPress({ kind: 'timer' }));

  expect(navigations).toEqual([]);
});
