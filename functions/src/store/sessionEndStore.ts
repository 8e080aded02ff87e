/** The first step of a save. It needs no AI service, so the time survives a failed summary. */
import { randomUUID } from 'node:crypto';
import type { RequestOf } from '../../../contract/callables';
import { MIN_SUMMARIZED_SESSION_SEC } from '../../../contract/limits';
import type { ServerDependencies } from '../dependencies';
import { FLAG_BY_TIMING } from '../domain/followUp';
import { addTalkTime } from '../domain/streak';
import { loadFactsById, writeFact } from './factStore';
import { getUserRef } from './paths';
import {
  runSessionTransaction,
  writeSession,
  type StoredSession,
  type UserAndSession,
} from './sessionStore';

type EndRequest = Pick<
  RequestOf<'saveSummary'>,
  'sessionId' | 'durationSec' | 'openerHeard' | 'corrections'
>;

function buildEndedSession(
  session: StoredSession,
  request: EndRequest,
  nowMs: number,
): StoredSession {
  const elapsedSec = Math.max(0, Math.ceil((nowMs - session.startedAt) / 1000));
  const durationSec = Math.min(request.durationSec, elapsedSec);
  const needsSummary = durationSec >= MIN_SUMMARIZED_SESSION_SEC;
  return {
    ...session,
    durationSec,
    // The save can arrive days after the session ended.
    endedAt: session.startedAt + durationSec * 1000,
    state: needsSummary ? 'ending' : 'summarized',
    listedInHistory: needsSummary,
    corrections: (needsSummary ? request.corrections : []).map(correction => ({
      ...correction,
      id: randomUUID(),
      sessionId: session.id,
    })),
  };
}

/** Saves the duration, the streak and the corrections. Only the first call for a session writes. */
export function recordSessionEnd(
  { firestore, clock }: ServerDependencies,
  uid: string,
  request: EndRequest,
): Promise<UserAndSession> {
  return runSessionTransaction(
    firestore,
    uid,
    request.sessionId,
    async (transaction, current) => {
      if (current.session.endedAt !== null) {
        return current;
      }
      const { user } = current;
      const session = buildEndedSession(
        current.session,
        request,
        clock.getEpochMs(),
      );
      if (!request.openerHeard && session.followUpTiming) {
        const [fact] = await loadFactsById(
          firestore,
          user,
          [session.openerTopic],
          transaction,
        );
        if (fact) {
          writeFact(firestore, transaction, {
            ...fact,
            [FLAG_BY_TIMING[session.followUpTiming]]: false,
          });
        }
      }
      const userChanges = {
        heardOpenerCount: user.heardOpenerCount + Number(request.openerHeard),
        ...(session.durationSec > 0 &&
          addTalkTime(user, session.localDate, session.durationSec)),
      };
      transaction.update(getUserRef(firestore, uid), userChanges);
      writeSession(firestore, transaction, session);
      return { user: { ...user, ...userChanges }, session };
    },
  );
}
