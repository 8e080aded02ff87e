import type { AudioSession } from '../ports';

export type AudioSessionLease = Pick<
  AudioSession,
  'releaseAudio' | 'deactivate'
>;

const currentLeases = new WeakMap<AudioSession, AudioSessionLease>();

/**
 * A session holds the audio session until it is saved, and the next one may start before that.
 * A new lease deactivates the previous one, whose methods then do nothing.
 */
export function acquireLease(audioSession: AudioSession): AudioSessionLease {
  currentLeases.get(audioSession)?.deactivate();
  const isCurrent = (): boolean => currentLeases.get(audioSession) === lease;
  const lease: AudioSessionLease = {
    releaseAudio: () => {
      if (isCurrent()) {
        audioSession.releaseAudio();
      }
    },
    deactivate: () => {
      if (isCurrent()) {
        currentLeases.delete(audioSession);
        audioSession.deactivate();
      }
    },
  };
  currentLeases.set(audioSession, lease);
  return lease;
}
