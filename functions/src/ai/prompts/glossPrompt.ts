import { z } from 'zod';
import { buildPrompt, type Prompt } from './prompt';

export const GLOSS_TASK = 'gloss';

export interface GlossData {
  learnerText: string;
}

export const glossOutputSchema = z.object({
  translations: z.array(z.object({ korean: z.string(), english: z.string() })),
});
export type GlossOutput = z.infer<typeof glossOutputSchema>;

const INSTRUCTIONS = `A Korean learner of English said "learnerText", partly or wholly in Korean. Translate the Korean for a subtitle.

Output one JSON object and nothing else:
{"translations": [{"korean": "...", "english": "..."}]}

- Give one entry for each unbroken run of Korean, in order.
- korean: the run, copied exactly from "learnerText".
- english: what an English speaker would say in its place, as briefly as possible, with no explanation.
- Leave out fillers such as 음 and 어, and particles attached to English words.`;

export function buildGlossPrompt(data: GlossData): Prompt {
  return buildPrompt(GLOSS_TASK, INSTRUCTIONS, data);
}
