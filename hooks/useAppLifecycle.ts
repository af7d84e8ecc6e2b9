import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppServices } from '../services/appServices';

/**
 * Restores the session at launch. On each resume it refetches the queries and the user, whose name, units or
 * household may have changed on another device.
 */
export function useAppLifecycle({ sessionStore, fetchUser }: AppServices): void {
  useEffect(() => {
    void sessionStore.getState().restore(fetchUser);

    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState !== 'active') return;
      const { isKeychainLocked, restore, refreshUser } = sessionStore.getState();
      void (isKeychainLocked ? restore(fetchUser) : refreshUser(fetchUser));
    });
    return () => subscription.remove();
  }, [sessionStore, fetchUser]);
}
