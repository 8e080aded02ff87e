/** Answers questions about the learner from the facts and from the session so far. */
import nlp from 'compromise';
import { EVENT } from '../english/wordClasses';
import { describeFact } from '../factPhrases';

import type { Conversation } from './conversation';

const MAX_RECALLED_FACT_COUNT = 4;
/** Leaves room for a question within the server's limit for a beginner. */
const MAX_RECALLED_WORD_COUNT = 24;

const RECALL_QUESTION_PATTERN =
  /\b(?:remember|forget|forgot|know (?:about me|me|my|who I|wh\w+ I))\b|^(?:wh\w+|how old)(?: \w+)? (?:(?:is|are|was) my|(?:do|did|am) I(?! say$)|did we)\b/i;
const GENERAL_QUESTION_PATTERN =
  /\b(?:me|who am I|who I am|last time|we talk(?:ed)?|anything|remember$)\b/i;

const FACT_PATTERNS: [questionPattern: RegExp, factPattern: RegExp][] = [
  [/\bmy name\b/i, /^Name is/],
  [/\b(?:work|job|company|do I do)\b/i, /^Works/],
  [
    /\b(?:plans?|going to|schedule)\b/i,
    new RegExp(`^Is \\w+ing |^Has (?:to |.*${EVENT})`),
  ],
  [/\b(?:I like|I love|my favorite|my hobby)\b/i, /^Likes/],
  [/\b(?:I live|I from|my home)/i, /^(?:Lives|Is from)/],
  [/\bworr/i, /^Is worried/],
];

function selectFactTexts(question: string, factTexts: string[]): string[] {
  const [, factPattern] =
    FACT_PATTERNS.find(([pattern]) => pattern.test(question)) ?? [];
  if (factPattern) {
    return factTexts.filter(text => factPattern.test(text));
  }
  if (GENERAL_QUESTION_PATTERN.test(question)) {
    // One fact of each kind comes first, so that the answer is not all likes.
    const variedTexts = FACT_PATTERNS.flatMap(
      ([, pattern]) => factTexts.find(text => pattern.test(text)) ?? [],
    );
    return [...new Set([...variedTexts, ...factTexts])];
  }
  const nouns: string[] = nlp(question.replace(/'s\b/g, ''))
    .match('(#Noun|#Date)')
    .not('(#Pronoun|my|this|next)')
    .out('array');
  return factTexts.filter(
    text =>
      nouns.some(noun => text.toLowerCase().includes(noun.toLowerCase())) &&
      !text.startsWith('Name is'),
  );
}

/** Returns alternative answers, or null if `question` is not about the learner. */
export function answerRecallQuestion(
  question: string,
  conversation: Conversation,
): string[] | null {
  if (!RECALL_QUESTION_PATTERN.test(question)) {
    return null;
  }
  const descriptions = selectFactTexts(question, conversation.factTexts)
    .flatMap(text => describeFact(text) ?? [])
    .slice(0, MAX_RECALLED_FACT_COUNT)
    .filter(
      (_, index, all) =>
        all
          .slice(0, index + 1)
          .join(' ')
          .split(' ').length <= MAX_RECALLED_WORD_COUNT,
    );
  if (descriptions.length === 0) {
    return [
      "I don't know that about you yet, but I'd love to.",
      "I don't think you've told me yet.",
    ];
  }
  const list = new Intl.ListFormat('en').format(descriptions);
  return [`I remember ${list}.`, `You told me ${list}.`];
}
