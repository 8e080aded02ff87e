import { getErrorReason } from '../../../contract/errors';
import type { User } from '../../../contract/user';
import { createSessionOutbox } from '../../engine/sessionOutbox';
import { createLocalStore } from '../../services/localStoreService';
import { learnerLoaded, sessionSaved } from '../actions';
import {
  clearLearnerData,
  readLearnerCache,
  writeDeletionStatus,
  writeUid,
} from '../cache';
import { selectLanguage, selectSessionScreen } from '../selectors';
import {
  connectionFailed,
  deletionChanged,
  outboxListed,
  profileReceived,
} from '../slices/accountSlice';
import { loadFactPage } from '../slices/factsSlice';
import { loadHistoryPage } from '../slices/historySlice';
import type { AsyncAppThunk } from '../types';
import { ignoreNotFound } from './apiGuards';
import { resumeAccountDeletion } from './deletionThunks';

export function listUnsavedSessions(): AsyncAppThunk {
  return async (dispatch, _getState, { outbox }) => {
    dispatch(outboxListed((await outbox?.listQueuedSessions()) ?? []));
  };
}

/** Opens the cache and the outbox of `uid`. Needs no network. */
export function loadLearner(uid: string): AsyncAppThunk {
  return async (dispatch, getState, context) => {
    const { storage, api } = context.services;
    context.outbox = createSessionOutbox({
      store: createLocalStore(storage, uid),
      api,
      onSaved: response => {
        if (getState().account.uid !== uid) {
          return;
        }
        dispatch(sessionSaved(response));
        // The response does not list the facts that its summary replaced.
        if (response.session.listedInHistory) {
          void dispatch(loadFactPage('first'));
        }
      },
    });
    dispatch(learnerLoaded({ uid, ...(await readLearnerCache(storage, uid)) }));
    await dispatch(listUnsavedSessions());
  };
}

/** The server saves a session's time before its summary, so `user` may count unsaved sessions. */
function receiveUser(user: User): AsyncAppThunk {
  return async (dispatch, getState, { services }) => {
    const sessions = await Promise.all(
      getState().account.unsavedSessions.map(({ sessionId }) =>
        services.api.fetchSession(sessionId).catch(ignoreNotFound),
      ),
    );
    const countedSessionIds = sessions.flatMap(session =>
      session?.durationSec ? session.id : [],
    );
    dispatch(profileReceived({ user, countedSessionIds }));
  };
}

/** A failure keeps the cached user. */
export function refreshUser(): AsyncAppThunk {
  return async (dispatch, getState, { services, pendingConnection }) => {
    const { account, device } = getState();
    if (device.isOnline && account.profile && !pendingConnection) {
      await services.api
        .fetchUser()
        .then(user => dispatch(receiveUser(user)))
        .catch(() => undefined);
    }
  };
}

function switchLearner(uid: string): AsyncAppThunk {
  return async (dispatch, getState, { services: { storage } }) => {
    if (getState().account.uid) {
      // The previous auth record is gone, and an anonymous learner cannot sign in again.
      await clearLearnerData(storage);
    }
    await writeUid(storage, uid);
    await dispatch(loadLearner(uid));
  };
}

function signInAndEnsureUser(): AsyncAppThunk {
  return async (dispatch, getState, { services }) => {
    try {
      if (getState().account.deletion === 'completed') {
        await writeDeletionStatus(services.storage, null);
        dispatch(deletionChanged(null));
      }
      const uid = await services.identity.signIn();
      if (uid !== getState().account.uid) {
        await dispatch(switchLearner(uid));
      }
      const user = await services.api.ensureUser({
        timezone: services.locale.getTimeZone(),
        language: selectLanguage(getState()),
      });
      await dispatch(receiveUser(user));
    } catch (error) {
      dispatch(connectionFailed());
      // The server has begun a deletion whose flag the phone could not store.
      if (
        getErrorReason(error) === 'accountDeleted' &&
        !getState().account.deletion
      ) {
        await dispatch(resumeAccountDeletion());
      }
    }
  };
}

/** Creates the identity and the user document if they are missing. Never rejects. */
export function connectAccount(): AsyncAppThunk {
  return (dispatch, _getState, context) => {
    context.pendingConnection ??= dispatch(signInAndEnsureUser()).finally(
      () => {
        context.pendingConnection = null;
      },
    );
    return context.pendingConnection;
  };
}

/** Runs at launch, on reconnecting and on returning to the foreground. Never rejects. */
export function syncAccount(): AsyncAppThunk {
  return async (dispatch, getState, context) => {
    const { account, device } = getState();
    const isInSession = selectSessionScreen(getState()) === 'Session';
    if (
      !device.isLaunched ||
      !device.isOnline ||
      isInSession ||
      account.deletion === 'completed'
    ) {
      return;
    }
    if (account.deletion === 'pending') {
      return dispatch(resumeAccountDeletion());
    }
    await dispatch(connectAccount());
    // Fills a missing cache, so that the lists can be read offline before their first visit.
    if (!getState().facts.isLoaded) {
      void dispatch(loadFactPage('first'));
    }
    if (!getState().history.isLoaded) {
      void dispatch(loadHistoryPage('first'));
    }
    if (getState().account.unsavedSessions.length > 0) {
      await context.outbox?.saveQueuedSessions();
      await dispatch(listUnsavedSessions());
      await dispatch(refreshUser());
    }
  };
}
