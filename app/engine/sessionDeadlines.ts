import { DAILY_GOAL_SEC, MAX_SESSION_SEC } from '../../contract/limits';
import { playCue } from './playback/clipPlayback';
import type { EnginePorts } from './ports';
import {
  NETWORK_LOSS_TIMEOUT_MS,
  SILENCE_PROMPT_DELAY_MS,
  SILENCE_TIMEOUT_MS,
} from './sessionConfig';
import type { Conversation } from './turns/conversation';
import type { EndReason } from './types';

/** The session's time-based rules. The session evaluates them on each tick. */
export class SessionDeadlines {
  private offlineSinceMs: number | null = null;
  private hasReachedGoal = false;
  private wasStillThinking = false;

  constructor(
    private readonly ports: EnginePorts,
    private readonly onEnded: (reason: EndReason) => void,
  ) {}

  checkNetwork(): void {
    const nowMs = this.ports.clock.getMonotonicMs();
    if (this.ports.connectivity.isOnline()) {
      this.offlineSinceMs = null;
      return;
    }
    this.offlineSinceMs ??= nowMs;
    if (nowMs - this.offlineSinceMs >= NETWORK_LOSS_TIMEOUT_MS) {
      this.onEnded('networkLost');
    }
  }

  checkConversation(
    conversation: Conversation,
    elapsedSec: number,
    muted: boolean,
  ): void {
    if (elapsedSec >= MAX_SESSION_SEC) {
      this.onEnded('maxDuration');
      return;
    }
    if (elapsedSec >= DAILY_GOAL_SEC && !this.hasReachedGoal) {
      this.hasReachedGoal = true;
      conversation.resetSilence();
      void playCue(this.ports, 'chime');
    }

    const isStillThinking = conversation.getNotice() === 'stillThinking';
    if (isStillThinking && !this.wasStillThinking) {
      void playCue(this.ports, 'thinking');
    }
    this.wasStillThinking = isStillThinking;
    this.checkSilence(conversation, muted);
  }

  private checkSilence(conversation: Conversation, muted: boolean): void {
    const silenceMs = conversation.getSilenceMs();
    if (this.hasReachedGoal) {
      if (silenceMs >= SILENCE_TIMEOUT_MS) {
        this.onEnded('silenceTimeout');
      }
    } else if (muted) {
      // A muted learner cannot answer, and is about to speak when they unmute.
      conversation.resetSilence();
    } else if (silenceMs >= SILENCE_PROMPT_DELAY_MS) {
      conversation.requestSilencePrompt();
    }
  }
}
