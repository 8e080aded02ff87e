import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { SAMPLE_RATE_HZ } from '../../../contract/audio';
import { ApiError } from '../../../contract/errors';
import { MAX_SESSION_SEC } from '../../../contract/limits';
import { sessionSchema } from '../../../contract/session';
import { sumTextLengths } from '../../../contract/text';
import type {
  TurnEvent,
  VoiceTurnRequest,
  VoiceTurnResponse,
} from '../../../contract/turn';
import { runTurn, warmUpTurn, type TurnRequest } from '../ai/turn';
import type { ServerDependencies } from '../dependencies';
import type { Usage } from '../domain/usage';
import { getSessionRef, getUserRef } from '../store/paths';
import { reserveUsage } from '../store/usageStore';

/** The phone's timer stops during pauses, which the server cannot see. */
const PAUSE_ALLOWANCE_SEC = 15 * 60;

function checkSessionIsLive(snapshot: DocumentSnapshot, nowMs: number): void {
  const session = sessionSchema.optional().parse(snapshot.data());
  if (!session || session.endedAt !== null) {
    throw new ApiError(
      'notFound',
      'sessionId is not a live session of the caller.',
    );
  }
  const ageSec = (nowMs - session.startedAt) / 1000;
  if (ageSec > MAX_SESSION_SEC + PAUSE_ALLOWANCE_SEC) {
    throw new ApiError(
      'quotaExceeded',
      `The session exceeds ${MAX_SESSION_SEC} seconds.`,
    );
  }
}

function calculateUsage(request: TurnRequest): Usage {
  const { facts, recentLines } = request.context;
  const contextLength = sumTextLengths([...facts, ...recentLines]);
  if (request.kind === 'silence') {
    return { callCount: 1, audioSec: 0, textLength: contextLength };
  }
  // μ-law has one byte per sample.
  const sampleCount = Buffer.byteLength(request.audio ?? '', 'base64');
  return {
    callCount: 1,
    audioSec: sampleCount / SAMPLE_RATE_HZ,
    textLength: contextLength + request.precedingText.length,
  };
}

/** Stores nothing but its usage, so the phone can drop or repeat a call. */
export async function handleVoiceTurn(
  dependencies: ServerDependencies,
  uid: string,
  request: VoiceTurnRequest,
  sendEvent: (event: TurnEvent) => void,
): Promise<VoiceTurnResponse> {
  const { firestore, clock, ai } = dependencies;
  if (request.kind === 'warmup') {
    // A new instance opens its Firestore connection on the first read.
    await Promise.all([getUserRef(firestore, uid).get(), warmUpTurn(ai)]);
    return { outcome: 'noReply' };
  }
  await reserveUsage(dependencies, uid, calculateUsage(request), {
    ref: getSessionRef(firestore, uid, request.context.sessionId),
    checkSnapshot: snapshot => checkSessionIsLive(snapshot, clock.getEpochMs()),
  });
  return runTurn(ai, request, sendEvent);
}
