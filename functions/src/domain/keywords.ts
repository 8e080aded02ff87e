/** Word-level comparison of facts with each other and with the learner's lines. */
import { stem } from 'porter2';
import { createWordSet, isFiller } from '../../../contract/endOfTurnWords';
import { splitWords } from '../../../contract/text';
import { removeDatePhrases } from './datePhrases';
import { convertNumberWords } from './numberWords';

const STOP_WORDS = createWordSet(`
  a an the this that these those some any another other all 1 thing something anything
  i me my mine myself we us our you your he him his she her it its they them their learner user
  am is are was were be been being have has had having do does did doing done get gets got getting
  will would can cannot could should must may might gonna wanna let
  and or but so because if when while as than then also too there here
  what which who where why how
  of to in on at for from with about by into up out off over after before
  not no never longer anymore now currently recently lately still just only really very quite
  much many lot more most often usually sometimes always every again soon new these days day time
  yes yeah ok okay oh please actually maybe sorry thank thanks
  say says said tell told talk talked talking think thinks know feel feels feeling
`);

/**
 * Each group is a word, then the irregular forms and synonyms that a stemmer does not join to it.
 * Learners say "buy" and "test" where a model writes "bought" and "exam".
 */
const BASE_FORMS = new Map(
  `become became, begin began, break broke broken, build built, buy bought, catch caught, come came,
  drink drank, drive drove, eat ate eaten, fall fell, fight fought, find found, fly flew,
  forget forgot, give gave, go goes went gone, grow grew, leave left, lose lost, make made, meet met,
  pay paid, ride rode, run ran, see saw seen, sell sold, sing sang, sleep slept, spend spent,
  swim swam, take took taken, teach taught teacher, win won, write wrote,
  child children kid kids, colleague coworker coworkers, dog puppy, exam test tests, father dad,
  favorite favourite, mother mom mum, movie film films, trip travel traveling traveled`
    .split(/,\s+/)
    .map(group => group.split(' '))
    .flatMap(([baseForm, ...variants]) =>
      variants.map(variant => [variant, baseForm] as const),
    ),
);

/** "Can't wait", "never miss" and "bus stop" negate nothing. "I no like" is a learner's "don't". */
const NEGATION =
  /\b(?:not(?! only| bad)|no longer|never(?! miss)|(?:\w+n't|cannot)(?! wait| live without| stop)|hates?|dislikes?|avoids?|quits?|(?<!bus )stop(?:s|ped)?|left|resigned|(?:i|has|have) no)\b/;

/** A fact may add these to the learner's words: "I'm Jiho" gives "Name is Jiho". */
export const CONNECTING_KEYWORDS = extractKeywords(
  'name called live work job employed own like love enjoy prefer interested want plan go try use play year old',
);

/** Lower-case words without fillers or punctuation, separated by single spaces. */
export function toPlainWords(text: string): string {
  return splitWords(text)
    .filter(word => !isFiller(word))
    .join(' ');
}

export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.?!])(?<!\.\.|\b(?:Mrs?|Ms|Dr)\.)\s+/);
}

/** Returns '' if `text` has no question. */
export function findLastQuestion(text: string): string {
  return (
    splitSentences(text).findLast(sentence => sentence.endsWith('?')) ?? ''
  );
}

/** Returns the distinct stems of the content words in `text`, without its dates. */
export function extractKeywords(text: string): string[] {
  const stems = splitWords(
    convertNumberWords(removeDatePhrases(text)).replaceAll('-', ' '),
  )
    .filter(word => !word.endsWith("n't"))
    // Drops a possessive, a contracted verb or a Korean particle: "Mina's", "I'm", "meeting이".
    .map(word => word.replace(/'.*|(?<=[a-z])\p{Script=Hangul}+$/u, ''))
    .filter(word => !STOP_WORDS.has(word) && !isFiller(word))
    .map(word => stem(BASE_FORMS.get(word) ?? word));
  return [...new Set(stems)];
}

export function isNegated(text: string): boolean {
  return NEGATION.test(toPlainWords(text));
}

export function countSharedItems(
  first: readonly string[],
  second: readonly string[],
): number {
  return first.filter(item => second.includes(item)).length;
}

/** False for an empty `subset`. */
export function isSubset(
  subset: readonly string[],
  superset: readonly string[],
): boolean {
  return (
    subset.length > 0 && countSharedItems(subset, superset) === subset.length
  );
}
