import type { ErrorReason } from '../../../contract/errors';
import { isTransientFailure } from '../retryingCall';
import { MAX_CONSECUTIVE_SILENCE_PROMPTS } from '../sessionConfig';
import type { TurnCall } from './turnCall';
import type { TurnClient } from './turnClient';

interface SilencePrompterListener {
  onPromptReady(): void;
  onFatalFailure(reason: ErrorReason): void;
}

/** Fetches the either-or question for a silent learner, and holds it until it can be played. */
export class SilencePrompter {
  private call: TurnCall | null = null;
  private promptCount = 0;

  constructor(
    private readonly client: TurnClient,
    private readonly listener: SilencePrompterListener,
  ) {}

  requestPrompt(): void {
    if (this.call || this.promptCount >= MAX_CONSECUTIVE_SILENCE_PROMPTS) {
      return;
    }
    this.promptCount += 1;
    this.call = this.client.requestSilencePrompt({
      onClipReceived: () => this.listener.onPromptReady(),
      onCompletedWithoutReply: () => this.cancelPrompt(),
      onFailure: reason => {
        this.cancelPrompt();
        if (!isTransientFailure(reason)) {
          this.listener.onFatalFailure(reason);
        }
      },
    });
  }

  /** Hands over the prompt's call once it has audio. */
  takeReadyPrompt(): TurnCall | null {
    const { call } = this;
    if (!call?.reply.hasQueuedClips()) {
      return null;
    }
    this.call = null;
    return call;
  }

  /** Call this when the learner has spoken. */
  resetPrompts(): void {
    this.cancelPrompt();
    this.promptCount = 0;
  }

  private cancelPrompt(): void {
    this.call?.cancelCall();
    this.call = null;
  }
}
