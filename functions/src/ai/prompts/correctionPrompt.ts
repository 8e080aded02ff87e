import { z } from 'zod';
import type { InterfaceLanguage } from '../../../../contract/primitives';
import { correctionContentSchema } from '../../../../contract/session';
import { buildPrompt, type Prompt } from './prompt';

export const CORRECTION_TASK = 'correction';

export interface CorrectionData {
  noteLanguage: InterfaceLanguage;
  learnerText: string;
  /** What the companion said in answer to `learnerText`. */
  replyText: string;
}

export const correctionOutputSchema = z.object({
  correction: z.object(correctionContentSchema.shape).nullable(),
});
export type CorrectionOutput = z.infer<typeof correctionOutputSchema>;

const INSTRUCTIONS = `A Korean learner of English said "learnerText" on a voice call, and a friend answered "replyText". When the learner makes a mistake, the friend says the idea back in correct English. You write the small note that shows this correction on screen.

Output one JSON object and nothing else:
{"correction": {"original": "...", "suggestion": "...", "note": "..."}}

- original: the one sentence or clause that holds the mistake, copied exactly from "learnerText".
- suggestion: the same words as the learner should say them, from the learner's point of view. Change as little as possible, leave Korean words as they are, and use the form that the friend used.
- note: one short, kind reason, with no score or exercise. Write it in English if "noteLanguage" is "en", and in friendly Korean (해요체) if it is "ko".

Output {"correction": null} if the learner's English is acceptable in casual speech, or if the friend's answer corrects nothing. These are never mistakes: punctuation, capitals, spelling, fillers, repeated words, fragments, Korean words, and words that the speech recognizer probably misheard.`;

export function buildCorrectionPrompt(data: CorrectionData): Prompt {
  return buildPrompt(CORRECTION_TASK, INSTRUCTIONS, data);
}
