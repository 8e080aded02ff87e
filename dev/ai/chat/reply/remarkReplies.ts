/** Replies to lines that state no fact: feelings, stories and other remarks. */
import nlp from 'compromise';
import { removeDatePhrases } from '../../../../functions/src/domain/datePhrases';
import { detectSentiment, type Sentiment } from '../english/sentiment';
import { compileWordPattern, INTENSIFIER } from '../english/wordClasses';
import {
  findReply,
  type ReplyCandidates,
  type ReplyRule,
} from './conversation';

/** Matches "I am so tired" and a bare "Tired". */
function compileFeelingPattern(feelings: string): RegExp {
  return compileWordPattern(
    `(?:^|I (?:am|feel|was|felt|am feeling) )(?:(?:${INTENSIFIER}|just|still) )*(?:${feelings})`,
  );
}

const FEELING_RULES: ReplyRule[] = [
  [
    /^(?:I am )?(?:just )?(?:(?:walking|driving|going) home|on (?:my way|the (?:bus|subway|train)))/i,
    ["Then I'll keep you company!"],
    ['How long does it take to get there?'],
  ],
  [
    compileFeelingPattern('tired|exhausted|sleepy'),
    ['You deserve a good rest.', 'That sounds like a long day.'],
    ['What made you so tired?', 'Can you get some rest soon?'],
  ],
  [
    compileFeelingPattern('nervous|anxious|worried|scared'),
    ["It's okay to feel that way.", 'That shows how much you care.'],
    ['What worries you most?', 'What helps you calm down?'],
  ],
  [
    compileFeelingPattern('busy|stressed'),
    ['That sounds like a lot to handle.', 'I hope things calm down soon.'],
    ["What's taking most of your time?", 'When can you take a break?'],
  ],
  [
    compileFeelingPattern(
      'sad|lonely|depressed|upset|angry|frustrated|annoyed',
    ),
    ["I'm sorry you feel that way.", "I'm here to listen."],
    ['What happened?', 'What would help right now?'],
  ],
  [
    compileFeelingPattern('hungry|starving'),
    ['Then you need something tasty!'],
    ['What do you feel like eating?'],
  ],
  [
    compileFeelingPattern('bored'),
    ["Then I'm glad we're talking!"],
    ['What would you rather be doing?'],
  ],
  [
    compileFeelingPattern('happy|excited|proud'),
    ['I love hearing that!', 'That makes me happy too!'],
    ["What's the best part?", 'What put you in a good mood?'],
  ],
  [
    /\bI (?:(?:am|feel) (?:\w+ )?(?<!not )sick|(?:have|caught|got) an? (?:cold|fever|\w+ache)\b)/i,
    ['Oh no, I hope you feel better soon.'],
    ['When did it start?', 'Can you get some rest soon?'],
  ],
];

const REPLIES_BY_SENTIMENT: Record<Sentiment, ReplyCandidates> = {
  positive: {
    reactions: ["I'm glad to hear that!", 'That sounds great!', 'Oh, nice!'],
    questions: [],
  },
  negative: {
    reactions: [
      'Oh, that sounds tough.',
      "I'm sorry to hear that.",
      "Oh no, that's no fun.",
    ],
    questions: [
      'How are you feeling now?',
      'Does that happen often?',
      'How do you deal with that?',
      'What would make it better?',
    ],
  },
  neutral: {
    reactions: ['Oh, I see.', 'Ah, okay.', 'Got it.', 'Thanks for telling me.'],
    questions: [],
  },
};

/** Questions about something that the learner did, by its verb. */
const STORY_RULES: ReplyRule[] = [
  [/\b(doctor|dentist|hospital)\b/, [], ['Is everything okay now?']],
  [
    /\b(ate|drank|cooked|ordered|had .*(breakfast|lunch|dinner))\b/,
    ['That sounds tasty!'],
    ['Was it good?', 'How did it taste?'],
  ],
  [
    /\b(bought|got a new)\b/,
    ['Oh, nice!'],
    ['Are you happy with it?', 'How did you choose it?'],
  ],
  [/\b(met|called|talked)\b/, ['Oh, nice!'], ['What did you talk about?']],
  [
    /\b(went|visited|watched|saw|played|read|joined|had an?)\b/,
    [],
    ['How was it?', 'Did you enjoy it?', 'What was it like?'],
  ],
  [/./, [], ['What happened next?', 'What did you do after that?']],
];

const FIRST_PERSON_PREDICATES = [
  '(#Verb && !go && !went) (a|an|the|my) #Adjective? #Noun+',
  '(go|went|walked|drove) to (a|the|my) #Adjective? #Noun+',
  '(go|went) to #ProperNoun+',
  '(go|went) #Gerund',
  '(eat|ate|drink|drank|cook|cooked|play|played|study|studied) #Noun',
  '(listen|listened) to (music|#Plural)',
  '(read|watch|watched|make|made|collect|grow) #Plural',
  'have never? been to #ProperNoun+',
];
const THIRD_PERSON_PREDICATES = [
  'is #Gerund (a|an|the) #Adjective? #Noun+',
  '(is|was|has|had) (a|an) #Adjective? #Noun+',
  '(lives|works|studies) in #ProperNoun+',
  '(takes|took) (about|almost)? #Value (hours|minutes|days)',
];
const ADJUNCTS = [
  '',
  ' (with|on|in|at) (the|my) #Noun',
  ' (for|after|before) (breakfast|lunch|dinner|work)',
];

/** A remark of any other form may hold a mistake that no rule knows, so it is not said back. */
const WELL_FORMED_TEMPLATES = [
  ...FIRST_PERSON_PREDICATES.map(predicate => `(i|we) #Adverb? ${predicate}`),
  ...THIRD_PERSON_PREDICATES.map(predicate => `my #Singular ${predicate}`),
].flatMap(clause => ADJUNCTS.map(adjunct => `^${clause}${adjunct}$`));

/** `echoes` say `text` back. It is empty when that is not safe. */
export function replyToRemark(text: string, echoes: string[]): ReplyCandidates {
  const sentiment = detectSentiment(text);
  const feelingReply = findReply(FEELING_RULES, text);
  if (feelingReply || sentiment !== 'neutral') {
    return feelingReply ?? REPLIES_BY_SENTIMENT[sentiment];
  }
  const sentence = nlp(removeDatePhrases(text).replace(/^, /, ''));
  const isStory =
    sentence.has('(i|we) #Adverb? #PastTense') &&
    !sentence.has('(#Negative|was|were|thought)');
  const storyReply = isStory ? findReply(STORY_RULES, text) : null;
  const isWellFormed = WELL_FORMED_TEMPLATES.some(template =>
    sentence.has(template),
  );
  return {
    reactions: [
      ...(isWellFormed ? echoes : []),
      ...(storyReply?.reactions ?? []),
      ...REPLIES_BY_SENTIMENT.neutral.reactions,
    ],
    questions:
      storyReply?.questions ??
      (sentence.has('(i|we|my) .* #Verb') ? ['Can you tell me more?'] : []),
  };
}
