import type { DeviceLocale } from '../types/services';

/** Reads the options on each call, because the time zone changes when the learner travels. */
export const deviceLocale: DeviceLocale = {
  getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
