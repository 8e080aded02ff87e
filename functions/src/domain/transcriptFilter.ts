/** Removes announcements, and what recognizers invent for noise: captions, their hint and loops. */
import { MAX_LINE_LENGTH } from '../../../contract/limits';
import { normalizeText, splitWords } from '../../../contract/text';
import { isAnnouncement } from './announcement';

export interface FilteredTranscript {
  /** Empty for noise and for unintelligible speech. */
  text: string;
  /** True if the speech was recognized as neither English nor Korean. */
  isUnintelligible: boolean;
}

const SOUND_ANNOTATION =
  /\[[^[\]]*\]|\([^()]*\)|(?<!\S)\*[^*]+\*|<\|[^|]*\|>|[♪♫]/g;

/** Whole sentences from the video subtitles on which recognizers were trained. */
const STOCK_CAPTIONS = [
  /^(thank you|thanks)( all| so much| very much)? for watching( (this|my) video| (and|please) .*)?$/,
  /^(please |don't forget to )+(like (and )?)?subscribe\b/,
  /^(like and subscribe|subscribe to (my|our|the) channel)$/,
  /^(i'll )?see you in the next video$/,
  /^(subtitles|subs|captions|captioning|transcription|transcribed) by /,
  /^(\S+ ){0,2}시청 ?해 ?주셔서 (정말 )?(감사합니다|고맙습니다)$/,
  /^(구독.*좋아요|좋아요.*구독).*(부탁|눌러)/,
  /^다음 영상에서 (만나요|뵙겠습니다)$/,
  /^ご視聴ありがとうございま(す|した)$/,
  /^(mbc|kbs|sbs|ytn) 뉴스 \S+입니다$/,
];

/** Fewer words of the hint, such as "and, uh, it don't", are ordinary learner speech. */
const MIN_HINT_ECHO_WORD_COUNT = 5;
const MIN_HINT_ECHO_SHARE = 0.75;

/** People repeat themselves a few times. A decoder loop runs longer than both of these. */
const MIN_LOOP_REPEAT_COUNT = 3;
const MIN_LOOP_WORD_COUNT = 10;
const MAX_LOOP_PHRASE_WORD_COUNT = 20;
const LOOP_WITHIN_WORD = /([^\s\d]{1,8}?)\1{9,}/gu;

function isStockCaption(sentence: string): boolean {
  const words = splitWords(sentence).join(' ');
  return STOCK_CAPTIONS.some(pattern => pattern.test(words));
}

function listBigrams(words: string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]} ${word}`);
}

function isHintEcho(sentence: string, hint: string): boolean {
  const words = splitWords(sentence);
  const hintBigrams = listBigrams(splitWords(hint));
  const bigrams = listBigrams(words);
  const sharedBigrams = bigrams.filter(bigram => hintBigrams.includes(bigram));
  return (
    words.length >= MIN_HINT_ECHO_WORD_COUNT &&
    sharedBigrams.length >= bigrams.length * MIN_HINT_ECHO_SHARE
  );
}

/** Returns the index range of the redundant copies of a loop that starts at `startIndex`. */
function findLoopCopies(
  words: string[],
  startIndex: number,
): [number, number] | null {
  for (let period = 1; period <= MAX_LOOP_PHRASE_WORD_COUNT; period++) {
    let endIndex = startIndex + period;
    while (
      endIndex < words.length &&
      words[endIndex] === words[endIndex - period]
    ) {
      endIndex++;
    }
    const minWordCount = Math.max(
      MIN_LOOP_WORD_COUNT,
      MIN_LOOP_REPEAT_COUNT * period,
    );
    if (endIndex - startIndex >= minWordCount) {
      return [startIndex + period, endIndex];
    }
  }
  return null;
}

function collapseLoops(text: string): string {
  const tokens = text.replace(LOOP_WITHIN_WORD, '$1').split(' ');
  const words = tokens.map(token => splitWords(token).join(' '));
  const keptTokens: string[] = [];
  let index = 0;
  while (index < tokens.length) {
    const [keptEndIndex, nextIndex] = findLoopCopies(words, index) ?? [
      index + 1,
      index + 1,
    ];
    keptTokens.push(...tokens.slice(index, keptEndIndex));
    index = nextIndex;
  }
  return keptTokens.join(' ');
}

function isMostlyForeignScript(text: string): boolean {
  const letters = text.match(/\p{L}/gu) ?? [];
  const knownLetters = text.match(/[\p{sc=Latin}\p{sc=Hangul}]/gu) ?? [];
  return knownLetters.length * 2 < letters.length;
}

/** `hint` is the prompt that the recognizer was given. */
export function filterTranscript(
  rawText: string,
  hint: string,
): FilteredTranscript {
  const sentences = normalizeText(rawText.replace(SOUND_ANNOTATION, ' '))
    .slice(0, MAX_LINE_LENGTH)
    .split(/(?<=[.!?]) /)
    .filter(sentence => !isHintEcho(sentence, hint))
    .filter(sentence => !isAnnouncement(sentence))
    .filter(sentence => !isStockCaption(collapseLoops(sentence)));
  const text = collapseLoops(sentences.join(' '));
  const isUnintelligible = isMostlyForeignScript(text);
  const isSpeech = !isUnintelligible && splitWords(text).length > 0;
  return { text: isSpeech ? text : '', isUnintelligible };
}
