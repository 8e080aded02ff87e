/** Replies to lines that state no fact: set phrases, short answers, feelings and stories. */
import nlp from 'compromise';
import { splitWords } from '../../../../contract/text';
import {
  capitalizeText,
  decapitalizeText,
  isNounPhrase,
} from '../english/grammar';
import { detectSentiment, type Sentiment } from '../english/sentiment';
import type { ReplyCandidates } from './conversation';

/** Patterns for a whole line, in lower case and without punctuation. */
const SET_PHRASES: [
  pattern: RegExp,
  reactions: string[],
  questions?: string[],
][] = [
  [
    /^(hi|hello|hey|good (morning|afternoon|evening))( there| again| doran)?$/,
    ['Hi there!', "Hello, it's good to hear you!"],
    ['How is your day going?', "What's new with you?"],
  ],
  [
    /\b(nice|glad|good) to (meet|see|talk to|hear) you\b/,
    ["Likewise, I'm glad you're here!"],
  ],
  [
    /^(\w+ )?(thanks|thank you)( \w+){0,3}$/,
    ["You're welcome!", 'Any time!', 'My pleasure!'],
  ],
  [
    /\bmy english is (\w+ )?(not|bad|poor|terrible)|\bnot (good at|speak) english|\benglish is (\w+ )?(hard|difficult)/,
    [
      "You're doing fine, and mistakes are welcome here.",
      'Take your time, I like listening to you.',
    ],
  ],
  [/^(i am )?(so )?sorry$/, ['No need to be sorry!', "That's all right!"]],
  [
    /\b(love|like|miss) you$|^you are (\w+ )?(nice|kind|funny|smart|sweet|great|good|cute)/,
    ["Aw, that's kind of you!", 'Thank you, I like talking with you!'],
  ],
  [
    /\b(let's|let us|want to|can we) talk about\b/,
    ["Sure, let's do that!", 'Good idea!'],
  ],
  [
    /^((yes|yeah|yep|yup|sure|of course|right|exactly) ?)+( (i|it) \w+)?$/,
    ['Ah, I see.', 'Oh, okay!', 'I thought so!', 'Got it!'],
  ],
  [
    /^((ok|okay|oh|ah|um|uh|huh|mm|hmm|mhm|i see|all right|alright|me too|wow|haha) ?)*$/,
    ['Okay!', 'All right!'],
  ],
  [
    /^(maybe|sometimes|a little|so[ -]so|kind of|it depends)$/,
    ['Fair enough.', 'I get that.'],
  ],
];

/** Answers after which the topic changes. */
const DECLINING_PATTERN =
  /^((no|nope|not really|not yet|never|nothing( special| much)?) ?)+( (i|it) \w+ not)?$|^(i )?(do not know|am not sure|not sure|have no idea|no idea)$|change the (topic|subject)|something else/;
const DECLINING_REACTIONS = [
  "That's okay.",
  'No problem.',
  'Fair enough.',
  "Okay, that's fine.",
];

const GRIEF_PATTERN =
  /\b(passed away|(?<!(phone|battery|laptop|car) )died|funeral|cancer|broke up|divorced?|surgery|in the hospital)\b/;

const REPLIES_BY_SENTIMENT: Record<Sentiment, ReplyCandidates> = {
  positive: {
    reactions: [
      "I'm glad to hear that!",
      'That sounds great!',
      'Oh, nice!',
      "That's lovely!",
      'Good to hear!',
    ],
    questions: [],
  },
  negative: {
    reactions: [
      'Oh, that sounds tough.',
      "I'm sorry to hear that.",
      "Oh no, that's not easy.",
      "That's no fun.",
    ],
    questions: [
      'Do you want to tell me more?',
      'What would help right now?',
      'Does that happen often?',
    ],
  },
  neutral: {
    reactions: [
      'Oh, I see.',
      'Ah, okay.',
      "That's interesting.",
      'Got it.',
      'Thanks for telling me.',
    ],
    questions: [],
  },
};

/** Questions about something that the learner did, by its verb. */
const STORY_QUESTIONS: [verbPattern: RegExp, questions: string[]][] = [
  [
    /\b(ate|drank|cooked|ordered|tried|had .*(breakfast|lunch|dinner))\b/,
    ['Was it good?', 'How did it taste?'],
  ],
  [
    /\b(bought|got a new)\b/,
    ['Are you happy with it?', 'How did you choose it?'],
  ],
  [/\b(met|called|talked)\b/, ['What did you talk about?']],
  [
    /\b(went|visited|watched|saw|played|read|joined|had an?)\b/,
    ['How was it?', 'Did you enjoy it?', 'What was it like?'],
  ],
  [/^/, ['What happened next?', 'What did you do after that?']],
];

function normalizeWords(text: string): string {
  return splitWords(text).join(' ');
}

export function isDecliningAnswer(text: string): boolean {
  return DECLINING_PATTERN.test(normalizeWords(text));
}

export function replyToSetPhrase(text: string): ReplyCandidates | null {
  const words = normalizeWords(text);
  if (GRIEF_PATTERN.test(words)) {
    return {
      reactions: ["Oh, I'm so sorry.", 'That must be really hard.'],
      questions: ['How are you holding up?', 'Do you want to talk about it?'],
    };
  }
  if (isDecliningAnswer(text)) {
    return { reactions: DECLINING_REACTIONS, questions: [] };
  }
  const [, reactions, questions = []] =
    SET_PHRASES.find(([pattern]) => pattern.test(words)) ?? [];
  return reactions ? { reactions, questions } : null;
}

/** `echoes` say `text` back. It is empty when that is not safe. */
export function replyToRemark(text: string, echoes: string[]): ReplyCandidates {
  const sentiment = detectSentiment(text);
  const { reactions, questions } = REPLIES_BY_SENTIMENT[sentiment];
  if (sentiment !== 'neutral') {
    return { reactions, questions };
  }
  if (isNounPhrase(text) && !/\b(?:my|our|your)\b/i.test(text)) {
    return {
      reactions: [
        `Ah, ${decapitalizeText(text)}!`,
        `${capitalizeText(text)}, I see.`,
      ],
      questions,
    };
  }
  const sentence = nlp(text);
  if (
    sentence.has('(i|we) #Adverb? #PastTense') &&
    !sentence.has('(#Negative|was|were|thought)')
  ) {
    const [, storyQuestions] = STORY_QUESTIONS.find(([pattern]) =>
      pattern.test(text),
    )!;
    return { reactions: [...echoes, ...reactions], questions: storyQuestions };
  }
  return { reactions, questions };
}
