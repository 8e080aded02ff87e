/** The level rule: the share of English words, sentence length and the correction rate. */
import { isFiller } from '../../../contract/endOfTurnWords';
import { containsHangul, detectLineLanguage } from '../../../contract/language';
import { LEVELS, type Level } from '../../../contract/primitives';
import { splitWords } from '../../../contract/text';
import { removeRepetitions } from './fluentWords';
import { splitSentences } from './keywords';

/** A session with fewer learner words is no evidence. */
const MIN_WORD_COUNT = 30;

/** With this exponent, a share of 0.87 halves the fluency score. */
const ENGLISH_SHARE_EXPONENT = 5;

/**
 * Highest level first. The exponent, fluency and sentence length are set from the graded interviews
 * of the NICT JLE Corpus. It has no corrections of our kind, so the correction rates are estimates.
 */
const THRESHOLDS = [
  {
    level: 'advanced',
    minFluency: 5.5,
    minSentenceLength: 9,
    maxCorrectionRate: 0.35,
  },
  {
    level: 'intermediate',
    minFluency: 1.75,
    minSentenceLength: 7,
    maxCorrectionRate: 0.7,
  },
] as const;

export interface LevelState {
  level: Level;
  /** The result of the last session that was evidence. */
  lastSessionLevel: Level | null;
}

/** Drops Korean, fillers, false starts ("com company") and repetitions ("we go we go"). */
function countEnglishWords(sentence: string[]): number {
  const words = sentence.filter(
    word => /[a-z\d]/.test(word) && !isFiller(word),
  );
  const isFalseStart = (word: string, index: number): boolean =>
    word.length > 1 && Boolean(words[index + 1]?.startsWith(word));
  return removeRepetitions(
    words.filter((word, index) => !isFalseStart(word, index)),
  ).length;
}

function sumNumbers(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

/** Returns the level that one session shows, or null if the learner said too little. */
export function assessSessionLevel(
  learnerTexts: string[],
  correctionCount: number,
): Level | null {
  // English that the recognizer wrote in Hangul cannot be measured, and must not count as Korean.
  const sentences = learnerTexts
    .filter(
      text => !(containsHangul(text) && detectLineLanguage(text) === 'en'),
    )
    .flatMap(splitSentences)
    .map(splitWords);
  const words = sentences.flat();
  if (words.filter(word => !isFiller(word)).length < MIN_WORD_COUNT) {
    return null;
  }
  const lengths = sentences.map(countEnglishWords);
  const englishWordCount = sumNumbers(lengths);
  const englishShare = englishWordCount / words.length;
  // The mean is weighted by words, so that answering "Yes." does not halve it.
  const sentenceLength =
    sumNumbers(lengths.map(length => length ** 2)) /
    Math.max(1, englishWordCount);
  const correctionRate = correctionCount / learnerTexts.length;
  const fluency = sentenceLength * englishShare ** ENGLISH_SHARE_EXPONENT;
  const threshold = THRESHOLDS.find(
    ({ minFluency, minSentenceLength, maxCorrectionRate }) =>
      fluency >= minFluency &&
      sentenceLength >= minSentenceLength &&
      correctionRate <= maxCorrectionRate,
  );
  return threshold?.level ?? 'beginner';
}

/**
 * Two sessions in a row above the level move it to the lower of the two, and two below to the
 * higher. That is the median of the level and the two results.
 */
export function applySessionLevel(
  state: LevelState,
  sessionLevel: Level | null,
): LevelState {
  if (sessionLevel === null) {
    return state;
  }
  const [, median = state.level] = [
    state.level,
    state.lastSessionLevel ?? state.level,
    sessionLevel,
  ].toSorted((first, second) => LEVELS.indexOf(first) - LEVELS.indexOf(second));
  return { level: median, lastSessionLevel: sessionLevel };
}
