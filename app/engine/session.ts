import { v4 as generateUuid } from 'uuid';
import type { ResponseOf } from '../../contract/callables';
import { AudioController } from './audio/audioController';
import { LiveSession } from './liveSession';
import { requestOpener, type OpenerRequest } from './openerRequest';
import type {
  CancelTimer,
  EnginePorts,
  QueuedSession,
  VadModel,
} from './ports';
import { buildQueuedSession } from './queuedSession';
import { getEndReason } from './retryingCall';
import {
  CHECKPOINT_INTERVAL_MS,
  COUNTDOWN_MS,
  TICK_INTERVAL_MS,
} from './sessionConfig';
import { SessionDeadlines } from './sessionDeadlines';
import { SnapshotStore } from './snapshotStore';
import type { EndReason, SessionController, SessionOptions } from './types';

/** Hermes has no `crypto`. The id is not a secret, and only has to be unique for one learner. */
function generateSessionId(): string {
  const random = Uint8Array.from({ length: 16 }, () => Math.random() * 256);
  return generateUuid({ random });
}

/** Moves one session through countdown, live and ending, to summarized or failed. */
class SessionLifecycle {
  private readonly sessionId = generateSessionId();
  readonly store = new SnapshotStore(this.sessionId);
  readonly levelListeners = new Set<(level: number) => void>();
  readonly audio: AudioController;
  /** Set once the server has sent the opener. */
  live: LiveSession | null = null;
  private readonly startedAt: number;
  private readonly countdownEndMs: number;
  private readonly deadlines: SessionDeadlines;
  private readonly openerRequest: OpenerRequest;
  /** Set once the model is loaded and capture has started. */
  private vadModel: VadModel | null = null;
  private lastCheckpointMs = -Infinity;
  private cancelTick?: CancelTimer;
  private hasEnded = false;

  constructor(
    private readonly ports: EnginePorts,
    private readonly options: SessionOptions,
  ) {
    const { timezone, language, nudgeTopic } = options;
    const onEnded = (reason: EndReason): void => this.endSession(reason);
    this.startedAt = ports.clock.getEpochMs();
    this.countdownEndMs = ports.clock.getMonotonicMs() + COUNTDOWN_MS;
    this.deadlines = new SessionDeadlines(ports, onEnded);
    this.audio = new AudioController(ports, {
      onSamples: samples => this.live?.addSamples(samples),
      onStatusChanged: () => this.handleAudioStatus(),
      onEnded,
    });
    this.openerRequest = requestOpener(
      ports,
      { sessionId: this.sessionId, timezone, language, nudgeTopic },
      {
        onSuccess: response => this.prepareLiveSession(response),
        onFailure: reason => onEnded(getEndReason(reason)),
      },
    );
  }

  async startCountdown(): Promise<void> {
    this.handleTick();
    try {
      [, this.vadModel] = await Promise.all([
        this.audio.startAudio(this.options.notificationLabels),
        this.ports.loadVadModel(),
      ]);
    } catch {
      this.endSession('microphoneFailed');
    }
    this.updateCountdown();
  }

  endSession(endReason: EndReason): void {
    if (this.hasEnded) {
      return;
    }
    this.hasEnded = true;
    this.cancelTick?.();
    void this.audio.stopAudio(this.stopAndSave());
    this.publishLiveStatus();
    this.store.updateSnapshot({ state: 'ending', endReason });
  }

  private prepareLiveSession(response: ResponseOf<'startSession'>): void {
    const options = { ...this.options, sessionId: this.sessionId };
    this.live = new LiveSession(this.ports, options, response, {
      onChange: () => this.publishLiveStatus(),
      onInputLevel: level =>
        this.levelListeners.forEach(listener => listener(level)),
      onEnded: reason => this.endSession(reason),
    });
    this.updateCountdown();
  }

  private handleTick(): void {
    // Ticks are aligned to the countdown, so that one falls exactly on its end.
    const remainingMs = this.countdownEndMs - this.ports.clock.getMonotonicMs();
    const delayMs =
      remainingMs > 0
        ? Math.min(remainingMs, TICK_INTERVAL_MS)
        : TICK_INTERVAL_MS;
    this.cancelTick = this.ports.clock.startTimer(delayMs, () =>
      this.handleTick(),
    );

    this.updateCountdown();
    this.publishLiveStatus();
    if (
      this.ports.clock.getMonotonicMs() - this.lastCheckpointMs >=
      CHECKPOINT_INTERVAL_MS
    ) {
      this.writeCheckpoint();
    }
    this.audio.checkDeadlines(this.store.getSnapshot().activity === 'speaking');
    this.deadlines.checkNetwork();
    const { state, elapsedSec, muted, pauseReason } = this.store.getSnapshot();
    if (this.live && state === 'live' && !pauseReason) {
      this.deadlines.checkConversation(
        this.live.conversation,
        elapsedSec,
        muted,
      );
    }
  }

  /** The countdown holds at 1 until the opener and the microphone are ready. */
  private updateCountdown(): void {
    if (this.store.getSnapshot().state !== 'countdown') {
      return;
    }
    const remainingMs = this.countdownEndMs - this.ports.clock.getMonotonicMs();
    const audioStatus = this.audio.getStatus();
    if (remainingMs > 0) {
      this.store.updateSnapshot({
        countdownSec: Math.ceil(remainingMs / 1000),
      });
    } else if (this.live && this.vadModel && !audioStatus.pauseReason) {
      this.live.startConversation(this.vadModel, audioStatus);
      this.store.updateSnapshot({ state: 'live', activity: 'speaking' });
    }
  }

  private handleAudioStatus(): void {
    const status = this.audio.getStatus();
    if (this.store.getSnapshot().state === 'live') {
      this.live?.applyAudioStatus(status);
    }
    const { muted, pauseReason } = status;
    this.store.updateSnapshot({ muted, pauseReason });
  }

  private publishLiveStatus(): void {
    if (!this.live) {
      return;
    }
    const { lines, ...status } = this.live.getStatus();
    const notice = this.ports.connectivity.isOnline()
      ? status.notice
      : 'reconnecting';
    if (lines === this.store.getSnapshot().lines) {
      this.store.updateSnapshot({ ...status, notice });
    } else {
      const corrections = lines.flatMap(line => line.correction ?? []);
      this.store.updateSnapshot({ ...status, notice, lines, corrections });
      this.writeCheckpoint();
    }
  }

  private writeCheckpoint(): void {
    this.lastCheckpointMs = this.ports.clock.getMonotonicMs();
    this.ports.outbox.writeCheckpoint(this.getQueuedSession());
  }

  private getQueuedSession(): QueuedSession {
    return buildQueuedSession(this.store.getSnapshot(), {
      startedAt: this.startedAt,
      language: this.options.language,
      openerHeard: this.live?.wasOpenerHeard() ?? false,
    });
  }

  private async stopAndSave(): Promise<void> {
    await Promise.all([
      this.live?.stopConversation(),
      this.openerRequest.cancelRequest(),
    ]);
    const session = this.getQueuedSession();
    // A late correction must not write a checkpoint after the save.
    this.live = null;
    const saveResult = await this.ports.outbox
      .saveSession(session)
      .catch(() => null);
    const state = saveResult ? 'summarized' : 'failed';
    this.store.updateSnapshot({ state, saveResult, lines: [] });
  }
}

/** Starts a session. It runs to its saved summary without React, so it works while locked. */
export function startSession(
  ports: EnginePorts,
  options: SessionOptions,
): SessionController {
  const session = new SessionLifecycle(ports, options);
  void session.startCountdown();
  return {
    getSnapshot: () => session.store.getSnapshot(),
    subscribe: listener => session.store.subscribe(listener),
    subscribeToInputLevel: listener => {
      session.levelListeners.add(listener);
      return () => session.levelListeners.delete(listener);
    },
    setMuted: muted => session.audio.setMuted(muted),
    interruptReply: () => session.live?.conversation.interruptReply(),
    resumeSession: () => {
      void session.audio.resumeOnRequest();
    },
    endSession: () => session.endSession('endRequested'),
  };
}
