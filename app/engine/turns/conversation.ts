import type { ErrorReason } from '../../../contract/errors';
import { MAX_SEGMENT_MS, type SpeechEvent } from '../hearing/speechDetector';
import { playCue } from '../playback/clipPlayback';
import type { Reply } from '../playback/reply';
import type { AudioRoute, EnginePorts } from '../ports';
import { getEndReason, isTransientFailure } from '../retryingCall';
import { Stopwatch } from '../timing';
import type { LineWriter, Transcript } from '../transcript';
import type { Activity, EndReason, Notice } from '../types';
import { ReplyPlayer } from './replyPlayer';
import { LearnerTurn, type TurnResult } from './learnerTurn';
import { SilencePrompter } from './silencePrompter';
import type { TurnCall } from './turnCall';
import { TurnClient, type SessionContext } from './turnClient';
import {
  LINE_SPLIT_LENGTH,
  OVERLAP_SEGMENT_MS,
  STILL_THINKING_DELAY_MS,
} from './turnConfig';

interface ConversationListener {
  onChange(): void;
  onEnded(reason: EndReason): void;
}

/** Alternates between the learner's turns and the companion's replies. */
export class Conversation {
  private readonly client: TurnClient;
  private readonly player: ReplyPlayer;
  private readonly prompter: SilencePrompter;
  /** Time since the last reply or failed turn. Ignored speech does not reset it. */
  private readonly silence: Stopwatch;
  private turn: LearnerTurn | null = null;
  private lastPlayedCall: TurnCall | null = null;
  private isRepeatRequested = false;
  private isPaused = false;

  constructor(
    private readonly ports: EnginePorts,
    private readonly context: SessionContext,
    private readonly transcript: Transcript,
    private readonly listener: ConversationListener,
  ) {
    this.client = new TurnClient(ports, context, transcript);
    this.silence = new Stopwatch(ports.clock);
    this.player = new ReplyPlayer(ports.clock, reply =>
      this.handleReplyEnded(reply),
    );
    this.prompter = new SilencePrompter(this.client, {
      onPromptReady: () => this.playReadyPrompt(),
      onFatalFailure: reason => listener.onEnded(getEndReason(reason)),
    });
  }

  getActivity(): Activity {
    if (this.player.isSpeaking()) {
      return 'speaking';
    }
    return this.isReplyOverdueBy(0) ? 'thinking' : 'listening';
  }

  getNotice(): Notice | null {
    if (this.isReplyOverdueBy(STILL_THINKING_DELAY_MS)) {
      return 'stillThinking';
    }
    return this.isRepeatRequested ? 'repeatRequested' : null;
  }

  /** Zero while either side may be speaking. */
  getSilenceMs(): number {
    return this.isIdle() ? this.silence.getElapsedMs() : 0;
  }

  getMaxSegmentMs(): number {
    return this.turn?.isOverlapping() ? OVERLAP_SEGMENT_MS : MAX_SEGMENT_MS;
  }

  isAcceptingInput(): boolean {
    return !this.isPaused && !this.player.isBlockingInput();
  }

  hasUntranscribedSpeech(): boolean {
    return this.turn !== null && !this.turn.isFullyTranscribed();
  }

  startConversation(opener: Reply): void {
    this.silence.setRunning(true);
    this.player.playReply(opener, null);
  }

  /** No reply starts after this. The open turn still receives its transcript. */
  stopReplies(): void {
    this.isPaused = true;
    this.prompter.resetPrompts();
    this.player.stopReply();
    this.lastPlayedCall?.cancelCall();
  }

  cancelTurn(): void {
    this.turn?.cancelTurn();
    this.turn = null;
  }

  interruptReply(): void {
    this.player.stopReply();
  }

  requestSilencePrompt(): void {
    this.prompter.requestPrompt();
  }

  resetSilence(): void {
    this.silence.resetTime();
  }

  setRoute(route: AudioRoute): void {
    this.player.setRoute(route);
  }

  setPaused(isPaused: boolean): void {
    if (isPaused === this.isPaused) {
      return;
    }
    this.isPaused = isPaused;
    this.silence.setRunning(!isPaused);
    this.player.setPaused(isPaused);
    if (!isPaused) {
      this.turn?.resumeTurn();
      this.playReadyPrompt();
    }
  }

  handleSpeechEvent(event: SpeechEvent): void {
    if (event.type === 'speechStarted') {
      this.isRepeatRequested = false;
      this.openTurn();
    }
    this.turn?.handleSpeechEvent(event);
    this.listener.onChange();
  }

  private openTurn(): void {
    if (
      this.turn?.isFullyTranscribed() &&
      this.turn.getText().length >= LINE_SPLIT_LENGTH
    ) {
      this.cancelTurn();
    }
    this.turn ??= new LearnerTurn({
      clock: this.ports.clock,
      client: this.client,
      level: this.context.level,
      line: this.transcript.createLine('user'),
      overlap: this.player.beginOverlap(),
      isPaused: () => this.isPaused,
      onClosed: result => this.handleTurnClosed(result),
    });
  }

  private handleTurnClosed(result: TurnResult): void {
    this.turn = null;
    if (result.type === 'ignored') {
      this.player.restoreVolume();
      this.playReadyPrompt();
    } else if (result.type === 'answered') {
      this.prompter.resetPrompts();
      this.playCall(result.call, result.line);
    } else {
      this.handleTurnFailure(result.reason);
    }
    this.listener.onChange();
  }

  private handleTurnFailure(reason: ErrorReason): void {
    if (!isTransientFailure(reason)) {
      this.listener.onEnded(getEndReason(reason));
      return;
    }
    this.prompter.resetPrompts();
    this.player.restoreVolume();
    this.resetSilence();
    this.isRepeatRequested = true;
    void playCue(this.ports, 'repeat');
  }

  private handleReplyEnded(reply: Reply): void {
    this.resetSilence();
    if (reply.hasFailed()) {
      this.listener.onEnded('serviceUnavailable');
    } else if (reply.hasFinished() && reply.intents.has('goodbye')) {
      this.listener.onEnded('goodbye');
    } else {
      this.listener.onChange();
    }
  }

  private playReadyPrompt(): void {
    const call = this.isIdle() ? this.prompter.takeReadyPrompt() : null;
    if (call) {
      this.playCall(call, null);
    }
  }

  private playCall(call: TurnCall, answeredLine: LineWriter | null): void {
    if (call.reply.intents.has('slower')) {
      this.client.enableSlowSpeech();
    }
    this.isRepeatRequested = false;
    this.lastPlayedCall = call;
    this.player.playReply(call.reply, answeredLine);
  }

  private isIdle(): boolean {
    return !this.isPaused && !this.turn && !this.player.isSpeaking();
  }

  private isReplyOverdueBy(delayMs: number): boolean {
    const overdueMs = this.turn?.getReplyOverdueMs() ?? null;
    return !this.isPaused && overdueMs !== null && overdueMs >= delayMs;
  }
}
