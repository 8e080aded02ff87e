/** The interfaces through which the engine reaches the phone and the server. */
import type { ZodType } from 'zod';
import type { AudioClip } from '../../contract/audio';
import type { RequestOf, ResponseOf } from '../../contract/callables';
import type { TurnEvent } from '../../contract/turn';

export type Unsubscribe = () => void;
export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time, for dates. It can jump. */
  getEpochMs(): number;
  /** Time from an arbitrary origin, for durations. */
  getMonotonicMs(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export interface Microphone {
  /** Overrides `CAPTURE_STALL_TIMEOUT_MS` on a platform that may refuse a restart. */
  readonly stallTimeoutMs?: number;
  /**
   * Delivers mono samples at `SAMPLE_RATE_HZ` in buffers of any length.
   * A failed capture may report nothing and simply deliver no samples.
   */
  startCapture(onSamples: (samples: Int16Array) => void): Promise<void>;
  /** Idempotent. */
  stopCapture(): void;
}

/** A recurrent voice activity detection (VAD) model. Calls must not overlap. */
export interface VadModel {
  /** Takes consecutive frames of `FRAME_SAMPLE_COUNT` samples and returns 0 to 1. */
  getSpeechProbability(frame: Int16Array): Promise<number>;
  resetState(): void;
}

export type Cue = 'chime' | 'thinking' | 'repeat' | 'pause' | 'end';

export interface ClipPlayer {
  /** Resolves when the clip ends or is released. Rejects if playback fails. */
  play(): Promise<void>;
  /** `volume` is 0 to 1. */
  setVolume(volume: number): void;
  /** Stops playback and frees the clip. Idempotent. */
  release(): void;
}

export interface Speaker {
  /** Decodes `clip` in memory, so that `play` starts without delay. */
  loadClip(clip: AudioClip): Promise<ClipPlayer>;
  /** Loads a sound that ships with the app. */
  loadCue(cue: Cue): Promise<ClipPlayer>;
}

/** A car echoes like the loudspeaker, and losing it pauses the session like losing a headset. */
export type AudioRoute = 'headset' | 'loudspeaker' | 'car';

export type AudioSessionEvent =
  /** A call, a navigation prompt or another app took the audio. */
  | { type: 'interruptionBegan' }
  /** May never be reported. */
  | { type: 'interruptionEnded' }
  | { type: 'routeChanged'; route: AudioRoute }
  /** iOS restarted its media services. Capture and loaded clips are invalid. */
  | { type: 'mediaServicesReset' }
  /** The system will suspend or remove the app in a few seconds, enough for one save. */
  | { type: 'suspensionImminent' }
  /** Notification actions. */
  | { type: 'muteToggleRequested' }
  | { type: 'endRequested' };

/** Text of Android's ongoing notification, in the interface language. */
export interface NotificationLabels {
  channelName: string;
  title: string;
  liveText: string;
  mutedText: string;
  pausedText: string;
  savingText: string;
  muteAction: string;
  unmuteAction: string;
  endAction: string;
}

/** Locked-screen mode: audio focus, routing and keeping JavaScript running. */
export interface AudioSession {
  /** Must be called while the app is visible. Resolves with the current route. */
  activate(
    labels: NotificationLabels,
    onEvent: (event: AudioSessionEvent) => void,
  ): Promise<AudioRoute>;
  /** Takes the audio back after an interruption or a reset. Rejects if the system refuses. */
  reactivate(): Promise<AudioRoute>;
  updateStatus(status: { muted: boolean; paused: boolean }): void;
  /** Returns the audio to other apps. JavaScript keeps running until `deactivate`. */
  releaseAudio(): void;
  /** Releases the service, wake lock and background task. Idempotent. */
  deactivate(): void;
}

export interface Connectivity {
  isOnline(): boolean;
  /** Also reports a change of network, such as Wi-Fi to mobile data, with `isOnline` true. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The callables that a session uses. Each rejects with an `ApiError`. */
export interface SessionApi {
  startSession(
    request: RequestOf<'startSession'>,
  ): Promise<ResponseOf<'startSession'>>;
  streamVoiceTurn(
    request: RequestOf<'voiceTurn'>,
    onEvent: (event: TurnEvent) => void,
    signal: AbortSignal,
  ): Promise<ResponseOf<'voiceTurn'>>;
  saveSummary(
    request: RequestOf<'saveSummary'>,
  ): Promise<ResponseOf<'saveSummary'>>;
}

/** Versioned JSON values on the phone that belong to one owner. */
export interface LocalStore {
  /** Resolves with null if the value is missing, unreadable or does not match `schema`. */
  readValue<Value>(key: string, schema: ZodType<Value>): Promise<Value | null>;
  /** Resolves with false if storage is full or damaged. */
  writeValue(key: string, value: unknown): Promise<boolean>;
  /** Resolves with false if storage is damaged. */
  removeValue(key: string): Promise<boolean>;
  listKeys(prefix: string): Promise<string[]>;
}

/** A session that the server has not saved yet. `startedAt` is in epoch milliseconds. */
export type QueuedSession = RequestOf<'saveSummary'> & { startedAt: number };

/** Holds each session on the phone until the server has saved it. */
export interface SessionOutbox {
  /** Writes the running session's current state, so that it survives a crash. */
  writeCheckpoint(session: QueuedSession): void;
  /** Saves a finished session and removes its local copy. A failure keeps the copy. */
  saveSession(session: QueuedSession): Promise<ResponseOf<'saveSummary'>>;
  /** Unsaved sessions except a running one, oldest first. */
  listQueuedSessions(): Promise<QueuedSession[]>;
  /** Retries each queued session. Never rejects. */
  saveQueuedSessions(): Promise<void>;
}

export interface EnginePorts {
  clock: Clock;
  microphone: Microphone;
  speaker: Speaker;
  audioSession: AudioSession;
  /** The model file is loaded once. Each call resolves with a model in its initial state. */
  loadVadModel(): Promise<VadModel>;
  connectivity: Connectivity;
  api: SessionApi;
  outbox: SessionOutbox;
}
