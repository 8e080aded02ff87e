/** The model proposes a correction, and these rules decide whether the learner sees it. */
import {
  DETERMINERS,
  PERSONAL_PRONOUNS,
  PREPOSITIONS,
} from '../../../contract/endOfTurnWords';
import { containsHangul } from '../../../contract/language';
import type { CorrectionContent } from '../../../contract/session';
import { containsPhrase, splitCanonicalWords } from './fluentWords';

/** Fewer English words than this are a fragment. */
const MIN_SENTENCE_WORD_COUNT = 3;

/** A recast addresses the learner, so their "I was" comes back as "you were". */
const SECOND_PERSON_FORMS = new Map([
  ['i', 'you'],
  ['me', 'you'],
  ['we', 'you'],
  ['us', 'you'],
  ['my', 'your'],
  ['our', 'your'],
  ['mine', 'yours'],
  ['myself', 'yourself'],
  ['am', 'are'],
  ['was', 'were'],
]);

function toSecondPerson(word: string): string {
  return SECOND_PERSON_FORMS.get(word) ?? word;
}

function isContentWord(word: string): boolean {
  return ![DETERMINERS, PERSONAL_PRONOUNS, PREPOSITIONS].some(wordClass =>
    wordClass.has(word),
  );
}

/** Lists the words of every run of `runLength` words that `suggestion` has and `original` lacks. */
function listNewWords(
  original: string[],
  suggestion: string[],
  runLength: number,
): string[] {
  return suggestion
    .slice(runLength - 1)
    .map((_, index) => suggestion.slice(index, index + runLength))
    .filter(phrase => !containsPhrase(original, phrase))
    .flat();
}

/**
 * True if `reply` uses an added word. Almost any reply has an article or a preposition, so for
 * those, and where words were only moved or removed, it must use a word next to the edit.
 */
function isRecastIn(
  reply: string[],
  original: string[],
  suggestion: string[],
): boolean {
  const isInReply = (word: string): boolean =>
    reply.map(toSecondPerson).includes(toSecondPerson(word));
  const addedWords = listNewWords(original, suggestion, 1);
  const nearestContentWords =
    [addedWords, listNewWords(original, suggestion, 2), suggestion]
      .map(words => words.filter(isContentWord))
      .find(words => words.length > 0) ?? [];
  return (
    nearestContentWords.some(isInReply) &&
    (addedWords.length === 0 || addedWords.some(isInReply))
  );
}

/** True if the words of `quote` occur in a row in `text`, as `splitCanonicalWords` reads both. */
export function containsQuote(text: string, quote: string): boolean {
  return containsPhrase(splitCanonicalWords(text), splitCanonicalWords(quote));
}

/** False for a fragment and for Korean, which are not worth a correction request. */
export function isCorrectable(learnerText: string): boolean {
  const englishWords = splitCanonicalWords(learnerText).filter(
    word => !containsHangul(word),
  );
  return englishWords.length >= MIN_SENTENCE_WORD_COUNT;
}

export function isValidCorrection(
  correction: CorrectionContent,
  learnerText: string,
  replyText: string,
): boolean {
  const original = splitCanonicalWords(correction.original);
  const suggestion = splitCanonicalWords(correction.suggestion);
  const keepsKorean = original
    .filter(containsHangul)
    .every(word => suggestion.includes(word));
  return (
    containsQuote(learnerText, correction.original) &&
    original.join(' ') !== suggestion.join(' ') &&
    keepsKorean &&
    isRecastIn(splitCanonicalWords(replyText), original, suggestion)
  );
}
