/** Merges a session's verified facts into the stored ones. */
import { randomUUID } from 'node:crypto';
import type { Session } from '../../../contract/session';
import {
  getSubjectKeys,
  getSubjectKeywords,
  isSameSubject,
  type FactContent,
} from './factSubject';
import type { VerifiedFact } from './factVerification';
import { FOLLOW_UP_WINDOW_DAYS, isCoveredByPlan } from './followUp';
import { countSharedItems, isNegated, isSubset } from './keywords';
import { addDays } from './localDate';
import { isPlanOrConcern, type StoredFact } from './storedFact';

type SourceSession = Pick<Session, 'id' | 'userId' | 'startedAt' | 'localDate'>;

export interface FactChanges {
  created: StoredFact[];
  /** Stored facts that the learner said again. */
  repeated: StoredFact[];
  deletedIds: string[];
}

function sharesSubjectKey(first: FactContent, second: FactContent): boolean {
  return countSharedItems(getSubjectKeys(first), getSubjectKeys(second)) > 0;
}

function arePlans(...facts: FactContent[]): boolean {
  return facts.every(({ category }) => category === 'plans');
}

/** False means that `mergeFacts` can leave `stored` unread. */
export function isRelated(fact: VerifiedFact, stored: StoredFact): boolean {
  return (
    fact.replacedIds.includes(stored.id) ||
    sharesSubjectKey(fact, stored) ||
    isSameSubject(fact, stored)
  );
}

/** True if `fact` adds nothing to `stored`. */
function isRepetition(
  fact: VerifiedFact,
  stored: StoredFact,
  localDate: string,
): boolean {
  if (fact.isPastEvent) {
    return fact.text === stored.text;
  }
  // Long after its date, the same words announce a new plan.
  const hasSameDate =
    fact.eventDate === null
      ? (stored.eventDate ?? localDate) >=
        addDays(localDate, -FOLLOW_UP_WINDOW_DAYS)
      : fact.eventDate === stored.eventDate;
  return (
    hasSameDate &&
    (sharesSubjectKey(fact, stored) || arePlans(fact, stored)) &&
    isSubset(getSubjectKeywords(fact), getSubjectKeywords(stored)) &&
    isNegated(fact.text) === isNegated(stored.text)
  );
}

function isOutcome(
  fact: VerifiedFact,
  stored: StoredFact,
  localDate: string,
): boolean {
  if (
    !fact.isPastEvent ||
    !isPlanOrConcern(stored) ||
    !isSameSubject(fact, stored)
  ) {
    return false;
  }
  const eventDate = stored.eventDate ?? localDate;
  // "The presentation went well" ends a plan for today. "Made slides for the presentation" does not.
  const addsOnlyResult = isSubset(
    getSubjectKeywords(fact),
    getSubjectKeywords(stored),
  );
  return (
    /cancel/i.test(fact.text) ||
    eventDate < localDate ||
    (eventDate === localDate && addsOnlyResult)
  );
}

function isRevision(fact: VerifiedFact, stored: StoredFact): boolean {
  const isSamePlan =
    arePlans(fact, stored) &&
    isSameSubject(fact, stored) &&
    (fact.relation === 'rescheduling' ||
      [null, fact.eventDate].includes(stored.eventDate));
  return (
    fact.relation !== 'addition' &&
    (isSamePlan || sharesSubjectKey(fact, stored))
  );
}

function findReplacedFacts(
  fact: VerifiedFact,
  facts: StoredFact[],
  localDate: string,
): StoredFact[] {
  const replacedFacts = facts.filter(
    stored =>
      fact.replacedIds.includes(stored.id) ||
      isRevision(fact, stored) ||
      isOutcome(fact, stored, localDate),
  );
  const endedConcerns = facts.filter(
    concern =>
      fact.isPastEvent &&
      replacedFacts.some(plan => isCoveredByPlan(concern, plan)),
  );
  return [...replacedFacts, ...endedConcerns];
}

/** True if a newer session or an edit has already written what became of `fact`. */
function isOutdated(
  fact: VerifiedFact,
  newerFacts: StoredFact[],
  localDate: string,
): boolean {
  return (
    findReplacedFacts(fact, newerFacts, localDate).length > 0 ||
    newerFacts.some(
      stored =>
        isRepetition(fact, stored, localDate) ||
        (stored.isPastEvent &&
          isPlanOrConcern(fact) &&
          isSameSubject(fact, stored)),
    )
  );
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
        stored => stored.followUpAsked || isNegated(fact.text),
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
