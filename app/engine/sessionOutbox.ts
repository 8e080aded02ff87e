import { z } from 'zod';
import { CALLABLES, type ResponseOf } from '../../contract/callables';
import { getErrorReason, type ErrorReason } from '../../contract/errors';
import { MIN_SUMMARIZED_SESSION_SEC } from '../../contract/limits';
import type {
  LocalStore,
  QueuedSession,
  SessionApi,
  SessionOutbox,
} from './ports';

type SaveResult = ResponseOf<'saveSummary'>;

interface OutboxOptions {
  store: LocalStore;
  api: Pick<SessionApi, 'saveSummary'>;
  onSaved?(result: SaveResult): void;
}

const KEY_PREFIX = 'outbox/';
/** The server has no session or account to save to, so a retry can never succeed. */
const PERMANENT_FAILURES: ErrorReason[] = ['notFound', 'accountDeleted'];

const queuedSessionSchema = CALLABLES.saveSummary.request.extend({
  startedAt: z.number(),
});

export function createSessionOutbox({
  store,
  api,
  onSaved,
}: OutboxOptions): SessionOutbox {
  /** Mirrors storage, so that a session can still be retried when storage is full. */
  const queuedSessions = new Map<string, QueuedSession>();
  const savesInFlight = new Map<string, Promise<SaveResult>>();
  const loaded = loadQueuedSessions();
  /** Writes run in order, so that a checkpoint cannot follow its session's removal. */
  let lastWrite: Promise<unknown> = loaded;

  async function loadQueuedSessions(): Promise<void> {
    for (const key of await store.listKeys(KEY_PREFIX)) {
      const session = await store.readValue(key, queuedSessionSchema);
      if (session) {
        queuedSessions.set(session.sessionId, session);
      }
    }
  }

  function writeCheckpoint(session: QueuedSession): void {
    const key = KEY_PREFIX + session.sessionId;
    lastWrite = lastWrite.then(() => store.writeValue(key, session));
  }

  async function removeSession(sessionId: string): Promise<void> {
    queuedSessions.delete(sessionId);
    lastWrite = lastWrite.then(() => store.removeValue(KEY_PREFIX + sessionId));
    await lastWrite;
  }

  async function sendSession(session: QueuedSession): Promise<SaveResult> {
    const { sessionId, durationSec, openerHeard, language } = session;
    const isSummarized = durationSec >= MIN_SUMMARIZED_SESSION_SEC;
    try {
      const result = await api.saveSummary({
        sessionId,
        durationSec,
        openerHeard,
        language,
        lines: isSummarized ? session.lines : [],
        corrections: isSummarized ? session.corrections : [],
      });
      await removeSession(sessionId);
      onSaved?.(result);
      return result;
    } catch (error) {
      if (PERMANENT_FAILURES.includes(getErrorReason(error))) {
        await removeSession(sessionId);
      }
      throw error;
    }
  }

  /** Concurrent callers share one request, so a transcript is sent once. */
  function sendSessionOnce(session: QueuedSession): Promise<SaveResult> {
    const { sessionId } = session;
    const save =
      savesInFlight.get(sessionId) ??
      sendSession(session).finally(() => savesInFlight.delete(sessionId));
    savesInFlight.set(sessionId, save);
    return save;
  }

  async function listQueuedSessions(): Promise<QueuedSession[]> {
    await loaded;
    return [...queuedSessions.values()].sort(
      (a, b) => a.startedAt - b.startedAt,
    );
  }

  return {
    writeCheckpoint,
    listQueuedSessions,
    saveSession: session => {
      writeCheckpoint(session);
      queuedSessions.set(session.sessionId, session);
      return sendSessionOnce(session);
    },
    saveQueuedSessions: async () => {
      for (const session of await listQueuedSessions()) {
        // A request in flight may hang on the previous network, and then needs a new attempt.
        await Promise.allSettled([savesInFlight.get(session.sessionId)]);
        if (queuedSessions.has(session.sessionId)) {
          await Promise.allSettled([sendSessionOnce(session)]);
        }
      }
    },
  };
}
