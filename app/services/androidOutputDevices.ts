import type { AudioRoute } from '../engine/ports';

/** Values of `AudioDeviceInfo.TYPE_*`. */
export const DEVICE_TYPES = {
  builtinSpeaker: 2,
  wiredHeadset: 3,
  wiredHeadphones: 4,
  bluetoothSco: 7,
  bluetoothA2dp: 8,
  usbHeadset: 22,
  hearingAid: 23,
  bleHeadset: 26,
};

const HEADSET_TYPES_BY_PRIORITY = [
  DEVICE_TYPES.wiredHeadset,
  DEVICE_TYPES.wiredHeadphones,
  DEVICE_TYPES.usbHeadset,
  DEVICE_TYPES.bleHeadset,
  DEVICE_TYPES.bluetoothSco,
  DEVICE_TYPES.hearingAid,
];

export function chooseDeviceType(availableTypes: number[]): number {
  // A paired watch offers call audio (SCO) as earbuds do, but no media audio (A2DP).
  const usableTypes = availableTypes.includes(DEVICE_TYPES.bluetoothA2dp)
    ? availableTypes
    : availableTypes.filter(type => type !== DEVICE_TYPES.bluetoothSco);
  return (
    HEADSET_TYPES_BY_PRIORITY.find(type => usableTypes.includes(type)) ??
    DEVICE_TYPES.builtinSpeaker
  );
}

export function getRoute(deviceType: number): AudioRoute {
  return deviceType === DEVICE_TYPES.builtinSpeaker ? 'loudspeaker' : 'headset';
}
