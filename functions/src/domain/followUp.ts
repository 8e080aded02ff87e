import { addDays } from '../../../contract/localDate';
import type { Topic } from '../../../contract/nudge';
import { isSameSubject } from './factSubject';
import { isPlanOrConcern, type StoredFact } from './storedFact';

/** A plan that passed longer ago than this is no longer asked about. */
export const FOLLOW_UP_WINDOW_DAYS = 30;

export interface FollowUp {
  fact: StoredFact;
  timing: 'past' | 'upcoming';
}

/** The field that records each kind of question on its fact. */
export const FLAG_BY_TIMING = {
  past: 'followUpAsked',
  upcoming: 'lookAheadAsked',
} as const;

/** A plan for today may not have happened yet, so it is still upcoming. */
export function toFollowUp(fact: StoredFact, localDate: string): FollowUp {
  const isUpcoming = fact.eventDate !== null && fact.eventDate >= localDate;
  return { fact, timing: isUpcoming ? 'upcoming' : 'past' };
}

/** "Is nervous about the presentation" waits for "Has a presentation on 10 March", and shares its question. */
export function isCoveredByPlan(
  concern: StoredFact,
  plan: StoredFact,
): boolean {
  return (
    concern.category === 'concerns' &&
    plan.category === 'plans' &&
    isSameSubject(concern, plan)
  );
}

function isDue(
  { followUpAsked, lookAheadAsked, eventDate }: StoredFact,
  localDate: string,
): boolean {
  // A distant plan is raised once, and then not again until the day before it.
  const isDistant = eventDate !== null && eventDate > addDays(localDate, 1);
  return !followUpAsked && !(isDistant && lookAheadAsked);
}

/**
 * Prefers `preferredTopic`, then the plan that passed most recently, then the newest undated plan
 * or concern, then the nearest upcoming plan.
 */
export function selectFollowUp(
  facts: StoredFact[],
  localDate: string,
  preferredTopic: Topic | null = null,
): FollowUp | null {
  const windowStart = addDays(localDate, -FOLLOW_UP_WINDOW_DAYS);
  const currentFacts = facts.filter(
    fact =>
      isPlanOrConcern(fact) && (fact.eventDate ?? localDate) >= windowStart,
  );
  const followUps = currentFacts
    .filter(fact => isDue(fact, localDate))
    .filter(fact => !currentFacts.some(plan => isCoveredByPlan(fact, plan)))
    // Undated facts sort first, oldest to newest, and dated facts follow by date.
    .toSorted(
      (first, second) =>
        (first.eventDate ?? '').localeCompare(second.eventDate ?? '') ||
        first.updatedAt - second.updatedAt,
    )
    .map(fact => toFollowUp(fact, localDate));
  return (
    followUps.find(({ fact }) => fact.id === preferredTopic) ??
    followUps.findLast(({ timing }) => timing === 'past') ??
    followUps[0] ??
    null
  );
}
