import { encodeSpeech } from '../../../contract/audio';
import {
  getEndOfTurnTimeoutMs,
  isLikelyComplete,
} from '../../../contract/endOfTurn';
import type { ErrorReason } from '../../../contract/errors';
import type { Level } from '../../../contract/primitives';
import { joinText } from '../../../contract/text';
import type { ReplyMode } from '../../../contract/turn';
import type { SpeechEvent } from '../hearing/speechDetector';
import type { CancelTimer, Clock } from '../ports';
import type { LineWriter } from '../transcript';
import type { Overlap } from './replyPlayer';
import type { TurnCall } from './turnCall';
import type { TurnClient } from './turnClient';
import {
  DEFAULT_END_OF_TURN_TIMEOUT_MS,
  LONG_PAUSE_MS,
  LONG_PAUSE_TIMEOUT_MS,
  MAX_DISCARDED_REPLY_COUNT,
  REPLY_LEAD_TIME_MS,
} from './turnConfig';
import { UtteranceBuffer, type UtteranceWindow } from './utteranceBuffer';

export type TurnResult =
  /** `call.reply` is due and has its first clip. */
  | { type: 'answered'; call: TurnCall; line: LineWriter }
  /** Noise, a backchannel, an echo, or speech that was not meant for the companion. */
  | { type: 'ignored' }
  | { type: 'failed'; reason: ErrorReason };

interface LearnerTurnOptions {
  clock: Clock;
  client: TurnClient;
  level: Level;
  line: LineWriter;
  /** Set if the turn started during a reply. */
  overlap: Overlap | null;
  isPaused(): boolean;
  onClosed(result: TurnResult): void;
}

/**
 * One learner turn, from its first speech until its reply is due. Each pause starts a call, and
 * the reply of the newest call is held until the end-of-turn timeout has passed in silence.
 */
export class LearnerTurn {
  private utterance = new UtteranceBuffer();
  private line: LineWriter;
  private overlap: Overlap | null;
  /** The first half of the line, if this turn continues the previous one. */
  private continuedText = '';
  /** Oldest first. All but the last are superseded. */
  private readonly calls: TurnCall[] = [];
  private isReplyRequested = false;
  private discardedReplyCount = 0;
  private hasLongPause = false;
  /** Null while the learner is speaking. */
  private speechEndMs: number | null = null;
  private cancelTimer?: CancelTimer;

  constructor(private readonly options: LearnerTurnOptions) {
    this.line = options.line;
    this.overlap = options.overlap;
  }

  getText(): string {
    return joinText(this.continuedText, this.utterance.getText());
  }

  isOverlapping(): boolean {
    return this.overlap !== null;
  }

  isFullyTranscribed(): boolean {
    return this.speechEndMs !== null && this.utterance.isFullyTranscribed();
  }

  /** Negative until the reply is due, and null while the learner is speaking. */
  getReplyOverdueMs(): number | null {
    if (this.speechEndMs === null) {
      return null;
    }
    const silenceMs = this.options.clock.getMonotonicMs() - this.speechEndMs;
    return silenceMs - this.getTimeoutMs();
  }

  handleSpeechEvent(event: SpeechEvent): void {
    const nowMs = this.options.clock.getMonotonicMs();
    this.cancelTimer?.();
    this.hasLongPause ||= nowMs - (this.speechEndMs ?? nowMs) >= LONG_PAUSE_MS;
    this.speechEndMs = null;
    if (event.type === 'speechContinued') {
      this.sendCall(this.utterance.appendSegment(event.samples), 'never');
    } else if (event.type === 'speechPaused') {
      this.speechEndMs = nowMs - event.silenceMs;
      this.sendCall(this.utterance.appendSegment(event.samples), 'ifComplete');
    }
  }

  /** Gives the learner the whole timeout again after a pause of the session. */
  resumeTurn(): void {
    if (this.speechEndMs !== null) {
      this.speechEndMs = this.options.clock.getMonotonicMs();
      this.advanceTurn();
    }
  }

  /** Keeps the line as it stands. `onClosed` is not called. */
  cancelTurn(): void {
    this.cancelTimer?.();
    this.calls.splice(0).forEach(call => call.cancelCall());
  }

  /** Takes the next step towards the reply, or sets a timer for when that step is due. */
  private advanceTurn(): void {
    this.cancelTimer?.();
    const overdueMs = this.getReplyOverdueMs();
    if (
      overdueMs === null ||
      !this.isFullyTranscribed() ||
      this.options.isPaused()
    ) {
      return;
    }
    if (!this.isReplyRequested && !this.getText()) {
      this.closeTurn({ type: 'ignored' });
      return;
    }
    const mayRequestEarly =
      !this.isReplyRequested &&
      (this.canSpeculate() || !isLikelyComplete(this.getText()));
    const delayMs = -overdueMs - (mayRequestEarly ? REPLY_LEAD_TIME_MS : 0);
    const call = this.calls.at(-1);
    if (delayMs > 0) {
      this.cancelTimer = this.options.clock.startTimer(Math.ceil(delayMs), () =>
        this.advanceTurn(),
      );
    } else if (!this.isReplyRequested) {
      this.sendCall(null, 'always');
    } else if (call?.reply.hasQueuedClips()) {
      this.calls.pop();
      this.closeTurn({ type: 'answered', call, line: this.line });
    }
  }

  private getTimeoutMs(): number {
    const text = this.isFullyTranscribed() ? this.getText() : '';
    if (!text) {
      return DEFAULT_END_OF_TURN_TIMEOUT_MS;
    }
    const timeoutMs = getEndOfTurnTimeoutMs(text, this.options.level);
    return this.hasLongPause && !this.canSpeculate()
      ? Math.max(timeoutMs, LONG_PAUSE_TIMEOUT_MS)
      : timeoutMs;
  }

  private canSpeculate(): boolean {
    return (
      !this.overlap &&
      !this.options.isPaused() &&
      this.discardedReplyCount < MAX_DISCARDED_REPLY_COUNT
    );
  }

  private sendCall(window: UtteranceWindow | null, mode: ReplyMode): void {
    this.calls.at(-1)?.supersedeCall();
    this.discardedReplyCount += this.isReplyRequested ? 1 : 0;
    const replyMode =
      mode === 'ifComplete' && !this.canSpeculate() ? 'never' : mode;
    const precedingText = window
      ? joinText(this.continuedText, window.precedingText)
      : this.getText();
    const audio = window && encodeSpeech(window.samples);

    this.isReplyRequested = replyMode !== 'never';
    const call = this.options.client.sendSpeech(
      { precedingText, audio, replyMode },
      this.line.id,
      {
        onTranscript: text => {
          const olderCalls = this.calls.splice(0, this.calls.indexOf(call));
          olderCalls.forEach(olderCall => olderCall.cancelCall());
          if (window) {
            this.handleTranscript(window, text);
          }
        },
        onGloss: gloss => this.line.updateLine({ gloss }),
        onClipReceived: () => this.advanceTurn(),
        onCompletedWithoutReply: outcome => this.handleNoReply(outcome),
        onFailure: reason => this.closeTurn({ type: 'failed', reason }),
      },
    );
    this.calls.push(call);
  }

  private handleTranscript(window: UtteranceWindow, transcript: string): void {
    this.utterance.applyTranscript(window, transcript);
    const serverText = joinText(window.precedingText, transcript);
    if (
      this.utterance.isNewest(window) &&
      serverText !== this.utterance.getText()
    ) {
      // The recognizer lost words that it had heard before, so this reply would miss them.
      this.isReplyRequested = false;
    }

    if (this.overlap) {
      const isFinal = this.isFullyTranscribed();
      const decision = this.overlap.decideOverlap(this.getText(), isFinal);
      if (decision === 'ignored') {
        this.closeTurn({ type: 'ignored' });
      }
      if (decision !== 'accepted') {
        return;
      }
      this.line = this.overlap.continuedLine ?? this.line;
      this.continuedText = this.line.getText();
      this.overlap = null;
    }
    this.line.updateLine({ text: this.getText() });
    this.advanceTurn();
  }

  private handleNoReply(outcome: 'noReply' | 'notAddressed'): void {
    this.isReplyRequested = false;
    if (outcome === 'notAddressed') {
      this.cancelTurn();
      this.utterance = new UtteranceBuffer();
      this.line.updateLine({ text: this.continuedText, gloss: undefined });
    }
    this.advanceTurn();
  }

  private closeTurn(result: TurnResult): void {
    this.cancelTurn();
    this.options.onClosed(result);
  }
}
