/** Replies to a short answer, which has meaning only with the question before it. */
import {
  capitalizeText,
  convertToSecondPerson,
  isNounPhrase,
} from '../english/grammar';
import { detectSentiment } from '../english/sentiment';
import {
  findReply,
  type ReplyCandidates,
  type ReplyRule,
} from './conversation';

const HOPEFUL_QUESTION =
  '(?:looking forward|was it good|did you enjoy|happy with|ready|rest|there for you)[^.!?]*\\?';

/** The patterns see the companion's question and the learner's answer, on two lines. */
const EXCHANGE_RULES: ReplyRule[] = [
  [
    new RegExp(
      `\\b${HOPEFUL_QUESTION}\\n(?:yes|yeah|yep|sure|of course)\\b`,
      'i',
    ),
    ["I'm glad!", "That's good to hear!"],
  ],
  [
    new RegExp(`\\b${HOPEFUL_QUESTION}\\n(?:no|nope|not)\\b(?! bad)`, 'i'),
    ["Oh, that's too bad.", "I'm sorry about that."],
    ['What would make it better?'],
  ],
  [
    /worries you most\?\n(?!no|I do not know)/i,
    ['That makes sense, and many people feel the same.'],
    ['What would help a little?'],
  ],
  [
    /how do you feel about it\?\n(?:not (?!bad)|bad|terrible)/i,
    ["It's okay to feel that way."],
    ['What worries you most?'],
  ],
  [
    /when is it\?\n(?!no|I do not know)/i,
    ["Okay, I'll remember that!"],
    ['How do you feel about it?'],
  ],
  [
    /what would (?:help|make it better)[^?]*\?\n(?!no|I do not know)/i,
    ['That sounds like a good start.', 'I hope you get that soon.'],
  ],
];

/** A question that a noun can answer. */
const OPEN_QUESTION_PATTERN =
  /\b(?:wh(?:at|ere|en|o|ich)|how (?:long|many|often|about)|or)\b[^.!?]*\?$/i;

export function replyToExchange(
  answer: string,
  question: string,
): ReplyCandidates | null {
  return findReply(EXCHANGE_RULES, `${question}\n${answer}`);
}

export function replyToNounAnswer(
  answer: string,
  question: string,
): ReplyCandidates | null {
  if (
    !OPEN_QUESTION_PATTERN.test(question) ||
    detectSentiment(answer) !== 'neutral' ||
    !isNounPhrase(answer)
  ) {
    return null;
  }
  const echo = capitalizeText(convertToSecondPerson(answer));
  return { reactions: [`${echo}, I see!`, `${echo}, got it!`], questions: [] };
}
