import { ApiError, type ErrorReason } from '../../../contract/errors';
import { GLOSS_TIMEOUT_MS } from '../../../contract/limits';
import type {
  TurnEvent,
  VoiceTurnRequest,
  VoiceTurnResponse,
} from '../../../contract/turn';
import type { Reply } from '../playback/reply';
import type { EnginePorts } from '../ports';
import { isTransientFailure, RetryingCall } from '../retryingCall';

export interface TurnCallListener {
  onTranscript?(text: string): void;
  onGloss?(gloss: string): void;
  onClipReceived(): void;
  onCompletedWithoutReply(outcome: 'noReply' | 'notAddressed'): void;
  onFailure(reason: ErrorReason): void;
}

/** One `voiceTurn` call. It streams the server's events into `reply`. */
export class TurnCall {
  private readonly call: RetryingCall<VoiceTurnResponse>;
  private glossDeadlineMs = 0;
  private hasTranscript = false;
  private hasWholeReply = false;
  private isSuperseded = false;

  constructor(
    private readonly ports: Pick<EnginePorts, 'api' | 'clock' | 'connectivity'>,
    private readonly request: VoiceTurnRequest,
    readonly reply: Reply,
    private readonly listener: TurnCallListener,
  ) {
    this.call = new RetryingCall(ports, {
      sendAttempt: signal => this.sendAttempt(signal),
      // A retry would repeat words that the learner has already heard.
      canRetry: () => !reply.hasStarted() && !this.hasWholeReply,
      onSuccess: ({ outcome }) => {
        if (outcome !== 'replied' && !this.isSuperseded) {
          listener.onCompletedWithoutReply(outcome);
        }
      },
      onFailure: reason => this.handleFailure(reason),
    });
    this.call.startCall();
  }

  /** Discards the reply. An outstanding transcript still arrives, so a slow recognizer progresses. */
  supersedeCall(): void {
    this.isSuperseded = true;
    this.call.disableRetries();
    this.reply.stopPlayback();
    const hasAudio = this.request.kind === 'speech' && this.request.audio;
    if (this.hasTranscript || !hasAudio) {
      this.call.cancelCall();
    }
  }

  cancelCall(): void {
    this.call.cancelCall();
    this.reply.stopPlayback();
  }

  private async sendAttempt(signal: AbortSignal): Promise<VoiceTurnResponse> {
    this.reply.clearClips();
    this.reply.intents.clear();
    this.restartGlossTimeout();
    const response = await this.ports.api.streamVoiceTurn(
      this.request,
      event => {
        if (!signal.aborted) {
          this.handleEvent(event);
        }
      },
      signal,
    );
    const isReplyRequired =
      this.request.kind === 'speech' && this.request.replyMode === 'always';
    if (isReplyRequired && response.outcome === 'noReply') {
      throw new ApiError('aiUnavailable', 'replyMode "always" got no reply');
    }
    return response;
  }

  private handleEvent(event: TurnEvent): void {
    switch (event.type) {
      case 'transcript':
        this.handleTranscript(event.text);
        break;
      case 'intent':
        this.reply.intents.add(event.intent);
        break;
      case 'audio':
        this.call.restartTimeout();
        this.reply.addClip(event.clip);
        this.listener.onClipReceived();
        break;
      case 'replyEnd':
        this.hasWholeReply = true;
        this.reply.markLastClip();
        break;
      case 'correction':
        this.reply.line.updateLine({ correction: event.correction });
        break;
      case 'gloss':
        if (this.ports.clock.getMonotonicMs() <= this.glossDeadlineMs) {
          this.listener.onGloss?.(event.gloss);
        }
        break;
    }
  }

  private handleTranscript(text: string): void {
    if (this.isSuperseded) {
      this.call.cancelCall();
    } else if (!this.hasTranscript) {
      // A retry's transcript is no progress, or a stream that always breaks would never time out.
      this.call.restartTimeout();
    }
    this.hasTranscript = true;
    this.restartGlossTimeout();
    this.listener.onTranscript?.(text);
  }

  private handleFailure(reason: ErrorReason): void {
    // The call that superseded this one carries the same audio.
    const isRedundant = this.isSuperseded && isTransientFailure(reason);
    if (this.reply.hasStarted()) {
      this.reply.markLastClip();
    } else if (!this.hasWholeReply && !isRedundant) {
      this.listener.onFailure(reason);
    }
  }

  private restartGlossTimeout(): void {
    this.glossDeadlineMs = this.ports.clock.getMonotonicMs() + GLOSS_TIMEOUT_MS;
  }
}
