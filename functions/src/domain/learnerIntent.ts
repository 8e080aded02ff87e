/** Detects the requests that change a session from the learner's words alone, never from the model. */
import { normalizeText } from '../../../contract/text';
import { splitFluentWords } from './fluentWords';
import {
  COURTESY,
  GOODBYE_PHRASES,
  REPEAT_PHRASES,
  SLOWER_PHRASES,
} from './intentPhrases';
import { mentionsSelfHarm } from './selfHarm';

export type LearnerIntent = 'selfHarm' | 'goodbye' | 'slower' | 'repeat';

/** Matches a clause that consists only of `phrases` and courtesy words. */
function compileClausePattern(phrases: string[]): RegExp {
  const phrase = phrases.join('|');
  return new RegExp(
    `^((${COURTESY}) )*(${phrase})( (${phrase}|${COURTESY}))*$`,
  );
}

const GOODBYE_CLAUSE = compileClausePattern(GOODBYE_PHRASES);
const SLOWER_CLAUSE = compileClausePattern(SLOWER_PHRASES);
const REPEAT_CLAUSE = compileClausePattern(REPEAT_PHRASES);
const COURTESY_CLAUSE = new RegExp(`^(${COURTESY})( (${COURTESY}))*$`);
/** Bounds the backtracking of the patterns above. No request is longer. */
const MAX_REQUEST_WORD_COUNT = 14;

/** These two apply to the whole turn. After "Yes," the same words answer a question. */
const BARE_GOODBYE =
  /^((sorry|ok|okay|anyway|oh)\W+)*(i )?(have to|need to|got to|gotta) go\W*$/i;
const BARE_REPEAT_REQUEST = /^(sorry\W*|(i['’]m sorry|huh|[네예응뭐])\?)$/i;
const RESUMPTION = /\b(wait|actually|by the way|one more|question)\b|잠깐|\?/i;
const REPORTED_SPEECH =
  /["“][^"“”]*["”]|\b(said|says|told \w+|shouted|asked|(i|we|they|to|do you) say)\b[^.!?]*/gi;

/** Returns the clauses of `text` as lower-case words, without reported speech. */
function splitOwnClauses(text: string): string[] {
  return text
    .replace(REPORTED_SPEECH, ' said ')
    .split(/[.,!?;…]/)
    .map(clause => splitFluentWords(clause).join(' '))
    .filter(Boolean);
}

function matchesClause(pattern: RegExp, clause: string): boolean {
  return (
    clause.split(' ').length <= MAX_REQUEST_WORD_COUNT && pattern.test(clause)
  );
}

function isGoodbye(text: string, clauses: string[]): boolean {
  const saysBye = clauses.some(clause => /^(good ?)?bye$/.test(clause));
  return (
    matchesClause(GOODBYE_CLAUSE, clauses.at(-1) ?? '') ||
    BARE_GOODBYE.test(text) ||
    (saysBye && !RESUMPTION.test(text))
  );
}

function isRepeatRequest(text: string, clauses: string[]): boolean {
  if (/\bpardon( me)?$/.test(clauses.at(-1) ?? '')) {
    return true;
  }
  return clauses.length > 0
    ? clauses.every(clause => matchesClause(REPEAT_CLAUSE, clause))
    : BARE_REPEAT_REQUEST.test(text);
}

export function detectLearnerIntent(learnerText: string): LearnerIntent | null {
  const text = normalizeText(learnerText);
  if (mentionsSelfHarm(text)) {
    return 'selfHarm';
  }
  const clauses = splitOwnClauses(text).filter(
    clause => !matchesClause(COURTESY_CLAUSE, clause),
  );
  if (isGoodbye(text, clauses)) {
    return 'goodbye';
  }
  if (clauses.some(clause => matchesClause(SLOWER_CLAUSE, clause))) {
    return 'slower';
  }
  return isRepeatRequest(text, clauses) ? 'repeat' : null;
}
