import { WEEKDAY } from '../../../../functions/src/domain/datePhrases';
import { PERSON } from '../../../../functions/src/domain/people';
import {
  createAlternation,
  INTENSIFIER,
  PHRASE_END,
} from '../english/wordClasses';
import type { CorrectionRule } from './rule';

const MOTION_VERB = createAlternation('go, goes, going, went, come, came');
const DESTINATION = createAlternation(`
  school, church, bed, the (?:office|gym|park|hospital|library|beach|airport), office, gym,
  Seoul, Busan, Jeju, Japan, China, America, Europe, Canada, Vietnam, Thailand`);
const AFTER_FEELING_VERB = `(?<=\\bI(?: am|'m| was| feel| felt| got)(?: ${INTENSIFIER})* )`;

export const PHRASE_RULES: CorrectionRule[] = [
  {
    reason: {
      en: 'Your own feeling ends in "-ed"',
      ko: '내가 느끼는 감정은 -ed로 말해요',
    },
    rewrites: [
      [
        `${AFTER_FEELING_VERB}(bor|excit|tir|confus|surpris|embarrass|disappoint|frustrat|exhaust|shock)ing(?! to (?:be|talk|listen|them|him|her|people|you)\\b)${PHRASE_END}`,
        '$1ed',
      ],
      [`${AFTER_FEELING_VERB}interesting(?= in )`, 'interested'],
      [`${AFTER_FEELING_VERB}stress(?:ful)?${PHRASE_END}`, 'stressed'],
    ],
  },
  {
    reason: {
      en: 'What causes a feeling ends in "-ing"',
      ko: '감정을 일으키는 대상은 -ing로 말해요',
    },
    rewrites: [
      [
        `(?<=^(?:the|this|my) (?:movie|book|class|meeting|game|job|trip) (?:is|was)(?: ${INTENSIFIER})* )(bor|excit|interest)ed$`,
        '$1ing',
      ],
    ],
  },
  {
    reason: {
      en: 'No linking word is needed here',
      ko: '여기에는 전치사가 필요 없어요',
    },
    rewrites: [
      [
        `(${MOTION_VERB}) to (home|there|here|abroad|shopping|hiking|camping|swimming|fishing)${PHRASE_END}`,
        '$1 $2',
      ],
      ['(discuss|discussed) about(?! \\d)', '$1'],
      [
        `(?<=\\b(?:I|to|will) )(marry|married) with(?= (?:him|her|my ${PERSON})\\b)`,
        '$1',
      ],
      [
        `(?<=\\b(?:I|will) )(call|called) to(?= my ${PERSON}${PHRASE_END})`,
        '$1',
      ],
    ],
  },
  {
    reason: {
      en: 'These words go together',
      ko: '이 표현에는 이 전치사가 어울려요',
    },
    rewrites: [
      [
        '(listen(?:s|ed|ing)?) (music|songs|podcasts?|the radio|k-?pop|jazz)',
        '$1 to $2',
      ],
      [`(${MOTION_VERB}) (${DESTINATION})${PHRASE_END}`, '$1 to $2'],
      [
        `(?<=\\b(?:I|we|am|I'm|was) )(wait(?:ed|ing)?) (my ${PERSON}|the (?:bus|train|subway)|him|them)`,
        '$1 for $2',
      ],
      [
        `(?<!\\b(?:check|come|came|move|sleep|slept|stay|look|be|get|got|it|due)\\w* )(?:in|at) (${WEEKDAY})${PHRASE_END}`,
        'on $1',
      ],
      ['(arrived?) to(?= (?:the|my|work|school)\\b)', '$1 at'],
      ['(depends?) (?:of|to)', '$1 on'],
      ['interested (?:about|on(?! \\w+day))', 'interested in'],
      [`married with(?= (?:him|her|my (?:wife|husband))$)`, 'married to'],
      [
        `since ((?:\\d+|two|three|four|five|six|ten) (?:year|month|week|day)s)$`,
        'for $1',
      ],
    ],
  },
  {
    reason: {
      en: 'English speakers say it this way',
      ko: '영어로는 이렇게 말하는 게 자연스러워요',
    },
    rewrites: [
      [
        '(?<=\\b(?:I|we) )very (like|love|enjoy|want|miss|hate)(d|ed)?',
        'really $1$2',
      ],
      [
        '(?<!\\b(?:no|any|some|many|one|few) )more (better|worse|easier|bigger|cheaper|faster|harder|happier)',
        '$1',
      ],
      ['more (tall|cheap|old|young|small|fast|short|long)(?= than|$)', '$1er'],
      ['(?<=^I )(like|love) very much (\\w+)$', '$1 $2 very much'],
      ['^I have (\\S+ years old)$', 'I am $1'],
      ['eat (medicine|pills)', 'take $1'],
      ['ate (medicine|pills)', 'took $1'],
      ['(?<=\\bha(?:ve|d) )(?:a )?promise(?= with )', 'plans'],
      ['hand ?phone', 'cell phone'],
      [`play (yoga|pilates|taekwondo)${PHRASE_END}`, 'do $1'],
    ],
  },
];
