import { diffArrays } from 'diff';
import { splitWords } from '../../../contract/text';

export type OverlapKind = 'noise' | 'backchannel' | 'echo' | 'interruption';

/** Hums in any spelling: "mm", "hmm", "mhm", "uh", "huh", "um", "oh", "ah", "aha". */
const HUM_PATTERN = /^(?:[mh]+|h?u+[hm]+|o+h*|a+h+a?|e+r+m*)$/;
const BACKCHANNEL_WORDS = new Set(
  'yeah yea yep yup yes ok okay right sure wow cool nice hi hey hello 네 예 응 음 어 아 오'.split(
    ' ',
  ),
);
const BACKCHANNEL_PHRASE_PATTERN = /\b(?:i see|all right|got it|thank you)\b/g;
/** A recognizer writes a hum as some short word, so one such word alone stops a reply only if listed. */
const SHORT_WORD_PATTERN = /^[a-z]{1,4}$/;
const SHORT_INTERRUPTIONS = new Set([
  'no',
  'nope',
  'not',
  'wait',
  'stop',
  'what',
  'why',
  'bye',
]);

/** Learners reuse the companion's words, but they turn "you" into one of these. */
const FIRST_PERSON_WORDS = new Set(['i', "i'm", 'me', 'my', 'we']);
/** The recognizer garbles some words of an echo. */
const MIN_ECHO_WORD_SHARE = 0.75;
/** Fewer shared words may be an early answer, such as "green tea" to "Coffee or green tea?". */
const MIN_ECHO_WORD_COUNT = 3;

function isBackchannel(words: string[]): boolean {
  const remainder = words.join(' ').replace(BACKCHANNEL_PHRASE_PATTERN, '');
  return splitWords(remainder.replaceAll('-', ' ')).every(
    word => HUM_PATTERN.test(word) || BACKCHANNEL_WORDS.has(word),
  );
}

function isMisheardHum(words: string[], replyWords: string[]): boolean {
  const text = words.join(' ');
  return (
    SHORT_WORD_PATTERN.test(text) &&
    !SHORT_INTERRUPTIONS.has(text) &&
    !replyWords.includes(text)
  );
}

function isEcho(words: string[], replyWords: string[]): boolean {
  const newWords = words.filter(word => !replyWords.includes(word));
  if (newWords.some(word => FIRST_PERSON_WORDS.has(word))) {
    return false;
  }
  const sharedWordCount = diffArrays(replyWords, words)
    .filter(change => !change.added && !change.removed)
    .reduce((total, change) => total + change.count, 0);
  const isReplyPrefix = words.length > 1 && words[0] === replyWords[0];
  return (
    sharedWordCount / words.length >= MIN_ECHO_WORD_SHARE &&
    (sharedWordCount >= MIN_ECHO_WORD_COUNT || isReplyPrefix)
  );
}

function classifyWords(words: string[], replyText: string): OverlapKind {
  if (words.length === 0) {
    return 'noise';
  }
  const replyWords = splitWords(replyText);
  if (isBackchannel(words) || isMisheardHum(words, replyWords)) {
    return 'backchannel';
  }
  return isEcho(words, replyWords) ? 'echo' : 'interruption';
}

/** Classifies the `text` that the microphone picked up while `replyText` was playing. */
export function classifyOverlap(
  text: string,
  replyText: string,
  isFinal: boolean,
): OverlapKind {
  const words = splitWords(text);
  const kind = classifyWords(words, replyText);
  // A segment of ongoing speech may end inside its last word, so that word decides nothing.
  return isFinal || kind === 'backchannel'
    ? kind
    : classifyWords(words.slice(0, -1), replyText);
}
