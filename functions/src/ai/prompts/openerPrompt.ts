import type { PromptFact } from '../../../../contract/fact';
import type { Level } from '../../../../contract/primitives';
import { PERSONA } from './persona';
import { buildPrompt, type Prompt } from './prompt';

export const OPENER_TASK = 'opener';

export interface OpenerInput {
  level: Level;
  localDate: string;
  /** `HH:mm` in the learner's time zone. */
  localTime: string;
  isFirstSession: boolean;
  sessionCount: number;
  facts: PromptFact[];
  followUp: { fact: PromptFact; timing: 'past' | 'upcoming' } | null;
}

export interface OpenerData extends OpenerInput {
  /** Rotated by the server, because the model cannot see its earlier openers. */
  theme: string;
}

const INSTRUCTIONS = `${PERSONA}

The call has just started and you speak first. Greet them in a few words that suit "localTime", by name if you know it. The greeting is not a question. Then ask exactly one question, chosen by the first rule that applies:

1. "isFirstSession" is true: the app has just greeted them, introduced you and said that Korean is welcome. Output only one very easy question about them.
2. "followUp" has the timing "past": ask how that plan went, or how that worry is now, and name it. For a job interview: "How did the interview go?"
3. "followUp" has the timing "upcoming": it has not happened yet, so look ahead to it and name it. For a trip tomorrow: "Ready for tomorrow's trip?"
4. Otherwise ask about "theme". Tie it to one of the facts if any fits.`;

export function buildOpenerPrompt(data: OpenerData): Prompt {
  return buildPrompt(OPENER_TASK, INSTRUCTIONS, data);
}
