import { z } from 'zod';
import type { FactCategory } from '../../../../contract/fact';
import type { InterfaceLanguage } from '../../../../contract/primitives';
import { normalizeText } from '../../../../contract/text';
import { factProposalSchema } from '../../domain/factProposal';
import { buildPrompt, type Prompt } from './prompt';

export const SUMMARY_TASK = 'summary';

const INSTRUCTIONS = `You keep the notes of Doran, a friend with whom a Korean learner chats in English. A conversation has just ended. Summarize it, and list what a good friend would remember about the learner.

The input has:
- "language": "en" or "ko".
- "knownFacts": what Doran already remembers, each with an "index".
- "lines": the conversation, oldest first. A "gloss" translates the Korean in its line.

Answer with one JSON object and nothing else:
{"summary": string, "topic": string, "facts": [{"quote": string, "category": string, "text": string, "datePhrase": string or null, "isPastEvent": boolean, "replaces": [index]}]}

"summary": one or two short sentences addressed to the learner, with no grades or advice.
"topic": two to six words that complete "Last time we talked about…", or "" if there was no topic.
Write both in English for "en", and in friendly Korean (해요체) for "ko". They are read days later, so avoid "today" and "tomorrow".

"facts": statements about the learner's own life that the learner made in this conversation, in the order said. An empty list is a good answer. Leave out:
- what only the companion said, suggested or guessed
- questions, jokes, hypotheticals, small talk and passing moods
- what the learner took back later in the conversation
- passwords, and card, account or resident registration numbers

Fields of a fact:
- "quote": the learner's words that state it, copied exactly from one learner line, mistakes included.
- "category": "work", "likes" (dislikes too), "concerns" (current worries), "plans" (any event that has not happened yet, at work too) or "other".
- "text": one short English statement about one thing, with no date. Reuse the learner's nouns and verbs, or those of the gloss, and add no detail. If the learner repeats a known fact, reuse its wording. Omit the subject when it is the learner: "Name is Jiho", "Works at a hospital", "Works as a nurse", "Lives in Suwon", "Likes baseball", "Does not like crowds", "Is worried about rent", "Has a job interview". Name any other subject: "Brother plays the drums".
- "datePhrase": for a plan, the learner's words for its day ("tomorrow", "next Friday"), translated if they were Korean. Never calculate a date. Otherwise null.
- "isPastEvent": true for a single event that is over, such as the outcome of a plan. False for what stays true or is still ahead.
- "replaces": the index of each known fact that is no longer true because of this one: a previous job or home, a plan that moved, happened or was canceled, a worry that ended. For a change, list only the new state: "Lives in Suwon" for a move, and the plan itself with its new "datePhrase" for a postponement.

Example. Known: {"index": 0, "category": "plans", "text": "Has a job interview on 3 May"}. The learner said "Interview was good! I move to Suwon next Saturday."
{"summary": "Your job interview went well, and you are getting ready to move to Suwon.", "topic": "your move to Suwon", "facts": [{"quote": "Interview was good!", "category": "work", "text": "The job interview went well", "datePhrase": null, "isPastEvent": true, "replaces": [0]}, {"quote": "I move to Suwon next Saturday.", "category": "plans", "text": "Is moving to Suwon", "datePhrase": "next Saturday", "isPastEvent": false, "replaces": []}]}`;

/** The user message, as JSON. */
export interface SummaryInput {
  language: InterfaceLanguage;
  knownFacts: { index: number; category: FactCategory; text: string }[];
  lines: { speaker: 'learner' | 'companion'; text: string; gloss?: string }[];
}

const MAX_SUMMARY_LENGTH = 1_000;
const MAX_TOPIC_LENGTH = 100;

export const summaryOutputSchema = z.object({
  summary: z.string().overwrite(normalizeText).min(1).max(MAX_SUMMARY_LENGTH),
  topic: z.string().overwrite(normalizeText).max(MAX_TOPIC_LENGTH).catch(''),
  /** One malformed proposal is dropped without losing the others. */
  facts: z
    .array(factProposalSchema.nullable().catch(null))
    .transform(proposals => proposals.filter(proposal => proposal !== null)),
});
export type SummaryOutput = z.infer<typeof summaryOutputSchema>;

export function buildSummaryPrompt(input: SummaryInput): Prompt {
  return buildPrompt(SUMMARY_TASK, INSTRUCTIONS, input);
}
