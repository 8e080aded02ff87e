import type { Connectivity } from '../../../app/engine/ports';

const AIRPLANE_MODE_KEY = 'preview/airplaneMode';

export interface PreviewConnectivity extends Connectivity {
  isAirplaneModeOn(): boolean;
  /** The setting survives a reload, so that an offline cold start can be tried. */
  setAirplaneMode(isOn: boolean): void;
}

export function createConnectivity(): PreviewConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isAirplaneModeOn = sessionStorage.getItem(AIRPLANE_MODE_KEY) === 'true';
  // Not `navigator.onLine`, which is false on a loopback-only machine where the stack is reachable.
  let isBrowserOnline = true;

  const isOnline = (): boolean => isBrowserOnline && !isAirplaneModeOn;
  const notifyListeners = (): void =>
    listeners.forEach(listener => listener(isOnline()));

  for (const eventType of ['online', 'offline']) {
    window.addEventListener(eventType, () => {
      isBrowserOnline = eventType === 'online';
      notifyListeners();
    });
  }

  return {
    isOnline,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isAirplaneModeOn: () => isAirplaneModeOn,
    setAirplaneMode: isOn => {
      isAirplaneModeOn = isOn;
      sessionStorage.setItem(AIRPLANE_MODE_KEY, String(isOn));
      notifyListeners();
    },
  };
}
