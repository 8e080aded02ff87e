import { z } from 'zod';
import {
  memoryFactSchema,
  type FactCategory,
  type PromptFact,
} from '../../../contract/fact';
import { MAX_PROMPT_FACT_COUNT } from '../../../contract/limits';
import { dateTimeSchema } from '../../../contract/primitives';
import { MONTH_NAME } from './datePhrases';
import { findEventDates } from './eventDate';
import { findAttributes } from './factAttributes';
import { getSubjectKeys, type FactContent } from './factSubject';
import { getLocalDate } from './localDate';
import { FAMILY_MEMBER } from './people';

export const FOLLOW_UP_CATEGORIES: FactCategory[] = ['plans', 'concerns'];

/** Facts with a higher priority reach the prompt first. */
const PRIORITIES = { attribute: 3, family: 2, lasting: 1, transient: 0 };

/** `users/{uid}/facts/{id}` with the server's bookkeeping. */
export const storedFactSchema = memoryFactSchema.extend({
  /** An opener has looked ahead to this plan. It still has its follow-up. */
  lookAheadAsked: z.boolean().default(false),
  isPastEvent: z.boolean().default(false),
  /** The `updatedAt` that the server last wrote. An edit changes `updatedAt` and not this. */
  indexedAt: dateTimeSchema.nullable().default(null),
});
export type StoredFact = z.infer<typeof storedFactSchema>;

export function isPlanOrConcern({ category }: FactContent): boolean {
  return FOLLOW_UP_CATEGORIES.includes(category);
}

function getPriority(fact: FactContent): number {
  const isJobTitle =
    fact.category === 'work' && /^(is an?|works in) /i.test(fact.text);
  if (isJobTitle || findAttributes(fact).length > 0) {
    return PRIORITIES.attribute;
  }
  if (fact.isPastEvent || isPlanOrConcern(fact)) {
    return PRIORITIES.transient;
  }
  return FAMILY_MEMBER.test(fact.text) ? PRIORITIES.family : PRIORITIES.lasting;
}

/** Fields that exist only for queries. No rule reads them back, so an edit cannot make one wrong. */
export function getIndexFields(fact: FactContent): {
  priority: number;
  subjectKeys: string[];
} {
  return { priority: getPriority(fact), subjectKeys: getSubjectKeys(fact) };
}

export function hasUnindexedEdit({
  indexedAt,
  updatedAt,
}: StoredFact): boolean {
  return indexedAt !== null && indexedAt !== updatedAt;
}

/** An owner's edit writes only `text` and `updatedAt`. This derives the other fields again. */
export function applyEdit(fact: StoredFact, timezone: string): StoredFact {
  if (!hasUnindexedEdit(fact)) {
    return fact;
  }
  const eventDate = isPlanOrConcern(fact)
    ? findEditedDate(fact, timezone)
    : null;
  const isRescheduled = eventDate !== null && eventDate !== fact.eventDate;
  return {
    ...fact,
    eventDate,
    isPastEvent: false,
    followUpAsked: fact.followUpAsked && !isRescheduled,
    lookAheadAsked: fact.lookAheadAsked && !isRescheduled,
  };
}

function findEditedDate(
  { text, eventDate, updatedAt }: StoredFact,
  timezone: string,
): string | null {
  const editDate = getLocalDate(updatedAt, timezone);
  // Correcting a typo in June must not move "on 10 March" to the next year.
  const keepsYear =
    eventDate !== null && eventDate < editDate && MONTH_NAME.test(text);
  return (
    findEventDates(text, keepsYear ? eventDate : editDate).at(-1)?.date ?? null
  );
}

export function toPromptFact(
  { category, text, eventDate, updatedAt }: StoredFact,
  timezone: string,
): PromptFact {
  return {
    category,
    text,
    eventDate,
    learnedOn: getLocalDate(updatedAt, timezone),
  };
}

/** Keeps each id at the index of its first occurrence. */
export function deduplicateFacts(facts: StoredFact[]): StoredFact[] {
  return [...new Map(facts.map(fact => [fact.id, fact])).values()];
}

/** The newest facts come first, so that the companion can tell what it learned last time. */
export function selectKnownFacts(
  newestFacts: StoredFact[],
  followUpCandidates: StoredFact[],
  factsByPriority: StoredFact[],
): StoredFact[] {
  return deduplicateFacts([
    ...newestFacts,
    ...followUpCandidates,
    ...factsByPriority,
  ]).slice(0, MAX_PROMPT_FACT_COUNT);
}
