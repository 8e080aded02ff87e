/** An in-memory server that follows the `voiceTurn` protocol with fixed delays. */
import { decodeSpeech } from '../../../functions/src/ai/speechDecoding';
import { isLikelyComplete } from '../../../contract/endOfTurn';
import { ApiError } from '../../../contract/errors';
import { joinText } from '../../../contract/text';

export const OPENER_TEXT = 'Hi! How was your day?';
export const COMPANION_WORD_MS = 300;

export function createClip(text) {
  const durationMs = text.split(' ').length * COMPANION_WORD_MS;
  return { text, durationMs, wavBase64: Buffer.from(text).toString('base64') };
}

export function createFakeSessionApi({ clock, codec, connectivity }) {
  let replyCount = 0;

  /** Tests change these fields to script the server. */
  const server = {
    startDelayMs: 600,
    transcriptDelayMs: 200,
    replyDelayMs: 500,
    replyEndDelayMs: 100,
    annotationDelayMs: 300,
    saveDelayMs: 500,
    /** Returns `{clauses, intent?, correction?, gloss?}` or `{notAddressed: true}`. */
    getReply: _text => ({ clauses: [`Reply number ${++replyCount}?`] }),
    /** Error reasons for the next calls, by the step at which each is thrown. */
    failures: { start: [], transcript: [], reply: [], replyEnd: [], save: [] },
    startRequests: [],
    turnRequests: [],
    saveRequests: [],
    /** The text of each turn for which a reply was generated. */
    answeredTexts: [],
  };

  async function runStep(step, delayMs) {
    const wasOnline = connectivity.isOnline();
    await new Promise(resolve => clock.startTimer(delayMs, resolve));
    const isOnline = wasOnline && connectivity.isOnline();
    const reason = isOnline ? server.failures[step]?.shift() : 'network';
    if (reason) {
      throw new ApiError(reason, `scripted failure at step ${step}`);
    }
  }

  async function streamReply(text, onEvent) {
    server.answeredTexts.push(text);
    const { clauses, intent, correction, gloss, notAddressed } =
      server.getReply(text);
    await runStep('reply', server.replyDelayMs);
    if (notAddressed) {
      return { outcome: 'notAddressed' };
    }
    if (intent) {
      onEvent({ type: 'intent', intent });
    }
    clauses.forEach(clause =>
      onEvent({ type: 'audio', clip: createClip(clause) }),
    );
    await runStep('replyEnd', server.replyEndDelayMs);
    onEvent({ type: 'replyEnd' });
    await runStep('annotation', server.annotationDelayMs);
    if (correction) {
      onEvent({ type: 'correction', correction });
    }
    if (gloss) {
      onEvent({ type: 'gloss', gloss });
    }
    return { outcome: 'replied' };
  }

  async function streamVoiceTurn(request, onEvent) {
    server.turnRequests.push(request);
    if (request.kind === 'warmup') {
      return { outcome: 'noReply' };
    }
    if (request.kind === 'silence') {
      return streamReply('', onEvent);
    }
    let text = request.precedingText;
    if (request.audio) {
      const transcript = codec.transcribeSpeech(decodeSpeech(request.audio));
      await runStep('transcript', server.transcriptDelayMs);
      onEvent({ type: 'transcript', text: transcript });
      text = joinText(text, transcript);
    }
    const isReplyAllowed =
      request.replyMode === 'always' ||
      (request.replyMode === 'ifComplete' && isLikelyComplete(text));
    return text && isReplyAllowed
      ? streamReply(text, onEvent)
      : { outcome: 'noReply' };
  }

  const api = {
    streamVoiceTurn,
    startSession: async request => {
      server.startRequests.push(request);
      await runStep('start', server.startDelayMs);
      return {
        level: 'beginner',
        localDate: '2027-03-09',
        opener: [createClip(OPENER_TEXT)],
        facts: [],
      };
    },
    saveSummary: async request => {
      server.saveRequests.push(request);
      await runStep('save', server.saveDelayMs);
      const session = {
        id: request.sessionId,
        durationSec: request.durationSec,
      };
      return { session, user: {}, newFacts: [], levelChange: null };
    },
  };

  return { api, server };
}
