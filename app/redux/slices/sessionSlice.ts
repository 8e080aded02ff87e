import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Topic } from '../../../contract/nudge';
import type { SessionSnapshot } from '../../engine/types';
import { accountDeleted, sessionSaved } from '../actions';
import { microphoneChecked } from './deviceSlice';

interface SessionSliceState {
  /** True while the checks before a session run. */
  isStarting: boolean;
  /** The start that waits in the Permission sheet. */
  permissionPrompt: { nudgeTopic: Topic | null } | null;
  /** The engine's state for the latest session. */
  snapshot: SessionSnapshot | null;
  /** The latest session whose summary the learner has closed. */
  closedSessionId: string | null;
}

const initialState: SessionSliceState = {
  isStarting: false,
  permissionPrompt: null,
  snapshot: null,
  closedSessionId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startingChanged(session, { payload }: PayloadAction<boolean>) {
      session.isStarting = payload;
    },
    permissionPromptOpened(
      session,
      { payload: nudgeTopic }: PayloadAction<Topic | null>,
    ) {
      session.permissionPrompt = { nudgeTopic };
    },
    permissionPromptClosed(session) {
      session.permissionPrompt = null;
    },
    snapshotReceived: (
      session,
      { payload: snapshot }: PayloadAction<SessionSnapshot>,
    ) => ({ ...session, snapshot }),
    summaryClosed(session) {
      // A nudge's session can replace the summary, and is then the latest one.
      if (session.snapshot?.endReason) {
        session.closedSessionId = session.snapshot.sessionId;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(microphoneChecked, (session, { payload: status }) => {
        if (status === 'granted') {
          session.permissionPrompt = null;
        }
      })
      // The outbox can save a failed session while its summary is still open.
      .addCase(sessionSaved, ({ snapshot }, { payload }) => {
        if (
          snapshot?.state === 'failed' &&
          snapshot.sessionId === payload.session.id
        ) {
          snapshot.state = 'summarized';
          snapshot.saveResult = payload;
        }
      })
      .addCase(accountDeleted, () => initialState);
  },
});

export const {
  startingChanged,
  permissionPromptOpened,
  permissionPromptClosed,
  snapshotReceived,
  summaryClosed,
} = sessionSlice.actions;
