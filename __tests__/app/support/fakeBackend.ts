/** An in-memory server and identity for one learner at a time. */
import { ApiError } from '../../../contract/errors';
import { MIN_SUMMARIZED_SESSION_SEC } from '../../../contract/limits';
import { buildSession, buildUser } from './builders';

export const SAVED_SUMMARY = 'We talked about your day.';

function getPage(items, pageSize, after) {
  const startIndex = after
    ? items.findIndex(item => item.id === after.id) + 1
    : 0;
  return items.slice(startIndex, startIndex + pageSize);
}

export function createFakeBackend(
  { clock, connectivity, sessionApi },
  { user = null, facts = [], sessions = [] },
) {
  const responseGates = {};
  /** Tests read and change these fields. The lists are newest first. */
  const backend = {
    user,
    facts,
    sessions,
    signedInUid: user?.id ?? null,
    identityCount: user ? 1 : 0,
    /** The error reason of each method that fails. `summary` fails a save after its time. */
    failures: {},
    saveResult: { newFacts: [], levelChange: null },
    /** Delays the responses of one method until the returned function is called. */
    holdResponse: name => {
      let releaseResponse;
      responseGates[name] = new Promise(resolve => {
        releaseResponse = resolve;
      });
      return releaseResponse;
    },
  };

  function throwScriptedFailure(name) {
    const reason = connectivity.isOnline() ? backend.failures[name] : 'network';
    if (reason) {
      throw new ApiError(reason, `scripted failure of ${name}`);
    }
  }

  function findSession(sessionId) {
    const session = backend.sessions.find(({ id }) => id === sessionId);
    if (!session) {
      throw new ApiError('notFound', `session ${sessionId} does not exist`);
    }
    return session;
  }

  const handlers = {
    signIn: () => (backend.signedInUid ??= `uid-${++backend.identityCount}`),
    ensureUser: ({ timezone, language }) => {
      backend.user ??= buildUser({ id: backend.signedInUid });
      return Object.assign(backend.user, { timezone, nudgeLanguage: language });
    },
    fetchUser: () => backend.user,
    updateSettings: settings => Object.assign(backend.user, settings),
    fetchFacts: (pageSize, after) => getPage(backend.facts, pageSize, after),
    updateFactText: (factId, text) =>
      Object.assign(
        backend.facts.find(({ id }) => id === factId),
        { text },
      ),
    deleteFact: factId => {
      backend.facts = backend.facts.filter(({ id }) => id !== factId);
    },
    deleteAllFacts: () => {
      backend.facts = [];
    },
    fetchSessions: (pageSize, after) =>
      getPage(
        backend.sessions.filter(session => session.listedInHistory),
        pageSize,
        after,
      ),
    fetchSession: findSession,
    deleteSession: sessionId => {
      backend.sessions = backend.sessions.filter(({ id }) => id !== sessionId);
    },
    deleteAccount: () => {
      Object.assign(backend, { user: null, facts: [], sessions: [] });
    },
    startSession: async request => {
      const response = await sessionApi.startSession(request);
      backend.sessions.unshift(
        buildSession(null, {
          id: request.sessionId,
          startedAt: clock.getEpochMs(),
          durationSec: 0,
          state: 'live',
          listedInHistory: false,
        }),
      );
      return response;
    },
    saveSummary: async request => {
      await sessionApi.saveSummary(request);
      const { durationSec } = request;
      const session = findSession(request.sessionId);
      const { secondsByDate } = backend.user;
      secondsByDate[session.localDate] =
        (secondsByDate[session.localDate] ?? 0) +
        durationSec -
        session.durationSec;
      Object.assign(session, {
        durationSec,
        state: 'failed',
        listedInHistory: durationSec >= MIN_SUMMARIZED_SESSION_SEC,
      });
      throwScriptedFailure('summary');
      Object.assign(session, { state: 'summarized', summary: SAVED_SUMMARY });
      backend.facts.unshift(...backend.saveResult.newFacts);
      return { session, user: backend.user, ...backend.saveResult };
    },
  };

  const { signIn, ...api } = Object.fromEntries(
    Object.entries(handlers).map(([name, handler]) => [
      name,
      async (...args) => {
        throwScriptedFailure(name);
        const json = JSON.stringify((await handler(...args)) ?? null);
        await responseGates[name];
        return JSON.parse(json);
      },
    ]),
  );

  return {
    backend,
    api: { ...sessionApi, ...api },
    identity: {
      signIn,
      restoreUid: async () => backend.signedInUid,
      signOut: async () => {
        backend.signedInUid = null;
      },
    },
  };
}
