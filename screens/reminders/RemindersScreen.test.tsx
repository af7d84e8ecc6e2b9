import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, getCalendarDate } from '../../domain';
import { createTestAdapters } from '../../test/createTestAdapters';
import { renderScreen } from '../../test/renderScreen';
import { RemindersScreen } from './RemindersScreen';

test('asks for the permission only when switched on', async () => {
  const adapters = createTestAdapters({ notificationPermission: 'undetermined' });
  renderScreen(RemindersScreen, { adapters });
  expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('switch', { checked: false }));

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('offers the system settings when the permission is denied', async () => {
  const adapters = createTestAdapters({ notificationPermission: 'denied' });
  renderScreen(RemindersScreen, { adapters });

  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(adapters.system.openSettings).toHaveBeenCalled();
});

test('stores the picked time', () => {
  const { reminderStore } = renderScreen(RemindersScreen);

  fireEvent.press(screen.getByText('Time'));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '08:30');

  expect(reminderStore.getState().reminderTime).toBe('08:30');
});

test('previews the next reminder', () => {
  const expiresOn = addDays(getCalendarDate(Date.now()), 5);
  renderScreen(RemindersScreen, { rows: { pantry: [{ name: 'Feta', expiresOn }] } });

  expect(screen.getByText('Feta to use soon')).toBeOnTheScreen();
});

test('labels the preview as an example when nothing expires', () => {
  renderScreen(RemindersScreen);

  expect(screen.getByText('Example')).toBeOnTheScreen();
});
