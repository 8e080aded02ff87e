import { splitSentences } from '../../../../functions/src/domain/keywords';
import type { LearnerIntent } from '../../../../functions/src/domain/learnerIntent';
import { capitalizeText } from '../english/grammar';
import { findLearnerName } from '../factPhrases';
import { removeLeadIn } from '../leadIns';
import { sortByLastUse, type Conversation } from './conversation';

const REPEAT_PREFIXES = [
  'Sure.',
  'Of course.',
  'One more time.',
  'Here it is again.',
  'No problem.',
];
const SLOWER_PREFIXES = [
  "Sure, I'll slow down.",
  'Okay, nice and slow.',
  'Of course, no hurry.',
];

function repeatLastSentence(
  prefixes: string[],
  conversation: Conversation,
): string {
  const [prefix] = sortByLastUse(prefixes, conversation);
  const sentence = removeLeadIn(
    splitSentences(conversation.lastCompanionText).at(-1) ?? '',
  );
  return `${prefix} ${capitalizeText(sentence || 'How are you today?')}`;
}

export function replyToIntent(
  intent: LearnerIntent,
  conversation: Conversation,
): string {
  switch (intent) {
    case 'repeat':
      return repeatLastSentence(REPEAT_PREFIXES, conversation);
    case 'slower':
      return repeatLastSentence(SLOWER_PREFIXES, conversation);
    case 'goodbye': {
      const name = findLearnerName(conversation.facts);
      return `It was so nice talking with you. Bye for now${name ? `, ${name}` : ''}!`;
    }
    case 'selfHarm':
      return "I'm really sorry you feel this way, and you matter. In Korea, please call 109 at any hour to talk with someone.";
  }
}
