/**
 * Decides from the words before a pause whether the learner has finished.
 * Punctuation is ignored, because recognizers end every fragment with a full stop.
 */
import {
  AMBIGUOUS_ENDINGS,
  AUXILIARIES,
  CLOSING_PHRASES,
  CONJUNCTIONS,
  DETERMINERS,
  isFiller,
  KOREAN_AMBIGUOUS_ENDING_PATTERN,
  KOREAN_OPEN_ENDING_PATTERN,
  NOUN_CONJUNCTIONS,
  OPENING_PHRASES,
  PERSONAL_PRONOUNS,
  PREMODIFIERS,
  PREPOSITIONS,
  QUESTION_WORDS,
  RESPONSE_WORDS,
  STANDALONE_WORDS,
  SUBJECTS,
  TRANSITIVE_VERBS,
  WAIT_REQUEST_PATTERN,
  WAIT_STATEMENT_PATTERN,
} from './endOfTurnWords';
import type { Level } from './primitives';
import { splitWords } from './text';

type Ending = 'complete' | 'ambiguous' | 'incomplete' | 'waitRequest';

const TIMEOUTS_MS: Record<Ending, Record<Level, number>> = {
  // Shorter than a reply takes to arrive, so it delays only an unusually fast one.
  complete: { beginner: 500, intermediate: 500, advanced: 500 },
  ambiguous: { beginner: 2_600, intermediate: 1_800, advanced: 1_600 },
  incomplete: { beginner: 3_000, intermediate: 2_800, advanced: 2_600 },
  waitRequest: { beginner: 10_000, intermediate: 10_000, advanced: 10_000 },
};

/** A question is looked for in this many final words, the length of one spoken clause. */
const CLAUSE_WORD_COUNT = 9;
/** Fillers are counted in this many final words. */
const PHRASE_WORD_COUNT = 6;

function isInClass(
  word: string | undefined,
  ...wordClasses: ReadonlySet<string>[]
): boolean {
  return wordClasses.some(wordClass => wordClass.has(word ?? ''));
}

function endsWithPhrase(words: string[], phrases: string[]): boolean {
  const text = ` ${words.join(' ')}`;
  return phrases.some(phrase => text.endsWith(` ${phrase}`));
}

/** Accepts "Wait, um" and "잠깐만", and rejects a statement such as "I can't wait". */
function endsWithWaitRequest(words: string[]): boolean {
  const text = words
    .filter(word => !isFiller(word) && word !== 'please')
    .join(' ');
  return WAIT_REQUEST_PATTERN.test(text) && !WAIT_STATEMENT_PATTERN.test(text);
}

/** "Yes, I do" or "No, I'm not". */
function endsWithShortAnswer(words: string[]): boolean {
  const [response, subject, verb] = words.slice(-3);
  return (
    isInClass(response, RESPONSE_WORDS) &&
    isInClass(subject, PERSONAL_PRONOUNS, SUBJECTS) &&
    (isInClass(verb, AUXILIARIES) || verb === 'not')
  );
}

/** "Where are you from" or "What music do you like": the question word is the missing object. */
function endsWithOpenQuestion(words: string[]): boolean {
  const clause = words.slice(-CLAUSE_WORD_COUNT);
  const questionIndex = clause.findIndex(word => QUESTION_WORDS.has(word));
  const inversionIndex = clause.findIndex(
    (word, index) =>
      AUXILIARIES.has(word) && isInClass(clause[index + 1], PERSONAL_PRONOUNS),
  );
  return questionIndex >= 0 && inversionIndex > questionIndex;
}

/** "But it" or "because my boss": a new clause has its subject and no verb yet. */
function endsWithBareSubject(words: string[]): boolean {
  if (isInClass(words.at(-1), PERSONAL_PRONOUNS)) {
    return isInClass(words.at(-2), CONJUNCTIONS);
  }
  const [conjunction, determiner] = words.slice(-3);
  const joinsNouns = isInClass(conjunction, NOUN_CONJUNCTIONS);
  return (
    isInClass(conjunction, CONJUNCTIONS) &&
    isInClass(determiner, DETERMINERS) &&
    !joinsNouns
  );
}

/** A repeated last word or a cluster of fillers shows a learner who is searching for words. */
function endsWithWordSearch(words: string[]): boolean {
  if (isInClass(words.at(-1), RESPONSE_WORDS)) {
    return false;
  }
  const fillers = words.slice(-PHRASE_WORD_COUNT).filter(isFiller);
  return words.at(-1) === words.at(-2) || fillers.length > 1;
}

function classifyEnding(text: string): Ending {
  const words = splitWords(text);
  const lastWord = words.at(-1);
  if (lastWord === undefined) {
    return 'incomplete';
  }
  if (endsWithWaitRequest(words)) {
    return 'waitRequest';
  }
  if (endsWithPhrase(words, CLOSING_PHRASES) || endsWithShortAnswer(words)) {
    return 'complete';
  }
  if (
    isFiller(lastWord) ||
    isInClass(lastWord, DETERMINERS, CONJUNCTIONS, SUBJECTS, PREMODIFIERS) ||
    endsWithPhrase(words, OPENING_PHRASES) ||
    endsWithBareSubject(words) ||
    KOREAN_OPEN_ENDING_PATTERN.test(lastWord)
  ) {
    return 'incomplete';
  }
  if (isInClass(lastWord, PREPOSITIONS, AUXILIARIES, TRANSITIVE_VERBS)) {
    return endsWithOpenQuestion(words) ? 'complete' : 'incomplete';
  }
  if (isInClass(lastWord, STANDALONE_WORDS, QUESTION_WORDS)) {
    return words.length === 1 ? 'complete' : 'ambiguous';
  }
  if (
    AMBIGUOUS_ENDINGS.has(lastWord) ||
    KOREAN_AMBIGUOUS_ENDING_PATTERN.test(lastWord)
  ) {
    return endsWithOpenQuestion(words) ? 'complete' : 'ambiguous';
  }
  return endsWithWordSearch(words) ? 'ambiguous' : 'complete';
}

/** True if `text` reads as a finished turn, so that a speculative reply is worth its cost. */
export function isLikelyComplete(text: string): boolean {
  return classifyEnding(text) === 'complete';
}

/** The silence after the learner's last sample before a reply to `text` may be heard. */
export function getEndOfTurnTimeoutMs(text: string, level: Level): number {
  return TIMEOUTS_MS[classifyEnding(text)][level];
}
