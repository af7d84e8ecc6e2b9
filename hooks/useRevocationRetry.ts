import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { NetworkAdapter } from '../adapters/network';
import type { AppServices } from '../services/appServices';

/** Ends the sessions that were signed out offline: at launch, on each reconnection and on each resume. */
export function useRevocationRetry({ sessionRevoker }: AppServices, network: NetworkAdapter): void {
  useEffect(() => {
    const unsubscribeFromNetwork = network.subscribe((isConnected) => {
      if (isConnected) void sessionRevoker.retryPending();
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void sessionRevoker.retryPending();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [network, sessionRevoker]);
}
