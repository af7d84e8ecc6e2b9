import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';

/** Fetches the user on each resume, since their name, units or household may have changed on another device. */
export function useUserRefresh(): void {
  const { sessionStore, fetchUser } = useServices();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void sessionStore.getState().refreshUser(fetchUser);
    });
    return () => subscription.remove();
  }, [sessionStore, fetchUser]);
}
