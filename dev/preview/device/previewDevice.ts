import type { AudioSession } from '../../../app/engine/ports';
import { systemClock } from '../../../app/services/clockService';
import type { KeyValueStorage, Services } from '../../../app/types/services';
import { createLocalPushGateway } from '../../push/localPushGateway';
import type { StackAddress } from '../../stackAddress';
import { PREVIEW_ROUTES, type PreviewConfig } from '../config';
import { createConnectivity, type PreviewConnectivity } from './connectivity';
import { createMicrophone, type PreviewMicrophone } from './microphone';
import { microphonePermission } from './microphonePermission';
import { showNotificationBanner } from './notificationBanner';
import { createSpeaker } from './speaker';

/** What a phone's hardware and operating system provide. It also runs while the app is closed. */
export interface PreviewDevice {
  address: StackAddress;
  services: Omit<Services, 'api' | 'identity' | 'locale' | 'loadVadModel'> & {
    microphone: PreviewMicrophone;
    connectivity: PreviewConnectivity;
  };
}

declare global {
  interface Window {
    previewDevice: PreviewDevice;
  }
}

/** The browser cancels echo, so the learner can talk over the companion as on a headset. */
const audioSession: AudioSession = {
  activate: async () => 'headset',
  reactivate: async () => 'headset',
  updateStatus: () => {},
  releaseAudio: () => {},
  deactivate: () => {},
};

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export function createPreviewDevice(
  { address, clockOffsetMs }: PreviewConfig,
  launchApp: () => void,
): PreviewDevice {
  const clock = {
    ...systemClock,
    getEpochMs: (): number => Date.now() + clockOffsetMs,
  };
  const connectivity = createConnectivity();
  const pushGateway = createLocalPushGateway({
    pushUrl: PREVIEW_ROUTES.push,
    storage,
    clock,
    connectivity,
    showNotification: (notification, open) =>
      showNotificationBanner(notification, () => {
        open();
        launchApp();
      }),
  });

  return {
    address,
    services: {
      audioSession,
      clock,
      connectivity,
      microphone: createMicrophone(),
      microphonePermission,
      pushGateway,
      speaker: createSpeaker(),
      storage,
    },
  };
}
