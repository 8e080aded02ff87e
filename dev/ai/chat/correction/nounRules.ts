import { addIndefiniteArticle, pluralizeNoun } from '../english/grammar';
import {
  COUNT_NOUN,
  createAlternation,
  JOB,
  PHRASE_END,
} from '../english/wordClasses';
import type { CorrectionRule } from './rule';

const ADJECTIVE = `(?:very |really )?${createAlternation(`
  new, big, small, good, nice, great, bad, long, important, old, older, younger, cute, funny,
  interesting, beautiful, busy, hard, difficult, expensive, famous, English`)}`;
const NOUN_MODIFIER = createAlternation(`
  office, software, web, game, graphic, IT, trading, design, marketing, insurance, university,
  college, high school, math, police, tech, ${ADJECTIVE}`);
const PUBLIC_PLACE = createAlternation(`
  office, gym, airport, library, station, beach, supermarket, museum, dentist, pharmacy,
  department store, convenience store, movie theater, restaurant, cafe`);

function insertIndefiniteArticle(
  _match: string,
  prefix: string,
  phrase: string,
): string {
  return `${prefix} ${addIndefiniteArticle(phrase)}`;
}

function pluralizeLastWord(
  _match: string,
  prefix: string,
  noun: string,
): string {
  return `${prefix} ${pluralizeNoun(noun)}`;
}

export const NOUN_RULES: CorrectionRule[] = [
  {
    reason: {
      en: 'This noun sounds natural with "the"',
      ko: '이 명사 앞에는 the를 붙여요',
    },
    rewrites: [
      [
        `(to|at) (${PUBLIC_PLACE})(?<!from \\w+ to \\w+)${PHRASE_END}`,
        '$1 the $2',
      ],
      [
        `(?<=\\b(?:go|goes|went) )to (park|bank)(?! (?:in|on|at|by|near)\\b)${PHRASE_END}`,
        'to the $1',
      ],
      [`(takes?|took|missed) (bus|subway|train)${PHRASE_END}`, '$1 the $2'],
      [`in (morning|afternoon|evening)${PHRASE_END}`, 'in the $1'],
    ],
  },
  {
    reason: {
      en: 'One of something takes "a" or "an"',
      ko: '하나를 말할 때는 a나 an을 붙여요',
    },
    rewrites: [
      [
        `(ha(?:ve|s|d)|buy|bought|wants?|needs?|watch(?:ed)?|saw|got|made|read|prepar(?:e|ed|ing)(?: for)?) ((?:${ADJECTIVE} )?${COUNT_NOUN})(?<!ha(?:ve|s|d) plan(?= to))${PHRASE_END}`,
        insertIndefiniteArticle,
      ],
      [
        `(I am|I'm|I was|s?he is|s?he's|(?<=^my \\w+ )is|works? as) ((?:${NOUN_MODIFIER} )?(?:${JOB}|child|kid))(?<!manager|professor)${PHRASE_END}`,
        insertIndefiniteArticle,
      ],
      [
        `(?<=\\bwork(?:s|ed|ing)? )(at|in|for) ((?:${NOUN_MODIFIER} ){0,2}(?:company|bank|startup|factory|hospital|hotel))${PHRASE_END}`,
        insertIndefiniteArticle,
      ],
      [
        `(?<=^(?:it|today|he|she|this|that) )(is|was) (${ADJECTIVE} (?:day|place|person|city|${COUNT_NOUN}))${PHRASE_END}`,
        insertIndefiniteArticle,
      ],
      [
        `(takes?|took) (shower|walk|nap|taxi|break)${PHRASE_END}`,
        insertIndefiniteArticle,
      ],
    ],
  },
  {
    reason: {
      en: 'More than one takes the plural',
      ko: '여럿을 말할 때는 복수형을 써요',
    },
    rewrites: [
      [
        `(?<!\\b(?:an?|the|my|number|chapter|level|part|day) )(two|three|four|five|six|seven|eight|nine|ten|many|several|one of my|(?<= )[2-9]) (${COUNT_NOUN}|year|month|week|day|hour|kid|child)(?:${PHRASE_END}|(?= ago))`,
        pluralizeLastWord,
      ],
      [
        '(likes?|loves?) (dog|cat|movie|book|animal|flower)(?=$| very much)',
        pluralizeLastWord,
      ],
    ],
  },
  {
    reason: { en: 'This noun is not counted', ko: '셀 수 없는 명사예요' },
    rewrites: [
      [`many (work|money|homework|stress|information)${PHRASE_END}`, 'much $1'],
      [
        '(homework|information|advice|furniture|luggage|equipment|housework|children)s',
        '$1',
      ],
    ],
  },
];
