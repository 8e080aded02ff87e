import { PERSONA, type ConversationData } from './persona';
import { buildPrompt, type Prompt } from './prompt';

export const SILENCE_TASK = 'silence';

export type SilenceData = ConversationData;

const INSTRUCTIONS = `${PERSONA}

"recentLines" is the call so far, in which you are "companion". They have been quiet for a while and may be stuck. Ask one easy either-or question that a single word can answer, such as "Was your day busy or quiet?"

Stay on the current topic if you can. If your last line was already an either-or question, move to a new, light topic. Do not mention the silence.`;

export function buildSilencePrompt(data: SilenceData): Prompt {
  return buildPrompt(SILENCE_TASK, INSTRUCTIONS, data);
}
