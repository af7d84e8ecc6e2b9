import type { LocalNotification, NotificationData, NotificationsAdapter } from '../adapters/notifications';
import type { CookingState, CookingStore } from '../stores/cookingStore';

const NOTIFICATION_KIND = 'timer';

/** Returns the step of the timer behind a pressed notification, or null for any other notification. */
export function readTimerPress({ kind, recipeId, stepIndex }: NotificationData) {
  return kind === NOTIFICATION_KIND && recipeId ? { recipeId, stepIndex: Number(stepIndex) } : null;
}

function listTimerNotifications({ sessions }: CookingState): LocalNotification[] {
  return sessions.flatMap(({ recipeId, title, timers }) =>
    timers
      .filter((timer) => timer.state === 'running')
      .map(({ id, stepIndex, endsAt }) => ({
        id: `timer/${recipeId}/${id}`,
        channel: 'timers' as const,
        title: "Time's up",
        body: `${title}, step ${stepIndex + 1}`,
        fireAt: endsAt,
        data: { kind: NOTIFICATION_KIND, recipeId, stepIndex: String(stepIndex) },
      })),
  );
}

/**
 * Keeps one notification scheduled for each running timer of `store`, and cancels it when the timer is paused
 * or removed. Returns the unsubscribe function, which leaves the notifications scheduled.
 */
export function syncTimerNotifications(
  store: CookingStore,
  notifications: NotificationsAdapter,
  onError: () => void,
): () => void {
  let fireTimesById = new Map<string, number>();

  function updateSchedule() {
    const current = listTimerNotifications(store.getState());
    const previousFireTimes = fireTimesById;
    fireTimesById = new Map(current.map(({ id, fireAt }) => [id, fireAt]));

    const cancellations = [...previousFireTimes.keys()]
      .filter((id) => !fireTimesById.has(id))
      .map((id) => notifications.cancel(id));
    const additions = current
      .filter(({ id, fireAt }) => fireAt > Date.now() && previousFireTimes.get(id) !== fireAt)
      .map((notification) => notifications.schedule(notification));
    Promise.all([...cancellations, ...additions]).catch(onError);
  }

  updateSchedule();
  return store.subscribe(updateSchedule);
}
