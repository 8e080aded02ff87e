import type { QueuedSession } from './ports';
import type { SessionSnapshot } from './types';

export function buildQueuedSession(
  snapshot: SessionSnapshot,
  details: Pick<QueuedSession, 'startedAt' | 'language' | 'openerHeard'>,
): QueuedSession {
  return {
    ...details,
    sessionId: snapshot.sessionId,
    durationSec: snapshot.elapsedSec,
    lines: snapshot.lines.map(
      ({ sessionId, speaker, text, lang, gloss, t }) => ({
        sessionId,
        speaker,
        text,
        lang,
        gloss,
        t,
      }),
    ),
    corrections: [...snapshot.corrections],
  };
}
