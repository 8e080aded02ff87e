/** Everything that an entry point hands to the app. */
import type { RequestOf } from '../../contract/callables';
import type { MemoryFact } from '../../contract/fact';
import type { Topic } from '../../contract/nudge';
import type { Session } from '../../contract/session';
import type { User, UserSettings } from '../../contract/user';
import type { EnginePorts, SessionApi, Unsubscribe } from '../engine/ports';

/** `requestable` can show the system prompt. `blocked` needs the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface MicrophonePermission {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Identity {
  /** Resolves with the persisted uid, or null. Can take a minute on a stalled network. */
  restoreUid(): Promise<string | null>;
  /** Resolves with the persisted uid, or creates one anonymous account for all concurrent callers. */
  signIn(): Promise<string>;
  signOut(): Promise<void>;
}

/** Reads and writes the signed-in learner's data. Each method rejects with an `ApiError`. */
export interface LearnerApi {
  /** Creates the user document if it is missing, and updates its time zone and language. */
  ensureUser(request: RequestOf<'ensureUser'>): Promise<User>;
  fetchUser(): Promise<User>;
  updateSettings(settings: Partial<UserSettings>): Promise<void>;
  /** Newest first. `after` is the last fact of the previous page. */
  fetchFacts(pageSize: number, after?: MemoryFact): Promise<MemoryFact[]>;
  /** `text` must be the output of `factTextSchema`. */
  updateFactText(factId: string, text: string): Promise<void>;
  deleteFact(factId: string): Promise<void>;
  deleteAllFacts(): Promise<void>;
  /** Sessions listed in History, newest first. `after` is the last one of the previous page. */
  fetchSessions(pageSize: number, after?: Session): Promise<Session[]>;
  fetchSession(sessionId: string): Promise<Session>;
  deleteSession(sessionId: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface DeviceLocale {
  /** A BCP 47 tag such as `ko-KR`. */
  getLanguageTag(): string;
  /** An IANA name such as `Asia/Seoul`. */
  getTimeZone(): string;
}

/** The app ships this interface only. An operator hands in an implementation for their vendor. */
export interface PushGateway {
  /** Resolves with the push token, or null if the learner denied notifications. */
  register(): Promise<string | null>;
  /** Also reports the notification that launched the app, once. */
  onOpen(handler: (topic: Topic) => void): Unsubscribe;
  schedule(topic: Topic, time: Date): void;
}

export interface Services extends Omit<EnginePorts, 'api' | 'outbox'> {
  api: SessionApi & LearnerApi;
  identity: Identity;
  storage: KeyValueStorage;
  microphonePermission: MicrophonePermission;
  locale: DeviceLocale;
  pushGateway?: PushGateway;
}
