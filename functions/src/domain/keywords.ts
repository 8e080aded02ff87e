/** Word-level comparison of facts with each other and with the learner's lines. */
import { stem } from 'porter2';
import { createWordSet, isFiller } from '../../../contract/endOfTurnWords';
import { splitWords } from '../../../contract/text';
import { removeDatePhrases } from './datePhrases';

const STOP_WORDS = createWordSet(`
  a an the this that these those some any another other all one thing something anything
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

/** Words that a stemmer does not join. Learners often say "buy" where a fact has "bought". */
const BASE_FORMS = new Map(
  [
    ...`ate:eat became:become bought:buy broke:break came:come drank:drink fought:fight found:find
    gave:give goes:go grew:grow left:leave lost:lose made:make met:meet ran:run saw:see slept:sleep
    sold:sell took:take went:go won:win wrote:write children:child kid:child kids:child mom:mother
    mum:mother dad:father favourite:favorite two:2 three:3 four:4 five:5 six:6 seven:7 eight:8
    nine:9 ten:10`.matchAll(/(\w+):(\w+)/g),
  ].map(([, word, baseForm]) => [word, baseForm]),
);

const NEGATION =
  /\b(?:not(?! only| bad)|no longer|never|(?<!\b(?:can|couldn)')(?<=n')t|hates?|dislikes?|quits?|stop(?:s|ped)?|left|resigned|(?:has|have) no|can't stand)\b/;

const RELATIVES =
  'wife|husband|partner|(?:girl|boy)friend|sons?|daughters?|child(?:ren)?|kids?|baby|(?:grand)?(?:mother|father|parents?)|grandma|grandpa|mom|mum|dad|sisters?|brothers?|family|dogs?|cats?|puppy';
const ACQUAINTANCES =
  'friends?|boss|manager|leader|co-?workers?|colleagues?|neighbou?rs?|roommate|teacher|cousins?|aunt|uncle|niece|nephew';

export const RELATIVE = new RegExp(`\\b(?:${RELATIVES})\\b`, 'i');
export const OTHER_PERSON = new RegExp(
  `\\b(?:${RELATIVES}|${ACQUAINTANCES})\\b`,
  'i',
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

/** Returns the distinct stems of the content words in `text`, without its dates. */
export function extractKeywords(text: string): string[] {
  const stems = splitWords(removeDatePhrases(text).replaceAll('-', ' '))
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
