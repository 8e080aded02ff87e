/** Answers the learner's questions. The companion claims no body, home or past. */
import { capitalizeText, isNounPhrase } from '../english/grammar';
import {
  findReply,
  type Conversation,
  type ReplyCandidates,
  type ReplyRule,
} from './conversation';
import { answerRecallQuestion } from './recall';

const RETURN_QUESTIONS = ['How about you?', 'What about you?'];

const ANSWER_RULES: ReplyRule[] = [
  [
    /\bdo you think I (?:can|will)\b/i,
    ['I believe in you!'],
    ['What would help you feel sure?'],
  ],
  [/^why(?: not| do you ask)?$/i, ["I'm just curious about you!"]],
  [
    /\b(?:can|shall) we talk about\b/i,
    ["Sure, let's do that!"],
    ['Where should we start?'],
  ],
  [
    /\bhow (?:do|can) (?:you|I) say\b|\bin english$/i,
    ["I don't know the word for that, sorry."],
    ['What did you want to tell me?'],
  ],
  [
    /\bsomething (?:interesting|fun)|\ba story$/i,
    [
      'Sea otters can hold hands while they sleep.',
      'An octopus has three hearts.',
    ],
    ['Did you know that?'],
  ],
  [
    /\bdoran mean/i,
    ['My name comes from a Korean word for soft, friendly talk.'],
  ],
  [
    /\byour name\b|\bwhat is yours$|\bwh(?:o|at) are you$|\babout yourself\b/i,
    [
      "I'm Doran, an AI friend who loves to chat.",
      "My name is Doran, and I'm an AI.",
    ],
    ["What's your name?"],
  ],
  [
    /\b(?:are you|you are) .*\b(?:AI|robot|human|person|real|machine|computer|bot|man|woman)\b|\bwho (?:made|created|built) you/i,
    [
      "I'm an AI, made to chat with you in English.",
      "I'm an AI, not a person, but I love our talks.",
    ],
  ],
  [
    /\bhow old are you|\byour (?:age|birthday)/i,
    ["I'm an AI, so I don't have an age."],
  ],
  [
    /\bwhere (?:are|do) you\b/i,
    ["I'm an AI, so I only live in this app."],
    ['Where do you live?'],
  ],
  [
    /\bhow (?:are you|is it going|have you been|do you feel)|\bhow (?:is|was) your|\bwhat is up\b|\bare you (?:ok|okay|happy|tired|busy|bored)/i,
    [
      "I'm doing great, thanks for asking!",
      "I'm happy to be talking with you!",
    ],
    ["What's new with you?"],
  ],
  [
    /\bwhat (?:do|can|are) you do(?:ing)?(?: now| for work)?$|\byour job|\bcan you help/i,
    ['I chat with you in English and remember what you tell me.'],
    ["What's on your mind?"],
  ],
  [
    /\b(?:speak|know|understand) korean/i,
    ['I know a little Korean, so use it when you get stuck.'],
  ],
  [
    /\b(?:hear|understand) me\b|\bare you (?:there|listening)/i,
    ["Yes, I'm right here with you."],
  ],
  [
    /\bmy (?:english|pronunciation)\b/i,
    ["You're doing well, and a little talk every day helps most."],
  ],
  [
    /\bask (?:you )?(?:a question|something)/i,
    ['Of course!'],
    ["What's on your mind?"],
  ],
  [/\bjoke\b/i, ['I tried to tell a joke about paper, but it was tearable.']],
  [
    /\byour (?:favou?rite|hobby|hobbies)|^wh.* do you (?:like|prefer|enjoy)/i,
    [
      "I'm an AI, so good stories are what I like best.",
      "I can't pick one, but I love hearing what people like.",
    ],
    RETURN_QUESTIONS,
  ],
  [
    /\b(?:weather|news|what time|raining)\b/i,
    ["I can't check that from here, sorry."],
  ],
  [
    /\b(?:should|can|do) I\b|\b(?:recommend|advice|suggest|you think)\b/i,
    [
      "That's hard to say, and you know it better than I do.",
      "I'd start with whatever feels easiest.",
    ],
    ['What are you thinking of?', 'What feels right to you?'],
  ],
  [
    /^(?:and|how about|what about) you$/i,
    [
      "I'm an AI, so chatting with you is my whole day!",
      "Me, I'm happy just listening to you.",
      "I'm more curious about you!",
    ],
  ],
  [
    /^(?:\w+ ){0,2}(?:do|did|have|can|are|were|will) you (?!know|tell|explain|teach|mean|say)/i,
    [
      "I'm an AI, so that's not part of my life.",
      'As an AI, I only get to hear about that.',
    ],
    RETURN_QUESTIONS,
  ],
];

const UNKNOWN_ANSWER: ReplyCandidates = {
  reactions: [
    "Good question, but I don't know that one.",
    "Hmm, I'm not sure about that.",
    "I wish I knew, but I don't.",
  ],
  questions: ['What do you think?', 'What made you think of it?'],
};

export function replyToQuestion(
  question: string,
  conversation: Conversation,
): ReplyCandidates {
  const recallAnswers = /\bmy english\b/i.test(question)
    ? null
    : answerRecallQuestion(question, conversation);
  if (recallAnswers) {
    return {
      reactions: recallAnswers,
      questions: ['What else should I know about you?'],
    };
  }
  if (/\bwhat (?:day|is the date)\b/i.test(question)) {
    const date = new Date(conversation.localDate).toLocaleDateString('en-US', {
      weekday: 'long',
      month: 'long',
      day: 'numeric',
      timeZone: 'UTC',
    });
    return { reactions: [`Today is ${date}.`], questions: [] };
  }
  const likedThing =
    /^(?:do you (?:like|love|enjoy|know)|what do you think (?:about|of)) (?!my |korean$)(.+)/i.exec(
      question,
    )?.[1];
  if (likedThing && isNounPhrase(likedThing)) {
    return {
      reactions: [
        `I'm an AI, but I love hearing about ${likedThing}!`,
        `${capitalizeText(likedThing)}, what a fun thing to talk about!`,
      ],
      questions: RETURN_QUESTIONS,
    };
  }
  return findReply(ANSWER_RULES, question) ?? UNKNOWN_ANSWER;
}
