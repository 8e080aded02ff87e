/** Everything that an entry point hands to the server. */
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Topic } from '../../contract/nudge';
import type { AiClient } from './ai/aiClient';
import type { UsageLimits } from './domain/usage';

/** Fields are codes and numbers. They never hold speech, transcripts, facts or keys. */
export type LogFields = Record<string, string | number | boolean | null>;

export interface Logger {
  info(event: string, fields: LogFields): void;
  warn(event: string, fields: LogFields): void;
  error(event: string, fields: LogFields): void;
}

export interface NudgeMessage {
  pushToken: string;
  topic: Topic;
  /** Lock-screen text. It names no fact. */
  title: string;
  body: string;
}

export interface NudgeDelivery {
  sendNudge(message: NudgeMessage): Promise<void>;
}

export interface ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  ai: AiClient;
  clock: { getEpochMs(): number };
  logger: Logger;
  limits: UsageLimits;
  /** Without it, a nudge is shown on Home only and never counts as unopened. */
  nudgeDelivery?: NudgeDelivery;
}
