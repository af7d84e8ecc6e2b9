import type { NetworkAdapter } from '../../adapters/network';

export const fakeNetwork: NetworkAdapter = {
  subscribe(listener) {
    const reportConnectivity = () => listener(navigator.onLine);
    window.addEventListener('online', reportConnectivity);
    window.addEventListener('offline', reportConnectivity);
    reportConnectivity();
    return () => {
      window.removeEventListener('online', reportConnectivity);
      window.removeEventListener('offline', reportConnectivity);
    };
  },
};
