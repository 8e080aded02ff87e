/** Merges a session's verified facts into the stored ones. */
import { randomUUID } from 'node:crypto';
import type { Session } from '../../../contract/session';
import {
  findReplacedFacts,
  isExpired,
  isOutdated,
  isRepetition,
} from './factRelations';
import type { VerifiedFact } from './factVerification';
import { isNegated } from './keywords';
import { isPlanOrConcern, type StoredFact } from './storedFact';

type SourceSession = Pick<Session, 'id' | 'userId' | 'startedAt' | 'localDate'>;

export interface FactChanges {
  created: StoredFact[];
  /** Stored facts that the learner said again. */
  repeated: StoredFact[];
  deletedIds: string[];
}

function mergeFact(
  facts: StoredFact[],
  fact: VerifiedFact,
  session: SourceSession,
  updatedAt: number,
): StoredFact[] {
  const { localDate } = session;
  if (
    isOutdated(
      fact,
      facts.filter(stored => stored.updatedAt > updatedAt),
      localDate,
    )
  ) {
    return facts;
  }
  const original = facts.find(stored => isRepetition(fact, stored, localDate));
  const source = { sourceSessionId: session.id, updatedAt };
  if (original) {
    const otherFacts = facts.filter(
      stored => stored !== original && !fact.replacedIds.includes(stored.id),
    );
    return [...otherFacts, { ...original, ...source }];
  }
  const replacedFacts = findReplacedFacts(fact, facts, localDate);
  const createdFact: StoredFact = {
    ...source,
    id: randomUUID(),
    userId: session.userId,
    category: fact.category,
    text: fact.text,
    eventDate: fact.eventDate,
    isPastEvent: fact.isPastEvent,
    // Rewording or withdrawing a plan or a worry raises no new question. A new date does.
    followUpAsked:
      isPlanOrConcern(fact) &&
      fact.eventDate === null &&
      replacedFacts.some(
        stored =>
          (stored.followUpAsked && !isExpired(stored, localDate)) ||
          isNegated(fact.text),
      ),
    lookAheadAsked: false,
    indexedAt: updatedAt,
  };
  return [
    ...facts.filter(stored => !replacedFacts.includes(stored)),
    createdFact,
  ];
}

/**
 * A fact's `updatedAt` is the start of its session plus its index, not the time of the save. So
 * facts are ordered as they were said, however late a session is saved.
 */
export function mergeFacts(
  storedFacts: StoredFact[],
  verifiedFacts: VerifiedFact[],
  session: SourceSession,
): FactChanges {
  const mergedFacts = verifiedFacts.reduce(
    (facts, fact, index) =>
      mergeFact(facts, fact, session, session.startedAt + index),
    storedFacts,
  );
  const storedIds = storedFacts.map(({ id }) => id);
  const changedFacts = mergedFacts.filter(fact => !storedFacts.includes(fact));
  return {
    created: changedFacts.filter(({ id }) => !storedIds.includes(id)),
    repeated: changedFacts.filter(({ id }) => storedIds.includes(id)),
    deletedIds: storedIds.filter(
      id => !mergedFacts.some(fact => fact.id === id),
    ),
  };
}
