import { capitalizeText, convertToSecondPerson } from '../english/grammar';
import { detectSentiment, type Sentiment } from '../english/sentiment';
import { findEventName } from '../factPhrases';
import type { Statement } from '../parsing/statements';
import type { ReplyCandidates } from './conversation';

const DEMANDING_EVENT_PATTERN =
  /^Has to |presentation|interview|meeting|exam|test|audition|speech|demo|deadline|marathon|appointment|checkup/;

function replyToPlan(
  { factText, datePhrase }: Statement,
  echoes: string[],
): ReplyCandidates {
  const dateQuestions =
    datePhrase || !findEventName(factText) ? [] : ['When is it?'];
  if (DEMANDING_EVENT_PATTERN.test(factText)) {
    return {
      reactions: [
        ...echoes,
        'I hope it goes well!',
        "I'll be cheering for you!",
      ],
      questions: [
        ...dateQuestions,
        'How do you feel about it?',
        'Do you feel ready?',
        'What do you need to prepare?',
      ],
    };
  }
  return {
    reactions: [
      ...echoes,
      'That sounds like a good plan!',
      'What a nice plan!',
    ],
    questions: [
      ...dateQuestions,
      'Are you looking forward to it?',
      'What else are you planning?',
    ],
  };
}

function replyToOutcome(
  eventName: string,
  sentiment: Sentiment,
): ReplyCandidates {
  return {
    positive: {
      reactions: [
        `I'm so glad the ${eventName} went well!`,
        "That's great news!",
      ],
      questions: ['What was the best part?', 'How do you feel now?'],
    },
    negative: {
      reactions: [
        `Oh, I'm sorry the ${eventName} was tough.`,
        "I'm sorry to hear that.",
      ],
      questions: ['What was the hardest part?', 'How do you feel now?'],
    },
    neutral: {
      reactions: [
        `So the ${eventName} is behind you now.`,
        'Thanks for the update.',
      ],
      questions: ['How do you feel now?'],
    },
  }[sentiment];
}

/** `echoes` say the learner's clause back. It is empty when that is not safe. */
export function replyToStatement(
  statement: Statement,
  echoes: string[],
): ReplyCandidates {
  const detail = convertToSecondPerson(statement.detail);
  switch (statement.kind) {
    case 'name':
      return {
        reactions: [
          `Nice to meet you, ${capitalizeText(detail)}!`,
          'What a nice name!',
        ],
        questions: [
          'What do you do for work?',
          'What do you like to do for fun?',
        ],
      };
    case 'job':
    case 'workplace':
      return {
        reactions: [...echoes, `Oh, ${detail}!`, 'That sounds interesting!'],
        questions: /student/.test(detail)
          ? ['What are you studying?']
          : ['How do you like your job?', 'How long have you done that?'],
      };
    case 'resignation':
      return {
        reactions: ["Wow, that's a big change."],
        questions: ['How do you feel about it?'],
      };
    case 'home':
    case 'origin':
      return {
        reactions: [`Oh, ${detail}!`, 'Oh, nice!'],
        questions: ["What's it like there?", "What's good to eat there?"],
      };
    case 'like':
      return {
        reactions: [`Oh, you like ${detail}!`, 'Good choice!'],
        questions: [
          'What makes it special for you?',
          'When did you first get into it?',
          "What's the best thing about it?",
        ].filter(() => !/^your |[^s]s$/.test(detail)),
      };
    case 'dislike':
      return {
        reactions: [
          "That's fair, we all have our tastes.",
          `Okay, so you don't like ${detail}.`,
        ],
        questions: ['Why is that?', 'What do you like instead?'],
      };
    case 'worry':
      return {
        reactions: [
          `It's natural to worry about ${detail}.`,
          "That's a lot to carry.",
        ],
        questions: ['What worries you most?', 'What would help a little?'],
      };
    case 'relief':
      return { reactions: ['What a relief!'], questions: ['What changed?'] };
    case 'plan':
      return replyToPlan(statement, echoes);
    case 'cancellation':
      return {
        reactions: [`Oh, so the ${detail} is off.`],
        questions: ['What will you do instead?'],
      };
    case 'outcome':
      return replyToOutcome(
        detail.toLowerCase(),
        detectSentiment(statement.factText),
      );
    case 'wish':
      return {
        reactions: [`I hope you get to ${detail}!`, 'I hope you can!'],
        questions: ['What made you want that?', 'When do you think you can?'],
      };
    case 'habit':
      return {
        reactions: [...echoes, "That's a nice routine!"],
        questions: ['When did you start?'],
      };
    case 'household':
      return {
        reactions: [...echoes, 'Oh, how nice!'],
        questions: ['Can you tell me more?'],
      };
    case 'age':
      return { reactions: ["That's a great age!"], questions: [] };
  }
}
