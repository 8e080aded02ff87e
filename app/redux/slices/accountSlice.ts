import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UserSettings } from '../../../contract/user';
import type { QueuedSession } from '../../engine/ports';
import {
  accountDeleted,
  deviceCacheLoaded,
  learnerLoaded,
  sessionSaved,
} from '../actions';
import type { DeletionStatus, Profile } from '../cache';
import { allFactsDeleted, factDeleted } from './factsSlice';
import { sessionDeleted } from './historySlice';

/** A session in the outbox, without its transcript. */
type UnsavedSession = Pick<
  QueuedSession,
  'sessionId' | 'startedAt' | 'durationSec' | 'corrections'
>;

interface AccountState {
  uid: string | null;
  profile: Profile | null;
  unsavedSessions: UnsavedSession[];
  hasConnectionFailed: boolean;
  deletion: DeletionStatus | null;
}

const initialState: AccountState = {
  uid: null,
  profile: null,
  unsavedSessions: [],
  hasConnectionFailed: false,
  deletion: null,
};

/** Mirrors the server, so that the cached Home is right without another read. */
function clearLastTopic({ profile }: AccountState, sessionId?: string): void {
  if (
    profile &&
    (!sessionId || profile.user.lastTopic?.sessionId === sessionId)
  ) {
    profile.user.lastTopic = null;
  }
}

function removeUnsavedSession(account: AccountState, sessionId: string): void {
  account.unsavedSessions = account.unsavedSessions.filter(
    session => session.sessionId !== sessionId,
  );
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    connectionFailed(account) {
      // A call that began before a deletion can fail after it.
      account.hasConnectionFailed = account.deletion === null;
    },
    profileReceived(account, { payload: profile }: PayloadAction<Profile>) {
      if (profile.user.id === account.uid) {
        account.profile = profile;
        account.hasConnectionFailed = false;
      }
    },
    settingsChanged(
      { profile },
      { payload }: PayloadAction<Partial<UserSettings>>,
    ) {
      if (profile) {
        Object.assign(profile.user, payload);
      }
    },
    outboxListed(account, { payload }: PayloadAction<QueuedSession[]>) {
      account.unsavedSessions = payload.map(
        ({ sessionId, startedAt, durationSec, corrections }) => ({
          sessionId,
          startedAt,
          durationSec,
          corrections,
        }),
      );
    },
    deletionChanged(
      account,
      { payload }: PayloadAction<DeletionStatus | null>,
    ) {
      account.deletion = payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(deviceCacheLoaded, (account, { payload }) => {
        account.deletion = payload.deletion;
      })
      .addCase(learnerLoaded, (account, { payload }) => {
        account.uid = payload.uid;
        account.profile = payload.profile;
      })
      .addCase(sessionSaved, (account, { payload: { user, session } }) => {
        account.profile = { countedSessionIds: [], ...account.profile, user };
        removeUnsavedSession(account, session.id);
      })
      .addCase(sessionDeleted, (account, { payload: sessionId }) => {
        clearLastTopic(account, sessionId);
        removeUnsavedSession(account, sessionId);
      })
      .addCase(factDeleted, (account, { payload: fact }) =>
        clearLastTopic(account, fact.sourceSessionId),
      )
      .addCase(allFactsDeleted, account => clearLastTopic(account))
      .addCase(accountDeleted, () => ({
        ...initialState,
        deletion: 'completed' as const,
      }));
  },
});

export const {
  connectionFailed,
  profileReceived,
  settingsChanged,
  outboxListed,
  deletionChanged,
} = accountSlice.actions;
