import { isFiller } from '../../../../contract/endOfTurnWords';
import { detectLineLanguage } from '../../../../contract/language';
import {
  FUNCTION_WORDS,
  NOUNS,
  PREDICATE_STEMS,
  TRANSITIVE_STEMS,
} from './glossary';

/** The lookbehind skips a particle that is attached to an English word. */
const KOREAN_WORD_PATTERN = /(?<![\w가-힣])[가-힣]+/g;
const NOUN_SUFFIX_PATTERN =
  /^들?(?:[이가은는을를도만의와과랑로]|에서?[는도]?|으로|이랑|한테|에게|까지|부터|이?[야요]|이에요|예요|입니다|(?:이었|였|[하해했할한합중]).*)?$/;
/** Matches the article of a translation that follows a determiner or an adjective. */
const REDUNDANT_ARTICLE_PATTERN =
  /\b((?:an?|the|my|our|his|her|their|your|many|every|no|good|big|new|important|long|first) )(?:an?|the) /gi;

/** A Korean sentence ends with its verb: "tomorrow a meeting have". */
const VERB_FINAL_PATTERN = new RegExp(
  `^(?:I )?((?:today |yesterday |tomorrow )?)(.+) (${[...TRANSITIVE_STEMS.values()].join('|')})$`,
);

interface KoreanWord {
  korean: string;
  /** Null if the glossary lacks the word. */
  english: string | null;
  /** False for a word that is too basic to offer in a reply. */
  isContentWord: boolean;
}

/** Finds the longest stem of `word` in the glossary. */
function lookUpWord(word: string): KoreanWord {
  if (FUNCTION_WORDS.has(word)) {
    return {
      korean: word,
      english: FUNCTION_WORDS.get(word)!,
      isContentWord: false,
    };
  }
  for (let length = word.length; length > 0; length--) {
    const stem = word.slice(0, length);
    if (NOUNS.has(stem) && NOUN_SUFFIX_PATTERN.test(word.slice(length))) {
      return { korean: stem, english: NOUNS.get(stem)!, isContentWord: true };
    }
    const english = PREDICATE_STEMS.get(stem) ?? TRANSITIVE_STEMS.get(stem);
    if (english) {
      return {
        korean: word,
        english,
        isContentWord: PREDICATE_STEMS.has(stem),
      };
    }
  }
  return { korean: word, english: null, isContentWord: true };
}

/** Returns the Korean words of `text` in order, without fillers. Known nouns lose their particles. */
export function findKoreanWords(text: string): KoreanWord[] {
  return [...new Set(text.match(KOREAN_WORD_PATTERN))]
    .filter(word => !isFiller(word))
    .map(lookUpWord);
}

export function translateKnownWords(text: string): string {
  const translatedText = text
    .replace(/(?<=[a-z])[가-힣]+/gi, '')
    .replace(KOREAN_WORD_PATTERN, word => lookUpWord(word).english ?? word);
  if (detectLineLanguage(text) === 'ko') {
    return translatedText.replace(VERB_FINAL_PATTERN, '$1I $3 $2');
  }
  return translatedText === text
    ? text
    : translatedText.replace(REDUNDANT_ARTICLE_PATTERN, '$1');
}

export function translateNounToKorean(noun: string): string | null {
  const pattern = new RegExp(`^(?:an? |the )?(?:job )?${noun}$`, 'i');
  return [...NOUNS].find(([, english]) => pattern.test(english))?.[0] ?? null;
}
