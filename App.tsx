import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Adapters } from './adapters';
import { UiProvider } from './components';
import { AdaptersContext } from './contexts/AdaptersContext';
import { ServicesContext } from './contexts/ServicesContext';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { useRevocationRetry } from './hooks/useRevocationRetry';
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
  useAppLifecycle(services);
  useRevocationRetry(services, adapters.network);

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
