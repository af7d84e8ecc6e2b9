import { QueryClient } from '@tanstack/react-query';
import type { Adapters } from '../adapters';
import { createAppearanceStore } from '../stores/appearanceStore';
import { createSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { createApiClient, readData } from './api/client';
import { isTransientError } from './api/errors';
import { createSessionRevoker } from './sessionRevoker';

export type AppServices = ReturnType<typeof createAppServices>;

/** Creates what lives for as long as the app runs. */
export function createAppServices(adapters: Adapters, apiUrl: string) {
  const sessionStore = createSessionStore(adapters);
  const api = createApiClient({
    baseUrl: apiUrl,
    getToken: () => sessionStore.getState().token,
    onUnauthorized: () => void sessionStore.getState().expire(),
  });

  // With networkMode "always" an offline request fails and shows its error. By default it would be held and
  // sent later, which must never happen to a request such as starting an oven.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  sessionStore.subscribe(({ user }, previous) => {
    if (!previous.user?.householdId || user?.householdId === previous.user.householdId) return;
    queryClient.removeQueries();
    // Scheduled notifications name the household's food and recipes. No hook cancels them on unmount, which
    // also happens when Android closes the app's activity.
    Promise.all([
      adapters.notifications.cancelChannel('timers'),
      adapters.notifications.cancelChannel('reminders'),
    ]).catch(() => showToast({ message: "Couldn't cancel your reminders and timer alerts" }));
  });

  return {
    api,
    apiUrl,
    queryClient,
    sessionStore,
    sessionRevoker: createSessionRevoker(adapters.keychain, api),
    appearanceStore: createAppearanceStore(adapters.storage),
    fetchUser: () => readData(api.GET('/me')),
  };
}
