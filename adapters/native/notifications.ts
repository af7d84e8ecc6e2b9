import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  NotificationsAdapter,
} from '../notifications';
import { createExactAlarmPrompt } from './exactAlarms';
import { registerPressHandlers } from './notificationPresses';

const ANDROID_CHANNELS: Record<NotificationChannel, AndroidChannel> = {
  timers: { id: 'timers', name: 'Cooking timers', importance: AndroidImportance.HIGH, sound: 'default' },
  reminders: { id: 'reminders', name: 'Reminders', importance: AndroidImportance.DEFAULT, sound: 'default' },
};

const ANDROID_ICON_COLOR = '#B04E24';

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function createTrigger({ id, channel, title, body, fireAt, data }: LocalNotification) {
  const isTimer = channel === 'timers';
  await notifee.createChannel(ANDROID_CHANNELS[channel]);
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeAndroidHtml(title),
      body: escapeAndroidHtml(body),
      data: { channel, appData: JSON.stringify(data) },
      android: {
        channelId: channel,
        category: isTimer ? AndroidCategory.ALARM : AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: ANDROID_ICON_COLOR,
        sound: 'default',
      },
      ios: { threadId: channel, sound: 'default', interruptionLevel: isTimer ? 'timeSensitive' : 'active' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      alarmManager: { type: isTimer ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** The library renders a title and body as HTML on Android, and both can hold users' text. */
function escapeAndroidHtml(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

async function cancelTriggers(channel: NotificationChannel) {
  for (const { notification } of await notifee.getTriggerNotifications()) {
    if (notification.id && notification.data?.channel === channel) {
      await notifee.cancelTriggerNotification(notification.id);
    }
  }
}

/** Call this before the root component is registered, so that background events have a handler. */
export function createNativeNotifications(): NotificationsAdapter {
  const promptForExactAlarms = createExactAlarmPrompt();
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs operations in call order, so that a cancellation never overtakes the `schedule` before it. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),
    async schedule(notification) {
      await enqueueOperation(() => createTrigger(notification));
      if (notification.channel === 'timers') await promptForExactAlarms();
    },
    cancel: (id) => enqueueOperation(() => notifee.cancelNotification(id)),
    cancelChannel: (channel) => enqueueOperation(() => cancelTriggers(channel)),
    subscribeToPresses: registerPressHandlers(),
  };
}
