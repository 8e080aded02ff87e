import type {
  ReplyMode,
  TurnContext,
  VoiceTurnRequest,
} from '../../../contract/turn';
import { Reply } from '../playback/reply';
import type { EnginePorts } from '../ports';
import type { Transcript } from '../transcript';
import { TurnCall, type TurnCallListener } from './turnCall';

/** The part of a turn's context that is fixed for the session. */
export type SessionContext = Omit<TurnContext, 'slowSpeech' | 'recentLines'>;

interface Speech {
  precedingText: string;
  audio: string | null;
  replyMode: ReplyMode;
}

/** Starts `voiceTurn` calls with the session's current context. */
export class TurnClient {
  private slowSpeech = false;

  constructor(
    private readonly ports: EnginePorts,
    private readonly sessionContext: SessionContext,
    private readonly transcript: Transcript,
  ) {}

  enableSlowSpeech(): void {
    this.slowSpeech = true;
  }

  /** `openLineId` is the line that `speech` belongs to, which the context leaves out. */
  sendSpeech(
    speech: Speech,
    openLineId: number,
    listener: TurnCallListener,
  ): TurnCall {
    const fullContext = this.buildContext(openLineId);
    const context =
      speech.replyMode === 'never'
        ? { ...fullContext, facts: [], recentLines: [] }
        : fullContext;
    return this.startCall({ kind: 'speech', context, ...speech }, listener);
  }

  requestSilencePrompt(listener: TurnCallListener): TurnCall {
    const context = this.buildContext();
    return this.startCall({ kind: 'silence', context }, listener);
  }

  private buildContext(excludedLineId?: number): TurnContext {
    return {
      ...this.sessionContext,
      slowSpeech: this.slowSpeech,
      recentLines: this.transcript.getRecentLines(excludedLineId),
    };
  }

  private startCall(
    request: VoiceTurnRequest,
    listener: TurnCallListener,
  ): TurnCall {
    const reply = new Reply(
      this.ports,
      this.transcript.createLine('companion'),
    );
    return new TurnCall(this.ports, request, reply, listener);
  }
}
