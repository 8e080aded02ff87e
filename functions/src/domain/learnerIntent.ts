/** Detects the requests that change a session from the learner's words alone, never from the model. */
import { normalizeText } from '../../../contract/text';
import { containsPhrase, splitFluentWords } from './fluentWords';
import {
  COURTESY,
  GOODBYE_PHRASES,
  REPEAT_PHRASES,
  SLOWER_PHRASES,
} from './intentPhrases';
import { findLastQuestion } from './keywords';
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
  /^((sorry|ok|okay|anyway|oh)\W+)*(i )?(have to|need to|got to|gotta) go\W*(thank[^.?]*\W*)?$/i;
const BARE_REPEAT_REQUEST = /^(sorry\W*|(i['’]m sorry|huh|[네예응뭐])\?)$/i;
/** "Bye, I need to sleep" and "I'm home now so bye", but not "Bye bye, my old phone". */
const BYE_WITH_REASON =
  /(^|, )(good ?)?bye, (i|it)\b|\b(so|okay|ok) (good ?)?bye$/;
const RESUMPTION = /\b(wait|actually|by the way|one more|question)\b|잠깐|\?/i;
/** "Good night?" asks about the words. "Can we stop here?" is a request. */
const ECHO_QUESTION = /(?<!\bcan we [^.!?]*)\?\W*$/i;
const QUOTATION = /["“][^"“”]*["”]/g;
/** From a reporting verb to the end of its sentence. "Say it again" and "tell me" are requests. */
const REPORTED_SPEECH =
  /\b(said|says|say(?! it| that| again| one more)|tells? (?!me)|told|shouted|asked|wrote|texted|(was|is) like|(word|title|name) (is|was))\b[^.!?]*/gi;
const EXPLICIT_REQUEST = /\b(please|your?|speak|talk|say|slow down)\b|말|얘기/;

/** Returns the clauses of `text` as lower-case words, without reported speech. */
function splitOwnClauses(text: string): string[] {
  return text
    .replace(QUOTATION, ' quotation ')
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

/** "Slowly" after "Do you eat fast or slowly?" is an answer. After "Should I talk slowly?" it is not. */
function isAnswerTo(question: string, clause: string): boolean {
  return (
    !/\b(i|we|me)\b/i.test(question) &&
    containsPhrase(splitFluentWords(question), clause.split(' '))
  );
}

function isGoodbye(text: string, clauses: string[]): boolean {
  return (
    (matchesClause(GOODBYE_CLAUSE, clauses.at(-1) ?? '') &&
      !ECHO_QUESTION.test(text)) ||
    BARE_GOODBYE.test(text) ||
    (BYE_WITH_REASON.test(clauses.join(', ')) && !RESUMPTION.test(text))
  );
}

/** A clause without a verb counts only beside other requests: "I improve, but slowly" is none. */
function isSlowerRequest(clauses: string[]): boolean {
  const requests = clauses.filter(clause =>
    matchesClause(SLOWER_CLAUSE, clause),
  );
  const hasOnlyRequests = clauses.every(
    clause => requests.includes(clause) || matchesClause(REPEAT_CLAUSE, clause),
  );
  return requests.some(
    clause => hasOnlyRequests || EXPLICIT_REQUEST.test(clause),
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

/** `companionText` is the companion's line that `learnerText` follows. */
export function detectLearnerIntent(
  learnerText: string,
  companionText: string = '',
): LearnerIntent | null {
  const text = normalizeText(learnerText);
  if (mentionsSelfHarm(text)) {
    return 'selfHarm';
  }
  const clauses = splitOwnClauses(text).filter(
    clause => !matchesClause(COURTESY_CLAUSE, clause),
  );
  const question = findLastQuestion(companionText);
  const unpromptedClauses = clauses.filter(
    clause => !isAnswerTo(question, clause),
  );
  if (isGoodbye(text, unpromptedClauses)) {
    return 'goodbye';
  }
  if (isSlowerRequest(unpromptedClauses)) {
    return 'slower';
  }
  return isRepeatRequest(text, clauses) ? 'repeat' : null;
}
