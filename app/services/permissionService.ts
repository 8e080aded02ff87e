import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { MicrophonePermission, PermissionStatus } from '../types/services';

const MICROPHONE =
  Platform.OS === 'android'
    ? PERMISSIONS.ANDROID.RECORD_AUDIO
    : PERMISSIONS.IOS.MICROPHONE;

/** Android reports `blocked` only as the result of a request, never of a check. */
const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const microphonePermission: MicrophonePermission = {
  getStatus: async () => STATUS_BY_SYSTEM_STATUS[await check(MICROPHONE)],
  requestPermission: async () => {
    const status = STATUS_BY_SYSTEM_STATUS[await request(MICROPHONE)];
    if (status === 'granted' && Platform.OS === 'android') {
      // Android 13 hides the Mute and End notification without this. A session runs either way.
      await requestNotifications();
    }
    return status;
  },
  openSettings: () => openSettings(),
};
