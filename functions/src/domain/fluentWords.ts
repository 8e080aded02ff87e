import { isFiller } from '../../../contract/endOfTurnWords';
import { splitWords } from '../../../contract/text';
import { convertNumberWords } from './numberWords';

const MAX_REPEATED_PHRASE_LENGTH = 3;

const EXPANSIONS: [shortForm: RegExp, fullForm: string][] = [
  [/\b(?:can't|cannot)\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/n't\b/g, ' not'],
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/\b(he|she|it|that|there|what)'s\b/g, '$1 is'],
  [/\bwanna\b/g, 'want to'],
  [/\bgonna\b/g, 'going to'],
  [/\bok\b/g, 'okay'],
];

/** Keeps one copy of a word or phrase that is said twice in a row: "we go we go". */
export function removeRepetitions(words: string[]): string[] {
  const keptWords: string[] = [];
  for (const word of words) {
    keptWords.push(word);
    for (let length = 1; length <= MAX_REPEATED_PHRASE_LENGTH; length++) {
      const phrase = keptWords.slice(-length).join(' ');
      if (phrase === keptWords.slice(-2 * length, -length).join(' ')) {
        keptWords.length -= length;
        break;
      }
    }
  }
  return keptWords;
}

/** Splits `text` into lower-case words, also at hyphens, and drops fillers and repetitions. */
export function splitFluentWords(text: string): string[] {
  return removeRepetitions(
    splitWords(text.replaceAll('-', ' ')).filter(word => !isFiller(word)),
  );
}

/** Like `splitFluentWords`, with one spelling for each contraction and number. */
export function splitCanonicalWords(text: string): string[] {
  const expandedText = EXPANSIONS.reduce(
    (result, [shortForm, fullForm]) => result.replace(shortForm, fullForm),
    splitWords(text).join(' '),
  );
  return splitFluentWords(convertNumberWords(expandedText));
}

export function containsPhrase(words: string[], phrase: string[]): boolean {
  return ` ${words.join(' ')} `.includes(` ${phrase.join(' ')} `);
}
