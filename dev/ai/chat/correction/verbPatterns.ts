import { PERSON } from '../../../../functions/src/domain/people';
import { conjugateVerb } from '../english/grammar';
import { ACTION_VERB, STATE_VERB, TIME } from '../english/wordClasses';

/** Returns the alternation `verbs` with each verb in `form`. */
export function conjugateAlternation(
  verbs: string,
  form: 'PastTense' | 'PresentTense',
): string {
  return verbs.replace(/\w+/g, verb => conjugateVerb(verb)[form]);
}

export const VERB = `(?:${ACTION_VERB}|${STATE_VERB})`;
export const PAST_VERB = conjugateAlternation(VERB, 'PastTense');
export const SINGULAR_VERB = conjugateAlternation(VERB, 'PresentTense');

export const SINGULAR_SUBJECT = `(?:he|she|my (?:older |younger |little |best )?${PERSON})`;
export const PLURAL_SUBJECT = `(?:we|they|my (?:${PERSON}s|parents|kids|${PERSON} and I))`;
export const SUBJECT = `(?:I|${PLURAL_SUBJECT}|${SINGULAR_SUBJECT})`;

export const CLAUSE_START = `^(?:(?:${TIME}|sometimes|usually|I think),? )?`;
export const OPTIONAL_ADVERB =
  '(?: (?:also|just|really|always|usually|often|never|sometimes|finally|only))?';
