import type { InterfaceLanguage } from '../../../contract/primitives';
import type { TranscriptLine } from '../../../contract/session';
import type { StoredFact } from '../domain/storedFact';
import type { AiClient } from './aiClient';
import {
  buildSummaryPrompt,
  summaryOutputSchema,
  type SummaryOutput,
} from './prompts/summary';

/** Enough for a self-hosted model to read the transcript of a 60-minute session. */
const SUMMARY_TIMEOUT_MS = 50_000;

export function generateSummary(
  ai: AiClient,
  language: InterfaceLanguage,
  knownFacts: StoredFact[],
  lines: TranscriptLine[],
): Promise<SummaryOutput> {
  const prompt = buildSummaryPrompt({
    language,
    knownFacts: knownFacts.map(({ category, text }, index) => ({
      index,
      category,
      text,
    })),
    lines: lines.map(({ speaker, text, gloss }) => ({
      speaker: speaker === 'user' ? 'learner' : 'companion',
      text,
      gloss,
    })),
  });
  return ai.completeJson(prompt, summaryOutputSchema, SUMMARY_TIMEOUT_MS);
}
