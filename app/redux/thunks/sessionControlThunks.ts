/** Commands for the running session. Their effects come back as snapshots. */
import type { Unsubscribe } from '../../engine/ports';
import type { AppThunk } from '../types';

export function setMuted(muted: boolean): AppThunk {
  return (_dispatch, _getState, { sessionController }) =>
    sessionController?.setMuted(muted);
}

export function interruptReply(): AppThunk {
  return (_dispatch, _getState, { sessionController }) =>
    sessionController?.interruptReply();
}

export function resumeSession(): AppThunk {
  return (_dispatch, _getState, { sessionController }) =>
    sessionController?.resumeSession();
}

export function endSession(): AppThunk {
  return (_dispatch, _getState, { sessionController }) =>
    sessionController?.endSession();
}

export function subscribeToInputLevel(
  listener: (level: number) => void,
): AppThunk<Unsubscribe | undefined> {
  return (_dispatch, _getState, { sessionController }) =>
    sessionController?.subscribeToInputLevel(listener);
}
