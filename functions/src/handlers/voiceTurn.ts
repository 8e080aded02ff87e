import { decodeSpeech, SAMPLE_RATE_HZ } from '../../../contract/audio';
import { isLikelyComplete } from '../../../contract/endOfTurn';
import { ApiError } from '../../../contract/errors';
import { MAX_SESSION_SEC } from '../../../contract/limits';
import { sessionSchema } from '../../../contract/session';
import { joinText, sumTextLengths } from '../../../contract/text';
import type {
  ReplyMode,
  TurnEvent,
  VoiceTurnRequest,
  VoiceTurnResponse,
} from '../../../contract/turn';
import { TRANSCRIPTION_HINT } from '../ai/prompts/transcriptionHint';
import {
  sendRepeatRequest,
  sendReply,
  sendSilenceQuestion,
  type Turn,
} from '../ai/reply';
import type { ServerDependencies } from '../dependencies';
import {
  filterTranscript,
  type FilteredTranscript,
} from '../domain/transcriptFilter';
import { getSessionRef, getUserRef } from '../store/paths';
import { reserveUsage } from '../store/usageStore';

/** The phone's timer stops during pauses, which the server cannot see. */
const PAUSE_ALLOWANCE_SEC = 15 * 60;

async function checkSessionIsLive(
  { firestore, clock }: ServerDependencies,
  uid: string,
  sessionId: string,
): Promise<void> {
  const snapshot = await getSessionRef(firestore, uid, sessionId).get();
  const session = sessionSchema.optional().parse(snapshot.data());
  if (!session || session.endedAt !== null) {
    throw new ApiError(
      'notFound',
      'sessionId is not a live session of the caller.',
    );
  }
  const ageSec = (clock.getEpochMs() - session.startedAt) / 1000;
  if (ageSec > MAX_SESSION_SEC + PAUSE_ALLOWANCE_SEC) {
    throw new ApiError(
      'quotaExceeded',
      `The session exceeds ${MAX_SESSION_SEC} seconds.`,
    );
  }
}

async function sendTranscript(
  { ai, sendEvent }: Turn,
  samples: Int16Array,
): Promise<FilteredTranscript> {
  const rawText = await ai.transcribeSpeech(samples);
  const transcript = filterTranscript(rawText, TRANSCRIPTION_HINT);
  sendEvent({ type: 'transcript', text: transcript.text });
  return transcript;
}

async function respondToSpeech(
  turn: Turn,
  precedingText: string,
  samples: Int16Array | null,
  replyMode: ReplyMode,
): Promise<VoiceTurnResponse['outcome']> {
  const transcript = samples && (await sendTranscript(turn, samples));
  const learnerText = joinText(precedingText, transcript?.text ?? '');
  if (replyMode === 'never') {
    return 'noReply';
  }
  if (!learnerText && transcript?.isUnintelligible) {
    await sendRepeatRequest(turn);
    return 'replied';
  }
  const isComplete = replyMode === 'always' || isLikelyComplete(learnerText);
  return learnerText && isComplete ? sendReply(turn, learnerText) : 'noReply';
}

/** Stores nothing but its usage, so the phone can drop or repeat a call. */
export async function handleVoiceTurn(
  dependencies: ServerDependencies,
  uid: string,
  request: VoiceTurnRequest,
  sendEvent: (event: TurnEvent) => void,
): Promise<VoiceTurnResponse> {
  if (request.kind === 'warmup') {
    // A new instance opens its Firestore connection on the first read.
    await getUserRef(dependencies.firestore, uid).get();
    return { outcome: 'noReply' };
  }

  const { context } = request;
  const speech = request.kind === 'speech' ? request : null;
  const samples = speech?.audio ? decodeSpeech(speech.audio) : null;
  const usage = {
    callCount: 1,
    audioSec: (samples?.length ?? 0) / SAMPLE_RATE_HZ,
    textLength:
      sumTextLengths([...context.facts, ...context.recentLines]) +
      (speech?.precedingText.length ?? 0),
  };
  await Promise.all([
    reserveUsage(dependencies, uid, usage),
    checkSessionIsLive(dependencies, uid, context.sessionId),
  ]);

  const turn = { ai: dependencies.ai, context, sendEvent };
  if (!speech) {
    await sendSilenceQuestion(turn);
    return { outcome: 'replied' };
  }
  const { precedingText, replyMode } = speech;
  return {
    outcome: await respondToSpeech(turn, precedingText, samples, replyMode),
  };
}
