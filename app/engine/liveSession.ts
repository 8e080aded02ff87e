import type { ResponseOf } from '../../contract/callables';
import { MAX_SESSION_SEC } from '../../contract/limits';
import type { AudioStatus } from './audio/audioController';
import { SpeechInput } from './hearing/speechInput';
import { Reply } from './playback/reply';
import type { EnginePorts, VadModel } from './ports';
import { FINAL_TRANSCRIPT_TIMEOUT_MS } from './sessionConfig';
import { Stopwatch, waitWithTimeout } from './timing';
import { Transcript } from './transcript';
import { Conversation } from './turns/conversation';
import type { EndReason, SessionOptions, SessionSnapshot } from './types';

interface LiveSessionListener {
  onChange(): void;
  onInputLevel(level: number): void;
  onEnded(reason: EndReason): void;
}

type LiveStatus = Pick<
  SessionSnapshot,
  'elapsedSec' | 'activity' | 'notice' | 'lines'
>;

/** The `live` state: connects the microphone, the conversation, the transcript and the timer. */
export class LiveSession {
  readonly conversation: Conversation;
  private readonly elapsed: Stopwatch;
  private readonly transcript: Transcript;
  private readonly opener: Reply;
  /** Set between `startConversation` and `stopConversation`. */
  private speechInput: SpeechInput | null = null;
  private muted = false;
  private onTranscribed?: () => void;

  /** Loads the opener's clips, so that they are ready when the countdown ends. */
  constructor(
    private readonly ports: EnginePorts,
    {
      sessionId,
      language,
      glossEnabled,
    }: SessionOptions & { sessionId: string },
    { opener, ...serverContext }: ResponseOf<'startSession'>,
    private readonly listener: LiveSessionListener,
  ) {
    const context = { ...serverContext, sessionId, language, glossEnabled };
    this.elapsed = new Stopwatch(ports.clock);
    this.transcript = new Transcript(
      sessionId,
      () => this.elapsed.getElapsedMs(),
      () => this.handleChange(),
    );
    this.conversation = new Conversation(ports, context, this.transcript, {
      onChange: () => this.handleChange(),
      onEnded: reason => listener.onEnded(reason),
    });
    this.opener = new Reply(ports, this.transcript.createLine('companion'));
    opener.forEach(clip => this.opener.addClip(clip));
    this.opener.markLastClip();
  }

  getStatus(): LiveStatus {
    const elapsedSec = Math.floor(this.elapsed.getElapsedMs() / 1000);
    return {
      elapsedSec: Math.min(elapsedSec, MAX_SESSION_SEC),
      activity: this.conversation.getActivity(),
      notice: this.conversation.getNotice(),
      lines: this.transcript.getLines(),
    };
  }

  /** The opener ends with its question, so it counts once it has finished or been answered. */
  wasOpenerHeard(): boolean {
    const lines = this.transcript.getLines();
    return (
      this.opener.hasFinished() || lines.some(line => line.speaker === 'user')
    );
  }

  startConversation(vadModel: VadModel, audioStatus: AudioStatus): void {
    this.speechInput = new SpeechInput(vadModel, {
      onSpeechEvent: event => {
        if (this.speechInput) {
          this.conversation.handleSpeechEvent(event);
        }
      },
      onInputLevel: level => this.listener.onInputLevel(level),
      onError: () => this.listener.onEnded('microphoneFailed'),
      getMaxSegmentMs: () => this.conversation.getMaxSegmentMs(),
    });
    this.applyAudioStatus(audioStatus);
    this.conversation.startConversation(this.opener);
  }

  /** Goes silent at once. Resolves when the learner's last words are in the transcript. */
  async stopConversation(): Promise<void> {
    this.elapsed.setRunning(false);
    this.conversation.stopReplies();
    this.opener.stopPlayback();
    this.updateInputGate();
    await waitWithTimeout(
      this.ports.clock,
      FINAL_TRANSCRIPT_TIMEOUT_MS,
      this.waitForTranscript(),
    );
    this.speechInput = null;
    this.conversation.cancelTurn();
  }

  applyAudioStatus({ route, muted, pauseReason }: AudioStatus): void {
    this.muted = muted;
    this.elapsed.setRunning(pauseReason === null);
    this.conversation.setRoute(route);
    this.conversation.setPaused(pauseReason !== null);
    this.updateInputGate();
  }

  addSamples(samples: Int16Array): void {
    this.updateInputGate();
    this.speechInput?.addSamples(samples);
  }

  private async waitForTranscript(): Promise<void> {
    await this.speechInput?.waitForQueue();
    if (this.conversation.hasUntranscribedSpeech()) {
      await new Promise<void>(resolve => {
        this.onTranscribed = resolve;
      });
    }
  }

  private handleChange(): void {
    this.listener.onChange();
    if (!this.conversation.hasUntranscribedSpeech()) {
      this.onTranscribed?.();
    }
  }

  private updateInputGate(): void {
    this.speechInput?.setEnabled(
      !this.muted && this.conversation.isAcceptingInput(),
    );
  }
}
