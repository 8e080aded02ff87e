/** The model proposes a correction, and these rules decide whether the learner sees it. */
import { containsHangul } from '../../../contract/language';
import type { CorrectionContent } from '../../../contract/session';
import { splitFluentWords } from './fluentWords';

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

function expandContractions(text: string): string {
  return text
    .replace(/['’]m\b/gi, ' am')
    .replace(/['’]re\b/gi, ' are')
    .replace(/['’]ve\b/gi, ' have')
    .replace(/['’]ll\b/gi, ' will')
    .replace(/\b(he|she|it|that|there)['’]s\b/gi, '$1 is');
}

/** Drops what is never a mistake: case, punctuation, fillers, stutters and contractions. */
function splitSpokenWords(text: string): string[] {
  return splitFluentWords(expandContractions(text));
}

function toSecondPerson(word: string): string {
  return SECOND_PERSON_FORMS.get(word) ?? word;
}

function containsPhrase(words: string[], phrase: string[]): boolean {
  return ` ${words.join(' ')} `.includes(` ${phrase.join(' ')} `);
}

/** Lists every run of `wordCount` words that `suggestion` has and `original` lacks. */
function listNewPhrases(
  original: string[],
  suggestion: string[],
  wordCount: number,
): string[][] {
  return suggestion
    .slice(wordCount - 1)
    .map((_, index) => suggestion.slice(index, index + wordCount))
    .filter(phrase => !containsPhrase(original, phrase));
}

/** True if `reply` uses an added word or, where words were only moved or removed, their new order. */
function isRecastIn(
  reply: string[],
  original: string[],
  suggestion: string[],
): boolean {
  const evidence = [
    listNewPhrases(original, suggestion, 1),
    listNewPhrases(original, suggestion, 2),
  ].find(phrases => phrases.length > 0) ?? [suggestion.slice(-2)];
  return evidence.some(phrase =>
    containsPhrase(reply.map(toSecondPerson), phrase.map(toSecondPerson)),
  );
}

/** True if the words of `quote` occur in a row in `text`, as `splitSpokenWords` reads both. */
export function containsQuote(text: string, quote: string): boolean {
  return containsPhrase(splitSpokenWords(text), splitSpokenWords(quote));
}

/** False for a fragment and for Korean, which are not worth a correction request. */
export function isCorrectable(learnerText: string): boolean {
  const englishWords = splitSpokenWords(learnerText).filter(
    word => !containsHangul(word),
  );
  return englishWords.length >= MIN_SENTENCE_WORD_COUNT;
}

export function isValidCorrection(
  correction: CorrectionContent,
  learnerText: string,
  replyText: string,
): boolean {
  const original = splitSpokenWords(correction.original);
  const suggestion = splitSpokenWords(correction.suggestion);
  const keepsKorean = original
    .filter(containsHangul)
    .every(word => suggestion.includes(word));
  return (
    containsQuote(learnerText, correction.original) &&
    original.join(' ') !== suggestion.join(' ') &&
    keepsKorean &&
    isRecastIn(splitSpokenWords(replyText), original, suggestion)
  );
}
