export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** Timers sound at an exact time; reminders may be delayed by the system. */
export type NotificationChannel = 'timers' | 'reminders';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Milliseconds since the epoch; must be in the future. */
  fireAt: number;
  data: NotificationData;
}

export interface NotificationsAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification of `channel`. */
  cancelChannel(channel: NotificationChannel): Promise<void>;
  /** Reports each pressed notification, including one that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (data: NotificationData) => void): () => void;
}
