import { conjugateVerb } from '../english/grammar';
import {
  ACTION_VERB,
  createAlternation,
  INTENSIFIER,
  PAST_TIME,
  PERSON,
  PHRASE_END,
  STATE_VERB,
  TIME,
} from '../english/wordClasses';
import type { CorrectionRule } from './rule';

/** Returns the alternation `verbs` with each verb in `form`. */
function conjugateAlternation(
  verbs: string,
  form: 'PastTense' | 'PresentTense',
): string {
  return verbs.replace(/\w+/g, verb => conjugateVerb(verb)[form]);
}

const VERB = `(?:${ACTION_VERB}|${STATE_VERB})`;
const PAST_VERB = conjugateAlternation(VERB, 'PastTense');
const SINGULAR_VERB = conjugateAlternation(VERB, 'PresentTense');
const SINGULAR_ACTION_VERB = conjugateAlternation(ACTION_VERB, 'PresentTense');

const SINGULAR_SUBJECT = `(?:he|she|my (?:older |younger |little |best )?${PERSON})`;
const PLURAL_SUBJECT = `(?:we|they|my (?:${PERSON}s|parents|kids|${PERSON} and I))`;
const SUBJECT = `(?:I|${PLURAL_SUBJECT}|${SINGULAR_SUBJECT})`;
const CLAUSE_START = `^(?:${TIME},? )?`;
const ADVERB =
  '(?: (?:also|just|really|always|usually|often|never|sometimes|finally|only))?';

/** Any of these between a verb and a time may attach the time to something else. */
const TIME_SCOPE_BARRIER = createAlternation(`
  since, from, than, of, about, until, like, as, that, what, which, who, how, why, when, where, if,
  but, because, though, although, not, except, unlike, including, I, we, you, he, she, they, was, were,
  been, done, seen, gone, \\w+ed, ${PAST_VERB}, every, usually, now, today, tomorrow`);
const IN_SCOPE_WORDS = `(?: (?!${TIME_SCOPE_BARRIER}\\b)[^ ,]+)*`;

/** Matches `verb` as the main verb of a clause that starts or ends with a past time. */
function buildPastClausePattern(verb: string): string {
  const subject = `(?:${SUBJECT}|it|the weather)(?: also| just| finally)?`;
  const afterTime = `(?<=^${PAST_TIME},? ${subject} ?)`;
  const beforeTime = `(?<=^${subject} ?)(?=${verb}${IN_SCOPE_WORDS}(?<! (?:the|my|our|to|for|on|in|with|over|at)) ${PAST_TIME}(?:$| (?:with|at|in|and|for)\\b))`;
  return `(?:${afterTime}|${beforeTime})${verb}(?! (?:been|\\w+ed|${PAST_VERB})\\b)`;
}

const PAST_AUXILIARIES: Record<string, string> = {
  am: 'was',
  "'m": ' was',
  is: 'was',
  are: 'were',
  "don't": "didn't",
  "doesn't": "didn't",
  "can't": "couldn't",
};

/** Verbs that cannot be read as a noun or an adjective after "be". */
const UNAMBIGUOUS_VERB = createAlternation(`
  agree, disagree, want, need, think, know, have, go, eat, meet, buy, study, play, watch, enjoy,
  understand, feel, live(?= (?:in|with|alone|near)\\b), work(?= (?:at|in|for|as)\\b)`);

const FEELING = createAlternation(
  'tired, happy, sad, busy, hungry, sleepy, nervous, angry, sick, fine, ready, lonely',
);

export const VERB_RULES: CorrectionRule[] = [
  {
    reason: {
      en: 'One verb is enough here',
      ko: '여기서는 be동사 없이 말해요',
    },
    rewrites: [
      [
        `(?<=${CLAUSE_START})(I|we|they)(?: am|'m| are|'re) (${UNAMBIGUOUS_VERB})`,
        '$1 $2',
      ],
      [
        `(?<=${CLAUSE_START})I(?: am|'m) not (${UNAMBIGUOUS_VERB})`,
        "I don't $1",
      ],
      [
        `(?<=${CLAUSE_START}${SINGULAR_SUBJECT} )is (${UNAMBIGUOUS_VERB})`,
        (_, verb) => conjugateVerb(verb).PresentTense,
      ],
      [
        `(?<=${CLAUSE_START}${SUBJECT} )(?:was|were) (${UNAMBIGUOUS_VERB})`,
        (_, verb) => conjugateVerb(verb).PastTense,
      ],
      [
        `(?<=${CLAUSE_START}${SUBJECT} )(?:was|were) (went|ate|came|saw|took)`,
        '$1',
      ],
    ],
  },
  {
    reason: {
      en: 'It already happened, so use the past form',
      ko: '지난 일은 과거형으로 말해요',
    },
    rewrites: [
      [
        buildPastClausePattern(ACTION_VERB),
        verb => conjugateVerb(verb).PastTense,
      ],
      [
        buildPastClausePattern(SINGULAR_ACTION_VERB),
        verb => conjugateVerb(verb, 'PresentTense').PastTense,
      ],
      [
        buildPastClausePattern(
          `(?:${Object.keys(PAST_AUXILIARIES).join('|')})`,
        ),
        verb => PAST_AUXILIARIES[verb.toLowerCase()]!,
      ],
      [
        `(?<=${CLAUSE_START}${SUBJECT} ${PAST_VERB}(?: (?!${VERB} )\\S+)* and )(?:eat|go|meet|buy|see|take|have|come|(?:watch|drink|play)(?= (?!${TIME})))`,
        verb => conjugateVerb(verb).PastTense,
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
        (_, verb) => conjugateVerb(verb).PastTense,
      ],
      [
        '(take|make|come|give|write|drive|lose)d',
        (_, verb) => conjugateVerb(verb).PastTense,
      ],
    ],
  },
  {
    reason: {
      en: 'The second verb keeps its plain form',
      ko: '조동사 뒤에는 동사원형을 써요',
    },
    rewrites: [
      [
        `(?<=\\b${SUBJECT} )(didn't|did not|couldn't|can't|can|will) (${PAST_VERB})`,
        (_, auxiliary, verb) =>
          `${auxiliary} ${conjugateVerb(verb, 'PastTense').Infinitive}`,
      ],
      [
        `(?<=\\b${SUBJECT} )(doesn't|does not|can't|can|will) (${SINGULAR_VERB})`,
        (_, auxiliary, verb) =>
          `${auxiliary} ${conjugateVerb(verb, 'PresentTense').Infinitive}`,
      ],
      [
        `(?<=${CLAUSE_START}${SUBJECT} )(can|can't|must|should|will) to (${VERB})`,
        '$1 $2',
      ],
    ],
  },
  {
    reason: {
      en: 'The verb changes to match its subject',
      ko: '동사를 주어에 맞춰서 말해요',
    },
    rewrites: [
      [
        `(?<=${CLAUSE_START}(?:${SINGULAR_SUBJECT}|it)${ADVERB} )don't`,
        "doesn't",
      ],
      [
        `(?<=${CLAUSE_START}${SINGULAR_SUBJECT}${ADVERB} )${VERB}(?! (?:is|was)\\b)`,
        verb => conjugateVerb(verb).PresentTense,
      ],
      [`(?<=${CLAUSE_START}(?:I|${PLURAL_SUBJECT})${ADVERB} )doesn't`, "don't"],
      [
        `(?<=${CLAUSE_START}(?:I|we|they|my parents)${ADVERB} )${SINGULAR_VERB}`,
        verb => conjugateVerb(verb, 'PresentTense').Infinitive,
      ],
      [`(?<=${CLAUSE_START}(?:${PLURAL_SUBJECT}|people) )is`, 'are'],
      [`(?<=${CLAUSE_START}(?:${PLURAL_SUBJECT}|people) )was`, 'were'],
      ['(?<=^there )is(?= many )', 'are'],
      ['(?<=^there )was(?= many )', 'were'],
    ],
  },
  {
    reason: {
      en: 'This sentence needs a small helping verb',
      ko: '여기에는 be동사나 do가 필요해요',
    },
    rewrites: [
      [
        `(?<=${CLAUSE_START})I ((?:not )?(?:${INTENSIFIER} )?${FEELING})${PHRASE_END}`,
        "I'm $1",
      ],
      [
        `(?<=${CLAUSE_START})I ((?:go|work|study|walk|watch|eat|prepar|look)ing)`,
        "I'm $1",
      ],
      [`(?<=${CLAUSE_START})(I|we|they) not? (${VERB})`, "$1 don't $2"],
      ['^I born', 'I was born'],
    ],
  },
  {
    reason: {
      en: 'These two verbs join this way',
      ko: '두 동사는 이렇게 이어서 말해요',
    },
    rewrites: [
      [
        `(?<=${CLAUSE_START}${SUBJECT}${ADVERB}(?: don't)? )(wants?|wanted|needs?|decided) (go|eat|buy|meet|see|learn|speak|visit|make|take|get|be|have|improve|study|travel|lose)`,
        '$1 to $2',
      ],
      [
        `(enjoys?|enjoyed) to (${VERB}|read)`,
        (_, first, verb) => `${first} ${conjugateVerb(verb).Gerund}`,
      ],
      [
        '(?<=look(?:ing)? )forward to (go|meet|see|eat|visit)',
        (_, verb) => `forward to ${conjugateVerb(verb).Gerund}`,
      ],
      [
        `(?<=^I${ADVERB} )(like|love|enjoy) (go|eat|read|listen|sing|(?:watch|play)(?= \\w))`,
        (_, first, verb) => `${first} ${conjugateVerb(verb).Gerund}`,
      ],
    ],
  },
];
