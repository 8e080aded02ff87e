/** The correction and the gloss. A turn is complete without them, so a failure is only logged. */
import { detectLineLanguage } from '../../../contract/language';
import { GLOSS_TIMEOUT_MS } from '../../../contract/limits';
import type { TurnEvent } from '../../../contract/turn';
import { isCorrectable, isValidCorrection } from '../domain/correction';
import { formatGloss } from '../domain/gloss';
import type { AiClient } from './aiClient';
import {
  buildCorrectionPrompt,
  correctionOutputSchema,
  type CorrectionData,
} from './prompts/correctionPrompt';
import { buildGlossPrompt, glossOutputSchema } from './prompts/glossPrompt';

const CORRECTION_TIMEOUT_MS = 6_000;

export async function sendCorrection(
  ai: AiClient,
  data: CorrectionData,
  sendEvent: (event: TurnEvent) => void,
): Promise<void> {
  if (!isCorrectable(data.learnerText)) {
    return;
  }
  const prompt = buildCorrectionPrompt(data);
  const { correction } = await ai
    .completeJson(prompt, correctionOutputSchema, CORRECTION_TIMEOUT_MS)
    .catch(() => ({ correction: null }));
  if (
    correction &&
    isValidCorrection(correction, data.learnerText, data.replyText)
  ) {
    sendEvent({ type: 'correction', correction });
  }
}

export async function sendGloss(
  ai: AiClient,
  learnerText: string,
  sendEvent: (event: TurnEvent) => void,
): Promise<void> {
  if (detectLineLanguage(learnerText) === 'en') {
    return;
  }
  const prompt = buildGlossPrompt({ learnerText });
  const { translations } = await ai
    .completeJson(prompt, glossOutputSchema, GLOSS_TIMEOUT_MS)
    .catch(() => ({ translations: [] }));
  const gloss = formatGloss(translations, learnerText);
  if (gloss) {
    sendEvent({ type: 'gloss', gloss });
  }
}
