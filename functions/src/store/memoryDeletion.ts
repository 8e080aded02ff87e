import { Timestamp } from 'firebase-admin/firestore';
import { ApiError } from '../../../contract/errors';
import type { ServerDependencies } from '../dependencies';
import { getSubjectKeywords } from '../domain/factSubject';
import { countSharedItems, extractKeywords } from '../domain/keywords';
import { deleteCollection } from './deleteCollection';
import { loadFactsById } from './factStore';
import {
  getFactRef,
  getFactsCollection,
  getSessionRef,
  getUserRef,
} from './paths';
import { loadSession, runSessionTransaction } from './sessionStore';
import { loadUser } from './userStore';

export function deleteFact(
  { firestore, clock }: ServerDependencies,
  uid: string,
  factId: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const user = await loadUser(firestore, uid, transaction);
    const [fact] = await loadFactsById(firestore, user, [factId], transaction);
    if (!fact) {
      throw new ApiError(
        'notFound',
        'The caller has no fact with this factId.',
      );
    }
    const { lastTopic } = user;
    const topicSession =
      lastTopic &&
      (await loadSession(firestore, uid, lastTopic.sessionId, transaction));
    const isLastTopic =
      lastTopic?.sessionId === fact.sourceSessionId ||
      topicSession?.openerTopic === factId ||
      countSharedItems(
        getSubjectKeywords(fact),
        extractKeywords(lastTopic?.text ?? ''),
      ) > 0;
    transaction.delete(getFactRef(firestore, uid, factId));
    transaction.update(getUserRef(firestore, uid), {
      lastFactDeletedAt: Timestamp.fromMillis(clock.getEpochMs()),
      lastTopic: isLastTopic ? null : lastTopic,
    });
  });
}

/** Records the deletion first, so no unsaved session adds a fact meanwhile. Safe to run again. */
export async function deleteAllFacts(
  { firestore, clock }: ServerDependencies,
  uid: string,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    await loadUser(firestore, uid, transaction);
    transaction.update(getUserRef(firestore, uid), {
      lastFactDeletedAt: Timestamp.fromMillis(clock.getEpochMs()),
      lastTopic: null,
    });
  });
  await deleteCollection(getFactsCollection(firestore, uid));
}

/** The corrections are part of the document. The session's facts and its talk time stay. */
export function deleteSession(
  { firestore }: ServerDependencies,
  uid: string,
  sessionId: string,
): Promise<void> {
  return runSessionTransaction(
    firestore,
    uid,
    sessionId,
    (transaction, { user }) => {
      transaction.delete(getSessionRef(firestore, uid, sessionId));
      if (user.lastTopic?.sessionId === sessionId) {
        transaction.update(getUserRef(firestore, uid), { lastTopic: null });
      }
    },
  );
}
