import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../engine/ports';

export function createConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let state: NetInfoState | null = null;
  // True until the first report, so that no offline notice flashes at launch.
  const isOnline = (): boolean => state?.isConnected !== false;

  // The reachability probe would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(newState => {
    const wasOnline = isOnline();
    const hasNewType = state !== null && state.type !== newState.type;
    state = newState;
    if (hasNewType || isOnline() !== wasOnline) {
      listeners.forEach(listener => listener(isOnline()));
    }
  });

  return {
    isOnline,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
