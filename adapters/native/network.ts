import NetInfo from '@react-native-community/netinfo';
import type { NetworkAdapter } from '../network';

// The default reachability check requests a Google URL. API requests tell the app the same thing.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkAdapter = {
  // `isConnected` is null while the state is unknown; requests should be attempted then.
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
