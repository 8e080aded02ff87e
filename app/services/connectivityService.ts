import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../engine/ports';

export function createConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  // True until the first report, so that no offline notice flashes at launch.
  let isOnline = true;

  // The reachability probe would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const wasOnline = isOnline;
    isOnline = state.isConnected !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
