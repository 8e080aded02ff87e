import { isLikelyComplete } from '../../../contract/endOfTurn';
import { joinText } from '../../../contract/text';
import type {
  TurnEvent,
  VoiceTurnRequest,
  VoiceTurnResponse,
} from '../../../contract/turn';
import { detectLearnerIntent } from '../domain/learnerIntent';
import {
  filterTranscript,
  type FilteredTranscript,
} from '../domain/transcriptFilter';
import type { AiClient } from './aiClient';
import { TRANSCRIPTION_HINT } from './prompts/transcriptionHint';
import {
  sendRepeatRequest,
  sendReply,
  sendSilenceQuestion,
  type Turn,
} from './reply';
import { decodeSpeech } from './speechDecoding';

export type TurnRequest = Exclude<VoiceTurnRequest, { kind: 'warmup' }>;

async function sendTranscript(
  { ai, sendEvent }: Turn,
  audio: string,
): Promise<FilteredTranscript> {
  const rawText = await ai.transcribeSpeech(decodeSpeech(audio));
  const transcript = filterTranscript(rawText, TRANSCRIPTION_HINT);
  sendEvent({ type: 'transcript', text: transcript.text });
  return transcript;
}

/** Does what would delay the first turn of a process: connecting, and compiling the text rules. */
export async function warmUpTurn(ai: AiClient): Promise<void> {
  await ai.openConnections();
  // V8 compiles a regular expression on its second use, and again for text that is not Latin-1.
  for (const text of ['Hello there.', 'I had a busy day.', 'I did 야근.']) {
    filterTranscript(text, TRANSCRIPTION_HINT);
    isLikelyComplete(text);
    detectLearnerIntent(text);
  }
}

/** Makes the AI calls of an authorized `voiceTurn` request and sends its events. */
export async function runTurn(
  ai: AiClient,
  request: TurnRequest,
  sendEvent: (event: TurnEvent) => void,
): Promise<VoiceTurnResponse> {
  const turn = { ai, context: request.context, sendEvent };
  if (request.kind === 'silence') {
    await sendSilenceQuestion(turn);
    return { outcome: 'replied' };
  }

  const { audio, precedingText, replyMode } = request;
  const transcript = audio ? await sendTranscript(turn, audio) : null;
  const learnerText = joinText(precedingText, transcript?.text ?? '');
  if (replyMode === 'never') {
    return { outcome: 'noReply' };
  }
  if (!learnerText && transcript?.isUnintelligible) {
    await sendRepeatRequest(turn);
    return { outcome: 'replied' };
  }
  const isComplete = replyMode === 'always' || isLikelyComplete(learnerText);
  if (!learnerText || !isComplete) {
    return { outcome: 'noReply' };
  }
  return { outcome: await sendReply(turn, learnerText) };
}
