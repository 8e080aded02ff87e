/** A session's document, from its creation until its opener is ready. */
import {
  Timestamp,
  type DocumentData,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { CALLABLES, type RequestOf } from '../../../contract/callables';
import { ApiError } from '../../../contract/errors';
import { idSchema } from '../../../contract/primitives';
import { sessionSchema } from '../../../contract/session';
import type { ServerDependencies } from '../dependencies';
import { FLAG_BY_TIMING, type FollowUp } from '../domain/followUp';
import { getLocalDate } from '../domain/localDate';
import { loadFactsById, writeFact } from './factStore';
import { recordSessionStart } from './nudgeStore';
import { getSessionRef, getUserRef } from './paths';
import { loadUserWithProgress, type UserWithProgress } from './progressStore';

/** `users/{uid}/sessions/{id}` with what a retried call needs to give the same response. */
const storedSessionSchema = sessionSchema.extend({
  followUpTiming: z.enum(['past', 'upcoming']).nullable().default(null),
  aiFailureCount: z.int().default(0),
  newFactIds: z.array(idSchema).default([]),
  levelChange: CALLABLES.saveSummary.response.shape.levelChange.default(null),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export interface UserAndSession {
  user: UserWithProgress;
  session: StoredSession;
}

function buildSessionDocument({
  startedAt,
  endedAt,
  ...fields
}: StoredSession): DocumentData {
  return {
    ...fields,
    startedAt: Timestamp.fromMillis(startedAt),
    endedAt: endedAt === null ? null : Timestamp.fromMillis(endedAt),
  };
}

export function writeSession(
  firestore: Firestore,
  transaction: Transaction,
  session: StoredSession,
): void {
  transaction.set(
    getSessionRef(firestore, session.userId, session.id),
    buildSessionDocument(session),
  );
}

export async function loadSession(
  firestore: Firestore,
  uid: string,
  sessionId: string,
  transaction: Transaction,
): Promise<StoredSession | null> {
  const snapshot = await transaction.get(
    getSessionRef(firestore, uid, sessionId),
  );
  return snapshot.exists ? storedSessionSchema.parse(snapshot.data()) : null;
}

/** Runs `update` in a transaction. Throws `accountDeleted` or `notFound` if a document is missing. */
export function runSessionTransaction<Result>(
  firestore: Firestore,
  uid: string,
  sessionId: string,
  update: (
    transaction: Transaction,
    current: UserAndSession,
  ) => Promise<Result> | Result,
): Promise<Result> {
  return firestore.runTransaction(async transaction => {
    const user = await loadUserWithProgress(firestore, uid, transaction);
    const session = await loadSession(firestore, uid, sessionId, transaction);
    if (!session) {
      throw new ApiError(
        'notFound',
        'The caller has no session with this sessionId.',
      );
    }
    return update(transaction, { user, session });
  });
}

/** Returns the existing session when a call is retried. */
export function createSession(
  { firestore, clock }: ServerDependencies,
  uid: string,
  request: RequestOf<'startSession'>,
): Promise<UserAndSession> {
  const { sessionId, timezone } = request;
  const nowMs = clock.getEpochMs();
  return firestore.runTransaction(async transaction => {
    const user = {
      ...(await loadUserWithProgress(firestore, uid, transaction)),
      timezone,
    };
    const existingSession = await loadSession(
      firestore,
      uid,
      sessionId,
      transaction,
    );
    if (existingSession?.endedAt) {
      throw new ApiError(
        'invalidRequest',
        'sessionId names a session that has ended.',
      );
    }
    if (existingSession) {
      return { user, session: existingSession };
    }
    const session = storedSessionSchema.parse({
      id: sessionId,
      userId: uid,
      startedAt: nowMs,
      localDate: getLocalDate(nowMs, timezone),
      endedAt: null,
      durationSec: 0,
      state: 'countdown',
      levelAtStart: user.level,
      summary: null,
      openerTopic: null,
      corrections: [],
      listedInHistory: false,
    } satisfies z.input<typeof storedSessionSchema>);
    writeSession(firestore, transaction, session);
    transaction.update(getUserRef(firestore, uid), { timezone });
    recordSessionStart(firestore, transaction, user, request, nowMs);
    return { user, session };
  });
}

/**
 * Flags the opener's follow-up, and indexes the facts in `editedFactIds`. Does nothing if the
 * session ended while its opener was being generated.
 */
export function markSessionLive(
  firestore: Firestore,
  { id, userId }: StoredSession,
  followUp: FollowUp | null,
  editedFactIds: string[],
): Promise<void> {
  return runSessionTransaction(
    firestore,
    userId,
    id,
    async (transaction, { user, session }) => {
      if (session.state !== 'countdown') {
        return;
      }
      const openerTopic = followUp?.fact.id ?? null;
      const facts = await loadFactsById(
        firestore,
        user,
        [openerTopic, ...editedFactIds],
        transaction,
      );
      for (const fact of facts) {
        const flag = followUp?.fact.id === fact.id && {
          [FLAG_BY_TIMING[followUp.timing]]: true,
        };
        writeFact(firestore, transaction, { ...fact, ...flag });
      }
      writeSession(firestore, transaction, {
        ...session,
        state: 'live',
        openerTopic,
        followUpTiming: followUp?.timing ?? null,
      });
    },
  );
}
