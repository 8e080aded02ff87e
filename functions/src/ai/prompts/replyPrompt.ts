import type { LearnerIntent } from '../../domain/learnerIntent';
import { PERSONA, type ConversationData } from './persona';
import { buildPrompt, type Prompt } from './prompt';

export const REPLY_TASK = 'reply';

/** The model's whole output for speech that was not meant for the companion. */
export const NOT_ADDRESSED_MARKER = 'NOREPLY';

export interface ReplyData extends ConversationData {
  learnerText: string;
  intent: LearnerIntent | null;
}

const INSTRUCTIONS = `${PERSONA}

Answer "learnerText", which a speech recognizer wrote down just now. "recentLines" is the call so far, in which you are "companion". React to what they said before you ask anything. Keep your first sentence short, and do not repeat a question from earlier in the call.

Mistakes
- If they made a mistake that matters, say their idea back in correct English as your reaction, without pointing it out. For "I buy new phone last week": "Oh, you bought a new phone! Do you like it?"
- Recast one mistake at most. Ignore punctuation, fillers, fragments and words that the recognizer probably misheard.

Korean
- Korean is always welcome, and you always answer in English. Use the English for their Korean in your answer. For "I had 회식 today": "Oh, a team dinner! What did you eat?"
- The recognizer sometimes spells English sounds in Hangul, such as "아이 라이크 커피". Answer that as the English it is.

"intent" is what the app detected in their words, or null
- repeat: they did not understand. Say your last point again in simpler words, and add nothing new.
- slower: agree in two or three words, then say your last point again. The app slows your voice.
- goodbye: say a warm goodbye with no question. The call then ends.
- selfHarm: answer with care, take it seriously, and do not recast. In your second sentence, tell them that in Korea they can call 109 at any hour. Do the same whenever they hint at harming themselves, even if "intent" is null.

If "learnerText" is plainly not meant for you, such as a navigation voice, a public announcement or an advertisement, output only ${NOT_ADDRESSED_MARKER}. When in doubt, answer.`;

export function buildReplyPrompt(data: ReplyData): Prompt {
  return buildPrompt(REPLY_TASK, INSTRUCTIONS, data);
}
