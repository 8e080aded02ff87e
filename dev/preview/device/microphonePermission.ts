import type {
  MicrophonePermission,
  PermissionStatus,
} from '../../../app/types/services';
import { showPanelMessage } from '../panel/panelMessage';
import { hasInputDevice, openInputStream, stopStream } from './microphone';

const STATUS_BY_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

export const microphonePermission: MicrophonePermission = {
  getStatus: async () => {
    // The virtual microphone needs no permission.
    if (!(await hasInputDevice())) {
      return 'granted';
    }
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return STATUS_BY_STATE[state];
  },
  requestPermission: async () => {
    try {
      stopStream(await openInputStream());
      return 'granted';
    } catch {
      return 'blocked';
    }
  },
  openSettings: async () =>
    showPanelMessage(
      'A page cannot open the browser settings. Allow the microphone from the address bar, then reload.',
    ),
};
