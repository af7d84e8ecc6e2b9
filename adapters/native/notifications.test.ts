import { Alert, Platform } from 'react-native';
import notifee, { AlarmType, EventType } from 'react-native-notify-kit';
import { createNativeNotifications } from './notifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const TIMER = {
  id: 'timer',
  channel: 'timers',
  title: 'Pasta',
  body: 'Done',
  fireAt: 1000,
  data: { step: '2' },
};
const PRESSED = { id: 'timer', data: { channel: 'timers', appData: '{"step":"2"}' } };

function emitBackgroundPress() {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type: EventType.PRESS, detail: { notification: PRESSED } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm: 1 } });
});

test.each([
  ['timers', AlarmType.SET_ALARM_CLOCK],
  ['reminders', AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('schedules %s with alarm type %d', async (channel, type) => {
  await createNativeNotifications().schedule({ ...TIMER, channel });

  expect(notifee.createTriggerNotification.mock.lastCall[1].alarmManager).toEqual({ type });
});

test('escapes markup in the title on Android', async () => {
  await createNativeNotifications().schedule({ ...TIMER, title: 'Mac & <b>cheese' });

  expect(notifee.createTriggerNotification.mock.lastCall[0].title).toBe('Mac &amp; &lt;b>cheese');
});

test('cancels after a schedule that is still in flight', async () => {
  const notifications = createNativeNotifications();

  await Promise.all([notifications.schedule(TIMER), notifications.cancel(TIMER.id)]);

  expect(notifee.cancelNotification.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

test('runs the next operation after one rejects', async () => {
  const notifications = createNativeNotifications();
  notifee.createTriggerNotification.mockRejectedValueOnce(new Error('timestamp is in the past'));
  await expect(notifications.schedule(TIMER)).rejects.toThrow('in the past');

  await notifications.cancel(TIMER.id);

  expect(notifee.cancelNotification).toHaveBeenCalledWith(TIMER.id);
});

test('cancelChannel keeps the other channel', async () => {
  notifee.getTriggerNotifications.mockResolvedValueOnce([
    { notification: PRESSED },
    { notification: { id: 'expiry', data: { channel: 'reminders' } } },
  ]);

  await createNativeNotifications().cancelChannel('reminders');

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['expiry']]);
});

test('prompts once when exact alarms are denied', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm: 0 } });
  const notifications = createNativeNotifications();

  await notifications.schedule(TIMER);
  await notifications.schedule(TIMER);

  expect(alert).toHaveBeenCalledTimes(1);
});

test('delivers a press that arrived before the subscription', async () => {
  const notifications = createNativeNotifications();
  const listener = jest.fn();
  await emitBackgroundPress();

  notifications.subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledWith({ step: '2' });
});

test('delivers an early press to each listener that subscribes in the same tick', async () => {
  const notifications = createNativeNotifications();
  const secondListener = jest.fn();
  await emitBackgroundPress();

  notifications.subscribeToPresses(jest.fn());
  notifications.subscribeToPresses(secondListener);

  expect(secondListener).toHaveBeenCalledWith({ step: '2' });
});

test('reports a launching press once', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: PRESSED });
  const listener = jest.fn();
  createNativeNotifications().subscribeToPresses(listener);

  await emitBackgroundPress();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers an early press to each listener that subscribes at start-up', async () => {
  const notifications = createNativeNotifications();
  const secondListener = jest.fn();
  await emitBackgroundPress();

  notifications.subscribeToPresses(jest.fn());
  notifications.subscribeToPresses(secondListener);

  expect(secondListener).toHaveBeenCalledWith({ step: '2' });
});
