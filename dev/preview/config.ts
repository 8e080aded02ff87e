import type { StackAddress } from '../stackAddress';

/** Paths that the preview server answers or proxies, so that the page needs no CORS. */
export const PREVIEW_ROUTES = {
  config: '/dev/config',
  clockOffset: '/dev/clock-offset',
  nudgeJob: '/dev/nudge-job',
  push: '/dev/push',
  typedSpeech: '/dev/typed-speech',
};

export interface PreviewConfig {
  address: StackAddress;
  /** Null for the local stand-in. */
  chatModel: string | null;
  /** Added to the wall clock of the app and of the functions. */
  clockOffsetMs: number;
}
