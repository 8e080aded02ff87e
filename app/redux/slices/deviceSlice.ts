import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InterfaceLanguage } from '../../../contract/primitives';
import type { PermissionStatus } from '../../types/services';

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

interface DeviceState {
  /** False until the caches and the identity have been read. */
  isLaunched: boolean;
  isForeground: boolean;
  isOnline: boolean;
  isReduceMotionEnabled: boolean;
  isMicrophoneDenied: boolean;
  hasPushGateway: boolean;
  systemLanguage: InterfaceLanguage;
  timeZone: string;
  /** The local date in `timeZone`. */
  today: string;
  dayPeriod: DayPeriod;
}

/** `watchDevice` replaces these values before the first render. */
const initialState: DeviceState = {
  isLaunched: false,
  isForeground: true,
  isOnline: true,
  isReduceMotionEnabled: false,
  isMicrophoneDenied: false,
  hasPushGateway: false,
  systemLanguage: 'en',
  timeZone: 'UTC',
  today: '1970-01-01',
  dayPeriod: 'night',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(device, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(device, payload);
    },
    /** Android reports a denied permission as `requestable`, so that status changes nothing. */
    microphoneChecked(
      device,
      { payload: status }: PayloadAction<PermissionStatus>,
    ) {
      if (status !== 'requestable') {
        device.isMicrophoneDenied = status === 'blocked';
      }
    },
  },
});

export const { deviceChanged, microphoneChecked } = deviceSlice.actions;
