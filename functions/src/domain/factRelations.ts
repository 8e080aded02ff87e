/** How a newly said fact relates to a stored one. */
import { addDays } from '../../../contract/localDate';
import {
  getSubjectKeys,
  getSubjectKeywords,
  isSameSubject,
  type FactContent,
} from './factSubject';
import type { VerifiedFact } from './factVerification';
import { FOLLOW_UP_WINDOW_DAYS, isCoveredByPlan } from './followUp';
import { countSharedItems, isNegated, isSubset } from './keywords';
import { isPlanOrConcern, type StoredFact } from './storedFact';

function sharesSubjectKey(first: FactContent, second: FactContent): boolean {
  return countSharedItems(getSubjectKeys(first), getSubjectKeys(second)) > 0;
}

function arePlans(...facts: FactContent[]): boolean {
  return facts.every(({ category }) => category === 'plans');
}

/** Returns a superset of the `knownFacts` that `mergeFacts` can change or must compare with. */
export function findRelatedFacts(
  facts: VerifiedFact[],
  knownFacts: StoredFact[],
): StoredFact[] {
  const replacedIds = facts.flatMap(fact => fact.replacedIds);
  const getTerms = (fact: FactContent): string[] => [
    ...getSubjectKeywords(fact),
    ...getSubjectKeys(fact),
  ];
  const terms = facts.flatMap(getTerms);
  return knownFacts.filter(
    known =>
      replacedIds.includes(known.id) ||
      countSharedItems(getTerms(known), terms) > 0,
  );
}

/** Long after a plan or a worry, the same words announce a new one. */
export function isExpired(stored: StoredFact, localDate: string): boolean {
  const windowStartMs = Date.parse(addDays(localDate, -FOLLOW_UP_WINDOW_DAYS));
  const lastRelevantMs = stored.eventDate
    ? Date.parse(stored.eventDate)
    : stored.updatedAt;
  return isPlanOrConcern(stored) && lastRelevantMs < windowStartMs;
}

/** True if `fact` adds nothing to `stored`. */
export function isRepetition(
  fact: VerifiedFact,
  stored: StoredFact,
  localDate: string,
): boolean {
  if (fact.isPastEvent) {
    return fact.text === stored.text;
  }
  return (
    [null, stored.eventDate].includes(fact.eventDate) &&
    !isExpired(stored, localDate) &&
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
  // "The interview was difficult" is about "The interview".
  const event = {
    ...fact,
    text: fact.text.replace(/ (?:was|were|went) .*/, ''),
  };
  if (
    !fact.isPastEvent ||
    !isPlanOrConcern(stored) ||
    !isSameSubject(event, stored)
  ) {
    return false;
  }
  const eventDate = stored.eventDate ?? localDate;
  // "The presentation went well" ends a plan for today. "Made slides for the presentation" does not.
  const addsOnlyResult = isSubset(
    getSubjectKeywords(event),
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

export function findReplacedFacts(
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
export function isOutdated(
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
