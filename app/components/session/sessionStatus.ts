import type {
  Activity,
  Notice,
  PauseReason,
  SessionSnapshot,
} from '../../engine/types';

export type SessionStatus = PauseReason | Notice | Activity | 'muted';

/** The one thing that the learner most needs to know. */
export function getSessionStatus({
  pauseReason,
  notice,
  activity,
  muted,
}: SessionSnapshot): SessionStatus {
  return (
    pauseReason ??
    notice ??
    (muted && activity === 'listening' ? 'muted' : activity)
  );
}
