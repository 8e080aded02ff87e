import { splitWords } from '../../../contract/text';
import type { Reply } from '../playback/reply';
import type { AudioRoute, Clock } from '../ports';
import type { LineWriter } from '../transcript';
import { classifyOverlap } from './overlapClassifier';
import {
  CONTINUATION_WINDOW_MS,
  DUCKED_VOLUME,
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

/** Plays one reply at a time, and decides whether the learner can talk over it. */
export class CompanionVoice {
  private active: ActiveReply | null = null;
  private stoppedAtMs = -Infinity;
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
    if (this.route === 'headset' && !this.hasRouteEchoed) {
      return false;
    }
    const tailMs = this.hasRouteEchoed ? ECHO_TAIL_MS : LOUDSPEAKER_TAIL_MS;
    const sinceStopMs = this.clock.getMonotonicMs() - this.stoppedAtMs;
    return this.isSpeaking() || sinceStopMs < tailMs;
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
    reply.setVolume(DUCKED_VOLUME);
    return {
      continuedLine,
      decideOverlap: (text, isFinal) => {
        const decision = this.classifySpeech(reply, text, isFinal);
        if (decision === 'accepted') {
          this.yieldToLearner(reply, heardText);
        }
        return decision;
      },
    };
  }

  private classifySpeech(
    reply: Reply,
    text: string,
    isFinal: boolean,
  ): OverlapDecision {
    const replyText = reply.line.getText();
    const kind = classifyOverlap(text, replyText, isFinal);
    if (kind === 'echo') {
      this.hasRouteEchoed = true;
      return 'ignored';
    }
    const followsQuestion = !this.isSpeaking() && replyText.endsWith('?');
    if (
      kind === 'interruption' ||
      (kind === 'backchannel' && followsQuestion)
    ) {
      return 'accepted';
    }
    return isFinal ? 'ignored' : 'undecided';
  }

  /** Stops `reply` and cuts its line to `heardText`, the words played at full volume. */
  private yieldToLearner(reply: Reply, heardText: string): void {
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
    this.stoppedAtMs = this.clock.getMonotonicMs();
    this.onReplyEnded(reply);
  }
}
