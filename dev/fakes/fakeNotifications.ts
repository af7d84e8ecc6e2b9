import type { LocalNotification, NotificationData, NotificationsAdapter } from '../../adapters/notifications';
import { FAKE_DEVICE_KEYS, type FakeDeviceRecord } from './fakeDevice';
import { notificationPermission } from './permissions';
import { showSystemNotice } from './showSystemNotice';

const DELIVERY_INTERVAL_MS = 500;

/** The schedule is persisted, so a notification survives a reload as it survives an app restart. */
export function createFakeNotifications(record: FakeDeviceRecord): NotificationsAdapter {
  const pressListeners = new Set<(data: NotificationData) => void>();
  record.scheduledNotifications = JSON.parse(
    localStorage.getItem(FAKE_DEVICE_KEYS.scheduledNotifications) ?? '[]',
  );

  function saveSchedule(notifications: LocalNotification[]) {
    record.scheduledNotifications = notifications;
    localStorage.setItem(FAKE_DEVICE_KEYS.scheduledNotifications, JSON.stringify(notifications));
  }

  function removeFromSchedule(id: string) {
    saveSchedule(record.scheduledNotifications.filter((notification) => notification.id !== id));
  }

  function deliverNotification(notification: LocalNotification) {
    removeFromSchedule(notification.id);
    if (notificationPermission.getStatus() !== 'granted') return;
    record.deliveredNotifications.push(notification);
    showSystemNotice({
      title: notification.title,
      body: notification.body,
      action: {
        label: 'Open',
        onPress: () => pressListeners.forEach((listener) => listener(notification.data)),
      },
    });
  }

  setInterval(() => {
    record.scheduledNotifications.filter(({ fireAt }) => fireAt <= Date.now()).forEach(deliverNotification);
  }, DELIVERY_INTERVAL_MS);

  return {
    getPermission: async () => notificationPermission.getStatus(),
    requestPermission: async () => notificationPermission.requestAccess(),
    async schedule(notification) {
      removeFromSchedule(notification.id);
      saveSchedule([...record.scheduledNotifications, notification]);
    },
    cancel: async (id) => removeFromSchedule(id),
    async cancelChannel(channel) {
      saveSchedule(record.scheduledNotifications.filter((notification) => notification.channel !== channel));
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
