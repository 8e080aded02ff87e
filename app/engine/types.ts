/** The engine's interface to the rest of the app. */
import type { ResponseOf } from '../../contract/callables';
import type { Topic } from '../../contract/nudge';
import type { InterfaceLanguage } from '../../contract/primitives';
import type {
  CorrectionContent,
  SessionState,
  TranscriptLine,
} from '../../contract/session';
import type { NotificationLabels, Unsubscribe } from './ports';

export interface SessionOptions {
  timezone: string;
  language: InterfaceLanguage;
  glossEnabled: boolean;
  nudgeTopic: Topic | null;
  notificationLabels: NotificationLabels;
}

export interface SubtitleLine extends TranscriptLine {
  /** Unique in the session, and stable while the text grows. */
  id: number;
  /** Set on the companion line that answers the corrected sentence. */
  correction?: CorrectionContent;
}

export type Activity = 'listening' | 'thinking' | 'speaking';
export type Notice = 'stillThinking' | 'repeatRequested' | 'reconnecting';
export type PauseReason = 'interruption' | 'headsetDisconnected';

export type EndReason =
  | 'endRequested'
  | 'goodbye'
  | 'silenceTimeout'
  | 'pauseTimeout'
  | 'maxDuration'
  | 'networkLost'
  | 'microphoneFailed'
  | 'suspended'
  | 'quotaExceeded'
  /** The AI service refused or hit its limit, or the server failed. */
  | 'serviceUnavailable';

/** Immutable. Unchanged lines keep their identity between snapshots. */
export interface SessionSnapshot {
  sessionId: string;
  state: SessionState;
  /** 3, 2, 1 while `state` is `countdown`. */
  countdownSec: number;
  /** Excludes the countdown and pauses. From `ending` on, it is the session's duration. */
  elapsedSec: number;
  activity: Activity;
  notice: Notice | null;
  muted: boolean;
  pauseReason: PauseReason | null;
  /** Emptied when the session leaves `ending`. */
  lines: readonly SubtitleLine[];
  /** Oldest first. */
  corrections: readonly CorrectionContent[];
  /** Set from `ending` on. */
  endReason: EndReason | null;
  /** Set when `state` is `summarized`. */
  saveResult: ResponseOf<'saveSummary'> | null;
}

export interface SessionController {
  getSnapshot(): SessionSnapshot;
  subscribe(listener: (snapshot: SessionSnapshot) => void): Unsubscribe;
  /** Reports the learner's voice level, 0 to 1, about 30 times a second. */
  subscribeToInputLevel(listener: (level: number) => void): Unsubscribe;
  setMuted(muted: boolean): void;
  /** Stops the companion's current reply. */
  interruptReply(): void;
  /** Ends a pause at the learner's request. */
  resumeSession(): void;
  endSession(): void;
}
