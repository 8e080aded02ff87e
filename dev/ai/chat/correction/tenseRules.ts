import { conjugateVerb } from '../english/grammar';
import {
  ACTION_VERB,
  createAlternation,
  PAST_TIME,
  PHRASE_END,
} from '../english/wordClasses';
import type { CorrectionRule } from './rule';
import {
  CLAUSE_START,
  conjugateAlternation,
  PAST_VERB,
  SUBJECT,
  VERB,
} from './verbPatterns';

const PAST_FORMS: Record<string, string> = {
  am: 'was',
  "'m": ' was',
  is: 'was',
  are: 'were',
  "don't": "didn't",
  "doesn't": "didn't",
  "can't": "couldn't",
};

const PARTICIPLES: Record<string, string> = {
  went: 'been',
  ate: 'eaten',
  saw: 'seen',
  took: 'taken',
  did: 'done',
  wrote: 'written',
};

/** Any of these between a verb and a time may attach the time to something else. */
const TIME_SCOPE_BARRIER = createAlternation(`
  since, from, than, of, about, until, after, before, like, as, that, what, which, who, how, why,
  when, where, if, but, because, though, although, except, unlike, including, regarding, I, we, you,
  he, she, they, it \\w+, was, were, \\w+(?<!tir|bor| b| r)ed, ${PAST_VERB}, every, usually, now, today,
  tomorrow, due, sorry, glad`);
const IN_SCOPE_WORDS = `(?: (?!${TIME_SCOPE_BARRIER}\\b)[^ ,]+)*`;

/** Matches `verb` as the main verb of a clause that starts or ends with a past time. */
function buildPastClausePattern(verb: string): string {
  const subject = `(?:${SUBJECT}|it|the weather|(?:my|our) (?:team|family|company))(?: also| just| finally)?`;
  const finalTime = `(?<! (?:the|my|our|to|for|on|in|with|over|at)),? ${PAST_TIME}(?:$| (?:with|at|in|and|for|by)\\b)`;
  const afterTime = `(?<=^${PAST_TIME},? ${subject} ?)`;
  const beforeTime = `(?<=^${subject} ?)(?=${verb}(?: it)?${IN_SCOPE_WORDS}${finalTime})`;
  const participle = `(?:gone|\\w+ed|${Object.values(PARTICIPLES).join('|')}|${PAST_VERB})`;
  return `(?:${afterTime}|${beforeTime})(?!ha(?:ve|s) (?:not |never )?${participle}\\b)${verb}`;
}

function convertToPastTense(verb: string): string {
  return conjugateVerb(verb).PastTense;
}

export const TENSE_RULES: CorrectionRule[] = [
  {
    reason: {
      en: 'It already happened, so use the past form',
      ko: '지난 일은 과거형으로 말해요',
    },
    rewrites: [
      [
        buildPastClausePattern(`(?!do not (?!${ACTION_VERB}))${ACTION_VERB}`),
        convertToPastTense,
      ],
      [
        buildPastClausePattern(
          conjugateAlternation(ACTION_VERB, 'PresentTense'),
        ),
        verb => conjugateVerb(verb, 'PresentTense').PastTense,
      ],
      [
        buildPastClausePattern(
          `(?:am|'m|is|are|(?:don|doesn|can)'t(?= ${ACTION_VERB}\\b))`,
        ),
        verb => PAST_FORMS[verb.toLowerCase()]!,
      ],
      [
        '(?<=^this morning,? I )(?:wake|eat|drink|miss|forget|buy)',
        convertToPastTense,
      ],
      // The second verb of "I met a friend and eat pizza".
      [
        `(?<=${CLAUSE_START}${SUBJECT} ${PAST_VERB}(?: (?!${VERB} |not |to (?!the |an? |my ))\\S+)* and )(?:eat|go|meet|buy|see|take|have|come|(?:watch|drink|play)(?!${PHRASE_END}))`,
        convertToPastTense,
      ],
      [
        `(?<=^${PAST_TIME},? ${SUBJECT} went to (?!${VERB} |relax )\\w+ and )(?:eat|meet|buy|see|watch|drink|play)`,
        convertToPastTense,
      ],
    ],
  },
  {
    reason: {
      en: 'This verb has its own past form',
      ko: '이 동사는 과거형이 따로 있어요',
    },
    rewrites: [
      [
        '(go|eat|buy|meet|drink|sleep|think|teach|catch|bring|feel|spend|speak)ed',
        (_, verb) => convertToPastTense(verb),
      ],
      [
        '(take|make|come|give|write|drive|lose)d',
        (_, verb) => convertToPastTense(verb),
      ],
    ],
  },
  {
    reason: {
      en: 'After "have", this verb changes',
      ko: 'have 뒤에는 과거분사를 써요',
    },
    rewrites: [
      [
        `(?<=^${SUBJECT}(?: have| has|'ve)(?: never| already)? )(?:${Object.keys(PARTICIPLES).join('|')})`,
        verb => PARTICIPLES[verb.toLowerCase()]!,
      ],
    ],
  },
];
