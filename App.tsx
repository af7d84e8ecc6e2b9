import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Adapters } from './adapters';
import { UiProvider } from './components/UiProvider';
import { AdaptersContext } from './contexts/AdaptersContext';
import { ServicesContext } from './contexts/ServicesContext';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppServices } from './services/appServices';

interface AppProps {
  adapters: Adapters;
  apiUrl: string;
}

export function App({ adapters, apiUrl }: AppProps) {
  const [services] = useState(() => createAppServices(adapters, apiUrl));
  const appearance = useStore(services.appearanceStore, (state) => state.appearance);
  const isRestoring = useStore(services.sessionStore, (session) => session.isRestoring);

  useEffect(() => {
    const { sessionStore, fetchUser } = services;
    void sessionStore.getState().restore(fetchUser);
    const subscription = AppState.addEventListener('change', (appState) => {
      const { isKeychainLocked, restore } = sessionStore.getState();
      if (appState === 'active' && isKeychainLocked) void restore(fetchUser);
    });
    return () => subscription.remove();
  }, [services]);

  // Outside the error boundary, so that the splash cannot cover its fallback.
  useEffect(() => {
    if (!isRestoring) adapters.system.hideSplash();
  }, [adapters, isRestoring]);

  return (
    <AdaptersContext.Provider value={adapters}>
      <ServicesContext.Provider value={services}>
        <QueryClientProvider client={services.queryClient}>
          <UiProvider appearance={appearance}>
            <RootNavigator />
          </UiProvider>
        </QueryClientProvider>
      </ServicesContext.Provider>
    </AdaptersContext.Provider>
  );
}
