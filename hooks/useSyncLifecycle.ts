import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../contexts/AdaptersContext';
import type { SyncLoop } from '../services/sync/syncLoop';

/** Runs `syncLoop` while mounted, and tells it about connectivity and the app's foreground state. */
export function useSyncLifecycle(syncLoop: SyncLoop): void {
  const { network } = useAdapters();

  useEffect(() => {
    syncLoop.start();
    const unsubscribeFromNetwork = network.subscribe((isConnected) => syncLoop.setConnected(isConnected));
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" while a system dialog covers the app, which is still visible.
      syncLoop.setForeground(state !== 'background');
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      syncLoop.stop();
    };
  }, [network, syncLoop]);
}
