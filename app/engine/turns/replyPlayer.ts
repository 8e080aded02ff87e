import { splitWords } from '../../../contract/text';
import type { Reply } from '../playback/reply';
import type { AudioRoute, Clock } from '../ports';
import type { LineWriter } from '../transcript';
import { classifyOverlap, type OverlapKind } from './overlapClassifier';
import {
  CONTINUATION_WINDOW_MS,
  DUCKED_VOLUME,
  EARLY_ANSWER_WINDOW_MS,
  ECHO_TAIL_MS,
  LOUDSPEAKER_TAIL_MS,
} from './turnConfig';

export type OverlapDecision = 'undecided' | 'ignored' | 'accepted';

/** Speech that started during a reply, and is not yet known to be a turn. */
export interface Overlap {
  /** The learner's previous line, if accepted speech continues it. */
  continuedLine: LineWriter | null;
  /** `isFinal` is false while more speech or text is to come. Accepting stops the reply. */
  decideOverlap(text: string, isFinal: boolean): OverlapDecision;
}

interface ActiveReply {
  reply: Reply;
  answeredLine: LineWriter | null;
  startedAtMs: number;
}

function getOverlapDecision(
  kind: OverlapKind,
  { isAnswer, isFinal }: { isAnswer: boolean; isFinal: boolean },
): OverlapDecision {
  if (kind === 'interruption' || (kind === 'backchannel' && isAnswer)) {
    return 'accepted';
  }
  return isFinal || kind === 'echo' ? 'ignored' : 'undecided';
}

/** Plays one reply at a time, and decides whether the learner can talk over it. */
export class ReplyPlayer {
  private active: ActiveReply | null = null;
  private lastReply: Reply | null = null;
  private route: AudioRoute = 'loudspeaker';
  private hasRouteEchoed = false;

  constructor(
    private readonly clock: Clock,
    private readonly onReplyEnded: (reply: Reply) => void,
  ) {}

  isSpeaking(): boolean {
    return this.active !== null;
  }

  /** True while the microphone would pick up the companion's own voice. */
  isBlockingInput(): boolean {
    // "You too!" over a goodbye must not keep the session open.
    if (this.active?.reply.intents.has('goodbye')) {
      return true;
    }
    if (this.route === 'headset' && !this.hasRouteEchoed) {
      return false;
    }
    const tailMs = this.hasRouteEchoed ? ECHO_TAIL_MS : LOUDSPEAKER_TAIL_MS;
    return (
      this.lastReply !== null && this.lastReply.getMsSinceAudible() < tailMs
    );
  }

  setRoute(route: AudioRoute): void {
    if (route !== this.route) {
      this.route = route;
      this.hasRouteEchoed = false;
    }
  }

  setPaused(isPaused: boolean): void {
    if (isPaused) {
      this.active?.reply.pausePlayback();
    } else {
      this.active?.reply.resumePlayback();
    }
  }

  playReply(reply: Reply, answeredLine: LineWriter | null): void {
    const startedAtMs = this.clock.getMonotonicMs();
    this.active = { reply, answeredLine, startedAtMs };
    this.lastReply = reply;
    reply.startPlayback(() => this.endReply(reply));
  }

  stopReply(): void {
    if (this.active) {
      const { reply } = this.active;
      reply.stopPlayback();
      this.endReply(reply);
    }
  }

  restoreVolume(): void {
    this.active?.reply.setVolume(1);
  }

  /** Ducks the current reply. Returns null if there is none. */
  beginOverlap(): Overlap | null {
    if (!this.active) {
      return null;
    }
    const { reply, answeredLine, startedAtMs } = this.active;
    const playedMs = this.clock.getMonotonicMs() - startedAtMs;
    const continuedLine =
      playedMs < CONTINUATION_WINDOW_MS ? answeredLine : null;
    const heardText = continuedLine ? '' : reply.getPlayedText();
    const isAnswer = reply.isFinishingQuestion(EARLY_ANSWER_WINDOW_MS);
    reply.setVolume(DUCKED_VOLUME);
    return {
      continuedLine,
      decideOverlap: (text, isFinal) => {
        const kind = classifyOverlap(text, reply.line.getText(), isFinal);
        const decision = getOverlapDecision(kind, { isAnswer, isFinal });
        this.hasRouteEchoed ||= kind === 'echo';
        if (decision === 'accepted') {
          this.truncateReply(reply, heardText);
        }
        return decision;
      },
    };
  }

  /** Stops `reply` and cuts its line to `heardText`, the words played at full volume. */
  private truncateReply(reply: Reply, heardText: string): void {
    const unheardWords = splitWords(
      reply.line.getText().slice(heardText.length),
    );
    const overlappedLastWordOnly =
      !this.isSpeaking() && heardText !== '' && unheardWords.length <= 1;
    this.stopReply();
    if (!overlappedLastWordOnly) {
      reply.line.updateLine({ text: heardText });
    }
  }

  private endReply(reply: Reply): void {
    this.active = null;
    this.onReplyEnded(reply);
  }
}
