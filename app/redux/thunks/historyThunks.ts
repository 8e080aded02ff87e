import { sessionDeleted } from '../slices/historySlice';
import type { AsyncAppThunk } from '../types';
import { assertOnline, ignoreNotFound } from './apiGuards';

export function deleteSession(sessionId: string): AsyncAppThunk {
  return async (dispatch, _getState, { services, outbox }) => {
    assertOnline(services);
    await services.api.deleteSession(sessionId).catch(ignoreNotFound);
    dispatch(sessionDeleted(sessionId));
    // The outbox drops the transcript of a session that the server no longer has.
    void outbox?.saveQueuedSessions();
  };
}
