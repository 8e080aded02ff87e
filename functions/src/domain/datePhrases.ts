/**
 * Finds the words for a day in a sentence. chrono only resolves them: on free text it also reads
 * "I sat", "a second interview" and "for three days" as dates.
 */
import { normalizeText } from '../../../contract/text';
import { DIGIT_WORD } from './numberWords';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAYS =
  'monday tuesday wednesday thursday friday saturday sunday'.split(' ');

const MONTH = `(?:${MONTHS.join('|')}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)`;
export const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const ORDINAL_WORD = `(?:(?:twenty|thirty)[ -])?(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|\\w+teen|twentie|thirtie)th)`;
const DAY = `(?:the )?(?:\\d{1,2}(?:st|nd|rd|th)?|${ORDINAL_WORD})`;
const YEAR = '(?:,? 20\\d\\d)';
const DURATION = `(?:\\d{1,3}|a|a few|a couple of|${DIGIT_WORD}|ten) (?:day|week|month)s?`;
const MODIFIER = '(?:this|next|last)';
const PART_OF_DAY = '(?:morning|afternoon|evening|night)';

const PHRASES = [
  `(?:the week(?:end)? of )?(?:${DAY} (?:of )?${MONTH}|${MONTH} ${DAY})${YEAR}?`,
  `(?:(?:the )?day after )?tomorrow|today|tonight|yesterday|this ${PART_OF_DAY}`,
  `${WEEKDAY} (?:of )?${MODIFIER} week`,
  `(?<!every )(?:${MODIFIER} (?:week,? (?:on )?)?)?${WEEKDAY}`,
  `${MODIFIER} (?:weekend|week|month|year)|the weekend`,
  `(?:in|after) ${DURATION}|${DURATION} (?:later|ago|from now)`,
  `(?:in|to|this|next) ${MONTH}${YEAR}?|in 20\\d\\d`,
  '(?<=(?:on|by|to) )the \\d{1,2}(?:st|nd|rd|th)(?! floor)',
  `(?<=(?:on|by|to) )the ${ORDINAL_WORD}(?! ?\\w)`,
];

const DATE_PHRASE = new RegExp(
  `\\b(?:(?:on|by|for|to|until|from) )?(${PHRASES.join('|')})(?: ${PART_OF_DAY})?(?:['’]s)?\\b`,
  'gi',
);

export const MONTH_NAME = new RegExp(`\\b${MONTH}\\b`, 'i');

const KOREAN_DATE_WORDS: [RegExp, string][] = [
  // Left undated, because 다다음 주 (the week after next) contains 다음 주 (next week).
  [/다다음 ?[주달]( ?.요일)?/g, ''],
  [/내일 ?모레|모레/g, 'the day after tomorrow'],
  [/내일/g, 'tomorrow'],
  [/오늘/g, 'today'],
  [/다음 ?주 ?주?말/g, 'next weekend'],
  [/(이번 ?)?주말/g, 'this weekend'],
  [/(다음|담) ?주/g, 'next week'],
  [/이번 ?주/g, 'this week'],
  [/다음 ?달/g, 'next month'],
  [/내년/g, 'next year'],
  ...WEEKDAYS.map((weekday, index): [RegExp, string] => [
    new RegExp(`${'월화수목금토일'[index]}요일`, 'g'),
    weekday,
  ]),
  ...MONTHS.map((month, index): [RegExp, string] => [
    new RegExp(`(?<!\\d)${index + 1}월 ?(\\d{1,2})일`, 'g'),
    `$1 ${month}`,
  ]),
  ...MONTHS.map((month, index): [RegExp, string] => [
    new RegExp(`(?<!\\d)${index + 1}월`, 'g'),
    `in ${month}`,
  ]),
  [/(\d+)일 ?[후뒤]/g, 'in $1 days'],
  [/(\d+)주 ?[후뒤]/g, 'in $1 weeks'],
  [/(\d+)일(?:에|날)/g, 'on the $1th'],
];

/** Returns the English and Korean date phrases of `text` in order, in lower-case English. */
export function findDatePhrases(text: string): string[] {
  const translatedText = KOREAN_DATE_WORDS.reduce(
    (result, [pattern, english]) => result.replace(pattern, ` ${english} `),
    normalizeText(text),
  );
  return [...normalizeText(translatedText).matchAll(DATE_PHRASE)].map(
    ([, phrase = '']) => phrase.toLowerCase(),
  );
}

/** Replaces each English date phrase together with its preposition. `null` keeps a phrase. */
export function replaceDatePhrases(
  text: string,
  getReplacement: (phrase: string) => string | null,
): string {
  return normalizeText(
    text.replace(
      DATE_PHRASE,
      (match, phrase: string) => getReplacement(phrase.toLowerCase()) ?? match,
    ),
  );
}

export function removeDatePhrases(text: string): string {
  return replaceDatePhrases(text, () => '');
}
