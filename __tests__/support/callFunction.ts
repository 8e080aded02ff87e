import { randomUUID } from 'node:crypto';
import { encodeSpeech } from '../../contract/audio';
import { CALLABLES, type CallableName } from '../../contract/callables';
import { createFunctions } from '../../functions/src/createFunctions';
import type { ServerDependencies } from '../../functions/src/dependencies';
import { createTone } from './scriptedAiServer';
import { SAMPLE } from './storedServerSample';

export const CALLABLE_NAMES = Object.keys(CALLABLES) as CallableName[];

/** Runs a deployed callable as the SDK does after it has verified the token of `uid`. */
export function callFunction(
  dependencies: ServerDependencies,
  uid: string | null,
  name: CallableName,
  data: unknown,
) {
  const request = {
    data,
    auth: uid && { uid },
    rawRequest: {},
    acceptsStreaming: false,
  };
  return createFunctions(() => dependencies)[name].run(request as never);
}

/** Returns a request to each callable that is valid for the sample learner. `text` fills every free-text field. */
export function createValidRequests(text = 'I like hiking.') {
  const { liveSessionId: sessionId, factId } = SAMPLE;
  return {
    ensureUser: { timezone: 'Asia/Seoul', language: 'en' },
    startSession: {
      sessionId: randomUUID(),
      timezone: 'Asia/Seoul',
      language: 'en',
      nudgeTopic: null,
    },
    voiceTurn: {
      kind: 'speech',
      context: {
        sessionId,
        level: 'beginner',
        localDate: '2027-03-09',
        language: 'en',
        glossEnabled: true,
        slowSpeech: false,
        facts: [
          { category: 'likes', text, eventDate: null, learnedOn: '2027-03-01' },
        ],
        recentLines: [{ speaker: 'user', text }],
      },
      precedingText: text,
      audio: encodeSpeech(createTone(16_000)),
      replyMode: 'always',
    },
    saveSummary: {
      sessionId,
      durationSec: 90,
      openerHeard: true,
      language: 'en',
      lines: [{ sessionId, speaker: 'user', text, lang: 'en', t: 1000 }],
      corrections: [
        { original: text, suggestion: 'I enjoy hiking.', note: text },
      ],
    },
    deleteFact: { factId },
    deleteAllFacts: {},
    deleteSession: { sessionId },
    deleteAccount: {},
  };
}
