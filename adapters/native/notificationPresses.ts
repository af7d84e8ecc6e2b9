import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { NotificationData, NotificationsAdapter } from '../notifications';

/** A press that launches the app is reported both as an event and as the initial notification. */
const DUPLICATE_PRESS_WINDOW_MS = 10_000;

/**
 * Registers the library's event handlers and returns `subscribeToPresses`. A press that arrives before
 * the app has subscribed is delivered to every listener that subscribes in the same tick as the first.
 */
export function registerPressHandlers(): NotificationsAdapter['subscribeToPresses'] {
  const listeners = new Set<(data: NotificationData) => void>();
  let pendingData: NotificationData | null = null;
  let lastPress: { id: string | undefined; pressedAt: number } | null = null;

  function reportPress({ id, data }: Notification) {
    const pressedAt = Date.now();
    if (lastPress && lastPress.id === id && pressedAt - lastPress.pressedAt < DUPLICATE_PRESS_WINDOW_MS)
      return;
    lastPress = { id, pressedAt };

    const appData: NotificationData = JSON.parse(String(data?.appData ?? '{}'));
    if (listeners.size === 0) pendingData = appData;
    listeners.forEach((listener) => listener(appData));
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (listener) => {
    listeners.add(listener);
    if (pendingData) listener(pendingData);
    void Promise.resolve().then(() => (pendingData = null));

    // If this fails, the app opens on its first screen.
    notifee
      .getInitialNotification()
      .then((initial) => initial && reportPress(initial.notification))
      .catch(() => {});
    return () => listeners.delete(listener);
  };
}
