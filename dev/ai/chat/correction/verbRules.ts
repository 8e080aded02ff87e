import { conjugateVerb } from '../english/grammar';
import {
  createAlternation,
  INTENSIFIER,
  PHRASE_END,
} from '../english/wordClasses';
import type { CorrectionRule } from './rule';
import {
  CLAUSE_START,
  OPTIONAL_ADVERB,
  PAST_VERB,
  PLURAL_SUBJECT,
  SINGULAR_SUBJECT,
  SINGULAR_VERB,
  SUBJECT,
  VERB,
} from './verbPatterns';

/** Verbs that cannot be read as a noun or an adjective after "be". */
const UNAMBIGUOUS_VERB = createAlternation(`
  agree, disagree, want, need, think, know, have, go, eat, meet, buy, study, play, watch, enjoy,
  understand, feel, live(?= (?:in|with|alone|near)\\b), work(?= (?:at|in|for|as)\\b)`);

const BEFORE_PLURAL = '(?= (?:many|two|three|four|five) (?:people|\\w+s)\\b)';

const FEELING = createAlternation(
  'tired, happy, sad, busy, hungry, sleepy, nervous, angry, sick, fine, ready, lonely',
);

/** These run before the tense rules, which need the main verb next to its subject. */
export const COPULA_RULES: CorrectionRule[] = [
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
];

export const VERB_RULES: CorrectionRule[] = [
  {
    reason: {
      en: 'The second verb keeps its plain form',
      ko: '조동사 뒤에는 동사원형을 써요',
    },
    rewrites: [
      [
        `(?<=\\b${SUBJECT} )(didn't|did not|couldn't|can't|can|will) (?!found)(${PAST_VERB})`,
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
        `(?<=${CLAUSE_START}(?:${SINGULAR_SUBJECT}|it)${OPTIONAL_ADVERB} )don't`,
        "doesn't",
      ],
      [
        `(?<=${CLAUSE_START}${SINGULAR_SUBJECT}${OPTIONAL_ADVERB} )${VERB}(?! (?:is|was|takes|took)\\b)`,
        verb => conjugateVerb(verb).PresentTense,
      ],
      [
        `(?<=${CLAUSE_START}(?:I|${PLURAL_SUBJECT})${OPTIONAL_ADVERB} )doesn't`,
        "don't",
      ],
      [
        `(?<=${CLAUSE_START}(?:I|we|they|my parents)${OPTIONAL_ADVERB} )${SINGULAR_VERB}`,
        verb => conjugateVerb(verb, 'PresentTense').Infinitive,
      ],
      [`(?<=${CLAUSE_START}I )(?:is|are)`, 'am'],
      [`(?<=${CLAUSE_START}${SINGULAR_SUBJECT} )are`, 'is'],
      [
        `(?<=${CLAUSE_START}it )(make|take|look|feel|taste|sound|help|rain)`,
        '$1s',
      ],
      [`(?<=${CLAUSE_START}(?:${PLURAL_SUBJECT}|people) )is`, 'are'],
      [`(?<=${CLAUSE_START}(?:${PLURAL_SUBJECT}|people) )was`, 'were'],
      [`(?<=^there )is${BEFORE_PLURAL}`, 'are'],
      [`(?<=^there )was${BEFORE_PLURAL}`, 'were'],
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
        `(?<=${CLAUSE_START}${SUBJECT}${OPTIONAL_ADVERB}(?: don't)? )(wants?|wanted|needs?|decided) (go|eat|buy|meet|see|learn|speak|visit|make|take|get|be|have|improve|study|travel|lose)`,
        '$1 to $2',
      ],
      [
        `(enjoys?|enjoyed) to (${VERB}|read)`,
        (_, first, verb) => `${first} ${conjugateVerb(verb).Gerund}`,
      ],
      [
        '(?<=^my hobby is )(?:go|listen|read|watch|play|sing|cook|take|ride)',
        verb => conjugateVerb(verb).Gerund,
      ],
      [
        '(?<=look(?:ing)? )forward to (go|meet|see|eat|visit)',
        (_, verb) => `forward to ${conjugateVerb(verb).Gerund}`,
      ],
      [
        `(?<=^I${OPTIONAL_ADVERB} )(like|love|enjoy) (go|eat|read|listen|sing|(?:watch|play)(?= (?:the|TV|movies?|dramas?|games?|soccer|tennis|golf|piano|\\w+ball)\\b))`,
        (_, first, verb) => `${first} ${conjugateVerb(verb).Gerund}`,
      ],
    ],
  },
];
